import type { ReportRow } from '@sunday-school/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../hooks/useText';
import { RateLine } from './RateLine';
import { Button, Card, IconButton, Inline, Txt } from '../UI';

const TABLE_STEP = 30;

interface Props {
  title: string;
  rows: readonly ReportRow[];
  /** The screen lists the same figures below, so the card offers no table of its own. */
  tabled?: boolean;
  /** The room to keep until the chart is drawn. */
  height: number;
  /** Draws the chart in the width that there is. */
  children(width: number): ReactNode;
}

/** A chart with its text alternative: the same figures as a table. */
export function ChartCard({ title, rows, tabled, height, children }: Props): ReactElement {
  const t = useText();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(0);
  const offersTable = !tabled && rows.length > 0;
  return (
    <Card>
      <Inline style={offersTable && { marginVertical: -10 }}>
        <Txt kind="strong" role="heading" aria-level={2} style={{ flex: 1 }}>
          {title}
        </Txt>
        {offersTable && (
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
          style={{ minHeight: height }}
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
          }
        >
          {width > 0 && children(width)}
        </View>
      )}
    </Card>
  );
}
