import {
  ENTRY_CATEGORIES,
  ENTRY_TYPES,
  signedCents,
  type FinanceEntry,
  type FinanceSummary,
  type Period,
  type StatementLine,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { NET_CENTS } from './entries';
import { sumSheetOfferings } from './offerings';

type Total = FinanceSummary['byCategory'][number];

const netOf = (totals: Total[]): number => totals.reduce((sum, one) => sum + signedCents(one), 0);

/** Every type with every category. Adding up each from the index is far quicker than grouping. */
const KINDS = sql.join(
  ENTRY_TYPES.flatMap((type) => ENTRY_CATEGORIES.map((category) => sql`(${type}, ${category})`)),
);

export async function summarise(
  db: Db,
  schoolKey: number,
  { from, to }: Period,
): Promise<FinanceSummary> {
  const ofKind = sql`select coalesce(sum("amountCents"), 0) from "financeEntries"
    where "schoolKey" = ${schoolKey} and type = kinds.type and category = kinds.category`;
  const { rows } = await sql<Total & { earlierCents: number }>`
    with kinds (type, category) as (values ${KINDS})
    select type, category, (${ofKind} and date < ${from}) as "earlierCents",
      (${ofKind} and date between ${from} and ${to}) as "amountCents" from kinds`.execute(db);
  const openingBalanceCents = netOf(rows.map((row) => ({ ...row, amountCents: row.earlierCents })));
  const byCategory = rows
    .filter(({ amountCents }) => amountCents > 0)
    .map(({ type, category, amountCents }) => ({ type, category, amountCents }));
  const balanceCents = netOf(byCategory);
  const incomeCents = netOf(byCategory.filter(({ type }) => type === 'income'));
  return {
    openingBalanceCents,
    incomeCents,
    expenseCents: incomeCents - balanceCents,
    balanceCents,
    runningBalanceCents: openingBalanceCents + balanceCents,
    byCategory,
    sheetOfferingCents: await sumSheetOfferings(db, schoolKey, { from, to }),
  };
}

/** Gives each entry of a page, latest first, the school's balance after it. */
export async function withBalances(
  db: Db,
  schoolKey: number,
  entries: FinanceEntry[],
): Promise<StatementLine[]> {
  const [latest] = entries;
  if (!latest) return [];
  const key = db.selectFrom('financeEntries').select('key').where('id', '=', latest.id);
  let { balance } = await db
    .selectFrom('financeEntries')
    .select(NET_CENTS.as('balance'))
    .where('schoolKey', '=', schoolKey)
    .where(sql<boolean>`(date, key) <= (${latest.date}, ${key})`)
    .executeTakeFirstOrThrow();
  return entries.map((entry) => {
    const line = { ...entry, balanceAfterCents: balance };
    balance -= signedCents(entry);
    return line;
  });
}
