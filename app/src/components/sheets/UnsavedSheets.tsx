import type { Day } from '@sunday-school/core';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSheetDrafts } from '../../hooks/useSheetDrafts';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';
import type { NoticeProps } from '../UI';

/** Leads back to sheets with unsaved taps, but for those in view: one class's on a date, or all of that date. */
export function useUnsavedNotices(shownDate: Day, shownClassId?: string): NoticeProps[] {
  const t = useText();
  const navigation = useStackNavigation();
  const elsewhere = useSheetDrafts(
    ({ classId, date, className }) =>
      !!className && (date !== shownDate || classId !== (shownClassId ?? classId)),
  );
  return elsewhere.map(({ classId, date, className: name }) => ({
    mood: 'warning',
    text: t('sheet.unsavedElsewhere', { name, date: showDay(date, 'weekday') }),
    onPress: () => navigation.push('Sheet', { classId, date }),
  }));
}
