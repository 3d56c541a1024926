import type { Day, SheetFigure } from '@sunday-school/core';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { sheetDraftId, useDrafts, type SheetDraft, type SheetDraftId } from '../../state/drafts';
import type { RosterRow, SheetView } from '../../state/roll';

/** Undefined takes a tap back, which leaves the row as it is saved. */
export type MarkChanges = Record<string, boolean | undefined>;

export interface Marking {
  draftId: SheetDraftId;
  draft(): SheetDraft | undefined;
  isPresent(row: RosterRow): boolean;
  /** Returns the changes that would undo these. */
  mark(changes: MarkChanges): MarkChanges;
  type(figure: SheetFigure, text: string): void;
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
export function useMarking(classId: string, date: Day, revision: number): Marking {
  const { drafts } = useAccount().session;
  const seen = useRef(revision);
  useLayoutEffect(() => void (seen.current = revision));

  return useMemo(() => {
    const draftId = sheetDraftId(classId, date);
    const draft = (): SheetDraft | undefined => useDrafts.getState().drafts[draftId];
    function edit({ marks, typed }: Pick<SheetDraft, 'marks' | 'typed'>): void {
      const empty = Object.keys({ ...marks, ...typed }).length === 0;
      drafts.set(draftId, empty ? undefined : { marks, typed, baseRevision: seen.current });
    }
    return {
      draftId,
      draft,
      isPresent: (row) => draft()?.marks[row.personId] ?? row.present,
      mark(changes) {
        const { marks: before = {}, typed = {} } = draft() ?? {};
        const marks = { ...before };
        for (const [personId, present] of Object.entries(changes)) {
          if (present === undefined) delete marks[personId];
          else marks[personId] = present;
        }
        edit({ marks, typed });
        return Object.fromEntries(
          Object.keys(changes).map((personId) => [personId, before[personId]]),
        );
      },
      type: (figure, text) =>
        edit({ marks: draft()?.marks ?? {}, typed: { ...draft()?.typed, [figure]: text } }),
      clear: () => drafts.set(draftId, undefined),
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
