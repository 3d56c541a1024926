import { LIMITS, observationForm, problem, type Day } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Field, SelectField } from '../../../components/UI';
import { DateField } from '../../../components/UI/DateField';
import { useAccount } from '../../../hooks/useAccount';
import { useStudents, useStudentsOn } from '../../../hooks/useClasses';
import type { Form } from '../../../hooks/useForm';
import { useText } from '../../../hooks/useText';
import { personTags } from '../../../utils/namesakes';
import { dotted, showAge, showNumber } from '../../../utils/wording';

export const observationUpTo = (today: Day): typeof observationForm =>
  observationForm.extend({
    date: observationForm.shape.date.refine((date) => date <= today, problem('future')),
  });

interface Props {
  classId: string;
  form: Form<Record<'date' | 'text' | 'personId', string>>;
}

export function ObservationFields({ classId, form }: Props): ReactElement {
  const t = useText();
  const { today } = useAccount();
  const enrolled = new Set(useStudentsOn(classId, today).data?.map(({ personId }) => personId));
  const students = (useStudents(classId).data ?? []).filter(
    ({ personId }) => enrolled.has(personId) || personId === form.values.personId,
  );
  const tag = personTags(students);
  return (
    <>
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
          detail: dotted(tag(personId), showAge(birthDate, today)),
        }))}
        {...form.field('personId')}
      />
      <DateField label={t('common.date')} max={today} {...form.field('date')} />
    </>
  );
}
