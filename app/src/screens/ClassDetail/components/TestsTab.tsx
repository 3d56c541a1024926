import type { SchoolClass } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { byId, List } from '../../../components/page/List';
import { TestCard } from '../../../components/classes/TestCard';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';

export function TestsTab({ of: { id: classId } }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  return (
    <List
      reading={usePages('listTests', { query: { classId } })}
      keyOf={byId}
      repeatsAction
      empty={{
        icon: 'document-text',
        title: t('test.none'),
        action: {
          label: t('test.add'),
          icon: 'add',
          onPress: () => navigation.navigate('TestBuilder', { classId }),
        },
      }}
      renderItem={({ item }) => (
        <TestCard
          test={item}
          onPress={() => navigation.navigate('TestResults', { testId: item.id })}
        />
      )}
    />
  );
}
