import { TRANSLATIONS, type Language } from '../text/translations';
import { LIMITS } from './limits';

export type AmountProblem = 'amountUnreadable' | 'amountAmbiguous' | 'amountTooLarge';
export type AmountReading = { cents: number } | { problem: AmountProblem };

const decimalMarkOf = (language: Language): string => TRANSLATIONS[language].locale.decimalMark;

/** The currencies that have no minor unit in ISO 4217. They are stored in hundredths like any other. */
const WHOLE_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);

export const hasCents = (currency: string): boolean => !WHOLE_CURRENCIES.includes(currency);

/** How many decimals an amount is written with. A fraction that is stored always shows. */
export function decimalsOf(cents: number, currency: string): 0 | 2 {
  return hasCents(currency) || cents % 100 !== 0 ? 2 : 0;
}

// Whole units, plain or in groups of three, then an optional mark with up to two decimals.
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:([., ])\d{3})(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads a typed amount in the user's language. One that can be read two ways is refused. */
export function readAmount(typed: string, language: Language): AmountReading {
  const text = typed
    .replace(/^\s*(?:R\$|US\$|[$€£¥￥])|[$€£¥￥円]\s*$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const [, whole, groupMark, decimalMark, decimals = ''] = AMOUNT.exec(text) ?? [];
  if (whole === undefined || !/\d/.test(text) || (groupMark && groupMark === decimalMark)) {
    return { problem: 'amountUnreadable' };
  }
  // In English "1.234" is either three decimals or a foreign thousand.
  if (groupMark === decimalMarkOf(language) && !decimalMark) return { problem: 'amountAmbiguous' };
  const cents = Number(whole.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
  return cents > LIMITS.amountCents ? { problem: 'amountTooLarge' } : { cents };
}

/** An amount as the user would type it, for filling a field. */
export function writeAmount(cents: number, language: Language, currency = 'USD'): string {
  const whole = String(Math.floor(cents / 100));
  if (decimalsOf(cents, currency) === 0) return whole;
  return `${whole}${decimalMarkOf(language)}${String(cents % 100).padStart(2, '0')}`;
}
