import type { Day, SheetFigure } from '@sunday-school/core';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useAccount } from '../../hooks/useAccount';
import { sheetDraftId, useDrafts, type SheetDraft, type SheetDraftId } from '../../state/drafts';
import type { RosterRow, SheetView } from '../../state/sheetView';
import {
  afterSaving,
  undoOf,
  withMarks,
  withPerson,
  withTyped,
  type MarkChanges,
  type Newcomer,
} from '../../state/sheetDraft';
import { afterPaint } from './afterPaint';

export type Undo = () => void;

export interface Marking {
  draftId: SheetDraftId;
  draft(): SheetDraft | undefined;
  isPresent(row: RosterRow): boolean;
  mark(changes: MarkChanges): Undo;
  /** Marks someone present who may not be on the sheet yet. */
  add(person: Newcomer): Undo;
  type(figure: SheetFigure, text: string): void;
  /** Drops what is in the queue by now. A tap made during the write stays for the next save. */
  settle(saved: SheetDraft | undefined): void;
  /** Drops the taps and typing on these people and figures. */
  forget(subjects: string[]): void;
  clear(): void;
}

/** The sheet that is on screen. */
export interface SheetInHand {
  classId: string;
  className: string;
  date: Day;
  view: SheetView;
  marking: Marking;
}

/**
 * Edits a sheet's draft. It never changes, and reads the draft only when called, so a tap renders
 * nothing but the parts that select what it changed.
 */
export function useMarking(classId: string, date: Day, view: SheetView): Marking {
  const { drafts } = useAccount().session;
  const shown = useRef(view);
  useLayoutEffect(() => void (shown.current = view));

  return useMemo(() => {
    const draftId = sheetDraftId(classId, date);
    const draft = (): SheetDraft | undefined => useDrafts.getState().drafts[draftId];
    const keep = (next: SheetDraft | undefined): void => drafts.set(draftId, next);
    const marked = (changes: MarkChanges): SheetDraft | undefined =>
      withMarks(draft(), changes, shown.current.revision);
    function step(changes: MarkChanges, next: SheetDraft | undefined): Undo {
      const before = draft();
      keep(next);
      return () => keep(marked(undoOf(before, changes)));
    }
    return {
      draftId,
      draft,
      isPresent: (row) => draft()?.marks[row.personId] ?? row.present,
      mark: (changes) => step(changes, marked(changes)),
      add: (person) =>
        step({ [person.personId]: true }, withPerson(draft(), person, shown.current)),
      type: (figure, text) => keep(withTyped(draft(), figure, text, shown.current.revision)),
      settle: (saved) => keep(afterSaving(draft(), saved)),
      forget(subjects) {
        const whole = draft();
        if (!whole) return;
        const part = <T extends object>(items: T): T =>
          Object.fromEntries(Object.entries(items).filter(([key]) => subjects.includes(key))) as T;
        const { marks, typed, baseRevision } = whole;
        keep(afterSaving(whole, { marks: part(marks), typed: part(typed), baseRevision }));
      },
      clear: () => keep(undefined),
    };
  }, [classId, date, drafts]);
}

/**
 * How many of these rows are present, unsaved taps included. It follows a single tap once the row is
 * drawn, and a change of many rows at once.
 */
export function usePresentCount({ draft }: Marking, rows: readonly RosterRow[]): number {
  const [, follow] = useState(draft);
  const count = countPresent(draft(), rows);
  useEffect(
    () =>
      useDrafts.subscribe(() => {
        if (Math.abs(countPresent(draft(), rows) - count) > 1) follow(draft());
        else afterPaint(() => follow(draft()));
      }),
    [draft, rows, count],
  );
  return count;
}

const countPresent = (draft: SheetDraft | undefined, rows: readonly RosterRow[]): number =>
  rows.reduce((count, row) => count + Number(draft?.marks[row.personId] ?? row.present), 0);

/** A row's unsaved mark. A row that is out of view follows a frame later, so that "All present" shows sooner. */
export function useDraftMark(
  draftId: SheetDraftId,
  personId: string,
  isInView: (personId: string) => boolean,
): boolean | undefined {
  const read = useCallback(
    () => useDrafts.getState().drafts[draftId]?.marks[personId],
    [draftId, personId],
  );
  const subscribe = useCallback(
    (redraw: () => void) =>
      useDrafts.subscribe((_, before) => {
        if (before.drafts[draftId]?.marks[personId] === read()) return;
        if (isInView(personId)) redraw();
        else afterPaint(redraw);
      }),
    [draftId, personId, isInView, read],
  );
  return useSyncExternalStore(subscribe, read);
}

export const useIsEdited = ({ draftId }: Marking): boolean =>
  useDrafts(({ drafts }) => !!drafts[draftId]);
