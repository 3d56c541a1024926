import { DAY } from '@sunday-school/core';
import type { Account } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import type { Visitor } from './guesses';
import { hashPassword, isPasswordOf, readAccount, setPassword } from './passwords';

/** `repeated` is the membership that an earlier try of the same request opened. */
type Step = (write: Write, repeated?: { requestedAt: number }) => Promise<void>;

/**
 * A secretary may have used her school's link herself, so the account enters no other school
 * without a new password. She could also take that step herself and hand the account back, which
 * is why `linkUsedIn` is never cleared.
 *
 * This does the slow hashing, and gives the last step of the write that opens the membership.
 */
export async function preparePasswordStep(
  db: Db,
  caller: Account,
  password: string | undefined,
  visitor: Visitor,
): Promise<Step> {
  const chosen = password && {
    isPresent: await isPasswordOf(await readAccount(db, caller.userKey), password),
    hash: await hashPassword(password),
  };
  return async ({ db, schoolKey, now }, repeated) => {
    const { linkUsedIn } = await readAccount(db, caller.userKey);
    if (!chosen) {
      if (!linkUsedIn || repeated) return;
      const school = db.selectFrom('schools').select('id').where('key', '=', schoolKey);
      if (linkUsedIn === (await school.executeTakeFirstOrThrow()).id) return;
      throw new Refusal('new_password_needed');
    }
    // Otherwise this would be a way to change a password without knowing the current one.
    if (!linkUsedIn || (repeated && now - repeated.requestedAt > DAY))
      throw new Refusal('password_not_asked');
    if (chosen.isPresent && !repeated) throw new Refusal('same_password');
    await setPassword(db, caller, chosen.hash, visitor, now);
  };
}
