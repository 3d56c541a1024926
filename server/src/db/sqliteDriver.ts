import type Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { yieldThread } from '../support/thread';

/** Longer statements carry lists that will not come again. */
const LONGEST_CACHED_SQL = 4_000;
const LONG_WRITE_MS = 200;
/** SQLite's default. */
const CHECKPOINT_PAGES = 1_000;

function withStatementCache(database: Database.Database): SqliteDatabase {
  const statements = new LRUCache<string, Database.Statement>({
    max: 400,
    memoMethod: (text) => database.prepare(text),
  });
  return {
    prepare: (text) =>
      text.length > LONGEST_CACHED_SQL ? database.prepare(text) : statements.memo(text),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

/** One connection, for which every query waits its turn. */
class SoleDriver extends SqliteDriver {
  constructor(protected readonly database: Database.Database) {
    super({ database: withStatementCache(database) });
  }

  // Taking the write lock first makes a second process wait, where an upgrade would fail.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** The connection without its queue. A statement runs to its end at once, so none can overlap. */
  async unqueued(): Promise<DatabaseConnection> {
    await super.init();
    return super.acquireConnection().finally(() => super.releaseConnection());
  }
}

interface Session extends DatabaseConnection {
  isWriter: boolean;
}

const isRead = ({ sql }: CompiledQuery): boolean => /^\s*select\b/.test(sql);

/**
 * Reads never wait. While a transaction is open they go to a second connection, and otherwise to
 * the first, since SQLite empties a connection's cache whenever another has written.
 */
class SharedDriver extends SoleDriver {
  #first!: DatabaseConnection;
  #beganAt = 0;
  #second?: { driver: SoleDriver; connection: Promise<DatabaseConnection> };

  constructor(
    database: Database.Database,
    private readonly openReader: () => Database.Database,
  ) {
    super(database);
  }

  override async init(): Promise<void> {
    this.#first = await this.unqueued();
  }

  async #read<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (!this.database.inTransaction) return this.#first.executeQuery(query);
    if (!this.#second) {
      const driver = new SoleDriver(this.openReader());
      this.#second = { driver, connection: driver.unqueued() };
    }
    return (await this.#second.connection).executeQuery(query);
  }

  override async acquireConnection(): Promise<Session> {
    const session: Session = {
      isWriter: false,
      executeQuery: async (query) => {
        await yieldThread();
        if (!session.isWriter) {
          if (isRead(query)) return this.#read<never>(query).finally(yieldThread);
          await super.acquireConnection();
          session.isWriter = true;
        }
        return this.#first.executeQuery(query);
      },
      streamQuery() {
        throw new Error('A stream would hold the connection. Read in pieces.');
      },
    };
    return session;
  }

  override async beginTransaction(session: Session): Promise<void> {
    await super.beginTransaction(session);
    this.#beganAt = performance.now();
  }

  /** A long write leaves its checkpoint to the next commit, so that requests get in between the two. */
  override async commitTransaction(session: Session): Promise<void> {
    if (performance.now() - this.#beganAt < LONG_WRITE_MS) return super.commitTransaction(session);
    this.database.pragma('wal_autocheckpoint = 0');
    try {
      await super.commitTransaction(session);
    } finally {
      this.database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
    }
  }

  override async releaseConnection(session?: Session): Promise<void> {
    if (session?.isWriter) await super.releaseConnection();
  }

  // The last to close removes the write-ahead log, which one that only reads cannot do.
  override async destroy(): Promise<void> {
    await this.#second?.driver.destroy();
    await super.destroy();
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // Without this, Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** `openReader` is for a file with a write-ahead log, which alone can be read during a write. */
export function sqliteDialect(
  database: Database.Database,
  openReader?: () => Database.Database,
): Dialect {
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new TransactionalAdapter(),
    createDriver: () =>
      openReader ? new SharedDriver(database, openReader) : new SoleDriver(database),
  });
}
