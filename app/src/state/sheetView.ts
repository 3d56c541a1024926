import {
  absenceStreak,
  fold,
  isOnRoll,
  SHEET_FIGURES,
  SHEETS_IN_REGISTER,
  type Day,
  type DaySheet,
  type Register,
  type SheetFigure,
  type SheetPlace,
  type Tally,
} from '@sunday-school/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isWaiting, type Entry } from './outbox/entries';
import {
  byName,
  isReview,
  type Notices,
  type Overlay,
  type RegisterStudent,
  type SheetCopy,
} from './overlay';
import { isRecent, knowsDate, type HeldRegister } from './registers';
import type { SheetDraft } from './sheetDraft';

/* A sheet as this phone knows it: the server's last copy, with the waiting entries laid over it. */

export type { RegisterStudent };

export interface RosterRow extends RegisterStudent {
  present: boolean;
  /** Their marks on the rolls before this one, oldest first. */
  earlier: boolean[];
  /** How many rolls in a row they missed before this one, however many that is. */
  absences: number;
  /** Their place among students of the same name, from 1; 0 where the name is theirs alone. */
  namesake: number;
}

/**
 * `waiting` and `synced` say where the latest save is; whether it took the roll is `taken`. `moved`
 * has `movedTo`. `unknown` is an old date of which this phone holds no copy.
 */
export type SheetStatus = 'untaken' | 'waiting' | 'synced' | 'deleted' | 'moved' | 'unknown';

export interface SheetView extends Record<SheetFigure, number>, Notices {
  status: SheetStatus;
  /** False until someone saves the roll, also where figures are saved. */
  taken: boolean;
  revision: number;
  rows: RosterRow[];
  /** The class's past and later students who are not on this roll. */
  others: RegisterStudent[];
  movedTo?: SheetPlace;
  lesson?: Register['lessons'][number];
}

/** Whether a save or a move of this sheet, or a move to it, waits to be sent. */
export const hasWaitingSave = (classId: string, date: Day, entries: Entry[]): boolean =>
  entries.filter(isWaiting).some(({ classId: id, change }) => {
    const isHere = id === classId && change.date === date;
    if (change.kind === 'sheet') return isHere && !isReview(change);
    return (
      change.kind === 'move' &&
      (isHere || (change.to.classId === classId && change.to.date === date))
    );
  });

function statusOf(copy: SheetCopy, isKnown: boolean): SheetStatus {
  if (copy.deleted) return copy.movedTo ? 'moved' : 'deleted';
  if (copy.saved) return copy.waiting ? 'waiting' : 'synced';
  return isKnown ? 'untaken' : 'unknown';
}

/** What counts of a sheet. One that is deleted reads as blank. */
function rollOf(copy: SheetCopy, date: Day): Pick<SheetCopy, 'edits' | 'takenAt'> & { date: Day } {
  return copy.saved ? { ...copy, date } : { date, takenAt: null, edits: { marks: {} } };
}

const counts = ({ personId, spans }: RegisterStudent, roll: ReturnType<typeof rollOf>): boolean =>
  isOnRoll(spans, roll, roll.edits.marks[personId]);

function numberNamesakes(rows: RosterRow[]): RosterRow[] {
  const names = rows.map(({ fullName }) => fold(fullName));
  return rows.map((row, index) => {
    const shared = names[index - 1] === names[index] || names[index + 1] === names[index];
    const namesake = shared ? index + 1 - names.indexOf(names[index] ?? '') : 0;
    return namesake === row.namesake ? row : { ...row, namesake };
  });
}

