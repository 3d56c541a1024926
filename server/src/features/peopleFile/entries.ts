import {
  check,
  classForm,
  fold,
  fullName,
  phoneNumber,
  type DateOrder,
  type Day,
  type ImportRow,
} from '@sunday-school/core';
import type { z } from 'zod';
import { Refusal } from '../../support/refusal';
import { wordProblems, type Say } from '../../support/words';
import { BLANK, isAmbiguous, provenOrder, readBirthDate } from './birthDates';
import { findHeader, type Column, type Header } from './columns';
import type { Row } from './rows';
import { CLASS_SEPARATOR, unguard } from './csv';

/** A row of a file, read as a person. */
export interface Entry extends ImportRow {
  /** The file's own id for the person, which tells namesakes apart. */
  sourceId: string;
  archived: boolean;
}

interface Reading {
  order: DateOrder | undefined;
  today: Day;
  say: Say;
  /** The folded names of the school's classes. */
  knownClasses: ReadonlySet<string>;
}

function cellOf({ columns }: Header, { cells }: Row, column: Column): string {
  const filled = columns[column]
    ?.map((position) => unguard(cells[position] ?? ''))
    .find((cell) => !BLANK.test(cell));
  return filled ?? '';
}

function nameOf(header: Header, row: Row): string {
  const [name, first, middle, last] = (['name', 'first', 'middle', 'last'] as const).map((column) =>
    cellOf(header, row, column),
  );
  // Beside "Sobrenome" alone, "Nome" is the first name; beside "First Name", "Name" is the whole.
  if (name && (header.columns.first || fold(name).endsWith(fold(last ?? '')))) return name;
  return [first || name, middle, last].filter(Boolean).join(' ');
}

const MOST_CLASSES_IN_CELL = 100;

const FOOTER = /^(sub ?|grand )?total( geral| de [a-z]+| [a-z]+s)?( \d+( [a-z]+)?)?$/;

function readEntry(header: Header, row: Row, { order, today, say, knownClasses }: Reading): Entry {
  const problems: string[] = [];
  const remarks: string[] = [];
  const cell = (column: Column): string => cellOf(header, row, column);
  function checked(
    schema: z.ZodType<string>,
    column: 'name' | 'phone' | 'classes',
    text: string,
  ): string {
    const { value, problems: found } = check(schema, text);
    if (!found) return value;
    const shown = JSON.stringify(text.slice(0, 60)).slice(1, -1);
    problems.push(
      say('file.badCell', {
        column: say(`file.${column}`),
        value: shown,
        problem: wordProblems(say, found).body,
      }),
    );
    return shown;
  }

  if (row.cells.slice(header.cells.length).some(Boolean)) problems.push(say('file.extraCells'));
  const name = nameOf(header, row);
  if (!/\p{L}/u.test(name) || FOOTER.test(fold(name))) problems.push(say('file.noName'));

  const value = cell('birth').slice(0, 60);
  const birth = readBirthDate(value, order, today);
  if (birth === 'unreadable') problems.push(say('file.badDate', { value }));
  else if (birth.remark)
    remarks.push(say(`file.${birth.remark}`, { value, year: birth.date?.slice(0, 4) }));

  // Google Contacts puts several numbers in one cell.
  let phone =
    (cell('mobile') || cell('phone'))
      .split(':::')[0]
      ?.trim()
      .replace(/^(\d+)\.0$/, '$1') ?? '';
  if (/^\d[.,]\d+E\+\d+$/i.test(phone)) {
    remarks.push(say('file.roundedPhone', { value: phone }));
    phone = '';
  }

  const classes = cell('classes');
  const classNames = knownClasses.has(fold(classes))
    ? [classes]
    : classes.split(CLASS_SEPARATOR, MOST_CLASSES_IN_CELL + 1);
  if (classNames.length > MOST_CLASSES_IN_CELL)
    problems.push(say('problem.tooMany', { limit: MOST_CLASSES_IN_CELL }));
  const read = {
    fullName: name && checked(fullName, 'name', name),
    phone: phone ? checked(phoneNumber, 'phone', phone) : null,
    classNames: classNames
      .filter((one) => fold(one))
      .map((one) => checked(classForm.shape.name, 'classes', one)),
  };
  return {
    ...read,
    line: row.line,
    status: problems.length > 0 ? 'problem' : 'new',
    birthDate: birth === 'unreadable' ? null : birth.date,
    notes: [...problems, ...remarks],
    sourceId: cell('id').toLowerCase(),
    archived: /^(y|yes|s|sim|true|verdadeiro|1|x)$/i.test(cell('archived')),
  };
}

export function readEntries(
  rows: Row[],
  reading: Reading,
): { entries: Entry[]; ignoredColumns: string[] } {
  const header = findHeader(rows);
  if (!header) throw new Refusal('file_no_names');
  const used = new Set(Object.values(header.columns).flat());
  // A printed list repeats its header on each page, and numbers the lines that nobody filled in.
  const body = rows
    .slice(header.index + 1)
    .filter(({ cells }) => cells.join() !== header.cells.join())
    .filter(({ cells }) =>
      cells.some((cell, position) => (used.has(position) ? cell : /\p{L}/u.test(cell))),
    );
  const births = body.map((row) => cellOf(header, row, 'birth').slice(0, 60));
  const order = reading.order ?? provenOrder(births);
  const unsure = order ? -1 : births.findIndex(isAmbiguous);
  if (unsure >= 0)
    throw new Refusal('ambiguous_dates', {
      line: body[unsure]?.line ?? 0,
      value: births[unsure] ?? '',
    });
  return {
    entries: body.map((row) => readEntry(header, row, { ...reading, order })),
    ignoredColumns: header.cells.filter((cell, position) => cell && !used.has(position)),
  };
}
