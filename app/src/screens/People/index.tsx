import { LEADERS, type Person } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { ErasureNotices } from '../../components/people/ErasureNotices';
import { byId, List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import {
  Avatar,
  Button,
  Chips,
  IconButton,
  Inline,
  ItemCard,
  Notice,
  SearchField,
} from '../../components/UI';
import { shareCsv } from '../../device/files';
import { useSchool } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useText } from '../../hooks/useText';
import { personTags } from '../../utils/namesakes';
import { describePerson } from '../../utils/people';
import { dotted } from '../../utils/wording';
import { useArchivedMatches } from './useArchivedMatches';

const FILTERS = {
  everyone: {},
  inNoClass: { inClass: 'false' },
  withAccount: { hasAccount: 'true' },
  withoutAccount: { hasAccount: 'false' },
  archivedOnes: { archived: 'true' },
} as const;
type Filter = keyof typeof FILTERS;

/** Leads to the one archived person whom a search finds, or to the list of several. */
function ArchivedNotice({
  people,
  hasMore,
  onShowAll,
}: {
  people: Person[];
  hasMore: boolean;
  onShowAll(): void;
}): ReactElement | null {
  const t = useText();
  const navigation = useStackNavigation();
  const [first, second] = people;
  if (!first) return null;
  const names = people.map(({ fullName }) => fullName).join(', ') + (hasMore ? '…' : '');
  return (
    <Notice
      icon="archive"
      text={t('people.archivedMatches', { names })}
      onPress={second ? onShowAll : () => navigation.navigate('Person', { personId: first.id })}
    />
  );
}

export function PeopleScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { today, is } = useSchool();
  const exporting = useAction();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('everyone');
  const people = usePeopleSearch(query, FILTERS[filter]);
  const archived = useArchivedMatches(filter === 'everyone' ? query : '');
  const isNarrowed = query !== '' || filter !== 'everyone';
  // A teacher cannot know of other classes, so their filter says what it does know.
  const nameOf = (one: Filter): string =>
    t(`people.${one === 'inNoClass' && !is(LEADERS) ? 'notInMyClasses' : one}`);
  const tag = useMemo(() => personTags(people.data), [people.data]);
  const add = {
    label: t('people.add'),
    icon: 'add-circle',
    onPress: () => navigation.navigate('PersonForm'),
  } as const;

  async function exportPeople(): Promise<void> {
    // Reading the answer as text takes off the mark by which Excel knows UTF-8.
    await shareCsv(
      `${t('fileName.people')}-${today}.csv`,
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
        narrowed={isNarrowed && archived.people.length === 0}
        empty={
          isNarrowed
            ? undefined
            : { icon: 'people', title: t('people.none'), action: { ...add, icon: 'add' } }
        }
        header={
          <>
            <Chips
              scrolls
              label={t('common.filter')}
              options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
                value,
                label: nameOf(value),
              }))}
              value={filter}
              onChange={setFilter}
            />
            {!isNarrowed && <ErasureNotices />}
            <ArchivedNotice {...archived} onShowAll={() => setFilter('archivedOnes')} />
            {is(LEADERS) && !query && (
              <Inline wrap>
                <Button
                  grow
                  icon="download-outline"
                  label={t('import.open')}
                  onPress={() => navigation.navigate('ImportPeople')}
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
            onPress={() => navigation.navigate('Person', { personId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
