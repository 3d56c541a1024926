import {
  reportDay,
  type ClassOnDay,
  type Day,
  type DayReport,
  type SchoolClass,
} from '@sunday-school/core';
import type { Overlay } from './overlay';
import { isRecent, knowsDate, type HeldRegister } from './registers';
import { countedSheet } from './sheetView';

export interface HeldReport {
  report: DayReport;
  /** The phone holds all that it takes, for the previous date too. */
  isWhole: boolean;
}

/** Before every date. */
const EVER = '';

/** A phone keeps no register of an archived class, and misses none after its last day. */
const hadEnded = ({ archived, archivedOn }: SchoolClass, date: Day): boolean =>
  archived && (!archivedOn || archivedOn < date);

/** The day's report from what the phone holds, waiting saves included. It `compares` with the previous date. */
export function heldReport(
  overlay: Overlay,
  classes: readonly SchoolClass[],
  registerOf: (classId: string) => HeldRegister | undefined,
  date: Day,
  compares = true,
): HeldReport {
  const held = classes.map((one) => ({ ...one, register: registerOf(one.id) }));
  const onDay = held.map((one): ClassOnDay => {
    if (one.register && knowsDate(one.register, date))
      return { ...one, sheet: countedSheet(overlay, one.id, date) ?? 'unreported' };
    return { ...one, sheet: hadEnded(one, date) ? 'unreported' : 'unknown' };
  });
  const knowsDay = onDay.every(({ sheet }) => sheet !== 'unknown');
  if (!compares) return { report: reportDay(date, onDay, undefined), isWhole: knowsDay };

  const lastRoll = ({ id }: SchoolClass): Day =>
    overlay.datesOf(id).find((day) => day < date && overlay.sheetAt(id, day).takenAt !== null) ??
    EVER;
  const before = classes.map(lastRoll).sort().at(-1) ?? EVER;
  // A part of the previous date's totals would read as a fall, so it is all of them or none.
  const knowsBefore = held.every((one) =>
    one.register ? isRecent(one.register, before) : hadEnded(one, before),
  );
  const previous =
    knowsBefore && before !== EVER
      ? {
          date: before,
          sheets: classes.flatMap(({ id }) => countedSheet(overlay, id, before) ?? []),
        }
      : undefined;
  return {
    report: reportDay(date, onDay, previous),
    isWhole: knowsBefore && knowsDay,
  };
}
