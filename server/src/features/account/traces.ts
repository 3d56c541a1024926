import { sql } from 'kysely';
import { rewriteTable } from '../../db/rewrite';
import { ERASED } from '../../db/write';
import type { Host } from '../feature';

/** However often anyone erases, this takes a hundredth of the database's time at most. */
const REST_FACTOR = 100;

/**
 * A job that clears stray copies of erased details out of an embedded database's pages. The file's
 * `user_version` counts the erasures that are cleared, since that goes wherever the pages go.
 */
export function clearingTraces({ db, connection }: Host): () => Promise<void> {
  let restsUntil = 0;
  return async () => {
    if (connection.engine !== 'sqlite' || performance.now() < restsUntil) return;
    const { count, cleared, unfinished } = await db
      .selectFrom('erasures')
      .select([
        db.fn.countAll<number>().as('count'),
        sql<number>`(select user_version from pragma_user_version)`.as('cleared'),
        db.selectFrom('schools').select('key').where('revision', '=', ERASED).as('unfinished'),
      ])
      .executeTakeFirstOrThrow();
    if (count === cleared || unfinished) return;
    const began = performance.now();
    try {
      for (const table of ['people', 'users'] as const)
        await connection.transact((trx) => rewriteTable(trx, table));
    } finally {
      restsUntil = began + REST_FACTOR * (performance.now() - began);
    }
    await connection.forgetDeleted?.();
    await sql`pragma user_version = ${sql.lit(count)}`.execute(db);
  };
}
