import type { Day } from '@sunday-school/core';
import { useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sheetDraftId, useDrafts } from '../state/drafts';
import { addedBy, sharingWith, viewSheet, withAdded, type SheetView } from '../state/sheetView';
import { useOverlay, useRegister } from './useRegisters';
import type { Reading } from './useRead';
import { useStableParts } from './useStableParts';

export interface HeldSheet {
  /** Its rows include those whom the draft adds. Their marks, like every unsaved tap, are the draft's. */
  view: SheetView;
  /** The dates on which the class has a sheet, newest first. */
  recent: Day[];
}

/** A sheet from what the phone holds. A tap does not render its caller, and a row that stays is the same object. */
export function useSheet(classId: string, date: Day): Reading<HeldSheet> {
  const { data: register, error, refetch } = useRegister(classId, date);
  const overlay = useOverlay(register);
  const saved = useMemo(
    () => register && viewSheet(overlay, register, date),
    [overlay, register, date],
  );
  const added = useDrafts(
    useShallow(({ drafts }) => (saved ? addedBy(drafts[sheetDraftId(classId, date)], saved) : [])),
  );
  const last = useRef<SheetView>(undefined);
  const view = useMemo(
    () => (last.current = saved && sharingWith(last.current, withAdded(saved, added))),
    [saved, added],
  );
  const recent = useStableParts(useMemo(() => overlay.datesOf(classId), [overlay, classId]));
  return { data: useMemo(() => view && { view, recent }, [view, recent]), error, refetch };
}
