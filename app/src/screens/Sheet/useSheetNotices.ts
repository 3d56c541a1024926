import type { NoticeProps } from '../../components/UI';
import { useUnsavedNotices } from '../../components/sheets/UnsavedSheets';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { showPlace } from '../../utils/sheetValues';
import { nameIn } from './components/Review';
import { useLessonNotice } from './useLessonNotice';
import type { SheetInHand } from './useMarking';

/** What there is to know of a sheet, most pressing first. */
export function useSheetNotices(sheet: SheetInHand, onReview: () => void): NoticeProps[] {
  const t = useText();
  const navigation = useStackNavigation();
  const { classId, date, view } = sheet;
  const { status, movedTo, disagreements, lookAlikes, revived } = view;
  const unsaved = useUnsavedNotices(date, classId);
  const lesson = useLessonNotice(sheet);
  const review = { mood: 'warning', onPress: onReview } as const;
  const notices: (NoticeProps | false | undefined)[] = [
    disagreements.length > 0 && {
      ...review,
      icon: 'git-compare',
      text: t('sheet.disagreed', { count: disagreements.length }),
    },
    revived && { ...review, icon: 'arrow-undo', text: t('sheet.revived') },
    ...lookAlikes.map(({ intoPersonId }): NoticeProps => ({
      ...review,
      icon: 'git-merge',
      text: t('sheet.lookAlike', { name: nameIn(view, intoPersonId) }),
    })),
    movedTo && {
      mood: 'warning',
      icon: 'arrow-redo',
      text: t('sheet.wasMoved', { place: showPlace(movedTo) }),
      onPress: () => navigation.push('Sheet', { classId: movedTo.classId, date: movedTo.date }),
    },
    status === 'deleted' && {
      mood: 'warning',
      text: t('sheet.wasDeleted'),
      onPress: () => navigation.navigate('SheetHistory', { classId, date }),
    },
    status === 'unknown' && { mood: 'warning', text: t('sheet.noCopy') },
    ...unsaved,
    lesson,
  ];
  return notices.filter((notice) => !!notice);
}
