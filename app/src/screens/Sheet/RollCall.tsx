import type { Day } from '@sunday-school/core';
import { useMemo, type ReactElement } from 'react';
import { LoadedScreen } from '../../components/Loaded';
import { useClass, useRegister } from '../../hooks/useClasses';
import { useRead } from '../../hooks/useRead';
import { useShared } from '../../hooks/useShared';
import { useText } from '../../hooks/useText';
import { useOutbox } from '../../state/outbox';
import { sheetInput } from '../../state/registers';
import { sheetDates, viewSheet } from '../../state/roll';
import { OpenSheet } from './OpenSheet';

interface Props {
  classId: string;
  date: Day;
  onDate(day: Day): void;
}

/** Puts a sheet together from what the phone holds. The server's copy joins in when it comes. */
export function RollCall({ classId, date, onDate }: Props): ReactElement {
  const t = useText();
  const className = useClass(classId).data?.name ?? t('sheet.title');
  const register = useRegister(classId);
  const fetched = useRead('getSheet', sheetInput(classId, date), { optional: true }).data;
  const entries = useOutbox((outbox) => outbox.entries);
  const held = register.data;
  const sheet = useMemo(
    () =>
      held && { view: viewSheet(held, date, fetched, entries), recent: sheetDates(held, entries) },
    [held, date, fetched, entries],
  );
  // A colleague's save or a sent entry then draws only the rows that it changed.
  const data = useShared(sheet);
  return (
    <LoadedScreen
      title={className}
      reading={{ data, error: register.error, refetch: register.refetch }}
    >
      {(shown) => (
        <OpenSheet key={classId + date} {...shown} {...{ classId, className, date, onDate }} />
      )}
    </LoadedScreen>
  );
}
