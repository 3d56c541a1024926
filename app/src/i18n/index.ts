import {
  LANGUAGES,
  translationOptions,
  TRANSLATIONS,
  type Language,
  type Problem,
  type TextKey,
} from '@sunday-school/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export type { TextKey };

export type Translate = (
  key: TextKey,
  values?: Record<string, unknown> & { count?: number },
) => string;

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES = LANGUAGES.map((value) => ({
  value,
  label: TRANSLATIONS[value].locale.name,
}));

export const i18n = createInstance().use(initReactI18next);
void i18n.init({ ...translationOptions(), lng: 'en' });

/** Texts without values, by language and key. A sheet asks for several at each tap and each key. */
const plainTexts = new Map<string, string>();

function plainText(key: TextKey): string {
  const name = i18n.language + key;
  const text = plainTexts.get(name) ?? i18n.t(key);
  plainTexts.set(name, text);
  return text;
}

/** For code outside React. A component takes `useText`, which also follows a change of language. */
export const translate: Translate = (key, values) =>
  values ? i18n.t(key, { count: values.count, replace: values }) : plainText(key);

export const currentLanguage = (): Language => i18n.language as Language;

export const wordProblem = ({ key, limit }: Problem): string =>
  translate(`problem.${key}`, { limit });
