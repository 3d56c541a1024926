import type { Day, SchoolClass } from '@sunday-school/core';
import type { Output } from '../../api/client';
import { useSheetDrafts } from '../../hooks/useSheetDrafts';
import { useRead } from '../../hooks/useRead';
import { useHeldRegisters, useOverlay } from '../../hooks/useRegisters';
import { summariseSheet, type SheetSummary } from '../../state/sheetView';

export interface ClassSummary extends SchoolClass, SheetSummary {
  unsaved: boolean;
}

type Listed = Output<'getDaySheets'>['items'];

const NOTHING = { taken: false, flagged: false, present: 0, expected: 0 };

function listedSummary(listed: Listed | undefined, classId: string): SheetSummary {
  const sheet = listed?.find((one) => one.classId === classId);
  if (!sheet) return { ...NOTHING, status: listed ? 'untaken' : 'unknown' };
  if (sheet.deleted) return { ...NOTHING, status: 'deleted' };
  const { taken, flagged, present, expected } = sheet;
  return { status: 'synced', taken, flagged, present, expected };
}

/** Where each class's sheet stands on a date: by its register, or by the server's list where that does not tell. */
export function useDaySummaries(
  classes: SchoolClass[] | undefined,
  date: Day,
): { summaries?: ClassSummary[]; recent: Day[] } {
  const ids = classes?.map(({ id }) => id) ?? [];
  const registers = useHeldRegisters();
  const overlay = useOverlay(registers);
  const unsaved = new Set(
    useSheetDrafts().flatMap((sheet) => (sheet.date === date ? [sheet.classId] : [])),
  );
  const held = ids
    .map((id) => registers.get(id))
    .map((register) => register && summariseSheet(overlay, register, date));
  const known = held.map((summary) => (summary?.status === 'unknown' ? undefined : summary));
  const listed = useRead(
    'getDaySheets',
    { params: { date } },
    { optional: true, enabled: known.includes(undefined) },
  ).data?.items;

  const summaries = classes?.map((one, index) => ({
    ...one,
    ...(known[index] ?? listedSummary(listed, one.id)),
    unsaved: unsaved.has(one.id),
  }));
  return { summaries, recent: [...new Set(ids.flatMap(overlay.datesOf))].sort().reverse() };
}
