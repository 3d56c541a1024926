import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. Without one, the dialog only informs. */
  action?: string;
  /** The label of the button that does not, where "Cancel" could be misread. */
  keep?: string;
  /** A third way. It answers no, once `onPress` has run. */
  alternative?: { label: string; onPress(): void };
  danger?: boolean;
}

export const useConfirmation = create<{
  open?: Confirmation & { answer(yes: boolean): void };
  /** How many have been asked, which tells one question from the next. */
  asked: number;
}>(() => ({ asked: 0 }));

/** Asks in the app's own dialog, which also works on the web. */
export function confirm(question: Confirmation): Promise<boolean> {
  useConfirmation.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useConfirmation.setState({ open: undefined });
      resolve(yes);
    };
    useConfirmation.setState(({ asked }) => ({ open: { ...question, answer }, asked: asked + 1 }));
  });
}

export interface Flash {
  tone?: 'success' | 'primary';
  detail?: string;
  onPress?(): void;
  stays?: boolean;
}

export function flash(
  text: string,
  { tone = 'success', detail, onPress, stays }: Flash = {},
): void {
  Toast.show({
    type: 'flash',
    text1: text,
    text2: detail,
    props: { tone, onPress },
    autoHide: !stays,
    visibilityTime: tone === 'success' ? 2_500 : 6_000,
  });
}
