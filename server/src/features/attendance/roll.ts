import { groupBy, isOnRoster, type Day, type Span } from '@sunday-school/core';
import type { Db } from '../../db/schema';

/**
 * A sheet's roster with its marks, packed as "12,-13,14": person keys, negative where absent.
 * It is derived from marks and enrolments, so that a report reads one short text for each sheet.
 */
export interface Roll {
  roll: string;
  present: number;
  expected: number;
}

export interface Enrolled {
  key: number;
  spans: readonly Span[];
}

export function takeRoll(
  students: readonly Enrolled[],
  date: Day,
  isPresent: (personKey: number) => boolean,
): Roll {
  const entries = students
    .filter(({ key, spans }) => isOnRoster(spans, date, isPresent(key)))
    .map(({ key }) => (isPresent(key) ? key : -key))
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  return {
    roll: entries.join(','),
    present: entries.filter((entry) => entry > 0).length,
    expected: entries.length,
  };
}

/** Whether each person on a roll is present. */
export function readRoll(roll: string): Map<number, boolean> {
  const entries = JSON.parse(`[${roll}]`) as number[];
  return new Map(entries.map((entry) => [Math.abs(entry), entry > 0]));
}

/** Derives again the rolls of a class's sheets from `from` on, after its enrolments changed. */
export async function recountSheets(
  db: Db,
  classKey: number,
  students: readonly Enrolled[],
  from: Day | null,
): Promise<void> {
  const inRange = db
    .selectFrom('sheets')
    .where('classKey', '=', classKey)
    .where('date', '>=', from ?? '');
  const sheets = await inRange.select(['key', 'date', 'roll']).execute();
  if (sheets.length === 0) return;
  const marks = await inRange
    .innerJoin('marks', 'marks.sheetKey', 'sheets.key')
    .select(['sheetKey', 'personKey'])
    .where('marks.present', '=', 1)
    .execute();
  const marksBySheet = groupBy(marks, (mark) => mark.sheetKey);
  for (const sheet of sheets) {
    const present = new Set(marksBySheet.get(sheet.key)?.map((mark) => mark.personKey));
    const counted = takeRoll(students, sheet.date, (key) => present.has(key));
    if (counted.roll !== sheet.roll) {
      await db.updateTable('sheets').set(counted).where('key', '=', sheet.key).execute();
    }
  }
}
