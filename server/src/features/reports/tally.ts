import { addDays, type Day, type Period, type Tally } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../db/schema';

interface DayFigures {
  date: Day;
  visitors: number;
  offeringCents: number;
}

export interface Tallies {
  byDate: (Tally & DayFigures)[];
  byClass: Map<number, Tally>;
  byPerson: (Tally & { key: number })[];
}

interface Counts {
  byClass: Tallies['byClass'];
  /** Two cells for each person key: times expected, then times present. */
  cells: Int32Array;
  personKeys: number[];
}

function addToClass(
  byClass: Tallies['byClass'],
  key: number,
  present: number,
  expected: number,
): void {
  const tally = byClass.get(key);
  if (!tally) return void byClass.set(key, { present, expected });
  tally.present += present;
  tally.expected += expected;
}

const [MINUS, ZERO, COLON, SEMICOLON] = [45, 48, 58, 59];

/**
 * Adds sheets, packed as "class:roll;class:roll;", to the counts and returns their total. A year's
 * rolls can hold a million entries, so this reads them in one loop that makes no object for each.
 */
function countSheets(packed: string, counts: Counts): Tally {
  const total = { present: 0, expected: 0 };
  let { cells } = counts;
  let [classKey, key, came, present, expected] = [0, 0, 1, 0, 0];
  for (let at = 0; at < packed.length; at++) {
    const code = packed.charCodeAt(at);
    if (code >= ZERO && code < COLON) {
      key = key * 10 + code - ZERO;
    } else if (code === MINUS) {
      came = 0;
    } else if (code === COLON) {
      classKey = key;
      key = 0;
    } else {
      // Keys start at 1, so 0 is the end of an empty roll.
      if (key > 0) {
        if (2 * key >= cells.length) {
          cells = new Int32Array(4 * key);
          cells.set(counts.cells);
          counts.cells = cells;
        }
        if (cells[2 * key]!++ === 0) counts.personKeys.push(key);
        cells[2 * key + 1]! += came;
        present += came;
        expected++;
      }
      key = 0;
      came = 1;
      if (code !== SEMICOLON) continue;
      addToClass(counts.byClass, classKey, present, expected);
      total.present += present;
      total.expected += expected;
      present = expected = 0;
    }
  }
  return total;
}

const STRETCH_DAYS = 370;

/** A long period's sheets are read in stretches, which bounds memory and lets other requests in between. */
async function* stretches(
  scope: Expression<SqlBool>,
  period: Period,
): AsyncGenerator<Expression<SqlBool>> {
  for (let from = period.from; from <= period.to; from = addDays(from, STRETCH_DAYS)) {
    if (from !== period.from) await new Promise(setImmediate);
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
  for await (const stretch of stretches(scope, period)) {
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
  for await (const stretch of stretches(scope, period)) {
    const { rows } = await sql<DayFigures & { packed: string }>`
      select date, sum(visitors) as visitors, sum("offeringCents") as "offeringCents",
        string_agg("classKey" || ':' || roll, ';') || ';' as packed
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
