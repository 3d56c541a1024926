import { nameSearch, soleMatch } from '@sunday-school/core';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FlatList,
  type ListRenderItem,
  type ViewToken,
} from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { List } from '../../../components/page/List';
import { TIGHT_GAP } from '../../../components/page/Screen';
import { Button, EmptyState, Inline } from '../../../components/UI';
import { COLUMN, GUTTER } from '../../../constants/shape';
import { readingOf } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import type { RosterRow } from '../../../state/sheetView';
import { useAfterPaint } from '../afterPaint';
import type { Marking } from '../useMarking';
import { FilterChips, useMarkFilter } from './FilterChips';
import { StudentRow } from './StudentRow';

interface Props {
  rows: readonly RosterRow[];
  taken: boolean;
  marking: Marking;
  search: StoreApi<string>;
  /** Receives what the Enter key does: it marks present the one student whom the search can mean. */
  markSoleMatch: Ref<() => void>;
  onMark(row: RosterRow, present: boolean): void;
  onAdd(name: string): void;
  onClear(): void;
}

/** About what fits above a keyboard. Drawing more would only slow each key. */
const FIRST_RESULTS = 5;
/** With its share of the chips and the dock. */
const ROW_HEIGHT = 56;

const byPerson = ({ personId }: RosterRow): string => personId;
const nameOf = ({ fullName }: RosterRow): string => fullName;

/** Follows which rows the list has in view. Until it has said, any may be. */
function watchSight(): {
  note(change: { viewableItems: ViewToken[] }): void;
  has(id: string): boolean;
} {
  let inView: Set<string> | undefined;
  return {
    note: ({ viewableItems }) => void (inView = new Set(viewableItems.map(({ key }) => key))),
    has: (id) => inView?.has(id) ?? true,
  };
}

/** The students, narrowed by the search and the filter. */
export const Roster = memo(function Roster({
  rows,
  taken,
  marking,
  search,
  markSoleMatch,
  onMark,
  onAdd,
  onClear,
}: Props) {
  const t = useText();
  const list = useRef<FlatList<RosterRow>>(null);
  const filter = useMarkFilter(marking, rows);
  const [sight] = useState(watchSight);
  const [expanded, setExpanded] = useState<string>();
  const query = useStore(search).trim();
  const searching = query !== '';
  const find = useMemo(() => nameSearch(rows, nameOf), [rows]);
  const found = useMemo(() => (query === '' ? rows : find(query)), [rows, find, query]);
  // The counts follow once the results are drawn.
  const counted = useAfterPaint(found);
  const passing = useMemo(() => new Set(filter.rows), [filter.rows]);
  const fitting = searching ? found.filter((row) => passing.has(row)) : filter.rows;
  // The first results are plain rows that each key fills anew: a list would measure them all again.
  const first = searching && query !== expanded && fitting.slice(0, FIRST_RESULTS);

  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [searching, filter.kind],
  );
  useImperativeHandle(markSoleMatch, () => () => {
    // Of all who were found: with Gabriel hidden by the filter, "Gabriel" must not mean Gabriela.
    const only = searching && soleMatch(found, nameOf, query);
    if (only) onMark(only, true);
  });
  const renderItem = useCallback<ListRenderItem<RosterRow>>(
    ({ item }) => (
      <StudentRow row={item} draftId={marking.draftId} isInView={sight.has} onMark={onMark} />
    ),
    [marking, sight, onMark],
  );

  const add = {
    label: searching ? t('sheet.addNamed', { name: query }) : t('sheet.addStudent'),
    icon: 'person-add-outline',
    onPress: () => onAdd(query),
  } as const;
  const emptyTitle =
    found.length > 0
      ? 'sheet.noneInFilter'
      : searching
        ? 'sheet.nobodyMatches'
        : 'sheet.noStudents';
  const empty = {
    icon: 'people',
    title: t(emptyTitle),
    action: found.length === 0 ? add : undefined,
    low: true,
  } as const;
  const footer = fitting.length > 0 && (
    <Inline wrap gap={0} style={styles.footer}>
      {first && first.length < fitting.length && (
        <Button
          grow
          kind="bare"
          label={t('sheet.showAll', { count: fitting.length })}
          onPress={() => setExpanded(query)}
        />
      )}
      <Button grow kind="bare" {...add} />
      {!searching && (
        <Button
          grow
          kind="bare"
          icon="ellipse-outline"
          label={t('sheet.clear')}
          onPress={onClear}
        />
      )}
    </Inline>
  );
  return (
    <>
      <View style={styles.column}>
        <FilterChips
          {...{ marking, taken }}
          kind={filter.kind}
          onPick={filter.pick}
          rows={counted}
        />
      </View>
      {first ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          {first.map((row, place) => (
            <StudentRow key={place} row={row} draftId={marking.draftId} onMark={onMark} />
          ))}
          {first.length === 0 && <EmptyState {...empty} />}
          {footer}
        </ScrollView>
      ) : (
        <List
          flush
          ref={list}
          windowSize={3}
          rowHeight={ROW_HEIGHT}
          reading={readingOf(fitting as RosterRow[])}
          onViewableItemsChanged={sight.note}
          keyOf={byPerson}
          {...{ renderItem, empty, footer }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  column: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: TIGHT_GAP },
  footer: { paddingTop: TIGHT_GAP },
});
