import { isOnRoll, type RollMoment, type RosterSpan, type Tally } from '@sunday-school/core';
import { sql, type RawBuilder } from 'kysely';

/**
 * A sheet's roster with its marks, packed as "12,-13,14": person keys, negative where absent.
 * It is derived from marks and enrolments, so that a report reads one short text for each sheet.
 * A sheet with figures only has an empty one. No other file knows this form.
 */
export interface Roll {
  roll: string;
  present: number;
  expected: number;
}

export interface Enrolled {
  key: number;
  spans: readonly RosterSpan[];
}

/** `markOf` gives 1, 0, or undefined where nobody set a mark. */
export function takeRoll(
  students: readonly Enrolled[],
  sheet: RollMoment,
  markOf: (personKey: number) => number | undefined,
): Roll {
  const entries = (sheet.takenAt === null ? [] : students)
    .filter(({ key, spans }) => {
      const mark = markOf(key);
      return isOnRoll(spans, sheet, mark === undefined ? undefined : mark === 1);
    })
    .map(({ key }) => (markOf(key) === 1 ? key : -key))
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

/** Whether the sheet in scope has a person as present, or as absent. */
export function rollHas(personKey: number, present: boolean): RawBuilder<boolean | number> {
  return sql`',' || roll || ',' like ${`%,${present ? personKey : -personKey},%`}`;
}

/** A row for each entry of the sheet in scope, on SQLite, where the sample school is written in bulk. */
export const ROLL_ENTRIES = {
  from: sql`json_each('[' || roll || ']')`,
  personKey: sql`abs(value)`,
  present: sql`value > 0`,
};

/** The sheets of a group as one text, for `countSheets`. */
export const PACKED_SHEETS = sql<string>`string_agg("classKey" || ':' || roll, ';') || ';'`;

export interface Counts {
  byClass: Map<number, Tally>;
  /** Two cells for each person key: times expected, then times present. */
  cells: Int32Array;
  personKeys: number[];
}

export function addToClass(
  byClass: Map<number, Tally>,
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
export function countSheets(packed: string, counts: Counts): Tally {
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

/** The rolls of a group as one text, for `findMarks`. */
export const JOINED_ROLLS = sql<string>`string_agg(roll, ',') || ','`;

/** Tells of each entry whose person key is set in `wanted`, and makes no object for the others. */
export function findMarks(
  rolls: string,
  wanted: Uint8Array,
  found: (personKey: number, present: boolean) => void,
): void {
  let [key, present] = [0, true];
  for (let at = 0; at < rolls.length; at++) {
    const code = rolls.charCodeAt(at);
    if (code >= ZERO) {
      key = key * 10 + code - ZERO;
    } else if (code === MINUS) {
      present = false;
    } else {
      if (wanted[key]) found(key, present);
      key = 0;
      present = true;
    }
  }
}
