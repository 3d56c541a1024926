import type { Day } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useClasses } from '../hooks/useClasses';
import { useGo } from '../hooks/useGo';
import { useText } from '../hooks/useText';
import { useDrafts } from '../state/drafts';
import { showDay } from '../utils/dates';
import { Notice } from './UI';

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

/** Leads back to sheets of other dates that were left with unsaved taps. */
export function UnsavedSheets({ except }: { except: Day }): ReactElement[] {
  const t = useText();
  const go = useGo();
  const classes = useClasses().data;
  return useUnsavedSheets().flatMap(({ classId, date }) => {
    const name = classes?.find(({ id }) => id === classId)?.name;
    if (!name || date === except) return [];
    const text = t('sheet.unsavedElsewhere', { name, date: showDay(date, 'weekday') });
    return (
      <Notice
        key={classId + date}
        mood="warning"
        text={text}
        onPress={() => go.push('Sheet', { classId, date })}
      />
    );
  });
}
