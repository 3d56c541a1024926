import { DAY, hasKey, LIMITS, testForm, type Test } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { LoadedScreen } from '../../components/page/Loaded';
import { Button, Field, Inline, Notice } from '../../components/UI';
import { MomentField } from '../../components/UI/DateField';
import { useSend } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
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

function Builder({ classId, existing }: { classId: string; existing?: Test }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const form = useRecordForm({
    schema: testForm,
    record: existing,
    draft: `test:${classId}`,
    valuesOf: (stored?: Test) => ({
      title: stored?.title ?? '',
      opensAt: toWallTime(stored?.opensAt ?? trueNow()),
      closesAt: toWallTime(stored?.closesAt ?? trueNow() + WEEK),
      questions: stored?.questions.map(toValues) ?? [],
    }),
    prepare: (values) => ({
      ...values,
      classId,
      opensAt: fromWallTime(values.opensAt),
      closesAt: fromWallTime(values.closesAt),
      questions: values.questions.map((one) => ({ ...one, points: Number(one.points) })),
    }),
    merge: { questions: mergeQuestions },
    create: (body) => send('createTest', { body }),
    update: (id, body) => send('updateTest', { params: { id }, body }),
    onSaved: ({ id }) =>
      existing ? navigation.goBack() : navigation.replace('TestResults', { testId: id }),
  });
  const questions = form.field('questions');
  questions.describe?.(t('test.questions'), showQuestions);
  // A submission that comes in meanwhile must not take away the means to undo what it forbids.
  const [frozen] = useState(!!existing?.submissionCount);
  const reopens =
    existing?.status === 'published' &&
    Date.parse(existing.closesAt) < trueNow() &&
    Date.parse(fromWallTime(form.values.closesAt)) > trueNow();
  return (
    <FormScreen
      form={form}
      title={t(existing ? 'test.edit' : 'test.add')}
      subtitle={useClass(classId).data?.name}
      action={existing ? undefined : t('test.saveDraft')}
    >
      <Field label={t('common.title')} icon="document-text-outline" {...form.field('title')} />
      <MomentField label={t('test.opens')} {...form.field('opensAt')} />
      <MomentField label={t('test.closes')} {...form.field('closesAt')} />
      {reopens && hasKey(existing.questions) && <Notice mood="warning" text={t('test.keyShown')} />}
      {frozen && <Notice icon="lock-closed" text={t('test.frozen')} />}
      {questions.value.map(({ id }, index) => (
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

export function TestBuilderScreen({
  route: {
    params: { classId, testId: id = '' },
  },
}: ScreenProps<'TestBuilder'>): ReactElement {
  const t = useText();
  const existing = useRead(
    'getTest',
    { params: { id }, query: { as: 'staff' } },
    { enabled: !!id },
  );
  if (!id) return <Builder classId={classId} />;
  return (
    <LoadedScreen title={t('test.edit')} reading={existing}>
      {(data) => <Builder classId={classId} existing={data} />}
    </LoadedScreen>
  );
}
