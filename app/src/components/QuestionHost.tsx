import type { ReactElement } from 'react';
import { useConfirmation } from '../state/prompts';
import { Dialog, Txt } from './UI';

/** Shows what `confirm` asks. */
export function QuestionHost(): ReactElement | null {
  const open = useConfirmation((state) => state.open);
  if (!open) return null;
  const { title, message, action, danger, answer } = open;
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      action={action ? { label: action, danger, onPress: () => answer(true) } : undefined}
    >
      {!!message && <Txt>{message}</Txt>}
    </Dialog>
  );
}
