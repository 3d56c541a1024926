import { routes, type Absentee } from '@sunday-school/core';
import { sql } from 'kysely';
import { inOwnClasses, ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { wholeList } from '../../db/paging';
import type { Db } from '../../db/schema';
import { enrolledBetween, joinedKeys, keyIn, memberName, splitKeys } from '../../db/sql';
import type { Feature } from '../feature';
import { runsOf, type ClassPeople, type Run } from './runs';

/** Every class of the school that ever had a student, with those who are `enrolled` today. */
async function readClasses(
  db: Db,
  member: Member,
): Promise<(ClassRef & ClassPeople & { enrolled: number[] })[]> {
  const keys = joinedKeys('personKey');
  const { rows } = await sql<
    ClassRef & { own: boolean | number; everyone: string; enrolled: string | null }
  >`
    select classes.key, classes.id, name, "archivedOn", ${inOwnClasses(member, 'classes')} as own,
      ${keys} as everyone,
      ${keys} filter (where ${enrolledBetween(member.today, member.today)}) as enrolled
    from classes join enrollments on "classKey" = classes.key
    where "schoolKey" = ${member.schoolKey}
    group by "nameKey", classes.key order by "nameKey", classes.key`.execute(db);
  return rows.map((row) => ({
    ...row,
    own: !!row.own,
    everyone: splitKeys(row.everyone),
    enrolled: splitKeys(row.enrolled),
  }));
}

async function latestContacts(
  db: Db,
  personKeys: Iterable<number>,
): Promise<Map<number | null, Absentee['contact']>> {
  const rows = await db
    .selectFrom('observations')
    .select(['personKey', 'date', memberName('authorKey').as('authorName')])
    .where(keyIn('personKey', personKeys))
    .where('contact', '=', 1)
    .orderBy('date')
    .orderBy('key')
    .execute();
  return new Map(rows.map(({ personKey, ...contact }) => [personKey, contact]));
}

export const absentees: Feature = ({ serve, db }) => {
  serve(routes.listAbsentees, async ({ caller, query: { classId, atLeast } }) => {
    const chosen = classId ? await ownClass(db, caller, classId) : undefined;
    const classes = await readClasses(db, caller);
    const running = classes.filter(({ own, archivedOn }) => own && !archivedOn);
    const asked = running.filter(({ key }) => !chosen || key === chosen.key);
    const students = [...new Set(asked.flatMap(({ enrolled }) => enrolled))];
    const runs = new Map<number, Run & Pick<Absentee, 'classes'>>();
    (await runsOf(db, caller.schoolKey, classes, students)).forEach((run, index) => {
      if (run.absences >= atLeast) runs.set(students[index]!, { classes: [], ...run });
    });
    for (const { id, name, enrolled } of running)
      for (const key of enrolled) runs.get(key)?.classes.push({ id, name });
    const people = await db
      .selectFrom('people')
      .select(['key', 'id as personId', 'fullName', 'phone'])
      .where(keyIn('key', runs.keys()))
      .where('archived', '=', 0)
      .orderBy('nameKey')
      .orderBy('key')
      .execute();
    const contacts = await latestContacts(db, runs.keys());
    const items = people.map(({ key, personId, fullName, phone }) => {
      const [run, latest] = [runs.get(key)!, contacts.get(key)];
      const contact = latest && latest.date >= run.absentSince ? latest : null;
      return { personId, fullName, phone, contact, ...run };
    });
    return wholeList(items.sort((a, b) => b.absences - a.absences));
  });
};
