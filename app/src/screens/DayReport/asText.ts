import {
  chunks,
  DAY_COLUMNS,
  owesRoll,
  type DayColumn,
  type DayCounts,
  type DayRow,
  type School,
} from '@sunday-school/core';
import type { ShownReport } from '../../hooks/useDayReport';
import { translate as t } from '../../i18n';
import { showDay } from '../../utils/dates';
import { labelOf, showCount } from '../../utils/reportColumns';
import { dotted } from '../../utils/wording';
import {
  explainTotals,
  hasSheet,
  leadsOf,
  namesOf,
  showCoverage,
  showFreshness,
  showLead,
  showLeaders,
  showUnknown,
} from './wording';

const lines = (...texts: (string | undefined)[]): string => texts.filter(Boolean).join('\n');

const reported = (counts: DayCounts): DayColumn[] =>
  DAY_COLUMNS.filter((column) => counts[column] !== null);

/** The report for a chat, which keeps neither columns nor any one kind of markup. */
export function asText(report: ShownReport, { name, currency }: School): string {
  const { date, classes, totals, previous } = report;
  const fact = (counts: DayCounts, column: DayColumn): string =>
    `${labelOf(column)}: ${showCount(column, counts[column], currency)}`;
  const before = (column: DayColumn): string =>
    previous
      ? ` (${showDay(previous.date, 'short')}: ${showCount(column, previous[column], currency)})`
      : '';
  const ofClass = (row: DayRow): string =>
    lines(
      dotted(row.name, owesRoll(row) && t('day.figuresOnly')),
      // Two fit a chat's line on a small phone.
      ...chunks(reported(row), 2).map((pair) => dotted(...pair.map((column) => fact(row, column)))),
    );
  const leads = leadsOf(report).map(
    (lead) => `${showLead(lead, currency)}: ${showLeaders(report, lead)}`,
  );
  const missing = classes.filter(owesRoll);
  return [
    lines(dotted(t('day.title'), name), showDay(date, 'long'), showCoverage(report)),
    lines(...reported(totals).map((column) => fact(totals, column) + before(column))),
    lines(...leads),
    missing.length > 0 && `${t('day.missing', { count: missing.length })}: ${namesOf(missing)}`,
    showUnknown(report),
    ...(classes.length > 1 ? classes.filter(hasSheet).map(ofClass) : []),
    lines(explainTotals(report), showFreshness(report)),
  ]
    .filter(Boolean)
    .join('\n\n');
}
