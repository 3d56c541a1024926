import { addDays, type Absentee, type Day, type Period } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { findMarks, joinedRolls } from '../rolls/packed';

export type Run = Pick<Absentee, 'absences' | 'absentSince' | 'lastPresent'>;

export interface ClassPeople {
  key: number;
  /** The viewer runs it. */
  own: boolean;
  /** Past students too, since a run goes on through a move. */
  everyone: number[];
}

/** Most people came in the last few weeks, after which fewer classes need reading. */
const FIRST_STRETCH_DAYS = 28;
const MOST_ROLLS_AT_ONCE = 8_000;

async function lastSheetBefore(db: Db, schoolKey: number, date: Day): Promise<Day | undefined> {
  const { rows } = await sql<{ date: Day }>`select date from sheets
    where "schoolKey" = ${schoolKey} and date < ${date} order by date desc limit 1`.execute(db);
  return rows[0]?.date;
}

type DateRolls = { date: Day } & Record<'own' | 'others', string>;

const among = (classes: ClassPeople[]): Expression<SqlBool> =>
  keyIn(
    'classKey',
    classes.map(({ key }) => key),
  );

async function readRolls(
  db: Db,
  schoolKey: number,
  classes: ClassPeople[],
  needed: ClassPeople[],
  { from, to }: Period,
): Promise<DateRolls[]> {
  const isOthers = among(needed.filter(({ own }) => !own));
  // Picking out most of the classes takes longer than reading all.
  const isRead = needed.length > 0.8 * classes.length ? sql`1 = 1` : among(needed);
  const { rows } = await sql<DateRolls>`
    select date, ${joinedRolls(sql`not ${isOthers}`)} as own, ${joinedRolls(isOthers)} as others
    from sheets where "schoolKey" = ${schoolKey} and date between ${from} and ${to}
      and ${isRead} and "deletedIn" is null
    group by date order by date desc`.execute(db);
  return rows;
}

/**
 * Each person's run of absences, read back from the latest roll until all have come. Another's
 * class can end a run, but only the viewer's own classes give it dates.
 */
export async function runsOf(
  db: Db,
  schoolKey: number,
  classes: ClassPeople[],
  people: number[],
): Promise<Run[]> {
  const runs = people.map((): Run => ({ absences: 0, absentSince: '', lastPresent: null }));
  /** By person key: their place among the runs, from 1, until they are found present. */
  const open = new Int32Array(1 + people.reduce((most, key) => Math.max(most, key), 0));
  people.forEach((key, index) => (open[key] = index + 1));
  const cameElsewhere = new Set<number>();

  function takeDate({ date, own, others }: DateRolls): void {
    for (const key of findMarks(others, open).present) cameElsewhere.add(key);
    const { present, absent } = findMarks(own, open);
    for (const key of present) {
      if (open[key]) runs[open[key] - 1]!.lastPresent = date;
      open[key] = 0;
    }
    for (const key of absent) {
      const run = open[key] && !cameElsewhere.has(key) && runs[open[key] - 1];
      if (!run || run.absentSince === date) continue;
      run.absences++;
      run.absentSince = date;
    }
  }

  let needed = classes;
  let from = '9999-12-31';
  for (let days = FIRST_STRETCH_DAYS; ; days *= 2) {
    needed = needed.filter(({ everyone }) => everyone.some((key) => open[key]));
    const to = needed.length > 0 && (await lastSheetBefore(db, schoolKey, from));
    if (!to) return runs;
    days = Math.min(days, 7 * Math.ceil(MOST_ROLLS_AT_ONCE / needed.length));
    from = addDays(to, 1 - days);
    (await readRolls(db, schoolKey, classes, needed, { from, to })).forEach(takeDate);
  }
}
