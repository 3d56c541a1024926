import { schoolForm, type School } from '@sunday-school/core';
import { getCalendars, getLocales } from 'expo-localization';

/** A browser tells its region but no currency, so these are for the web's English and Portuguese users. */
const CURRENCIES: Record<string, string> = {
  AO: 'AOA',
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CV: 'CVE',
  GB: 'GBP',
  GH: 'GHS',
  IE: 'EUR',
  IN: 'INR',
  JM: 'JMD',
  KE: 'KES',
  MZ: 'MZN',
  NG: 'NGN',
  NZ: 'NZD',
  PH: 'PHP',
  PT: 'EUR',
  SG: 'SGD',
  UG: 'UGX',
  ZA: 'ZAR',
};

/** The phone's time zone and currency, as far as it knows them. */
export function phoneSettings(): Partial<Pick<School, 'timeZone' | 'currency'>> {
  const [{ currencyCode, regionCode }] = getLocales();
  return {
    timeZone: schoolForm.shape.timeZone.safeParse(getCalendars()[0].timeZone).data,
    currency: currencyCode ?? CURRENCIES[regionCode ?? ''],
  };
}

const LETTER_REGIONS = ['CA', 'CL', 'CO', 'MX', 'PH', 'PR', 'US', 'VE'];

/** US Letter where that is the custom, and A4 elsewhere, in points. */
export function paperSize(): { width: number; height: number } {
  return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '')
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 };
}
