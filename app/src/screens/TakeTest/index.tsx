import type { Test } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { GivenAnswer } from '../../components/classes/GivenAnswer';
import { LoadedScreen } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { Card, EmptyState, type EmptyProps } from '../../components/UI';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { translate } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { showMoment } from '../../utils/dates';
import { KeyNotice } from './KeyNotice';
import { QuestionPages } from './QuestionPages';
import { Submitted } from './Submitted';

/** Why a test cannot be taken now, if it cannot. */
function obstacleTo({ phase, opensAt }: Test): EmptyProps | undefined {
  if (phase === 'closed')
    return { icon: 'lock-closed', mood: 'error', title: translate('refusal.test_closed') };
  if (phase === 'open') return undefined;
  return {
    icon: 'time',
    title: translate('refusal.test_not_open'),
    text: translate('test.opensOn', { time: showMoment(opensAt) }),
  };
}

export function TakeTestScreen({ route: { params } }: ScreenProps<'TakeTest'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const reading = useRead('getTest', { params: { id: params.testId }, query: { as: 'student' } });
  return (
    <LoadedScreen title={t('test.one')} reading={reading}>
      {(test) => {
        if (test.submission) return <Submitted test={test} submission={test.submission} />;
        const obstacle = obstacleTo(test);
        if (!obstacle) return <QuestionPages test={test} />;
        const keyed = test.questions.filter(({ correctIndex }) => correctIndex != null);
        return (
          <Screen title={test.title} subtitle={test.className}>
            <EmptyState
              {...obstacle}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
            <KeyNotice test={test} />
            {keyed.map((question) => (
              <Card key={question.id}>
                <GivenAnswer question={question} />
              </Card>
            ))}
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
