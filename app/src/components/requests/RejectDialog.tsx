import { rejectForm } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';
import { FormDialog } from '../page/FormScreen';
import { Button, Field } from '../UI';

interface Props {
  title: string;
  onReject(reason: string): Promise<unknown>;
  onClose(): void;
}

export function RejectDialog({ title, onReject, onClose }: Props): ReactElement {
  const t = useText();
  const form = useForm({
    schema: rejectForm,
    initial: { reason: '' },
    onSubmit: ({ reason }) => onReject(reason).then(onClose),
  });
  const reason = form.field('reason');
  return (
    <FormDialog danger form={form} title={title} action={t('member.reject')} onClose={onClose}>
      <Field multiline label={t('member.reason')} hint={t('member.reasonHint')} {...reason} />
      {!reason.value && (
        <Button
          label={t('member.usualReason')}
          onPress={() => reason.onChange(t('member.usualReason'))}
        />
      )}
    </FormDialog>
  );
}
