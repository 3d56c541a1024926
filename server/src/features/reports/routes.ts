import {
  compareStanding,
  pool,
  RANKING_LENGTH,
  routes,
  withRate,
  type Period,
  type ReportRow,
  type Tally,
} from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inOwnClasses, ownClass, ownClasses, taughtBy, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { wholeList } from '../../db/paging';
import type { Db } from '../../db/schema';
import { enrolledBetween, keyIn } from '../../db/sql';
import type { Feature } from '../feature';
import { ownUnit, unitPeriod } from '../units/records';
import { attendanceOf } from './person';
import { tallyClasses, tallySheets, type Tallies } from './tally';

const NOTHING: Tally = { present: 0, expected: 0 };

/** What a report covers: the caller's classes, or one of them. */
interface Coverage {
  classes: ClassRef[];
  sheets: Expression<SqlBool>;
}

async function coverage(db: Db, member: Member, classId?: string): Promise<Coverage> {
  if (!classId)
    return { classes: await ownClasses(db, member), sheets: inOwnClasses(member, 'sheets') };
  const klass = await ownClass(db, member, classId);
  return { classes: [klass], sheets: sql`"classKey" = ${klass.key}` };
}

function classRows(classes: ClassRef[], byClass: Tallies['byClass']): ReportRow[] {
  return classes
    .filter(({ key, archivedOn }) => !archivedOn || byClass.has(key))
    .map(({ key, id, name }) => ({ id, name, ...withRate(byClass.get(key) ?? NOTHING) }));
}

/** Everyone enrolled on some day of the period, in a class that was not archived before it. */
function enrolledIn(classes: ClassRef[], { from, to }: Period): Expression<SqlBool> {
  const running = classes.filter(({ archivedOn }) => !archivedOn || archivedOn >= from);
  return sql`${keyIn('classKey', from <= to ? running.map(({ key }) => key) : [])} and ${enrolledBetween(from, to)}`;
}

async function personRows(
  db: Db,
  tallies: Map<number, Tally>,
  limit = tallies.size,
): Promise<ReportRow[]> {
  const people = await db
    .selectFrom('people')
    .select(['key', 'id', 'fullName'])
    .where(keyIn('key', tallies.keys()))
    .orderBy('nameKey')
    .orderBy('key')
    .limit(limit)
    .execute();
  return people.map(({ key, id, fullName }) => {
    const { present, expected } = tallies.get(key) ?? NOTHING;
    return { id, name: fullName, ...withRate({ present, expected }) };
  });
}

const byKey = (people: Tallies['byPerson']): Map<number, Tally> =>
  new Map(people.map((one) => [one.key, one]));

/** Names are read only for those above the last place, and for those who tie for it. */
async function ranking(db: Db, { byPerson }: Tallies): Promise<ReportRow[]> {
  const last = byPerson.sort(compareStanding).slice(0, RANKING_LENGTH).at(-1) ?? NOTHING;
  const ahead = byPerson.filter((one) => compareStanding(one, last) < 0);
  const tied = byPerson.filter((one) => compareStanding(one, last) === 0);
  return [
    ...(await personRows(db, byKey(ahead))).sort(compareStanding),
    ...(await personRows(db, byKey(tied), RANKING_LENGTH - ahead.length)),
  ];
}

export const reports: Feature = ({ serve, db }) => {
  serve(routes.getAttendanceReport, async ({ caller, query }) => {
    const { classes, sheets } = await coverage(db, caller, query.classId);
    if (query.by === 'class') {
      const byClass = await tallyClasses(db, sheets, query);
      return { rows: classRows(classes, byClass), ...withRate(pool([...byClass.values()])) };
    }
    const tallies = await tallySheets(db, sheets, query);
    const people = byKey(tallies.byPerson);
    const enrolled = await db
      .selectFrom('enrollments')
      .select('personKey')
      .where(enrolledIn(classes, query))
      .execute();
    for (const { personKey } of enrolled)
      if (!people.has(personKey)) people.set(personKey, NOTHING);
    return { rows: await personRows(db, people), ...withRate(pool(tallies.byDate)) };
  });

  serve(routes.getDashboard, async ({ caller, query }) => {
    const unit = query.unitId ? await ownUnit(db, caller, query.unitId) : undefined;
    const period = unit ? await unitPeriod(db, unit.key, query) : query;
    const { classes, sheets } = await coverage(db, caller, unit?.classId);
    const tallies = await tallySheets(db, sheets, period);
    const { enrolled } = await db
      .selectFrom('enrollments')
      .select(db.fn.count<number>('personKey').distinct().as('enrolled'))
      .where(enrolledIn(classes, period))
      .executeTakeFirstOrThrow();
    const sum = (figure: 'visitors' | 'offeringCents'): number =>
      tallies.byDate.reduce((total, row) => total + row[figure], 0);
    return {
      byClass: classRows(classes, tallies.byClass),
      byDate: tallies.byDate
        .filter(({ rolls }) => rolls > 0)
        .map(({ date, present, expected }) => withRate({ date, present, expected })),
      top: await ranking(db, tallies),
      totals: { enrolled, visitors: sum('visitors'), offeringCents: sum('offeringCents') },
    };
  });

  serve(routes.getMyAttendance, async ({ caller }) => {
    const taught = await db
      .selectFrom('classes')
      .select('id')
      .where(sql<boolean>`key in (${taughtBy(caller)})`)
      .execute();
    const classes = await attendanceOf(db, caller.personKey ?? 0, caller.today);
    return wholeList(classes.filter(({ classId }) => !taught.some(({ id }) => id === classId)));
  });
};
