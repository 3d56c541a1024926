import type { Day } from '@sunday-school/core';
import { useShallow } from 'zustand/react/shallow';
import { useClasses } from '../hooks/useClasses';
import { useGo } from '../hooks/useGo';
import { useText } from '../hooks/useText';
import { useDrafts } from '../state/drafts';
import { showDay } from '../utils/dates';
import type { NoticeProps } from './UI';

/** The sheets with unsaved taps. */
export function useUnsavedSheets(): { classId: string; date: Day }[] {
  const ids = useDrafts(
    useShallow(({ drafts }) =>
      Object.entries(drafts).flatMap(([id, draft]) =>
        draft && id.startsWith('sheet:') ? [id] : [],
      ),
    ),
  );
  return ids.map((id) => id.split(':')).map(([, classId = '', date = '']) => ({ classId, date }));
}

/** Leads back to the sheets that were left with unsaved taps, but for those that are in view. */
export function useUnsavedNotices(
  isInView: (classId: string, date: Day) => boolean,
): NoticeProps[] {
  const t = useText();
  const go = useGo();
  const classes = useClasses().data;
  return useUnsavedSheets().flatMap(({ classId, date }) => {
    const name = classes?.find(({ id }) => id === classId)?.name;
    if (!name || isInView(classId, date)) return [];
    return {
      mood: 'warning',
      text: t('sheet.unsavedElsewhere', { name, date: showDay(date, 'weekday') }),
      onPress: () => go.push('Sheet', { classId, date }),
    };
  });
}
