import { routes, toInstant } from '@sunday-school/core';
import { wasErased } from '../../db/erasures';
import { within, writeToSchool, type Notice } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted, Refusal } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import type { Feature } from '../feature';
import { searchKeyOf } from '../members/records';
import { deleteAccount, hasOtherMember, schoolsWithRecord } from './deletion';
import { eraseSchool } from './eraseSchool';
import { clearErasedSchools, clearRemains } from './remains';
import { clearingTraces } from './traces';

const EVERY_SECOND = '* * * * * *';
const EVERY_MINUTE = '* * * * *';
/** An ordinary school is gone well within this. A job clears the rest of a larger one. */
const CLEARING_MS = 5_000;

export const account: Feature = (host) => {
  const { serve, write, every, db, connection, connectionOf, closing } = host;

  /** Says whether all of an erased school is gone. */
  async function clear(schoolKey: number): Promise<boolean> {
    // It has no feed left to write to, so those who wait on it are only woken.
    await connection.transact(async (_, announce) =>
      announce(JSON.stringify({ schoolKey } satisfies Notice)),
    );
    return clearRemains(connection, schoolKey, AbortSignal.timeout(CLEARING_MS));
  }

  every(EVERY_SECOND, 'eraseSchools', async () => {
    if (await clearErasedSchools(connection, closing)) await connection.forgetDeleted?.();
  });

  every(EVERY_SECOND, 'clearTraces', clearingTraces(host));

  // A kill, or a backup that was reading, can keep an erasure from emptying the log itself.
  every(EVERY_MINUTE, 'forgetDeleted', async () => connection.forgetDeleted?.());

  serve(routes.updateProfile, ({ caller, body, now }) =>
    connectionOf(caller).transact(async (trx, announce) => {
      const { userKey, membership } = caller;
      if (membership) {
        await writeToSchool(within(trx, announce), membership.schoolKey, now, async (tx) => {
          tx.changed('me', membership.id);
          tx.changed('members');
        });
      }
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
    }),
  );

  serve(routes.previewDeletion, async ({ caller }) => ({
    schoolNames: (await schoolsWithRecord(db, caller.userKey)).map(({ name }) => name),
  }));

  serve(routes.requestDeletion, async ({ caller, body, now }) => {
    const { userKey, membership } = caller;
    const { id: userId } = await readUser(db, userKey);
    const id = await deleteAccount(connectionOf(caller), caller, body, now);
    const isDone = !membership || !body?.eraseSchool || (await clear(membership.schoolKey));
    await connection.forgetDeleted?.();
    return {
      id,
      userId,
      requestedAt: toInstant(now),
      status: isDone ? ('done' as const) : ('open' as const),
    };
  });

  serve(routes.deleteSchool, async ({ caller: { membership }, params: { id }, now }) => {
    try {
      const own = permitted(membership?.schoolId === id && membership);
      permitted(own.status === 'active' && own.role === 'secretary');
      await write(own, async (tx) => {
        if (await hasOtherMember(tx, own.key)) throw new Refusal('school_has_members');
        await eraseSchool(tx.db, { key: tx.schoolKey, id }, now);
      });
      await clear(own.schoolKey);
    } catch (error) {
      if (!(error instanceof Refusal && (await wasErased(db, 'school', id)))) throw error;
    }
    await connection.forgetDeleted?.();
    return {};
  });
};
