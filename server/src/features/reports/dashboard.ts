import {
  compareRanking,
  NO_MARKS,
  RANKING_LENGTH,
  withRate,
  type Dashboard,
  type Day,
  type ReportRow,
  type Tally,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { countSheets, noCounts, PACKED_SHEETS, tallyOf, type Counts } from '../rolls/packed';
import type { Coverage } from './coverage';
import { stretches } from './stretches';

interface Named {
  key: number;
  id: string;
  name: string;
}

/** These people in order of name, or the first few of them. */
async function inNameOrder(db: Db, keys: number[], limit = keys.length): Promise<Named[]> {
  if (keys.length === 0) return [];
  const { rows } = await sql<Named>`select key, id, "fullName" as name from people
    where ${keyIn('key', keys)} order by "nameKey", key limit ${limit}`.execute(db);
  return rows;
}

/** Names are read only for those above the last place, and for those who tie for it. */
async function ranking(db: Db, counts: Counts): Promise<ReportRow[]> {
  const everyone = counts.personKeys.map((key) => tallyOf(counts, key));
  // Few get among the best so far, which makes this much quicker than sorting everyone.
  let best: Tally[] = [];
  for (const one of everyone) {
    const last = best[RANKING_LENGTH - 1];
    if (!last || compareRanking(one, last) < 0)
      best = [...best, one].sort(compareRanking).slice(0, RANKING_LENGTH);
  }
  const last = best.at(-1) ?? NO_MARKS;
  const placed = everyone.filter((one) => compareRanking(one, last) <= 0);
  const ahead = placed.filter((one) => compareRanking(one, last) < 0).map(({ key }) => key);
  const tied = placed.filter((one) => compareRanking(one, last) === 0).map(({ key }) => key);
  return [
    ...(await inNameOrder(db, ahead)),
    ...(await inNameOrder(db, tied, RANKING_LENGTH - ahead.length)),
  ]
    .map(({ key, id, name }) => {
      const { present, expected } = tallyOf(counts, key);
      return withRate({ id, name, present, expected });
    })
    .sort(compareRanking);
}

interface DateRow {
  date: Day;
  visitors: number;
  offeringCents: number;
  /** How many of the day's sheets have a roll. The others have figures only. */
  rolls: number;
  packed: string;
}

/** Counts the sheets by date, class and person, in one pass. */
export async function dashboardOf(db: Db, coverage: Coverage): Promise<Dashboard> {
  const { rows: people } = await sql<{ count: number }>`select count(distinct "personKey") as count
    from enrollments where ${coverage.enrolments}`.execute(db);
  const totals = { enrolled: people[0]?.count ?? 0, visitors: 0, offeringCents: 0 };
  const byDate: Dashboard['byDate'] = [];
  const counts = noCounts();
  for (const stretch of stretches(coverage)) {
    const { rows } = await sql<DateRow>`
      select date, sum(visitors) as visitors, sum("offeringCents") as "offeringCents",
        count("takenAt") as rolls, ${PACKED_SHEETS} as packed
      from sheets where ${stretch} group by date order by date`.execute(db);
    for (const { date, visitors, offeringCents, rolls, packed } of rows) {
      const { present, expected } = countSheets(packed, counts);
      if (rolls > 0) byDate.push(withRate({ date, present, expected }));
      totals.visitors += visitors;
      totals.offeringCents += offeringCents;
    }
  }
  const byClass = coverage.classes
    .filter(({ key, archivedOn }) => !archivedOn || counts.byClass.has(key))
    .map(({ key, id, name }) => {
      const { present, expected } = counts.byClass.get(key) ?? NO_MARKS;
      return withRate({ id, name, present, expected });
    });
  return { byClass, byDate, top: await ranking(db, counts), totals };
}
