import type { ReactElement, ReactNode } from 'react';
import { useLeaveGuard, type Form } from '../hooks/useForm';
import { useText } from '../hooks/useText';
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

/** A form of a few fields, in a dialog. */
export function FormDialog<Values>({
  form,
  action,
  danger,
  ...dialog
}: Props<Values> & { title: string; danger?: boolean; onClose(): void }): ReactElement {
  const t = useText();
  return (
    <Dialog
      {...dialog}
      error={form.error}
      action={{ label: action ?? t('common.save'), danger, busy: form.busy, onPress: form.submit }}
    />
  );
}
