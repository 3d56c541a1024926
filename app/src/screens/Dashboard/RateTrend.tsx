import type { Day, Tally } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';
import { showRate } from '../../utils/wording';
import { Txt, View } from '../../components/UI';
import { ChartCard } from '../../components/charts/ChartCard';

type Point = Tally & { date: Day; rate: number };

const AXIS_WIDTH = 40;
const MARGIN = 8;
/** With less room than this for each, dots would run together. */
const ROOM_FOR_A_DOT = 12;

function Trend({ points, width }: { points: readonly Point[]; width: number }): ReactElement {
  const t = useText();
  const { secondaryFill, quiet, border } = usePalette();
  const spacing = (width - 2 * MARGIN) / Math.max(1, points.length - 1);
  const ends = points.filter((_, index) => index === 0 || index === points.length - 1);
  const rates = points.map(({ rate }) => rate);
  const summary = t('report.trendSummary', {
    count: points.length,
    date: showDay(points.at(-1)?.date ?? ''),
    last: showRate(rates.at(-1) ?? 0),
    low: showRate(Math.min(...rates)),
    high: showRate(Math.max(...rates)),
  });
  return (
    <View role="img" accessible aria-label={summary}>
      <View aria-hidden style={styles.plot}>
        <LineChart
          key={`${points.length} ${width}`}
          data={rates.map((rate) => ({ value: rate * 100 }))}
          width={width}
          height={150}
          maxValue={100}
          noOfSections={4}
          yAxisLabelTexts={['0%', '25%', '50%', '75%', '100%']}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={{ color: quiet, fontSize: 12 }}
          xAxisColor={border}
          rulesColor={border}
          xAxisLabelsHeight={0}
          disableScroll
          endSpacing={0}
          spacing={spacing}
          initialSpacing={points.length === 1 ? width / 2 : MARGIN}
          color={secondaryFill}
          thickness={spacing < 3 ? 1 : 2.5}
          dataPointsColor={secondaryFill}
          dataPointsRadius={4}
          hideDataPoints={spacing < ROOM_FOR_A_DOT}
        />
      </View>
      <View aria-hidden style={[styles.ends, ends.length === 1 && styles.single]}>
        {ends.map(({ date, rate }) => (
          <View key={date}>
            <Txt kind="label" centred maxFontSizeMultiplier={1.2}>
              {showRate(rate)}
            </Txt>
            <Txt kind="small" centred maxFontSizeMultiplier={1.2} style={styles.date}>
              {showDay(date)}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

/** A point for each date that has a sheet. */
export function RateTrend({
  title,
  points,
}: {
  title: string;
  points: readonly Point[];
}): ReactElement {
  const rows = points
    .map((point) => ({ ...point, id: point.date, name: showDay(point.date) }))
    .reverse();
  return (
    <ChartCard title={title} rows={rows} height={190}>
      {(width) => <Trend points={points} width={width - AXIS_WIDTH} />}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  single: { justifyContent: 'center' },
  date: { fontSize: 11 },
});
