import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { User } from '@sunday-school/core';
import { refundTry, spendTry } from '../../access/throttle';
import type { Db } from '../../db/schema';
import { Refusal } from '../../support/refusal';
import { digest, newSecret } from '../../support/secrets';

interface Credentials {
  email: string;
  password: string;
}

/** The library's default is argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

/** A repeat with the same password, such as a second tap, signs in, and is throttled as a sign-in. */
export async function createAccount(
  db: Db,
  { email, password, displayName }: Credentials & { displayName: string },
  address: string,
  now: number,
): Promise<number> {
  await spendTry(db, { signUpAddress: address }, now);
  const passwordHash = await hashPassword(password);
  const created = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, displayName, passwordHash, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('key')
    .executeTakeFirst();
  if (created) return created.key;
  return checkPassword(db, { email, password }, address, now).catch((error: unknown) => {
    const isOther = error instanceof Refusal && error.code === 'wrong_password';
    throw isOther ? new Refusal('email_taken') : error;
  });
}

export async function checkPassword(
  db: Db,
  { email, password }: Credentials,
  address: string,
  now: number,
): Promise<number> {
  const buckets = { signInAccount: email, signInAddress: address };
  await spendTry(db, buckets, now);
  const user = await db
    .selectFrom('users')
    .select(['key', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user || !(await verify(user.passwordHash, password.normalize()))) {
    throw new Refusal('wrong_password');
  }
  await refundTry(db, buckets);
  return user.key;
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
