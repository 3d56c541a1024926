import { enrollmentDates, type Enrollment } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../../components/FormScreen';
import { Button, DateField, Inline, Txt } from '../../../components/UI';
import { useSend } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';
import { useGo } from '../../../hooks/useGo';
import { useText } from '../../../hooks/useText';

export function EnrolmentDialog({
  enrolment,
  onClose,
}: {
  enrolment: Enrollment;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const { id, personId, fullName, since, until } = enrolment;
  const form = useForm({
    schema: enrollmentDates,
    initial: { since: since ?? '', until: until ?? '', mistake: false },
    onSubmit: (body): Promise<void> =>
      (form.values.mistake
        ? send('deleteEnrollment', { params: { id } })
        : send('updateEnrollment', { params: { id }, body })
      ).then(onClose),
  });
  const mistake = form.field('mistake');
  return (
    <FormDialog
      form={form}
      title={fullName}
      onClose={onClose}
      danger={mistake.value}
      action={mistake.value ? t('class.takeBack') : undefined}
    >
      {mistake.value ? (
        <Txt>{t('class.takeBackText')}</Txt>
      ) : (
        <>
          <DateField
            optional
            label={t('class.firstDay')}
            hint={t('class.firstDayHint')}
            {...form.field('since')}
          />
          <DateField
            optional
            label={t('class.lastDay')}
            hint={t('class.lastDayHint')}
            {...form.field('until')}
          />
          <Inline wrap>
            <Button
              grow
              label={t('class.openPerson')}
              onPress={() => (onClose(), go.navigate('Person', { personId }))}
            />
            <Button
              grow
              danger
              label={t('class.byMistake')}
              onPress={() => mistake.onChange(true)}
            />
          </Inline>
        </>
      )}
    </FormDialog>
  );
}
