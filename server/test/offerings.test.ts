import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { seeded } from '../../scripts/sample/random';
import { cleanUp, scratchFolder } from './support/process';
import { createWorld, refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
afterAll(cleanUp);

const EARLIER = '2026-12-27';

function booksOf(secretary) {
  const days = async () => (await secretary.listUnrecordedOfferings()).items;
  const entries = async () => (await secretary.listFinance()).items.toReversed();
  return {
    days,
    entries,
    left: async () => (await days()).map((day) => [day.date, day.sheetCents - day.recordedCents]),
    amounts: async () => (await entries()).map((one) => `${one.type} ${one.amountCents}`),
    async recordAll(more) {
      for (const day of await days())
        await secretary.recordOfferings({ body: { ...day, ...more } });
    },
  };
}

/** Two classes, which gave 12.50 and 20.00 today. */
async function setUp() {
  const school = await world.school();
  const [a, b] = [await school.addClass('A'), await school.addClass('B')];
  function give(klass, offeringCents, date = TODAY) {
    world.now += 1000;
    return klass.save(date, { offeringCents, updatedAt: world.at() });
  }
  await give(a, 1250);
  await give(b, 2000);
  return { ...school, ...booksOf(school.secretary), a, b, give };
}

test("a day's total is recorded once, and later any difference", async () => {
  const { a, give, addClass, days, left, entries, amounts, recordAll } = await setUp();
  expect(await days()).toEqual([
    { date: TODAY, sheetCents: 3250, recordedCents: 0, byHandCents: 0, overlapCents: 0 },
  ]);
  await recordAll();
  expect(await entries()).toMatchObject([
    { category: 'offering', date: TODAY, offeringDate: TODAY },
  ]);
  await give(await addClass('Late'), 500);
  expect(await left()).toEqual([[TODAY, 500]]);
  await recordAll();
  await give(a, 1000);
  await recordAll();
  expect(await amounts()).toEqual(['income 3250', 'income 500', 'expense 250']);
  expect(await left()).toEqual([]);
});

test('of two secretaries who tap together, one records the day', async () => {
  const { secretary, admit, days, amounts } = await setUp();
  const [day] = await days();
  const answers = await Promise.all(
    [secretary, await admit('Sue', 'secretary')].map((one) =>
      one.recordOfferings({ body: { ...day, id: randomUUID() } }),
    ),
  );
  expect(answers.map((one) => one.differenceCents).sort()).toEqual([0, 3250]);
  expect(await amounts()).toEqual(['income 3250']);
});

test('a repeat neither records a later sheet nor revives a deleted entry', async () => {
  const { secretary, a, give, days, left, entries } = await setUp();
  const body = { ...(await days())[0], id: randomUUID() };
  await secretary.recordOfferings({ body });
  await secretary.deleteFinanceEntry({ params: (await entries())[0] });
  expect(await secretary.recordOfferings({ body })).toEqual({
    differenceCents: 0,
    restCents: 3250,
  });
  await give(a, 1300);
  expect(await secretary.recordOfferings({ body })).toEqual({
    differenceCents: 0,
    restCents: 3300,
  });
  expect([await entries(), await left()]).toEqual([[], [[TODAY, 3300]]]);
});

test('an amount that the secretary has not seen is never recorded', async () => {
  const { secretary, a, give, days, entries, amounts, recordAll } = await setUp();
  async function isRefusedAfter(change) {
    const [body] = await days();
    await change();
    expect(await secretary.try('recordOfferings', { body })).toEqual(
      refusal(409, 'offerings_changed'),
    );
  }
  await isRefusedAfter(() => give(a, 1300));
  await isRefusedAfter(() => give(a, 100));
  await recordAll();
  await give(a, 200);
  await isRefusedAfter(async () => secretary.deleteFinanceEntry({ params: (await entries())[0] }));
  expect(await amounts()).toEqual([]);
});

test('an edited entry still records its day, for the amount that it now holds', async () => {
  const { secretary, a, give, left, entries, recordAll } = await setUp();
  await recordAll();
  const [params] = await entries();
  await secretary.updateFinanceEntry({ params, body: { date: '2027-04-01', category: 'other' } });
  expect(await left()).toEqual([]);
  await secretary.updateFinanceEntry({ params, body: { amountCents: 3200 } });
  expect(await left()).toEqual([[TODAY, 50]]);
  await give(a, 1200);
  expect(await left()).toEqual([]);
});

test('a moved or deleted sheet takes its offering from a recorded day', async () => {
  const { secretary, a, b, left, recordAll } = await setUp();
  await recordAll();
  await secretary.moveSheet({
    params: { id: a.id, date: TODAY },
    body: { toClassId: a.id, toDate: EARLIER },
  });
  expect(await left()).toEqual([
    [TODAY, -1250],
    [EARLIER, 1250],
  ]);
  await recordAll();
  await secretary.deleteSheet({ params: { id: b.id, date: TODAY } });
  expect(await left()).toEqual([[TODAY, -2000]]);
  await secretary.restoreSheet({ params: { id: b.id, date: TODAY }, body: {} });
  expect(await left()).toEqual([]);
});

test('a save that waited on a phone is offered only where it wins, or revives its sheet', async () => {
  const { secretary, a, b, left, recordAll } = await setUp();
  await secretary.deleteSheet({ params: { id: b.id, date: TODAY } });
  await recordAll();
  const late = () => ({ saveId: randomUUID(), updatedAt: world.at(-60_000) });
  await a.save(TODAY, { ...late(), offeringCents: 9900 });
  expect(await left()).toEqual([]);
  const twice = { ...late(), visitors: 1 };
  for (const body of [twice, twice]) await b.save(TODAY, body);
  expect(await left()).toEqual([[TODAY, 2000]]);
});

test('a day that was entered by hand is marked as recorded, without a second entry', async () => {
  const { secretary, a, give, days, left, amounts, recordAll } = await setUp();
  await secretary.createFinanceEntry({
    body: { type: 'income', category: 'offering', amountCents: 3250, date: TODAY },
  });
  expect(await days()).toMatchObject([{ recordedCents: 0, overlapCents: 3250 }]);
  await recordAll({ withoutEntryCents: 3250 });
  await give(a, 1300);
  expect([await amounts(), await left()]).toEqual([['income 3250'], [[TODAY, 50]]]);
  expect(await days()).toMatchObject([{ byHandCents: 3250, overlapCents: 0 }]);
});

test("one class's offering that was entered by hand neither hides the rest nor counts twice", async () => {
  const { secretary, give, addClass, days, amounts, left, recordAll } = await setUp();
  const enter = (amountCents) =>
    secretary.createFinanceEntry({
      body: { type: 'income', category: 'offering', amountCents, date: TODAY },
    });
  await enter(1250);
  expect(await days()).toMatchObject([{ overlapCents: 1250 }]);
  for (const withoutEntryCents of [-1, 0, 3251])
    await expect(recordAll({ withoutEntryCents })).rejects.toThrow('withoutEntryCents');
  await recordAll({ withoutEntryCents: 1250 });
  expect(await days()).toMatchObject([{ recordedCents: 1250, overlapCents: 0 }]);
  await recordAll();

  await enter(500);
  await give(await addClass('Late'), 500);
  expect(await days()).toMatchObject([{ recordedCents: 3250, overlapCents: 500 }]);
  await recordAll({ withoutEntryCents: 500 });
  expect(await amounts()).toEqual(['income 1250', 'income 2000', 'income 500']);
  expect(await left()).toEqual([]);
});

test('a total over the limit of an entry becomes several', async () => {
  const { a, give, amounts, recordAll } = await setUp();
  await give(a, 10_000_000);
  await recordAll();
  expect(await amounts()).toEqual(['income 10000000', 'income 2000']);
});

test('a restore that loses an entry offers its day again', async () => {
  const { secretary, a, give, left, amounts, recordAll } = await setUp();
  await recordAll();
  await give(a, 700, EARLIER);
  const backup = await world.backUp();
  await recordAll();
  await world.restore(backup);
  await world.signInAgain(secretary);
  expect([await amounts(), await left()]).toEqual([['income 3250'], [[EARLIER, 700]]]);
});

test.each([1, 2, 3])(
  'whatever happens, recording makes the books match the sheets (seed %i)',
  async (seed) => {
    const random = seeded(seed);
    const { secretary, a, b, give, entries, recordAll } = await setUp();
    const dates = [TODAY, EARLIER];
    for (let step = 0; step < 40; step++) {
      const [klass, date] = [random.pick([a, b]), random.pick(dates)];
      const params = { id: klass.id, date };
      const move = { toClassId: random.pick([a, b]).id, toDate: random.pick(dates) };
      const entry = random.pick(await entries());
      await random.pick([
        () => give(klass, random.below(5000), date),
        () => secretary.try('deleteSheet', { params }),
        () => secretary.try('restoreSheet', { params, body: {} }),
        () => secretary.try('moveSheet', { params, body: move }),
        () => entry && secretary.deleteFinanceEntry({ params: entry }),
        () => entry && secretary.updateFinanceEntry({ params: entry, body: { amountCents: 7 } }),
        () => recordAll(),
      ])();
    }
    await recordAll();
    for (const date of dates) {
      const query = { from: date, to: date };
      const { offeringCents } = (await secretary.getDashboard({ query })).totals;
      expect(await secretary.getFinanceSummary({ query })).toMatchObject({
        balanceCents: offeringCents,
        sheetOfferingCents: offeringCents,
      });
    }
  },
);

test('the sheets of release 0.1.0 count as recorded, and a later change to one does not', async () => {
  const read = (name) => readFileSync(join(import.meta.dirname, 'fixtures/0.1.0', name));
  const file = join(scratchFolder(), 'school.sqlite');
  writeFileSync(file, gunzipSync(read('school.sqlite.gz')));
  const old = await createWorld({}, file);
  const { token } = JSON.parse(read('answers.json')).find(({ name }) => name === 'listFinance');
  const secretary = old.clientFor(token);
  const { left } = booksOf(secretary);
  expect(await left()).toEqual([]);

  const params = { id: JSON.parse(read('phone.json')).classId, date: TODAY };
  old.now += 60_000;
  await secretary.saveSheet({ params, body: { offeringCents: 1300, updatedAt: old.at() } });
  expect(await left()).toEqual([[TODAY, 50]]);
  await old.close();
});
