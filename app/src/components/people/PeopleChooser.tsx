import type { Person } from '@sunday-school/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useText } from '../../hooks/useText';
import { Unanswered } from '../page/Loaded';
import { MatchRows } from './MatchRows';
import { Button, SearchField, Stack, Txt } from '../UI';

interface Props {
  chosenId?: string;
  onChoose(person: Person): void;
  /** Someone who cannot be chosen, and is left out. */
  exceptId?: string;
  /** Shown while nothing is typed. */
  children?: ReactNode;
}

const STEP = 8;

/** Chooses one of the school's people by searching for them. */
export function PeopleChooser({ chosenId, onChoose, exceptId, children }: Props): ReactElement {
  const t = useText();
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const found = usePeopleSearch(query, { limit: STEP }, searching);
  const people = found.data?.filter(({ id }) => id !== exceptId);
  return (
    <Stack gap={8} role="radiogroup" aria-label={t('people.one')}>
      <SearchField label={t('people.searchEveryone')} value={query} onChange={setQuery} />
      {!searching && children}
      {searching && !people && <Unanswered reading={found} />}
      {searching && people?.length === 0 && <Txt kind="small">{t('common.nothingFound')}</Txt>}
      {searching && people && (
        <MatchRows matches={people} chosenId={chosenId} onChoose={onChoose} />
      )}
      {searching && found.more && (
        <Button kind="bare" label={t('common.showMore')} onPress={found.more} />
      )}
    </Stack>
  );
}
