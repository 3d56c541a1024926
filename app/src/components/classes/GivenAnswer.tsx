import type { TestQuestion } from '@sunday-school/core';
import type { ReactElement, ReactNode } from 'react';
import { useText } from '../../hooks/useText';
import { Notice, Stack, Txt } from '../UI';

/** A question with a submitted answer and, where its key is known, the correct option. */
export function GivenAnswer({
  question: { prompt, options, correctIndex },
  reply: { choice = -1, text } = {},
  children,
}: {
  question: TestQuestion;
  reply?: { choice?: number; text?: string };
  children?: ReactNode;
}): ReactElement {
  const t = useText();
  const answer = options[choice] || text || t('test.noAnswer');
  const key = options[correctIndex ?? -1];
  const right = choice === correctIndex;
  return (
    <Stack gap={6}>
      <Txt kind="strong">{prompt}</Txt>
      {key ? (
        <Notice
          mood={right ? 'success' : 'warning'}
          icon={right ? 'checkmark-circle' : 'close-circle'}
          text={choice < 0 ? answer : t(right ? 'test.right' : 'test.wrong', { answer })}
        />
      ) : (
        <Txt selectable>{answer}</Txt>
      )}
      {!!key && !right && <Txt kind="small">{t('test.correctIs', { answer: key })}</Txt>}
      {children}
    </Stack>
  );
}
