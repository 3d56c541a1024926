import { useState, type ReactElement } from 'react';
import { Chips } from '../../../components/UI';
import { useText } from '../../../hooks/useText';
import type { RosterRow } from '../../../state/roll';
import { usePresentCount, type Marking } from '../useMarking';

const KINDS = ['all', 'present', 'absent'] as const;
type Kind = (typeof KINDS)[number];

export interface MarkFilter {
  kind: Kind;
  pick(kind: Kind): void;
  apply(rows: readonly RosterRow[]): readonly RosterRow[];
}

/**
 * Hides the rows that did not fit when the chip was tapped. A row that is marked afterwards stays
 * where it is, under the finger, until a chip is tapped again.
 */
export function useMarkFilter(marking: Marking, rows: readonly RosterRow[]): MarkFilter {
  const [{ kind, hidden }, setFilter] = useState({
    kind: 'all' as Kind,
    hidden: new Set<string>(),
  });
  return {
    kind,
    pick(picked) {
      const misfits =
        picked === 'all'
          ? []
          : rows.filter((row) => marking.isPresent(row) !== (picked === 'present'));
      setFilter({ kind: picked, hidden: new Set(misfits.map(({ personId }) => personId)) });
    },
    apply: (found) =>
      hidden.size === 0 ? found : found.filter(({ personId }) => !hidden.has(personId)),
  };
}

/** The counts are live, and are of the rows that the search found. */
export function FilterChips({
  filter,
  marking,
  rows,
}: {
  filter: MarkFilter;
  marking: Marking;
  rows: readonly RosterRow[];
}): ReactElement {
  const t = useText();
  const present = usePresentCount(marking, rows);
  const counts = { all: rows.length, present, absent: rows.length - present };
  return (
    <Chips
      scrolls
      label={t('common.filter')}
      options={KINDS.map((value) => ({ value, label: t(`sheet.${value}`), count: counts[value] }))}
      value={filter.kind}
      onChange={filter.pick}
    />
  );
}
