import { doubleTap } from './forms/doubleTap';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  dialog,
  field,
  row,
  sees,
  sheetPath,
  text,
  today,
} from './support/screen';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, serviceWorkers: 'block' };

test('a second tap on a search result marks nobody else, and quick taps on two rows both count', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben', 'Cai']);
  const page = await phone(school.secretary, sheetPath(klass));
  await field(page, 'Find a student').fill('cai');
  await doubleTap(page, row(page, 'Cai'), () => expect(row(page, 'Ana')).toBeVisible());
  const [upper, lower] = [
    await row(page, 'Ana').boundingBox(),
    await row(page, 'Ben').boundingBox(),
  ];
  await page.waitForFunction(() => performance.now() > window.lastTap.timeStamp + 410);
  await page.mouse.click(150, upper.y + upper.height - 2);
  await page.mouse.click(150, lower.y + 2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('Delete then Cancel keeps an edit, and a clash can go to the colleague', async ({
  server,
  phone,
}) => {
  const { secretary } = await server.school();
  const entry = await secretary.createFinanceEntry({
    body: { type: 'income', category: 'donation', amountCents: 1000, date: today() },
  });
  const page = await phone(secretary, '/finance', SMALL_PHONE);
  await card(page, 'Donation').click();
  await field(page, 'Amount ($)').fill('15');
  await field(page, /^Note/).fill('Cash');
  await button(page, 'Delete').click();
  await confirm(page, 'Cancel');
  await secretary.updateFinanceEntry({ params: entry, body: { amountCents: 900 } });
  await button(page, 'Save').click();
  await confirm(page, 'Keep what is saved');
  await expect(dialog(page)).toBeHidden();
  expect((await secretary.listFinance()).items).toMatchObject([{ amountCents: 900, note: 'Cash' }]);
});

test('a half-written observation outlives the app, until it is saved', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const path = `/classes/${(await school.addClass('Juniors')).id}/observe`;
  const page = await phone(school.secretary, path, SMALL_PHONE);
  const drafts = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('draft')).length);
  await field(page, 'Observation').fill('A lively');
  await expect.poll(drafts).toBe(1);
  await page.reload();
  await expect(field(page, 'Observation')).toHaveValue('A lively');
  await button(page, 'Save').click();
  await expect.poll(drafts).toBe(0);
});

test('moving a teacher to a new account says what becomes of their classes', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors');
  await school.admit('Tom Berg', 'teacher', { classIds: [klass.id] });
  const { membership } = await school.apply('Tom Berg', 'student');
  const page = await phone(school.secretary, `/requests/${membership.id}`, SMALL_PHONE);
  await chip(page, /Tom Berg/).click();
  for (const [role, outcome] of [
    ['Student', 'They will no longer teach: Juniors.'],
    ['Teacher', 'They go on teaching: Juniors.'],
  ]) {
    await chip(page, role).click();
    await button(page, `Approve as ${role}`).click();
    await expect(dialog(page)).toContainText(outcome);
    await confirm(page, 'Cancel');
  }
});

test('figures that could not be refreshed say so, and cannot be exported', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  await klass.mark(today(), [klass.students[0]]);
  const page = await phone(school.secretary, '/reports', SMALL_PHONE);
  await sees(page, '50%');
  await page.route(/\/api\/(reports|finance\/summary)/, (route) => route.abort());
  await klass.mark(today(), klass.students);
  await expect(text(page, /^Not up to date. Last loaded/)).toBeInViewport();
  await expect(button(page, 'Export as PDF')).toBeDisabled();
  await page.goto('/finance');
  await expect(text(page, 'Part of this screen could not be loaded.')).toBeInViewport();
  await page.unrouteAll();
  await sees(page, 'Running balance');
});
