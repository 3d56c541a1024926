import { randomUUID } from 'node:crypto';
import { routes } from '@sunday-school/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { furnishedSchool } from './support/everyRoute';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

const entry = { type: 'income', category: 'offering', amountCents: 1500, date: TODAY };

/** For each create: a request, and a text field that is corrected. */
const CREATES = {
  FinanceEntry: () => [entry, 'note'],
  Person: () => [{ phone: '1' }, 'fullName'],
  Class: () => [{ ageGroup: '', room: '1' }, 'name'],
  Unit: (classId) => [{ classId, startDate: TODAY, lessonCount: 2 }, 'title'],
};

describe.each(Object.keys(CREATES))('a repeated create of a %s', (kind) => {
  async function setUp() {
    const school = await world.school();
    const [request, field] = CREATES[kind]((await school.addClass('Juniors')).id);
    const id = randomUUID();
    const create = (text, by = school.secretary) =>
      by.try(`create${kind}`, { body: { ...request, id, [field]: text } });
    const edit = (body) => school.secretary.try(`update${kind}`, { params: { id }, body });
    const holding = (status, text) => ({
      status,
      body: status === 200 ? { id, [field]: text } : { stored: { id, [field]: text } },
    });
    await create('First');
    return { school, field, create, edit, holding };
  }

  test('stores a correction, which a stray copy of the first does not undo', async () => {
    const { create, holding } = await setUp();
    expect(await create('First')).toMatchObject(holding(200, 'First'));
    expect(await create('Second')).toMatchObject(holding(200, 'Second'));
    expect(await create('First')).toMatchObject(holding(409, 'Second'));
    expect(await create('Third')).toMatchObject(holding(200, 'Third'));
  });

  test("undoes no edit, and replaces nobody else's record", async () => {
    const { school, field, create, edit, holding } = await setUp();
    const colleague = await school.admit('Cora', 'secretary');
    expect(await create('Hers', colleague)).toMatchObject(holding(409, 'First'));
    await edit({ [field]: 'Edited' });
    expect(await create('First')).toMatchObject(holding(200, 'Edited'));
    expect(await create('Second')).toMatchObject(holding(409, 'Edited'));
    expect((await create('First', (await world.school()).secretary)).status).toBe(403);
  });

  test('an edit clashes only with an unseen, different value of its own field', async () => {
    const { field, edit, holding } = await setUp();
    const from = (was, text) => edit({ [field]: text, was: { [field]: was } });
    expect(await from('First', 'Second')).toMatchObject(holding(200, 'Second'));
    expect(await from('First', 'Second')).toMatchObject(holding(200, 'Second'));
    expect(await from('First', 'Mine')).toMatchObject(holding(409, 'Second'));
  });
});

test('whatever is sent under one id, a 200 never hides another amount, and nothing is revived', async () => {
  const { secretary } = await world.school();
  const step = fc.tuple(
    fc.constantFrom('create', 'edit', 'delete'),
    fc.integer({ min: 1, max: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const params = { id: randomUUID() };
      let [held, lastCreated, isDeleted] = [undefined, undefined, false];
      for (const [kind, amountCents] of steps) {
        const { status } = await {
          create: () =>
            secretary.try('createFinanceEntry', { body: { ...entry, ...params, amountCents } }),
          edit: () => secretary.try('updateFinanceEntry', { params, body: { amountCents } }),
          delete: () => secretary.try('deleteFinanceEntry', { params }),
        }[kind]();
        const isRepeat = kind === 'create' && amountCents === lastCreated;
        if (status === 200 && !isRepeat) held = kind === 'delete' ? undefined : amountCents;
        if (status === 200 && kind === 'create') lastCreated = amountCents;
        if (isDeleted) expect(status).toBe(kind === 'delete' ? 200 : 409);
        isDeleted ||= status === 200 && kind === 'delete';
        const { items } = await secretary.listFinance();
        expect(items.find(({ id }) => id === params.id)?.amountCents).toBe(held);
      }
    }),
    { seed: 25, numRuns: 80 },
  );
});

// Deleting the school ends the caller's membership, and has a test of its own.
test.each(
  Object.keys(routes).filter((name) => routes[name].method === 'DELETE' && name !== 'deleteSchool'),
)('%s, repeated, is done and not refused', async (name) => {
  const { callers, table } = await furnishedSchool(world);
  const repeat = () => callers.secretary.try(name, table[name][1]);
  expect([(await repeat()).status, (await repeat()).status]).toEqual([200, 200]);
});

test('a shorter unit deletes no lesson that was given a title, a date or a status, unasked', async () => {
  const school = await world.school();
  const { secretary } = school;
  const { id: classId } = await school.addClass('Juniors');
  for (const body of [{ title: 'Pentecost' }, { date: '2027-03-22' }, { status: 'skipped' }]) {
    const unit = await secretary.createUnit(
      { body: { classId, title: 'Acts', startDate: TODAY, lessonCount: 4 } },
      { 'accept-language': 'pt' },
    );
    await secretary.updateUnit({ params: unit, body: { lessonCount: 3 } });
    await secretary.updateLesson({ params: unit.lessons[2], body });
    expect(await secretary.try('updateUnit', { params: unit, body: { lessonCount: 2 } })).toEqual(
      refusal(409, 'drops_done_lessons'),
    );
  }
});
