import type { Day, DayReport, Reminder } from '@sunday-school/core';
import { hashKey, useIsFetching, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useContact } from '../state/contact';
import { heldReport } from '../state/dayReport';
import { useOutbox } from '../state/outbox';
import { isWaiting } from '../state/outbox/entries';
import type { ReadKey } from '../state/reads';
import { classesQuery, LAST_CHECK, registerKey } from '../state/registers';
import { useRead, type Reading } from './useRead';
import { useHeldRegisters, useOverlay } from './useRegisters';
import { useSettled } from './useSettled';

export interface ShownReport extends DayReport {
  reminders: Reminder[];
  /** While the server does not answer: when the figures were last known to be current. */
  asOf?: number;
  /** How many of its sheets have a save that the server lacks. */
  waiting: number;
}

/** A line that carries nothing takes long to fail, and the report must say its age before then. */
const SLOW_MS = 2_000;

/** The later of the server's report and the phone's own. Only the phone's has the saves that wait. */
export function useDayReport(date: Day, { compares = true } = {}): Reading<ShownReport> {
  const client = useQueryClient();
  const input = { params: { date } };
  const { data: served, error, refetch } = useRead('getDayReport', input, { optional: true });
  const classes = useQuery(classesQuery).data;
  const ids = classes?.map(({ id }) => id) ?? [];
  const registers = useHeldRegisters();
  const overlay = useOverlay(registers);
  const waits = useOutbox(({ entries }) =>
    entries
      .filter(isWaiting)
      .some(
        ({ change }) => change.kind === 'move' || (change.kind === 'sheet' && change.date <= date),
      ),
  );
  const { reachable, clockError } = useContact();
  const queryKey: ReadKey = ['getDayReport', input];
  const isAsking = useIsFetching({ queryKey }) > 0;
  const isSlow = useSettled(isAsking, SLOW_MS) && isAsking;
  const isLive = reachable && !error && !isSlow;

  const timeOf = (key: ReadKey): number =>
    client.getQueryCache().get(hashKey(key))?.state.dataUpdatedAt ?? 0;
  const servedAt = timeOf(queryKey);
  const fetchedAt = ids.map(registerKey).map(timeOf).filter(Boolean);
  const checkedAt = timeOf(LAST_CHECK) || Math.min(...fetchedAt);
  const show = (report: DayReport, at: number, waiting = 0): ShownReport => ({
    ...report,
    reminders: served?.reminders ?? [],
    asOf: isLive ? undefined : at - clockError,
    waiting,
  });

  const isLater = Math.max(timeOf(LAST_CHECK), ...fetchedAt) > servedAt;
  const hasNews = fetchedAt.length > 0 && (waits || isLater);
  const held = useMemo(
    () =>
      hasNews && classes && heldReport(overlay, classes, (id) => registers.get(id), date, compares),
    [hasNews, overlay, classes, registers, date, compares],
  );
  // A report with gaps is shown only where the server's cannot stand in for it.
  if (!held || (!held.isWhole && isLive && !waits))
    return { data: served && show(served, servedAt), error, refetch, queryKey };
  const waiting = ids.filter((id) => overlay.sheetAt(id, date).waiting).length;
  return { data: show(held.report, checkedAt, waiting), error, refetch, queryKey: LAST_CHECK };
}
