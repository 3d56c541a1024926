import { addDays, DAY } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { newcomer } from './support/juniors';
import { TODAY, useWorld } from './support/world';

const world = useWorld();
const NEXT_SUNDAY = addDays(TODAY, 7);

async function threeClasses() {
  const school = await world.school();
  const { secretary, addClass } = school;
  const listed = async (params) => (await secretary.listMoveCandidates({ params })).items;
  return {
    ...school,
    listed,
    nursery: await addClass('Nursery', ['Ana']),
    juniors: await addClass('Juniors', ['Ben']),
    youth: await addClass('Youth'),
    /** Moves whom "Select all" would. */
    async moveAll(from, to, date) {
      const personIds = (await listed(from))
        .filter(({ justMovedIn, movesOn }) => !justMovedIn && !movesOn)
        .map(({ personId }) => personId);
      await secretary.moveStudents({ params: from, body: { personIds, toClassId: to.id, date } });
    },
  };
}

const DATES = [undefined, addDays(TODAY, -60), addDays(TODAY, 2), NEXT_SUNDAY];

test.each(['upwards', 'downwards'])('nobody moves twice, going %s on any dates', async (order) => {
  const start = world.now;
  for (const dates of DATES.flatMap((first) => DATES.map((second) => [first, second]))) {
    world.now = start;
    const { nursery, juniors, youth, listed, moveAll } = await threeClasses();
    const moves = [
      [nursery, juniors],
      [juniors, youth],
    ];
    if (order === 'downwards') moves.reverse();
    for (const [at, [from, to]] of moves.entries()) {
      await moveAll(from, to, dates[at]);
      world.now += 4 * DAY;
    }
    expect(await Promise.all([nursery, juniors, youth].map(listed)), dates.join()).toMatchObject([
      [],
      [{ fullName: 'Ana', justMovedIn: true }],
      [{ fullName: 'Ben', justMovedIn: true }],
    ]);
  }
});

test('only a move marks a student, through a merge and for four weeks', async () => {
  const { nursery, juniors, listed, moveAll, secretary, addPerson } = await threeClasses();
  const marked = async () =>
    (await listed(juniors)).filter((one) => one.justMovedIn).map((one) => one.fullName);
  const twin = await addPerson('Ana Lima');
  await juniors.enrol([twin.id]);
  await moveAll(nursery, juniors);
  await juniors.save(TODAY, newcomer('Cai'));
  await secretary.importPeople({
    query: { commit: 'true' },
    body: Buffer.from('Name,Class\nDov Levi,Juniors'),
  });
  expect(await listed(juniors)).toHaveLength(5);
  expect(await marked()).toEqual(['Ana']);

  const [id] = nursery.students;
  await secretary.mergePeople({ params: { id }, body: { intoPersonId: twin.id } });
  world.now += 28 * DAY;
  expect(await marked()).toEqual(['Ana Lima']);
  world.now += DAY;
  expect(await marked()).toEqual([]);
});

test('a move that is still to come is shown, and a mere last day is not', async () => {
  const { juniors, youth, listed, moveAll, addPerson } = await threeClasses();
  await moveAll(juniors, youth, NEXT_SUNDAY);
  await juniors.enrol([(await addPerson('Cai')).id], { until: addDays(NEXT_SUNDAY, -1) });
  expect(await listed(juniors)).toMatchObject([
    { fullName: 'Ben', movesOn: NEXT_SUNDAY },
    { fullName: 'Cai', movesOn: null },
  ]);
});
