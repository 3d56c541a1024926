import { routes } from '@sunday-school/core';
import { createOnce, doOnce, noteDeleted } from '../../db/repeats';
import { requireNoClash } from '../../support/clashes';
import type { Feature } from '../feature';
import { summarise, withBalances } from './balances';
import { editEntry, listEntries, readEntry } from './entries';
import { listUnrecorded, readDay, recordOfferings } from './offerings';

export const finance: Feature = ({ serve, write, db }) => {
  serve(routes.listFinance, async ({ caller, query }) => {
    const page = await listEntries(db, caller, query);
    return { ...page, items: await withBalances(db, caller.schoolKey, page.items) };
  });

  serve(routes.getFinanceSummary, ({ caller, query }) => summarise(db, caller.schoolKey, query));

  serve(routes.listUnrecordedOfferings, ({ caller, query }) =>
    listUnrecorded(db, caller.schoolKey, query),
  );

  serve(routes.recordOfferings, ({ caller, body }) =>
    write(caller, async (tx) => {
      let differenceCents = 0;
      await doOnce(tx, caller, body, async () => {
        differenceCents = await recordOfferings(tx, caller, body);
      });
      const { sheetCents, recordedCents } = await readDay(tx, body.date);
      return { differenceCents, restCents: sheetCents - recordedCents };
    }),
  );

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
