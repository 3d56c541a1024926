import { addDays, type Absentee, type Day } from '@sunday-school/core';
import { sql } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { findMarks, JOINED_ROLLS } from '../attendance/roll';

type Run = Pick<Absentee, 'absences' | 'absentSince' | 'lastPresent'>;

/** Most people came in the last few weeks, after which fewer classes need reading. */
const FIRST_STRETCH_DAYS = 28;
const STRETCH_DAYS = 91;

async function lastSheetBefore(db: Db, { schoolKey }: Member, date: Day): Promise<Day | null> {
  const { last } = await db
    .selectFrom('sheets')
    .select(db.fn.max('date').as('last'))
    .where('schoolKey', '=', schoolKey)
    .where('date', '<', date)
    .executeTakeFirstOrThrow();
  return last;
}

/**
 * The runs of absences among these people, read back from the latest roll until each has come.
 * Another's class can end a run, but only the member's own classes give it dates.
 */
export async function runsOf(db: Db, member: Member, people: number[]): Promise<Map<number, Run>> {
  const open = new Uint8Array(1 + people.reduce((most, key) => Math.max(most, key), 0));
  for (const key of people) open[key] = 1;
  const runs = new Map<number, Run>();
  const cameElsewhere = new Set<number>();

  function take(date: Day, rolls: string): void {
    const missed: number[] = [];
    findMarks(rolls, open, (key, present) => {
      if (!present) return missed.push(key);
      open[key] = 0;
      const run = runs.get(key);
      if (run) run.lastPresent = date;
    });
    for (const key of new Set(missed)) {
      if (!open[key] || cameElsewhere.has(key)) continue;
      const absences = 1 + (runs.get(key)?.absences ?? 0);
      runs.set(key, { absences, absentSince: date, lastPresent: null });
    }
  }

  // Past classes too, since a run goes on through a move.
  let enrolments = await db
    .selectFrom('enrollments')
    .select(['personKey', 'classKey'])
    .where(keyIn('personKey', people))
    .execute();
  let to = await lastSheetBefore(db, member, '9999-12-31');
  for (let days = FIRST_STRETCH_DAYS; to && enrolments.length > 0; days = STRETCH_DAYS) {
    const from = addDays(to, 1 - days);
    const classKeys = new Set(enrolments.map(({ classKey }) => classKey));
    const { rows } = await sql<{ date: Day; own: boolean | number; rolls: string }>`
      select date, ${inOwnClasses(member, 'sheets')} as own, ${JOINED_ROLLS} as rolls from sheets
      where ${keyIn('classKey', classKeys)} and date between ${from} and ${to}
        and "deletedIn" is null group by 1, 2 order by date desc, own`.execute(db);
    for (const { date, own, rolls } of rows) {
      if (own) take(date, rolls);
      else findMarks(rolls, open, (key, present) => present && cameElsewhere.add(key));
    }
    enrolments = enrolments.filter(({ personKey }) => open[personKey]);
    to = await lastSheetBefore(db, member, from);
  }
  return runs;
}
