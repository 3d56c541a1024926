import { nameSearch } from '@sunday-school/core';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { FlatList, ListRenderItem } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { List } from '../../../components/List';
import { Button, Stack } from '../../../components/UI';
import { atHand } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import type { RosterRow } from '../../../state/roll';
import type { Marking } from '../useMarking';
import { FilterChips, useMarkFilter } from './FilterChips';
import { StudentRow } from './StudentRow';

interface Props {
  rows: RosterRow[];
  marking: Marking;
  search: StoreApi<string>;
  /** Receives what the Enter key does: it marks a search's one result present. */
  markOnlyResult: Ref<() => void>;
  onMark(row: RosterRow, present: boolean): void;
  onAdd(name: string): void;
  /** These two make way during a search, so that the results lie above the keyboard. */
  above: ReactNode;
  below: ReactNode;
}

/** About what fits above a keyboard. Drawing more would only slow each key. */
const FIRST_RESULTS = 5;

const byPerson = ({ personId }: RosterRow): string => personId;
const NO_ROWS: RosterRow[] = [];

/** The students, narrowed by the search and the filter. */
export function Roster({
  rows,
  marking,
  search,
  markOnlyResult,
  onMark,
  onAdd,
  above,
  below,
}: Props): ReactElement {
  const t = useText();
  const list = useRef<FlatList<RosterRow>>(null);
  const filter = useMarkFilter(marking, rows);
  const [expanded, setExpanded] = useState<string>();
  const query = useStore(search).trim();
  const searching = query !== '';
  const found = useMemo(() => nameSearch(rows, ({ fullName }) => fullName), [rows])(query);
  const fitting = filter.apply(found);
  // The first results are plain rows that each key fills anew: a list would measure them all again.
  const first =
    searching && query !== expanded && fitting.length > 0 && fitting.slice(0, FIRST_RESULTS);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searching]);
  useImperativeHandle(markOnlyResult, () => () => {
    const [only, second] = fitting;
    if (searching && only && !second) onMark(only, true);
  });
  const renderItem = useCallback<ListRenderItem<RosterRow>>(
    ({ item }) => <StudentRow row={item} draftId={marking.draftId} onMark={onMark} />,
    [marking, onMark],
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
  return (
    <List
      ref={list}
      windowSize={3}
      reading={atHand(first ? NO_ROWS : (fitting as RosterRow[]))}
      keyOf={byPerson}
      renderItem={renderItem}
      empty={
        first
          ? undefined
          : {
              icon: searching ? 'search' : 'people',
              title: t(emptyTitle),
              action: found.length === 0 ? add : undefined,
            }
      }
      header={
        <>
          {!searching && above}
          <FilterChips filter={filter} marking={marking} rows={found} />
          {first && (
            <Stack gap={8}>
              {first.map((row, place) => (
                <StudentRow key={place} row={row} draftId={marking.draftId} onMark={onMark} />
              ))}
            </Stack>
          )}
        </>
      }
      footer={
        <>
          {first && first.length < fitting.length && (
            <Button
              label={t('sheet.showAll', { count: fitting.length })}
              onPress={() => setExpanded(query)}
            />
          )}
          {fitting.length > 0 && <Button kind="bare" {...add} />}
          {!searching && below}
        </>
      }
    />
  );
}
