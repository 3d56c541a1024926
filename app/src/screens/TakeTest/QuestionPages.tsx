import { ANSWER_LENGTH, type Test } from '@sunday-school/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/page/Screen';
import { Button, CheckRow, Field, Inline, ProgressBar, Stack, Txt } from '../../components/UI';
import { focusOn } from '../../device/focus';
import { useAccount } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { useDrafts } from '../../state/drafts';
import type { ReadKey } from '../../state/reads';
import { isBlank, replyTo, type Given } from './replies';

/** Each page is drawn anew, from its top, so a screen reader is brought to its question. */
const takeFocus = (view: View | null): void => void (view && focusOn(view));

/** One question to a page. Each answer goes to the phone's storage as it is given. */
export function QuestionPages({ test }: { test: Test }): ReactElement | null {
  const { id, title, questions, edition } = test;
  const t = useText();
  const send = useSend();
  const client = useQueryClient();
  const { drafts } = useAccount().session;
  const action = useAction({ quiet: true });
  const draftId = `test:${id}` as const;
  const given = useDrafts((state) => state.drafts[draftId]) ?? {};
  const answers = questions.map((one) => replyTo(one, given));
  const last = questions.length - 1;
  const [shown, show] = useState(() => questions[answers.findIndex(isBlank)] ?? questions[last]);
  const setPage = (page: number): void => show(questions[page]);
  // The student stays on her question when the teacher removes or adds another.
  const found = questions.findIndex((one) => one.id === shown?.id);
  const page = found >= 0 ? found : Math.min(shown?.order ?? 0, last);
  const question = questions[page];
  if (!question) return null;

  const answer = (reply: Given): void => drafts.set(draftId, { ...given, [question.id]: reply });

  async function submit(): Promise<void> {
    const params = { id };
    const submission = await send('submitTest', { params, body: { answers, edition } });
    client.setQueryData(['getTest', { params, query: { as: 'student' } }] satisfies ReadKey, {
      ...test,
      submission,
    });
    drafts.set(draftId, undefined);
  }

  const blanks = answers.filter(isBlank).length;
  const progress = t('test.questionOf', { number: page + 1, total: questions.length });
  const sure = {
    title: t('test.submitTitle'),
    message: t(blanks > 0 ? 'test.blanks' : 'test.submitText', { count: blanks }),
    action: t('test.submit'),
  };
  return (
    <Screen
      key={question.id}
      needsConnection={!action.error}
      title={title}
      subtitle={progress}
      pinned={<ProgressBar share={(page + 1) / questions.length} label={progress} />}
      failure={action.error}
      dock={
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
      }
    >
      <View ref={takeFocus} tabIndex={-1} style={styles.prompt}>
        <Txt kind="heading" role="heading" aria-level={2}>
          {question.prompt}
        </Txt>
      </View>
      <Txt kind="small">{t('test.worth', { count: question.points })}</Txt>
      {question.kind === 'text' ? (
        <Field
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
              checked={answers[page]?.choice === choice}
              onPress={() => answer({ choice, among: question.options })}
            />
          ))}
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ prompt: { outlineWidth: 0, outlineStyle: 'solid' } });
