import { pickLanguage, type Language } from '@sunday-school/core';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { reportError } from '../device/crashReports';
import { i18n } from '../i18n';
import { readJson, writeJson } from '../kv';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  notifications: boolean;
  /** In a browser, until the user turns the offer down. */
  offersInstall: boolean;
}

const KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({
  appearance: 'system',
  language: 'system',
  notifications: true,
  offersInstall: true,
}));

function apply(change?: Partial<Preferences>): void {
  usePreferences.setState({ ...change });
  const { language } = usePreferences.getState();
  const system = pickLanguage(
    getLocales()
      .map(({ languageTag }) => languageTag)
      .join(),
  );
  void i18n.changeLanguage(language === 'system' ? system : language);
}

export async function loadPreferences(): Promise<void> {
  apply(await readJson<Preferences>(KEY));
}

export function prefer(change: Partial<Preferences>): void {
  apply(change);
  writeJson(KEY, usePreferences.getState()).catch(reportError);
}
