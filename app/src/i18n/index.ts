import {
  problemPhrases,
  refusalPhrases,
  termPhrases,
  translationOptions,
  type Language,
  type Problem,
} from '@sunday-school/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { absenteePhrases } from './absentees';
import { accessPhrases, profilePhrases } from './account';
import { sheetPhrases } from './attendance';
import { classPhrases } from './classes';
import { commonPhrases } from './common';
import { dayReportPhrases } from './dayReport';
import { importPhrases } from './import';
import { memberPhrases } from './members';
import { financePhrases, newsPhrases, troublePhrases } from './office';
import { peoplePhrases } from './people';
import { reportPhrases } from './reports';
import { rollBookPhrases } from './rollBook';
import { studentPhrases } from './student';
import { syncPhrases } from './sync';
import { testPhrases, unitPhrases } from './teaching';

const groups = {
  term: termPhrases,
  problem: problemPhrases,
  refusal: refusalPhrases,
  common: commonPhrases,
  access: accessPhrases,
  profile: profilePhrases,
  sheet: sheetPhrases,
  sync: syncPhrases,
  class: classPhrases,
  report: reportPhrases,
  absent: absenteePhrases,
  day: dayReportPhrases,
  rollBook: rollBookPhrases,
  member: memberPhrases,
  people: peoplePhrases,
  import: importPhrases,
  unit: unitPhrases,
  test: testPhrases,
  finance: financePhrases,
  news: newsPhrases,
  student: studentPhrases,
  trouble: troublePhrases,
};

type Groups = typeof groups;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
export type TextKey = {
  [G in keyof Groups]: `${G}.${Singular<keyof Groups[G]> & string}`;
}[keyof Groups];

export type Translate = (
  key: TextKey,
  values?: Record<string, unknown> & { count?: number },
) => string;

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'pt', label: 'Português' },
];

export const i18n = createInstance().use(initReactI18next);
void i18n.init({ ...translationOptions(groups), lng: 'en' });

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
