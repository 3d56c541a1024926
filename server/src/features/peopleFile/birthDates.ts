import { day, fold, addDays, type DateOrder, type Day } from '@sunday-school/core';

const MONTH_NAMES = [
  'jan|ene',
  'feb|fev',
  'mar',
  'apr|abr',
  'may|mai',
  'jun',
  'jul',
  'aug|ago',
  'sep|set',
  'oct|out',
  'nov',
  'dec|dez|dic',
];
const MONTHS = MONTH_NAMES.map((start) => new RegExp(`\\b(${start})[a-z]*\\b`));

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|seg|ter|qua|qui|sex|s[aá]b|dom)[\p{L}-]*/iu;

/** Exports write a year such as 1885 for "unknown", and Excel shows a bare year as a day of 1905. */
const LAST_UNKNOWN_YEAR = '1905';

/** Excel counts days from here. */
const EXCEL_EPOCH = '1899-12-30';

type Parts = { year: string; month: number; day: number };
/** `either` is a date whose first two numbers could each be the month. */
type Shape = 'noYear' | 'yearOnly' | 'badDate' | Parts | { year: string; either: [number, number] };

function shapeOf(cell: string): Shape {
  const iso = /^(\d{4})-(\d\d)-(\d\d)$/.exec(cell);
  if (iso) return { year: iso[1]!, month: Number(iso[2]), day: Number(iso[3]) };
  if (/^(19|20)\d\d(\.0+)?$/.test(cell)) return 'yearOnly';
  if (/^\d{5}([.,]\d+)?$/.test(cell)) return shapeOf(addDays(EXCEL_EPOCH, parseInt(cell)));
  const dateOnly = cell
    .replace(/[T ,]+\d{1,2}:\d\d(?:.*( \d{4})$|.*$)/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const text = fold(dateOnly.replace(/[º°]/g, '').replace(WEEKDAY, ''))
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/(\d)([a-z])|([a-z])(\d)/g, '$1$3 $2$4');
  const numbers = text.match(/\d+/g) ?? [];
  const [a = '', b = '', c = ''] = numbers;
  const month = MONTHS.findIndex((name) => name.test(text)) + 1;
  if (month) {
    if (numbers.length === 1 && a.length <= 2) return 'noYear';
    if (numbers.length !== 2) return 'badDate';
    return a.length === 4 ? { year: a, month, day: Number(b) } : { year: b, month, day: Number(a) };
  }
  if (/[^\d ]/.test(text)) return 'badDate';
  if (numbers.length === 2 && a.length <= 2 && b.length <= 2) return 'noYear';
  if (numbers.length !== 3) return 'badDate';
  if (a.length === 4) return { year: a, month: Number(b), day: Number(c) };
  const [first, second] = [Number(a), Number(b)];
  if (first <= 12 && second <= 12 && first !== second) return { year: c, either: [first, second] };
  return first > 12
    ? { year: c, day: first, month: second }
    : { year: c, month: first, day: second };
}

export function isAmbiguous(cell: string): boolean {
  const shape = shapeOf(cell);
  return typeof shape === 'object' && 'either' in shape;
}

/** The order that a column's own dates prove, such as 15/03/1980 does; none where they conflict. */
export function provenOrder(cells: string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, second] = /^(\d{1,2})\W+(\d{1,2})\W+\d{2,4}/.exec(cell)?.map(Number) ?? [];
    if (first && second && first > 12 !== second > 12) orders.add(first > 12 ? 'dmy' : 'mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

export const isDate = (cell: string): boolean =>
  !/^\d+$/.test(cell) &&
  typeof shapeOf(cell) === 'object' &&
  !/\d{5}|\b\d{3}\b/.test(cell.slice(0, 10));

/** The order that a header such as "DOB (dd/mm/yyyy)" states. */
export function statedOrder(header: string): DateOrder | undefined {
  if (/dd\W?mm\W?(yy|aa)/i.test(header)) return 'dmy';
  return /mm\W?dd\W?(yy|aa)/i.test(header) ? 'mdy' : undefined;
}

/** One date from three cells, written so that it cannot be read two ways. */
export function joinDate(year: string, month: string, dayOfMonth: string): string {
  const [y = '', m = '', d = ''] = [year, month, dayOfMonth].map((part) =>
    part.replace(/\.0+$/, ''),
  );
  const named = /^\d+$/.test(m) ? MONTH_NAMES[Number(m) - 1]?.slice(0, 3) : m;
  return [d, named ?? m, y].filter(Boolean).join(' ');
}

export interface BirthReading {
  date: Day | null;
  remark?: 'noYear' | 'yearOnly' | 'shortYear' | 'badDate' | 'futureDate';
}

/** A date that reads two ways is left out while no order is known. */
export function readBirthDate(
  cell: string,
  order: DateOrder | undefined,
  today: Day,
): BirthReading {
  const shape = shapeOf(cell);
  if (typeof shape === 'string') return { date: null, remark: shape };
  if ('either' in shape && !order) return { date: null };
  const [month, dayOfMonth] =
    'either' in shape
      ? order === 'dmy'
        ? shape.either.toReversed()
        : shape.either
      : [shape.month, shape.day];
  const rest = [month, dayOfMonth].map((part) => `-${String(part).padStart(2, '0')}`).join('');
  if (shape.year.length === 4 && shape.year <= LAST_UNKNOWN_YEAR)
    return { date: null, remark: 'noYear' };
  const short = shape.year.length === 2;
  const century = !short ? '' : `20${shape.year}${rest}` <= today ? '20' : '19';
  const date = century + shape.year + rest;
  if (!day.safeParse(date).success) return { date: null, remark: 'badDate' };
  if (date > today) return { date: null, remark: 'futureDate' };
  return short ? { date, remark: 'shortYear' } : { date };
}
