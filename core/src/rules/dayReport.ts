import type { Day } from './dates';
import type { SheetFigure } from './merge';
import { rateOf } from './rate';

/* The day's report. The server counts its rolls with this, and a phone the ones that it holds. */

export interface DaySheet extends Record<SheetFigure, number> {
  /** Whether each person on the roll is present. Null while it has figures only. */
  roll: ReadonlyMap<string | number, boolean> | null;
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

/** People count once, however many rolls they are on. The rate pools the marks. */
function totalOf(sheets: readonly DaySheet[]): DayTotals {
  const people = new Map<string | number, boolean>();
  const marks = { present: 0, expected: 0 };
  let [rolls, present] = [0, 0];
  for (const { roll } of sheets) {
    if (!roll) continue;
    rolls++;
    marks.expected += roll.size;
    roll.forEach((came, person) => {
      if (came) marks.present++;
      if (people.get(person)) return;
      people.set(person, came);
      if (came) present++;
    });
  }
  const sum = (figure: SheetFigure): number | null =>
    sheets.length > 0 ? sheets.reduce((total, sheet) => total + sheet[figure], 0) : null;
  const ofRolls = (count: number): number | null => (rolls > 0 ? count : null);
  return {
    rolls,
    enrolled: ofRolls(people.size),
    present: ofRolls(present),
    absent: ofRolls(people.size - present),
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
