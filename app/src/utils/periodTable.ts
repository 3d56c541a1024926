import { DAY_COLUMNS, type DayColumn, type PeriodReport } from '@sunday-school/core';
import { translate as t } from '../i18n';
import { withTags } from './namesakes';
import { labelOf, showCount } from './reportColumns';
import type { PrintedTable } from './reportPage';
import { showCurrency } from './wording';

export type ReportKind = 'class' | 'student';

export interface PeriodLine {
  id: string;
  name: string;
  /** A student's, in a report of several. */
  classes?: string;
  /** Null is "not known", which is never zero. */
  figures: Record<DayColumn, number | null>;
}

/** A period's report as the screen, the PDF and the CSV all give it. */
export interface PeriodTable {
  by: ReportKind;
  /** Over the name and, where lines have them, the classes. */
  headings: string[];
  columns: readonly DayColumn[];
  lines: PeriodLine[];
  total: PeriodLine;
  note?: string;
}

/** The rate comes first, so that a phone shows it without scrolling. */
const COLUMNS: Record<ReportKind, DayColumn[]> = {
  class: ['rate', ...DAY_COLUMNS.filter((column) => column !== 'rate')],
  student: ['rate', 'present', 'absent'],
};

/** A class's line counts people and a student's counts marks, which Portuguese words apart. */
export const titleOf = ({ by }: PeriodTable, column: DayColumn): string =>
  by === 'student' && (column === 'present' || column === 'absent')
    ? t(`report.marks_${column}`)
    : labelOf(column);

type Counted = Omit<PeriodReport, 'rows'>;

export const hasFigures = ({ expected, visitors, bibles, offeringCents }: Counted): boolean =>
  !!(expected || visitors || bibles || offeringCents);

function figuresOf(row: Counted): PeriodLine['figures'] {
  const { enrolled = null, present, expected, visitors = 0, bibles = 0, offeringCents = 0 } = row;
  const ofRolls = (value: number): number | null => (expected > 0 ? value : null);
  const ofSheets = (value: number): number | null => (hasFigures(row) ? value : null);
  return {
    enrolled,
    present: ofRolls(present),
    absent: ofRolls(expected - present),
    visitors: ofSheets(visitors),
    attending: ofRolls(present + visitors),
    bibles: ofSheets(bibles),
    offeringCents: ofSheets(offeringCents),
    rate: ofRolls(row.rate),
  };
}

export function periodTable(
  report: PeriodReport,
  by: ReportKind,
  isOneClass: boolean,
): PeriodTable {
  const showsClasses = by === 'student' && !isOneClass;

  return {
    headings: [
      t(by === 'class' ? 'class.one' : 'term.student'),
      ...(showsClasses ? [t('class.one')] : []),
    ],
    by,
    columns: COLUMNS[by],
    lines: withTags(report.rows).map((row) => ({
      id: row.id,
      name: row.name,
      classes: showsClasses ? (row.classNames ?? []).join(', ') : undefined,
      figures: figuresOf(row),
    })),
    total: {
      id: 'total',
      name: t('report.total'),
      classes: showsClasses ? '' : undefined,
      figures: figuresOf(report),
    },
    note:
      by === 'class' && report.expected > 0
        ? t('report.howCounted', { people: report.peoplePresent })
        : undefined,
  };
}

export interface Order {
  by: DayColumn | 'name';
  descending: boolean;
}

/** Lines come in order of name, which ties keep. Those without the figure go last either way. */
export function inOrder<Line extends PeriodLine>(
  lines: readonly Line[],
  { by, descending }: Order,
): readonly Line[] {
  if (by === 'name') return descending ? [...lines].reverse() : lines;
  const rank = ({ figures: { [by]: value } }: Line): number =>
    value === null ? Number.MAX_SAFE_INTEGER : descending ? -value : value;
  return [...lines].sort((a, b) => rank(a) - rank(b));
}

const wordsOf = ({ name, classes }: PeriodLine): string[] =>
  classes === undefined ? [name] : [name, classes];

export const showFigures = (
  { columns }: PeriodTable,
  { figures }: PeriodLine,
  currency: string,
): string[] => columns.map((column) => showCount(column, figures[column], currency));

export function forPrint(table: PeriodTable, order: Order, currency: string): PrintedTable {
  const cells = (line: PeriodLine): string[] => [
    ...wordsOf(line),
    ...showFigures(table, line, currency),
  ];
  return {
    columns: [...table.headings, ...table.columns.map((column) => titleOf(table, column))],
    wordColumns: table.headings.length,
    rows: inOrder(table.lines, order).map(cells),
    totals: [cells(table.total)],
  };
}

/** Bare numbers, with their units in the headings, so that a spreadsheet can add them up. */
export function forSpreadsheet(
  table: PeriodTable,
  order: Order,
  currency: string,
): (string | number)[][] {
  const { headings, columns, lines, total } = table;
  const units: Partial<Record<DayColumn, string>> = {
    offeringCents: ` (${showCurrency(currency)})`,
    rate: ' (%)',
  };
  function cell(column: DayColumn, value: number | null): string | number {
    if (value === null) return '';
    if (column === 'offeringCents') return value / 100;
    return column === 'rate' ? Math.round(value * 10_000) / 100 : value;
  }
  return [
    [...headings, ...columns.map((column) => titleOf(table, column) + (units[column] ?? ''))],
    ...[...inOrder(lines, order), total].map((line) => [
      ...wordsOf(line),
      ...columns.map((column) => cell(column, line.figures[column])),
    ]),
  ];
}
