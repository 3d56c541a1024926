import type { ListedPerson } from '@sunday-school/core';
import type { Input } from '../api/client';
import { usePages, type PagedReading } from './useRead';
import { useSettled } from './useSettled';

type Filter = Omit<Input<'listPeople'>['query'], 'q'>;

/** People by name, the closest to what was typed first. */
export function usePeopleSearch(
  typed: string,
  filter: Filter = {},
  enabled = true,
): PagedReading<ListedPerson> {
  const name = useSettled(typed.trim());
  return usePages(
    'listPeople',
    { query: { ...filter, q: name || undefined } },
    { enabled, steady: true },
  );
}
