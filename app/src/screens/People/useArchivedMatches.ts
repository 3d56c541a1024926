import type { Person } from '@sunday-school/core';
import { useRead } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';

const MOST_NAMED = 3;

/** The closest archived people to a search, and whether there are more. */
export function useArchivedMatches(typed: string): { people: Person[]; hasMore: boolean } {
  const q = useSettled(typed.trim());
  const enabled = q !== '' && typed !== '';
  const { data } = useRead(
    'listPeople',
    { query: { q, archived: 'true', limit: MOST_NAMED } },
    { enabled, steady: true, optional: true },
  );
  const page = enabled ? data : undefined;
  return { people: page?.items ?? [], hasMore: !!page?.nextCursor };
}
