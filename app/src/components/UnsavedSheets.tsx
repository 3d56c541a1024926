import type { Day } from '@sunday-school/core';
import { useShallow } from 'zustand/react/shallow';
import { useClasses } from '../hooks/useClasses';
import { useGo } from '../hooks/useGo';
import { useText } from '../hooks/useText';
import { sheetDraftId, useDrafts } from '../state/drafts';
import { showDay } from '../utils/dates';
import type { NoticeProps } from './UI';

/** The sheets with unsaved taps, but for those whose draft's id ends with `except`. */
export function useUnsavedSheets(except?: string): { classId: string; date: Day }[] {
  const ids = useDrafts(
    useShallow(({ drafts }) =>
      Object.entries(drafts).flatMap(([id, draft]) =>
        draft && id.startsWith('sheet:') && !(except && id.endsWith(except)) ? [id] : [],
      ),
    ),
  );
  return ids.map((id) => id.split(':')).map(([, classId = '', date = '']) => ({ classId, date }));
}

/** Leads back to sheets with unsaved taps, but for those in view: one class's on a date, or all of that date. */
export function useUnsavedNotices(shownDate: Day, shownClassId?: string): NoticeProps[] {
  const t = useText();
  const go = useGo();
  const classes = useClasses().data;
  const shown = shownClassId ? sheetDraftId(shownClassId, shownDate) : shownDate;
  return useUnsavedSheets(shown).flatMap(({ classId, date }) => {
    const name = classes?.find(({ id }) => id === classId)?.name;
    if (!name) return [];
    return {
      mood: 'warning',
      text: t('sheet.unsavedElsewhere', { name, date: showDay(date, 'weekday') }),
      onPress: () => go.push('Sheet', { classId, date }),
    };
  });
}
