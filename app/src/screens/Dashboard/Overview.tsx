import { pool, type Dashboard, type Period, type ReportRow, type Unit } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { AbsenteeCount } from '../../components/reports/AbsenteeCount';
import { RateBars } from '../../components/charts/RateBars';
import { RateTrend } from './RateTrend';
import { Unanswered } from '../../components/page/Loaded';
import { Updated } from '../../components/page/Updated';
import { usePeriodPicker } from '../../components/reports/PeriodPicker';
import { RateLine } from '../../components/charts/RateLine';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  Later,
  Pill,
  SummaryCard,
  Txt,
} from '../../components/UI';
import { useNoClassesPrompt } from '../../components/classes/useNoClassesPrompt';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { withTags } from '../../utils/namesakes';
import { showMoney, showNumber, showRateOf } from '../../utils/wording';

function Figures({
  dashboard: { byClass, byDate, top, totals },
  updated,
}: {
  dashboard: Dashboard;
  updated: ReactElement;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { currency } = useSchool().school;
  const noClasses = useNoClassesPrompt();
  const total = pool(byDate);
  if (byClass.length === 0) return <EmptyState {...noClasses} />;
  const isTaken = byDate.length > 0;
  const summary = (
    <SummaryCard
      figure={showRateOf(total)}
      caption={isTaken ? t('report.presentOf', { ...total }) : t('report.noSheets')}
      counts={[
        { label: t('report.enrolled'), value: showNumber(totals.enrolled) },
        { label: t('sheet.visitors'), value: showNumber(totals.visitors) },
        { label: t('report.offerings'), value: showMoney(totals.offeringCents, currency) },
      ]}
    >
      {updated}
    </SummaryCard>
  );
  if (!isTaken) {
    return (
      <>
        {summary}
        <Txt kind="small" centred>
          {t('report.noSheetsText')}
        </Txt>
        <Columns>
          <Button
            grow
            kind="main"
            label={t('sheet.take')}
            onPress={() => navigation.navigate('Home', { screen: 'Attendance' })}
          />
          <AbsenteeCount />
        </Columns>
      </>
    );
  }
  // The count of absentees follows the bars, and on a laptop fills the shorter column.
  const hasFewBars = byClass.length <= 5;
  return (
    <>
      {summary}
      <Columns>
        <>
          <RateBars title={t('report.byClass')} rows={byClass} />
          {hasFewBars && <AbsenteeCount />}
        </>
        <Later>
          {!hasFewBars && <AbsenteeCount />}
          <RateTrend
            title={t('report.byDate')}
            points={byDate.filter(({ expected }) => expected > 0)}
          />
        </Later>
      </Columns>
      <Later>
        <Card>
          <Txt kind="strong" role="heading" aria-level={2}>
            {t('report.top')}
          </Txt>
          <Ranking rows={withTags(top)} />
        </Card>
      </Later>
    </>
  );
}

/** Where there is room, its second half stands beside the first. */
function Ranking({ rows }: { rows: readonly ReportRow[] }): ReactElement {
  const lines = rows.map((row, index) => (
    <RateLine key={row.id} row={row} lead={<Pill text={String(index + 1)} />} />
  ));
  const half = Math.ceil(lines.length / 2);
  return (
    <Columns apart={44}>
      <>{lines.slice(0, half)}</>
      {half < lines.length && <>{lines.slice(half)}</>}
    </Columns>
  );
}

/** From a unit's first lesson to its last. */
function periodOf({ lessons, startDate }: Unit): Period {
  const dates = lessons.map(({ date }) => date).sort();
  return { from: dates[0] ?? startDate, to: dates.at(-1) ?? startDate };
}

/** A period with its figures: those of a unit, or of all the user's classes. */
export function Overview({ unit }: { unit?: Unit }): ReactElement {
  const [period, periodPicker] = usePeriodPicker('quarter', unit && periodOf(unit));
  const dashboard = useRead('getDashboard', { query: { ...period, unitId: unit?.id } });
  return (
    <>
      {periodPicker}
      {dashboard.data ? (
        <Figures dashboard={dashboard.data} updated={<Updated of={dashboard} />} />
      ) : (
        <>
          {dashboard.error && <AbsenteeCount />}
          <Unanswered reading={dashboard} />
        </>
      )}
    </>
  );
}
