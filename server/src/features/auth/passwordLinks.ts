import { DAY, routes, toInstant } from '@sunday-school/core';
import type { Connection } from '../../db/connection';
import type { Db } from '../../db/schema';
import { digest, newSecret } from '../../support/secrets';
import type { Visitor } from './guesses';
import { hashPassword, lockAccount, setPassword } from './passwords';

/** Issues a link, and ends any earlier one. With a membership, the link dies when that ends. */
export async function issuePasswordLink(
  db: Db,
  holder: { userKey: number; membershipKey: number | null },
  origin: string,
  now: number,
): Promise<{ url: string; expiresAt: string }> {
  const token = newSecret();
  const expiresAt = now + DAY;
  await db.deleteFrom('passwordLinks').where('userKey', '=', holder.userKey).execute();
  await db
    .insertInto('passwordLinks')
    .values({ ...holder, tokenHash: digest(token), expiresAt })
    .execute();
  return {
    url: `${origin}/api${routes.showPasswordPage.path}?token=${token}`,
    expiresAt: toInstant(expiresAt),
  };
}

/** The e-mail of the account that a link is for, while the link works. */
export async function linkEmail(db: Db, token: string, now: number): Promise<string | undefined> {
  const link = await db
    .selectFrom('passwordLinks')
    .innerJoin('users', 'users.key', 'passwordLinks.userKey')
    .select('email')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return link?.email;
}

/** False where the link was used meanwhile. */
export async function redeemPasswordLink(
  connection: Connection,
  { token, password }: Record<'token' | 'password', string>,
  visitor: Visitor,
  now: number,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return connection.transact(async (db) => {
    const link = await db
      .selectFrom('passwordLinks')
      .leftJoin('memberships', 'memberships.key', 'passwordLinks.membershipKey')
      .leftJoin('schools', 'schools.key', 'memberships.schoolKey')
      .select(['passwordLinks.userKey', 'schools.id as linkUsedIn'])
      .where('tokenHash', '=', digest(token))
      .executeTakeFirst();
    if (!link) return false;
    const { userKey, linkUsedIn } = link;
    await lockAccount(db, userKey);
    const spent = await db
      .deleteFrom('passwordLinks')
      .where('tokenHash', '=', digest(token))
      .returning('userKey')
      .executeTakeFirst();
    if (!spent) return false;
    await setPassword(db, { userKey }, passwordHash, visitor, now);
    if (linkUsedIn)
      await db.updateTable('users').set({ linkUsedIn }).where('key', '=', userKey).execute();
    return true;
  });
}
