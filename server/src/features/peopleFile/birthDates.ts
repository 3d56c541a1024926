import { day, fold, addDays, type DateOrder, type Day } from '@sunday-school/core';

const MONTHS = [
  'jan',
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
  'dec|dez',
].map((start) => new RegExp(`\\b(${start})[a-z]*\\b`));

/** The ways of writing "nothing here". */
export const BLANK = /^(|[-–—?.]+|n\/?a|#n\/a|none|null|unknown|desconhecid[oa])$/i;

/** Excel counts days from here. */
const EXCEL_EPOCH = '1899-12-30';

type Parts = { year: string; month: number; day: number };
/** `either` is a date whose first two numbers could each be the month. */
type Shape = 'blank' | 'noYear' | 'unreadable' | Parts | { year: string; either: [number, number] };

function shapeOf(cell: string): Shape {
  if (BLANK.test(cell)) return 'blank';
  if (/^\d{5}(\.0+)?$/.test(cell)) return shapeOf(addDays(EXCEL_EPOCH, Number(cell)));
  const dateOnly = cell
    .replace(/[T ,]+\d{1,2}:\d\d.*$/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const text = fold(dateOnly.replace(/[º°]/g, ''))
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/(\d)([a-z])|([a-z])(\d)/g, '$1$3 $2$4');
  const numbers = text.match(/\d+/g) ?? [];
  const [a = '', b = '', c = ''] = numbers;
  const month = MONTHS.findIndex((name) => name.test(text)) + 1;
  if (month) {
    if (numbers.length === 1 && a.length <= 2) return 'noYear';
    if (numbers.length !== 2) return 'unreadable';
    return a.length === 4 ? { year: a, month, day: Number(b) } : { year: b, month, day: Number(a) };
  }
  if (/[^\d ]/.test(text)) return 'unreadable';
  if (numbers.length === 2 && a.length <= 2 && b.length <= 2) return 'noYear';
  if (numbers.length !== 3) return 'unreadable';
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
    const [, first, second] = /^(\d{1,2})\D+(\d{1,2})\D+\d{2,4}/.exec(cell)?.map(Number) ?? [];
    if (first && second && first > 12 !== second > 12) orders.add(first > 12 ? 'dmy' : 'mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

export type BirthReading = { date: Day | null; remark?: 'noYear' | 'shortYear' } | 'unreadable';

export function readBirthDate(
  cell: string,
  order: DateOrder | undefined,
  today: Day,
): BirthReading {
  const shape = shapeOf(cell);
  if (shape === 'unreadable') return shape;
  if (shape === 'blank') return { date: null };
  if (shape === 'noYear') return { date: null, remark: 'noYear' };
  const [month, dayOfMonth] =
    'either' in shape
      ? order === 'dmy'
        ? shape.either.toReversed()
        : shape.either
      : [shape.month, shape.day];
  const rest = [month, dayOfMonth].map((part) => `-${String(part).padStart(2, '0')}`).join('');
  // Exports write a year that nobody alive was born in, such as 1885 or 1604, for "year unknown".
  if (shape.year.length === 4 && shape.year <= '1900') return { date: null, remark: 'noYear' };
  const short = shape.year.length === 2;
  const century = !short ? '' : `20${shape.year}${rest}` <= today ? '20' : '19';
  const date = century + shape.year + rest;
  if (!day.safeParse(date).success || date > today) return 'unreadable';
  return short ? { date, remark: 'shortYear' } : { date };
}
