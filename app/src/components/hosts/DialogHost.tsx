import type { ReactElement } from 'react';
import { useConfirmation } from '../../state/prompts';
import { DialogStack } from './DialogStack';
import { Button, Dialog, Txt } from '../UI';

/** Shows what `confirm` asks. */
function Question(): ReactElement | null {
  const { open, asked } = useConfirmation();
  if (!open) return null;
  const { title, message, action, keep, alternative, danger, answer } = open;
  return (
    <Dialog
      key={asked}
      title={title}
      closeLabel={keep}
      onClose={() => answer(false)}
      action={action ? { label: action, danger, onPress: () => answer(true) } : undefined}
    >
      {!!message && <Txt selectable>{message}</Txt>}
      {alternative && (
        <Button
          label={alternative.label}
          onPress={() => {
            alternative.onPress();
            answer(false);
          }}
        />
      )}
    </Dialog>
  );
}

/** Shows every dialog of the app. Render it once. */
export function DialogHost(): ReactElement {
  return (
    <>
      <Question />
      <DialogStack />
    </>
  );
}
