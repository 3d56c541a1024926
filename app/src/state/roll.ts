import {
  absenceStreak,
  compareKeys,
  fold,
  isOnRoster,
  layer,
  SHEETS_IN_REGISTER,
  type Day,
  type Disagreement,
  type Register,
  type Sheet,
  type SheetEdits,
  type SheetFigure,
} from '@sunday-school/core';
import { isWaiting, type Entry } from './outbox/entries';

/* A sheet as this phone knows it: the server's last copy, with the waiting entries laid over it. */

export type RegisterStudent = Register['students'][number];

export interface RosterRow extends RegisterStudent {
  present: boolean;
  /** Their marks on the sheets before this one, oldest first. */
  earlier: boolean[];
  absences: number;
  /** Their place among students of the same name, from 1; 0 where the name is theirs alone. */
  namesake: number;
}

/** `unknown` is an old date of which this phone holds no copy. */
export type SheetStatus = 'untaken' | 'waiting' | 'synced' | 'deleted' | 'unknown';

export interface SheetView extends Record<SheetFigure, number> {
  status: SheetStatus;
  revision: number;
  rows: RosterRow[];
  disagreements: Disagreement[];
}

interface Copy {
  revision: number;
  deleted: boolean;
  edits: SheetEdits;
}

function copyIn({ students }: Register, sheet: Register['sheets'][number]): Copy {
  const marks = Object.fromEntries(sheet.present.map((index) => [students[index]?.personId, true]));
  return { ...sheet, edits: sheet.deleted ? { marks: {} } : { ...sheet, marks } };
}

function copyOf({ revision, deleted, session, students }: Sheet): Copy {
  const marks = Object.fromEntries(students.map(({ personId, present }) => [personId, present]));
  return { revision, deleted, edits: { ...session, marks } };
}

/** The register's students, with those who were added on this phone and wait to be sent. */
function studentsOf(register: Register, waiting: Entry[]): RegisterStudent[] {
  const students = new Map(register.students.map((student) => [student.personId, student]));
  for (const { change } of waiting) {
    if (change.kind !== 'student') continue;
    const { personId, fullName, date: since } = change;
    const known = students.get(personId) ?? { personId, fullName, birthDate: null, spans: [] };
    students.set(personId, { ...known, spans: [...known.spans, { since, until: null }] });
  }
  const all = [...students.values()];
  return all.length === register.students.length
    ? all
    : all.sort((a, b) => compareKeys(fold(a.fullName), fold(b.fullName)));
}

const waitingIn = (classId: string, entries: Entry[]): Entry[] =>
  entries.filter((entry) => entry.classId === classId && isWaiting(entry));

const editsOn = (date: Day, waiting: Entry[]): SheetEdits[] =>
  waiting.flatMap(({ change }) =>
    change.kind === 'sheet' && change.date === date ? [change.edits] : [],
  );

export const hasWaitingSave = (classId: string, date: Day, entries: Entry[]): boolean =>
  editsOn(date, waitingIn(classId, entries)).length > 0;

/** The dates on which a class has a sheet, here or on the server, newest first. */
export function sheetDates(register: Register, entries: Entry[]): Day[] {
  const stored = register.sheets.filter(({ deleted }) => !deleted).map(({ date }) => date);
  const queued = waitingIn(register.classId, entries).flatMap(({ change }) =>
    change.kind === 'sheet' ? [change.date] : [],
  );
  return [...new Set([...stored, ...queued])].sort().reverse();
}

export const knowsDate = ({ completeFrom }: Register, date: Day): boolean =>
  completeFrom === null || date >= completeFrom;

export function viewSheet(
  register: Register,
  date: Day,
  fetched: Sheet | undefined,
  entries: Entry[],
): SheetView {
  const waiting = waitingIn(register.classId, entries);
  const stored = new Map(register.sheets.map((sheet) => [sheet.date, copyIn(register, sheet)]));
  const fresh =
    fetched && fetched.revision >= (stored.get(date)?.revision ?? 0) ? fetched : undefined;
  if (fresh) stored.set(date, copyOf(fresh));
  const asOf = (day: Day): SheetEdits =>
    layer(stored.get(day)?.edits ?? { marks: {} }, ...editsOn(day, waiting));

  const { marks, visitors = 0, bibles = 0, offeringCents = 0 } = asOf(date);
  // An old sheet that happens to be held says nothing of the weeks around it.
  const earlierDays = sheetDates(register, entries).filter(
    (day) => day < date && knowsDate(register, day),
  );
  const earlierSheets = earlierDays
    .slice(0, SHEETS_IN_REGISTER)
    .reverse()
    .map((day) => ({ day, marks: asOf(day).marks }));
  const roster = studentsOf(register, waiting).filter(({ personId, spans }) =>
    isOnRoster(spans, date, !!marks[personId]),
  );
  const names = roster.map(({ fullName }) => fold(fullName));
  const rows = roster.map((student, index): RosterRow => {
    const { personId, spans } = student;
    const earlier = earlierSheets
      .filter((sheet) => isOnRoster(spans, sheet.day, !!sheet.marks[personId]))
      .map((sheet) => !!sheet.marks[personId]);
    const shared = names[index - 1] === names[index] || names[index + 1] === names[index];
    const namesake = shared ? index + 1 - names.indexOf(names[index] ?? '') : 0;
    return {
      ...student,
      present: !!marks[personId],
      earlier,
      absences: absenceStreak(earlier),
      namesake,
    };
  });

  const copy = stored.get(date);
  const revision = copy?.revision ?? 0;
  let status: SheetStatus = copy || knowsDate(register, date) ? 'untaken' : 'unknown';
  if (revision > 0) status = copy?.deleted ? 'deleted' : 'synced';
  if (editsOn(date, waiting).length > 0) status = 'waiting';
  return {
    status,
    revision,
    rows,
    visitors,
    bibles,
    offeringCents,
    disagreements: fresh?.disagreements ?? [],
  };
}
