import { expect, test } from './support/fixtures';
import { holdAnswer } from './support/network';
import {
  button,
  card,
  chip,
  confirm,
  field,
  queued,
  readyForOffline,
  row,
  sees,
  tab,
  today,
} from './support/screen';

async function setUp({ server, phone }) {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana Souza', 'Ben Okafor', 'Cai Tran']);
  const teacher = await school.admit('Tom Teacher', 'teacher', { classIds: [klass.id] });
  const page = await phone(teacher);
  await readyForOffline(page, klass);
  const [ana, ben] = klass.students;
  const marks = [
    { personId: ana, present: false },
    { personId: ben, present: true },
  ];
  const colleagueSaves = () => klass.save(today(), { baseRevision: 0, marks });
  return { school, klass, teacher, page, colleagueSaves };
}

test("the late answer to a save does not hide a colleague's newer one", async ({
  server,
  phone,
}) => {
  const { page, colleagueSaves } = await setUp({ server, phone });
  const save = await holdAnswer(page, /attendance/, 'PUT');
  await row(page, 'Ana Souza').click();
  await button(page, 'Save').click();
  await save.answered;
  await colleagueSaves();
  await expect(row(page, 'Ben Okafor')).toBeChecked();
  // From here the feed is silent, so that no later news can mend the sheet.
  await page.route(/changes/, () => undefined);
  await save.release();
  await sees(page, 'Two people disagreed on 1 item');
  await expect(row(page, 'Ben Okafor')).toBeChecked();
  await expect(row(page, 'Ana Souza')).not.toBeChecked();
});

test('the late answer to a newcomer does not hide one who was enrolled since', async ({
  server,
  phone,
}) => {
  const { page, school, klass } = await setUp({ server, phone });
  const newcomer = await holdAnswer(page, /students/, 'POST');
  await field(page, 'Find a student').fill('Zoe Newcomer');
  await button(page, 'Add "Zoe Newcomer" to the class').click();
  await confirm(page, 'Add as a new person');
  await newcomer.answered;
  await school.admit('Dov Berg', 'student', { classIds: [klass.id] });
  await expect(row(page, 'Dov Berg')).toBeVisible();
  await sees(page, 'Sending 1 change…');
  await newcomer.release();
  await expect(page.getByText('Sending 1 change…')).toHaveCount(0);
  await expect(row(page, 'Dov Berg')).toBeVisible();
});

test("a change during a screen's first load reaches it", async ({ server, phone }) => {
  const school = await server.school();
  const page = await phone(school.secretary, '/more');
  await readyForOffline(page);
  const list = await holdAnswer(page, /memberships\?.*status=pending/);
  await card(page, 'Members').click();
  await list.answered;
  await school.apply('Ana Souza');
  await expect(chip(page, 'Student 1')).toBeVisible();
  await list.release();
  await sees(page, 'Ana Souza');
});

test('an answer that was on its way to a teacher is not kept once they are a student', async ({
  server,
  phone,
}) => {
  const { page, school, teacher, colleagueSaves } = await setUp({ server, phone });
  const save = await holdAnswer(page, /attendance/, 'PUT');
  const register = await holdAnswer(page, /registers\?/);
  await row(page, 'Ana Souza').click();
  await button(page, 'Save').click();
  await colleagueSaves();
  await Promise.all([save.answered, register.answered]);
  await school.secretary.updateMembership({
    params: teacher.membership,
    body: { role: 'student' },
  });
  await expect(tab(page, 'My classes')).toBeVisible();
  await register.release();
  await save.release();
  await expect.poll(() => queued(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Okafor');
});
