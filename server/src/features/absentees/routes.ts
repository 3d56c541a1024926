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
    const all = await runsOf(
      db,
      caller,
      students.map(({ personKey }) => personKey),
    );
    const runs = new Map([...all].filter(([, { absences }]) => absences >= atLeast));
    const people = await db
      .selectFrom('people')
      .select(['key', 'id as personId', 'fullName', 'phone'])
      .where(keyIn('key', runs.keys()))
      .where('archived', '=', 0)
      .orderBy('nameKey')
      .orderBy('key')
      .execute();
    const contacts = await latestContacts(db, runs.keys());
    const inClass = groupBy(
      enrolments.filter(({ personKey }) => runs.has(personKey)),
      ({ classKey }) => classKey,
    );
    const classesOf = new Map(
      people.map(({ key }) => [key, new Set<Absentee['classes'][number]>()]),
    );
    for (const { key, archivedOn: _, ...shown } of classes)
      for (const { personKey } of inClass.get(key) ?? []) classesOf.get(personKey)?.add(shown);
    const items = people.map(({ key, ...person }) => {
      const [run, contact] = [runs.get(key)!, contacts.get(key)];
      return {
        ...person,
        ...run,
        classes: [...classesOf.get(key)!],
        contact: contact && contact.date >= run.absentSince ? contact : null,
      };
    });
    return wholeList(items.sort((a, b) => b.absences - a.absences));
  });
};
