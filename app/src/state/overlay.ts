import {
  compareKeys,
  fold,
  layer,
  SHEET_FIGURES,
  takesRoll,
  type Day,
  type Disagreement,
  type LookAlike,
  type Register,
  type RosterSpan,
  type SheetEdits,
  type SheetPlace,
} from '@sunday-school/core';
import { isWaiting, predatesRestore, type ChangeOf, type Entry } from './outbox/entries';

/* The registers as they will be once the waiting entries are applied, as far as a phone can tell. */

export type RegisterStudent = Register['students'][number];

export interface Notices {
  disagreements: Disagreement[];
  revived: boolean;
  lookAlikes: LookAlike[];
}

interface Joining {
  personId: string;
  fullName: string;
  at: number;
}

export interface SheetCopy {
  /** The server's. Waiting entries do not raise it. */
  revision: number;
  /** Whether a save stands here, with or without a roll. */
  saved: boolean;
  deleted: boolean;
  movedTo?: SheetPlace;
  waiting: boolean;
  takenAt: number | null;
  /** Of a deleted sheet, what a save that revives it finds. */
  edits: SheetEdits;
  /** Those whom its waiting saves enrol. */
  newcomers: Joining[];
  notices: Notices;
}

export interface Overlay {
  sheetAt(classId: string, date: Day): SheetCopy;
  /** The dates on which a class has a sheet, here or on the server, newest first. */
  datesOf(classId: string): Day[];
  /** A class's students by name, with those who wait to be enrolled. */
  studentsOf(classId: string): RegisterStudent[];
}

const NO_NOTICES: Notices = { disagreements: [], revived: false, lookAlikes: [] };

const blank = (revision = 0): SheetCopy => ({
  revision,
  saved: false,
  deleted: false,
  waiting: false,
  takenAt: null,
  edits: { marks: {} },
  newcomers: [],
  notices: NO_NOTICES,
});

function storedCopy(register: Register | undefined, date: Day): SheetCopy {
  const sheet = register?.sheets.find((one) => one.date === date);
  if (!register || !sheet) return blank();
  const { revision, deleted, movedTo, takenAt } = sheet;
  const { disagreements = [], revived = false, lookAlikes = [] } = sheet;
  const edits: SheetEdits = { marks: {} };
  for (const figure of SHEET_FIGURES) if (sheet[figure] > 0) edits[figure] = sheet[figure];
  for (const at of sheet.absent) edits.marks[register.students[at]?.personId ?? ''] = false;
  for (const at of sheet.present) edits.marks[register.students[at]?.personId ?? ''] = true;
  const notices = { disagreements, revived, lookAlikes };
  return { ...blank(revision), saved: !deleted, deleted, movedTo, takenAt, edits, notices };
}

const earliest = (a: number | null, b: number | null): number | null =>
  a === null || b === null ? (a ?? b) : Math.min(a, b);

const takes = ({ figuresOnly, edits, newcomers }: ChangeOf<'sheet'>): boolean =>
  takesRoll({ figuresOnly, newcomers, marks: Object.keys(edits.marks) });

/** A save that only says that its author has looked at the notices. */
export const isReview = (save: ChangeOf<'sheet'>): boolean =>
  save.reviewed !== undefined &&
  !takes(save) &&
  SHEET_FIGURES.every((figure) => save.edits[figure] === undefined);

function noticesAfter({ notices, revision }: SheetCopy, save: ChangeOf<'sheet'>): Notices {
  if (save.reviewed !== undefined && save.reviewed >= revision) return NO_NOTICES;
  const isSettled = ({ field, personId }: Disagreement): boolean => {
    const subject = personId ?? field;
    const value = field === 'present' ? save.edits.marks[subject] : save.edits[field];
    return value !== undefined && (save.seen?.[subject] ?? save.baseRevision) >= revision;
  };
  return { ...notices, disagreements: notices.disagreements.filter((one) => !isSettled(one)) };
}

function afterSave(before: SheetCopy, save: ChangeOf<'sheet'>, at: number): SheetCopy {
  return {
    revision: before.revision,
    saved: true,
    deleted: false,
    waiting: true,
    takenAt: earliest(before.takenAt, takes(save) ? at : null),
    edits: layer(before.edits, save.edits),
    newcomers: [...before.newcomers, ...(save.newcomers ?? []).map((one) => ({ ...one, at }))],
    notices: noticesAfter(before, save),
  };
}

export const byName = <T extends { fullName: string }>(people: T[]): T[] =>
  people
    .map((person) => ({ person, key: fold(person.fullName) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ person }) => person);

