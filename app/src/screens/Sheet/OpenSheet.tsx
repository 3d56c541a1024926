import type { Day } from '@sunday-school/core';
import { memo, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { createStore } from 'zustand';
import { DayDialog } from '../../components/sheets/DayChips';
import { Screen } from '../../components/page/Screen';
import { IconButton } from '../../components/UI';
import { tick } from '../../device/haptics';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import type { RosterRow, SheetView } from '../../state/sheetView';
import type { MarkChanges, Newcomer } from '../../state/sheetDraft';
import { showDay } from '../../utils/dates';
import { afterPaint } from './afterPaint';
import { AddStudent } from './components/AddStudent';
import { Review } from './components/Review';
import { Roster } from './components/Roster';
import { SaveDock, type LastStep } from './components/SaveDock';
import { Tools } from './components/Tools';
import { useMarking, type Undo } from './useMarking';
import { useSheetNotices } from './useSheetNotices';
import { useSteadyRows } from './useSteadyRows';

interface Props {
  classId: string;
  className: string;
  date: Day;
  onDate(day: Day): void;
  view: SheetView;
  recent: Day[];
  offersReport?: boolean;
}

export const OpenSheet = memo(function OpenSheet({
  classId,
  className,
  date,
  onDate,
  view,
  recent,
  offersReport,
}: Props) {
  const t = useText();
  const navigation = useStackNavigation();
  const marking = useMarking(classId, date, view);
  const rows = useSteadyRows(view.rows);
  const sheet = { classId, className, date, view, marking };
  const [reviewing, setReviewing] = useState(false);
  const notices = useSheetNotices(sheet, () => setReviewing(true));
  // These two live in stores, so that a key or a tap draws what shows them and nothing else.
  const [search] = useState(() => createStore(() => ''));
  const [lastStep] = useState(() => createStore<LastStep | undefined>(() => undefined));
  const [adding, setAdding] = useState<string>();
  const [choosingDay, setChoosingDay] = useState(false);
  const field = useRef<TextInput>(null);
  const markSoleMatch = useRef<() => void>(null);

  /** A row that was searched for goes away with the search, so the dock says what was done. */
  const tell = useCallback(
    (name: string, present: boolean, undo: Undo) => {
      lastStep.setState({
        text: t(present ? 'sheet.markedPresent' : 'sheet.markedAbsent', { name }),
        undo,
      });
      if (search.getState() === '') return;
      search.setState('');
      field.current?.focus();
    },
    [search, lastStep, t],
  );

  const setMark = useCallback(
    ({ personId, fullName }: RosterRow, present: boolean) => {
      tick();
      const undo = marking.mark({ [personId]: present });
      if (search.getState() !== '') tell(fullName, present, undo);
    },
    [marking, search, tell],
  );

  function add(person: Newcomer): void {
    tick();
    setAdding(undefined);
    tell(person.fullName, true, marking.add(person));
  }

  const markEveryone = useCallback(
    (present: boolean) => {
      tick();
      const changed = rows.filter((row) => marking.isPresent(row) !== present);
      if (changed.length === 0) return;
      const changes: MarkChanges = {};
      for (const { personId } of changed) changes[personId] = present;
      const undo = marking.mark(changes);
      // The rows are drawn first.
      afterPaint(() => {
        const text = t(present ? 'sheet.manyPresent' : 'sheet.manyAbsent', {
          count: changed.length,
        });
        lastStep.setState({ text, undo });
      });
    },
    [rows, marking, lastStep, t],
  );
  const clear = useCallback(() => markEveryone(false), [markEveryone]);

  return (
    <Screen
      list
      wide={false}
      title={className}
      subtitle={showDay(date, 'long')}
      notices={notices}
      actions={
        <>
          {offersReport && (
            <IconButton
              icon="reader-outline"
              label={t('day.title')}
              onPress={() => navigation.navigate('DayReport', { date })}
            />
          )}
          <IconButton
            icon="calendar-outline"
            label={t('sheet.otherDate')}
            onPress={() => setChoosingDay(true)}
          />
          <IconButton
            icon="time-outline"
            label={t('sheet.history')}
            onPress={() => navigation.navigate('SheetHistory', { classId, date })}
          />
        </>
      }
      pinned={
        <Tools
          {...{ search, field }}
          onEnter={() => markSoleMatch.current?.()}
          onAllPresent={() => markEveryone(true)}
        />
      }
      dock={<SaveDock {...{ sheet, search, lastStep }} />}
    >
      <Roster
        {...{ rows, marking, search, markSoleMatch }}
        taken={view.taken}
        onMark={setMark}
        onAdd={setAdding}
        onClear={clear}
      />
      {reviewing && <Review sheet={sheet} onClose={() => setReviewing(false)} />}
      {choosingDay && (
        <DayDialog
          value={date}
          recent={recent}
          onChange={onDate}
          onClose={() => setChoosingDay(false)}
        />
      )}
      {adding !== undefined && (
        <AddStudent
          {...{ className, view }}
          typed={adding}
          onClose={() => setAdding(undefined)}
          onChosen={add}
        />
      )}
    </Screen>
  );
});
