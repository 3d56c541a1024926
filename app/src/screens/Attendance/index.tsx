import type { Day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { useSheetDrafts } from '../../hooks/useSheetDrafts';
import { useSchool } from '../../hooks/useAccount';
import { useClasses } from '../../hooks/useClasses';
import { RollCall } from '../Sheet/RollCall';
import { DayBoard } from './DayBoard';

/** The chosen date. When a new day begins it moves on to that, unless taps on the old one are unsaved. */
function useSheetDay(): [Day, (day: Day) => void] {
  const { today } = useSchool();
  const unsaved = useSheetDrafts();
  const [{ day, since }, setState] = useState({ day: today, since: today });
  if (since !== today)
    setState({ day: unsaved.some(({ date }) => date === day) ? day : today, since: today });
  return [day, (chosen) => setState({ day: chosen, since })];
}

export function AttendanceScreen(): ReactElement {
  const { membership } = useSchool();
  const classes = useClasses();
  const [date, setDate] = useSheetDay();
  const [only, second] = classes.data ?? [];
  return membership.role === 'teacher' && only && !second ? (
    <RollCall classId={only.id} date={date} onDate={setDate} />
  ) : (
    <DayBoard classes={classes} date={date} onDate={setDate} />
  );
}
