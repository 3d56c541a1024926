import { routes, toInstant } from '@sunday-school/core';
import type { Notice, Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted, Refusal } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import type { Feature } from '../feature';
import { currentMembership, isOpen, searchKeyOf } from '../members/records';
import { endMembership } from '../members/standing';
import { readSchool } from '../schools/records';
import { eraseSchool, eraseUser, wasErased } from './erase';

async function hasOtherMember({ db, schoolKey }: Write, ownKey: number): Promise<boolean> {
  const other = await db
    .selectFrom('memberships')
    .select('key')
    .where('schoolKey', '=', schoolKey)
    .where('status', '=', 'active')
    .where('key', '<>', ownKey)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

/** Ends the user's place in their school. Says whether they are the only one left in it. */
async function withdraw(write: Write, userKey: number): Promise<{ alone: boolean }> {
  const own = await currentMembership(write.db, userKey);
  if (!own || !isOpen(own)) return { alone: false };
  const alone = !(await hasOtherMember(write, own.key));
  if (!alone) await endMembership(write, own, own.key);
  return { alone };
}

export const account: Feature = ({ serve, write, db, connection }) => {
  /** An erased school has no feed left to write to, so those who wait on it are only woken. */
  const wakeApplicants = (schoolKey: number): Promise<void> =>
    connection.transact(async (_, announce) =>
      announce(JSON.stringify({ schoolKey } satisfies Notice)),
    );

  serve(routes.updateProfile, async ({ caller: { userKey, membership }, body }) => {
    const user = await connection.transact(async (trx) => {
      const stored = await readUser(trx, userKey);
      const changes = requireNoClash(stored, body);
      const renamed = { ...stored, ...changes };
      await trx.updateTable('users').set(changes).where('key', '=', userKey).execute();
      await trx
        .updateTable('memberships')
        .set({ searchKey: searchKeyOf(renamed) })
        .where('userKey', '=', userKey)
        .execute();
      return renamed;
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
    if (membership && body?.eraseSchool) await wakeApplicants(membership.schoolKey);
    await connection.forgetDeleted?.();
    return { id, userId, requestedAt: toInstant(now), status: 'done' as const };
  });

  serve(routes.deleteSchool, async ({ caller: { membership }, params: { id }, now }) => {
    try {
      const own = permitted(membership?.schoolId === id && membership);
      permitted(own.status === 'active' && own.role === 'secretary');
      await write(own, async (tx) => {
        if (await hasOtherMember(tx, own.key)) throw new Refusal('school_has_members');
        await eraseSchool(tx.db, { key: tx.schoolKey, id }, now);
      });
      await wakeApplicants(own.schoolKey);
    } catch (error) {
      if (!(error instanceof Refusal && (await wasErased(db, 'school', id)))) throw error;
    }
    await connection.forgetDeleted?.();
    return {};
  });
};
