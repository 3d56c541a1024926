import type { ReactElement, ReactNode } from 'react';
import { useLeaveGuard, type Form } from '../hooks/useForm';
import { useText } from '../hooks/useText';
import { confirm } from '../state/prompts';
import { Screen, type ScreenFrame } from './Screen';
import { Button, Dialog, Notice } from './UI';

interface Props<Values> {
  form: Form<Values>;
  /** The main button's label. */
  action?: string;
  children: ReactNode;
}

export function FormScreen<Values>({
  form,
  action,
  children,
  ...frame
}: Props<Values> & ScreenFrame): ReactElement {
  const t = useText();
  useLeaveGuard(form);
  return (
    <Screen
      {...frame}
      dock={
        <>
          {!!form.error && <Notice mood="error" text={form.error} />}
          <Button
            kind="main"
            label={action ?? t('common.save')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}

/** A form of a few fields, in a dialog. Closing it with something typed asks first. */
export function FormDialog<Values>({
  form,
  action,
  danger,
  onClose,
  ...dialog
}: Props<Values> & { title: string; danger?: boolean; onClose(): void }): ReactElement {
  const t = useText();
  async function leave(): Promise<void> {
    const question = { title: t('common.discardTitle'), action: t('common.discard'), danger: true };
    if (await confirm(question)) onClose();
  }
  return (
    <Dialog
      {...dialog}
      onClose={form.dirty ? () => void leave() : onClose}
      error={form.error}
      action={{ label: action ?? t('common.save'), danger, busy: form.busy, onPress: form.submit }}
    />
  );
}
