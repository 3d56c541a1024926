import type { Submission, Test } from '@sunday-school/core';
import { useEffect, type ReactElement } from 'react';
import { GivenAnswer } from '../../components/classes/GivenAnswer';
import { Screen } from '../../components/page/Screen';
import { showOutcome } from '../../components/classes/TestCard';
import { Button, Card, EmptyState, Notice, Txt } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { useDrafts } from '../../state/drafts';
import { showNumber } from '../../utils/wording';
import { KeyNotice } from './KeyNotice';
import { replyTo, saysTheSame } from './replies';

type StoredReply = NonNullable<Submission['answers']>[number];

/** The score, and the answers that were stored. Those are a first try's, if its answer was lost. */
export function Submitted({
  test,
  submission,
}: {
  test: Test;
  submission: Submission;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { drafts } = useAccount().session;
  const { id, title, className, questions } = test;
  const draftId = `test:${id}` as const;
  const draft = useDrafts((state) => state.drafts[draftId]);
  const { answers, score } = submission;
  const stored = (questionId: string): StoredReply | undefined =>
    answers?.find((reply) => reply.questionId === questionId);
  const differs =
    !!draft &&
    !!answers &&
    questions.some((one) => !saysTheSame(replyTo(one, draft), stored(one.id)));
  useEffect(() => {
    if (draft && !differs) drafts.set(draftId, undefined);
  }, [draft, differs, drafts, draftId]);

  function leave(): void {
    drafts.set(draftId, undefined);
    navigation.goBack();
  }

  const outcome = showOutcome(submission);
  return (
    <Screen
      title={title}
      subtitle={className}
      dock={<Button kind="main" label={t('common.done')} onPress={leave} />}
    >
      {differs && <Notice mood="warning" text={t('test.changesNotStored')} />}
      <EmptyState
        icon="ribbon"
        mood="success"
        title={score === null ? outcome : t('test.score', { score: outcome })}
        text={answers && !differs ? t('test.thanks') : undefined}
      />
      {answers && <KeyNotice test={test} />}
      {answers &&
        questions.map((question) => {
          const reply = stored(question.id);
          return (
            <Card key={question.id}>
              <GivenAnswer question={question} reply={reply}>
                {reply?.awarded !== undefined && (
                  <Txt kind="small">
                    {t('test.awarded', {
                      awarded: showNumber(reply.awarded),
                      count: question.points,
                    })}
                  </Txt>
                )}
              </GivenAnswer>
            </Card>
          );
        })}
    </Screen>
  );
}
