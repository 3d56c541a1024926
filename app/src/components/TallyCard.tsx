import { rateOf, type Tally } from '@sunday-school/core';
import type { ReactElement, ReactNode } from 'react';
import { useText } from '../hooks/useText';
import { showRate } from '../utils/wording';
import { SummaryCard } from './UI';

/** A rate, with how many are present and absent. */
export function TallyCard({
  tally,
  children,
}: {
  tally: Tally;
  children?: ReactNode;
}): ReactElement {
  const t = useText();
  return (
    <SummaryCard
      figure={showRate(rateOf(tally))}
      counts={[
        { label: t('sheet.present'), value: tally.present, tone: 'success' },
        { label: t('sheet.absent'), value: tally.expected - tally.present, tone: 'error' },
      ]}
    >
      {children}
    </SummaryCard>
  );
}
