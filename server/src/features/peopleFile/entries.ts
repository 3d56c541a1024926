import { check, day, fullName, type DateOrder, type Day } from '@sunday-school/core';
import { wordProblems, type Say } from '../../support/words';
import { isAmbiguous, provenOrder, readBirthDate, statedOrder } from './birthDates';
import {
  birthOf,
  cellsOf,
  classesOf,
  isArchived,
  nameOf,
  phoneOf,
  phoneRank,
  sourceIdOf,
  type Cells,
} from './cells';
import { splitClasses, type KnownClasses } from './classNames';
import { ofKind } from './column';
import { NAME_KINDS } from './headers';
import { shown, type Row } from './rows';
import type { Listing } from './sections';
import type { Tab } from './tabs';
import { digitCount, hasMarker, mostly, saysGone } from './values';

/** A row of a file, read as a person. Unless it is a problem, the forms accept each of its values. */
export interface Entry {
  tab: number;
  line: number;
  fullName: string;
  birthDate: Day | null;
  phone: string | null;
  classNames: string[];
  /** The file's own id for the person, which tells namesakes apart. */
  sourceId: string;
  archived: boolean;
  /** It has no usable name, or its cells do not stand under their headers. */
  isProblem: boolean;
  notes: string[];
}

export interface Reading {
  order: DateOrder | undefined;
  /** Whether a tab's own dates outrank `order`, which may have been given for another tab. */
  hasOtherTabs: boolean;
  /** Sees each entry as it is made, and may refuse the file. */
  counted(entry: Entry): Entry;
  today: Day;
  say: Say;
  known: KnownClasses;
}

export function readEntries(
  tab: Tab,
  index: number,
  { today, say, known, ...reading }: Reading,
): { entries: Entry[]; ambiguousDate: string | undefined } {
  const columns = tab.columns
    .filter(({ kind }) => kind !== 'unread')
    .sort((a, b) => phoneRank(a) - phoneRank(b));
  const rows = tab.listings.map((listing) => {
    const cells = cellsOf(listing.row, columns);
    return { listing, cells, birth: birthOf(cells) };
  });
  const births = rows.map(({ birth }) => birth);
  const own = provenOrder(births) ?? statedOrder(ofKind(columns, 'birthDate')[0]?.header ?? '');
  const order = reading.hasOtherTabs ? (own ?? reading.order) : (reading.order ?? own);
  const isNumbered =
    !tab.header || ofKind(columns, ...NAME_KINDS).some(({ values }) => mostly(values, hasMarker));
  const width = tab.header?.cells.length ?? Infinity;
  const fitsHeader = ({ cells }: Row): boolean =>
    !cells.slice(width).some(Boolean) || columns.some(({ position }) => position >= width);
  const goneTab = saysGone(tab.name) ? tab.name : undefined;

  function readEntry(
    { row, className, goneUnder = goneTab }: Listing,
    cells: Cells,
    birth: string,
  ): Entry {
    const notes: string[] = [];
    const name = nameOf(cells, isNumbered);
    const checked = check(fullName, name);
    if (!fitsHeader(row)) notes.push(say('file.extraCells'));
    if (cells.isExact ? !name : !/\p{L}/u.test(name)) notes.push(say('file.noName'));
    else if (checked.problems)
      notes.push(
        say('file.badCell', {
          column: say('file.name'),
          value: shown(name),
          problem: wordProblems(say, checked.problems).body,
        }),
      );
    const isProblem = notes.length > 0;
    if (!isProblem && !cells.isExact && (digitCount(name) > 5 || /[@&;<\t\n]/.test(name)))
      notes.push(say('file.oddName'));

    const { date, remark } = !birth
      ? { date: null, remark: undefined }
      : cells.isExact && birth <= today && day.safeParse(birth).success
        ? { date: birth, remark: undefined }
        : readBirthDate(birth, order, today);
    if (remark) notes.push(say(`file.${remark}`, { value: birth, year: date?.slice(0, 4) }));
    if (goneUnder) notes.push(say('file.markedGone', { value: goneUnder }));
    const listed = cells.of('class').flatMap((cell) => splitClasses(cell, known));
    if (className && listed.length === 0) listed.push(className);
    if (tab.nameIsClass) listed.push(tab.name);
    return {
      tab: index,
      line: row.line,
      fullName: checked.value ?? JSON.stringify(shown(name)).slice(1, -1),
      birthDate: date,
      phone: phoneOf(cells, notes, say),
      classNames: classesOf(listed, notes, say),
      sourceId: sourceIdOf(cells),
      archived: !!goneUnder || isArchived(cells, notes, say),
      isProblem,
      notes,
    };
  }

  return {
    entries: rows.map(({ listing, cells, birth }) =>
      reading.counted(readEntry(listing, cells, birth)),
    ),
    ambiguousDate: order ? undefined : births.find(isAmbiguous),
  };
}
