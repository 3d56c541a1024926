import { SECRETARY } from '@sunday-school/core';
import { useSchool } from './useAccount';
import { useRead } from './useRead';

export const sumOf = (counts: Record<string, number> = {}): number =>
  Object.values(counts).reduce((a, b) => a + b, 0);

/** How many requests wait for this user's decision. */
export function usePendingCount(): number {
  return sumOf(
    useRead('countMemberships', undefined, { enabled: useSchool().is(SECRETARY), optional: true })
      .data?.pending,
  );
}
