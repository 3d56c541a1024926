import { routes, toInstant } from '@sunday-school/core';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import type { Feature } from '../feature';
import { currentMembership, isOpen, searchKeyOf } from '../members/records';
import { endMembership } from '../members/standing';
import { readSchool } from '../schools/records';
import { eraseSchool, eraseUser } from './erase';

/** Ends the user's place in their school. Says whether they are the only one left in it. */
async function withdraw(write: Write, userKey: number): Promise<{ alone: boolean }> {
  const own = await currentMembership(write.db, userKey);
  if (!own || !isOpen(own)) return { alone: false };
  const other = await write.db
    .selectFrom('memberships')
    .select('key')
    .where('schoolKey', '=', write.schoolKey)
    .where('status', '=', 'active')
    .where('key', '<>', own.key)
    .limit(1)
    .executeTakeFirst();
  if (other) await endMembership(write, own, own.key);
  return { alone: !other };
}

export const account: Feature = ({ serve, write, db, connection }) => {
  serve(routes.updateProfile, async ({ caller: { userKey, membership }, body }) => {
    const user = { ...(await readUser(db, userKey)), ...body };
    await connection.transact(async (trx) => {
      await trx.updateTable('users').set(body).where('key', '=', userKey).execute();
      await trx
        .updateTable('memberships')
        .set({ searchKey: searchKeyOf(user) })
        .where('userKey', '=', userKey)
        .execute();
    });
    if (membership) {
      await write(membership, async ({ changed }) => {
        changed('me', membership.id);
        changed('members');
      });
    }
    return user;
  });

  serve(routes.requestDeletion, async ({ caller: { userKey, membership }, body, now }) => {
    const { id: userId } = await readUser(db, userKey);
    const id = !membership
      ? await connection.transact((trx) => eraseUser(trx, userKey, now))
      : await write(membership, async (tx) => {
          if ((await withdraw(tx, userKey)).alone) {
            const school = await readSchool(tx.db, membership);
            if (!body?.eraseSchool)
              throw new Refusal('confirm_school_erasure', { school: school.name });
            await eraseSchool(tx.db, { key: tx.schoolKey, id: school.id }, now);
          }
          return eraseUser(tx.db, userKey, now);
        });
    await connection.forgetDeleted?.();
    return { id, userId, requestedAt: toInstant(now), status: 'done' as const };
  });
};
