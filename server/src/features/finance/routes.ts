import { routes, type FinanceEntry, type Page, type Period } from '@sunday-school/core';
import { sql, type Updateable } from 'kysely';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import { createOnce, noteDeleted } from '../../db/repeats';
import type { Db, Tables } from '../../db/schema';
import { memberName, membershipId } from '../../db/sql';
import { requireNoClash } from '../../support/clashes';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';

function listEntries(
  db: Db,
  { schoolKey, schoolId }: Member,
  { id, from, to, ...page }: PageRequest & Partial<Period> & { id?: string },
): Promise<Page<FinanceEntry>> {
  let rows = db
    .selectFrom('financeEntries')
    .select(['id', 'type', 'category', 'amountCents', 'date', 'note'])
    .select([membershipId('authorKey').as('createdBy'), memberName('authorKey').as('authorName')])
    .where('schoolKey', '=', schoolKey);
  if (id) rows = rows.where('id', '=', id);
  if (from) rows = rows.where('date', '>=', from);
  if (to) rows = rows.where('date', '<=', to);
  const order = { by: { date: 'text', key: 'number' }, descending: true } as const;
  return readPage(rows, page, order, (found) => found.map((row) => ({ ...row, schoolId })));
}

async function readEntry(db: Db, member: Member, id: string): Promise<FinanceEntry> {
  return permitted((await listEntries(db, member, { id, limit: 1 })).items[0]);
}

async function editEntry(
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

export const finance: Feature = ({ serve, write, db }) => {
  serve(routes.listFinance, ({ caller, query }) => listEntries(db, caller, query));

  serve(routes.getFinanceSummary, async ({ caller: { schoolKey }, query: { from, to } }) => {
    const total = (when: unknown): unknown =>
      sql`coalesce(sum("amountCents") filter (where ${when}), 0)`;
    const { rows } = await sql<Record<'income' | 'expense' | 'carried' | 'offering', number>>`
      select ${total(sql`type = 'income'`)} as income, ${total(sql`type = 'expense'`)} as expense,
        (select coalesce(sum(case type when 'income' then "amountCents" else -"amountCents" end), 0)
          from "financeEntries" where "schoolKey" = ${schoolKey} and date < ${from}) as carried,
        (select coalesce(sum("offeringCents"), 0) from sheets where "schoolKey" = ${schoolKey}
          and date between ${from} and ${to} and "deletedIn" is null) as offering
      from "financeEntries" where "schoolKey" = ${schoolKey} and date between ${from} and ${to}`.execute(
      db,
    );
    const { income, expense, carried, offering } = permitted(rows[0]);
    return {
      incomeCents: income,
      expenseCents: expense,
      balanceCents: income - expense,
      runningBalanceCents: carried + income - expense,
      sheetOfferingCents: offering,
    };
  });

  serve(routes.createFinanceEntry, ({ caller, body: { id, ...entry } }) =>
    write(caller, (tx) => {
      tx.changed('finance');
      return createOnce(tx, caller, {
        id,
        request: entry,
        read: (id) => readEntry(tx.db, caller, id),
        insert: (id) =>
          tx.db
            .insertInto('financeEntries')
            .values({ ...entry, id, schoolKey: tx.schoolKey, authorKey: caller.key })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('key')
            .executeTakeFirst(),
        replace: ({ id }) => editEntry(tx.db, id, { note: null, ...entry }),
      });
    }),
  );

  serve(routes.updateFinanceEntry, ({ caller, params: { id }, body }) =>
    write(caller, async (tx) => {
      await editEntry(tx.db, id, requireNoClash(await readEntry(tx.db, caller, id), body));
      tx.changed('finance');
      return readEntry(tx.db, caller, id);
    }),
  );

  serve(routes.deleteFinanceEntry, ({ caller, params: { id } }) =>
    write(caller, async (tx) => {
      await readEntry(tx.db, caller, id);
      await tx.db.deleteFrom('financeEntries').where('id', '=', id).execute();
      await noteDeleted(tx, id);
      tx.changed('finance');
      return {};
    }),
  );
};
