import { pool, type Day, type SchoolClass, type Tally } from '@sunday-school/core';
import { useQueryClient } from '@tanstack/react-query';
import { useUnsavedSheets } from '../../components/UnsavedSheets';
import { useRead } from '../../hooks/useRead';
import { useOutbox } from '../../state/outbox';
import { heldRegister } from '../../state/registers';
import { knowsDate, sheetDates, viewSheet, type SheetStatus } from '../../state/roll';

export interface Standing extends SchoolClass, Tally {
  status: SheetStatus;
  unsaved: boolean;
}

/** Where each class's sheet stands on a date, by the server's list or by this phone, whichever knows more. */
export function useDayStandings(
  classes: SchoolClass[] | undefined,
  date: Day,
): { standings?: Standing[]; recent: Day[] } {
  const client = useQueryClient();
  const entries = useOutbox((outbox) => outbox.entries);
  const unsaved = new Set(
    useUnsavedSheets().flatMap((sheet) => (sheet.date === date ? [sheet.classId] : [])),
  );
  const listed = useRead('getDaySheets', { params: { date } }, { optional: true }).data?.items;
  const byClass = new Map(listed?.map((sheet) => [sheet.classId, sheet]));
  const queued = new Set(entries.map(({ classId }) => classId));
  const recent = new Set<Day>();

  function standingOf({ id }: SchoolClass): Tally & Pick<Standing, 'status'> {
    const register = heldRegister(client, id);
    const sheet = byClass.get(id);
    if (register) {
      for (const day of sheetDates(register, entries)) recent.add(day);
      const held = register.sheets.find((one) => one.date === date)?.revision ?? 0;
      const view =
        (queued.has(id) || held > (sheet?.revision ?? 0)) &&
        viewSheet(register, date, undefined, entries);
      if (view && (view.status === 'waiting' || view.revision > (sheet?.revision ?? 0))) {
        return {
          status: view.status,
          ...pool(view.rows.map(({ present }) => ({ present: Number(present), expected: 1 }))),
        };
      }
    }
    if (sheet)
      return {
        status: sheet.deleted ? 'deleted' : 'synced',
        present: sheet.present,
        expected: sheet.expected,
      };
    return {
      status: listed || (register && knowsDate(register, date)) ? 'untaken' : 'unknown',
      present: 0,
      expected: 0,
    };
  }

  const standings = classes?.map((one) => ({
    ...one,
    ...standingOf(one),
    unsaved: unsaved.has(one.id),
  }));
  return { standings, recent: [...recent].sort().reverse() };
}
