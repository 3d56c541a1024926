import type { SchoolClass } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { byId, List } from '../../../components/page/List';
import { UnitProgress } from '../../../components/classes/UnitProgress';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';

export function UnitsTab({ of: { id: classId } }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  return (
    <List
      reading={usePages('listUnits', { query: { classId } })}
      keyOf={byId}
      repeatsAction
      empty={{
        icon: 'book',
        title: t('unit.none'),
        action: {
          label: t('unit.add'),
          icon: 'add',
          onPress: () => navigation.navigate('UnitForm', { classId }),
        },
      }}
      renderItem={({ item }) => (
        <UnitProgress
          unit={item}
          onPress={() => navigation.navigate('Unit', { unitId: item.id })}
        />
      )}
    />
  );
}
