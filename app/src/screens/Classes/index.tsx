import { useState, type ReactElement } from 'react';
import { byId, List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Chips, IconButton, SearchField } from '../../components/UI';
import { UnassignedTeachers } from '../../components/classes/UnassignedTeachers';
import { useNoClassesPrompt } from '../../components/classes/useNoClassesPrompt';
import { useClasses, useClassSearch } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { ClassRow } from './ClassRow';

export function ClassesScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const [wantsArchived, setArchived] = useState(false);
  const [inUse, shelved] = [useClasses(), useClasses({ archived: true })];
  const hasArchived = !!shelved.data?.length;
  const archived = wantsArchived && hasArchived;
  const found = useClassSearch((archived ? shelved : inUse).data, query);
  const noClasses = useNoClassesPrompt();
  const add = {
    label: t('class.add'),
    icon: 'add-circle',
    onPress: () => navigation.navigate('ClassForm'),
  } as const;
  return (
    <Screen
      list
      title={t('class.title')}
      actions={<IconButton {...add} />}
      pinned={<SearchField label={t('class.search')} value={query} onChange={setQuery} />}
    >
      <List
        reading={{ ...inUse, data: found }}
        keyOf={byId}
        rowHeight={100}
        narrowed={query !== ''}
        empty={noClasses}
        header={
          <>
            <UnassignedTeachers />
            {hasArchived && (
              <Chips
                label={t('common.filter')}
                options={[
                  { value: false, label: t('class.inUse'), count: inUse.data?.length },
                  { value: true, label: t('class.archivedOnes'), count: shelved.data?.length },
                ]}
                value={archived}
                onChange={setArchived}
              />
            )}
          </>
        }
        renderItem={({ item }) => <ClassRow of={item} />}
      />
    </Screen>
  );
}
