import type { Received, routes } from '@sunday-school/core';
import type { Account, Member } from '../../access/gate';
import type { Connection } from '../../db/connection';
import type { Db } from '../../db/schema';
import { within, writeToSchool, type Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { currentMembership, isOpen } from '../members/records';
import { endMembership } from '../members/standing';
import { askForErasure } from '../people/erasure';
import { readSchool } from '../schools/records';
import { eraseUser } from './erase';
import { eraseSchool } from './eraseSchool';

type Wishes = Received<typeof routes.requestDeletion>['body'];

export async function hasOtherMember({ db, schoolKey }: Write, ownKey: number): Promise<boolean> {
  const other = await db
    .selectFrom('memberships')
    .select('key')
    .where('schoolKey', '=', schoolKey)
    .where('status', '=', 'active')
    .where('key', '<>', ownKey)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

/** The schools that hold the details of a person whom the account is or was linked to. */
export function schoolsWithRecord(
  db: Db,
  userKey: number,
): Promise<{ key: number; name: string }[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('people', 'people.key', 'memberships.personKey')
    .innerJoin('schools', 'schools.key', 'memberships.schoolKey')
    .select(['schools.key', 'schools.name'])
    .distinct()
    .where('userKey', '=', userKey)
    .where('erased', '=', 0)
    .orderBy('schools.key')
    .execute();
}

/** Ends the user's place in their school or, for its only member, the school. False once that is gone. */
async function withdraw(
  write: Write,
  userKey: number,
  member: Member,
  wishes: Wishes,
): Promise<boolean> {
  const own = await currentMembership(write.db, userKey);
  if (!own || !isOpen(own)) return true;
  if (await hasOtherMember(write, own.key)) {
    await endMembership(write, own, own.key);
    return true;
  }
  const school = await readSchool(write.db, member);
  if (!wishes?.eraseSchool) throw new Refusal('confirm_school_erasure', { school: school.name });
  await eraseSchool(write.db, { key: write.schoolKey, id: school.id }, write.now);
  return false;
}

/** One transaction over every school concerned, so that a refusal in one leaves no wish in another. */
export function deleteAccount(
  connection: Connection,
  { userKey, membership }: Account,
  wishes: Wishes,
  now: number,
): Promise<string> {
  return connection.transact(async (db, announce) => {
    const holders = wishes?.erasePerson ? await schoolsWithRecord(db, userKey) : [];
    const keys = new Set(holders.map(({ key }) => key));
    if (membership) keys.add(membership.schoolKey);
    // Everyone locks schools in the same order.
    for (const key of [...keys].sort((a, b) => a - b)) {
      await writeToSchool(within(db, announce), key, now, async (write) => {
        const stays =
          key !== membership?.schoolKey || (await withdraw(write, userKey, membership, wishes));
        if (stays && wishes?.erasePerson) await askForErasure(write, userKey);
      });
    }
    return eraseUser(db, userKey, now);
  });
}
