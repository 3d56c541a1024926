import type { Language, Tally } from '@sunday-school/core';
import type { ClassRef } from '../../access/classes';
import { Refusal } from '../../support/refusal';
import type { Recount } from '../rolls/recount';

const MOST_NAMED = 12;

/** Refuses a change that recounted saved sheets, and so takes it back, naming the latest of them. */
export function requireNoRecount(
  recounts: readonly Recount[],
  classes: readonly Pick<ClassRef, 'key' | 'name'>[],
  language: Language,
): void {
  if (recounts.length === 0) return;
  const calendar = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  const count = ({ present, expected }: Tally): string => `${present}/${expected}`;
  const named = [...recounts]
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MOST_NAMED)
    .map(({ classKey, date, before, after }) => {
      const name = classes.length > 1 && classes.find(({ key }) => key === classKey)?.name;
      const day = calendar.format(Date.parse(date));
      return `${name ? `${name}, ` : ''}${day} (${count(before)} → ${count(after)})`;
    });
  if (recounts.length > MOST_NAMED) named.push(`… (+${recounts.length - MOST_NAMED})`);
  throw new Refusal('recounts_sheets', { sheets: named.join('; ') });
}
