import { groupBy, type Day, type Tally } from '@sunday-school/core';
import type { Db } from '../../db/schema';
import { takeRoll, type Enrolled } from './packed';

/** A saved sheet whose counts changed. */
export interface Recount {
  classKey: number;
  date: Day;
  before: Tally;
  after: Tally;
}

/** Derives again the rolls of a class's sheets from `from` on, after its enrolments changed. */
export async function recountSheets(
  db: Db,
  classKey: number,
  students: readonly Enrolled[],
  from: Day,
): Promise<Recount[]> {
  const inRange = db
    .selectFrom('sheets')
    .where('classKey', '=', classKey)
    .where('date', '>=', from);
  const sheets = await inRange
    .select(['key', 'date', 'takenAt', 'deletedIn', 'roll', 'present', 'expected'])
    .orderBy('date')
    .execute();
  if (sheets.length === 0) return [];
  const marks = await inRange
    .innerJoin('marks', 'marks.sheetKey', 'sheets.key')
    .select(['sheetKey', 'personKey', 'marks.present'])
    .execute();
  const marksBySheet = groupBy(marks, (mark) => mark.sheetKey);
  const recounts: Recount[] = [];
  for (const { key, roll, deletedIn, present, expected, ...sheet } of sheets) {
    const own = new Map(marksBySheet.get(key)?.map((mark) => [mark.personKey, mark.present]));
    const counted = takeRoll(students, sheet, (personKey) => own.get(personKey));
    if (counted.roll === roll) continue;
    await db.updateTable('sheets').set(counted).where('key', '=', key).execute();
    if (deletedIn === null && (counted.present !== present || counted.expected !== expected)) {
      const after = { present: counted.present, expected: counted.expected };
      recounts.push({ classKey, date: sheet.date, before: { present, expected }, after });
    }
  }
  return recounts;
}
