import { useMemo, type ReactElement, type ReactNode } from 'react';
import { call } from '../api/client';
import { sharePdf } from '../device/files';
import { useSchool } from '../hooks/useAccount';
import { useAction } from '../hooks/useAction';
import { useRead } from '../hooks/useRead';
import { useText } from '../hooks/useText';
import { showPeriod } from '../utils/dates';
import { withTags } from '../utils/namesakes';
import { reportPage } from '../utils/reportPage';
import { dotted, showNumber, showRate } from '../utils/wording';
import { RateBars } from './charts/RateBars';
import { byId, List } from './List';
import { usePeriodPicker } from './PeriodPicker';
import { RateLine } from './RateLine';
import { Button, Card, SummaryCard, type EmptyProps } from './UI';

interface Props {
  by: 'class' | 'student';
  /** The one class that it covers. Without it, all of the user's. */
  of?: { id: string; name: string };
  /** More controls, above the period. */
  controls?: ReactNode;
  action: EmptyProps['action'];
}

/** A report's period, total, chart and table, with its export. */
export function AttendanceReport({ by, of, controls, action }: Props): ReactElement {
  const t = useText();
  const { school } = useSchool();
  const [period, periodPicker] = usePeriodPicker('quarter');
  const input = { query: { ...period, by, classId: of?.id } };
  const report = useRead('getAttendanceReport', input);
  const exporting = useAction();
  const { data } = report;
  const rows = useMemo(() => data && withTags(data.rows), [data]);
  const title = t(by === 'class' ? 'report.byClass' : 'report.byStudent');

  return (
    <List
      reading={{ ...report, data: data && (data.expected > 0 ? rows : []) }}
      keyOf={byId}
      renderItem={({ item }) => (
        <Card>
          <RateLine row={item} />
        </Card>
      )}
      empty={{
        icon: 'stats-chart',
        title: t('report.noSheets'),
        text: t('report.noSheetsText'),
        action,
      }}
      header={
        <>
          {controls}
          {periodPicker}
          {data && data.expected > 0 && (
            <>
              <SummaryCard
                figure={showRate(data.rate)}
                counts={[
                  { label: t('report.present'), value: showNumber(data.present), tone: 'success' },
                  { label: t('report.expected'), value: showNumber(data.expected) },
                ]}
              />
              <RateBars tabled title={title} rows={rows ?? []} />
              <Button
                icon="share-outline"
                label={t('report.exportPdf')}
                disabled={!!report.error}
                busy={exporting.busy}
                onPress={() =>
                  exporting.run(async () => {
                    // Paper cannot say that it is out of date, so it is printed from a new answer.
                    const total = await call('getAttendanceReport', input);
                    const subtitle = dotted(school.name, of?.name, showPeriod(period));
                    const nameHeading = t(by === 'class' ? 'class.one' : 'term.student');
                    const page = reportPage({
                      title: t('report.pdfTitle'),
                      subtitle,
                      parts: [
                        {
                          columns: [
                            nameHeading,
                            t('report.present'),
                            t('report.expected'),
                            t('report.rate'),
                          ],
                          rows: [
                            ...withTags(total.rows),
                            { ...total, name: t('report.total') },
                          ].map((row) => [
                            row.name,
                            showNumber(row.present),
                            showNumber(row.expected),
                            showRate(row.rate),
                          ]),
                        },
                      ],
                    });
                    return sharePdf(`attendance-${period.from}-${period.to}.pdf`, page);
                  })
                }
              />
            </>
          )}
        </>
      }
    />
  );
}
