import type { Db } from './schema';

export type Engine = 'sqlite' | 'postgres';

/** What differs between the engines. Queries are written once, against `db`. */
export interface Connection {
  engine: Engine;
  db: Db;
  /**
   * Runs `work` in a transaction. If it commits, the message that `work` passed to `announce`
   * reaches the listeners of every server process.
   */
  transact<T>(work: (db: Db, announce: (message: string) => void) => Promise<T>): Promise<T>;
  /** A listener gets `null` where messages may have been missed. */
  listen(listener: (message: string | null) => void): Promise<void>;
  /** Clears what was deleted out of an embedded database's write-ahead log. */
  forgetDeleted?(): Promise<void>;
  /** Brings the ledger's copy beside the backups up to date, or fails with the cause. */
  copyLedger?(): Promise<void>;
  close(): Promise<void>;
}
