import { signedCents, type FinanceSummary } from '@sunday-school/core';
import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack, SummaryCard, Txt, type Count } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { showMoney } from '../../utils/wording';
import { showChange, TONE_OF } from './wording';

interface Props {
  summary: FinanceSummary;
  children: ReactNode;
}

/** A period's balance, and the way from its opening balance to its running one, by category. */
export function Totals({ summary, children }: Props): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  const money = (cents: number): string => showMoney(cents, currency);
  const lines: Count[] = [
    { label: t('finance.opening'), value: money(summary.openingBalanceCents) },
    ...summary.byCategory.map((total) => ({
      label: t(`finance.${total.category}`),
      value: showChange(signedCents(total), currency),
      tone: TONE_OF[total.type],
    })),
  ];
  return (
    <SummaryCard
      figure={money(summary.balanceCents)}
      tone={summary.balanceCents < 0 ? 'error' : 'primary'}
      caption={t('finance.balance')}
      counts={[
        { label: t('finance.income'), value: money(summary.incomeCents), tone: TONE_OF.income },
        { label: t('finance.expense'), value: money(summary.expenseCents), tone: TONE_OF.expense },
        { label: t('finance.running'), value: money(summary.runningBalanceCents) },
      ]}
    >
      <Stack gap={2}>
        {lines.map(({ label, value, tone }) => (
          <Inline key={label + tone} accessible>
            <Stack grow>
              <Txt kind="small">{label}</Txt>
            </Stack>
            <Txt kind="label" tone={tone}>
              {value}
            </Txt>
          </Inline>
        ))}
      </Stack>
      {children}
    </SummaryCard>
  );
}
