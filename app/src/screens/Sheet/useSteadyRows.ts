import { useMemo, useState } from 'react';
import type { RosterRow } from '../../state/sheetView';

/**
 * The rows in the order in which they first came on screen. Whoever joins or is renamed while the
 * sheet is open would otherwise push the others from under a finger.
 */
export function useSteadyRows(rows: readonly RosterRow[]): readonly RosterRow[] {
  const [places] = useState(() => new Map<string, number>());
  return useMemo(() => {
    for (const { personId } of rows) if (!places.has(personId)) places.set(personId, places.size);
    const placeOf = ({ personId }: RosterRow): number => places.get(personId) ?? 0;
    return [...rows].sort((a, b) => placeOf(a) - placeOf(b));
  }, [rows, places]);
}
