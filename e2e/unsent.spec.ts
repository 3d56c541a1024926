import { presentIn } from '../server/test/support/school';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  daysAgo,
  dialog,
  field,
  readyForOffline,
  row,
  sees,
  text,
  today,
} from './support/screen';

async function setUp({ server, phone }, names = ['Ana Souza', 'Ben Okafor']) {
  const school = await server.school();
  const klass = await school.addClass('Juniors', names);
  const teacher = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
  const page = await phone(teacher, '/', {
    viewport: { width: 360, height: 640 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await readyForOffline(page, klass);
  const assign = (teacherMembershipIds) =>
    school.secretary.updateClass({ params: klass, body: { teacherMembershipIds } });
  const offline = (isOffline = true) => page.context().setOffline(isOffline);
  return { school, klass, teacher, page, assign, offline };
}

async function saveOffline({ page, offline }) {
  await offline();
  await row(page, 'Ana Souza').click();
  await button(page, 'Save').click();
  await sees(page, 'Offline – 1 change pending');
}

test('the sign-in screen says that a roll waits, and for whom, also after a restart', async ({
  server,
  phone,
}) => {
  const world = await setUp({ server, phone });
  const { page, teacher, offline } = world;
  await saveOffline(world);
  await teacher.signOut();
  await offline(false);
  const notice = `1 change waits on this phone. To send it, sign in with ${teacher.user.email}.`;
  await sees(page, notice);
  await page.reload();
  await sees(page, notice);
  await expect(page.getByRole('main')).not.toContainText(/Juniors|Ana|Central/);
});

test('taps that are not saved are told of at sign-out, and when their class is lost', async ({
  server,
  phone,
}) => {
  const { page, assign, teacher } = await setUp({ server, phone });
  await row(page, 'Ana Souza').click();
  await page.goto('/profile');
  await card(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('1 sheet has taps that are not saved');
  await confirm(page, 'Cancel');
  await assign([]);
  await card(page, '1 change needs attention').click();
  await sees(page, /^These taps were not saved, and the class is no longer yours/);
  await assign([teacher.membership.id]);
  await button(page, 'Open the sheet').click();
  await expect(row(page, 'Ana Souza')).toBeChecked();
});

test('the roll of a lost class can be read and handed over, and is sent when the class comes back', async ({
  server,
  phone,
}) => {
  const world = await setUp({ server, phone });
  const { page, klass, teacher, assign, offline } = world;
  await saveOffline(world);
  await assign([]);
  await offline(false);
  await card(page, '1 change needs attention').click();
  await sees(page, /^Juniors is no longer one of your classes/);
  await button(page, 'Share as text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Attendance · Juniors · .*\nPresent \(1\): Ana Souza\nAbsent \(1\): Ben Okafor$/);
  await assign([teacher.membership.id]);
  await sees(page, 'Everything is on the server');
  expect(presentIn(await klass.sheet(today()))).toEqual(['Ana Souza']);
});

test('on a hanging line, the Students tab and an observation about a newcomer come from the phone', async ({
  server,
  phone,
}) => {
  const { page, klass, school } = await setUp({ server, phone }, ['Ana Souza', 'Ana Souza']);
  await page.route('**/api/**', () => undefined);
  await field(page, 'Find a student').fill('Eva Reis');
  await button(page, /Eva Reis/).click();
  await button(page, 'Add as a new person').click();
  await button(page, 'Save').click();
  await sees(page, 'Saved on this phone');
  await page.goto(`/classes/${klass.id}`);
  // Well within the 15 s after which a request is given up.
  const atOnce = { timeout: 8_000 };
  await expect(card(page, /^Eva Reis/)).toBeVisible(atOnce);
  for (const id of klass.students)
    await expect(card(page, `Ana Souza #${id.slice(-4).toUpperCase()}`)).toBeVisible();
  await chip(page, 'Observations').click();
  await expect(button(page, 'Add observation')).toBeVisible(atOnce);
  await button(page, 'Add observation').click();
  await field(page, 'Observation').fill('Came with her aunt');
  await button(page, /^Student/).click();
  await chip(page, 'Eva Reis').click();
  await field(page, 'Date').fill(daysAgo(-2));
  await button(page, 'Save').click();
  await expect(text(page, 'Date: This date is in the future')).toBeInViewport();
  await field(page, 'Date').fill(today());
  await button(page, 'Save').click();
  await button(page, 'Edit observation').click();
  await field(page, 'Observation').fill('Came with her uncle');
  await confirm(page, 'Save');
  await expect(page.getByRole('main')).toContainText(/Eva Reis.*Waiting to sync.*her uncle/);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect
    .poll(async () => (await school.secretary.listObservations({ params: klass })).items)
    .toMatchObject([{ personName: 'Eva Reis', text: 'Came with her uncle' }]);
});

test("an edit of an observation undoes no colleague's unasked", async ({ server, phone }) => {
  const { page, klass, school, teacher, offline } = await setUp({ server, phone });
  const note = await teacher.addObservation({
    params: klass,
    body: { date: today(), text: 'First' },
  });
  await page.goto(`/classes/${klass.id}?tab=observations`);
  await button(page, 'Edit observation').click();
  await offline();
  await field(page, 'Observation').fill('Mine');
  await confirm(page, 'Save');
  await school.secretary.updateObservation({ params: note, body: { text: 'Hers' } });
  await offline(false);
  await sees(page, 'Hers');
  await card(page, '1 change needs attention').click();
  await button(page, 'Save mine').click();
  await sees(page, 'Everything is on the server');
  expect((await teacher.listObservations({ params: klass })).items).toMatchObject([
    { text: 'Mine' },
  ]);
});

test('enrolling changes a saved sheet only from a chosen date, after saying so', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana']);
  for (const name of ['Ben', 'Cai']) await school.addPerson(name);
  await klass.mark(today(), klass.students);
  const expected = async () => (await klass.report()).expected;
  const page = await phone(school.secretary, `/classes/${klass.id}`);
  await button(page, 'Enrol students').click();
  await row(page, 'Ben').click();
  await button(page, 'Enrol 1').click();
  await expect(button(page, 'Enrolment dates: Ben')).toBeVisible();
  await button(page, 'Enrol students').click();
  await row(page, 'Cai').click();
  await field(page, 'First day').fill(daysAgo(1));
  await button(page, 'Enrol 1').click();
  await expect(dialog(page)).toContainText(/1\/1.*1\/2/);
  expect(await expected()).toBe(1);
  await confirm(page, 'Recount them');
  await expect.poll(expected).toBe(2);
});
