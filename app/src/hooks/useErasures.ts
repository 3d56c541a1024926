import { SECRETARY, type Person } from '@sunday-school/core';
import { useSchool } from './useAccount';
import { useRead } from './useRead';

/** The people whose erasure was asked for. Only a secretary has any. */
export function useErasures(): Person[] {
  const enabled = useSchool().is(SECRETARY);
  return useRead('listErasures', undefined, { enabled, optional: true }).data?.items ?? [];
}
