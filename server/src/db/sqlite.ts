import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import type { Connection } from './connection';
import { groupCommits } from './groupCommit';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqliteDriver';

const LOCK_WAIT_MS = 5_000;
const RETRY_MS = 50;

/** Fails while another process reads the log. SQLite's own wait for that would stop the server. */
function tryToEmptyLog(db: Db, lockWait: number): Promise<boolean> {
  return db.connection().execute(async (own) => {
    await sql`pragma busy_timeout = 0`.execute(own);
    try {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(own);
      return !rows[0]?.busy;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(lockWait)}`.execute(own);
    }
  });
}

export interface SqliteOptions extends Database.Options {
  /** Keeps everything in the one file, as a backup must. It fails while another process has it open. */
  standalone?: boolean;
}

export function openSqlite(
  file: string,
  { standalone, timeout = LOCK_WAIT_MS, ...options }: SqliteOptions = {},
): Connection {
  const database = new Database(file, { ...options, timeout });
  try {
    if (!options.readonly) database.pragma(`journal_mode = ${standalone ? 'DELETE' : 'WAL'}`);
    // In WAL mode a commit is synced to disk only at this level.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    database.pragma('temp_store = MEMORY');
    database.pragma('cache_size = -16000');
  } catch (error) {
    database.close();
    throw error;
  }

  const isShared = !database.memory && !standalone && !options.readonly;
  const openReader = (): Database.Database =>
    new Database(file, { readonly: true }).exec(
      'pragma temp_store = MEMORY; pragma cache_size = -2000',
    );
  const db = new Kysely<Tables>({
    dialect: sqliteDialect(database, isShared ? openReader : undefined),
  });

  async function emptyLog(): Promise<void> {
    while (database.open && !(await tryToEmptyLog(db, timeout))) await sleep(RETRY_MS);
  }

  const inTransaction = groupCommits(db);
  const listeners: ((message: string) => void)[] = [];
  return {
    engine: 'sqlite',
    db,
    async transact(work) {
      let message: string | undefined;
      const result = await inTransaction((trx) => work(trx, (text) => (message = text)));
      for (const listener of listeners) if (message) listener(message);
      return result;
    },
    async listen(listener) {
      listeners.push(listener);
    },
    async forgetDeleted() {
      // A reader that stays longer does not hold up the answer. The log is emptied once it has gone.
      await Promise.race([emptyLog(), sleep(2 * LOCK_WAIT_MS, undefined, { ref: false })]);
    },
    async close() {
      await db.destroy();
      database.close();
    },
  };
}