export function viewSheet(overlay: Overlay, register: HeldRegister, date: Day): SheetView {
  const { classId } = register;
  const copy = overlay.sheetAt(classId, date);
  const roll = rollOf(copy, date);
  // An old sheet that happens to be held says nothing of the weeks around it.
  const earlierRolls = overlay
    .datesOf(classId)
    .filter((day) => day < date && isRecent(register, day))
    .reverse()
    .map((day) => rollOf(overlay.sheetAt(classId, day), day))
    .filter(({ takenAt }) => takenAt !== null);

  const rows: RosterRow[] = [];
  const others: RegisterStudent[] = [];
  for (const student of overlay.studentsOf(classId)) {
    if (!counts(student, roll)) {
      others.push(student);
      continue;
    }
    const { personId, absencesBefore = 0 } = student;
    const earlier = earlierRolls
      .filter((one) => counts(student, one))
      .map(({ edits }) => !!edits.marks[personId]);
    const runsOn = isRecent(register, date) && !earlier.includes(true);
    rows.push({
      ...student,
      present: !!roll.edits.marks[personId],
      earlier: earlier.slice(-SHEETS_IN_REGISTER),
      absences: absenceStreak(earlier) + (runsOn ? absencesBefore : 0),
      namesake: 0,
    });
  }

  const figures = SHEET_FIGURES.map((figure) => [figure, roll.edits[figure] ?? 0]);
  return {
    ...(Object.fromEntries(figures) as Record<SheetFigure, number>),
    ...copy.notices,
    status: statusOf(copy, knowsDate(register, date)),
    taken: roll.takenAt !== null,
    revision: copy.revision,
    rows: numberNamesakes(rows),
    others,
    movedTo: copy.movedTo,
    lesson: register.lessons.find((lesson) => lesson.date === date),
  };
}

/** What a saved sheet adds to a report. */
export function countedSheet(overlay: Overlay, classId: string, date: Day): DaySheet | undefined {
  const copy = overlay.sheetAt(classId, date);
  if (!copy.saved) return undefined;
  const roll = rollOf(copy, date);
  const { marks, visitors = 0, bibles = 0, offeringCents = 0 } = roll.edits;
  const figures = { visitors, bibles, offeringCents };
  if (roll.takenAt === null) return { ...figures, roll: null };
  const ids = overlay
    .studentsOf(classId)
    .filter((one) => counts(one, roll))
    .map(({ personId }) => personId);
  return {
    ...figures,
    roll: { present: ids.filter((id) => marks[id]), absent: ids.filter((id) => !marks[id]) },
  };
}

export interface SheetSummary extends Tally, Pick<SheetView, 'status' | 'taken'> {
  /** It has a disagreement, a revival or look-alikes for the user to look at. */
  flagged: boolean;
}

/** What a list shows of a sheet. A roll that is not taken expects nobody. */
export function summariseSheet(overlay: Overlay, register: HeldRegister, date: Day): SheetSummary {
  const copy = overlay.sheetAt(register.classId, date);
  const roll = countedSheet(overlay, register.classId, date)?.roll;
  const { present = [], absent = [] } = roll ?? {};
  const { disagreements, revived, lookAlikes } = copy.notices;
  return {
    status: statusOf(copy, knowsDate(register, date)),
    taken: !!roll,
    flagged: revived || disagreements.length + lookAlikes.length > 0,
    present: present.length,
    expected: present.length + absent.length,
  };
}

export type Added = Pick<RegisterStudent, 'personId' | 'fullName'> & Partial<RegisterStudent>;

/** Those whom a draft puts on a sheet: its newcomers, and past or later students whom it marks. */
export function addedBy(draft: SheetDraft | undefined, view: SheetView): Added[] {
  if (!draft) return [];
  const guests = view.others.filter(({ personId }) => draft.marks[personId] !== undefined);
  const isListed = (id: string): boolean =>
    [view.rows, guests].some((people) => people.some(({ personId }) => personId === id));
  return [...guests, ...(draft.newcomers ?? []).filter(({ personId }) => !isListed(personId))];
}

/** The view with a row for each of them. Their marks stay the draft's, as everyone's do. */
export function withAdded(view: SheetView, added: readonly Added[]): SheetView {
  if (added.length === 0) return view;
  const rows = added.map(({ personId, fullName, birthDate = null, spans = [] }): RosterRow => ({
    ...{ personId, fullName, birthDate, spans },
    ...{ present: false, earlier: [], absences: 0, namesake: 0 },
  }));
  return { ...view, rows: numberNamesakes(byName([...view.rows, ...rows])) };
}

/** The same view, in which each part and each row that has not changed is the object that it was. */
export function sharingWith(before: SheetView | undefined, view: SheetView): SheetView {
  if (!before) return view;
  const old = new Map(before.rows.map((row) => [row.personId, row]));
  const rows = view.rows.map((row) => replaceEqualDeep(old.get(row.personId), row));
  const isSame = rows.length === old.size && rows.every((row, at) => row === before.rows[at]);
  const shared = replaceEqualDeep(before, { ...view, rows: before.rows });
  return isSame ? shared : { ...shared, rows };
}
