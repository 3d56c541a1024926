import * as files from '../languages';

export type Language = keyof typeof files;

/** Named groups of texts, in i18next's syntax. Every language has those of the English. */
export type Translation = typeof files.en;

type Singular<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;
export type TextKey = {
  [Group in keyof Translation]: `${Group}.${Singular<keyof Translation[Group]> & string}`;
}[keyof Translation];

/** The `code` of an error answer. */
export type RefusalCode = keyof Translation['refusal'];

export const TRANSLATIONS: Record<Language, Translation> = files;
export const LANGUAGES = Object.keys(files) as Language[];

/** The first language that we have in a list such as `pt-BR,pt;q=0.9,en;q=0.8`. */
export function pickLanguage(tags: string | undefined): Language {
  for (const tag of tags?.toLowerCase().split(',') ?? []) {
    const found = LANGUAGES.find((language) => tag.trim().split(/[-_;]/)[0] === language);
    if (found) return found;
  }
  return 'en';
}

type Texts = Record<string, string>;

/** Portuguese plural rules call 0 singular, but people say "0 alunos". */
function withZeros(group: Texts): Texts {
  const texts = { ...group };
  for (const [key, text] of Object.entries(group)) {
    if (key.endsWith('_other')) texts[key.replace(/other$/, 'zero')] ??= text;
  }
  return texts;
}

/** i18next's options, with which it knows each text as `group.key`. */
export function translationOptions(): {
  resources: Record<string, { translation: Record<string, Texts> }>;
  fallbackLng: Language;
  initAsync: false;
  interpolation: { escapeValue: false };
} {
  const resources = LANGUAGES.map((language) => {
    const groups = Object.entries(TRANSLATIONS[language]);
    const named = groups.map(([name, group]) => [name, withZeros(group)]);
    return [language, { translation: Object.fromEntries(named) }];
  });
  return {
    resources: Object.fromEntries(resources),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  };
}