/** A sheet that was moved on and on is followed this far. */
const MOST_HOPS = 8;

/** Revisions from before a restore say nothing of today's. */
const unseen = (save: ChangeOf<'sheet'>): ChangeOf<'sheet'> => ({
  ...save,
  baseRevision: 0,
  seen: undefined,
  reviewed: save.reviewed && 0,
});

/**
 * `clockError` is how far this phone's clock, which dated the entries, is ahead of the server's.
 * `epoch` is that of the registers.
 */
export function layOver(
  registerOf: (classId: string) => Register | undefined,
  entries: readonly Entry[],
  clockError = 0,
  epoch = '',
): Overlay {
  const classes = new Map<
    string,
    { sheets: Map<Day, SheetCopy>; added: (Joining & { since: Day })[] }
  >();

  function classAt(classId: string): NonNullable<ReturnType<typeof classes.get>> {
    const known = classes.get(classId) ?? { sheets: new Map(), added: [] };
    classes.set(classId, known);
    return known;
  }

  const put = (classId: string, date: Day, copy: SheetCopy): SheetCopy => {
    classAt(classId).sheets.set(date, copy);
    return copy;
  };
  const sheetAt = (classId: string, date: Day): SheetCopy =>
    classAt(classId).sheets.get(date) ?? put(classId, date, storedCopy(registerOf(classId), date));

  function save(classId: string, date: Day, change: ChangeOf<'sheet'>, at: number, hops = 0): void {
    const before = sheetAt(classId, date);
    // A waiting entry that took the sheet away is this phone's own, and so was seen.
    const sawItGo = hops === 0 && (before.waiting || change.baseRevision >= before.revision);
    if (isReview(change)) put(classId, date, { ...before, notices: noticesAfter(before, change) });
    else if (before.movedTo && !sawItGo && hops < MOST_HOPS)
      save(before.movedTo.classId, before.movedTo.date, change, at, hops + 1);
    else {
      const base = before.deleted && sawItGo ? blank(before.revision) : before;
      put(classId, date, afterSave(base, change, at));
    }
  }

  function move(classId: string, { date, to }: ChangeOf<'move'>): void {
    const source = sheetAt(classId, date);
    // It may have been applied already, with only its answer lost.
    if (source.deleted || (classId === to.classId && date === to.date)) return;
    const there = sheetAt(to.classId, to.date);
    const target = there.deleted ? blank(there.revision) : there;
    put(classId, date, { ...blank(source.revision), deleted: true, movedTo: to, waiting: true });
    put(to.classId, to.date, {
      ...target,
      saved: true,
      waiting: true,
      takenAt: earliest(source.takenAt, target.takenAt),
      edits: layer(target.edits, source.edits),
      newcomers: [...target.newcomers, ...source.newcomers],
    });
  }

  function apply(entry: Entry): void {
    const { classId, change, updatedAt } = entry;
    const at = Date.parse(updatedAt) - clockError;
    switch (change.kind) {
      case 'sheet':
        return save(
          classId,
          change.date,
          predatesRestore(entry, epoch) ? unseen(change) : change,
          at,
        );
      case 'move':
        return move(classId, change);
      case 'student':
        return void classAt(classId).added.push({ ...change, since: change.date, at });
      case 'observation':
      case 'observationEdit':
      case 'redo':
        return;
      default:
        return change satisfies never;
    }
  }
  entries.filter(isWaiting).forEach(apply);

  return {
    sheetAt,
    datesOf(classId) {
      const saved = new Map(
        registerOf(classId)?.sheets.map(({ date, deleted }) => [date, !deleted]),
      );
      for (const [date, copy] of classAt(classId).sheets) saved.set(date, copy.saved);
      return [...saved.keys()]
        .filter((date) => saved.get(date))
        .sort()
        .reverse();
    },
    studentsOf(classId) {
      const stored = registerOf(classId)?.students ?? [];
      const { sheets, added } = classAt(classId);
      const joining = [
        ...added,
        ...[...sheets].flatMap(([since, { newcomers }]) =>
          newcomers.map((one) => ({ ...one, since })),
        ),
      ];
      if (joining.length === 0) return stored;
      const students = new Map(stored.map((student) => [student.personId, student]));
      for (const { personId, fullName, since, at } of joining) {
        const known = students.get(personId) ?? { personId, fullName, birthDate: null, spans: [] };
        const span: RosterSpan = { since, until: null, begunAt: at };
        students.set(personId, { ...known, spans: [...known.spans, span] });
      }
      return byName([...students.values()]);
    },
  };
}
