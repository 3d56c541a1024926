import { MINUTE, type User } from '@sunday-school/core';
import { makeFamiliar } from '../../access/throttle';
import type { Connection } from '../../db/connection';
import type { Db } from '../../db/schema';
import { Refusal } from '../../support/refusal';
import { digest, newSecret } from '../../support/secrets';
import { readUser, startSession, type Proven } from './accounts';
import type { Visitor } from './guesses';
import { lockAccount } from './passwords';

const CODE_LIFETIME = 5 * MINUTE;
/** An account holds this many codes, and this many sessions. */
const MOST_SIGN_INS = 50;

/** Makes room for one more, at the cost of those that lay unused for longest. */
async function makeRoom(db: Db, table: 'authCodes' | 'sessions', userKey: number): Promise<void> {
  const [name, age] =
    table === 'sessions'
      ? (['tokenHash', 'usedAt'] as const)
      : (['codeHash', 'expiresAt'] as const);
  const latest = db
    .selectFrom(table)
    .select(name)
    .where('userKey', '=', userKey)
    .orderBy(age, 'desc')
    .limit(MOST_SIGN_INS - 1);
  await db.deleteFrom(table).where('userKey', '=', userKey).where(name, 'not in', latest).execute();
}

export function issueCode(
  connection: Connection,
  { key: userKey, passwordHash }: Proven,
  challenge: string,
  { browser }: Visitor,
  now: number,
): Promise<string> {
  return connection.transact(async (db) => {
    const user = await lockAccount(db, userKey);
    // The password may have been changed while it was being checked.
    if (user.passwordHash !== passwordHash) throw new Refusal('wrong_password');
    const code = newSecret();
    await makeRoom(db, 'authCodes', userKey);
    await db
      .insertInto('authCodes')
      .values({ codeHash: digest(code), userKey, challenge, expiresAt: now + CODE_LIFETIME })
      .execute();
    await makeFamiliar(db, user.email, browser, now);
    return code;
  });
}

/** Gives nothing for a bad code. Any try spends the code, so a verifier cannot be guessed. */
export async function redeemCode(
  connection: Connection,
  { code, codeVerifier }: Record<'code' | 'codeVerifier', string>,
  now: number,
): Promise<{ token: string; user: User } | undefined> {
  const issued = await connection.db
    .selectFrom('authCodes')
    .selectAll()
    .where('codeHash', '=', digest(code))
    .executeTakeFirst();
  if (!issued) return undefined;
  const { userKey, codeHash, expiresAt, challenge } = issued;
  return connection.transact(async (db) => {
    await lockAccount(db, userKey);
    const spent = await db
      .deleteFrom('authCodes')
      .where('codeHash', '=', codeHash)
      .returning('codeHash')
      .executeTakeFirst();
    if (!spent || expiresAt < now || challenge !== digest(codeVerifier)) return undefined;
    await makeRoom(db, 'sessions', userKey);
    return { token: await startSession(db, userKey, now), user: await readUser(db, userKey) };
  });
}
