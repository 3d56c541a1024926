import { randomUUID } from 'node:crypto';
import type { User } from '@sunday-school/core';
import { refundTry, spendTry } from '../../access/throttle';
import type { Db } from '../../db/schema';
import { Refusal } from '../../support/refusal';
import { digest, newSecret } from '../../support/secrets';
import { guessBuckets, type Visitor } from './guesses';
import { hashPassword, isPasswordOf, type UserRow } from './passwords';

interface Credentials {
  email: string;
  password: string;
}

/** An account, with the hash of the password that was given for it. */
export type Proven = Pick<UserRow, 'key' | 'passwordHash'>;

/** A repeat with the same password, such as a second tap, signs in, and is throttled as a sign-in. */
export async function createAccount(
  db: Db,
  { email, password, displayName }: Credentials & { displayName: string },
  visitor: Visitor,
  now: number,
): Promise<Proven> {
  await spendTry(db, { signUpAddress: visitor.network, accountsOfAddress: visitor.network }, now);
  const passwordHash = await hashPassword(password);
  const created = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, displayName, passwordHash, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['key', 'passwordHash'])
    .executeTakeFirst();
  if (created) return created;
  return checkPassword(db, { email, password }, visitor, now).catch((error: unknown) => {
    const isOther = error instanceof Refusal && error.code === 'wrong_password';
    throw isOther ? new Refusal('email_taken') : error;
  });
}

export async function checkPassword(
  db: Db,
  { email, password }: Credentials,
  visitor: Visitor,
  now: number,
): Promise<Proven> {
  const buckets = await guessBuckets(db, email, visitor, now);
  await spendTry(db, buckets, now);
  const user = await db
    .selectFrom('users')
    .select(['key', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user || !(await isPasswordOf(user, password))) {
    throw new Refusal('wrong_password');
  }
  await refundTry(db, buckets);
  return user;
}

export async function startSession(db: Db, userKey: number, now: number): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userKey, usedAt: now })
    .execute();
  return token;
}

export async function readUser(db: Db, userKey: number): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('key', '=', userKey)
    .executeTakeFirst();
  if (!user) throw new Refusal('signed_out');
  return { ...user, authSubject: `local:${user.id}` };
}
