import { awardedPoints, type Submission, type TestQuestion } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../components/FormScreen';
import { Dialog, Field, Notice, Stack, Txt } from '../../components/UI';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';

export interface Handed {
  fullName: string;
  submission: Submission;
}

const schema = z.object({ points: z.record(z.string(), awardedPoints) });

/** A student's answers, with a field for the points of each text answer. */
export function MarkingDialog({
  fullName,
  submission,
  questions,
  onClose,
}: Handed & { questions: TestQuestion[]; onClose(): void }): ReactElement {
  const t = useText();
  const send = useSend();
  const replies = new Map(submission.answers?.map((reply) => [reply.questionId, reply]));
  const written = questions.filter(({ kind }) => kind === 'text');
  const form = useForm({
    schema,
    initial: {
      points: Object.fromEntries(
        written.map(({ id }) => [id, String(replies.get(id)?.awarded ?? '')]),
      ),
    },
    // A field that is left empty stays unmarked.
    prepare: ({ points }) => ({
      points: Object.fromEntries(
        Object.entries(points).flatMap(([id, text]) =>
          text.trim() ? [[id, Number(text.replace(',', '.'))]] : [],
        ),
      ),
    }),
    onSubmit: (body) =>
      send('markSubmission', { params: { id: submission.id }, body }).then(onClose),
  });

  const answers = questions.map(({ id, kind, prompt, options, correctIndex, points }) => {
    const { choice = -1, text } = replies.get(id) ?? {};
    const right = choice === correctIndex;
    return (
      <Stack key={id} gap={6}>
        <Txt kind="strong">{prompt}</Txt>
        {kind === 'choice' ? (
          <Notice
            mood={right ? 'success' : 'warning'}
            icon={right ? 'checkmark-circle' : 'close-circle'}
            text={t(right ? 'test.right' : 'test.wrong', {
              answer: options[choice] ?? t('test.noAnswer'),
            })}
          />
        ) : (
          <>
            <Txt selectable>{text || t('test.noAnswer')}</Txt>
            <Field
              label={t('test.pointsOutOf', { points })}
              inputMode="decimal"
              {...form.at<string>(`points.${id}`)}
            />
          </>
        )}
      </Stack>
    );
  });
  const dialog = { title: fullName, onClose };
  return written.length > 0 ? (
    <FormDialog {...dialog} form={form}>
      {answers}
    </FormDialog>
  ) : (
    <Dialog {...dialog}>{answers}</Dialog>
  );
}
