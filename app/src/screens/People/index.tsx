import { LEADERS } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { byId, List } from '../../components/List';
import { Screen } from '../../components/Screen';
import {
  Avatar,
  Button,
  Chips,
  IconButton,
  Inline,
  ItemCard,
  SearchField,
} from '../../components/UI';
import { shareCsv } from '../../device/files';
import { useSchool } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useGo } from '../../hooks/useGo';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useText } from '../../hooks/useText';
import { personTags } from '../../utils/namesakes';
import { describePerson } from '../../utils/people';
import { dotted } from '../../utils/wording';

const FILTERS = {
  everyone: {},
  withAccount: { hasAccount: 'true' },
  withoutAccount: { hasAccount: 'false' },
  archivedOnes: { archived: 'true' },
} as const;
type Filter = keyof typeof FILTERS;

export function PeopleScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const { today, is } = useSchool();
  const exporting = useAction();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('everyone');
  const people = usePeopleSearch(query, FILTERS[filter]);
  const tag = useMemo(() => personTags(people.data), [people.data]);
  const add = {
    label: t('people.add'),
    icon: 'add-circle',
    onPress: () => go.navigate('PersonForm'),
  } as const;

  async function exportPeople(): Promise<void> {
    // Reading the answer as text takes off the mark by which Excel knows UTF-8.
    await shareCsv(
      `people-${today}.csv`,
      (await call('exportPeople')).replace(/^\ufeff?/, '\ufeff'),
    );
  }

  return (
    <Screen
      list
      title={t('people.title')}
      actions={<IconButton {...add} />}
      pinned={<SearchField label={t('people.search')} value={query} onChange={setQuery} />}
    >
      <List
        reading={people}
        keyOf={byId}
        narrowed={query !== '' || filter !== 'everyone'}
        empty={{ icon: 'people', title: t('people.none'), action: { ...add, icon: 'add' } }}
        header={
          <>
            <Chips
              scrolls
              label={t('common.filter')}
              options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
                value,
                label: t(`people.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            {is(LEADERS) && !query && (
              <Inline wrap>
                <Button
                  grow
                  icon="download-outline"
                  label={t('import.open')}
                  onPress={() => go.navigate('ImportPeople')}
                />
                <Button
                  grow
                  icon="share-outline"
                  label={t('import.export')}
                  busy={exporting.busy}
                  onPress={() => exporting.run(exportPeople)}
                />
              </Inline>
            )}
          </>
        }
        renderItem={({ item }) => (
          <ItemCard
            lead={<Avatar name={item.fullName} />}
            title={item.fullName}
            detail={dotted(tag(item.id), describePerson(item, today))}
            onPress={() => go.navigate('Person', { personId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
