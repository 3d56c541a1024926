import type { DayColumn } from '@sunday-school/core';
import { translate, type TextKey } from '../i18n';
import { showMoney, showNumber, showRate } from './wording';

const LABELS: Record<DayColumn | 'rolls', TextKey> = {
  enrolled: 'report.enrolled',
  present: 'sheet.present',
  absent: 'sheet.absent',
  visitors: 'sheet.visitors',
  attending: 'day.attending',
  bibles: 'sheet.bibles',
  offeringCents: 'sheet.offeringCents',
  rate: 'report.rate',
  rolls: 'day.rolls',
};
type Column = keyof typeof LABELS;

export const labelOf = (column: Column): string => translate(LABELS[column]);

export function showCount(column: Column, value: number | null, currency: string): string {
  if (value === null) return '–';
  if (column === 'offeringCents') return showMoney(value, currency);
  return column === 'rate' ? showRate(value) : showNumber(value);
}
