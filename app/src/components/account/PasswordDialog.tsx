import { passwordForm } from '@sunday-school/core';
import { useRef, type ReactElement } from 'react';
import { failedWith, Failure } from '../../api/failure';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { FormDialog } from '../page/FormScreen';
import { PasswordField, Txt } from '../UI';

export function PasswordDialog({ onClose }: { onClose(): void }): ReactElement {
  const t = useText();
  const send = useSend();
  /** New passwords whose answer never came, the latest first. Any may be the current one by now. */
  const unanswered = useRef<string[]>([]);

  async function change(
    newPassword: string,
    [currentPassword = '', ...others]: string[],
  ): Promise<void> {
    try {
      await send('changePassword', { body: { currentPassword, newPassword } });
    } catch (error) {
      if (failedWith(error, 'wrong_current_password') && others.length > 0)
        return change(newPassword, others);
      if (error instanceof Failure && error.kind !== 'refused')
        unanswered.current = [...new Set([newPassword, ...unanswered.current])];
      throw error;
    }
  }

  const form = useForm({
    schema: passwordForm,
    initial: { currentPassword: '', newPassword: '' },
    fieldOf: { wrong_current_password: 'currentPassword', same_password: 'newPassword' },
    async onSubmit({ currentPassword, newPassword }) {
      await change(newPassword, [currentPassword, ...unanswered.current]);
      flash(t('profile.passwordChanged'));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('profile.changePassword')} onClose={onClose}>
      <PasswordField label={t('profile.currentPassword')} {...form.field('currentPassword')} />
      <PasswordField
        isNew
        label={t('profile.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      <Txt kind="small">{t('profile.endsOthers')}</Txt>
    </FormDialog>
  );
}
