import { holds, STAFF, type Day } from '@sunday-school/core';
import { useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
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

/** The names of the classes whose rolls the user may take. Undefined until they are known. */
function useOwnClassNames(): Map<string, string> | undefined {
  const membership = useContext(AccountContext)?.me?.membership;
  const takesRolls = membership?.status === 'active' && holds(membership.role, STAFF);
  const classes = useQuery({ ...classesQuery, enabled: false }).data;
  return useMemo(
    () => (takesRolls ? classes && new Map(classes.map(({ id, name }) => [id, name])) : new Map()),
    [takesRolls, classes],
  );
}

function sheetOf(id: SheetDraftId, names: Map<string, string> | undefined): UnsavedSheet {
  const [, classId = '', date = ''] = id.split(':');
  return {
    id,
    classId,
    date,
    className: names?.get(classId),
    isStranded: names?.has(classId) === false,
  };
}

/** The sheets with unsaved taps that are `wanted`. A tap on any other does not render the caller. */
export function useSheetDrafts(
  wanted: (sheet: UnsavedSheet) => boolean = () => true,
): UnsavedSheet[] {
  const names = useOwnClassNames();
  const ids = useDrafts(
    useShallow((state) => sheetDraftIds(state).filter((id) => wanted(sheetOf(id, names)))),
  );
  return ids.map((id) => sheetOf(id, names));
}
