import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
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
    incomeCents: 15000,
    expenseCents: 4000,
    balanceCents: 11000,
    runningBalanceCents: 11000 + 5690,
    sheetOfferingCents: 1250,
  });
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
