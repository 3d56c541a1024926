import { groupBy, routes, type Absentee } from '@sunday-school/core';
import { ownClass, ownClasses } from '../../access/classes';
import { wholeList } from '../../db/paging';
import type { Db } from '../../db/schema';
import { enrolledBetween, keyIn, memberName } from '../../db/sql';
import type { Feature } from '../feature';
import { runsOf } from './runs';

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
    const classes = (await ownClasses(db, caller)).filter(({ archivedOn }) => !archivedOn);
    const enrolments = await db
      .selectFrom('enrollments')
      .select(['personKey', 'classKey'])
      .where(
        keyIn(
          'classKey',
          classes.map(({ key }) => key),
        ),
      )
      .where(enrolledBetween(caller.today, caller.today))
      .execute();
    const students = enrolments.filter(({ classKey }) => !chosen || classKey === chosen.key);
    const all = await runsOf(db, caller, [...new Set(students.map(({ personKey }) => personKey))]);
    const runs = new Map(
      all.filter(({ absences }) => absences >= atLeast).map((run) => [run.personKey, run]),
    );
    const people = await db
      .selectFrom('people')
      .select(['key', 'id as personId', 'fullName', 'phone'])
      .where(keyIn('key', runs.keys()))
      .where('archived', '=', 0)
      .orderBy('nameKey')
      .orderBy('key')
      .execute();
    const contacts = await latestContacts(db, runs.keys());
    const enrolled = groupBy(enrolments, ({ personKey }) => personKey);
    const items = people.map(({ key, ...person }) => {
      const { absences, absentSince, lastPresent } = runs.get(key)!;
      const contact = contacts.get(key);
      return {
        ...person,
        ...{ absences, absentSince, lastPresent },
        classes: classes
          .filter((one) => enrolled.get(key)?.some(({ classKey }) => classKey === one.key))
          .map(({ id, name }) => ({ id, name })),
        contact: contact && contact.date >= absentSince ? contact : null,
      };
    });
    return wholeList(items.sort((a, b) => b.absences - a.absences));
  });
};
