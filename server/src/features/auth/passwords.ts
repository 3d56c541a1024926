import { hash, verify } from '@node-rs/argon2';
import type { Selectable } from 'kysely';
import type { Account } from '../../access/gate';
import { forgetTries, makeFamiliar, spendTry } from '../../access/throttle';
import type { Connection } from '../../db/connection';
import type { Db, Tables } from '../../db/schema';
import { Refusal } from '../../support/refusal';
import type { Visitor } from './guesses';

export type UserRow = Selectable<Tables['users']>;

/** The library's default is argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export const isPasswordOf = async (
  { passwordHash }: Pick<UserRow, 'passwordHash'>,
  password: string,
): Promise<boolean> => passwordHash !== '' && verify(passwordHash, password.normalize());

const signedOut = (): Refusal => new Refusal('signed_out');

export function readAccount(db: Db, userKey: number): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('key', '=', userKey)
    .executeTakeFirstOrThrow(signedOut);
}

/** Puts an account's sign-ins and changes of password in one order. A school's lock comes first. */
export function lockAccount(db: Db, userKey: number): Promise<UserRow> {
  return db
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('key', '=', userKey)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
}

/** Inside a transaction, sets a password and ends every way in but the session that asks. */
export async function setPassword(
  db: Db,
  { userKey, sessionHash = '' }: { userKey: number; sessionHash?: string },
  passwordHash: string,
  { browser }: Visitor,
  now: number,
): Promise<void> {
  const { email } = await lockAccount(db, userKey);
  const asking = db.selectFrom('sessions').select('userKey').where('tokenHash', '=', sessionHash);
  // Another sign-in may have changed the password while this one's was being hashed.
  if (sessionHash) await asking.executeTakeFirstOrThrow(signedOut);
  await db.updateTable('users').set({ passwordHash }).where('key', '=', userKey).execute();
  await db
    .deleteFrom('sessions')
    .where('userKey', '=', userKey)
    .where('tokenHash', '!=', sessionHash)
    .execute();
  for (const table of ['authCodes', 'passwordLinks'] as const)
    await db.deleteFrom(table).where('userKey', '=', userKey).execute();
  await forgetTries(db, { signInAccount: email });
  await makeFamiliar(db, email, browser, now);
}

export async function changePassword(
  connection: Connection,
  caller: Account,
  { currentPassword, newPassword }: Record<'currentPassword' | 'newPassword', string>,
  visitor: Visitor,
  now: number,
): Promise<void> {
  const user = await readAccount(connection.db, caller.userKey);
  // Counted for each sign-in, so that an intruder's cannot keep the owner from ending it.
  await spendTry(connection.db, { passwordSession: [user.email, caller.sessionHash] }, now);
  const knowsCurrent = await isPasswordOf(user, currentPassword);
  const isSetAlready = await isPasswordOf(user, newPassword);
  if (knowsCurrent && isSetAlready) throw new Refusal('same_password');
  // After a lost answer the same request comes again, and its new password is then the proof.
  if (!knowsCurrent && !isSetAlready) throw new Refusal('wrong_current_password');
  const passwordHash = await hashPassword(newPassword);
  await connection.transact((db) => setPassword(db, caller, passwordHash, visitor, now));
}
