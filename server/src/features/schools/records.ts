import { randomInt, randomUUID } from 'node:crypto';
import {
  dayIn,
  holds,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  LEADERS,
  toInstant,
  type Role,
  type School,
} from '@sunday-school/core';
import type { Connection } from '../../db/connection';
import type { Db } from '../../db/schema';
import { within, writeToSchool, type Write } from '../../db/write';
import { permitted } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import { openMembership } from '../members/records';
import { addPerson } from '../people/records';

export async function unusedJoinCode(db: Db): Promise<string> {
  const pick = (): string => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  const code = Array.from({ length: JOIN_CODE_LENGTH }, pick).join('');
  const taken = await db.selectFrom('schools').select('key').where('joinCode', '=', code).execute();
  return taken.length > 0 ? unusedJoinCode(db) : code;
}

export async function readSchool(
  db: Db,
  { schoolKey, role }: { schoolKey: number; role: Role },
): Promise<School> {
  const { joinCode, createdAt, ...school } = await db
    .selectFrom('schools')
    .select(['id', 'name', 'city', 'timeZone', 'currency', 'createdAt', 'joinCode'])
    .where('key', '=', schoolKey)
    .executeTakeFirstOrThrow();
  return { ...school, createdAt: toInstant(createdAt), ...(holds(role, LEADERS) && { joinCode }) };
}

/** Creates a school whose secretary is the user, with a person of their own. Returns its key. */
export function foundSchool(
  connection: Connection,
  userKey: number,
  {
    id = randomUUID(),
    timeZone = 'UTC',
    currency = 'USD',
    ...named
  }: Pick<School, 'name' | 'city'> & Partial<Pick<School, 'id' | 'timeZone' | 'currency'>>,
  now: number,
  onFounded?: (write: Write) => Promise<unknown>,
): Promise<number> {
  return connection.transact(async (db, announce) => {
    const joinCode = await unusedJoinCode(db);
    const founded = await db
      .insertInto('schools')
      .values({
        ...named,
        id,
        joinCode,
        timeZone,
        currency,
        createdAt: now,
        revision: 0,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('key')
      .executeTakeFirst();
    const { key } = permitted(founded);
    await writeToSchool(within(db, announce), key, now, async (write) => {
      const { displayName } = await readUser(db, userKey);
      const person = await addPerson(write, { fullName: displayName }, dayIn(timeZone, now));
      await openMembership(write, userKey, {
        role: 'secretary',
        status: 'active',
        personKey: person.key,
      });
      await onFounded?.(write);
    });
    return key;
  });
}
