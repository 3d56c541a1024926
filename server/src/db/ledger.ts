import { chunks } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db, Tables } from './schema';

/*
 * The ledger holds the latest state of whatever a restore must not undo, by random ids and without
 * personal details. The database's triggers note access and erasures, so no write can forget to.
 */

export type LedgerKind = Tables['ledger']['kind'];
export type LedgerEntry = Omit<Tables['ledger'], 'copied'>;

export async function noteInLedger(
  db: Db,
  entry: Omit<LedgerEntry, 'version'>,
  now: number,
): Promise<void> {
  await db
    .insertInto('ledger')
    .values({ ...entry, version: now, copied: 0 })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'subject']).doUpdateSet({
        value: entry.value,
        version: sql`case when ledger.version < ${now} then ${now} else ledger.version + 1 end`,
        copied: 0,
      }),
    )
    .execute();
}

export function readNote(
  db: Db,
  kind: LedgerKind,
  subject: string,
): Promise<Pick<LedgerEntry, 'value' | 'version'> | undefined> {
  return db
    .selectFrom('ledger')
    .select(['value', 'version'])
    .where('kind', '=', kind)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

export function readLedger(db: Db): Promise<LedgerEntry[]> {
  return db.selectFrom('ledger').select(['kind', 'subject', 'value', 'version']).execute();
}

/** Takes in the entries of another ledger that are later than this one's, and gives those. */
export async function mergeLedger(db: Db, entries: LedgerEntry[]): Promise<LedgerEntry[]> {
  const later: LedgerEntry[] = [];
  for (const chunk of chunks(entries, 2_000)) {
    const stored = await db
      .insertInto('ledger')
      .values(chunk.map((entry) => ({ ...entry, copied: 0 as const })))
      .onConflict((conflict) =>
        conflict
          .columns(['kind', 'subject'])
          .doUpdateSet(({ ref }) => ({
            value: ref('excluded.value'),
            version: ref('excluded.version'),
            copied: 0,
          }))
          .whereRef('excluded.version', '>', 'ledger.version'),
      )
      .returning(['kind', 'subject', 'value', 'version'])
      .execute();
    later.push(...stored);
  }
  return later;
}

export function readInstallation(db: Db): Promise<Tables['installation']> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}
