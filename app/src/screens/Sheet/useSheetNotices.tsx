import { useState, type ReactNode } from 'react';
import type { NoticeProps } from '../../components/UI';
import { useUnsavedNotices } from '../../components/UnsavedSheets';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../hooks/useText';
import { Disagreements } from './components/Disagreements';
import type { SheetInHand } from './useMarking';

/** What there is to know of a sheet, most pressing first, and the dialog that one of them has opened. */
export function useSheetNotices(sheet: SheetInHand): { notices: NoticeProps[]; dialog: ReactNode } {
  const t = useText();
  const go = useGo();
  const { classId, date, view } = sheet;
  const [open, setOpen] = useState<'disagreements'>();
  const onClose = (): void => setOpen(undefined);
  const toHistory = (): void => go.navigate('SheetHistory', { classId, date });
  const unsaved = useUnsavedNotices((id, day) => id === classId && day === date);
  const notices: (NoticeProps | false | undefined)[] = [
    view.disagreements.length > 0 && {
      mood: 'warning',
      icon: 'git-compare',
      text: t('sheet.disagreed', { count: view.disagreements.length }),
      onPress: () => setOpen('disagreements'),
    },
    view.status === 'deleted' && {
      mood: 'warning',
      text: t('sheet.wasDeleted'),
      onPress: toHistory,
    },
    view.status === 'unknown' && { mood: 'warning', text: t('sheet.noCopy') },
    ...unsaved,
  ];
  return {
    notices: notices.filter((notice) => !!notice),
    dialog: open === 'disagreements' && <Disagreements {...sheet} onClose={onClose} />,
  };
}
