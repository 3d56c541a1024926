import type { Person } from '@sunday-school/core';
import type { Input } from '../api/client';
import { usePages, useRead, type PagedReading } from './useRead';
import { useSettled } from './useSettled';

type Filter = Omit<Input<'listPeople'>['query'], 'q'>;

/** People by name. Where no name starts with what was typed, it offers those that are spelt like it. */
export function usePeopleSearch(
  typed: string,
  filter: Filter = {},
  enabled = true,
): PagedReading<Person> {
  const name = useSettled(typed.trim());
  const exact = usePages(
    'listPeople',
    { query: { ...filter, q: name || undefined } },
    { enabled, steady: true },
  );
  const guessing = enabled && name.length > 3 && exact.data?.length === 0;
  const similar = useRead('listSimilarPeople', { query: { name } }, { enabled: guessing }).data
    ?.items;
  const fits = ({ archived, hasAccount }: Person): boolean =>
    String(archived) === (filter.archived ?? 'false') &&
    String(hasAccount) === (filter.hasAccount ?? String(hasAccount));
  return guessing && similar ? { ...exact, data: similar.filter(fits) } : exact;
}
