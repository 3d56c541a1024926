import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { TRANSLATIONS } from '../src';

test.each([
  ['README.md', 'en'],
  ['docs/reports.md', 'en'],
  ['docs/syncing.md', 'en'],
  ['docs/teachers.md', 'en'],
  ['docs/secretaries.md', 'en'],
  ['docs/pt/professores.md', 'pt'],
  ['docs/pt/secretaria.md', 'pt'],
])('what %s sets in bold is a label in %s.json', (page, language) => {
  const labels = Object.values(TRANSLATIONS[language])
    .flatMap(Object.values)
    .map((label) => label.replace(/{{.*?}}/g, '…'));
  const text = readFileSync(new URL(`../../${page}`, import.meta.url), 'utf8');
  const quoted = [...text.matchAll(/\*\*(.+?)\*\*/g)].flatMap(([, path]) => path.split(' → '));
  expect(quoted).not.toEqual([]);
  expect(quoted.filter((label) => !labels.includes(label))).toEqual([]);
});
