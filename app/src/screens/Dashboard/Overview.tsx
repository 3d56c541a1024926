import { pool, type Dashboard, type Period, type Unit } from '@sunday-school/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AbsenteeCount } from '../../components/reports/AbsenteeCount';
import { RateBars } from '../../components/charts/RateBars';
import { RateTrend } from '../../components/charts/RateTrend';
import { Unanswered } from '../../components/page/Loaded';
import { usePeriodPicker } from '../../components/reports/PeriodPicker';
import { RateLine } from '../../components/charts/RateLine';
import { Button, Card, EmptyState, Pill, SummaryCard, Txt } from '../../components/UI';
import { useNoClassesPrompt } from '../../components/classes/useNoClassesPrompt';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { withTags } from '../../utils/namesakes';
import { showMoney, showNumber, showRateOf } from '../../utils/wording';

function Figures({
  dashboard: { byClass, byDate, top, totals },
}: {
  dashboard: Dashboard;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { currency } = useSchool().school;
  const noClasses = useNoClassesPrompt();
  const total = pool(byDate);
  if (byClass.length === 0) return <EmptyState {...noClasses} />;
  const isTaken = byDate.length > 0;
  return (
    <>
      <SummaryCard
        figure={showRateOf(total)}
        caption={isTaken ? t('report.presentOf', { ...total }) : t('report.noSheets')}
        counts={[
          { label: t('report.enrolled'), value: showNumber(totals.enrolled) },
          { label: t('sheet.visitors'), value: showNumber(totals.visitors) },
          { label: t('report.offerings'), value: showMoney(totals.offeringCents, currency) },
        ]}
      />
      {isTaken ? (
        <>
          <AbsenteeCount />
          <RateBars title={t('report.byClass')} rows={withTags(byClass)} />
          <RateTrend
            title={t('report.byDate')}
            points={byDate.filter(({ expected }) => expected > 0)}
          />
          <Card>
            <Txt kind="strong" role="heading" aria-level={2}>
              {t('report.top')}
            </Txt>
            {withTags(top).map((row, index) => (
              <RateLine key={row.id} row={row} lead={<Pill text={String(index + 1)} />} />
            ))}
          </Card>
        </>
      ) : (
        <>
          <Txt kind="small" centred>
            {t('report.noSheetsText')}
          </Txt>
          <Button
            kind="main"
            label={t('sheet.take')}
            onPress={() => navigation.navigate('Home', { screen: 'Attendance' })}
          />
          <AbsenteeCount />
        </>
      )}
    </>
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
  // Out of sight, it does not fetch at every save in the school.
  const enabled = useIsFocused();
  const dashboard = useRead(
    'getDashboard',
    { query: { ...period, unitId: unit?.id } },
    { enabled },
  );
  return (
    <>
      {periodPicker}
      {dashboard.data ? (
        <Figures dashboard={dashboard.data} />
      ) : (
        <>
          {dashboard.error && <AbsenteeCount />}
          <Unanswered reading={dashboard} />
        </>
      )}
    </>
  );
}
