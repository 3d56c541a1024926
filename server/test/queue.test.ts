import { randomUUID } from 'node:crypto';
import { addDays, LIMITS } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { juniors, newcomer, tick } from './support/juniors';
import { TODAY, useWorld } from './support/world';

const world = useWorld();
const LAST_WEEK = addDays(TODAY, -7);

const queueOf = (classId, changes) => ({
  body: {
    sentAt: world.at(),
    entries: changes.map(
      (change, sequence) =>
        change && {
          ...{ kind: 'sheet', saveId: `s${sequence}`, classId, date: TODAY },
          ...{ updatedAt: world.at(), queueId: 'phone', sequence, baseRevision: 0 },
          ...change,
        },
    ),
  },
});

test('applies every kind in order, once, and answers with the register', async () => {
  const { klass, tom, ana, register } = await juniors(world);
  const gil = newcomer('Gil');
  const request = queueOf(klass.id, [
    gil,
    { kind: 'observation', text: 'First visit', personId: gil.marks[0].personId },
    { kind: 'observationEdit', of: 's1', text: 'First visit, with an aunt' },
    { kind: 'move', toClassId: klass.id, toDate: LAST_WEEK },
    { date: LAST_WEEK, marks: tick(ana) },
    { kind: 'student', personId: randomUUID(), fullName: 'Hal', since: TODAY },
  ]);
  const first = await tom.sendQueue(request);
  expect(first.results).toEqual(
    [0, 1, 2, 3, 4, 5].map((n) => ({ saveId: `s${n}`, receipt: expect.any(String) })),
  );
  expect(first.registers).toEqual([await register()]);
  expect(first.registers[0].sheets).toMatchObject([
    { date: TODAY, deleted: true, movedTo: { date: LAST_WEEK } },
    { date: LAST_WEEK, present: [0, 4] },
  ]);
  const [params] = (await tom.listObservations({ params: klass })).items;
  expect(params).toMatchObject({ text: 'First visit, with an aunt', personName: 'Gil' });
  await tom.updateObservation({ params, body: { text: 'Corrected' } });
  expect(await tom.sendQueue(request)).toEqual(first);
  expect((await tom.listObservations({ params: klass })).items).toMatchObject([
    { text: 'Corrected' },
  ]);
});

test('an entry that is refused or malformed stores nothing, and costs no other', async () => {
  const { secretary, klass, youth, tom, ana, counts, named } = await juniors(world);
  await secretary.addObservation({
    params: klass,
    body: { saveId: 'hers', date: TODAY, text: 'One' },
  });
  const note = { kind: 'observation', text: 'Note' };
  const { results, registers } = await tom.sendQueue(
    queueOf(klass.id, [
      { classId: youth.id, ...newcomer('Gil') },
      { visitors: -1 },
      { kind: 'unheard of' },
      null,
      { date: addDays(TODAY, 2) },
      { ...note, date: addDays(TODAY, 1) },
      { ...note, personId: randomUUID() },
      { kind: 'observationEdit', of: 's5', text: 'Two' },
      { kind: 'observationEdit', of: 'hers', text: 'Two' },
      { marks: tick(ana, youth.students[0]) },
    ]),
    { 'accept-language': 'pt-BR' },
  );
  expect(results.map(({ error }) => error?.code)).toEqual([
    ...['forbidden', 'invalid_input', 'invalid_input', 'invalid_input', 'sheet_in_future'],
    ...['observation_in_future', 'no_person', 'no_observation', 'not_the_author', undefined],
  ]);
  expect([results[1].saveId, results[4].error.message]).toEqual([
    's1',
    expect.stringContaining('amanhã'),
  ]);
  expect(results.at(-1).skipped).toEqual(tick(youth.students[0]));
  expect(registers.map(({ classId }) => classId)).toEqual([klass.id]);
  expect([await counts(), await counts(youth), await named('gil')]).toEqual([['1/4'], [], []]);

  await tom.sendQueue(queueOf(klass.id, [{ ...note, saveId: 's5' }]));
  expect((await tom.listObservations({ params: klass })).items).toHaveLength(2);
});

test('takes a full backlog, and refuses more', async () => {
  const { klass, tom, ana } = await juniors(world);
  const backlog = (length) =>
    queueOf(
      klass.id,
      Array.from({ length }, (_, n) => ({ date: addDays(TODAY, -n), marks: tick(ana) })),
    );
  expect((await tom.try('sendQueue', backlog(LIMITS.entriesPerRequest + 1))).status).toBe(400);
  await tom.sendQueue(backlog(LIMITS.entriesPerRequest));
  expect(await klass.report()).toMatchObject({ present: 200, expected: 800 });
});
