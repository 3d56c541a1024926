import type { ReportRow } from '@sunday-school/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { RateLine } from '../RateLine';
import { Button, Card, IconButton, Inline, Txt } from '../UI';

export const AXIS_WIDTH = 40;
const TABLE_STEP = 30;

/** The axis that both charts share: always 0 to 100%, however few or low the values are. */
export function useRateAxis(): object {
  const palette = usePalette();
  return {
    height: 150,
    maxValue: 100,
    noOfSections: 4,
    yAxisLabelTexts: ['0%', '25%', '50%', '75%', '100%'],
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: { color: palette.quiet, fontSize: 12 },
    xAxisColor: palette.border,
    rulesColor: palette.border,
    xAxisLabelsHeight: 0,
    disableScroll: true,
    endSpacing: 0,
  };
}

interface Props {
  title: string;
  rows: readonly ReportRow[];
  /** The screen lists the same figures below, so the card offers no table of its own. */
  tabled?: boolean;
  /** Draws the chart in the width that there is. */
  children(width: number): ReactNode;
}

/** A chart with its text alternative: the same figures as a table. */
export function ChartCard({ title, rows, tabled, children }: Props): ReactElement {
  const t = useText();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(0);
  return (
    <Card>
      <Inline>
        <Txt kind="strong" role="heading" aria-level={2} style={{ flex: 1 }}>
          {title}
        </Txt>
        {!tabled && rows.length > 0 && (
          <IconButton
            icon={listed ? 'bar-chart-outline' : 'list'}
            label={t(listed ? 'report.asChart' : 'report.asTable', { title })}
            onPress={() => setListed(listed ? 0 : TABLE_STEP)}
          />
        )}
      </Inline>
      {rows.length === 0 && <Txt kind="small">{t('report.noSheets')}</Txt>}
      {rows.slice(0, listed).map((row) => (
        <RateLine key={row.id} row={row} />
      ))}
      {listed > 0 && listed < rows.length && (
        <Button
          kind="bare"
          label={t('common.showMore')}
          onPress={() => setListed(listed + TABLE_STEP)}
        />
      )}
      {!listed && rows.length > 0 && (
        <View
          style={{ minHeight: 190 }}
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
          }
        >
          {width > 0 && children(width - AXIS_WIDTH)}
        </View>
      )}
    </Card>
  );
}
