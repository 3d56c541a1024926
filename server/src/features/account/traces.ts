import { rewriteTable } from '../../db/rewrite';
import { ERASED } from '../../db/write';
import type { Host } from '../feature';

/** However often anyone erases, this takes a hundredth of the database's time at most. */
const REST_FACTOR = 100;

/** A job that clears stray copies of erased details out of an embedded database's pages. */
export function clearingTraces({ db, connection }: Host): () => Promise<void> {
  let [cleared, restsUntil] = [0, 0];
  return async () => {
    if (connection.engine !== 'sqlite' || performance.now() < restsUntil) return;
    const { count, unfinished } = await db
      .selectFrom('erasures')
      .select([
        db.fn.countAll<number>().as('count'),
        db.selectFrom('schools').select('key').where('revision', '=', ERASED).as('unfinished'),
      ])
      .executeTakeFirstOrThrow();
    if (count === cleared || unfinished) return;
    const began = performance.now();
    try {
      for (const table of ['people', 'users'] as const)
        await connection.transact((trx) => rewriteTable(trx, table));
      cleared = count;
    } finally {
      restsUntil = began + REST_FACTOR * (performance.now() - began);
    }
    await connection.forgetDeleted?.();
  };
}
