import type { ReactElement, ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { mayLeave, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../hooks/useText';
import { Screen, type ScreenFrame } from './Screen';
import { Button, Dialog, Notice } from '../UI';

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
      wide={false}
      refreshes={false}
      {...frame}
      failure={form.error}
      dock={
        <Button
          kind="main"
          label={action ?? t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {form.isRestored && <Notice icon="time" text={t('common.restored')} />}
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
  useLeaveGuard(form);
  return (
    <Dialog
      {...dialog}
      onClose={() => void mayLeave(form).then((yes) => yes && onClose())}
      error={form.error}
      action={{ label: action ?? t('common.save'), danger, busy: form.busy, onPress: form.submit }}
    />
  );
}
