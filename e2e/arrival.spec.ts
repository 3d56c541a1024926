import { addDays } from '@sunday-school/core';
import { PASSWORD } from '../server/test/support/client';
import { storedByFirstRelease } from '../server/test/support/firstRelease';
import { presentIn } from '../server/test/support/school';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  daysAgo,
  field,
  readyForOffline,
  row,
  sees,
  text,
  throughSignIn,
  today,
} from './support/screen';

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1';
const newEmail = () => `${crypto.randomUUID()}@example.org`;

async function teacherOf(server) {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  return { klass, teacher: await school.admit('Tom', 'teacher', { classIds: [klass.id] }) };
}

test('the address that was opened survives signing in, in one window', async ({
  server,
  phone,
}) => {
  const { klass, teacher } = await teacherOf(server);
  const path = `/classes/${klass.id}?tab=units`;
  const page = await phone(undefined, path);
  await throughSignIn(page, teacher.user.email);
  await expect(button(page, 'Add unit')).toBeVisible();
  expect([page.url(), page.context().pages().length]).toEqual([server.origin + path, 1]);
});

test('an invitation survives going back, and a sign-in that fails', async ({ server, phone }) => {
  const { joinCode } = await server.school();
  const page = await phone(undefined, `/join/${joinCode}`, { serviceWorkers: 'block' });
  await button(page, 'Sign in').click();
  await page.waitForURL(/authorize/);
  await page.goBack();
  await page.route('**/auth/signin', (route) => route.abort(), { times: 1 });
  const email = newEmail();
  await throughSignIn(page, email, 'Ana Souza');
  await sees(page, 'Sign-in failed, try again');
  expect(page.url()).toBe(`${server.origin}/join/${joinCode}`);
  await throughSignIn(page, email);
  await expect(field(page, 'Join code')).toHaveValue(joinCode);
});

test('a second tap on Create account, on a slow line, signs the new user in', async ({ phone }) => {
  const page = await phone();
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Create account' }).click();
  const form = { 'Your full name': 'Ana Souza', 'E-mail': newEmail(), Password: PASSWORD };
  for (const [label, value] of Object.entries(form)) await page.getByLabel(label).fill(value);
  // The first tap reaches the server, and the second cancels its answer.
  await page.evaluate(() =>
    fetch('authorize', {
      method: 'POST',
      body: new URLSearchParams(new FormData(document.forms[0])),
      redirect: 'manual',
    }).then(() => undefined),
  );
  await page.getByRole('button').click();
  await sees(page, 'Welcome, Ana');
});

test("the join page hands its invitation to the phone's app, and links the privacy page", async ({
  server,
  phone,
}) => {
  const page = await phone(undefined, '/join/ABC234');
  const privacy = page.context().waitForEvent('page');
  await button(page, 'Privacy').click();
  await expect(await privacy).toHaveTitle(/^Privacy/);
  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      document.title = event.destination.url;
    }),
  );
  await button(page, 'Open in the app').click();
  await expect(page).toHaveTitle(
    `sundayschool://join/ABC234?server=${encodeURIComponent(server.origin)}`,
  );
});

test('Safari offers staff to install while nothing waits, and says by when to connect', async ({
  server,
  phone,
}) => {
  const { klass, teacher } = await teacherOf(server);
  const page = await phone(teacher, '/', { userAgent: IPHONE, stored: { preferences: null } });
  const offer = text(page, /tap Share, then Add to Home Screen/);
  await expect(offer).toBeVisible();
  await readyForOffline(page, klass);
  await page.context().setOffline(true);
  await row(page, 'Ana').click();
  await button(page, 'Save').click();
  const deadline = new Date(addDays(today(), 6)).toLocaleDateString('en-US', {
    timeZone: 'UTC',
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  await sees(page, new RegExp(`^Offline – 1 change pending · Connect by ${deadline},`));
  await expect(offer).toBeHidden();
  await page.context().setOffline(false);
  await button(page, 'Not now').click();
  await page.reload();
  await expect(row(page, 'Ana')).toBeChecked();
  await expect(offer).toBeHidden();
  await page.goto('/profile');
  await expect(card(page, 'Privacy')).toBeVisible();
  await expect(offer).toBeVisible();
});

test("0.1.0's sign-in, queue and draft belong to the origin", async ({ server, phone }) => {
  const { klass, teacher } = await teacherOf(server);
  const stored = storedByFirstRelease(teacher, klass, { queuedFor: daysAgo(7), draftFor: today() });
  const page = await phone(undefined, '/', { stored });
  await expect(row(page, 'Ben')).toBeChecked();
  await expect.poll(async () => presentIn(await klass.sheet(daysAgo(7)))).toEqual(['Ana']);
  await button(page, 'Save').click();
  await expect.poll(async () => (await klass.sheet(today())).session?.visitors).toBe(3);
});
