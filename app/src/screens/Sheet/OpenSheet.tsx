import { nameSearch, type Day } from '@sunday-school/core';
import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { FlatList, ListRenderItem, TextInput } from 'react-native';
import { DayChips } from '../../components/DayChips';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Button, IconButton, SearchField } from '../../components/UI';
import { UnsavedSheets } from '../../components/UnsavedSheets';
import { tick } from '../../device/haptics';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../hooks/useText';
import type { RosterRow, SheetView } from '../../state/roll';
import { showDay } from '../../utils/dates';
import { AddStudent } from './components/AddStudent';
import { Figures } from './components/Figures';
import { FilterChips, useMarkFilter } from './components/FilterChips';
import { LiveSummary } from './components/LiveSummary';
import { SaveDock, type LastStep } from './components/SaveDock';
import { StudentRow } from './components/StudentRow';
import { useMarking } from './useMarking';

interface Props {
  classId: string;
  className: string;
  date: Day;
  onDate(day: Day): void;
  view: SheetView;
  recent: Day[];
}

const keyOf = ({ personId }: RosterRow): string => personId;
const nothingToFetch = { error: null, refetch: async () => undefined };

export function OpenSheet({ classId, className, date, onDate, view, recent }: Props): ReactElement {
  const t = useText();
  const go = useGo();
  const { rows } = view;
  const marking = useMarking(classId, date, view.revision);
  const filter = useMarkFilter(marking, rows);
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState<string>();
  const [lastStep, setLastStep] = useState<LastStep>();
  const field = useRef<TextInput>(null);
  const list = useRef<FlatList<RosterRow>>(null);

  // The field shows a key at once; the rows follow as soon as they can.
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => nameSearch(rows, ({ fullName }) => fullName), [rows])(query);
  const shown = filter.apply(found);
  const searching = query !== '';
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const isSearching = useRef(false);
  useLayoutEffect(() => void (isSearching.current = searching));
  const setMark = useCallback(
    ({ personId, fullName: name }: Pick<RosterRow, 'personId' | 'fullName'>, present: boolean) => {
      tick();
      const undo = marking.mark({ [personId]: present });
      if (!isSearching.current) return;
      // The row goes away with the search, so the dock says what was done.
      setLastStep({
        text: t(present ? 'sheet.markedPresent' : 'sheet.markedAbsent', { name }),
        undo,
      });
      setTyped('');
      field.current?.focus();
    },
    [marking, t],
  );
  const renderItem = useCallback<ListRenderItem<RosterRow>>(
    ({ item }) => <StudentRow row={item} draftId={marking.draftId} onMark={setMark} />,
    [marking, setMark],
  );

  function markEveryone(present: boolean): void {
    tick();
    const changed = rows.filter((row) => marking.isPresent(row) !== present);
    if (changed.length === 0) return;
    const undo = marking.mark(
      Object.fromEntries(changed.map(({ personId }) => [personId, present])),
    );
    setLastStep({
      text: t(present ? 'sheet.manyPresent' : 'sheet.manyAbsent', { count: changed.length }),
      undo,
    });
  }

  const [only, second] = shown;
  const add = {
    label: searching ? t('sheet.addNamed', { name: query }) : t('sheet.addStudent'),
    icon: 'person-add-outline',
    onPress: () => setAdding(query),
  } as const;
  const emptyTitle =
    found.length > 0
      ? 'sheet.noneInFilter'
      : searching
        ? 'sheet.nobodyMatches'
        : 'sheet.noStudents';
  return (
    <Screen
      list
      title={className}
      subtitle={showDay(date, 'long')}
      actions={
        <IconButton
          icon="time-outline"
          label={t('sheet.history')}
          onPress={() => go.navigate('SheetHistory', { classId, date })}
        />
      }
      pinned={
        <SearchField
          ref={field}
          label={t('sheet.search')}
          value={typed}
          onChange={setTyped}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => searching && only && !second && setMark(only, true)}
        />
      }
      dock={
        <SaveDock
          {...{ classId, className, date, view, marking, lastStep }}
          onStepDone={() => setLastStep(undefined)}
        />
      }
    >
      <List
        ref={list}
        windowSize={3}
        reading={{ ...nothingToFetch, data: shown as RosterRow[] }}
        keyOf={keyOf}
        renderItem={renderItem}
        empty={{
          icon: searching ? 'search' : 'people',
          title: t(emptyTitle),
          action: found.length === 0 ? add : undefined,
        }}
        header={
          <>
            {!searching && <UnsavedSheets except={date} />}
            {!searching && <DayChips value={date} onChange={onDate} recent={recent} />}
            {!searching && (
              <LiveSummary view={view} marking={marking} onMarkEveryone={markEveryone} />
            )}
            <FilterChips filter={filter} marking={marking} rows={found} />
          </>
        }
        footer={
          <>
            {shown.length > 0 && <Button kind="bare" {...add} />}
            {!searching && <Figures view={view} marking={marking} />}
          </>
        }
      />
      {adding !== undefined && (
        <AddStudent
          {...{ classId, className, date, rows }}
          typed={adding}
          onClose={() => setAdding(undefined)}
          onChosen={(person) => (setAdding(undefined), setMark(person, true))}
        />
      )}
    </Screen>
  );
}
