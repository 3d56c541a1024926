import { markOf, marksIn, type Submission, type TestQuestion } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../components/page/FormScreen';
import { GivenAnswer } from '../../components/classes/GivenAnswer';
import { Button, Dialog, Field, Txt } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { showNumber } from '../../utils/wording';

export interface Handed {
  fullName: string;
  submission: Submission;
}

type Marks = ReturnType<typeof marksIn>;

/** An empty field is no mark. */
const readMark = (text = ''): number | null =>
  text.trim() ? Number(text.replace(',', '.')) : null;
const writeMark = (mark?: number | null): string =>
  typeof mark === 'number' ? showNumber(mark) : '';

/** A student's answers, each with a field for its points. */
export function MarkingDialog({
  fullName,
  submission: { id, answers },
  questions,
  onClose,
}: Handed & { questions: TestQuestion[]; onClose(): void }): ReactElement {
  const t = useText();
  const send = useSend();
  const voiding = useAction();
  const params = { id };
  const each = <T,>(value: (question: TestQuestion) => T): Record<string, T> =>
    Object.fromEntries(questions.map((question) => [question.id, value(question)]));
  const form = useRecordForm({
    schema: z.object(each(({ points }) => z.number().min(0).max(points).nullable())),
    record: marksIn(answers),
    valuesOf: (marks?: Marks) => each((question) => writeMark(marks?.[question.id])),
    prepare: (typed) => each((question) => readMark(typed[question.id])),
    update: (_, { was, ...points }) =>
      send('markSubmission', { params, body: { points: points as Marks, was } }),
    onSaved: onClose,
  });

  const sure = {
    title: t('test.voidTitle', { name: fullName }),
    message: t('test.voidText'),
    action: t('test.void'),
    danger: true,
  };
  const voidButton = (
    <Button
      danger
      kind="bare"
      icon="trash-outline"
      label={t('test.void')}
      busy={voiding.busy}
      onPress={() => voiding.run(() => send('voidSubmission', { params }).then(onClose), sure)}
    />
  );
  if (!answers) {
    return (
      <Dialog title={fullName} onClose={onClose}>
        <Txt>{t('refusal.answers_erased')}</Txt>
        {voidButton}
      </Dialog>
    );
  }
  return (
    <FormDialog title={fullName} form={form} onClose={onClose}>
      {questions.map((question, index) => {
        const reply = answers.find(({ questionId }) => questionId === question.id);
        const byKey = markOf(question, { choice: reply?.choice });
        const { describe, ...mark } = form.field(question.id);
        describe?.(t('test.question', { number: index + 1 }), String);
        return (
          <GivenAnswer key={question.id} question={question} reply={reply}>
            <Field
              label={t('test.pointsOutOf', { points: question.points })}
              hint={byKey === null ? undefined : t('test.markByKey', { points: byKey })}
              inputMode="decimal"
              {...mark}
            />
          </GivenAnswer>
        );
      })}
      {voidButton}
    </FormDialog>
  );
}
