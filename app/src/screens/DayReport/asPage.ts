import {
  DAY_COLUMNS,
  type DayCounts,
  type DayLead,
  type DayRow,
  type School,
} from '@sunday-school/core';
import type { ShownReport } from '../../hooks/useDayReport';
import { translate as t } from '../../i18n';
import type { PrintedPage } from '../../types/files';
import { showDay } from '../../utils/dates';
import { labelOf, showCount } from '../../utils/reportColumns';
import { reportPage } from '../../utils/reportPage';
import { dotted } from '../../utils/wording';
import {
  explainTotals,
  leadsOf,
  showCoverage,
  showFreshness,
  showLead,
  showLeaders,
} from './wording';

/** A longer tie is marked in the table, since its names would not leave room on the page. */
const MOST_NAMED = 4;
const isLong = ({ classIds }: DayLead): boolean => classIds.length > MOST_NAMED;

/** The report as one page to print. */
export function asPage(report: ShownReport, { name, currency }: School): PrintedPage {
  const { date, classes, totals, previous } = report;
  const leads = leadsOf(report);
  const cells = (counts: DayCounts, id = ''): string[] =>
    DAY_COLUMNS.map((column) => {
      const isMarked = leads.some(
        (lead) => lead.by === column && isLong(lead) && lead.classIds.includes(id),
      );
      return (isMarked ? '* ' : '') + showCount(column, counts[column], currency);
    });
  const ofClass = (row: DayRow): string[] => [
    dotted(row.name, row.status !== 'taken' && t(`day.${row.status}`)),
    ...cells(row, row.id),
  ];
  function ofLead(lead: DayLead): string {
    const who = isLong(lead)
      ? t('day.tie', { names: t('day.tiedMany', { count: lead.classIds.length }) })
      : showLeaders(report, lead);
    return `${showLead(lead, currency)}: ${who}`;
  }
  const foot = [[t('report.total'), ...cells(totals)]];
  if (previous) {
    const rolls = classes.length > 1 && `${labelOf('rolls')}: ${previous.rolls}`;
    foot.push([dotted(showDay(previous.date), rolls), ...cells(previous)]);
  }
  const notes = [explainTotals(report), showFreshness(report)].filter(Boolean).join(' ');
  return reportPage({
    title: t('day.title'),
    subtitle: dotted(name, showDay(date, 'long'), showCoverage(report)),
    onePage: true,
    parts: [
      {
        columns: [t('day.name'), ...DAY_COLUMNS.map(labelOf)],
        rows: classes.map(ofClass),
        totals: foot,
      },
      ...leads.map(ofLead),
      notes,
    ],
  });
}
