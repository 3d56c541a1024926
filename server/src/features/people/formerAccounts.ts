import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';

/**
 * Parts ended memberships from their account, and erases its answers and what it told the secretary.
 * They stay, empty, as the author of what it wrote.
 */
export async function emptyMemberships(db: Db, keys: number[]): Promise<void> {
  await db
    .updateTable('submissions')
    .set({ answers: null, score: null, membershipKey: null })
    .where(keyIn('membershipKey', keys))
    .execute();
  await db
    .updateTable('decisions')
    .set({ personKey: null })
    .where(keyIn('membershipKey', keys))
    .execute();
  await db
    .updateTable('memberships')
    .set({
      userKey: null,
      personKey: null,
      searchKey: '',
      rejectReason: null,
      birthDate: null,
      note: null,
    })
    .where(keyIn('key', keys))
    .execute();
}

/**
 * The school forgets the accounts that were linked to erased people, which would name them still.
 * Each account stays its owner's. One that is a member here as somebody else was not that person.
 */
export async function forgetFormerAccounts(
  { db, schoolKey, changed }: Write,
  personKeys: number[],
): Promise<void> {
  const here = db.selectFrom('memberships').where('schoolKey', '=', schoolKey);
  const accounts = here.select('userKey').where('userKey', 'is not', null);
  const ended = await here
    .select(['key', 'id'])
    .where('status', 'in', ['rejected', 'removed'])
    .where('userKey', 'in', accounts.where(keyIn('personKey', personKeys)))
    .where('userKey', 'not in', accounts.where('status', '=', 'active'))
    .execute();
  if (ended.length === 0) return;
  await emptyMemberships(
    db,
    ended.map(({ key }) => key),
  );
  for (const { id } of ended) changed('me', id);
  changed('results');
}
