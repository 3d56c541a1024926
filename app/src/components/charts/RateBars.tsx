import type { ReportRow } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { showRate } from '../../utils/wording';
import { IconButton, Inline, Txt } from '../UI';
import { AXIS_WIDTH, ChartCard, useRateAxis } from './ChartCard';

/** Wide enough for a short name on two lines. */
const NARROWEST_SLOT = 56;
const BAR_WIDTH = 28;

function Bars({ rows, width }: { rows: readonly ReportRow[]; width: number }): ReactElement {
  const t = useText();
  const [wanted, setPage] = useState(0);
  const perPage = Math.max(1, Math.floor(width / NARROWEST_SLOT));
  const lastPage = Math.ceil(rows.length / perPage) - 1;
  const page = Math.min(wanted, lastPage);
  const shown = rows.slice(page * perPage, (page + 1) * perPage);
  const slot = width / Math.min(perPage, rows.length);
  return (
    <>
      <View
        role="img"
        accessible
        aria-label={shown.map(({ name, rate }) => `${name} ${showRate(rate)}`).join(', ')}
      >
        <View aria-hidden style={styles.plot}>
          <BarChart
            {...useRateAxis()}
            key={`${page} ${width}`}
            // On the web the library adds `initialSpacing` twice, so a bar of no width makes the margin.
            data={[
              { value: 0, barWidth: 0.01, spacing: (slot - BAR_WIDTH) / 2 },
              ...shown.map(({ rate }) => ({ value: rate * 100 })),
            ]}
            width={width}
            barWidth={BAR_WIDTH}
            spacing={slot - BAR_WIDTH}
            initialSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            frontColor={usePalette().primaryFill}
            disablePress
          />
        </View>
        <View aria-hidden style={styles.names}>
          {shown.map(({ id, name, rate }) => (
            <View key={id} style={{ width: slot, paddingHorizontal: 1 }}>
              <Txt kind="label" centred maxFontSizeMultiplier={1.2}>
                {showRate(rate)}
              </Txt>
              <Txt
                kind="small"
                centred
                numberOfLines={3}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
              >
                {name}
              </Txt>
            </View>
          ))}
        </View>
      </View>
      {lastPage > 0 && (
        <Inline>
          <IconButton
            icon="chevron-back"
            label={t('report.previousBars')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Txt kind="small" centred style={{ flex: 1 }}>
            {t('report.barsShown', {
              first: page * perPage + 1,
              last: page * perPage + shown.length,
              total: rows.length,
            })}
          </Txt>
          <IconButton
            icon="chevron-forward"
            label={t('report.nextBars')}
            disabled={page === lastPage}
            onPress={() => setPage(page + 1)}
          />
        </Inline>
      )}
    </>
  );
}

/** A bar for each row that has sheets. Where they do not all fit with their names, it turns pages. */
export function RateBars({
  rows,
  ...card
}: {
  title: string;
  rows: readonly ReportRow[];
  tabled?: boolean;
}): ReactElement {
  const counted = rows.filter(({ expected }) => expected > 0);
  return (
    <ChartCard {...card} rows={counted}>
      {(width) => <Bars rows={counted} width={width} />}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  names: { flexDirection: 'row', marginLeft: AXIS_WIDTH, minHeight: 48 },
  name: { fontSize: 11 },
});
