import { isOnRoll, type RollMoment, type RosterSpan, type Tally } from '@sunday-school/core';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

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

/** The keys of those who are present and absent on a roll. */
export function splitRoll(roll: string): { present: number[]; absent: number[] } {
  const entries = JSON.parse(`[${roll}]`) as number[];
  return {
    present: entries.filter((entry) => entry > 0),
    absent: entries.filter((entry) => entry < 0).map((entry) => -entry),
  };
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

export const noCounts = (): Counts => ({
  byClass: new Map(),
  cells: new Int32Array(0),
  personKeys: [],
});

type PersonTally = Tally & { key: number };

export const tallyOf = ({ cells }: Counts, key: number): PersonTally => ({
  key,
  present: cells[2 * key + 1]!,
  expected: cells[2 * key]!,
});

/** Gives each person's tally, and starts their count anew. */
export function drainPeople(counts: Counts): PersonTally[] {
  const people = counts.personKeys.splice(0).map((key) => tallyOf(counts, key));
  for (const { key } of people) counts.cells[2 * key] = counts.cells[2 * key + 1] = 0;
  return people;
}

function addToClass(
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

/** An enum, since the bundler writes its values into the loops below, and would not a constant's. */
const enum Code {
  Minus = 45,
  Zero = 48,
  Colon = 58,
  Semicolon = 59,
}

/** Keys fit 32 bits, and saying so spares a check at every digit. */
function withDigit(key: number, code: number): number {
  return (key * 10 + code - Code.Zero) | 0;
}

/**
 * Adds sheets, packed as "class:roll;class:roll;", to the counts and returns their total. A year's
 * rolls can hold a million entries, so this reads them in one loop that makes no object for each.
 */
export function countSheets(packed: string, counts: Counts): Tally {
  const codes = Buffer.from(packed, 'latin1');
  const total = { present: 0, expected: 0 };
  let { cells } = counts;
  for (let at = 0; at < codes.length; at++) {
    let classKey = 0;
    let present = 0;
    let expected = 0;
    let code = codes[at]!;
    for (; code < Code.Colon; code = codes[++at]!) classKey = withDigit(classKey, code);
    while (code !== Code.Semicolon) {
      const came = +(codes[at + 1] !== Code.Minus);
      let key = 0;
      at += 2 - came;
      for (code = codes[at]!; code >= Code.Zero && code < Code.Colon; code = codes[++at]!)
        key = withDigit(key, code);
      // Keys start at 1, so 0 is the end of an empty roll.
      if (key === 0) break;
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
    addToClass(counts.byClass, classKey, present, expected);
    total.present += present;
    total.expected += expected;
  }
  return total;
}

/** Some of a group's rolls as one text, for `findMarks`. */
export const joinedRolls = (which: Expression<SqlBool>): RawBuilder<string> =>
  sql`coalesce(string_agg(roll, ',') filter (where ${which}), '') || ','`;

/** The marks of those whose person key is set in `wanted`. It makes no object for the others. */
export function findMarks(
  rolls: string,
  wanted: Int32Array,
): Record<'present' | 'absent', number[]> {
  const present: number[] = [];
  const absent: number[] = [];
  const codes = Buffer.from(rolls, 'latin1');
  for (let at = 0; at < codes.length; at++) {
    const missed = +(codes[at] === Code.Minus);
    let key = 0;
    at += missed;
    for (let code = codes[at]!; code >= Code.Zero; code = codes[++at]!) key = withDigit(key, code);
    if (key < wanted.length && wanted[key]) (missed ? absent : present).push(key);
  }
  return { present, absent };
}
