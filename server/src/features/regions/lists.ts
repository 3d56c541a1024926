import { offsetIn, type Language, type Regions } from '@sunday-school/core';
import { InvalidInput } from '../../support/refusal';
import { yieldThread } from '../../support/thread';

const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];
/** ISO 4217's codes for "no currency" and for testing. */
const NO_MONEY = ['XXX', 'XTS'];

function currencyNames(language: Language): (code: string) => string | undefined {
  const names = new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' });
  return (code) => (NO_MONEY.includes(code) ? undefined : names.of(code));
}

/** A currency that has been replaced passes, since an old phone gives it when it creates a school. */
export function requireRealCurrency(code: string | undefined): void {
  if (code && !currencyNames('en')(code)) throw new InvalidInput({ currency: { key: 'currency' } });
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
export async function listRegions(language: Language, now: number): Promise<Regions> {
  const timeZones = [];
  for (const id of TIME_ZONES) {
    timeZones.push({ id, name: zoneName(id, language, now), offset: offsetIn(id, now) });
    await yieldThread();
  }
  const currencyName = currencyNames(language);
  return {
    timeZones,
    currencies: Intl.supportedValuesOf('currency').flatMap((id) => {
      const name = currencyName(id);
      return name ? [{ id, name }] : [];
    }),
  };
}
