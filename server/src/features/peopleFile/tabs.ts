import { fold, type TabChoice, type TabReading } from '@sunday-school/core';
import type { Say } from '../../support/words';
import { isDate } from './birthDates';
import { classKey, isListTitle, soundsLikeClass, type KnownClasses } from './classNames';
import { columnsOf, ofKind, type Column } from './column';
import { findHeader, meaningOf, NAME_KINDS } from './headers';
import { guessKinds } from './kinds';
import { HEADER_SEARCH_ROWS, shown, type Row, type Table } from './rows';
import { readSections, type Listing } from './sections';
import { isPhone, mostly, saysGone } from './values';

/** A tab as it is read: by the user's choices, and by guesses where there are none. */
export interface Tab extends Pick<TabReading, 'name' | 'isRead' | 'nameIsClass' | 'headings'> {
  header: Row | undefined;
  columns: Column[];
  listings: Listing[];
  questions: string[];
}

const NOT_PEOPLE =
  /^(notes?|notas|observacoes|instructions|instrucoes|readme|summary|resumo|totals?|totais|settings|lists|listas|classes|turmas|groups|grupos|families|familias|households|donations|offerings|ofertas|finances?|financeiro|lessons|licoes|calendar|calendario|events|eventos)$/;

/** A first row of unknown words: one with a known header, or with words above dates or phones. */
function unknownHeader(rows: Row[]): Row | undefined {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const wide = top.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const index = Math.max(wide, 0);
  const cells = top[index]?.cells ?? [];
  const isDetail = (cell: string): boolean => isDate(shown(cell)) || isPhone(shown(cell));
  const standsAboveDetails = (position: number): boolean =>
    mostly(
      top.slice(index + 1).flatMap((row) => row.cells[position] || []),
      isDetail,
    );
  const isHeader =
    !cells.some(isDetail) &&
    cells.some((cell, position) => {
      const meaning = wide < 0 ? undefined : meaningOf(cell);
      return (
        (meaning && !meaning.isLoose && meaning.kind !== 'status' && !/\d/.test(cell)) ||
        (/\p{L}{3}/u.test(cell) && standsAboveDetails(position))
      );
    });
  return isHeader ? top[index] : undefined;
}

const hasNames = ({ columns }: Pick<Tab, 'columns'>): boolean =>
  ofKind(columns, ...NAME_KINDS).length > 0;

/** A tab with these is of people, even where its names were not found. */
const hasDetails = ({ columns }: Tab): boolean => ofKind(columns, 'birthDate', 'phone').length > 0;

function layOut({ name, rows }: Table, choice: TabChoice, known: KnownClasses, say: Say): Tab {
  const doubts: string[] = [];
  let header = rows.find(({ line }) => line === choice.headerLine);
  if (choice.headerLine === undefined) {
    const found = findHeader(rows)?.row;
    header = found ?? unknownHeader(rows);
    if (header && !found)
      doubts.push(
        say('file.askNotPerson', {
          line: header.line,
          text: shown(header.cells.filter(Boolean).join(', ')),
        }),
      );
  }
  const body = rows.filter(({ line }) => line > (header?.line ?? 0));
  const columns = columnsOf(header, body);
  doubts.push(...guessKinds(columns, body, known, say));
  for (const column of columns) column.kind = choice.columns?.[column.position] ?? column.kind;
  const { listings, headings, questions } = readSections(
    rows,
    { header, columns, known, say },
    choice.headings,
  );
  return {
    name,
    header,
    columns,
    listings,
    headings,
    isRead: false,
    nameIsClass: false,
    questions: !hasNames({ columns })
      ? [say('file.askNames')]
      : choice.columns
        ? []
        : [...doubts, ...questions],
  };
}

export function readTabs(
  tables: Table[],
  choices: Record<string, TabChoice>,
  known: KnownClasses,
  say: Say,
): Tab[] {
  const tabs = tables.map((table, index) => layOut(table, choices[index] ?? {}, known, say));
  const ofPeople = tabs.filter(
    (tab) =>
      (hasNames(tab) || hasDetails(tab)) &&
      tab.listings.length > 0 &&
      !NOT_PEOPLE.test(fold(tab.name)),
  );
  // With no tab that is plainly of people, the user is shown the likeliest.
  const fallback = ofPeople[0] ?? tabs.find(({ listings }) => listings.length > 0) ?? tabs[0];
  return tabs.map((tab, index) => {
    const { name, columns, headings } = tab;
    const isRead = choices[index]?.isRead ?? (ofPeople.includes(tab) || tab === fallback);
    const hasClasses =
      ofKind(columns, 'class').some(({ values }) => values.length > 0) ||
      headings.some(({ readAs }) => readAs === 'class');
    // The only tab of a workbook is often called after its file.
    const namesClass =
      known.has(classKey(name)) ||
      soundsLikeClass(name) ||
      (ofPeople.length > 1 &&
        !isListTitle(name) &&
        !saysGone(name) &&
        !NOT_PEOPLE.test(fold(name)));
    const nameIsClass = name !== '' && (choices[index]?.nameIsClass ?? (namesClass && !hasClasses));
    return { ...tab, isRead, nameIsClass, questions: isRead ? tab.questions : [] };
  });
}
