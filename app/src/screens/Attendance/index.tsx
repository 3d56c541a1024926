import { ABSENCES_TO_FLAG, type Day } from '@sunday-school/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useClasses } from '../../hooks/useClasses';
import { useRead } from '../../hooks/useRead';
import { sheetDraftIds } from '../../hooks/useSheetDrafts';
import { RollCall } from '../Sheet/RollCall';
import { DayBoard } from './DayBoard';

/** The chosen date. When a new day begins it moves on to that, unless taps on the old one are unsaved. */
function useSheetDay(): [Day, (day: Day) => void] {
  const { today } = useSchool();
  const [{ day, since }, setState] = useState({ day: today, since: today });
  if (since !== today)
    setState({ day: sheetDraftIds().some((id) => id.endsWith(day)) ? day : today, since: today });
  return [day, useCallback((chosen) => setState({ day: chosen, since }), [since])];
}

export function AttendanceScreen(): ReactElement {
  const { membership } = useSchool();
  const classes = useClasses();
  const [date, setDate] = useSheetDay();
  // A teacher may open no other tab before the signal goes.
  useRead(
    'listAbsentees',
    { query: { atLeast: ABSENCES_TO_FLAG } },
    { optional: true, enabled: membership.role === 'teacher' },
  );
  const [only, second] = classes.data ?? [];
  return membership.role === 'teacher' && only && !second ? (
    <RollCall offersReport classId={only.id} date={date} onDate={setDate} />
  ) : (
    <DayBoard classes={classes} date={date} onDate={setDate} />
  );
}
