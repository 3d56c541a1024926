import { holds, STAFF, type Day } from '@sunday-school/core';
import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts, type SheetDraftId } from '../state/drafts';
import { classesQuery } from '../state/registers';
import { AccountContext } from './useAccount';

export interface UnsavedSheet {
  id: SheetDraftId;
  classId: string;
  date: Day;
  className?: string;
  /** Its class is not the user's, so it cannot be opened. */
  isStranded: boolean;
}

export const sheetDraftIds = ({ drafts } = useDrafts.getState()): SheetDraftId[] =>
  (Object.keys(drafts) as SheetDraftId[]).filter((id) => id.startsWith('sheet:') && drafts[id]);

/** The sheets with unsaved taps. */
export function useSheetDrafts(): UnsavedSheet[] {
  const membership = useContext(AccountContext)?.me?.membership;
  const takesRolls = membership?.status === 'active' && holds(membership.role, STAFF);
  const ids = useDrafts(useShallow(sheetDraftIds));
  const classes = useQuery({ ...classesQuery, enabled: takesRolls && ids.length > 0 }).data;
  return ids.map((id) => {
    const [, classId = '', date = ''] = id.split(':');
    const className = takesRolls ? classes?.find((one) => one.id === classId)?.name : undefined;
    return { id, classId, date, className, isStranded: !takesRolls || (!!classes && !className) };
  });
}
