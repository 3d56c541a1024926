import { addDays } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { TODAY, useWorld } from './support/world';

const world = useWorld();
const weeksAgo = (count) => addDays(TODAY, -7 * count);

test('a roll book tells absent from not on the roll and from figures only, and skips a deleted sheet', async () => {
  const { secretary, addClass, addPerson } = await world.school();
  const klass = await addClass('Juniors', ['Ben', 'Ana']);
  const [ben, ana] = klass.students;
  for (const [name, dates] of Object.entries({
    Cai: { since: TODAY },
    Gone: { since: weeksAgo(20), until: weeksAgo(10) },
    Later: { since: addDays(TODAY, 1) },
    Midweek: { since: addDays(TODAY, -3), until: addDays(TODAY, -2) },
  }))
    await klass.enrol([(await addPerson(name)).id], dates);
  await klass.mark(weeksAgo(3), [ana]);
  await klass.save(weeksAgo(2), { figuresOnly: true, bibles: 4, offeringCents: 500 });
  await klass.save(weeksAgo(1), { offeringCents: 900 });
  await secretary.deleteSheet({ params: { id: klass.id, date: weeksAgo(1) } });
  await klass.mark(TODAY, [ana, ben]);

  const query = { from: weeksAgo(3), to: TODAY };
  expect(await secretary.getRollBook({ params: klass, query })).toMatchObject({
    dates: [
      { date: weeksAgo(3), taken: true, present: 1, expected: 2 },
      { date: weeksAgo(2), taken: false, expected: 0, offeringCents: 500 },
      { date: TODAY, taken: true, present: 2, expected: 3 },
    ],
    students: [
      { fullName: 'Ana', marks: 'P-P', rate: 1 },
      { fullName: 'Ben', marks: 'A-P', rate: 0.5 },
      { fullName: 'Cai', marks: '--A', expected: 1 },
      { fullName: 'Midweek', marks: '---', expected: 0 },
    ],
    ...{ rate: 0.6, bibles: 4, offeringCents: 500 },
  });
});

test('marks stay under their dates over a whole year', async () => {
  const { secretary, addClass } = await world.school();
  const klass = await addClass('Juniors', ['Ana']);
  for (let week = 0; week < 52; week++)
    await klass.mark(weeksAgo(week), week % 4 ? klass.students : []);
  const query = { from: weeksAgo(51), to: TODAY };
  const { students } = await secretary.getRollBook({ params: klass, query });
  expect(students).toMatchObject([{ marks: 'PPPA'.repeat(13), present: 39, expected: 52 }]);
});
