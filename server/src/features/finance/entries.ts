import type { FinanceEntry, Page, Period } from '@sunday-school/core';
import { sql, type Updateable } from 'kysely';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db, Tables } from '../../db/schema';
import { memberName, membershipId } from '../../db/sql';
import { permitted } from '../../support/refusal';

/** Income less expense, over the entries in scope. */
export const NET_CENTS = sql<number>`coalesce(sum(
  case type when 'income' then "amountCents" else -"amountCents" end), 0)`;

/** Latest first: by date, and within a day by when they were added. */
export function listEntries(
  db: Db,
  { schoolKey, schoolId }: Member,
  { id, from, to, ...page }: PageRequest & Partial<Period> & { id?: string },
): Promise<Page<FinanceEntry>> {
  let rows = db
    .selectFrom('financeEntries')
    .select(['id', 'type', 'category', 'amountCents', 'date', 'note', 'offeringDate'])
    .select([membershipId('authorKey').as('createdBy'), memberName('authorKey').as('authorName')])
    .where('schoolKey', '=', schoolKey);
  if (id) rows = rows.where('id', '=', id);
  if (from) rows = rows.where('date', '>=', from);
  if (to) rows = rows.where('date', '<=', to);
  const order = { by: { date: 'text', key: 'number' }, descending: true } as const;
  return readPage(rows, page, order, (found) => found.map((row) => ({ ...row, schoolId })));
}

export async function readEntry(db: Db, member: Member, id: string): Promise<FinanceEntry> {
  return permitted((await listEntries(db, member, { id, limit: 1 })).items[0]);
}

export async function editEntry(
  db: Db,
  id: string,
  changes: Updateable<Tables['financeEntries']>,
): Promise<void> {
  await db
    .updateTable('financeEntries')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}
