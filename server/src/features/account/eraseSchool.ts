import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { recordErasure } from '../../db/erasures';
import type { Db } from '../../db/schema';
import { ERASED } from '../../db/write';

const MEMBERSHIPS_AT_ONCE = 500;

/** Ends a school for good: its name, its code and every membership. `clearRemains` takes the rest. */
export async function eraseSchool(
  db: Db,
  { key, id }: { key: number; id: string },
  now: number,
): Promise<void> {
  await db
    .updateTable('schools')
    .set({ name: '', city: '', joinCode: randomUUID(), revision: ERASED })
    .where('key', '=', key)
    .execute();
  const all = db.selectFrom('memberships').select('key').where('schoolKey', '=', key);
  const some = db.deleteFrom('memberships').where('key', 'in', all.limit(MEMBERSHIPS_AT_ONCE));
  while ((await some.executeTakeFirst()).numDeletedRows > 0) await nextTurn();
  await recordErasure(db, 'school', id, now);
}
