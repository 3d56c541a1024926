export const LANGUAGES = ['en', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in each language, in i18next's syntax. */
export type Phrase = readonly [en: string, pt: string];
export type Phrases = Readonly<Record<string, Phrase>>;

/** Words that both the server and the app put into sentences. */
export const termPhrases = {
  appName: ['Sunday School', 'Escola Dominical'],
  secretary: ['Secretary', 'Secretário(a)'],
  coordinator: ['Coordinator', 'Coordenador(a)'],
  teacher: ['Teacher', 'Professor(a)'],
  student: ['Student', 'Aluno(a)'],
  operator: ["The server's operator", 'O operador do servidor'],
  removedUser: ['removed user', 'usuário removido'],
  removedPerson: ['Removed person', 'Pessoa removida'],
  lesson: ['Lesson {{number}}', 'Lição {{number}}'],
} as const satisfies Phrases;

/** The first language that we have in a list such as `pt-BR,pt;q=0.9,en;q=0.8`. */
export function pickLanguage(tags: string | undefined): Language {
  for (const tag of tags?.toLowerCase().split(',') ?? []) {
    const found = LANGUAGES.find((language) => tag.trim().split(/[-_;]/)[0] === language);
    if (found) return found;
  }
  return 'en';
}

function inLanguage(phrases: Phrases, index: number): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const [key, phrase] of Object.entries(phrases)) {
    const text = phrase[index] ?? phrase[0];
    texts[key] = text;
    // Portuguese plural rules call 0 singular, but people say "0 alunos".
    if (key.endsWith('_other')) texts[key.replace(/other$/, 'zero')] ??= text;
  }
  return texts;
}

/** i18next's options for named groups of phrases, which it then knows as `group.key`. */
export function translationOptions(groups: Record<string, Phrases>): {
  resources: Record<string, { translation: Record<string, Record<string, string>> }>;
  fallbackLng: Language;
  initAsync: false;
  interpolation: { escapeValue: false };
} {
  const resources = LANGUAGES.map((language, index) => {
    const named = Object.entries(groups).map(([name, group]) => [name, inLanguage(group, index)]);
    return [language, { translation: Object.fromEntries(named) }];
  });
  return {
    resources: Object.fromEntries(resources),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  };
}
