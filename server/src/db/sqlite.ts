import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteAdapter, SqliteDialect, type Driver } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Connection } from './connection';
import { groupCommits } from './groupCommit';
import type { Tables } from './schema';

/** Longer statements carry lists that will not come again. */
const LONGEST_CACHED_SQL = 4_000;

class TransactionalAdapter extends SqliteAdapter {
  // Without this, Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): Driver {
    // Taking the write lock first makes a second process wait, where an upgrade would fail.
    const begin = CompiledQuery.raw('begin immediate');
    const driver = super.createDriver();
    driver.beginTransaction = async (connection) => void (await connection.executeQuery(begin));
    return driver;
  }
}

export interface SqliteOptions extends Database.Options {
  /** Keeps everything in the one file, as a backup must. It fails while another process has it open. */
  standalone?: boolean;
}

export function openSqlite(
  file: string,
  { standalone, ...options }: SqliteOptions = {},
): Connection {
  const database = new Database(file, options);
  try {
    if (!options.readonly) database.pragma(`journal_mode = ${standalone ? 'DELETE' : 'WAL'}`);
    // In WAL mode a commit is synced to disk only at this level.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    database.pragma('temp_store = MEMORY');
    database.pragma('cache_size = -32000');
  } catch (error) {
    database.close();
    throw error;
  }

  const statements = new LRUCache<string, Database.Statement>({
    max: 400,
    memoMethod: (text) => database.prepare(text),
  });
  const db = new Kysely<Tables>({
    dialect: new Dialect({
      database: {
        prepare: (text) =>
          text.length > LONGEST_CACHED_SQL ? database.prepare(text) : statements.memo(text),
        close: () => database.close(),
        get inTransaction() {
          return database.inTransaction;
        },
      },
    }),
  });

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
    async copyTo(destination, copy) {
      // A write by another process restarts a copy made in steps; one by this process does not.
      await database.backup(destination, { progress: () => (copy?.inOneStep ? 0x7fffffff : 200) });
    },
    async forgetDeleted() {
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
    },
    async close() {
      await db.destroy();
      database.close();
    },
  };
}
