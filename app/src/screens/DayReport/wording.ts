import type { DayLead, DayReport, DayRow } from '@sunday-school/core';
import type { ShownReport } from '../../hooks/useDayReport';
import { translate as t } from '../../i18n';
import { showMoment } from '../../utils/dates';
import { showCount } from '../../utils/reportColumns';

/* What the screen, the shared text and the PDF say alike. */

export const namesOf = (rows: readonly DayRow[]): string => rows.map(({ name }) => name).join(', ');

export const hasSheet = ({ status }: DayRow): boolean =>
  status === 'taken' || status === 'figuresOnly';

/** How much of the school the totals cover or, of a single class, which it is. */
export function showCoverage({ classes, totals: { rolls } }: DayReport): string {
  return classes.length === 1
    ? namesOf(classes)
    : t('day.reported', { rolls, count: classes.length });
}

/** A class that is alone leads nobody. */
export const leadsOf = ({ classes, leaders }: DayReport): DayLead[] =>
  classes.filter(hasSheet).length > 1 ? leaders : [];

export const showLead = ({ by, value }: DayLead, currency: string): string =>
  `${t(`day.leadBy_${by}`)} (${showCount(by, value, currency)})`;

export function showLeaders({ classes }: DayReport, { classIds }: DayLead): string {
  const names = namesOf(classes.filter(({ id }) => classIds.includes(id)));
  return classIds.length > 1 ? t('day.tie', { names }) : names;
}

export function showUnknown({ classes }: DayReport): string | undefined {
  const unknown = classes.filter(({ status }) => status === 'unknown');
  if (unknown.length === 0) return undefined;
  return `${t('day.unknownClasses', { count: unknown.length })}: ${namesOf(unknown)}`;
}

/** Empty where the figures are the server's of this moment. */
export function showFreshness({ asOf, waiting }: ShownReport): string {
  return [
    asOf && t('day.asOf', { time: showMoment(asOf) }),
    waiting && t('day.waiting', { count: waiting }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says why the classes do not add up to the totals, where they do not. */
export function explainTotals({ classes, totals }: DayReport): string | undefined {
  const places = classes.reduce((sum, { enrolled }) => sum + (enrolled ?? 0), 0);
  return places > (totals.enrolled ?? 0) ? t('day.countedOnce') : undefined;
}
