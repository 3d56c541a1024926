import { addDays } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { TODAY, useWorld } from './support/world';

const world = useWorld();
const ago = (weeks) => addDays(TODAY, -7 * weeks);
const listOf = async (user, query = {}) => (await user.listAbsentees({ query })).items;
const runs = async (user, query) =>
  (await listOf(user, query)).map((one) => [one.fullName, one.absences, one.lastPresent]);

/** Ana is in both classes, and has missed the last 4 of the Juniors' 5 rolls. Tom teaches those. */
async function twoClasses() {
  const school = await world.school();
  const juniors = await school.addClass('Juniors', ['Ana'], { since: ago(400) });
  const choir = await school.addClass('Choir');
  const [ana] = juniors.students;
  await choir.enrol([ana], { since: ago(400) });
  for (const week of [5, 4, 3, 2, 1]) await juniors.mark(ago(week), week === 5 ? [ana] : []);
  const tom = await school.admit('Tom', 'teacher', { classIds: [juniors.id] });
  return { ...school, juniors, choir, ana, tom };
}

test('a run counts rolls however far apart, and neither figures alone nor deleted sheets', async () => {
  const { secretary, addClass } = await world.school();
  const klass = await addClass('Juniors', ['Ana', 'Ben', 'Cai'], { since: ago(400) });
  const [ana, , cai] = klass.students;
  await klass.mark(ago(300), [ana]);
  for (const week of [200, 100, 50, 17, 16, 5, 4, 3, 2, 1])
    await klass.mark(ago(week), week > 2 ? [cai] : []);
  await klass.save(ago(6), { figuresOnly: true, visitors: 1 });
  await klass.mark(ago(7), [ana]);
  await secretary.deleteSheet({ params: { id: klass.id, date: ago(7) } });
  expect(await runs(secretary)).toEqual([
    ['Ben', 11, null],
    ['Ana', 10, ago(300)],
  ]);
  expect((await runs(secretary, { atLeast: 2 }))[2]).toEqual(['Cai', 2, ago(3)]);
});

test('a date counts once, and a teacher is told only of their own classes', async () => {
  const { secretary, tom, choir, ana } = await twoClasses();
  for (const week of [1, 0]) await choir.mark(ago(week), []);
  expect(await runs(secretary)).toEqual([['Ana', 5, ago(5)]]);
  expect(await runs(tom)).toEqual([['Ana', 4, ago(5)]]);
  expect(JSON.stringify(await listOf(tom))).not.toMatch(new RegExp(`Choir|${choir.id}`));

  await choir.mark(ago(4), [ana]);
  expect(await runs(secretary)).toEqual([['Ana', 4, ago(4)]]);
  expect(await runs(tom)).toEqual([['Ana', 3, ago(5)]]);
  await choir.mark(ago(1), [ana]);
  expect(await runs(tom, { atLeast: 1 })).toEqual([]);
});

test('a run goes on through a move, and leaves the list with the person or their class', async () => {
  const { secretary, tom, addClass, juniors, choir, ana } = await twoClasses();
  const youth = await addClass('Youth');
  await secretary.moveStudents({
    params: juniors,
    body: { personIds: [ana], toClassId: youth.id, date: TODAY },
  });
  await youth.mark(TODAY, []);
  expect(await runs(secretary, { classId: youth.id })).toEqual([['Ana', 5, ago(5)]]);
  expect(await runs(tom)).toEqual([]);
  for (const params of [youth, choir])
    await secretary.updateClass({ params, body: { archived: true } });
  expect(await runs(secretary)).toEqual([]);

  const other = await twoClasses();
  await other.secretary.updatePerson({ params: { id: other.ana }, body: { archived: true } });
  expect(await runs(other.secretary)).toEqual([]);
});

test('the latest contact of this run shows to the teachers of every class', async () => {
  const { secretary, tom, juniors, choir, ana } = await twoClasses();
  const contact = async () => (await listOf(tom, { atLeast: 1 }))[0].contact;
  const note = { personId: ana, text: 'Rang', contact: true };
  await tom.addObservation({ params: juniors, body: { ...note, date: addDays(ago(4), -1) } });
  await tom.addObservation({ params: juniors, body: { personId: ana, text: 'Shy', date: TODAY } });
  expect(await contact()).toBeNull();

  const entry = { ...note, kind: 'observation', saveId: 'a', classId: choir.id, date: ago(3) };
  await secretary.sendQueue({ body: { sentAt: world.at(), entries: [entry] } });
  expect(await contact()).toEqual({ date: ago(3), authorName: 'Sara Secretary' });
  const texts = async (user) =>
    (await user.listPersonObservations({ params: { id: ana } })).items.map(({ text }) => text);
  expect(await texts(secretary)).toEqual(['Shy', 'Rang', 'Rang']);
  expect(await texts(tom)).toEqual(['Shy', 'Rang']);

  await juniors.mark(ago(2), [ana]);
  expect(await contact()).toBeNull();
});

test("a person's marks come page by page, from the caller's classes", async () => {
  const { secretary, tom, choir, ana } = await twoClasses();
  await choir.mark(ago(2), [ana]);
  const params = { id: ana };
  const first = await secretary.listPersonMarks({ params, query: { limit: 2 } });
  const rest = await secretary.listPersonMarks({ params, query: { cursor: first.nextCursor } });
  expect(
    [...first.items, ...rest.items].map((one) => [one.date, one.className, one.present]),
  ).toEqual([
    [ago(1), 'Juniors', false],
    [ago(2), 'Choir', true],
    [ago(2), 'Juniors', false],
    [ago(3), 'Juniors', false],
    [ago(4), 'Juniors', false],
    [ago(5), 'Juniors', true],
  ]);
  expect((await tom.listPersonMarks({ params })).items).toHaveLength(5);
});
