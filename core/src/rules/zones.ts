import { DAY, MINUTE } from '../time';

/** A date and a time of day on a wall clock, `YYYY-MM-DDTHH:mm`. */
export type WallTime = string;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** What the clocks of a zone show at an instant. Throws a RangeError for a zone that the runtime lacks. */
export function wallTimeIn(timeZone: string, instant: number): WallTime {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: true,
    });
    clocks.set(timeZone, clock);
  }
  // Hermes on iOS has no dependable formatToParts, and follows the phone's choice of 12 or 24 hours.
  const text = clock.format(instant);
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  const half = /([AP])M/.exec(text)?.[1];
  const hours = half ? (Number(hour) % 12) + (half === 'P' ? 12 : 0) : Number(hour) % 24;
  return `${year}-${month}-${day}T${String(hours).padStart(2, '0')}:${minute}`;
}

/** How many minutes a zone is ahead of GMT at an instant. */
export function offsetIn(timeZone: string, instant: number): number {
  return Date.parse(`${wallTimeIn(timeZone, instant)}:00Z`) / MINUTE - Math.floor(instant / MINUTE);
}

export interface ClockReading {
  instant: number;
  /** Where the clocks change: a skipped time is read by the clock before, a repeated one as the first. */
  change?: 'skipped' | 'repeated';
}

/** The instant at which the clocks of a zone show a time. */
export function readWallTime(timeZone: string, wallTime: WallTime): ClockReading {
  const atGreenwich = Date.parse(`${wallTime}:00Z`);
  const byClockOf = (near: number): number => atGreenwich - offsetIn(timeZone, near) * MINUTE;
  const [before, after] = [byClockOf(atGreenwich - DAY), byClockOf(atGreenwich + DAY)];
  const [first, second] = [...new Set([before, after])].filter(
    (instant) => wallTimeIn(timeZone, instant) === wallTime,
  );
  if (first === undefined) return { instant: before, change: 'skipped' };
  return second === undefined ? { instant: first } : { instant: first, change: 'repeated' };
}

/** An offset as `GMT-3` or `GMT+5:30`. */
export function writeOffset(minutes: number): string {
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return minutes ? `GMT${minutes < 0 ? '-' : '+'}${hours}${rest ? `:${rest}` : ''}` : 'GMT';
}

/** The minutes of a typed offset, such as `GMT-3`, `utc +05:30` or `-0300`. */
export function readOffset(typed: string): number | undefined {
  const [, sign, hours, minutes = 0] =
    /^(?:gmt|utc)?([-+−–])(\d\d?):?(\d\d)?$/i.exec(typed.replace(/\s/g, '')) ?? [];
  return sign ? (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

/** Cities that the runtimes' lists still know by an older name. */
const RENAMED: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
  Sao_Paulo: 'São Paulo',
};

/** The city after which a zone is named. */
export function cityOf(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  // The sign in `Etc/GMT+3` is the opposite of the usual one.
  if (/^GMT[-+]/.test(city)) return timeZone;
  return RENAMED[city] ?? city.replace(/_/g, ' ');
}
