import { observationForm, optional, type Absentee } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../components/page/FormScreen';
import { Field } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';

const schema = z.object({ text: optional(observationForm.shape.text) });

interface Props {
  absentee: Absentee;
  /** The class that the list is narrowed to, if any. */
  classId: string;
  onClose(): void;
}

export function ContactDialog({ absentee, classId, onClose }: Props): ReactElement {
  const t = useText();
  const { session, today } = useAccount();
  const { personId, fullName, classes } = absentee;
  const { id, name } = classes.find((one) => one.id === classId) ?? classes[0]!;
  const form = useForm({
    schema,
    initial: { text: '' },
    onSubmit: ({ text }) =>
      session.outbox
        .add({
          classId: id,
          className: name,
          change: {
            kind: 'observation',
            contact: true,
            personId,
            date: today,
            text: text ?? t('absent.plainNote'),
          },
        })
        .then(onClose),
  });
  return (
    <FormDialog form={form} title={t('absent.noteFor', { name: fullName })} onClose={onClose}>
      <Field
        multiline
        label={t('absent.noteText')}
        hint={t('absent.noteHint', { name })}
        {...form.field('text')}
      />
    </FormDialog>
  );
}
