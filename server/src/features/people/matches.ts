import {
  groupBy,
  isSameName,
  likeliestIn,
  type PersonMatch,
  type Sought,
} from '@sunday-school/core';
import { sql } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { enrolledBetween, keyIn } from '../../db/sql';
import { namesOf } from './nameIndex';
import { showPerson } from './records';

const MOST_MATCHES = 6;

/** Gives a person's account as the caller may know it: a secretary sees whose it is. */
export async function accountsOf(
  db: Db,
  member: Member,
  personKeys: number[],
): Promise<(key: number) => Pick<PersonMatch, 'hasAccount' | 'account'>> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.key', 'memberships.userKey')
    .select(['personKey', 'memberships.id as membershipId', 'email', 'role'])
    .where(keyIn('personKey', personKeys))
    .where('status', '=', sql.lit('active'))
    .execute();
  const accounts = new Map(rows.map(({ personKey, ...account }) => [personKey, account]));
  return (key) => ({
    hasAccount: accounts.has(key),
    account: (member.role === 'secretary' && accounts.get(key)) || null,
  });
}

/** The school's people whom a name most likely means and all who bear it, archived ones included. */
export async function findMatches(db: Db, member: Member, sought: Sought): Promise<PersonMatch[]> {
  const matches = likeliestIn(await namesOf(db, member), sought, Infinity).filter(
    ({ reasons }, place) => place < MOST_MATCHES || isSameName(reasons),
  );
  const keys = matches.map(({ candidate }) => candidate.key);
  const people = await db.selectFrom('people').selectAll().where(keyIn('key', keys)).execute();
  const accountOf = await accountsOf(db, member, keys);
  const enrolments = await db
    .selectFrom('enrollments')
    .innerJoin('classes', 'classes.key', 'enrollments.classKey')
    .select(['personKey', 'name'])
    .where(keyIn('personKey', keys))
    .where(enrolledBetween(member.today, member.today))
    .where(inOwnClasses(member, 'classes'))
    .where('archivedOn', 'is', null)
    .execute();
  const classesOf = groupBy(enrolments, ({ personKey }) => personKey);
  return matches.flatMap(({ candidate: { key }, reasons }) => {
    const { hasAccount, account } = accountOf(key);
    const classNames = classesOf.get(key)?.map(({ name }) => name) ?? [];
    return people
      .filter((row) => row.key === key)
      .map((row) => ({ ...showPerson(member, row, hasAccount), account, classNames, reasons }));
  });
}
