import { expect, test } from './support/fixtures';
import { holdAnswer } from './support/network';
import { card, chip, queued, readyForOffline, row, sees, tab, today } from './support/screen';
import { addNewcomer, markAndSave, offline } from './support/sheet';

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
  const save = await holdAnswer(page, /api\/queue/, 'POST');
  await markAndSave(page, 'Ana Souza');
  await save.answered;
  await colleagueSaves();
  await save.release();
  await sees(page, /disagreed/);
  await expect(row(page, 'Ben Okafor')).toBeChecked();
  await expect(row(page, 'Ana Souza')).not.toBeChecked();
});

test('the late answer to a newcomer does not hide one who was enrolled since', async ({
  server,
  phone,
}) => {
  const { page, school, klass } = await setUp({ server, phone });
  const save = await holdAnswer(page, /api\/queue/, 'POST');
  await addNewcomer(page, 'Zoe Newcomer');
  await markAndSave(page);
  await save.answered;
  await klass.enrol([(await school.addPerson('Dov Berg')).id], { since: today() });
  await save.release();
  await expect.poll(() => queued(page)).toEqual([]);
  await expect(row(page, 'Dov Berg')).toBeVisible();
  await expect(row(page, 'Zoe Newcomer')).toBeChecked();
});

test('a register that was read before a save holds up neither the save nor its sheet', async ({
  server,
  phone,
}) => {
  const { page, school, klass } = await setUp({ server, phone });
  const register = await holdAnswer(page, /registers\?/);
  await klass.enrol([(await school.addPerson('Dov Berg')).id]);
  await register.answered;
  await markAndSave(page, 'Ana Souza');
  await sees(page, 'Saved and synced');
  await register.release();
  await readyForOffline(page, klass);
  await offline(page);
  await page.reload();
  await expect(row(page, 'Ana Souza')).toBeChecked();
});

test('registers that were on their way to a coordinator are not kept once they are a teacher', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const own = await school.addClass('Juniors', ['Ana Souza']);
  const other = await school.addClass('Youth', ['Ben Okafor']);
  const { membership, ...user } = await school.admit('Cora Coordinator', 'coordinator');
  await school.secretary.updateClass({
    params: own,
    body: { teacherMembershipIds: [membership.id] },
  });
  const page = await phone(user);
  await readyForOffline(page, own, other);
  const register = await holdAnswer(page, /registers\?/);
  await other.mark(today(), other.students);
  await register.answered;
  await school.secretary.updateMembership({ params: membership, body: { role: 'teacher' } });
  await expect(row(page, 'Ana Souza')).toBeVisible();
  await register.release();
  await readyForOffline(page, own);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(other.id);
});

test("a change during a screen's first load reaches it", async ({ server, phone }) => {
  const school = await server.school();
  const page = await phone(school.secretary, '/more');
  await readyForOffline(page);
  const list = await holdAnswer(page, /memberships\?.*status=pending/);
  await card(page, 'Members').click();
  await list.answered;
  await school.apply('Ana Souza');
  await expect(chip(page, 'Requests 1')).toBeVisible();
  await list.release();
  await sees(page, 'Ana Souza');
});

test('an answer that was on its way to a teacher is not kept once they are a student', async ({
  server,
  phone,
}) => {
  const { page, school, teacher } = await setUp({ server, phone });
  const save = await holdAnswer(page, /api\/queue/, 'POST');
  await markAndSave(page, 'Ana Souza');
  await save.answered;
  await school.secretary.updateMembership({
    params: teacher.membership,
    body: { role: 'student' },
  });
  await expect(tab(page, 'My classes')).toBeVisible();
  await save.release();
  await expect.poll(() => queued(page)).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Okafor');
});
