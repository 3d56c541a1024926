import type { ReportRow } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../hooks/useText';
import { showRate } from '../utils/wording';
import { Line, ProgressBar, Stack, Txt, type LineProps } from './UI';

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
        detail={t('report.presentOf', { ...row })}
        lead={lead}
        trail={
          <Txt kind="strong" tone="primary">
            {showRate(row.rate)}
          </Txt>
        }
      />
      <ProgressBar share={row.rate} />
    </Stack>
  );
}
