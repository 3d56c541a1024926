import { describe, expect, it } from 'vitest';
import { LANGUAGES, TRANSLATIONS } from '../src';

/** Each text's placeholders. A form of a plural may spell its number out. */
const placeholdersIn = (language) =>
  Object.fromEntries(
    Object.entries(TRANSLATIONS[language]).flatMap(([group, texts]) =>
      Object.entries(texts)
        .filter(([key]) => !/_(zero|two|few|many)$/.test(key))
        .map(([key, text]) => {
          const names = new Set(text.match(/{{.*?}}/g));
          if (key.endsWith('_one')) names.delete('{{count}}');
          return [`${group}.${key}`, [...names].sort()];
        }),
    ),
  );

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s.json', (language) => {
  it('has the texts of the English, with the same placeholders', () => {
    expect(placeholdersIn(language)).toEqual(placeholdersIn('en'));
  });

  it('names twelve months, four quarters and seven weekdays', () => {
    const lists = Object.values(TRANSLATIONS[language].date);
    expect(lists.map((list) => list.split(', ').length)).toEqual([12, 12, 4, 7, 7]);
  });
});
