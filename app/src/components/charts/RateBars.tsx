import type { ReportRow } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { withTags } from '../../utils/namesakes';
import { showRate } from '../../utils/wording';
import { Button, Inline, Txt, View } from '../UI';
import { ChartCard } from './ChartCard';

const BARS = { atFirst: 12, more: 40 };
const THICKNESS = 10;
const ONE_LINE = 21;
/** The room under a label, for its bar and a gap. */
const UNDER_LABEL = THICKNESS + 8;

/** Bars that lie on their side, each under its label. All rows are as high as the longest label. */
function Bars({ rows, width }: { rows: readonly ReportRow[]; width: number }): ReactElement {
  const palette = usePalette();
  const [labelHeight, setLabelHeight] = useState(ONE_LINE);
  const pitch = labelHeight + UNDER_LABEL;
  const height = rows.length * pitch;
  // The library's own sideways chart keeps room for labels of one line, so an upright one is turned.
  const turned = {
    width: height,
    height: width,
    left: (width - height) / 2,
    top: (height - width) / 2 + labelHeight,
  };
  return (
    <View
      role="img"
      accessible
      aria-label={rows.map(({ name, rate }) => `${name} ${showRate(rate)}`).join(', ')}
      style={styles.frame}
    >
      <View aria-hidden style={[styles.plot, turned]}>
        <BarChart
          key={`${width} ${height}`}
          data={rows.map(({ rate }) => ({ value: rate * 100 }))}
          maxValue={100}
          width={height}
          height={width}
          barWidth={THICKNESS}
          spacing={pitch - THICKNESS}
          initialSpacing={0}
          endSpacing={0}
          barBorderRadius={THICKNESS / 2}
          frontColor={palette.primaryFill}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          xAxisLabelsHeight={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      {rows.map(({ id, name, rate }) => (
        <View key={id} aria-hidden style={{ height: pitch }}>
          <Inline
            style={styles.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setLabelHeight((most) => Math.max(most, Math.ceil(layout.height)))
            }
          >
            <Txt kind="small" tone="text" style={styles.name}>
              {name}
            </Txt>
            <Txt kind="label">{showRate(rate)}</Txt>
          </Inline>
        </View>
      ))}
    </View>
  );
}

/** A bar for each row that has a roll, the highest rate first. The full width is 100%. */
export function RateBars({
  rows,
  ...card
}: {
  title: string;
  rows: readonly ReportRow[];
  tabled?: boolean;
}): ReactElement {
  const t = useText();
  const [shown, setShown] = useState(BARS.atFirst);
  const ranked = useMemo(
    () =>
      withTags(rows)
        .filter(({ expected }) => expected > 0)
        .sort((a, b) => b.rate - a.rate),
    [rows],
  );
  return (
    <ChartCard
      {...card}
      rows={ranked}
      height={Math.min(shown, ranked.length) * (ONE_LINE + UNDER_LABEL)}
    >
      {(width) => (
        <>
          <Bars rows={ranked.slice(0, shown)} width={width} />
          {shown < ranked.length && (
            <Button
              kind="bare"
              label={t('report.moreBars', { shown, total: ranked.length })}
              onPress={() => setShown(shown + BARS.more)}
            />
          )}
        </>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  plot: { position: 'absolute', transform: [{ rotate: '90deg' }] },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: UNDER_LABEL,
    alignItems: 'flex-end',
    paddingBottom: 2,
  },
  name: { flex: 1 },
});
