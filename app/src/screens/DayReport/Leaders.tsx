import type { DayReport } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Card, Inline, SectionTitle, Stack, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { showCount } from '../../utils/reportColumns';
import { leadsOf, showLeaders } from './wording';

export function Leaders({ report }: { report: DayReport }): ReactElement | null {
  const t = useText();
  const { currency } = useSchool().school;
  const leads = leadsOf(report);
  if (leads.length === 0) return null;
  return (
    <Stack gap={8}>
      <SectionTitle>{t('day.leaders')}</SectionTitle>
      <Card>
        {leads.map((lead) => (
          <Stack key={lead.by} gap={0} accessible>
            <Inline>
              <Stack grow>
                <Txt kind="small">{t(`day.leadBy_${lead.by}`)}</Txt>
              </Stack>
              <Txt kind="heading" tone="primary">
                {showCount(lead.by, lead.value, currency)}
              </Txt>
            </Inline>
            <Txt kind="strong">{showLeaders(report, lead)}</Txt>
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}
