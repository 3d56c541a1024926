import { ANSWER_LENGTH, type Test, type TestQuestion } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { failedWith } from '../../api/failure';
import { Screen } from '../../components/Screen';
import {
  Button,
  CheckRow,
  Field,
  Inline,
  Notice,
  ProgressBar,
  Stack,
  Txt,
} from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { useDrafts, type TestDraft } from '../../state/drafts';

/** One question to a page. Each answer goes to the phone's storage as it is given. */
export function QuestionPages({
  test: { id, title, questions },
  onSubmitted,
}: {
  test: Test;
  onSubmitted(): Promise<unknown>;
}): ReactElement | null {
  const t = useText();
  const send = useSend();
  const { drafts } = useAccount().session;
  const action = useAction({ quiet: true });
  const draftId = `test:${id}` as const;
  const given = useDrafts((state) => state.drafts[draftId]) ?? {};
  const isBlank = (question: TestQuestion): boolean =>
    given[question.id]?.choice === undefined && !given[question.id]?.text?.trim();
  const last = questions.length - 1;
  const [wanted, setPage] = useState(() =>
    questions.some(isBlank) ? questions.findIndex(isBlank) : last,
  );
  const page = Math.min(wanted, last);
  const question = questions[page];
  if (!question) return null;

  const answer = (reply: TestDraft[string]): void =>
    drafts.set(draftId, { ...given, [question.id]: reply });

  async function submit(): Promise<void> {
    const answers = questions.map(({ id: questionId }) => ({ questionId, ...given[questionId] }));
    // Where the first try was stored and its answer lost, the second is refused and the score is there.
    await send('submitTest', { params: { id }, body: { answers } }).catch((error: unknown) => {
      if (!failedWith(error, 'already_submitted')) throw error;
    });
    await onSubmitted();
    drafts.set(draftId, undefined);
  }

  const blanks = questions.filter(isBlank).length;
  const progress = t('test.questionOf', { number: page + 1, total: questions.length });
  const sure = {
    title: t('test.submitTitle'),
    message: t(blanks > 0 ? 'test.blanks' : 'test.submitText', { count: blanks }),
    action: t('test.submit'),
  };
  return (
    <Screen
      needsConnection={!action.error}
      title={title}
      subtitle={progress}
      pinned={<ProgressBar share={(page + 1) / questions.length} label={progress} />}
      dock={
        <>
          {!!action.error && <Notice mood="error" text={action.error} />}
          <Inline wrap>
            {page > 0 && <Button label={t('test.previous')} onPress={() => setPage(page - 1)} />}
            <Button
              grow
              kind="main"
              label={t(page < last ? 'test.next' : 'test.submit')}
              busy={action.busy}
              onPress={() => (page < last ? setPage(page + 1) : action.run(submit, sure))}
            />
          </Inline>
        </>
      }
    >
      <Txt kind="heading" role="heading" aria-level={2} aria-live="polite">
        {question.prompt}
      </Txt>
      <Txt kind="small">{t('test.worth', { count: question.points })}</Txt>
      {question.kind === 'text' ? (
        <Field
          key={question.id}
          multiline
          label={t('test.yourAnswer')}
          maxLength={ANSWER_LENGTH}
          value={given[question.id]?.text ?? ''}
          onChange={(text) => answer({ text })}
        />
      ) : (
        <Stack gap={8} role="radiogroup" aria-label={question.prompt}>
          {question.options.map((option, choice) => (
            <CheckRow
              key={choice}
              single
              title={option}
              checked={given[question.id]?.choice === choice}
              onPress={() => answer({ choice })}
            />
          ))}
        </Stack>
      )}
    </Screen>
  );
}
