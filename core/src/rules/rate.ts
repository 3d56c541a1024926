export interface Tally {
  present: number;
  expected: number;
}

export const NO_MARKS: Readonly<Tally> = { present: 0, expected: 0 };

/** Present marks over the sum of the sheets' rosters; 0 where nobody was expected. */
export function rateOf({ present, expected }: Tally): number {
  return expected === 0 ? 0 : present / expected;
}

/** The spread comes last, since on Node 20 each property after a leading one is slow. */
export function withRate<T extends Tally & { rate?: never }>(tally: T): T & { rate: number } {
  return { rate: rateOf(tally), ...tally };
}

/** Counts are pooled. Rates are never averaged. */
export function pool(tallies: Iterable<Tally>): Tally {
  const total = { present: 0, expected: 0 };
  for (const { present, expected } of tallies) {
    total.present += present;
    total.expected += expected;
  }
  return total;
}

export const RANKING_LENGTH = 10;

/** The ranking's order up to the name: most present marks, then the higher rate. */
export function compareRanking(a: Tally, b: Tally): number {
  return b.present - a.present || rateOf(b) - rateOf(a);
}

/** From this many absences in a row, a student is flagged on the sheet. */
export const ABSENCES_TO_FLAG = 3;

/** Absences at the end of a student's marks, which run from oldest to newest. */
export function absenceStreak(marks: readonly boolean[]): number {
  return marks.length - 1 - marks.lastIndexOf(true);
}
