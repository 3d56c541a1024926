import { DAY_COLUMNS, owesRoll, type DayRow } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, ItemCard, Stack, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { showRate } from '../../utils/wording';
import { labelOf, showCount } from './wording';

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
      <Inline wrap gap={0} style={styles.counts}>
        {DAY_COLUMNS.filter((column) => column !== 'rate' && row[column] !== null).map((column) => (
          <Stack key={column} gap={0}>
            <Txt kind="caption">{labelOf(column)}</Txt>
            <Txt kind="strong">{showCount(column, row[column], currency)}</Txt>
          </Stack>
        ))}
      </Inline>
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  counts: { justifyContent: 'space-between', columnGap: 12, rowGap: 8 },
});
