import type { ReportRow } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { showRateOf } from '../../utils/wording';
import { Line, ProgressBar, Stack, Txt, type LineProps } from '../UI';

/** A name with its counts, its rate and a bar. */
export function RateLine({
  row,
  lead,
}: {
  row: Omit<ReportRow, 'id'>;
  lead?: LineProps['lead'];
}): ReactElement {
  const t = useText();
  return (
    <Stack gap={6} accessible>
      <Line
        title={row.name}
        detail={row.expected > 0 ? t('report.presentOf', { ...row }) : t('report.noRolls')}
        lead={lead}
        trail={
          <Txt kind="strong" tone="primary">
            {showRateOf(row)}
          </Txt>
        }
      />
      <ProgressBar share={row.rate} />
    </Stack>
  );
}
