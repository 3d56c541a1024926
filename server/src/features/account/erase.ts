import { forgetTries } from '../../access/throttle';
import { recordErasure } from '../../db/erasures';
import type { Db } from '../../db/schema';
import { insertAll } from '../../db/sql';
import { digest } from '../../support/secrets';
import { readUser } from '../auth/accounts';
import { emptyMemberships } from '../people/formerAccounts';

/**
 * Erases an account whose membership has ended: its sessions, tokens, answers and what it told the
 * secretary. The memberships stay, empty, as the author of what the user wrote.
 */
export async function eraseUser(db: Db, userKey: number, now: number): Promise<string> {
  const user = await readUser(db, userKey);
  const theirs = await db
    .selectFrom('memberships')
    .select('key')
    .where('userKey', '=', userKey)
    .execute();
  await emptyMemberships(
    db,
    theirs.map(({ key }) => key),
  );
  await forgetTries(db, { signInAccount: user.email, joinAccount: userKey });
  const sessions = await db
    .deleteFrom('sessions')
    .where('userKey', '=', userKey)
    .returning('tokenHash')
    .execute();
  await insertAll(
    db,
    'erasures',
    sessions
      .map(({ tokenHash }) => digest(tokenHash))
      .map((id) => ({
        id,
        kind: 'session' as const,
        subjectHash: id,
        erasedAt: now,
      })),
  );
  await db.deleteFrom('users').where('key', '=', userKey).execute();
  return recordErasure(db, 'user', user.id, now);
}
