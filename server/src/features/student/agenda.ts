import { toInstant, type Agenda } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inAttendedClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { countUnseen } from '../announcements/seen';
import { madeBy } from '../tests/records';

/** Of each class: enough for a month without signal. */
const LESSONS_AHEAD = 5;

async function comingLessons(db: Db, member: Member): Promise<Agenda['lessons']> {
  const planned = db
    .selectFrom('classes')
    .innerJoin('units', 'units.classKey', 'classes.key')
    .innerJoin('lessons', 'lessons.unitKey', 'units.key')
    .select(['lessons.id', 'index', 'lessons.title', 'date', 'status'])
    .select(['units.id as unitId', 'units.title as unitTitle'])
    .select(['classes.id as classId', 'name as className'])
    .select(
      sql<number>`row_number() over (partition by classes.key order by date, units.key, "index")`.as(
        'place',
      ),
    )
    .where(inAttendedClasses(member, 'classes'))
    .where('archivedOn', 'is', null)
    .where('status', '=', 'planned')
    .where('date', '>=', member.today)
    .where(enrolledForLesson(member));
  const rows = await db
    .selectFrom(planned.as('planned'))
    .selectAll()
    .where('place', '<=', LESSONS_AHEAD)
    .orderBy('date')
    .orderBy('className')
    .orderBy('place')
    .execute();
  return rows.map(({ place: _, ...lesson }) => lesson);
}

const enrolledForLesson = (member: Member): Expression<SqlBool> => sql`exists (
  select 1 from enrollments where "personKey" = ${member.personKey} and "classKey" = classes.key
    and coalesce(since, date) <= date and coalesce(until, date) >= date)`;

async function unansweredTests(db: Db, member: Member, now: number): Promise<Agenda['tests']> {
  const rows = await db
    .selectFrom('tests')
    .innerJoin('classes', 'classes.key', 'tests.classKey')
    .select(['tests.id', 'name as className', 'title', 'opensAt', 'closesAt'])
    .where(inAttendedClasses(member, 'tests', member.today))
    .where('archivedOn', 'is', null)
    .where('status', '=', 'published')
    .where('closesAt', '>=', now)
    .where(
      sql<SqlBool>`tests.key not in (select "testKey" from submissions where ${madeBy(member)})`,
    )
    .orderBy('closesAt')
    .orderBy('tests.key')
    .execute();
  return rows.map(({ opensAt, closesAt, ...test }) => ({
    ...test,
    opensAt: toInstant(opensAt),
    closesAt: toInstant(closesAt),
  }));
}

export async function agendaOf(db: Db, member: Member, now: number): Promise<Agenda> {
  return {
    today: member.today,
    lessons: await comingLessons(db, member),
    tests: await unansweredTests(db, member, now),
    unseenAnnouncements: await countUnseen(db, member),
  };
}
