import fc from 'fast-check';
import { expect, test } from 'vitest';
import { check, readLessonList, typedLessonTitles, wordLesson, writeLessonList } from '../src';

const read = (text) => readLessonList(text, 13).map(({ index, title }) => `${index}=${title}`);

test.each([
  'Eden\nBabel\nUr',
  '\ufeff Eden \r\n\r\n\u00a0\r\nBabel\u200b\rUr\r\n',
  '1. Eden\n2) Babel\n(3) Ur',
  '01 - Eden\n2.Babel\n3º – Ur',
  '1 Eden\n2 Babel\n3 Ur',
  '1-Eden\n2- Babel\n3-Ur',
  'Lição 1 – Eden\nLICAO 02: Babel\n3ª Lição - Ur',
  'Lic\u0327a\u0303o nº 1 Eden\nWeek 2—Babel\nLesson #3. Ur',
  'Lesson 1\nEden\n\nLesson 2:\nBabel\n\n3\nUr',
  '• Eden\n- Babel\n\uf0b7\tUr',
  '* 1. Eden\n*Lição 2* – Babel\n3️⃣ Ur',
  '1\tEden\t03/01/2027\n10/01\tLição 2\tBabel\n\tUr\t\t',
  'Eden\tBabel\tUr',
  '3. Ur\n1. Eden\n2. Babel',
  '14. Eden\n15. Babel\n16. Ur',
  '0. Eden\n1. Babel\n2. Ur',
  'Eden\n---\nBabel\n•\nUr',
  '03/01 – Lição 1 – Eden\n10/01/2027: Babel\n(17/01) Ur',
  'Lição 1 – 03/01/2027 – Eden\nLição 2 (10/01): Babel\nLição 3 - 17/01\nUr',
  'Lição 1 – Eden ........ 3\n2. Babel……… 10\nUr . . . . . 17',
  'Lição 1 – *Eden*\n_Lição 2_ – Babel\n📖 **Lição 3** – Ur',
  'Chapter 1: Eden\n✅ Capítulo 2 - Babel\n➡️ Ur',
])('%j is three lessons', (text) => {
  expect(read(text)).toEqual(['1=Eden', '2=Babel', '3=Ur']);
});

test.each([
  ['1 Samuel'],
  ['1 Samuel', '2 Samuel'],
  ['1 Samuel', '2 Reis', '10 Mandamentos'],
  ['1 João', '2 João', '3 João'],
  ['1ª Coríntios', '3:16 – Deus amou', '5.000 alimentados', '40-day fast', '1-2 Kings', '666'],
  ['1–2 Samuel', 'Lições da cruz', 'Semana Santa', 'o bom pastor'],
  ['24/7 prayer', 'Wait... 40', 'snake_case_name', '7 * 70 * 1'],
])('%j and the titles after it stay whole', (...titles) => {
  const whole = titles.map((title, at) => `${at + 1}=${title}`);
  expect(read(titles.join('\n'))).toEqual(whole);
  expect(read(titles.map((title, at) => `Lição ${at + 1} – ${title}`).join('\n'))).toEqual(whole);
});

test('a number places its title, and a list that could be read two ways is refused', () => {
  expect(read('Lição 5 – Eden\nBabel\n9. Ur')).toEqual(['5=Eden', '6=Babel', '9=Ur']);
  const problemOf = (text) => check(typedLessonTitles(13), text).problems?.body;
  expect(problemOf('Contents\n1. Eden')).toEqual({ key: 'lessonTwice', limit: 1 });
  expect(problemOf('1. The fall of\nJericho\n2. Ai')).toEqual({ key: 'lessonTwice', limit: 2 });
  expect(problemOf('Eden\n'.repeat(53))).toEqual({ key: 'tooMany', limit: 52 });
  expect(problemOf('x'.repeat(121))).toEqual({ key: 'tooLong', limit: 120 });
});

test('the list that the form shows reads back as the stored titles', () => {
  const word = fc.constantFrom('1', '2.', '-', '•', '*a*', 'Lição', '3:16', '03/01', 'Samuel');
  const title = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.array(fc.option(title), { maxLength: 13 }), (titles) => {
      const lessons = titles.flatMap((title, at) => (title ? { index: at + 1, title } : []));
      expect(readLessonList(writeLessonList(lessons), 13)).toEqual(lessons);
    }),
    { seed: 16, numRuns: 300 },
  );
});

test.each([
  ['Lesson 3', 'Lição 3'],
  ['Lição 3', 'Lição 3'],
  ['Babel', 'Lição 3: Babel'],
  ['Lesson 3 – Babel', 'Lição 3: Babel'],
  ['Lesson 30', 'Lição 3: Lesson 30'],
])('a third lesson stored as %j reads %j in Portuguese', (title, worded) => {
  expect(wordLesson({ index: 3, title }, (_, { number }) => `Lição ${number}`)).toBe(worded);
});
