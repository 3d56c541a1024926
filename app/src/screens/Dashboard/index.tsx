import { LIMITS, pool, rateOf } from '@sunday-school/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Output } from '../../api/client';
import { RateBars } from '../../components/charts/RateBars';
import { RateTrend } from '../../components/charts/RateTrend';
import { ErasureNotices } from '../../components/ErasureNotices';
import { Loaded } from '../../components/Loaded';
import { usePeriodPicker } from '../../components/PeriodPicker';
import { RateLine } from '../../components/RateLine';
import { Screen } from '../../components/Screen';
import { Card, EmptyState, Notice, Pill, SelectField, SummaryCard, Txt } from '../../components/UI';
import { useNoClassesPrompt } from '../../components/useNoClassesPrompt';
import { useSchool } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { usePendingCount } from '../../hooks/usePendingCount';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { withTags } from '../../utils/namesakes';
import { firstNameOf, showMoney, showNumber, showRate } from '../../utils/wording';
import { FirstSteps, useFirstSteps } from './FirstSteps';
import { ServerTrouble } from './ServerTrouble';

function Figures({
  dashboard: { byClass, byDate, top, totals },
}: {
  dashboard: Output<'getDashboard'>;
}): ReactElement {
  const t = useText();
  const go = useGo();
  const { currency } = useSchool().school;
  const noClasses = useNoClassesPrompt();
  const total = pool(byDate);
  return (
    <>
      <SummaryCard
        figure={showRate(rateOf(total))}
        caption={t('report.presentOf', { ...total })}
        counts={[
          { label: t('report.enrolled'), value: showNumber(totals.enrolled) },
          { label: t('sheet.visitors'), value: showNumber(totals.visitors) },
          { label: t('report.offerings'), value: showMoney(totals.offeringCents, currency) },
        ]}
      />
      {byDate.length > 0 ? (
        <>
          <RateBars title={t('report.byClass')} rows={byClass} />
          <RateTrend title={t('report.byDate')} points={byDate} />
          <Card>
            <Txt kind="strong" role="heading" aria-level={2}>
              {t('report.top')}
            </Txt>
            {withTags(top).map((row, index) => (
              <RateLine key={row.id} row={row} lead={<Pill text={String(index + 1)} />} />
            ))}
          </Card>
        </>
      ) : byClass.length > 0 ? (
        <EmptyState
          icon="stats-chart"
          title={t('report.noSheets')}
          text={t('report.noSheetsText')}
          action={{
            label: t('sheet.take'),
            onPress: () => go.navigate('Home', { screen: 'Attendance' }),
          }}
        />
      ) : (
        <EmptyState {...noClasses} />
      )}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const { school, membership } = useSchool();
  const [period, periodPicker] = usePeriodPicker('quarter');
  const [chosenUnit, setUnitId] = useState('');
  // Out of sight, it does not fetch at every save in the school.
  const enabled = useIsFocused();
  const units =
    useRead('listUnits', { query: { as: 'staff', limit: LIMITS.pageSize } }, { enabled }).data
      ?.items ?? [];
  const unitId = units.find(({ id }) => id === chosenUnit)?.id;
  const dashboard = useRead('getDashboard', { query: { ...period, unitId } }, { enabled });
  const count = usePendingCount();
  const steps = useFirstSteps(enabled);
  return (
    <Screen
      greeting
      title={t('report.greeting', { name: firstNameOf(membership.displayName ?? '') })}
      subtitle={school.name}
    >
      <ServerTrouble inSight={enabled} />
      {count > 0 && (
        <Notice
          mood="warning"
          icon="person-add"
          text={t('member.requestsWait', { count })}
          onPress={() => go.navigate('Members')}
        />
      )}
      <ErasureNotices />
      {steps && <FirstSteps steps={steps} />}
      {periodPicker}
      {units.length > 0 && (
        <SelectField
          unlabelled
          optional
          icon="book-outline"
          label={t('unit.one')}
          placeholder={t('unit.all')}
          options={units.map(({ id, title, className }) => ({
            id,
            name: `${title} · ${className}`,
          }))}
          value={unitId ?? ''}
          onChange={setUnitId}
        />
      )}
      <Loaded reading={dashboard}>{(data) => <Figures dashboard={data} />}</Loaded>
    </Screen>
  );
}
