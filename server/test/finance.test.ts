import { randomUUID } from 'node:crypto';
import { ENTRY_CATEGORIES, ENTRY_TYPES } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { seeded } from '../../scripts/sample/random';
import { TODAY, useWorld } from './support/world';

const world = useWorld();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

async function setUp() {
  const school = await world.school();
  const add = (type, amountCents, date, id) =>
    school.secretary.createFinanceEntry({
      body: { id, type, amountCents, date, category: 'other' },
    });
  return { school, add, summary: () => school.secretary.getFinanceSummary({ query: MARCH }) };
}

test("a summary carries the balance from the first entry, and keeps sheets' offerings apart", async () => {
  const { school, add, summary } = await setUp();
  await add('income', 3691, '2027-02-28');
  await add('income', 1999, '2020-01-01');
  await add('income', 15000, '2027-03-01');
  await add('expense', 4000, '2027-03-31');
  await add('expense', 999, '2027-04-01');
  await (await school.addClass('A')).save(TODAY, { offeringCents: 1250 });
  expect(await summary()).toEqual({
    openingBalanceCents: 5690,
    incomeCents: 15000,
    expenseCents: 4000,
    balanceCents: 11000,
    runningBalanceCents: 11000 + 5690,
    byCategory: [
      { type: 'income', category: 'other', amountCents: 15000 },
      { type: 'expense', category: 'other', amountCents: 4000 },
    ],
    sheetOfferingCents: 1250,
  });
});

test.each([1, 2, 3])('balances and totals match a recount, on pages of %i', async (limit) => {
  const random = seeded(limit);
  const { school, summary } = await setUp();
  const added = [];
  for (let n = 0; n < 30; n++) {
    const body = {
      type: random.pick(ENTRY_TYPES),
      category: random.pick(ENTRY_CATEGORIES),
      amountCents: 1 + random.below(10_000_000),
      date: random.pick(['2027-02-28', '2027-03-01', '2027-03-07', '2027-03-31', '2027-04-01']),
    };
    added.push(await school.secretary.createFinanceEntry({ body }));
  }
  let balance = 0;
  const expected = added
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .map((entry) => {
      balance += entry.type === 'income' ? entry.amountCents : -entry.amountCents;
      return { ...entry, balanceAfterCents: balance };
    })
    .filter(({ date }) => date.startsWith('2027-03'));

  const listed = [];
  let cursor;
  do {
    const query = { ...MARCH, limit, ...(cursor && { cursor }) };
    const page = await school.secretary.listFinance({ query });
    listed.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed.toReversed()).toEqual(expected);

  const totals = {};
  for (const { type, category, amountCents } of expected)
    totals[type + category] = (totals[type + category] ?? 0) + amountCents;
  const { byCategory, runningBalanceCents } = await summary();
  expect(
    Object.fromEntries(byCategory.map((one) => [one.type + one.category, one.amountCents])),
  ).toEqual(totals);
  expect(runningBalanceCents).toBe(expected.at(-1).balanceAfterCents);
});

test('an entry is added once, corrected and deleted', async () => {
  const { school, add, summary } = await setUp();
  const params = { id: randomUUID() };
  await Promise.all([1, 2].map(() => add('income', 500, TODAY, params.id)));
  await school.secretary.updateFinanceEntry({ params, body: { type: 'expense' } });
  expect((await summary()).balanceCents).toBe(-500);
  await school.secretary.deleteFinanceEntry({ params });
  expect((await summary()).balanceCents).toBe(0);
});

test.each([0, -1, 1.5, 10_000_001])('an amount of %s cents is refused', async (amount) => {
  await expect((await setUp()).add('income', amount, TODAY)).rejects.toThrow('amountCents');
});
