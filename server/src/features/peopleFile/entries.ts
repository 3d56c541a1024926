import {
  check,
  classForm,
  day,
  fold,
  fullName,
  LIMITS,
  phoneNumber,
  type ColumnKind,
  type DateOrder,
  type Day,
} from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { wordProblems, type Say } from '../../support/words';
import {
  isAmbiguous,
  isDate,
  joinDate,
  provenOrder,
  readBirthDate,
  statedOrder,
} from './birthDates';
import { classKey, splitClasses, type KnownClasses } from './classNames';
import { ofKind, type Column } from './column';
import { unguard } from './csv';
import { NAME_KINDS } from './headers';
import { shown, type Row } from './rows';
import type { Listing } from './sections';
import type { Tab } from './tabs';
import {
  digitCount,
  hasMarker,
  isBlank,
  isNo,
  isNothing,
  isOwnId,
  isYes,
  isYesOrNo,
  mostly,
  saysGone,
  visible,
  withoutMarker,
} from './values';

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
  today: Day;
  say: Say;
  known: KnownClasses;
}

/** The filled cells of a row that are read. */
interface Cells {
  /** Whether the row comes from this app's export. */
  isExact: boolean;
  all: { column: Column; text: string }[];
  of(kind: ColumnKind): string[];
}

function cellsOf({ line, cells }: Row, columns: Column[]): Cells {
  const isExact = columns.some(
    ({ kind, position }) => kind === 'id' && isOwnId(cells[position] ?? ''),
  );
  const all = columns.flatMap((column) => {
    const cell = cells[column.position] ?? '';
    const limit = LIMITS.peopleFileCellLength;
    if (cell.length > limit)
      throw new Refusal('file_long_cell', { line, limit, column: column.position + 1 });
    const text = unguard(isExact ? cell : visible(cell));
    const isEmpty = NAME_KINDS.includes(column.kind) ? isBlank(text) : isNothing(text);
    return text && (isExact || !isEmpty) ? { column, text } : [];
  });
  return {
    isExact,
    all,
    of: (kind) => all.filter(({ column }) => column.kind === kind).map(({ text }) => text),
  };
}

/** Adds a surname or a suffix, unless the name has it already. */
function extended(name: string, end: string): string {
  return end && !fold(name).endsWith(` ${fold(end)}`) ? `${name} ${end}`.trim() : name;
}

function nameOf(cells: Cells, isNumbered: boolean): string {
  const part = (kind: ColumnKind): string =>
    cells
      .of(kind)
      .map((text) => (isNumbered && !cells.isExact ? withoutMarker(text) : text))
      .join(' ');
  const [full, first] = [part('fullName'), part('firstName')];
  // Beside a first name, a full name lacks nothing but a suffix.
  const start = full || first;
  const name =
    full && first ? full : extended(extended(start, part('middleName')), part('lastName'));
  return name && extended(name, part('suffix'));
}

function birthOf(cells: Cells): string {
  const [[whole], [year = ''], [month = ''], [dayOfMonth = '']] = [
    cells.of('birthDate'),
    cells.of('birthYear'),
    cells.of('birthMonth'),
    cells.of('birthDay'),
  ];
  if (!whole) return shown(joinDate(year, month, dayOfMonth));
  return shown(year && !isDate(shown(whole)) && /\D/.test(whole) ? `${whole} ${year}` : whole);
}

/** The first usable phone, with a note for each cell that was passed over. */
function phoneOf(cells: Cells, notes: string[], say: Say): string | null {
  for (const text of cells.of('phone')) {
    const value = shown(text);
    const [first = '', ...more] = text.split(/:::|[/,;|\n]| (?:or|ou|e|and) /);
    const isSeveral =
      !cells.isExact && digitCount(first) >= 7 && more.some((one) => digitCount(one) >= 7);
    const number = cells.isExact ? text : (isSeveral ? first : text).replace(/^(\d+)[.,]0+$/, '$1');
    const phone = check(phoneNumber, number).value;
    if (/^\d([.,]\d+)?E\+?\d+$/i.test(text) && !cells.isExact) {
      notes.push(say('file.roundedPhone', { value }));
    } else if (
      phone &&
      (cells.isExact ||
        (digitCount(phone) >= 5 && !/@|^\d{4}-\d\d-\d\d$|^\d\d?\/\d\d?\/\d{4}$/.test(phone)))
    ) {
      if (isSeveral) notes.push(say('file.firstPhone', { value }));
      return phone;
    } else {
      notes.push(say('file.badPhone', { value }));
    }
  }
  return null;
}

/** A yes or no means what its header says, and any other status speaks for itself. */
function isArchived(cells: Cells, notes: string[], say: Say): boolean {
  return cells.all.some(({ column: { kind, header }, text }) => {
    if (kind !== 'status') return false;
    const value = header ? `${header}: ${shown(text)}` : shown(text);
    const asksGone = /ina[ct]|ar(ch|qu)iv|deceas|death|falec|obito/.test(fold(header));
    const asksActive =
      !asksGone && /ac?tiv|enrol|attend|current|matricul|frequen/.test(fold(header));
    const isGone =
      saysGone(text) || (asksGone ? isYes(text) || isDate(shown(text)) : asksActive && isNo(text));
    if (isGone && !cells.isExact) notes.push(say('file.markedGone', { value }));
    const isClear = asksGone || asksActive ? isYesOrNo(text) || /^ac?tiv/i.test(text) : !isNo(text);
    if (!isGone && !isClear) notes.push(say('file.unclearStatus', { value }));
    return isGone;
  });
}

function classesOf(names: string[], notes: string[], say: Say): string[] {
  const classes = new Map<string, string>();
  for (const name of names) {
    const { value, problems } = check(classForm.shape.name, name);
    if (!problems) classes.set(classKey(value), classes.get(classKey(value)) ?? value);
    else
      notes.push(
        say('file.leftOut', {
          column: say('file.classes'),
          value: shown(name),
          problem: wordProblems(say, problems).body,
        }),
      );
  }
  return [...classes.values()];
}

/** A mobile is tried first, and a work phone last. */
function phoneRank({ kind, header }: Column): number {
  if (kind !== 'phone') return 0;
  return /mob|cel|m[oó]v|whats/i.test(header) ? 1 : /work|comerc/i.test(header) ? 3 : 2;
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
      sourceId:
        check(fullName, cells.of('id')[0])
          .value?.toLowerCase()
          .replace(/^(\d+)\.0+$/, '$1') ?? '',
      archived: !!goneUnder || isArchived(cells, notes, say),
      isProblem,
      notes,
    };
  }

  return {
    entries: rows.map(({ listing, cells, birth }) => readEntry(listing, cells, birth)),
    ambiguousDate: order ? undefined : births.find(isAmbiguous),
  };
}
