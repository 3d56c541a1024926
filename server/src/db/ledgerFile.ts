import { closeSync, existsSync, mkdirSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Settings } from '../support/settings';
import type { Connection } from './connection';
import { isDamage } from './faults';
import { mergeLedger, noteInLedger, readInstallation, readLedger } from './ledger';
import type { Db } from './schema';
import { openSqlite } from './sqlite';

/* The ledger's copy beside the backups, which outlives the database. */

type Place = Pick<Settings, 'backupDir'>;

/** After a failure, writes do not try the file again for this long. */
const PAUSE_MS = 5_000;

export const ledgerFile = ({ backupDir }: Place): string => join(backupDir, 'ledger');

/** When a ledger was last in step with that of the database `id`; 0 if never. */
async function lastCopied(db: Db, id: string): Promise<number> {
  const mark = await db
    .selectFrom('ledger')
    .select('version')
    .where('kind', '=', 'copy')
    .where('subject', '=', id)
    .executeTakeFirst();
  return mark?.version ?? 0;
}

async function withLedgerFile<T>(place: Place, work: (db: Db) => Promise<T>): Promise<T> {
  mkdirSync(place.backupDir, { recursive: true, mode: 0o700 });
  if (!existsSync(ledgerFile(place))) closeSync(openSync(ledgerFile(place), 'a', 0o600));
  const file = openSqlite(ledgerFile(place), { standalone: true });
  try {
    return await file.db.transaction().execute(async (db) => {
      await sql`create table if not exists ledger (kind text, subject text, value text,
        version integer, copied integer, primary key (kind, subject)) without rowid`.execute(db);
      return work(db);
    });
  } finally {
    await file.close();
  }
}

/**
 * The database's mark is committed before the file gets it, so a kill never leaves the file ahead.
 * A file that missed an earlier mark is new or was replaced, and gets everything.
 */
async function copyLedger({ db, transact }: Connection, place: Place): Promise<void> {
  const { id } = await readInstallation(db);
  const earlier = await lastCopied(db, id);
  await transact((trx) =>
    noteInLedger(trx, { kind: 'copy', subject: id, value: null }, Date.now()),
  );
  await transact(async (trx) => {
    const fresh = await trx
      .updateTable('ledger')
      .set({ copied: 1 })
      .where('copied', '=', sql.lit(0))
      .returningAll()
      .execute();
    await withLedgerFile(place, async (file) =>
      mergeLedger(file, (await lastCopied(file, id)) === earlier ? fresh : await readLedger(trx)),
    );
  });
}

async function copyOrRewrite(connection: Connection, place: Place): Promise<void> {
  try {
    await copyLedger(connection, place);
  } catch (error) {
    if (!isDamage(error)) throw error;
    // This fails if the damage is the database's, and the file is then the only ledger left.
    await readLedger(connection.db);
    rmSync(ledgerFile(place));
    await copyLedger(connection, place);
  }
}

export const isLedgerBehind = async (db: Db): Promise<boolean> =>
  (await sql`select 1 from ledger where copied = 0 limit 1`.execute(db)).rows.length > 0;

/** Makes each write bring the file up to date before it is answered. A failure fails no write. */
export function keepingLedger(connection: Connection, place: Place): Connection {
  let last = Promise.resolve();
  let failedAt = -Infinity;

  const copy = (): Promise<void> =>
    copyOrRewrite(connection, place).catch((error: unknown) => {
      failedAt = performance.now();
      throw error;
    });

  const serially = (work: () => Promise<void>): Promise<void> => (last = last.then(work, work));

  async function catchUp(): Promise<void> {
    if (performance.now() - failedAt > PAUSE_MS && (await isLedgerBehind(connection.db)))
      await copy();
  }

  return {
    ...connection,
    copyLedger: () => serially(copy),
    async transact(work) {
      const [result, hasNews] = await connection.transact(
        async (db, announce) => [await work(db, announce), await isLedgerBehind(db)] as const,
      );
      if (hasNews) await serially(catchUp).catch(() => undefined);
      return result;
    },
  };
}

/** Whether the database is an earlier copy of the one that the file last knew. */
export async function wasSetBack(db: Db, place: Place): Promise<boolean> {
  if (!existsSync(ledgerFile(place))) return false;
  const { id } = await readInstallation(db);
  // The file is held meanwhile, since another process may be moving both on.
  return withLedgerFile(place, async (file) => {
    const known = await lastCopied(file, id);
    if (known > 0) return known > (await lastCopied(db, id));
    // A backup of release 0.1.0 gets its id only now, and is known by what it holds.
    const own = new Map((await readLedger(db)).map((one) => [one.kind + one.subject, one.version]));
    return (await readLedger(file)).some(
      ({ kind, subject, version }) => version > (own.get(kind + subject) ?? version),
    );
  }).catch(() => false);
}
