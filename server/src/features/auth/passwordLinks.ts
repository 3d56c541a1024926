import { DAY, routes, toInstant } from '@sunday-school/core';
import { forgetTries } from '../../access/throttle';
import type { Connection } from '../../db/connection';
import type { Db } from '../../db/schema';
import { digest, newSecret } from '../../support/secrets';
import { hashPassword } from './accounts';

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
  { token, email, password }: Record<'token' | 'email' | 'password', string>,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return connection.transact(async (db) => {
    const link = await db
      .deleteFrom('passwordLinks')
      .where('tokenHash', '=', digest(token))
      .returning('userKey')
      .executeTakeFirst();
    if (!link) return false;
    await db.updateTable('users').set({ passwordHash }).where('key', '=', link.userKey).execute();
    await db.deleteFrom('sessions').where('userKey', '=', link.userKey).execute();
    await db.deleteFrom('authCodes').where('userKey', '=', link.userKey).execute();
    await forgetTries(db, { signInAccount: email });
    return true;
  });
}
