import type { Translation } from '@sunday-school/core';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { translate, type TextKey } from '.';

const nameIn = (list: keyof Translation['date'], index: number): string =>
  translate(`date.${list}`).split(', ')[index] ?? '';

/** Has date-fns take its words from the translation, so that a language needs no other file. */
export const locale: Locale = {
  ...enUS,
  localize: {
    ...enUS.localize,
    month: (index, how) => nameIn(how?.width === 'wide' ? 'months' : 'shortMonths', index),
    quarter: (number) => nameIn('quarters', number - 1),
    day: (index, how) => nameIn(how?.width === 'wide' ? 'weekdays' : 'shortWeekdays', index),
  },
  formatDistance: (unit, count) => translate(`wait.${unit}` as TextKey, { count }),
};
