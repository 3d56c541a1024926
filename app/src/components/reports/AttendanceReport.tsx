import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { call } from '../../api/client';
import { shareCsv, sharePdf } from '../../device/files';
import { useSchool } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { showPeriod } from '../../utils/dates';
import {
  forPrint,
  forSpreadsheet,
  hasFigures,
  periodTable,
  type Order,
  type ReportKind,
} from '../../utils/periodTable';
import { labelOf, showCount } from '../../utils/reportColumns';
import { reportCsv } from '../../utils/reportCsv';
import { reportPage } from '../../utils/reportPage';
import { dotted, showRateOf } from '../../utils/wording';
import { RateBars } from '../charts/RateBars';
import { Unanswered } from '../page/Loaded';
import { usePeriodPicker } from './PeriodPicker';
import { ReportTable } from './ReportTable';
import { Scroller } from '../page/Screen';
import { Updated } from '../page/Updated';
import { Button, Columns, EmptyState, Inline, Later, SummaryCard, type EmptyProps } from '../UI';

interface Props {
  by: ReportKind;
  /** The one class that it covers. Without it, all of the user's. */
  of?: { id: string; name: string };
  /** More controls, above the period. */
  controls?: ReactNode;
  action: EmptyProps['action'];
}

const BY_NAME: Order = { by: 'name', descending: false };

/** A report's period, total, table and chart, with its exports. */
export function AttendanceReport({ by, of, controls, action }: Props): ReactElement {
  const t = useText();
  const { name: schoolName, currency } = useSchool().school;
  const [period, periodPicker] = usePeriodPicker('quarter');
  const [orders, setOrders] = useState({ class: BY_NAME, student: BY_NAME });
  const input = { query: { ...period, by, classId: of?.id } };
  const report = useRead('getAttendanceReport', input);
  const exports = { pdf: useAction(), csv: useAction() };
  const [{ data }, isOneClass] = [report, !!of];
  const table = useMemo(() => data && periodTable(data, by, isOneClass), [data, by, isOneClass]);
  const title = t(by === 'class' ? 'report.byClass' : 'report.byStudent');

  async function share(format: keyof typeof exports): Promise<void> {
    // A file cannot say that it is out of date, so it is made from a new answer.
    const fresh = periodTable(await call('getAttendanceReport', input), by, isOneClass);
    const name = `${t(`fileName.attendanceBy_${by}`)}-${period.from}-${period.to}.${format}`;
    if (format === 'csv')
      return shareCsv(name, reportCsv(forSpreadsheet(fresh, orders[by], currency)));
    const page = reportPage({
      title: t('report.pdfTitle'),
      subtitle: dotted(schoolName, of?.name, showPeriod(period)),
      parts: [forPrint(fresh, orders[by], currency), fresh.note ?? ''],
      landscape: by === 'class',
    });
    return sharePdf(name, page);
  }

  return (
    <Scroller>
      <Columns>
        {controls}
        {periodPicker}
      </Columns>
      {!data || !table ? (
        <Unanswered reading={report} />
      ) : !hasFigures(data) ? (
        <EmptyState
          icon="stats-chart"
          title={t('report.noSheets')}
          text={t('report.noSheetsText')}
          action={action}
        />
      ) : (
        <>
          <SummaryCard
            figure={showRateOf(data)}
            counts={(['present', 'absent'] as const).map((column) => ({
              label: labelOf(column),
              value: showCount(column, table.total.figures[column], currency),
            }))}
          >
            <Updated of={report} />
          </SummaryCard>
          <Inline wrap>
            {(['pdf', 'csv'] as const).map((format) => (
              <Button
                key={format}
                grow
                icon="share-outline"
                label={format.toUpperCase()}
                name={t(format === 'pdf' ? 'report.exportPdf' : 'report.exportCsv')}
                disabled={!!report.error}
                busy={exports[format].busy}
                onPress={() => exports[format].run(() => share(format))}
              />
            ))}
          </Inline>
          <ReportTable
            key={by}
            {...{ title, by, table }}
            order={orders[by]}
            onOrder={(order) => setOrders({ ...orders, [by]: order })}
          />
          <Later>
            <RateBars tabled title={title} rows={data.rows} />
          </Later>
        </>
      )}
    </Scroller>
  );
}
