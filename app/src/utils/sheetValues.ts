import type { Disagreement } from '@sunday-school/core';
import { translate as t } from '../i18n';
import { showMoney } from './wording';

type Subject = Pick<Disagreement, 'field' | 'fullName'>;

/** A student's name, or the name of one of a sheet's numbers. */
export function showSubject({ field, fullName }: Subject): string {
  return field === 'present' ? (fullName ?? '') : t(`sheet.${field}`);
}

export function showValue(
  { field }: Pick<Subject, 'field'>,
  value: number,
  currency: string,
): string {
  if (field === 'present') return t(value ? 'sheet.isPresent' : 'sheet.isAbsent');
  return field === 'offeringCents' ? showMoney(value, currency) : String(value);
}
