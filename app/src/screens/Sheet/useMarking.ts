import type { Day, SheetFigure } from '@sunday-school/core';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { sheetDraftId, useDrafts, type SheetDraft, type SheetDraftId } from '../../state/drafts';
import type { RosterRow, SheetView } from '../../state/roll';
import {
  afterSaving,
  undoOf,
  withMarks,
  withPerson,
  withTyped,
  type MarkChanges,
  type Newcomer,
} from '../../state/sheetDraft';

export interface Marking {
  draftId: SheetDraftId;
  draft(): SheetDraft | undefined;
  isPresent(row: RosterRow): boolean;
  /** Returns the changes that would undo these. */
  mark(changes: MarkChanges): MarkChanges;
  /** Marks someone present who may not be on the sheet yet. Returns the changes that would undo it. */
  add(person: Newcomer): MarkChanges;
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
    return {
      draftId,
      draft,
      isPresent: (row) => draft()?.marks[row.personId] ?? row.present,
      mark(changes) {
        const undo = undoOf(draft(), changes);
        keep(withMarks(draft(), changes, shown.current.revision));
        return undo;
      },
      add(person) {
        const undo = undoOf(draft(), { [person.personId]: true });
        keep(withPerson(draft(), person, shown.current));
        return undo;
      },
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

/** How many of these rows are present, unsaved taps included. It follows a tap once the row is drawn. */
export function usePresentCount({ draft }: Marking, rows: readonly RosterRow[]): number {
  const [, follow] = useState(draft);
  useEffect(
    () => useDrafts.subscribe(() => requestAnimationFrame(() => setTimeout(() => follow(draft())))),
    [draft],
  );
  const marks = draft()?.marks;
  return rows.reduce((count, row) => count + Number(marks?.[row.personId] ?? row.present), 0);
}

export const useIsEdited = ({ draftId }: Marking): boolean =>
  useDrafts(({ drafts }) => !!drafts[draftId]);
