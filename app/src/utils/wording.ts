import { ageOn, decimalsOf, rateOf, type Day, type Tally } from '@sunday-school/core';
import { currentLanguage, translate } from '../i18n';

/** A whole percentage that says 0% or 100% only where that is exact. */
export function showRate(rate: number): string {
  const rounded = Math.round(rate * 100);
  return `${rate > 0 && rate < 1 ? Math.min(99, Math.max(1, rounded)) : rounded}%`;
}

/** Where nobody was expected there is no rate, which is not 0%. */
export const showRateOf = (tally: Tally): string =>
  tally.expected > 0 ? showRate(rateOf(tally)) : '–';

const moneyFormats = new Map<string, Intl.NumberFormat>();

export function showMoney(cents: number, currency: string): string {
  const decimals = decimalsOf(cents, currency);
  const key = currentLanguage() + currency + decimals;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(currentLanguage(), {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(key, format);
  return format.format(cents / 100);
}

/** What stands beside an amount, such as R$. Hermes on iOS has no `formatToParts` for numbers. */
export const showCurrency = (currency: string): string =>
  showMoney(0, currency).replace(/\s*0([.,]00)?\s*/, '');

/** A table has thousands of small counts, for which `toLocaleString` is slow and changes nothing. */
export const showNumber = (value: number): string =>
  Number.isInteger(value) && Math.abs(value) < 1000
    ? String(value)
    : value.toLocaleString(currentLanguage());

export function showAge(birthDate: Day | null, today: Day): string | undefined {
  return birthDate ? translate('common.age', { count: ageOn(birthDate, today) }) : undefined;
}

export const showAuthor = (name: string | null): string => name ?? translate('term.removedUser');

/** Joins the facts that there are. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export const firstNameOf = (name: string): string => name.split(' ')[0] ?? name;

export function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Gives capitals to a name that was typed all in one case. Any other is left as it is. */
export function capitalised(name: string): string {
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/(^|[\s-])(?!(d[aeo]s?|e)\s)\S/g, (start) => start.toUpperCase());
}
