import { addDays, groupBy, type Day } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { countSheets, PACKED_SHEETS, type Counts } from '../attendance/roll';
import { inOwnClasses } from '../../access/classes';

export interface Run {
  personKey: number;
  absences: number;
  absentSince: Day;
  lastPresent: Day | null;
  /** They came to some class, so no earlier absence counts. */
  ended: boolean;
}

const FIRST_STRETCH_DAYS = 28;
const STRETCH_DAYS = 91;

/** Each person's absences in a row, as the member may see them. It reads back until all are known. */
export async function runsOf(db: Db, member: Member, personKeys: number[]): Promise<Run[]> {
  const enrolments = await db
    .selectFrom('enrollments')
    .select(['personKey', 'classKey'])
    .where(keyIn('personKey', personKeys))
    .execute();
  const classesOf = groupBy(enrolments, ({ personKey }) => personKey);
  const runs = personKeys.map((personKey): Run => ({
    personKey,
    absences: 0,
    absentSince: '',
    lastPresent: null,
    ended: false,
  }));
  const counts: Counts = { byClass: new Map(), cells: new Int32Array(0), personKeys: [] };
  let open = runs;
  let before = '9999-12-31';
  for (let days = FIRST_STRETCH_DAYS; open.length > 0; days = STRETCH_DAYS) {
    const { rows: latest } = await sql<{ last: Day | null }>`select max(date) as last from sheets
      where "schoolKey" = ${member.schoolKey} and date < ${before}`.execute(db);
    const last = latest[0]?.last;
    if (!last) break;
    before = addDays(last, 1 - days);
    const classKeys = open
      .flatMap(({ personKey }) => classesOf.get(personKey) ?? [])
      .map(({ classKey }) => classKey);
    const { rows } = await sql<{ date: Day; own: boolean; packed: string }>`
      select date, ${inOwnClasses(member, 'sheets')} as own, ${PACKED_SHEETS} as packed from sheets
      where ${keyIn('classKey', new Set(classKeys))} and date between ${before} and ${last}
        and "deletedIn" is null group by 1, 2 order by 1 desc, 2`.execute(db);
    for (const { date, own, packed } of rows) {
      countSheets(packed, counts);
      for (const run of open) {
        const at = 2 * run.personKey;
        if (counts.cells[at + 1]) {
          run.ended = true;
          if (own) run.lastPresent = date;
        } else if (counts.cells[at] && own && !run.ended) {
          run.absences++;
          run.absentSince = date;
        }
        counts.cells.fill(0, at, at + 2);
      }
      open = open.filter(({ lastPresent }) => !lastPresent);
    }
  }
  return runs;
}
