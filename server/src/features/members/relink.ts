import type { RelinkPreview } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import { noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import { enrolledBetween } from '../../db/sql';
import type { Write } from '../../db/write';
import { recordDecision } from '../history/decisions';
import type { MembershipRow } from './records';
import { changeMembership } from './standing';

type Taken = RelinkPreview['tests'][number] & { key: number; id: string; classId: string };

/** The tests that the account took as somebody else, and what becomes of each. */
async function testsTaken(db: Db, member: MembershipRow, toKey: number): Promise<Taken[]> {
  const rows = await db
    .selectFrom('submissions')
    .innerJoin('memberships', 'memberships.key', 'submissions.membershipKey')
    .innerJoin('tests', 'tests.key', 'submissions.testKey')
    .innerJoin('classes', 'classes.key', 'tests.classKey')
    .select(['submissions.key', 'submissions.id', 'testKey', 'classKey', 'title'])
    .select(['classes.id as classId', 'name as className'])
    .where('memberships.userKey', '=', member.userKey)
    // An earlier membership counts where the account left and came back as the same person.
    .where((eb) =>
      eb.or([
        eb('memberships.key', '=', member.key),
        eb('submissions.personKey', '=', member.personKey),
      ]),
    )
    .where('submissions.personKey', '<>', toKey)
    .orderBy('submissions.key')
    .execute();
  const [own, enrolments] = [
    await db.selectFrom('submissions').select('testKey').where('personKey', '=', toKey).execute(),
    await db.selectFrom('enrollments').select('classKey').where('personKey', '=', toKey).execute(),
  ];
  const answered = new Set(own.map(({ testKey }) => testKey));
  return rows.map(({ testKey, classKey, ...row }) => {
    if (answered.has(testKey)) return { ...row, fate: 'dropped' };
    answered.add(testKey);
    const isInClass = enrolments.some((one) => one.classKey === classKey);
    return { ...row, fate: isInClass ? 'moved' : 'movedOutsideClass' };
  });
}

export async function previewRelink(
  db: Db,
  { today }: Member,
  member: MembershipRow,
  person: PersonRow,
): Promise<RelinkPreview> {
  const classes = await db
    .selectFrom('enrollments')
    .innerJoin('classes', 'classes.key', 'enrollments.classKey')
    .select('name')
    .where('personKey', '=', person.key)
    .where((eb) => eb.or([enrolledBetween(today, today), eb('paused', '=', 1)]))
    .where('archivedOn', 'is', null)
    .orderBy('nameKey')
    .execute();
  const taken = await testsTaken(db, member, person.key);
  return {
    restores: person.archived === 1,
    classNames: [...new Set(classes.map(({ name }) => name))],
    tests: taken.map(({ title, className, fate }) => ({ title, className, fate })),
  };
}

/** Links an account to another person. Its tests follow it, unless that person took them too. */
export async function relink(
  write: Write,
  by: Pick<Member, 'key'>,
  member: MembershipRow,
  personKey: number,
): Promise<void> {
  const { db, changed } = write;
  for (const { key, id, classId, fate } of await testsTaken(db, member, personKey)) {
    if (fate === 'dropped') {
      await db.deleteFrom('submissions').where('key', '=', key).execute();
      await noteDeleted(write, id);
    } else {
      await db.updateTable('submissions').set({ personKey }).where('key', '=', key).execute();
    }
    changed('tests', classId);
    changed('results', classId);
  }
  // What was announced to the other person's classes was never meant for this account.
  await sql`delete from recipients where "membershipKey" = ${member.key} and exists (
    select 1 from announcements where key = recipients."announcementKey"
      and "classKey" in (select "classKey" from enrollments where "personKey" = ${member.personKey})
      and "classKey" not in (select "classKey" from enrollments where "personKey" = ${personKey}
        union select "classKey" from "classTeachers" where "membershipKey" = ${member.key}))`.execute(
    db,
  );
  changed('inbox', member.id);
  await changeMembership(write, member, { personKey });
  await recordDecision(write, by.key, {
    kind: 'relinked',
    membershipKey: member.key,
    personKey,
  });
}
