import { SHEET_FIGURES, type Day, type SheetFigure, type SheetPlace } from '@sunday-school/core';
import type { ChangeOf } from './outbox/entries';
import { addedBy, withAdded, type SheetView } from './sheetView';

/*
 * What a user does to a sheet before saving, and the entries that come of it. Each edit takes the
 * revision that is on screen and gives the next draft, which is undefined once it holds nothing.
 */

export interface Newcomer {
  personId: string;
  fullName: string;
  /** The save creates the person. Otherwise they are in People already. */
  isNew: boolean;
}

/** Taps and typing on a sheet that are not saved yet. The numbers are as typed. */
export interface SheetDraft {
  marks: Record<string, boolean>;
  typed: Partial<Record<SheetFigure, string>>;
  /** The revision that was on screen at the latest edit. */
  baseRevision: number;
  /** By person id or figure: the revision on screen when it was last touched, where that is lower. */
  seen?: Record<string, number>;
  /** The epoch of those revisions. Missing before the first restore. */
  epoch?: string;
  /** They are enrolled by the save, so discarding the draft leaves no trace of them. */
  newcomers?: Newcomer[];
}

type Draft = SheetDraft | undefined;
type Content = Pick<SheetDraft, 'marks' | 'typed' | 'newcomers'>;

/** Undefined takes a tap back, which leaves the row as it is saved. A newcomer then goes with it. */
export type MarkChanges = Record<string, boolean | undefined>;

/** Of each subject, the revision at which the draft last touched it, where that is below `revision`. */
function seenBelow(draft: Draft, subjects: string[], revision: number): SheetDraft['seen'] {
  if (!draft) return undefined;
  const seen = subjects
    .map((subject): [string, number] => [subject, draft.seen?.[subject] ?? draft.baseRevision])
    .filter(([, at]) => at < revision);
  return seen.length > 0 ? Object.fromEntries(seen) : undefined;
}

function edited(draft: Draft, revision: number, touched: object, change: Partial<Content>): Draft {
  const { marks, typed, newcomers } = { marks: {}, typed: {}, ...draft, ...change };
  const subjects = [...Object.keys(marks), ...Object.keys(typed)];
  if (subjects.length === 0) return undefined;
  const staying = newcomers?.filter(({ personId }) => personId in marks);
  const untouched = subjects.filter((subject) => !(subject in touched));
  return {
    marks,
    typed,
    baseRevision: revision,
    seen: seenBelow(draft, untouched, revision),
    newcomers: staying?.length ? staying : undefined,
  };
}

export function withMarks(draft: Draft, changes: MarkChanges, revision: number): Draft {
  const marks = { ...draft?.marks };
  for (const [personId, present] of Object.entries(changes)) {
    if (present === undefined) delete marks[personId];
    else marks[personId] = present;
  }
  return edited(draft, revision, changes, { marks });
}

/** The changes that would undo these. */
export const undoOf = (draft: Draft, changes: MarkChanges): MarkChanges =>
  Object.fromEntries(Object.keys(changes).map((personId) => [personId, draft?.marks[personId]]));

export function withTyped(
  draft: Draft,
  figure: SheetFigure,
  text: string,
  revision: number,
): Draft {
  return edited(
    draft,
    revision,
    { [figure]: text },
    { typed: { ...draft?.typed, [figure]: text } },
  );
}

/** Marks someone present. One who was ever a student of the class is only marked; any other is a newcomer. */
export function withPerson(draft: Draft, person: Newcomer, view: SheetView): Draft {
  const { personId, fullName, isNew } = person;
  const mark = { [personId]: true };
  const isKnown = [...view.rows, ...view.others].some((one) => one.personId === personId);
  return edited(draft, view.revision, mark, {
    marks: { ...draft?.marks, ...mark },
    newcomers: [...(draft?.newcomers ?? []), ...(isKnown ? [] : [{ personId, fullName, isNew }])],
  });
}

/** The draft for another date or class, where its author has seen nothing yet. */
export const carriedOver = (draft: SheetDraft): SheetDraft => ({
  ...draft,
  baseRevision: 0,
  seen: undefined,
});

/** What is left of a draft once `saved` is in the queue: the edits that were made during the write. */
export function afterSaving(draft: Draft, saved: Draft): Draft {
  if (!draft || !saved) return draft;
  const changed = <T extends object>(now: T, before: T): T =>
    Object.fromEntries(
      Object.entries(now).filter(([key, value]) => value !== before[key as keyof T]),
    ) as T;
  return edited(
    draft,
    draft.baseRevision,
    {},
    {
      marks: changed(draft.marks, saved.marks),
      typed: changed(draft.typed, saved.typed),
      newcomers: draft.newcomers?.filter((one) => !saved.newcomers?.includes(one)),
    },
  );
}

function rollOf(view: SheetView, draft?: SheetDraft): ChangeOf<'sheet'>['roll'] {
  return withAdded(view, addedBy(draft, view)).rows.map(({ personId, fullName, present }) => ({
    personId,
    fullName,
    present: draft?.marks[personId] ?? present,
  }));
}

export interface SaveOptions {
  /** The draft's typed numbers, read. */
  figures?: Partial<Record<SheetFigure, number>>;
  /** Leaves the roll untaken, unless the draft marks someone. */
  figuresOnly?: boolean;
  /** The user has also looked at the sheet's notices. */
  reviewed?: boolean;
}

/** The change that saves a draft, or an untouched sheet. */
export function saveOf(
  draft: Draft,
  view: SheetView,
  date: Day,
  { figures, figuresOnly, reviewed }: SaveOptions = {},
): ChangeOf<'sheet'> {
  const marks = draft?.marks ?? {};
  const hasMarks = Object.keys(marks).length > 0;
  // Edits that were all made before the sheet went are for that sheet, and revive or follow it.
  const isGone = view.status === 'deleted' || view.status === 'moved';
  const baseRevision = draft && isGone ? draft.baseRevision : view.revision;
  const typed = SHEET_FIGURES.filter((figure) => figures?.[figure] !== undefined);
  return {
    kind: 'sheet',
    date,
    baseRevision,
    edits: { ...figures, marks },
    seen: seenBelow(draft, [...Object.keys(marks), ...typed], baseRevision),
    newcomers: draft?.newcomers,
    ...(figuresOnly && !hasMarks ? { figuresOnly } : { roll: rollOf(view, draft) }),
    ...(reviewed && { reviewed: view.revision }),
  };
}

/** The change that says that the user has looked at the notices on screen, and does nothing else. */
export const reviewOf = (view: SheetView, date: Day): ChangeOf<'sheet'> =>
  saveOf(undefined, view, date, { figuresOnly: true, reviewed: true });

/** The change that moves a saved sheet. `onto` joins it with one that the target has. */
export function moveOf(view: SheetView, date: Day, to: SheetPlace, onto = false): ChangeOf<'move'> {
  const roll = view.taken ? rollOf(view) : undefined;
  return { kind: 'move', date, baseRevision: view.revision, to, onto, roll };
}
