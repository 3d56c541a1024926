import {
  isTimeZone,
  MINUTE,
  toInstant,
  wallTimeIn,
  type Day,
  type School,
  type WallTime,
} from '@sunday-school/core';

type Region = Partial<Pick<School, 'timeZone' | 'currency'>>;

let region: Region = {};

/** The time zone and currency of the signed-in user's school, by which times and amounts are worded. */
export const schoolRegion = (): Region => region;

export function setSchoolRegion({ timeZone, currency }: Region = {}): void {
  region = { timeZone, currency };
}

const isKnown = new Map<string, boolean>();

/** The school's zone, unless this runtime lacks it, as Hermes does some. */
export function knownZone(): string | undefined {
  const { timeZone } = schoolRegion();
  if (!timeZone) return undefined;
  if (!isKnown.has(timeZone)) isKnown.set(timeZone, isTimeZone(timeZone));
  return isKnown.get(timeZone) ? timeZone : undefined;
}

/** `YYYY-MM-DDTHH:mm` on the school's clock or, where that cannot be read, on the phone's. */
export function toWallTime(instant: string | number): WallTime {
  const [date, zone] = [new Date(instant), knownZone()];
  if (zone) return wallTimeIn(zone, date.getTime());
  return toInstant(date.getTime() - date.getTimezoneOffset() * MINUTE).slice(0, 16);
}

export const schoolDayAt = (instant: string | number): Day => toWallTime(instant).slice(0, 10);
