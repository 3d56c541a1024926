import { DAY, LIMITS, testForm, type Test } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/Loaded';
import { Button, Field, Inline, MomentField, Notice } from '../../components/UI';
import { useSend } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
import { useForm } from '../../hooks/useForm';
import { useGo } from '../../hooks/useGo';
import { useNewId } from '../../hooks/useNewId';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import type { ScreenProps } from '../../types/routes';
import { fromWallTime, toWallTime } from '../../utils/dates';
import { blankQuestion, QuestionEditor, type QuestionValues } from './QuestionEditor';

const WEEK = 7 * DAY;

function Builder({ classId, existing }: { classId: string; existing?: Test }): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const newId = useNewId();
  const form = useForm({
    schema: testForm,
    initial: {
      title: existing?.title ?? '',
      opensAt: toWallTime(existing?.opensAt ?? trueNow()),
      closesAt: toWallTime(existing?.closesAt ?? trueNow() + WEEK),
      questions:
        existing?.questions.map((one): QuestionValues => ({
          ...one,
          correctIndex: one.correctIndex ?? -1,
          points: String(one.points),
        })) ?? [],
    },
    prepare: (values) => ({
      ...values,
      classId,
      opensAt: fromWallTime(values.opensAt),
      closesAt: fromWallTime(values.closesAt),
      questions: values.questions.map((one) => ({ ...one, points: Number(one.points) })),
    }),
    async onSubmit(body) {
      if (existing)
        return send('updateTest', { params: { id: existing.id }, body }).then(go.goBack);
      await send('createTest', { body: { ...body, id: newId } });
      go.replace('TestResults', { testId: newId });
    },
  });
  const questions = form.field('questions');
  const frozen = !!existing?.submissionCount;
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
      {frozen && <Notice icon="lock-closed" text={t('refusal.test_frozen')} />}
      {!frozen &&
        questions.value.map((_, index) => (
          <QuestionEditor
            key={index}
            form={form}
            index={index}
            onRemove={() =>
              questions.onChange(questions.value.filter((__, other) => other !== index))
            }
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
  const existing = useRead('getTest', { params: { id } }, { enabled: !!id });
  if (!id) return <Builder classId={classId} />;
  return (
    <LoadedScreen title={t('test.edit')} reading={existing}>
      {(data) => <Builder classId={classId} existing={data} />}
    </LoadedScreen>
  );
}
