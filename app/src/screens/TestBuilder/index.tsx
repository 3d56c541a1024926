import { DAY, hasKey, LIMITS, testForm, type Test } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import {
  chosenClasses,
  ClassesField,
  classIdsOf,
  flashCopies,
} from '../../components/classes/ClassesField';
import { FormScreen } from '../../components/page/FormScreen';
import { LoadedScreen } from '../../components/page/Loaded';
import { Button, Field, Inline, Notice, useIsPainted } from '../../components/UI';
import { MomentField } from '../../components/UI/DateField';
import { useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import type { ScreenProps } from '../../types/routes';
import { fromWallTime } from '../../utils/dates';
import { toWallTime } from '../../utils/schoolRegion';
import { QuestionEditor } from './QuestionEditor';
import { blankQuestion, mergeQuestions, showQuestions, toValues } from './questions';

const WEEK = 7 * DAY;

const schema = testForm.safeExtend({ classes: chosenClasses });

interface Props {
  title: string;
  classId: string;
  existing?: Test;
  /** The test that a new one is copied from. */
  original?: Test;
}

function Builder({ title, classId, existing, original }: Props): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const stillAhead = original && Date.parse(original.closesAt) > trueNow() ? original : undefined;
  const form = useRecordForm({
    schema,
    record: existing,
    draft: `test:${original?.id ?? classId}`,
    valuesOf: (stored?: Test) => ({
      title: (stored ?? original)?.title ?? '',
      classes: stored ? classIdsOf(stored) : original ? [] : [classId],
      opensAt: toWallTime((stored ?? stillAhead)?.opensAt ?? trueNow()),
      closesAt: toWallTime((stored ?? stillAhead)?.closesAt ?? trueNow() + WEEK),
      questions: (stored ?? original)?.questions.map(toValues) ?? [],
    }),
    prepare: (values) => ({
      ...values,
      opensAt: fromWallTime(values.opensAt),
      closesAt: fromWallTime(values.closesAt),
      questions: values.questions.map((one) => ({ ...one, points: Number(one.points) })),
    }),
    merge: { questions: mergeQuestions },
    create: ({ classes, ...body }) => send('createTest', { body: { ...body, ...classes } }),
    update: existing && ((id, body) => send('updateTest', { params: { id }, body })),
    onSaved(saved) {
      if (existing) return navigation.goBack();
      flashCopies(saved);
      navigation.replace('TestResults', { testId: saved.id });
    },
  });
  const questions = form.field('questions');
  questions.describe?.(t('test.questions'), showQuestions);
  const drawn = useIsPainted() ? Infinity : 1;
  // A submission that comes in meanwhile must not take away the means to undo what it forbids.
  const [frozen] = useState(!!existing?.submissionCount);
  const reopens =
    existing?.status === 'published' &&
    Date.parse(existing.closesAt) < trueNow() &&
    Date.parse(fromWallTime(form.values.closesAt)) > trueNow();
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={existing?.className}
      action={existing ? undefined : t('test.saveDraft')}
    >
      <Field label={t('common.title')} icon="document-text-outline" {...form.field('title')} />
      {!existing && <ClassesField from={classId} {...form.field('classes')} />}
      {!!existing?.draftCopies?.length && <Notice text={t('test.editsOneCopy')} />}
      <MomentField label={t('test.opens')} {...form.field('opensAt')} />
      <MomentField label={t('test.closes')} {...form.field('closesAt')} />
      {reopens && hasKey(existing.questions) && <Notice mood="warning" text={t('test.keyShown')} />}
      {frozen && <Notice icon="lock-closed" text={t('test.frozen')} />}
      {questions.value.slice(0, drawn).map(({ id }, index) => (
        <QuestionEditor
          key={id}
          form={form}
          index={index}
          frozen={frozen}
          onRemove={() => questions.onChange(questions.value.filter((one) => one.id !== id))}
        />
      ))}
      {!frozen && questions.value.length < LIMITS.questionsPerTest && (
        <Inline wrap>
          {(['choice', 'text'] as const).map((kind) => (
            <Button
              key={kind}
              grow
              icon="add"
              label={t(`test.${kind}`)}
              onPress={() => questions.onChange([...questions.value, blankQuestion(kind)])}
            />
          ))}
        </Inline>
      )}
    </FormScreen>
  );
}

export function TestBuilderScreen({ route: { params } }: ScreenProps<'TestBuilder'>): ReactElement {
  const { classId, testId, copyOf } = params;
  const id = testId ?? copyOf ?? '';
  const title = useText()(testId ? 'test.edit' : copyOf ? 'test.copy' : 'test.add');
  const reading = useRead('getTest', { params: { id }, query: { as: 'staff' } }, { enabled: !!id });
  if (!id) return <Builder title={title} classId={classId} />;
  return (
    <LoadedScreen title={title} reading={reading}>
      {(test) => (
        <Builder
          title={title}
          classId={classId}
          {...(testId ? { existing: test } : { original: test })}
        />
      )}
    </LoadedScreen>
  );
}
