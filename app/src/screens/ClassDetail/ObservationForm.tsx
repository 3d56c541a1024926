import { LIMITS, observationForm } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { DateField, Field, SelectField } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useClass, useStudentsOn } from '../../hooks/useClasses';
import { useForm } from '../../hooks/useForm';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { showAge, showNumber } from '../../utils/wording';

export function ObservationFormScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'ObservationForm'>): ReactElement {
  const t = useText();
  const go = useGo();
  const { session, today } = useAccount();
  const className = useClass(classId).data?.name ?? '';
  const students = useStudentsOn(classId, today).data ?? [];
  const form = useForm({
    schema: observationForm,
    draft: `observation:${classId}`,
    initial: { date: today, text: '', personId: '' },
    onSubmit: ({ personId = null, ...written }) =>
      session.outbox
        .add({ classId, className, change: { kind: 'observation', personId, ...written } })
        .then(go.goBack),
  });
  return (
    <FormScreen form={form} title={t('class.observe')} subtitle={className}>
      <Field
        multiline
        label={t('sync.observation')}
        hint={`${showNumber(form.values.text.length)} / ${showNumber(LIMITS.observationLength)}`}
        {...form.field('text')}
      />
      <SelectField
        optional
        label={t('class.about')}
        icon="person-outline"
        placeholder={t('class.wholeClass')}
        options={students.map(({ personId, fullName, birthDate }) => ({
          id: personId,
          name: fullName,
          detail: showAge(birthDate, today),
        }))}
        {...form.field('personId')}
      />
      <DateField label={t('common.date')} {...form.field('date')} />
    </FormScreen>
  );
}
