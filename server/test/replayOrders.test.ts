import { addDays } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { seeded } from '../../scripts/sample/random';
import { journalling } from './support/journals';
import { newcomer } from './support/juniors';
import { START, TODAY, useWorld } from './support/world';

const world = useWorld();
const HISTORIES = Number(process.env.HISTORIES ?? 20);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

/** One thing that a user does to a sheet, having just read it. */
async function act(random, phone, places, sheetsLeave) {
  const [place, to] = [random.pick([...places, places[0], places[0]]), random.pick(places)];
  const params = { id: place.classId, date: place.date };
  const { revision, students, lookAlikes } = await phone.user.getSheet({ params });
  if (lookAlikes[0]) return phone.online('mergeNewcomers', { params, body: lookAlikes[0] });
  const send = (change) =>
    phone.send({ ...place, baseRevision: random.chance(0.7) ? revision : 0, ...change });
  const marks = students
    .filter(() => random.chance(0.5))
    .map(({ personId }) => ({ personId, present: random.chance(0.6) }));
  return random.pick([
    ...Array(4).fill(() => send({ marks })),
    () => send({ visitors: random.below(99), figuresOnly: true }),
    ...Array(2).fill(() => send({ ...newcomer('Gil Souza'), baseRevision: 0 })),
    () =>
      (sheetsLeave || to.classId === place.classId) &&
      send({ kind: 'move', toClassId: to.classId, toDate: to.date, onto: true }),
    () => sheetsLeave && phone.online('deleteSheet', { params }),
    () => phone.online('restoreSheet', { params }),
    () => phone.online('putBackSheet', { params, body: { revision: random.below(revision + 1) } }),
  ])();
}

async function play(seed) {
  const random = seeded(seed);
  const sheetsLeave = random.chance(0.6);
  const school = await world.school();
  const classes = [
    await school.addClass('Juniors', ['Ana', 'Ben', 'Cai']),
    await school.addClass('Youth', ['Dov']),
  ];
  await classes[1].enrol([classes[0].students[0]]);
  const places = classes.flatMap(({ id }) =>
    [addDays(TODAY, -7), TODAY].map((date) => ({ classId: id, date })),
  );
  const phones = [];
  for (const name of ['Tom', 'Tess', 'Tim'])
    phones.push(journalling(world, await school.admit(name, 'coordinator'), classes[0].id));
  const read = () =>
    Promise.all(
      places.map(({ classId: id, date }) => phones[0].user.getSheet({ params: { id, date } })),
    );
  const gist = ({ deleted, movedTo, session, students }) => ({
    ...{ deleted, movedTo, taken: session?.taken, visitors: session?.visitors },
    present: students.flatMap(({ personId, present }) => (present ? personId : [])).sort(),
    // A newcomer whose sheet left the class comes back only from another that marks them.
    ...(!sheetsLeave && session?.taken && { roll: students.length }),
  });

  const backups = [];
  for (let step = 0; step < 24; step++) {
    if (step % 8 === 0) backups.push(await world.backUp());
    await act(random, random.pick(phones), places, sheetsLeave);
  }
  const before = await read();
  for (let restores = 0; restores < 2; restores++) {
    const backup = random.pick(backups);
    await world.restore(backup);
    const order = phones.map((phone) => [random.below(99), phone]).sort(([a], [b]) => a - b);
    const parked = [];
    for (const [, phone] of order) parked.push([phone, await phone.comeBack()]);
    // Marks of a colleague's newcomer wait until that phone has come back too.
    for (const [phone, entries] of parked) {
      const results = await phone.deliver(entries.map((one) => ({ ...one, newcomers: [] })));
      expect(
        results.filter(({ error, skipped }) => error || skipped),
        `seed ${seed}`,
      ).toEqual([]);
    }
    expect((await read()).map(gist), `seed ${seed}`).toEqual(before.map(gist));
    if (backup === backups[0])
      expect(
        (await read()).flatMap(({ disagreements }) => disagreements),
        `seed ${seed}`,
      ).toEqual([]);
  }
}

test(
  'whatever the backup holds and whichever phone is back first, the sheets are as they were',
  { timeout: 60_000 + HISTORIES * 2_000 },
  async () => {
    const empty = await world.backUp();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORIES; seed++) {
      world.now = START;
      await world.setBack(empty);
      await play(seed);
    }
  },
);
