import { randomUUID } from 'node:crypto';
import { httpClient, throughSignInPage } from '../server/test/support/client';
import { presentIn } from '../server/test/support/school';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  dialog,
  field,
  readyForOffline,
  row,
  sees,
  sheetPath,
  tab,
  text,
  throughSignIn,
  today,
} from './support/screen';

const NAMES = ['Ana Souza', 'Ben Okafor', 'Cai Tran', 'Dov Berg'];
const newEmail = () => `${randomUUID()}@example.org`;

test('a new user creates a school, takes the roll, sees 75%, corrects it, and finds it after a restart', async ({
  phone,
  server,
}) => {
  const page = await phone();
  await throughSignIn(page, newEmail(), 'Sara Secretary');
  await card(page, 'Create school').click();
  await field(page, 'School name').fill('CC');
  await field(page, 'City').fill('Springfield');
  await button(page, 'Create school').click();
  await sees(page, 'Use at least 3 characters');
  await field(page, 'School name').fill('Central Church');
  await button(page, 'Create school').click();
  await sees(page, 'No classes yet – add your first class');
  await expect(card(page, 'Join code')).toContainText(/[2-9A-Z]{6}$/);

  await button(page, 'Add class').click();
  await field(page, 'Class name').fill('Juniors');
  await field(page, 'Age group').fill('7–11');
  await button(page, 'Save').click();
  await button(page, 'Enrol students').click();
  await button(page, 'Add person').click();
  await field(page, 'Full name').fill(NAMES[0]);
  await button(page, 'Save').click();
  await sees(page, 'Enrolled: Ana Souza');
  const api = httpClient(
    server.origin,
    JSON.parse(await page.evaluate(() => localStorage.session)).token,
  );
  for (const fullName of NAMES.slice(1)) await api.createPerson({ body: { fullName } });
  for (const name of NAMES.slice(1)) await row(page, name).click();
  await button(page, 'Enrol 3').click();

  await button(page, 'Take attendance').click();
  for (const name of NAMES.slice(0, 3)) await row(page, name).click();
  await field(page, 'Visitors').fill('2');
  await field(page, 'Offering ($)').fill('12.50');
  await button(page, 'Save').click();
  await sees(page, 'Saved and synced');
  await button(page, 'Back').click();
  await chip(page, 'Report').click();
  await sees(page, '75%');
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: /^One date: 75% on/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Juniors 75%' })).toBeVisible();
  await sees(page, '$12.50');

  await tab(page, 'Attendance').click();
  await card(page, /Juniors.*Synced.*3\/4/).click();
  await row(page, NAMES[0]).click();
  await button(page, 'Save').click();
  await sees(page, 'Saved and synced');
  await server.restart();
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('cache:'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.goto('/reports');
  await sees(page, '50%');
  const [klass] = (await api.listClasses()).items;
  expect((await api.listSheets({ params: klass })).items).toMatchObject([
    { date: today(), deleted: false, present: 2, expected: 4 },
  ]);
});

test('an approval in two taps moves the student from Waiting to their tabs', async ({
  phone,
  server,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', NAMES);
  const secretary = await phone(school.secretary, '/more');
  const student = await phone(undefined, `/join/${school.joinCode}`);
  await throughSignIn(student, newEmail(), 'ana souza');
  await expect(field(student, 'Join code')).toHaveValue(school.joinCode);
  await button(student, 'Ask to join').click();
  await sees(student, 'Waiting for approval');

  await expect(tab(secretary, 'More, 1 waiting')).toBeVisible();
  await card(secretary, 'Members').click();
  await chip(secretary, /Ana Souza.*Juniors.*same name/).click();
  await button(secretary, 'Approve as Student').click();
  await expect(student.getByRole('tab')).toHaveCount(4);
  for (const name of ['My classes', 'Tests', 'Announcements', 'Profile'])
    await expect(tab(student, name)).toBeVisible();
  await sees(student, 'Juniors');
  await sees(secretary, 'No requests are waiting');
  expect((await school.secretary.getPerson({ params: { id: klass.students[0] } })).hasAccount).toBe(
    true,
  );
});

test('a sheet saved offline is pending through a reload, and reaches the server on reconnecting', async ({
  phone,
  server,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', NAMES);
  const page = await phone(await school.admit('Tom Teacher', 'teacher', { classIds: [klass.id] }));
  await readyForOffline(page, klass);
  await page.context().setOffline(true);
  await button(page, 'All present').click();
  await row(page, 'Dov Berg').click();
  await button(page, 'Save').click();
  await sees(page, 'Offline – 1 change pending');
  for (let start = 0; start < 2; start++) {
    await page.reload();
    await sees(page, 'Offline – 1 change pending');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  }
  expect((await klass.sheet(today())).session).toBeNull();
  await page.context().setOffline(false);
  await sees(page, 'Saved and synced');
  await expect(text(page, /Offline/)).toBeHidden();
  expect(presentIn(await klass.sheet(today()))).toEqual(NAMES.slice(0, 3));
});

test('150.00 of income and 40.00 of expense in March give a balance of 110.00', async ({
  phone,
  server,
}) => {
  const page = await phone((await server.school()).secretary, '/more');
  await card(page, 'Finance').click();
  await sees(page, 'No entries in this period – add one');
  await button(page, /^Period/).click();
  await chip(page, 'Custom').click();
  await field(page, 'From').fill('2026-03-01');
  await field(page, 'To').fill('2026-03-31');
  await button(page, 'Done').click();
  for (const [type, category, amount] of [
    ['Income', 'Offering', '150.00'],
    ['Expense', 'Material', '40.00'],
  ]) {
    await button(page, 'Add entry').first().click();
    await chip(page, type).click();
    await chip(page, category).click();
    await field(page, 'Amount ($)').fill(amount);
    await field(page, 'Date').fill('2026-03-08');
    await button(page, 'Save').click();
    await expect(dialog(page)).toBeHidden();
  }
  await expect(page.getByRole('main')).toContainText(
    '$110.00Balance of the period$150.00Income$40.00Expense$110.00Running balance',
  );
});

test('a test that a teacher builds scores 1/2 at once, and takes no second submission', async ({
  phone,
  server,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors');
  const classIds = [klass.id];
  const teacher = await phone(
    await school.admit('Tom', 'teacher', { classIds }),
    `/classes/${klass.id}?tab=tests`,
  );
  const ana = await school.admit('Ana', 'student', { classIds });
  await button(teacher, 'Add test').click();
  await field(teacher, 'Title').fill('Quiz');
  for (const [index, prompt] of ['First?', 'Second?'].entries()) {
    await button(teacher, 'Multiple choice').click();
    for (const [label, value] of [
      ['Question', prompt],
      ['Option A', 'Yes'],
      ['Option B', 'No'],
    ])
      await field(teacher, label).nth(index).fill(value);
    await chip(teacher, 'A').nth(index).click();
  }
  await button(teacher, 'Save draft').click();
  await button(teacher, 'Publish').click();

  const student = await phone(ana, '/tests');
  await card(student, /Quiz.*Open/).click();
  await chip(student, 'Yes').click();
  await student.reload();
  await sees(student, 'Question 2 of 2');
  await chip(student, 'No').click();
  // The submission is stored, and its answer is lost on the way back.
  await student.route('**/submissions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(student, 'Submit').click();
  await confirm(student, 'Submit');
  await sees(student, 'Score 1/2');
  await expect(button(student, 'Submit')).toBeHidden();
  const [quiz] = (await ana.listTests()).items;
  expect((await ana.try('submitTest', { params: quiz, body: { answers: [] } })).status).toBe(409);
  await sees(teacher, '1/2');
});

test('after its closing time, a test says that it is closed', async ({ phone, server }) => {
  const school = await server.school();
  const { id: classId } = await school.addClass('Juniors');
  const times = { opensAt: '2020-01-01T00:00:00Z', closesAt: '2020-01-08T00:00:00Z' };
  const quiz = await school.secretary.createTest({
    body: { classId, title: 'Quiz', ...times, questions: [{ kind: 'text', prompt: 'Why?' }] },
  });
  await school.secretary.publishTest({ params: quiz });
  const page = await phone(await school.admit('Ana', 'student', { classIds: [classId] }), '/tests');
  await card(page, 'Quiz').click();
  await sees(page, 'This test is closed');
});

test("a teacher finds neither Finance nor another's class, and their addresses give a permission error", async ({
  phone,
  server,
}) => {
  const school = await server.school();
  const [a, b] = [
    await school.addClass('Class A'),
    await school.addClass('Class B', ['Hidden Child']),
  ];
  const tom = await school.admit('Tom', 'teacher', { classIds: [a.id] });
  const page = await phone(tom, '/classes');
  await sees(page, 'Class A');
  await tab(page, 'More').click();
  await sees(page, 'Reports');
  await expect(page.getByText(/Class B|Finance|Members/)).toHaveCount(0);
  for (const path of ['/finance', `/classes/${b.id}`, sheetPath(b)]) {
    await page.goto(path);
    await sees(page, 'You do not have permission for this');
  }
  expect([
    (await tom.try('listFinance')).status,
    (await tom.try('getClass', { params: b })).status,
  ]).toEqual([403, 403]);
});

test("a class's announcement is pushed to its members, once, and not to another class", async ({
  phone,
  server,
}) => {
  const school = await server.school();
  async function studentOf(name) {
    const member = await school.admit(name, 'student', {
      classIds: [(await school.addClass(name)).id],
    });
    // A browser has no device token, so this is the same user's session on a phone.
    const { token } = await throughSignInPage(httpClient(server.origin), member.user);
    await httpClient(server.origin, token).registerDevice({
      body: { token: `token of ${name}`, platform: 'android' },
    });
    const page = await phone(member, '/news', { permissions: ['notifications'] });
    await page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        Object.keys(localStorage).some((key) => key.startsWith('inbox:')),
    );
    await page.evaluate(() => {
      const { prototype } = ServiceWorkerRegistration;
      const show = prototype.showNotification;
      prototype.showNotification = async function (...given) {
        await show.apply(this, given);
        window.raised = (window.raised ?? 0) + 1;
      };
    });
    // The browser's list is read only afterwards, so that reading it cannot race with showing.
    const raised = (count) => expect.poll(() => page.evaluate(() => window.raised)).toBe(count);
    const notifications = () =>
      page.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications())
          .map(({ title }) => title)
          .sort(),
      );
    return { page, raised, notifications };
  }
  const [a, b] = [await studentOf('Class A'), await studentOf('Class B')];
  const page = await phone(school.secretary, '/announcements');
  await button(page, 'New announcement').first().click();
  await button(page, /^Audience/).click();
  await chip(page, 'Class A').click();
  await field(page, 'Title').fill('Picnic');
  await field(page, 'Message').fill('Bring a hat');
  await button(page, 'Send').click();
  await sees(a.page, 'Bring a hat');
  await a.raised(1);
  await expect.poll(a.notifications).toEqual(['Picnic']);
  await expect
    .poll(() =>
      server.relay.posts.filter(({ title }) => title === 'Picnic').map(({ tokens }) => tokens),
    )
    .toEqual([[{ token: 'token of Class A', platform: 'android' }]]);

  // Class B's app is listening: it gets the next message, and has had no other.
  await school.secretary.createAnnouncement({ body: { title: 'To all', body: 'Welcome' } });
  await Promise.all([a.raised(2), b.raised(1)]);
  await expect.poll(b.notifications).toEqual(['To all']);
  await expect.poll(a.notifications).toEqual(['Picnic', 'To all']);
  await expect(b.page.getByText('Picnic')).toHaveCount(0);
});

test('the only secretary cannot leave, and is told how to hand over', async ({ phone, server }) => {
  const { secretary, admit } = await server.school();
  await admit('Tom', 'teacher');
  const page = await phone(secretary, '/profile');
  await card(page, 'Leave school').click();
  await confirm(page, 'Leave school');
  await sees(page, /A school needs at least one secretary\. To hand over/);
  expect((await secretary.getMe()).membership.status).toBe('active');
});
