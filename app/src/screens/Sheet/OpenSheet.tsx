import type { Day } from '@sunday-school/core';
import { memo, useCallback, useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { DayChips } from '../../components/DayChips';
import { Screen } from '../../components/Screen';
import { IconButton, SearchField } from '../../components/UI';
import { UnsavedSheets } from '../../components/UnsavedSheets';
import { tick } from '../../device/haptics';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../hooks/useText';
import type { RosterRow, SheetView } from '../../state/roll';
import { showDay } from '../../utils/dates';
import { AddStudent } from './components/AddStudent';
import { Figures } from './components/Figures';
import { LiveSummary } from './components/LiveSummary';
import { Roster } from './components/Roster';
import { SaveDock, type LastStep } from './components/SaveDock';
import { useMarking } from './useMarking';

interface Props {
  classId: string;
  className: string;
  date: Day;
  onDate(day: Day): void;
  view: SheetView;
  recent: Day[];
}

export const OpenSheet = memo(function OpenSheet({
  classId,
  className,
  date,
  onDate,
  view,
  recent,
}: Props) {
  const t = useText();
  const go = useGo();
  const { rows } = view;
  const marking = useMarking(classId, date, view.revision);
  // What is typed lives in a store, so that a key draws the field and the rows and nothing else.
  const [search] = useState(() => createStore(() => ''));
  const [adding, setAdding] = useState<string>();
  const [lastStep, setLastStep] = useState<LastStep>();
  const field = useRef<TextInput>(null);
  const markOnlyResult = useRef<() => void>(null);

  const setMark = useCallback(
    ({ personId, fullName: name }: Pick<RosterRow, 'personId' | 'fullName'>, present: boolean) => {
      tick();
      const undo = marking.mark({ [personId]: present });
      if (search.getState() === '') return;
      // The row goes away with the search, so the dock says what was done.
      setLastStep({
        text: t(present ? 'sheet.markedPresent' : 'sheet.markedAbsent', { name }),
        undo,
      });
      search.setState('');
      field.current?.focus();
    },
    [marking, search, t],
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
        <NameField search={search} field={field} onEnter={() => markOnlyResult.current?.()} />
      }
      dock={
        <SaveDock
          {...{ classId, className, date, view, marking, lastStep }}
          onStepDone={() => setLastStep(undefined)}
        />
      }
    >
      <Roster
        {...{ rows, marking, search, markOnlyResult }}
        onMark={setMark}
        onAdd={setAdding}
        above={
          <>
            <UnsavedSheets except={date} />
            <DayChips value={date} onChange={onDate} recent={recent} />
            <LiveSummary view={view} marking={marking} onMarkEveryone={markEveryone} />
          </>
        }
        below={<Figures view={view} marking={marking} />}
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
});

function NameField({
  search,
  field,
  onEnter,
}: {
  search: StoreApi<string>;
  field: Ref<TextInput>;
  onEnter(): void;
}): ReactElement {
  return (
    <SearchField
      ref={field}
      label={useText()('sheet.search')}
      value={useStore(search)}
      onChange={(typed) => search.setState(typed)}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={onEnter}
    />
  );
}
