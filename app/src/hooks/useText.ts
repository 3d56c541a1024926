import type { Language } from '@sunday-school/core';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, translate, type Translate } from '../i18n';

export const LanguageContext = createContext<Language>('en');

/** The root follows i18next with this, once, so that a sheet's rows need no subscription each. */
export function useLanguage(): Language {
  return useTranslation(undefined, { i18n }).i18n.language as Language;
}

/** Gives the texts, and renders the component again when the language changes. */
export function useText(): Translate {
  useContext(LanguageContext);
  return translate;
}
