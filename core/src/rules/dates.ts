import { DAY } from '../time';

/** A calendar date, `YYYY-MM-DD`. It names a day on the wall, so it never passes through UTC. */
export type Day = string;

// Arithmetic counts whole days on a line without zones; no instant is ever read from it.
const dayNumber = (day: Day): number => Date.parse(`${day}T00:00:00Z`) / DAY;

export function addDays(day: Day, count: number): Day {
  return new Date((dayNumber(day) + count) * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(dayNumber(day) * DAY).getUTCDay();
}

/** Whole years lived on `today`. */
export function ageOn(birthDate: Day, today: Day): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The date in `timeZone` at an instant. Throws a RangeError for a zone that the runtime lacks. */
export function dayIn(timeZone: string, instant: number): Day {
  let calendar = calendars.get(timeZone);
  if (!calendar) {
    calendar = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    calendars.set(timeZone, calendar);
  }
  // Hermes on iOS has no dependable formatToParts, so the digits are read from the text.
  const [month, day, year] = calendar.format(instant).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** A sheet may be dated up to the school's tomorrow. */
export function lastSheetDay(today: Day): Day {
  return addDays(today, 1);
}
