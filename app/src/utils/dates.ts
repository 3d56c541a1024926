import {
  addDays,
  monthEnd,
  monthStart,
  weekdayOf,
  type Day,
  type Period,
} from '@sunday-school/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { currentLanguage } from '../i18n';

const LOCALES = { en: enUS, pt: ptBR };

const PATTERNS = {
  short: { en: 'MMM d', pt: 'd MMM' },
  weekday: { en: 'EEE, MMM d', pt: 'EEEEEE, d MMM' },
  full: { en: 'MMM d, yyyy', pt: 'd MMM yyyy' },
  long: { en: 'EEEE, MMM d, yyyy', pt: 'EEEE, d MMM yyyy' },
  month: { en: 'MMMM yyyy', pt: "MMMM 'de' yyyy" },
  moment: { en: 'MMM d, yyyy, p', pt: 'd MMM yyyy, p' },
  time: { en: 'p', pt: 'p' },
};

type Style = keyof typeof PATTERNS;

export function showDate(date: Date, style: Style): string {
  const language = currentLanguage();
  return format(date, PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Noon on the phone's own calendar, which is that day in every zone and on every clock change. */
export function toLocalDate(day: Day): Date {
  const [year = 0, month = 1, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const toDay = (date: Date): Day => format(date, 'yyyy-MM-dd');
export const toTime = (date: Date): string => format(date, 'HH:mm');

export const showDay = (day: Day, style: Style = 'full'): string =>
  showDate(toLocalDate(day), style);
export const showMoment = (instant: string | number): string =>
  showDate(new Date(instant), 'moment');

/** A date and a time of day on the phone's clock, as `YYYY-MM-DDTHH:mm`. */
export const toWallTime = (instant: string | number): string =>
  format(new Date(instant), "yyyy-MM-dd'T'HH:mm");

/** The instant of a wall time. One that is half filled in comes back as it is, for the form to refuse. */
export function fromWallTime(wallTime: string): string {
  return /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(wallTime) ? new Date(wallTime).toISOString() : wallTime;
}

export function showWait(since: string, now: number): string {
  const start = Math.min(Date.parse(since), now - 60_000);
  return formatDistanceStrict(start, now, { locale: LOCALES[currentLanguage()] });
}

export const PERIOD_KINDS = ['week', 'month', 'quarter', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** The week, month or quarter that holds a day. A week starts on Sunday, so it shows the last one. */
export function periodAround(kind: Exclude<PeriodKind, 'custom'>, day: Day): Period {
  if (kind === 'month') return { from: monthStart(day), to: monthEnd(day) };
  if (kind === 'week') {
    const from = addDays(day, -weekdayOf(day));
    return { from, to: addDays(from, 6) };
  }
  const month = Number(day.slice(5, 7));
  const from = `${day.slice(0, 4)}-${String(month - ((month - 1) % 3)).padStart(2, '0')}-01`;
  return { from, to: monthEnd(addDays(from, 75)) };
}

export function showPeriod({ from, to }: Period): string {
  if (from === monthStart(from) && to === monthEnd(from)) return showDay(from, 'month');
  return `${showDay(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'full')} – ${showDay(to)}`;
}
