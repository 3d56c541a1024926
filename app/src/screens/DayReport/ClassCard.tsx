import { owesRoll, type DayRow } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Inline, ItemCard, Stack, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { labelOf, showCount } from '../../utils/reportColumns';
import { showRate } from '../../utils/wording';

/** Each figure with the least of the card's width that it takes, so that the cards read down too. */
const LINES = [
  [
    ['enrolled', '27%'],
    ['present', '23%'],
    ['absent', '22%'],
    ['visitors', '21%'],
  ],
  [
    ['attending', '50%'],
    ['bibles', '22%'],
    ['offeringCents', '21%'],
  ],
] as const;

export function ClassCard({ row, onPress }: { row: DayRow; onPress(): void }): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  return (
    <ItemCard
      title={row.name}
      detail={owesRoll(row) ? t('day.figuresOnly') : undefined}
      trail={
        row.rate !== null && (
          <Txt kind="heading" tone="primary">
            {showRate(row.rate)}
          </Txt>
        )
      }
      onPress={onPress}
    >
      {LINES.map((line, at) => (
        <Inline key={at} wrap gap={0}>
          {line.map(([column, minWidth]) => (
            <Stack key={column} gap={0} style={{ minWidth, paddingRight: 4 }}>
              <Txt kind="caption">{labelOf(column)}</Txt>
              <Txt kind="strong">{showCount(column, row[column], currency)}</Txt>
            </Stack>
          ))}
        </Inline>
      ))}
    </ItemCard>
  );
}
