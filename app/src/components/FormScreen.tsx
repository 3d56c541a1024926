import { useState, type ReactElement, type ReactNode } from 'react';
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

/** A form of a few fields, in a dialog. Closing it with something typed asks first. */
export function FormDialog<Values>({
  form,
  action,
  danger,
  onClose,
  ...dialog
}: Props<Values> & { title: string; danger?: boolean; onClose(): void }): ReactElement {
  const t = useText();
  const [leaving, setLeaving] = useState(false);
  // The question takes this dialog's place, because iOS shows only one modal at a time.
  if (leaving) {
    return (
      <Dialog
        title={t('common.discardTitle')}
        onClose={() => setLeaving(false)}
        action={{ label: t('common.discard'), danger: true, onPress: onClose }}
      />
    );
  }
  return (
    <Dialog
      {...dialog}
      onClose={form.dirty ? () => setLeaving(true) : onClose}
      error={form.error}
      action={{ label: action ?? t('common.save'), danger, busy: form.busy, onPress: form.submit }}
    />
  );
}
