import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureMatching } from '../../bench/matching';
import { sampleName } from '../../scripts/sample/names';
import { seeded } from '../../scripts/sample/random';
import { fold, isSameName, likeliest, nameSearch, soleMatch } from '../src';
import { FAMILIAR_NAMES } from '../src/rules/familiarNames';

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

  test('the start of a first name leads, and one letter matches no middle', () => {
    expect(search('a')).toEqual(['Adriana Lima', 'Ana Souza', 'Luís Ana Reis']);
    expect(search('an')).toEqual(['Ana Souza', 'Luís Ana Reis', 'Adriana Lima', 'Joana Costa']);
  });

  test('nothing typed is everyone, and a stranger is nobody', () => {
    expect([search(' ').length, search('Zacarias'), search('Ana Okafor')]).toEqual([7, [], []]);
  });
});

test.each([
  ['Room 101', 'Room 102'],
  ['Room 1', 'Room 22'],
  ['Hall', 'Albert Reed'],
  ['王小红', '王小明'],
  ['maria m', 'Maria Souza'],
])('%s does not find %s', (query, name) => {
  expect(nameSearch([name], String)(query)).toEqual([]);
});

test('each entry of familiar names is two or more folded words', () => {
  for (const entry of FAMILIAR_NAMES.split(',')) expect(entry.trim()).toMatch(/^[a-z]+( [a-z]+)+$/);
});

describe('Enter', () => {
  const enter = (query, names) => soleMatch(nameSearch(names, String)(query), String, query);

  test.each([
    ['Gabriela', ['Gabriel Lima'], undefined],
    ['Gabriel', ['Gabriel Lima', 'Gabriela Reis'], 'Gabriel Lima'],
    ['gab', ['Gabriel Lima', 'Gabriela Reis'], undefined],
    ['gab r', ['Gabriel Lima', 'Gabriela Reis'], 'Gabriela Reis'],
    ['ana souza', ['Ana Paula Souza', 'Ana Souza'], 'Ana Souza'],
    ['ana souza', ['Ana Souza', 'Ana Souza'], undefined],
    ['ana', ['Ana Lima', 'Mariana Costa'], 'Ana Lima'],
    ['ana', ['Mariana Costa'], undefined],
    ['Bob', ['Robert Reed'], undefined],
    ['محمد', ['مُحَمَّد'], 'مُحَمَّد'],
    [' ', ['Ana Lima'], undefined],
  ])('%j among %j chooses %s', (query, names, chosen) => {
    expect(enter(query, names)).toBe(chosen);
  });
});

describe('among generated names', () => {
  const random = seeded(7);
  const names = Array.from({ length: 200 }, () => sampleName(random));
  const search = nameSearch(names, String);
  const people = names.map((name) => ({ name, nameKey: fold(name), birthDate: null }));
  const someone = fc.constantFrom(...names);
  const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 11, numRuns: 200 });
  const sorted = (name) => fold(name).split(' ').sort();
  /** A name, cut short and with a letter changed or lost. */
  const typing = fc
    .tuple(someone, fc.integer({ min: 2, max: 25 }), fc.nat(25), fc.constantFrom('', 'a', 's'))
    .map(([name, end, at, letter]) =>
      (name.slice(0, at) + letter + name.slice(at + 1)).slice(0, end),
    );

  test('a name finds its bearer first, or one with the same words', () => {
    holds(someone, (name) => {
      expect(search(name)).toContain(name);
      expect(sorted(search(name)[0])).toEqual(sorted(name));
      expect(likeliest({ name }, people, 1)[0].reasons).toEqual(['sameName']);
    });
  });

  test('a name in any script finds itself, and any text can be sought', () => {
    holds(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
      const name = `Ana ${text}`;
      expect(nameSearch(['Tom Brown', name], String)(name)[0]).toBe(name);
      expect(likeliest({ name: text }, people, 3).length).toBeLessThanOrEqual(3);
    });
  });

  test('word order, accents and case never matter to a search', () => {
    holds(typing, (typed) => {
      const reordered = fold(typed).split(' ').reverse().join(' ').toUpperCase();
      expect(search(reordered)).toEqual(search(typed));
    });
  });

  test('whoever a search finds is also suggested', () => {
    holds(typing, (name) => {
      const suggested = likeliest({ name }, people, Infinity).map(
        ({ candidate }) => candidate.name,
      );
      expect(search(name).filter((one) => !suggested.includes(one))).toEqual([]);
    });
  });

  test('Enter never chooses a near name, and a near name is never the same name', () => {
    holds(typing, (name) => {
      const chosen = soleMatch(search(name), String, name);
      for (const word of chosen ? sorted(name) : [])
        expect(` ${fold(chosen)}`).toContain(` ${word}`);
      const essential = (text) => sorted(text).filter((word) => !/^d(a|as|e|o|os)$/.test(word));
      for (const { candidate, reasons } of likeliest({ name }, people, 6))
        if (isSameName(reasons)) expect(essential(candidate.name)).toEqual(essential(name));
    });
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
    ['Bob Reed', 'Robert Reed', 'familiarName'],
    ['Pedrihno Dias', 'Pedro Dias', 'familiarName'],
    ['Ana Souza', 'Mariana Souza', 'sharedWords'],
    ['Minh Le', 'Minh Do', 'partOfName'],
    ['Tran Le Minh', 'Tran Van Minh', 'partOfName'],
    ['anasouza', 'Ana Paula Souza', 'similarSpelling'],
  ])('%s may be %s', (typed, stored, reason) => {
    expect(match(typed, 'Tom Brown', stored)).toEqual([[stored, reason]]);
  });

  test('a shared surname alone is no match', () => {
    expect(match('Pedro Silva', 'Maria Silva')).toEqual([]);
    expect(match('Ana Souza', 'Hannah Mensah')).toEqual([]);
  });

  test('among 2,000 generated people, the right one is in the top three for 98% of applicants, and no near name is proposed', () => {
    const { topThree, wrong } = measureMatching(1);
    expect(topThree).toBeGreaterThanOrEqual(0.98);
    expect(wrong).toBe(0);
  });
});
