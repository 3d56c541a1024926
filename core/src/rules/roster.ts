import type { Day } from './dates';
import type { Span } from './spans';

/*
 * Who is on a sheet. Dates that a user chose recount every sheet that they cover. What was done
 * with default dates leaves alone the rolls that had been taken by then, even on another phone.
 * Instants are milliseconds on the server's clock.
 */

export interface RosterSpan extends Span {
  /** When it was begun with the default date. It adds no absentee to a roll taken before that. */
  begunAt?: number;
  /** When it was ended with the default date. Rolls taken before that keep it up to `keptUntil`. */
  endedAt?: number;
  keptUntil?: Day;
}

export interface RollMoment {
  date: Day;
  /** When the roll was first taken. Null for one that is yet to be, which sees all that was done. */
  takenAt: number | null;
}

function expects(span: RosterSpan, { date, takenAt }: RollMoment, marked: boolean): boolean {
  const { since, until, begunAt, endedAt, keptUntil } = span;
  const takenBefore = (instant?: number): boolean =>
    instant !== undefined && takenAt !== null && takenAt < instant;
  const last = takenBefore(endedAt) ? (keptUntil ?? until) : until;
  const covered = (since === null || since <= date) && (last === null || date <= last);
  return covered && (marked || !takenBefore(begunAt));
}

/**
 * Whether a student counts on a sheet. `mark` is undefined where nobody set one. Any past or later
 * student who is marked present counts, on that sheet alone.
 */
export function isOnRoll(
  spans: readonly RosterSpan[],
  sheet: RollMoment,
  mark: boolean | undefined,
): boolean {
  return spans.some((span) => mark === true || expects(span, sheet, mark !== undefined));
}

/** A save takes the roll unless it says `figuresOnly` and holds neither a mark nor a newcomer. */
export function takesRoll(save: {
  figuresOnly?: boolean;
  marks?: readonly unknown[];
  newcomers?: readonly unknown[];
}): boolean {
  return !save.figuresOnly || !!save.marks?.length || !!save.newcomers?.length;
}
