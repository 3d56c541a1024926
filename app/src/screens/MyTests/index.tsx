import type { TestSummary } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { byId, List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { TestCard } from '../../components/classes/TestCard';
import { useAgenda } from '../../hooks/useAgenda';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

export function MyTestsScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { openTests } = useAgenda();
  // The tab's badge shows an opening at once, and the list must agree before its next fetch.
  const asOfNow = (test: TestSummary): TestSummary =>
    test.phase === 'upcoming' && openTests.some(({ id }) => id === test.id)
      ? { ...test, phase: 'open' }
      : test;
  return (
    <Screen list needsConnection title={t('test.title')}>
      <List
        reading={usePages('listTests', { query: { as: 'student' } })}
        keyOf={byId}
        empty={{
          icon: 'document-text',
          title: t('test.noneOfMine'),
          text: t('test.noneOfMineText'),
        }}
        renderItem={({ item }) => (
          <TestCard
            test={asOfNow(item)}
            onPress={() => navigation.navigate('TakeTest', { testId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
