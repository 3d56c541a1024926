import { addDays, type Day, type Period, type Tally } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../db/schema';
import { addToClass, countSheets, PACKED_SHEETS, type Counts } from '../attendance/roll';

interface DayFigures {
  date: Day;
  visitors: number;
  offeringCents: number;
  /** How many of the day's sheets have a roll. The others have figures only. */
  rolls: number;
}

export interface Tallies {
  byDate: (Tally & DayFigures)[];
  byClass: Map<number, Tally>;
  byPerson: (Tally & { key: number })[];
}

const STRETCH_DAYS = 92;

/** A long period's sheets are read in stretches, which bounds memory and lets other requests in between. */
function* stretches(scope: Expression<SqlBool>, period: Period): Generator<Expression<SqlBool>> {
  for (let from = period.from; from <= period.to; from = addDays(from, STRETCH_DAYS)) {
    const last = addDays(from, STRETCH_DAYS - 1);
    yield sql`${scope} and date between ${from} and ${last < period.to ? last : period.to}
      and "deletedIn" is null`;
  }
}

/** Counts the sheets that `scope` admits by class alone, for which no roll is read. */
export async function tallyClasses(
  db: Db,
  scope: Expression<SqlBool>,
  period: Period,
): Promise<Tallies['byClass']> {
  const byClass: Tallies['byClass'] = new Map();
  for (const stretch of stretches(scope, period)) {
    const { rows } = await sql<Tally & { classKey: number }>`
      select "classKey", sum(present) as present, sum(expected) as expected
      from sheets where ${stretch} group by "classKey"`.execute(db);
    for (const { classKey, present, expected } of rows)
      addToClass(byClass, classKey, present, expected);
  }
  return byClass;
}

/** Counts the sheets that `scope` admits by date, class and person, in one pass. */
export async function tallySheets(
  db: Db,
  scope: Expression<SqlBool>,
  period: Period,
): Promise<Tallies> {
  const byDate: Tallies['byDate'] = [];
  const counts: Counts = { byClass: new Map(), cells: new Int32Array(0), personKeys: [] };
  for (const stretch of stretches(scope, period)) {
    const { rows } = await sql<DayFigures & { packed: string }>`
      select date, sum(visitors) as visitors, sum("offeringCents") as "offeringCents",
        count("takenAt") as rolls, ${PACKED_SHEETS} as packed
      from sheets where ${stretch} group by date order by date`.execute(db);
    for (const { packed, ...figures } of rows)
      byDate.push({ ...figures, ...countSheets(packed, counts) });
  }
  const { byClass, cells, personKeys } = counts;
  const byPerson = personKeys.map((key) => ({
    key,
    expected: cells[2 * key]!,
    present: cells[2 * key + 1]!,
  }));
  return { byDate, byClass, byPerson };
}
