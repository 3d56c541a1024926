import { fold, wordsOf, type ColumnKind } from '@sunday-school/core';
import type { Say } from '../../support/words';
import { isDate } from './birthDates';
import { classKey, soundsLikeClass, type KnownClasses } from './classNames';
import { ofKind, type Column } from './column';
import { NAME_KINDS } from './headers';
import { shown, type Row } from './rows';
import { digitCount, isName, isPhone, isSeveralWords, isYesOrNo, mostly } from './values';

interface Guess {
  columns: Column[];
  /** The first rows, for comparing one column with another. */
  rows: Row[];
  known: KnownClasses;
  say: Say;
  questions: string[];
}

const HOUSEHOLD = /\b(family|household|familia|the)\b|&| (and|e) /i;
/** Headers of dates, numbers and words that are surely not a birth date, a phone or a name. */
const UNRELATED =
  /date|data|time|hora|join|since|desde|ba[pt]+i[sz]|creat|updat|modif|anniv|wedd|casam|visit|id$|cpf|rg|zip|cep|post|fax|gender|sex|city|cidade|address|endere|role|note|obs|mail|nick|emerg/;

function ask({ questions, say }: Guess, { header, position }: Column): void {
  questions.push(say('file.askColumn', { header: header || position + 1 }));
}

function prefer({ questions, say }: Guess, taken: Column, other: Column): void {
  other.kind = 'unread';
  if (other.values.length > 0 && other.values.join() !== taken.values.join())
    questions.push(say('file.askRivals', { taken: taken.header, other: other.header }));
}

const isVaried = ({ values }: Column): boolean => new Set(values).size * 2 > values.length;
const holdsNames = (column: Column): boolean => mostly(column.values, isName);

/** Whether, row by row, the words of one column are among those of another. */
function contains({ rows }: Guess, whole: Column, part: Column): boolean {
  const pairs = rows
    .map(({ cells }) => [whole, part].map(({ position }) => wordsOf(shown(cells[position] ?? ''))))
    .filter((pair) => pair.every(({ length }) => length > 0));
  return (
    pairs.length === 0 ||
    mostly(pairs, ([all, some]) => !!some?.every((word) => all?.includes(word)))
  );
}

/** What a header says, unless it speaks of somebody else or the values say otherwise. */
function kindByHeader({ meaning, values, header }: Column): ColumnKind {
  if (!meaning || meaning.owner === 'other') return 'unread';
  const { kind, isLoose } = meaning;
  if (
    kind === 'birthDate' &&
    /day|dia/i.test(header) &&
    mostly(values, (one) => /^\d\d?(\.0)?$/.test(one))
  )
    return 'birthDay';
  const isWrong =
    kind === 'fullName' && isLoose
      ? !mostly(values, isName)
      : kind === 'phone'
        ? mostly(values, (one) => isYesOrNo(one) || one.includes('@'))
        : kind === 'class' && mostly(values, (one) => one.length > 1 && isYesOrNo(one));
  return isWrong ? 'unread' : kind;
}

/** Beside a student's name or birth date, one that names no owner is whoever filled in the form. */
function settleOwners(guess: Guess): void {
  const isStudents = ({ meaning, values }: Column): boolean =>
    meaning?.owner === 'student' && values.length > 0;
  for (const kinds of [NAME_KINDS, ['birthDate' as const]]) {
    const all = ofKind(guess.columns, ...kinds);
    const own = all.filter(isStudents);
    const [taken] = own;
    if (!taken) continue;
    const others = all.filter((column) => !isStudents(column));
    const lacksSurname = own.every(
      ({ kind, values }) => kind !== 'lastName' && !mostly(values, isSeveralWords),
    );
    for (const other of others)
      if (!(other.kind === 'lastName' && lacksSurname)) prefer(guess, taken, other);
  }
}

/** A person has one of each of these. A plain header beats a loose one, and values beat none. */
function settleRepeats(guess: Guess): void {
  const rank = ({ meaning, values }: Column): number =>
    values.length === 0 ? 2 : meaning?.isLoose ? 1 : 0;
  for (const kind of [
    'fullName',
    'firstName',
    'lastName',
    'suffix',
    'birthDate',
    'birthDay',
    'birthMonth',
    'birthYear',
    'id',
  ] as const) {
    const [taken, ...others] = ofKind(guess.columns, kind).sort((a, b) => rank(a) - rank(b));
    if (!taken) continue;
    for (const other of others) {
      if (/apellido/i.test(other.header)) continue;
      if (kind === 'id' || rank(other) > rank(taken)) other.kind = 'unread';
      else prefer(guess, taken, other);
    }
  }
}

