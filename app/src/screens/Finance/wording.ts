import type { FinanceEntry } from '@sunday-school/core';
import { translate as t } from '../../i18n';
import { dotted, showMoney } from '../../utils/wording';
import { showDay } from '../../utils/dates';

export const TONE_OF = { income: 'success', expense: 'error' } as const;

export const showChange = (cents: number, currency: string): string =>
  `${cents < 0 ? '−' : '+'}${showMoney(Math.abs(cents), currency)}`;

/** Which sheets an entry records, if any, and its note. */
export function describeEntry({ type, offeringDate, note }: FinanceEntry): string {
  const origin = type === 'income' ? 'finance.fromSheets' : 'finance.sheetsLowered';
  return dotted(offeringDate && t(origin, { date: showDay(offeringDate, 'short') }), note);
}
