import type { Day } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { LoadedScreen } from '../../components/page/Loaded';
import { useClass } from '../../hooks/useClasses';
import { useSheet } from '../../hooks/useSheet';
import { useText } from '../../hooks/useText';
import { OpenSheet } from './OpenSheet';

interface Props {
  classId: string;
  date: Day;
  onDate(day: Day): void;
  /** Where the sheet is the whole Attendance tab, it leads to the day's report. */
  offersReport?: boolean;
}

/** A sheet, from what the phone holds. */
export function RollCall({ classId, date, onDate, offersReport }: Props): ReactElement {
  const t = useText();
  const className = useClass(classId).data?.name ?? t('sheet.title');
  return (
    <LoadedScreen title={className} reading={useSheet(classId, date)}>
      {(shown) => (
        <OpenSheet
          key={classId + date}
          {...shown}
          {...{ classId, className, date, onDate, offersReport }}
        />
      )}
    </LoadedScreen>
  );
}
