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

/** For code outside React. A component takes `useText`, which also follows a change of language. */
export const translate: Translate = (key, values) =>
  // A screen asks for dozens of texts without values, and `t` takes many times as long to find one.
  (!values && (i18n.getResource(i18n.language, 'translation', key) as string | undefined)) ||
  i18n.t(key, { count: values?.count, replace: values });

export const currentLanguage = (): Language => i18n.language as Language;

export const wordProblem = ({ key, limit }: Problem): string =>
  translate(`problem.${key}`, { limit });
