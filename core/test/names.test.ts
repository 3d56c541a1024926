import { describe, expect, test } from 'vitest';
import { matchingAccuracy } from '../../bench/matching';
import { fold, likeliest, nameSearch } from '../src';

test('folding takes away case, accents and punctuation', () => {
  expect(['  JOÃO da  Conceição', "Seán O'Brien-Ødegård", 'Nguyễn Đức', '王 芳'].map(fold)).toEqual(
    ['joao da conceicao', 'sean obrien odegard', 'nguyen duc', '王 芳'],
  );
});

describe('quick search', () => {
  const search = nameSearch(
    [
      'Adriana Lima',
      'Ana Souza',
      'Joana Costa',
      'João da Conceição',
      'João Pedro Silva',
      'Luís Ana Reis',
      'Ruth Okafor',
    ],
    String,
  );

  test.each([
    'joao conceicao',
    'conceicao joao',
    'concei',
    'joao concecao',
    'JOÃO CONCEIÇÃO',
    'jaoo conc',
    'conseicao',
  ])('%s finds João da Conceição first', (query) => {
    expect(search(query)[0]).toBe('João da Conceição');
  });

  test('the start of a first name leads, and a short word matches no middle', () => {
    expect(search('an')).toEqual(['Ana Souza', 'Luís Ana Reis']);
  });

  test('nothing typed is everyone, and a stranger is nobody', () => {
    expect([search(' ').length, search('Zacarias'), search('Ana Okafor')]).toEqual([7, [], []]);
  });
});

describe('likely people', () => {
  const match = (name, ...stored) =>
    likeliest(
      { name },
      stored.map((fullName) => ({ fullName, nameKey: fold(fullName), birthDate: null })),
      3,
    ).map(({ candidate, reasons }) => [candidate.fullName, ...reasons]);

  test.each([
    ['JOAO CONCEICAO', 'João da Conceição', 'sameName'],
    ['Okafor, Ruth', 'Ruth Okafor', 'otherOrder'],
    ['Mary Adeyemi', 'Mary Grace Adeyemi', 'partOfName'],
    ['Luiz Araujo', 'Luís Araújo', 'similarSpelling'],
    ['Pteer Lindquist', 'Peter Lindqvist', 'similarSpelling'],
    ['anasouza', 'Ana Paula Souza', 'similarSpelling'],
  ])('%s may be %s', (typed, stored, reason) => {
    expect(match(typed, 'Tom Brown', stored)).toEqual([[stored, reason]]);
  });

  test('a shared surname alone is no match', () => {
    expect(match('Pedro Silva', 'Maria Silva')).toEqual([]);
    expect(match('Ana Souza', 'Hannah Mensah')).toEqual([]);
  });

  test('among 2,000 generated people, the right one is in the top three for 98% of applicants', () => {
    expect(matchingAccuracy(1)).toBeGreaterThanOrEqual(0.98);
  });
});
