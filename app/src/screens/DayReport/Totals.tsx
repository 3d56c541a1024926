import { DAY_COLUMNS, type DayReport } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Card, Inline, ProgressBar, Txt, View } from '../../components/UI';
import { RADIUS } from '../../constants/shape';
import { useSchool } from '../../hooks/useAccount';
import { paletteStyles } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';
import { labelOf, showCount } from '../../utils/reportColumns';
import { explainTotals, showCoverage } from './wording';

/** One figure to a line, in the order in which they are read out, each beside the previous date's. */
export function Totals({ report }: { report: DayReport }): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { school, today } = useSchool();
  const { date, classes, totals, previous } = report;
  const isSchool = classes.length > 1;
  // Fewer classes would otherwise read as fewer people.
  const differs = isSchool && previous && previous.rolls !== totals.rolls;
  const note = explainTotals(report);
  return (
    <Card style={styles.card}>
      <Txt kind="strong" role="heading" aria-level={2}>
        {showCoverage(report)}
      </Txt>
      {isSchool && <ProgressBar share={totals.rolls / classes.length} />}
      <View role="table" aria-label={t('report.total')}>
        <Inline role="row" style={styles.row}>
          <Txt role="columnheader" kind="small" style={styles.label}>
            {t('report.total')}
          </Txt>
          <Txt role="columnheader" kind="label" style={styles.figure}>
            {date === today ? t('common.today') : showDay(date, 'short')}
          </Txt>
          {previous && (
            <Txt role="columnheader" kind="small" style={[styles.figure, styles.before]}>
              {showDay(previous.date, 'short')}
            </Txt>
          )}
        </Inline>
        {[...DAY_COLUMNS, ...(differs ? (['rolls'] as const) : [])].map((column) => {
          const tone = column === 'attending' ? 'primary' : undefined;
          return (
            <Inline key={column} role="row" style={[styles.row, styles.ruled]}>
              <Txt
                role="rowheader"
                kind={tone ? 'strong' : 'body'}
                tone={tone}
                style={styles.label}
              >
                {labelOf(column)}
              </Txt>
              <Txt role="cell" kind="heading" tone={tone} style={styles.figure}>
                {showCount(column, totals[column], school.currency)}
              </Txt>
              {previous && (
                <Txt role="cell" kind="small" style={[styles.figure, styles.before]}>
                  {showCount(column, previous[column], school.currency)}
                </Txt>
              )}
            </Inline>
          );
        })}
      </View>
      {!!note && <Txt kind="caption">{note}</Txt>}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { borderRadius: RADIUS.summary, gap: 8, paddingBottom: 10 },
  // A large amount, or large text, goes on to a second line.
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingVertical: 4 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
  label: { flexGrow: 1, flexBasis: 60 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  before: { minWidth: '26%' },
}));
