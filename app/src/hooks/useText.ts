import { useTranslation } from 'react-i18next';
import { i18n, translate, type Translate } from '../i18n';

/** Gives the texts, and renders the component again when the language changes. */
export function useText(): Translate {
  useTranslation(undefined, { i18n });
  return translate;
}
