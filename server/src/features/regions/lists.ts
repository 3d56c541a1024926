import { offsetIn, type Language, type Regions } from '@sunday-school/core';
import { InvalidInput } from '../../support/refusal';

const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];
/** ISO 4217's codes for "no currency" and for testing. */
const NO_MONEY = ['XXX', 'XTS'];

function currencyName(code: string, language: Language): string | undefined {
  if (NO_MONEY.includes(code)) return undefined;
  return new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' }).of(code);
}

/** A currency that has been replaced passes, since an old phone gives it when it creates a school. */
export function requireRealCurrency(code: string | undefined): void {
  if (code && !currencyName(code, 'en')) throw new InvalidInput({ currency: { key: 'currency' } });
}

const zoneNames = new Map<string, string>();

function zoneName(timeZone: string, language: Language, now: number): string {
  const name =
    zoneNames.get(language + timeZone) ??
    new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' })
      .formatToParts(now)
      .find(({ type }) => type === 'timeZoneName')?.value ??
    '';
  zoneNames.set(language + timeZone, name);
  return name;
}

/** Phones cannot list these themselves: Hermes has neither the lists nor the names. */
export function listRegions(language: Language, now: number): Regions {
  return {
    timeZones: TIME_ZONES.map((id) => ({
      id,
      name: zoneName(id, language, now),
      offset: offsetIn(id, now),
    })),
    currencies: Intl.supportedValuesOf('currency').flatMap((id) => {
      const name = currencyName(id, language);
      return name ? [{ id, name }] : [];
    }),
  };
}
