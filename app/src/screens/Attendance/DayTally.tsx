import type { Day } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { SummaryCard } from '../../components/UI';
import { useDayReport } from '../../hooks/useDayReport';
import { useText } from '../../hooks/useText';
import { showRate } from '../../utils/wording';

/** The head of the day's report, so that the two never disagree. */
export function DayTally({ date }: { date: Day }): ReactElement | null {
  const t = useText();
  const totals = useDayReport(date, { compares: false }).data?.totals;
  if (!totals || totals.rate === null) return null;
  return (
    <SummaryCard
      figure={showRate(totals.rate)}
      counts={[
        { label: t('sheet.present'), value: totals.present ?? 0, tone: 'success' },
        { label: t('sheet.absent'), value: totals.absent ?? 0, tone: 'error' },
      ]}
    />
  );
}
