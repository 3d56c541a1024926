import { memo, useCallback, useMemo, useState } from 'react';
import { Chips } from '../../../components/UI';
import { useText } from '../../../hooks/useText';
import { useDrafts } from '../../../state/drafts';
import type { RosterRow } from '../../../state/sheetView';
import { usePresentCount, type Marking } from '../useMarking';

const KINDS = ['all', 'present', 'absent'] as const;
type Kind = (typeof KINDS)[number];

export interface MarkFilter {
  kind: Kind;
  pick(kind: Kind): void;
  /** The rows that it lets through. */
  rows: readonly RosterRow[];
}

/**
 * Shows every row that fits the chip. One that stops fitting stays where it is, under the finger, and
 * one that comes to fit joins at the end, until a chip is tapped again.
 */
export function useMarkFilter(marking: Marking, rows: readonly RosterRow[]): MarkFilter {
  const [{ kind, shown }, setFilter] = useState({ kind: 'all' as Kind, shown: new Set<string>() });
  const isMissing = (row: RosterRow): boolean =>
    !shown.has(row.personId) && marking.isPresent(row) === (kind === 'present');
  if (useDrafts(() => kind !== 'all' && rows.some(isMissing))) {
    const joining = rows.filter(isMissing).map(({ personId }) => personId);
    setFilter({ kind, shown: new Set([...shown, ...joining]) });
  }
  return {
    kind,
    pick: useCallback((picked: Kind) => setFilter({ kind: picked, shown: new Set() }), []),
    rows: useMemo(() => {
      if (kind === 'all') return rows;
      const byId = new Map(rows.map((row) => [row.personId, row]));
      return [...shown].flatMap((personId) => byId.get(personId) ?? []);
    }, [kind, shown, rows]),
  };
}

interface Props {
  kind: Kind;
  onPick(kind: Kind): void;
  marking: Marking;
  /** Those that the search found. */
  rows: readonly RosterRow[];
  taken: boolean;
}

/** The sheet's live counts. Before the roll is begun nobody is present or absent, so those have none. */
export const FilterChips = memo(function FilterChips({
  kind,
  onPick,
  marking,
  rows,
  taken,
}: Props) {
  const t = useText();
  const present = usePresentCount(marking, rows);
  const isBegun = taken || Object.keys(marking.draft()?.marks ?? {}).length > 0;
  const counts = { all: rows.length, ...(isBegun && { present, absent: rows.length - present }) };
  return (
    <Chips
      even
      label={t('common.filter')}
      options={KINDS.map((value) => ({ value, label: t(`sheet.${value}`), count: counts[value] }))}
      value={kind}
      onChange={onPick}
    />
  );
});
