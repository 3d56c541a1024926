import { routes, toInstant } from '@sunday-school/core';
import { wasErased } from '../../db/erasures';
import type { Notice } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted, Refusal } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import type { Feature } from '../feature';
import { searchKeyOf } from '../members/records';
import { deleteAccount, hasOtherMember, schoolsWithRecord } from './deletion';
import { eraseSchool } from './erase';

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

  serve(routes.previewDeletion, async ({ caller }) => ({
    schoolNames: (await schoolsWithRecord(db, caller.userKey)).map(({ name }) => name),
  }));

  serve(routes.requestDeletion, async ({ caller, body, now }) => {
    const { userKey, membership } = caller;
    const { id: userId } = await readUser(db, userKey);
    const id = await deleteAccount(connection, caller, body, now);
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
