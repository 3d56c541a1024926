import { appendFileSync, cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { scratchFolder, serve } from '../server/test/support/process';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  daysAgo,
  field,
  row,
  sees,
  tab,
  text,
  today,
} from './support/screen';

for (const [cause, handle] of [
  ['no server', (route) => route.abort()],
  ['15 s of silence', () => undefined],
]) {
  test(`with ${cause}, sign-in fails and offers a retry`, async ({ phone }) => {
    const page = await phone();
    await page.context().route('**/api/health', handle);
    await button(page, 'Sign in').click();
    await expect(text(page, 'Sign-in failed, try again')).toBeVisible({ timeout: 30_000 });
    await expect(button(page, 'Try again')).toBeEnabled();
    expect(new URL(page.url()).pathname).toBe('/');
  });
}

test('a class is given a teacher, searched for and archived, and typing is not lost unasked', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  await school.addClass('Adults');
  const tom = await school.admit('Tom Berg', 'teacher');
  const page = await phone(school.secretary, '/classes');
  await button(page, 'Add class').click();
  await field(page, 'Class name').fill('Primários');
  await button(page, 'Back').click();
  await confirm(page, 'Cancel');
  await button(page, /^Teachers/).click();
  await row(page, 'Tom Berg').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await sees(page, 'No students yet – enrol the first ones');
  expect((await tom.listClasses()).items).toMatchObject([{ name: 'Primários' }]);
  await button(page, 'Back').click();
  await field(page, 'Search classes').fill('primar');
  await expect(card(page, 'Adults')).toBeHidden();
  await card(page, 'Primários').click();
  await button(page, 'Edit class').click();
  await button(page, 'Archive').click();
  await confirm(page, 'Archive');
  await sees(page, /^Archived/);
});

test('the dashboard follows a save on another phone, and narrows to a unit', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const [a, b] = [
    await school.addClass('Adults', ['Ana']),
    await school.addClass('Juniors', ['Ben']),
  ];
  await school.secretary.createUnit({
    body: { classId: a.id, title: 'Acts', startDate: today(), lessonCount: 1 },
  });
  const page = await phone(school.secretary);
  await sees(page, 'No attendance in this period');
  await a.mark(today(), a.students);
  await b.mark(today(), []);
  await sees(page, '1 of 2 present');
  await button(page, 'Show as a table: By class').click();
  await expect(page.getByRole('main')).toContainText('Juniors0 of 1 present0%');
  await button(page, /^Unit/).click();
  await chip(page, /^Acts · Adults/).click();
  await expect(page.getByRole('main')).toContainText('100%1 of 1 present1Enrolled');
});

test("a unit's progress reaches its students, and a done lesson is not dropped unasked", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors');
  const ana = await school.admit('Ana', 'student', { classIds: [klass.id] });
  const student = await phone(ana, `/my-classes/${klass.id}`);
  const page = await phone(school.secretary, `/classes/${klass.id}?tab=units`);
  await button(page, 'Add unit').click();
  await field(page, 'Title').fill('Acts');
  await field(page, /Number of lessons/).fill('3');
  await button(page, 'Save').click();
  await card(page, 'Lesson 3').click();
  await chip(page, 'Done').click();
  await button(page, 'Save').click();
  await sees(student, '1 of 3 lessons done');
  await button(page, 'Edit unit').click();
  await field(page, /Number of lessons/).fill('2');
  await button(page, 'Save').click();
  await sees(page, 'This would delete lessons that were worked on: Lesson 3');
  await confirm(page, 'Delete');
  await sees(student, '0 of 2 lessons done');
});

test('a text answer outlives a failed submit, waits for marking, and gets its score', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const { id: classId } = await school.addClass('Juniors');
  const times = { opensAt: '2020-01-01T00:00:00Z', closesAt: '2120-01-01T00:00:00Z' };
  const quiz = await school.secretary.createTest({
    body: {
      classId,
      title: 'Quiz',
      ...times,
      questions: [{ kind: 'text', prompt: 'Why?', points: 2 }],
    },
  });
  await school.secretary.publishTest({ params: quiz });
  const student = await phone(
    await school.admit('Ana', 'student', { classIds: [classId] }),
    `/tests/${quiz.id}`,
  );
  await field(student, 'Your answer').fill('Because');
  async function submit() {
    await button(student, 'Submit').click();
    await confirm(student, 'Submit');
  }
  await student.context().setOffline(true);
  await submit();
  // The offline banner has the same words before any try. Only a failed submit is an alert.
  await expect(student.getByRole('alert')).toHaveText('Connection needed');
  await student.context().setOffline(false);
  await submit();
  await sees(student, 'Pending marking');
  const page = await phone(school.secretary, `/tests/${quiz.id}/results`);
  await card(page, /Ana.*Pending marking/).click();
  await sees(page, 'Because');
  await field(page, 'Points, out of 2').fill('3');
  await button(page, 'Save').click();
  await sees(page, 'Must be at most 2');
  await field(page, 'Points, out of 2').fill('1,5');
  await button(page, 'Save').click();
  await sees(student, 'Score 1.5/2');
});

