import {
  addDays,
  LIMITS,
  readLessonList,
  typedCount,
  typedLessonTitles,
  unitForm,
  weekdayOf,
  wordLesson,
  writeLessonList,
  type LessonTitle,
  type Unit,
} from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import {
  chosenClasses,
  ClassesField,
  classIdsOf,
  flashCopies,
} from '../../components/classes/ClassesField';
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

const QUARTER = 13;

interface Props {
  title: string;
  classId: string;
  existing?: Unit;
  /** The unit that a new one is copied from. */
  original?: Unit;
}

function UnitForm({ title, classId, existing, original }: Props): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { today } = useSchool();
  const comingSunday = addDays(today, (7 - weekdayOf(today)) % 7);
  // Until somebody gives a number of lessons, the list of titles says how many there are.
  const [givenCount, setGivenCount] = useState((existing ?? original)?.lessonCount ?? 0);
  const [firstCount] = useState(givenCount || QUARTER);
  const readTitles = (text: string): LessonTitle[] => readLessonList(text, firstCount);
  const question = { title: t('unit.dropTitle'), action: t('common.delete'), danger: true };
  const form = useRecordForm({
    schema: unitForm.extend({
      classes: chosenClasses,
      lessonTitles: typedLessonTitles(firstCount),
      lessonCount: typedCount(unitForm.shape.lessonCount),
    }),
    record: existing,
    valuesOf(stored?: Unit) {
      const unit = stored ?? original;
      return {
        title: unit?.title ?? '',
        classes: stored ? classIdsOf(stored) : original ? [] : [classId],
        startDate: unit?.startDate ?? comingSunday,
        lessonTitles: writeLessonList(unit?.lessonTitles ?? []),
        lessonCount: String(unit?.lessonCount ?? QUARTER),
      };
    },
    create: ({ classes, ...body }) =>
      send('createUnit', { body: { ...body, ...classes, datesFrom: original?.id } }),
    update:
      existing &&
      ((id, body) =>
        withConsent('drops_done_lessons', question, (dropDoneLessons) =>
          send('updateUnit', { params: { id }, body: { ...body, dropDoneLessons } }),
        )),
    onSaved(saved) {
      if (existing) return navigation.goBack();
      flashCopies(saved);
      navigation.replace('Unit', { unitId: saved.id });
    },
  });
  const [titles, count] = [form.field('lessonTitles'), form.field('lessonCount')];
  const preview = readTitles(titles.value)
    .slice(0, LIMITS.lessonsPerUnit)
    .map((lesson) => wordLesson(lesson, t));

  function typeTitles(text: string): void {
    const listed = Math.min(readTitles(text).at(-1)?.index ?? 0, LIMITS.lessonsPerUnit);
    count.onChange(String(Math.max(givenCount, listed) || QUARTER));
    titles.onChange(text);
  }

  function typeCount(text: string): void {
    count.onChange(text);
    setGivenCount(Number(text) || 0);
  }

  return (
    <FormScreen form={form} title={title}>
      <Field label={t('common.title')} icon="book-outline" {...form.field('title')} />
      {!existing && <ClassesField from={classId} {...form.field('classes')} />}
      <DateField
        label={t('unit.startDate')}
        hint={t(original ? 'unit.copiedDates' : 'unit.weekly')}
        {...form.field('startDate')}
      />
      <Field
        label={t('unit.lessonCount')}
        icon="list-outline"
        inputMode="numeric"
        {...count}
        onChange={typeCount}
      />
      <Field
        multiline
        numberOfLines={6}
        label={t('unit.titles')}
        hint={
          preview.length > 0 ? [t('unit.titlesRead'), ...preview].join('\n') : t('unit.titlesHint')
        }
        {...titles}
        onChange={typeTitles}
      />
    </FormScreen>
  );
}

export function UnitFormScreen({ route: { params } }: ScreenProps<'UnitForm'>): ReactElement {
  const { classId, unitId, copyOf } = params;
  const id = unitId ?? copyOf ?? '';
  const title = useText()(unitId ? 'unit.edit' : copyOf ? 'unit.copy' : 'unit.add');
  const reading = useRead('getUnit', { params: { id } }, { enabled: !!id });
  if (!id) return <UnitForm title={title} classId={classId} />;
  return (
    <LoadedScreen title={title} reading={reading}>
      {(unit) => (
        <UnitForm
          title={title}
          classId={classId}
          {...(unitId ? { existing: unit } : { original: unit })}
        />
      )}
    </LoadedScreen>
  );
}
