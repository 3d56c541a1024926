import { addDays, typedCount, unitForm, weekdayOf, type Unit } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { LoadedScreen } from '../../components/page/Loaded';
import { Field } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { withConsent } from '../../hooks/withConsent';
import type { ScreenProps } from '../../types/routes';

const schema = unitForm.extend({ lessonCount: typedCount(unitForm.shape.lessonCount) });
const QUARTER = 13;

function UnitForm({ classId, existing }: { classId: string; existing?: Unit }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { today } = useSchool();
  const comingSunday = addDays(today, (7 - weekdayOf(today)) % 7);
  const question = { title: t('unit.dropTitle'), action: t('common.delete'), danger: true };
  const form = useRecordForm({
    schema,
    record: existing,
    valuesOf: (stored?: Unit) => ({
      title: stored?.title ?? '',
      startDate: stored?.startDate ?? comingSunday,
      lessonCount: String(stored?.lessonCount ?? QUARTER),
    }),
    create: (body) => send('createUnit', { body: { ...body, classId } }),
    update: (id, body) =>
      withConsent('drops_done_lessons', question, (dropDoneLessons) =>
        send('updateUnit', { params: { id }, body: { ...body, dropDoneLessons } }),
      ),
    onSaved: ({ id }) =>
      existing ? navigation.goBack() : navigation.replace('Unit', { unitId: id }),
  });
  return (
    <FormScreen form={form} title={t(existing ? 'unit.edit' : 'unit.add')}>
      <Field label={t('common.title')} icon="book-outline" {...form.field('title')} />
      <DateField label={t('unit.startDate')} hint={t('unit.weekly')} {...form.field('startDate')} />
      <Field
        label={t('unit.lessonCount')}
        icon="list-outline"
        inputMode="numeric"
        {...form.field('lessonCount')}
      />
    </FormScreen>
  );
}

export function UnitFormScreen({
  route: {
    params: { classId, unitId: id = '' },
  },
}: ScreenProps<'UnitForm'>): ReactElement {
  const t = useText();
  const existing = useRead('getUnit', { params: { id } }, { enabled: !!id });
  if (!id) return <UnitForm classId={classId} />;
  return (
    <LoadedScreen title={t('unit.edit')} reading={existing}>
      {(data) => <UnitForm classId={classId} existing={data} />}
    </LoadedScreen>
  );
}