test('a report of 200 students prints with its names as text', async ({ server, phone }) => {
  const school = await server.school();
  const names = [
    '<b>Álvaro</b> Conceição',
    ...Array.from({ length: 199 }, (_, n) => `Zoë Müller ${n}`),
  ];
  await school.secretary.importPeople({
    body: `Name;Class\n${names.map((name) => `${name};All`).join('\n')}`,
    query: { commit: 'true' },
  });
  const [klass] = (await school.secretary.listClasses()).items;
  const params = { id: klass.id, date: today() };
  const { students } = await school.secretary.getSheet({ params });
  await school.secretary.saveSheet({
    params,
    body: {
      updatedAt: new Date().toISOString(),
      marks: students.map(({ personId }, n) => ({ personId, present: n % 4 > 0 })),
    },
  });
  const page = await phone(school.secretary, `/classes/${klass.id}?tab=report`);
  await chip(page, 'By student').click();
  await button(page, 'Export as PDF').click();
  const printed = page.frameLocator('#printed-page');
  await expect(printed.locator('tbody tr')).toHaveCount(201);
  await expect(printed.locator('td').first()).toHaveText(names[0]);
  await expect(printed.locator('thead')).toHaveCount(8);
  if (process.env.SCREENSHOTS) {
    const paper = await page.context().newPage();
    await paper.setContent(await page.locator('#printed-page').getAttribute('srcdoc'));
    await paper.pdf({ path: `${process.env.SCREENSHOTS}/report.pdf` });
  }
});

test('an entry is corrected and deleted, and Finance needs a connection', async ({
  server,
  phone,
}) => {
  const { secretary } = await server.school();
  await secretary.createFinanceEntry({
    body: { type: 'income', category: 'donation', amountCents: 3691, date: today() },
  });
  const page = await phone(secretary, '/finance');
  await card(page, 'Donation').click();
  await field(page, 'Amount ($)').fill('19.99');
  await button(page, 'Save').click();
  await card(page, '+$19.99').click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await sees(page, /^No entries in this period/);
  await page.context().setOffline(true);
  await sees(page, 'Connection needed');
});

test('an announcement is scheduled and cancelled', async ({ server, phone }) => {
  const { secretary } = await server.school();
  const page = await phone(secretary, '/announce');
  await field(page, 'Title').fill('Picnic');
  await field(page, 'Message').fill('Bring a hat');
  await row(page, 'Send later').click();
  await field(page, 'Send on').fill(daysAgo(2));
  await button(page, 'Schedule').click();
  await sees(page, 'This time has already passed');
  await field(page, 'Send on').fill(daysAgo(-2));
  await button(page, 'Schedule').click();
  await tab(page, 'More').click();
  await card(page, 'Announcements').click();
  await button(page, 'Cancel announcement').click();
  await confirm(page, 'Cancel announcement');
  await sees(page, 'No announcements yet');
});

test("the name, language, theme and school's settings are changed, and hold after a reload", async ({
  server,
  phone,
}) => {
  const { secretary } = await server.school();
  const page = await phone(secretary, '/school');
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('brl');
  await chip(page, /^BRL/).click();
  await button(page, 'Save').click();
  await sees(page, /^Hello, Sara/);
  await tab(page, 'More').click();
  await card(page, 'Finance').click();
  await sees(page, 'R$0.00');
  await page.goto('/profile');
  await card(page, 'Sara Secretary').click();
  await field(page, 'Name').fill('Sara Lima');
  await button(page, 'Save').click();
  await chip(page, 'Dark').click();
  await chip(page, 'Português').click();
  await page.goto('/');
  await sees(page, 'Olá, Sara');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  expect((await secretary.getMe()).user.displayName).toBe('Sara Lima');
});

test('a new release reaches an open web app', async ({ phone }) => {
  const folder = scratchFolder();
  cpSync('dist', join(folder, 'dist'), { recursive: true });
  cpSync('package.json', join(folder, 'package.json'));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const command = [process.execPath, join(folder, 'dist/cli.js')];
  const old = await serve({ DATA_DIR: folder }, command);
  const page = await phone(undefined, '/', { origin: old.origin });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await old.stop();
  const web = (name) => join(folder, 'dist/web', name);
  for (const name of ['sw.js', 'index.html'])
    for (const ending of ['.br', '.gz']) rmSync(web(name + ending));
  appendFileSync(web('index.html'), '<meta name="release" content="next">');
  writeFileSync(
    web('sw.js'),
    readFileSync(web('sw.js'), 'utf8').replace(/(url:"index.html",revision:")/, '$1next'),
  );
  await serve({ DATA_DIR: folder, PORT: old.port }, command);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await card(page, 'A new version is ready').click();
  await expect(page.locator('meta[name=release]')).toHaveCount(1);
});
