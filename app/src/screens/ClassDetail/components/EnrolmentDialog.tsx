import { enrollmentDates, type Enrollment } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../../components/page/FormScreen';
import { Button } from '../../../components/UI';
import { DateField } from '../../../components/UI/DateField';
import { useAction, useSend } from '../../../hooks/useAction';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useText } from '../../../hooks/useText';
import { askBeforeRecount } from '../../../hooks/withConsent';

export function EnrolmentDialog({
  enrolment,
  onClose,
}: {
  enrolment: Enrollment;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const takingBack = useAction();
  const { id, fullName } = enrolment;
  const form = useRecordForm({
    schema: enrollmentDates,
    record: enrolment,
    valuesOf: ({ since, until }: Enrollment = enrolment) => ({
      since: since ?? '',
      until: until ?? '',
    }),
    update: (id, body) =>
      askBeforeRecount((askFirst) =>
        send('updateEnrollment', { params: { id }, body: { ...body, askFirst } }),
      ),
    onSaved: onClose,
  });
  const question = {
    title: fullName,
    message: t('class.takeBackText'),
    action: t('class.takeBack'),
    danger: true,
  };

  return (
    <FormDialog form={form} title={fullName} onClose={onClose}>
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
      <Button
        danger
        label={t('class.byMistake')}
        busy={takingBack.busy}
        onPress={() =>
          takingBack.run(
            () =>
              askBeforeRecount((askFirst) =>
                send('deleteEnrollment', { params: { id }, query: { askFirst: `${askFirst}` } }),
              ).then(onClose),
            question,
          )
        }
      />
    </FormDialog>
  );
}
