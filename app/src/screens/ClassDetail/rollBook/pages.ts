import {
  chunks,
  SHEET_FIGURES,
  type Day,
  type Period,
  type RollBook,
  type Tally,
} from '@sunday-school/core';
import { translate as t } from '../../../i18n';
import type { PrintedPage } from '../../../types/files';
import { showDay, showPeriod } from '../../../utils/dates';
import { reportPage, type PrintedTable } from '../../../utils/reportPage';
import { dotted, showNumber } from '../../../utils/wording';
import {
  absentOf,
  CELL_KINDS,
  distinctNames,
  kindOf,
  showTally,
  totalLines,
  type CellKind,
  type Named,
} from './entries';

/** A quarter's Sundays. */
const DATES_ON_PAGE = 14;
/** With no more students and dates than this, the marks and the figures share a page. */
const ROWS_ON_ONE_PAGE = 22;
/** A month's Sundays, wide enough for an offering written by hand, and lines for newcomers. */
const BLANK = { columns: 5, spareLines: 5 };
/** More lines on one page would be too low to write in. */
const STUDENTS_ON_BLANK_PAGE = 30;

interface Owner {
  school: { name: string; currency: string };
  className: string;
}

const signOf = (kind: CellKind): string =>
  ({ present: '✓', absent: t('rollBook.absentLetter'), notOnRoll: '', figuresOnly: '–' })[kind];

function markTables(book: RollBook, className: string): PrintedTable[] {
  const nameOf = distinctNames(book.students);
  return chunks(book.dates, DATES_ON_PAGE).map((dates, page) => {
    const [from = '', to = ''] = [dates[0]?.date, dates.at(-1)?.date];
    const total = (title: string, count: (of: Tally) => number): string[] => [
      title,
      ...dates.map((one) => (one.taken ? showNumber(count(one)) : signOf('figuresOnly'))),
      showNumber(count(book)),
    ];
    return {
      heading: dotted(className, from === to ? showDay(from) : showPeriod({ from, to })),
      ruled: true,
      startsPage: page > 0,
      columns: [
        t('term.student'),
        ...dates.map(({ date }) => showDay(date, 'short')),
        t('rollBook.wholePeriod'),
      ],
      rows: book.students.map((student) => [
        nameOf(student),
        ...dates.map((one, at) => signOf(kindOf(student.marks[page * DATES_ON_PAGE + at], one))),
        showTally(student),
      ]),
      totals: [
        total(t('sheet.present'), ({ present }) => present),
        total(t('sheet.absent'), absentOf),
      ],
    };
  });
}

/** Amounts are too wide for a column of marks, so here the dates run down. */
function figureTable(book: RollBook, { school, className }: Owner): PrintedTable {
  const lines = totalLines(school.currency);
  return {
    heading: dotted(className, t('report.byDate')),
    startsPage:
      book.dates.length > DATES_ON_PAGE ||
      book.dates.length + book.students.length > ROWS_ON_ONE_PAGE,
    columns: [t('rollBook.date'), ...lines.map(({ title }) => title)],
    rows: book.dates.map((one) => [
      dotted(showDay(one.date), !one.taken && t('rollBook.figuresOnly')),
      ...lines.map(({ show }) => show(one)),
    ]),
    totals: [[t('report.total'), ...lines.map(({ show }) => show(book))]],
  };
}

export function rollBookPage(book: RollBook, period: Period, owner: Owner): PrintedPage {
  const key = CELL_KINDS.map(
    (kind) => `${signOf(kind) || t('rollBook.emptyCell')} = ${t(`rollBook.${kind}`)}`,
  );
  return reportPage({
    title: t('rollBook.title'),
    subtitle: dotted(owner.school.name, showPeriod(period)),
    parts: [dotted(...key), ...markTables(book, owner.className), figureTable(book, owner)],
  });
}

/** Today's students beside empty columns, for a roll that is taken by hand. */
export function blankPage(students: readonly Named[], today: Day, owner: Owner): PrintedPage {
  const times = (count: number, text: string): string[] => Array<string>(count).fill(text);
  const line = (title: string): string[] => [title, ...times(BLANK.columns, '')];
  return reportPage({
    title: t('rollBook.title'),
    subtitle: dotted(owner.school.name, t('rollBook.asOf', { date: showDay(today) })),
    onePage: students.length <= STUDENTS_ON_BLANK_PAGE,
    parts: [
      {
        heading: owner.className,
        ruled: true,
        columns: [t('term.student'), ...times(BLANK.columns, '____ / ____')],
        rows: [...students.map(distinctNames(students)), ...times(BLANK.spareLines, '')].map(line),
        totals: [t('sheet.present'), ...SHEET_FIGURES.map((figure) => t(`sheet.${figure}`))].map(
          line,
        ),
      },
    ],
  });
}
