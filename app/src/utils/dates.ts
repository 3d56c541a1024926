import {
  cityOf,
  offsetIn,
  readWallTime,
  toInstant,
  writeOffset,
  type ClockReading,
  type Day,
  type Period,
  type Translation,
  type WallTime,
} from '@sunday-school/core';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { translate } from '../i18n';
import { locale } from '../i18n/dateLocale';
import { knownZone, schoolRegion, toWallTime } from './schoolRegion';

type Style = keyof Translation['datePattern'];

export const showDate = (date: Date, style: Style): string =>
  format(date, translate(`datePattern.${style}`), { locale });

/** Noon on the phone's own calendar, which is that day in every zone and on every clock change. */
export function toLocalDate(day: Day): Date {
  const [year = 0, month = 1, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const toDay = (date: Date): Day => format(date, 'yyyy-MM-dd');
export const toTime = (date: Date): string => format(date, 'HH:mm');

export const showDay = (day: Day, style: Style = 'full'): string =>
  showDate(toLocalDate(day), style);

/** Where the school's clock cannot be read, the phone's stands in and is named by its offset. */
function onSchoolClock(instant: number): { wallTime: WallTime; zoneName?: string } {
  const phoneOffset = -new Date(instant).getTimezoneOffset();
  const [wallTime, zone] = [toWallTime(instant), knownZone()];
  if (!zone) return { wallTime, zoneName: schoolRegion().timeZone && writeOffset(phoneOffset) };
  const differs = offsetIn(zone, instant) !== phoneOffset;
  return {
    wallTime,
    zoneName: differs ? translate('profile.clockOf', { city: cityOf(zone) }) : undefined,
  };
}

const showTimeOf = (wallTime: WallTime): string =>
  showDate(new Date(`2000-01-01${wallTime.slice(10)}:00`), 'time');

/** An instant in the school's time, which is named where the phone's differs. `today` is called so. */
export function showMoment(instant: string | number, today?: Day): string {
  const { wallTime, zoneName } = onSchoolClock(new Date(instant).getTime());
  const [day, time] = [wallTime.slice(0, 10), showTimeOf(wallTime)];
  const shown = translate(day === today ? 'common.todayAt' : 'common.dayAt', {
    day: showDay(day),
    time,
  });
  return zoneName ? `${shown} (${zoneName})` : shown;
}

function readTyped(wallTime: string): ClockReading | undefined {
  const onPhone = new Date(wallTime).getTime();
  if (!/^[12]\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(wallTime) || Number.isNaN(onPhone)) return undefined;
  const zone = knownZone();
  return zone ? readWallTime(zone, wallTime) : { instant: onPhone };
}

/** The instant of a wall time. One that is half filled in comes back as it is, for the form to refuse. */
export function fromWallTime(wallTime: string): string {
  const reading = readTyped(wallTime);
  return reading ? toInstant(reading.instant) : wallTime;
}

/** How a typed time is read, where that is not plain: on another clock than the phone's, or as it changes. */
export function explainWallTime(wallTime: string): string | undefined {
  const { instant, change } = readTyped(wallTime) ?? { instant: Date.now() };
  const { wallTime: read, zoneName } = onSchoolClock(instant);
  const changeNote = change && translate(`profile.${change}Time`, { time: showTimeOf(read) });
  return [zoneName, changeNote].filter(Boolean).join('. ') || undefined;
}

export function showWait(since: string, now: number): string {
  const start = Math.min(Date.parse(since), now - 60_000);
  return formatDistanceStrict(start, now, { locale });
}

export const PERIOD_KINDS = ['week', 'month', 'quarter', 'year', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];
type CalendarKind = Exclude<PeriodKind, 'custom'>;

const BOUNDS: Record<CalendarKind, Record<'start' | 'end', (date: Date) => Date>> = {
  week: { start: startOfWeek, end: endOfWeek },
  month: { start: startOfMonth, end: endOfMonth },
  quarter: { start: startOfQuarter, end: endOfQuarter },
  year: { start: startOfYear, end: endOfYear },
};

/** The calendar's period that holds a day. A week starts on Sunday, so it shows the last one. */
export function periodAround(kind: CalendarKind, day: Day): Period {
  const { start, end } = BOUNDS[kind];
  const date = toLocalDate(day);
  return { from: toDay(start(date)), to: toDay(end(date)) };
}

export function showPeriod({ from, to }: Period): string {
  const year = from.slice(0, 4);
  function isWhole(kind: CalendarKind): boolean {
    const whole = periodAround(kind, from);
    return whole.from === from && whole.to === to;
  }
  if (from === to) return showDay(to);
  if (isWhole('month')) return showDay(from, 'month');
  if (isWhole('quarter')) return showDay(from, 'quarter');
  if (isWhole('year')) return year;
  return `${showDay(from, to.startsWith(year) ? 'short' : 'full')} – ${showDay(to)}`;
}
