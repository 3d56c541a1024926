import { sql } from 'kysely';
import type { Db } from './schema';

/** So many at most share a commit, and none joins it after so long, since all wait for its end. */
const LARGEST_GROUP = 32;
const LONGEST_GROUP_MS = 50;

interface Waiting {
  work(db: Db): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

type Answer = () => void;

async function run(trx: Db, { work, resolve }: Waiting): Promise<Answer> {
  const result = await work(trx);
  return () => resolve(result as never);
}

async function runInSavepoint(trx: Db, one: Waiting): Promise<Answer> {
  await sql`savepoint one`.execute(trx);
  const answer = await run(trx, one).catch(async (error: unknown) => {
    // After a full disk SQLite may have rolled back everything, and then the whole group fails.
    await sql`rollback to one`.execute(trx).catch(() => Promise.reject(error));
    return () => one.reject(error);
  });
  await sql`release one`.execute(trx);
  return answer;
}

/**
 * Runs transactions that arrive together under one commit, and so one sync to disk. Each
 * fails by itself, and none is answered before the commit has succeeded.
 */
export function groupCommits(db: Db): <T>(work: (db: Db) => Promise<T>) => Promise<T> {
  const waiting: Waiting[] = [];
  let isBusy = false;

  async function runEach(trx: Db, group: Waiting[]): Promise<Answer[]> {
    const answers: Answer[] = [];
    const until = performance.now() + LONGEST_GROUP_MS;
    for (const one of group) {
      // The first fails with the transaction. A savepoint would keep copies of every page it touches.
      answers.push(await (answers.length === 0 ? run(trx, one) : runInSavepoint(trx, one)));
      if (group.length < LARGEST_GROUP && performance.now() < until)
        group.push(...waiting.splice(0, 1));
    }
    return answers;
  }

  async function commitNext(): Promise<void> {
    const group = waiting.splice(0, 1);
    try {
      for (const answer of await db.transaction().execute((trx) => runEach(trx, group))) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    isBusy = false;
    schedule();
  }

  function schedule(): void {
    if (isBusy || waiting.length === 0) return;
    isBusy = true;
    setImmediate(() => void commitNext());
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      schedule();
    });
}
