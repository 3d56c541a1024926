import type { Test } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { List } from '../../components/page/List';
import { LoadedScreen } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { showOutcome, TestCard } from '../../components/classes/TestCard';
import { Avatar, IconButton, ItemCard, SectionTitle } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages, useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { personTags } from '../../utils/namesakes';
import { dotted } from '../../utils/wording';
import { MarkingDialog, type Handed } from './MarkingDialog';
import { PublishCopiesButton } from './PublishCopiesButton';
import { StatusButton } from './StatusButton';

function Results({ test }: { test: Test }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const action = useAction();
  const [marking, setMarking] = useState<Handed>();
  const { id: testId, classId } = test;
  const params = { id: testId };
  const results = usePages('listTestResults', { params, query: {} });
  const tag = personTags(results.data);
  const question = {
    title: t('test.deleteTitle'),
    message: t('common.cannotUndo'),
    action: t('common.delete'),
    danger: true,
  };

  return (
    <Screen
      list
      needsConnection
      title={t('test.one')}
      actions={
        <>
          {!test.submissionCount && (
            <IconButton
              icon="trash-outline"
              tone="quiet"
              label={t('common.delete')}
              onPress={() =>
                action.run(() => send('deleteTest', { params }).then(navigation.goBack), question)
              }
            />
          )}
          <IconButton
            icon="copy-outline"
            label={t('test.copy')}
            onPress={() => navigation.navigate('TestBuilder', { classId, copyOf: testId })}
          />
          <IconButton
            icon="create-outline"
            label={t('test.edit')}
            onPress={() => navigation.navigate('TestBuilder', { classId, testId })}
          />
        </>
      }
      dock={
        <>
          <StatusButton test={test} />
          <PublishCopiesButton test={test} />
        </>
      }
    >
      <List
        reading={results}
        keyOf={({ personId }) => personId}
        rowHeight={115}
        header={
          <>
            <TestCard test={test} />
            <SectionTitle>{t('test.results')}</SectionTitle>
          </>
        }
        empty={{
          icon: 'people',
          title: t('class.noStudents'),
          action: {
            label: t('class.enrol'),
            onPress: () => navigation.navigate('Enrol', { classId }),
          },
        }}
        renderItem={({ item: { personId, fullName, submission } }) => (
          <ItemCard
            lead={<Avatar name={fullName} />}
            title={dotted(fullName, tag(personId))}
            detail={submission ? showOutcome(submission) : t('test.notSubmitted')}
            onPress={submission ? () => setMarking({ fullName, submission }) : undefined}
          />
        )}
      />
      {marking && (
        <MarkingDialog
          {...marking}
          questions={test.questions}
          onClose={() => setMarking(undefined)}
        />
      )}
    </Screen>
  );
}

export function TestResultsScreen({ route: { params } }: ScreenProps<'TestResults'>): ReactElement {
  const test = useRead('getTest', { params: { id: params.testId }, query: { as: 'staff' } });
  return (
    <LoadedScreen title={useText()('test.one')} reading={test}>
      {(data) => <Results test={data} />}
    </LoadedScreen>
  );
}
