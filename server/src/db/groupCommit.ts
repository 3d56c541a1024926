import { sql } from 'kysely';
import type { Db } from './schema';

/** So many at most share a commit, so that reads are not kept waiting long. */
const LARGEST_GROUP = 32;

interface Waiting {
  work(db: Db): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

/**
 * Runs transactions that arrive together under one commit, and so one sync to disk. Each has a
 * savepoint and fails by itself, and none is answered before the commit has succeeded.
 */
export function groupCommits(db: Db): <T>(work: (db: Db) => Promise<T>) => Promise<T> {
  const waiting: Waiting[] = [];

  async function runEach(trx: Db, group: Waiting[]): Promise<(() => void)[]> {
    const answers: (() => void)[] = [];
    for (const { work, resolve, reject } of group) {
      await sql`savepoint one`.execute(trx);
      try {
        const result = await work(trx);
        answers.push(() => resolve(result as never));
      } catch (error) {
        // After a full disk SQLite may have rolled back everything, and then the whole group fails.
        await sql`rollback to one`.execute(trx).catch(() => Promise.reject(error));
        answers.push(() => reject(error));
      }
      await sql`release one`.execute(trx);
    }
    return answers;
  }

  async function commitNext(): Promise<void> {
    const group = waiting.splice(0, LARGEST_GROUP);
    if (waiting.length > 0) setImmediate(() => void commitNext());
    try {
      for (const answer of await db.transaction().execute((trx) => runEach(trx, group))) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(() => void commitNext());
    });
}
