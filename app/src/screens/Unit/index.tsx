import {
  LESSON_STATUSES,
  lessonForm,
  ownTitleOf,
  wordLesson,
  type Lesson,
  type Unit,
} from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '../../components/page/FormScreen';
import { byId, List } from '../../components/page/List';
import { LoadedScreen } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { Badge, Chips, Field, IconButton, ItemCard } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { UnitProgress } from '../../components/classes/UnitProgress';
import { useAction, useSend } from '../../hooks/useAction';
import { useRuns } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { readingOf, useRead } from '../../hooks/useRead';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';

const LOOKS = {
  planned: { icon: 'ellipse-outline', mood: 'primary' },
  done: { icon: 'checkmark', mood: 'success' },
  skipped: { icon: 'play-skip-forward', mood: 'warning' },
} as const;

function LessonDialog({ lesson, onClose }: { lesson: Lesson; onClose(): void }): ReactElement {
  const t = useText();
  const send = useSend();
  const form = useRecordForm({
    schema: lessonForm,
    record: lesson,
    valuesOf: (stored: Lesson = lesson) => ({
      title: ownTitleOf(stored),
      date: stored.date,
      status: stored.status,
    }),
    update: (id, body) => send('updateLesson', { params: { id }, body }),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('term.lesson', { number: lesson.index })} onClose={onClose}>
      <Chips
        label={t('unit.status')}
        options={LESSON_STATUSES.map((value) => ({ value, label: t(`unit.${value}`) }))}
        {...form.field('status')}
      />
      <Field label={t('common.title')} icon="book-outline" {...form.field('title')} />
      <DateField label={t('common.date')} {...form.field('date')} />
    </FormDialog>
  );
}

function UnitPage({ unit }: { unit: Unit }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { run } = useAction();
  const edits = useRuns(unit.classId);
  const [editing, setEditing] = useState<Lesson>();
  const { id, classId } = unit;
  const question = {
    title: t('unit.deleteTitle'),
    message: t('common.cannotUndo'),
    action: t('common.delete'),
    danger: true,
  };
  return (
    <Screen
      list
      title={t('unit.one')}
      subtitle={unit.className}
      actions={
        edits && (
          <>
            <IconButton
              icon="trash-outline"
              tone="quiet"
              label={t('common.delete')}
              onPress={() =>
                run(() => send('deleteUnit', { params: { id } }).then(navigation.goBack), question)
              }
            />
            <IconButton
              icon="copy-outline"
              label={t('unit.copy')}
              onPress={() => navigation.navigate('UnitForm', { classId, copyOf: id })}
            />
            <IconButton
              icon="create-outline"
              label={t('unit.edit')}
              onPress={() => navigation.navigate('UnitForm', { classId, unitId: id })}
            />
          </>
        )
      }
    >
      <List
        reading={readingOf(unit.lessons)}
        keyOf={byId}
        header={<UnitProgress unit={unit} />}
        renderItem={({ item: lesson }) => (
          <ItemCard
            lead={<Badge {...LOOKS[lesson.status]} />}
            title={wordLesson(lesson, t)}
            detail={dotted(showDay(lesson.date, 'weekday'), t(`unit.${lesson.status}`))}
            onPress={edits ? () => setEditing(lesson) : undefined}
          />
        )}
      />
      {editing && <LessonDialog lesson={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

export function UnitScreen({ route: { params } }: ScreenProps<'Unit'>): ReactElement {
  const unit = useRead('getUnit', { params: { id: params.unitId } });
  return (
    <LoadedScreen title={useText()('unit.one')} reading={unit}>
      {(data) => <UnitPage unit={data} />}
    </LoadedScreen>
  );
}
