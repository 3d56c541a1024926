import { lastSheetDay, type Day } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { readRoll } from '../rolls/packed';
import type { DefaultEnd } from './parts';

/* Every enrolment that is begun or ended with default dates gets its time here. */

/** The sheets that an enrolment reaches: a class's from a date on, but for the one that it comes with. */
interface Reach {
  classKey: number;
  from: Day | null;
  but?: number;
}

/** `at`, or else just after the last roll that is stored, so that none changes whatever the clocks say. */
async function afterLastRoll(
  db: Db,
  { classKey, from, but = 0 }: Reach,
  at: number,
): Promise<number> {
  const { last } = await db
    .selectFrom('sheets')
    .select(db.fn.max('takenAt').as('last'))
    .where('classKey', '=', classKey)
    .where('date', '>=', from ?? '')
    .where('key', '<>', but)
    .executeTakeFirstOrThrow();
  return Math.max(at, (last ?? 0) + 1);
}

/** An absent mark of someone who is not on the roll, as after an undo, would count once they are enrolled. */
async function dropIdleMarks(
  db: Db,
  { classKey, from, but = 0 }: Reach,
  people: Iterable<number>,
): Promise<void> {
  const marks = await db
    .selectFrom('sheets')
    .innerJoin('marks', 'marks.sheetKey', 'sheets.key')
    .select(['sheetKey', 'personKey', 'roll'])
    .where('classKey', '=', classKey)
    .where('date', '>=', from ?? '')
    .where('sheets.key', '<>', but)
    // A deleted sheet keeps the marks of its own newcomers, who come back with it.
    .where(
      sql<boolean>`"personKey" not in (select "personKey" from newcomers
      where "sheetKey" = sheets.key and withdrawn is not null)`,
    )
    .where('marks.present', '=', 0)
    .where(keyIn('personKey', people))
    .execute();
  for (const { sheetKey, personKey, roll } of marks) {
    if (readRoll(roll).has(personKey)) continue;
    await db
      .deleteFrom('marks')
      .where('sheetKey', '=', sheetKey)
      .where('personKey', '=', personKey)
      .execute();
  }
}

/** Gives the `begunAt` of enrolments that are begun at `at`, by which no stored roll gains an absentee. */
export async function beginByDefault(
  write: Write,
  reach: Reach,
  people: Iterable<number>,
  at = write.now,
): Promise<number> {
  await dropIdleMarks(write.db, reach, people);
  return afterLastRoll(write.db, reach, at);
}

/** Ending an enrolment now, which leaves its student on the rolls that were taken. */
export async function endByDefault(
  { db, now }: Write,
  classKey: number,
  today: Day,
): Promise<DefaultEnd> {
  const endedAt = await afterLastRoll(db, { classKey, from: today }, now);
  return { endedAt, keptUntil: lastSheetDay(today) };
}