/** "Name" is the whole name, the first name or the surname, by what stands beside it. */
function settleNameParts(guess: Guess): void {
  const [full, first, middle, last] = NAME_KINDS.map((kind) => ofKind(guess.columns, kind)[0]);
  if (last?.meaning?.isLoose && mostly(last.values, (one) => HOUSEHOLD.test(one))) {
    last.kind = 'unread';
    if (!full) ask(guess, last);
  } else if (full && first) {
    const size = (columns: Column[]): number =>
      columns.flatMap(({ values }) => values).join(' ').length;
    if (!contains(guess, full, first)) {
      if (last) return prefer(guess, first, full);
      full.kind = 'lastName';
      ask(guess, full);
    } else if (size(ofKind(guess.columns, 'firstName', 'middleName', 'lastName')) > size([full])) {
      full.kind = 'unread';
    }
  } else if (full && last && !contains(guess, full, last)) {
    full.kind = 'firstName';
    if (last.meaning?.isLoose && mostly(full.values, isSeveralWords)) ask(guess, last);
  } else if (full && last?.meaning?.isLoose) {
    last.kind = 'unread';
  } else if (middle && !first && !full) {
    middle.kind = 'firstName';
  } else if (middle && full && !last && !contains(guess, full, middle)) {
    ask(guess, middle);
  }
}

function settleLooseHeaders(guess: Guess): void {
  const { columns } = guess;
  const parts = ofKind(columns, 'birthDay', 'birthMonth', 'birthYear');
  const loose = parts.filter(({ meaning }) => meaning?.isLoose);
  if (parts.length < 3) for (const part of loose) part.kind = 'unread';
  else if (loose[2]) ask(guess, loose[0] ?? loose[2]);

  const classes = ofKind(columns, 'class');
  const taken = classes.find(({ meaning }) => !meaning?.isLoose) ?? classes[0];
  for (const column of classes.filter(({ meaning }) => meaning?.isLoose)) {
    if (column !== taken) column.kind = 'unread';
    else if (column.values.length > 0) ask(guess, column);
  }

  // A child who has no phone is reached through a parent's.
  if (!ofKind(columns, 'phone').some(({ values }) => values.length > 0)) {
    for (const column of columns)
      if (
        column.meaning?.kind === 'phone' &&
        !/teach|prof|emerg|spouse|c[oô]njuge/i.test(column.header) &&
        mostly(column.values, (one) => digitCount(one) > 4)
      )
        column.kind = 'phone';
  }
}

/** Columns whose header says nothing. They are taken only where no header gave the names. */
function readValues(guess: Guess): void {
  const { columns, known } = guess;
  const lacks = (...kinds: ColumnKind[]): boolean => ofKind(columns, ...kinds).length === 0;
  const open = (): Column[] =>
    ofKind(columns, 'unread').filter(
      ({ meaning, header }) => !meaning && !UNRELATED.test(fold(header)),
    );
  const isBlind = lacks('fullName', 'firstName');
  function offer(kind: ColumnKind, passes: (value: string) => boolean): void {
    const column = open().find(({ values }) => mostly(values, passes));
    if (column && isBlind) column.kind = kind;
    else if (column) ask(guess, column);
  }
  if (lacks('birthDate', 'birthYear')) offer('birthDate', isDate);
  if (lacks('phone')) offer('phone', isPhone);
  const filled = columns.filter(({ values }) =>
    values.some((value) => /\p{L}|\d{5}|\d\W\d/u.test(value)),
  );
  if (lacks('class') && filled.length > 1)
    offer('class', (value) => known.has(classKey(value)) || soundsLikeClass(value));

  const [one, two] = open().filter((column) => holdsNames(column) && (isBlind || isVaried(column)));
  if (!isBlind) {
    const names = ofKind(columns, ...NAME_KINDS);
    if (one && names.length === 1 && !names.some(({ values }) => mostly(values, isSeveralWords)))
      ask(guess, one);
    return;
  }
  const whole = open().find(
    (column) => holdsNames(column) && mostly(column.values, isSeveralWords),
  );
  if (one && !lacks('lastName')) one.kind = 'firstName';
  else if (one && two && !whole) [one.kind, two.kind] = ['firstName', 'lastName'];
  else if (one) (whole ?? one).kind = 'fullName';
  if (filled.length > 1 || columns.some(({ header }) => header))
    guess.questions.push(guess.say('file.askGuessed'));
}

/** Gives each column its kind, and returns what is doubtful, in words. */
export function guessKinds(
  columns: Column[],
  body: Row[],
  known: KnownClasses,
  say: Say,
): string[] {
  const guess: Guess = { columns, rows: body.slice(0, 200), known, say, questions: [] };
  for (const column of columns) column.kind = kindByHeader(column);
  settleOwners(guess);
  settleRepeats(guess);
  settleNameParts(guess);
  settleLooseHeaders(guess);
  readValues(guess);
  return guess.questions;
}
