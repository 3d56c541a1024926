import type { Disagreement, SheetPlace } from '@sunday-school/core';
import { translate as t } from '../i18n';
import { showDay } from './dates';
import { showMoney } from './wording';

type Subject = Pick<Disagreement, 'field' | 'fullName' | 'personId'>;

/** Gives the tag of a person who has a namesake. */
export type Tagger = (personId: string) => string | undefined;

/** A student's name, or the name of one of a sheet's numbers. */
export function showSubject({ field, fullName, personId }: Subject, tag?: Tagger): string {
  if (field !== 'present') return t(`sheet.${field}`);
  return [fullName, personId && tag?.(personId)].filter(Boolean).join(' ');
}

export const showPlace = ({ className, date }: SheetPlace): string =>
  `${className}, ${showDay(date, 'weekday')}`;

export function showValue(
  { field }: Pick<Subject, 'field'>,
  value: number,
  currency: string,
): string {
  if (field === 'present') return t(value ? 'sheet.isPresent' : 'sheet.isAbsent');
  return field === 'offeringCents' ? showMoney(value, currency) : String(value);
}
