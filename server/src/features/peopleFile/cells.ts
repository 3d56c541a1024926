import {
  check,
  classForm,
  fold,
  fullName,
  LIMITS,
  phoneNumber,
  unguardCell,
  type ColumnKind,
} from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { wordProblems, type Say } from '../../support/words';
import { isDate, joinDate } from './birthDates';
import { classKey } from './classNames';
import type { Column } from './column';
import { NAME_KINDS } from './headers';
import { shown, type Row } from './rows';
import {
  digitCount,
  isBlank,
  isNo,
  isNothing,
  isOwnId,
  isYes,
  isYesOrNo,
  saysGone,
  visible,
  withoutMarker,
} from './values';

/** The filled cells of a row that are read. */
export interface Cells {
  /** Whether the row comes from this app's export. */
  isExact: boolean;
  all: { column: Column; text: string }[];
  of(kind: ColumnKind): string[];
}

export function cellsOf({ line, cells }: Row, columns: Column[]): Cells {
  const isExact = columns.some(
    ({ kind, position }) => kind === 'id' && isOwnId(cells[position] ?? ''),
  );
  const all = columns.flatMap((column) => {
    const cell = cells[column.position] ?? '';
    const limit = LIMITS.peopleFileCellLength;
    if (cell.length > limit)
      throw new Refusal('file_long_cell', { line, limit, column: column.position + 1 });
    const text = unguardCell(isExact ? cell : visible(cell));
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

export function nameOf(cells: Cells, isNumbered: boolean): string {
  const part = (kind: ColumnKind): string =>
    cells
      .of(kind)
      .map((text) => (isNumbered && !cells.isExact ? withoutMarker(text) : text))
      .join(' ');
  const [full, first] = [part('fullName'), part('firstName')];
  // Beside a first name, a full name lacks nothing but a suffix.
  const name =
    full && first ? full : extended(extended(full || first, part('middleName')), part('lastName'));
  return name && extended(name, part('suffix'));
}

export function birthOf(cells: Cells): string {
  const [[whole], [year = ''], [month = ''], [dayOfMonth = '']] = [
    cells.of('birthDate'),
    cells.of('birthYear'),
    cells.of('birthMonth'),
    cells.of('birthDay'),
  ];
  if (!whole) return shown(joinDate(year, month, dayOfMonth));
  return shown(year && !isDate(shown(whole)) && /\D/.test(whole) ? `${whole} ${year}` : whole);
}

export function sourceIdOf(cells: Cells): string {
  const [text] = cells.of('id');
  const id = text && check(fullName, text).value;
  return id ? id.toLowerCase().replace(/^(\d+)\.0+$/, '$1') : '';
}

/** The first usable phone, with a note for each cell that was passed over. */
export function phoneOf(cells: Cells, notes: string[], say: Say): string | null {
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
export function isArchived(cells: Cells, notes: string[], say: Say): boolean {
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

export function classesOf(names: string[], notes: string[], say: Say): string[] {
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
export function phoneRank({ kind, header }: Column): number {
  if (kind !== 'phone') return 0;
  return /mob|cel|m[oó]v|whats/i.test(header) ? 1 : /work|comerc/i.test(header) ? 3 : 2;
}
