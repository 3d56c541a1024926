import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeClosing } from '../device/page';
import { translate as t } from '../i18n';
import { confirm } from '../state/prompts';
import { useStackNavigation } from './useStackNavigation';

/** Typing or choices that leaving would lose. */
export interface UnsavedWork {
  dirty: boolean;
  /** Whether a save is under way or has worked, after which leaving loses nothing. */
  isHandedOver?(): boolean;
  /** A save got no answer, so it may be stored. */
  unconfirmed?: boolean;
  /** It is in a draft, which outlives the app. */
  isKept?: boolean;
  discard?(): void;
}

/** True where the user may leave: nothing would be lost, or they agreed to lose it. */
export async function mayLeave({ dirty, unconfirmed, discard }: UnsavedWork): Promise<boolean> {
  const agreed =
    !dirty ||
    (await confirm({
      title: t('common.discardTitle'),
      message: t(unconfirmed ? 'common.discardUnconfirmed' : 'common.discardText'),
      action: t('common.discard'),
      danger: true,
    }));
  if (agreed) discard?.();
  return agreed;
}

/** Asks before the screen is left, or the browser's page closed, with work that was not saved. */
export function useLeaveGuard(work: UnsavedWork): void {
  const navigation = useStackNavigation();
  const { dirty, isKept } = work;
  usePreventRemove(dirty, ({ data: { action } }) => {
    if (work.isHandedOver?.()) navigation.dispatch(action);
    else void mayLeave(work).then((yes) => yes && navigation.dispatch(action));
  });
  useEffect(() => (dirty && !isKept ? askBeforeClosing() : undefined), [dirty, isKept]);
}
