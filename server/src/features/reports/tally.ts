import { addDays, type Day, type Period, type Tally } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../db/schema';
import { forEachInteger } from '../attendance/roll';

export interface Tallies {
  byDate: (Tally & { date: Day; visitors: number; offeringCents: number })[];
  byClass: Map<number, Tally>;
  byPerson: (Tally & { key: number })[];
}

/** A long period is read in stretches, which bounds memory and lets other requests in between. */
const STRETCH_DAYS = 370;

/** Counts the sheets that `scope` admits, in one pass. People are counted only if asked for. */
export async function tallySheets(
  db: Db,
  scope: Expression<SqlBool>,
  period: Period,
  { people }: { people: boolean },
): Promise<Tallies> {
  const byDate: Tallies['byDate'] = [];
  const byClass = new Map<number, Tally>();
  const seen: number[] = [];
  // Two cells for each person key: times expected, then times present.
  let counts = new Int32Array(4096);

  const countPerson = (entry: number): void => {
    const cell = 2 * Math.abs(entry);
    if (cell >= counts.length) {
      const grown = new Int32Array(2 * cell);
      grown.set(counts);
      counts = grown;
    }
    if (counts[cell]!++ === 0) seen.push(cell);
    if (entry > 0) counts[cell + 1]!++;
  };

  for (let from = period.from; from <= period.to; from = addDays(from, STRETCH_DAYS)) {
    if (from !== period.from) await new Promise(setImmediate);
    const last = addDays(from, STRETCH_DAYS - 1);
    const { rows } = await sql<Tallies['byDate'][number] & { classes: string; rolls: string }>`
      select date, sum(present) as present, sum(expected) as expected, sum(visitors) as visitors,
        sum("offeringCents") as "offeringCents",
        string_agg("classKey" || ',' || present || ',' || expected, ',') as classes,
        ${people ? sql`string_agg(roll, ',')` : sql`''`} as rolls
      from sheets
      where ${scope} and date between ${from} and ${last < period.to ? last : period.to}
        and "deletedIn" is null
      group by date order by date`.execute(db);
    for (const { classes, rolls, ...totals } of rows) {
      byDate.push(totals);
      forEachInteger(rolls, countPerson);
      const triples: number[] = [];
      forEachInteger(classes, (value) => triples.push(value));
      for (let at = 0; at < triples.length; at += 3) {
        const tally = byClass.get(triples[at]!) ?? { present: 0, expected: 0 };
        tally.present += triples[at + 1]!;
        tally.expected += triples[at + 2]!;
        byClass.set(triples[at]!, tally);
      }
    }
  }
  const byPerson = seen.map((cell) => ({
    key: cell / 2,
    expected: counts[cell]!,
    present: counts[cell + 1]!,
  }));
  return { byDate, byClass, byPerson };
}
