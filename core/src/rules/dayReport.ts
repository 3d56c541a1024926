import type { Day } from './dates';
import type { SheetFigure } from './merge';
import { pool, rateOf, type Tally } from './rate';

/* The day's report. The server counts its rolls with this, and a phone the ones that it holds. */

/** A person's key on the server, or their id on a phone. */
type Person = string | number;

export interface DaySheet extends Record<SheetFigure, number> {
  /** Null while it has figures only. */
  roll: { present: readonly Person[]; absent: readonly Person[] } | null;
}

/** In the order in which they are read out. `attending` is those present plus the visitors. */
export const DAY_COLUMNS = [
  'enrolled',
  'present',
  'absent',
  'visitors',
  'attending',
  'bibles',
  'offeringCents',
  'rate',
] as const;
export type DayColumn = (typeof DAY_COLUMNS)[number];

/** What nobody has reported is null, and never 0. */
export type DayCounts = Record<DayColumn, number | null>;

export interface DayTotals extends DayCounts {
  /** How many classes took the roll. */
  rolls: number;
}

/** Only a phone says `unknown`, of a class that it does not hold. */
export const DAY_STATUSES = ['taken', 'figuresOnly', 'unreported', 'unknown'] as const;

export interface DayRow extends DayCounts {
  id: string;
  name: string;
  status: (typeof DAY_STATUSES)[number];
}

export const CONTESTS = ['rate', 'bibles', 'offeringCents', 'visitors'] as const;

export interface DayLead {
  by: (typeof CONTESTS)[number];
  value: number;
  /** More than one is a tie. */
  classIds: string[];
}

export interface DayReport {
  date: Day;
  classes: DayRow[];
  totals: DayTotals;
  previous: (DayTotals & { date: Day }) | null;
  leaders: DayLead[];
}

export interface ClassOnDay {
  id: string;
  name: string;
  archived: boolean;
  sheet: DaySheet | 'unreported' | 'unknown';
}

/** Each person once, and present if they were on any of the rolls. */
function countPeople(rolls: readonly NonNullable<DaySheet['roll']>[]): Tally {
  const people = new Set<Person>();
  for (const roll of rolls) for (const person of roll.present) people.add(person);
  const present = people.size;
  for (const roll of rolls) for (const person of roll.absent) people.add(person);
  return { present, expected: people.size };
}

/** The counts are of people, and the rate pools the marks. On a single roll those are the same. */
function totalOf(sheets: readonly DaySheet[]): DayTotals {
  const rolls = sheets.map(({ roll }) => roll).filter((roll) => roll !== null);
  const marks = pool(
    rolls.map(({ present, absent }) => ({
      present: present.length,
      expected: present.length + absent.length,
    })),
  );
  const { present, expected } = rolls.length > 1 ? countPeople(rolls) : marks;
  const sum = (figure: SheetFigure): number | null =>
    sheets.length > 0 ? sheets.reduce((total, sheet) => total + sheet[figure], 0) : null;
  const ofRolls = (count: number): number | null => (rolls.length > 0 ? count : null);
  return {
    rolls: rolls.length,
    enrolled: ofRolls(expected),
    present: ofRolls(present),
    absent: ofRolls(expected - present),
    visitors: sum('visitors'),
    attending: ofRolls(present + (sum('visitors') ?? 0)),
    bibles: sum('bibles'),
    offeringCents: sum('offeringCents'),
    rate: marks.expected > 0 ? rateOf(marks) : null,
  };
}

function rowOf({ id, name, sheet }: ClassOnDay): DayRow {
  const isMissing = typeof sheet === 'string';
  const { rolls, ...counts } = totalOf(isMissing ? [] : [sheet]);
  return { id, name, status: isMissing ? sheet : rolls > 0 ? 'taken' : 'figuresOnly', ...counts };
}

/** Nobody leads with nothing. */
function leadersOf(rows: readonly DayRow[]): DayLead[] {
  return CONTESTS.flatMap((by) => {
    const value = rows.reduce((most, row) => Math.max(most, row[by] ?? 0), 0);
    const classIds = rows.filter((row) => row[by] === value).map(({ id }) => id);
    return value > 0 ? [{ by, value, classIds }] : [];
  });
}

/** `previous` is the latest earlier date on which one of these classes took the roll. */
export function reportDay(
  date: Day,
  classes: readonly ClassOnDay[],
  previous?: { date: Day; sheets: readonly DaySheet[] },
): DayReport {
  const rows = classes.filter((one) => !one.archived || one.sheet !== 'unreported').map(rowOf);
  return {
    date,
    classes: rows,
    totals: totalOf(classes.map(({ sheet }) => sheet).filter((one) => typeof one !== 'string')),
    previous: previous ? { date: previous.date, ...totalOf(previous.sheets) } : null,
    leaders: leadersOf(rows),
  };
}

/** Figures alone leave a class's roll still to be taken. */
export const owesRoll = ({ status }: DayRow): boolean =>
  status === 'unreported' || status === 'figuresOnly';
