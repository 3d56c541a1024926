import { isSameName, nameSearch } from '@sunday-school/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { writeToSchool } from '../src/db/write';
import { useWorld } from './support/world';

const world = useWorld();
const namesIn = ({ items }) => items.map(({ fullName }) => fullName);

async function suggested(school, name, more) {
  const { membership } = await school.apply(name, 'student', more);
  return school.secretary.listSuggestions({ params: { id: membership.id } });
}

describe('the sheet, People and the suggestions', () => {
  const NAMES = `Ana Lima, Anne-Marie Roy, Annabelle Cruz, Elizabeth Hall, Francisco Lima,
    João da Conceição, José Carlos Silva, José da Conceição, Juliana Prado, Mariana Costa,
    Raphael Dias, Robert Reed, Ruth Okafor, Sean O'Brien, Sebastião Rocha, Thiago Nunes, Ben Tan,
    Minh Do, Minh Le,
    王小明, 李 华, 김민준, مُحَمَّد, أحمد علي, דָּוִד, サトウ ハナ, สมชาย ใจดี`.split(/,\s+/);
  let school;
  beforeAll(async () => {
    school = await world.school();
    for (const name of NAMES) await school.addPerson(name);
  });

  test.each([
    ['ana', 'Ana Lima', ['Mariana Costa', 'Juliana Prado']],
    ['小明', '王小明'],
    ['王 小明', '王小明'],
    ['李华', '李 华'],
    ['민준', '김민준'],
    ['محمد', 'مُحَمَّد'],
    ['اَحْمَد', 'أحمد علي'],
    ['דוד', 'דָּוִד'],
    ['さとう', 'サトウ ハナ'],
    ['ชาย', 'สมชาย ใจดี'],
    ['annemarie', 'Anne-Marie Roy'],
    ['anna belle', 'Annabelle Cruz'],
    ['brien', "Sean O'Brien"],
    ['o brien', "Sean O'Brien"],
    ['O’Brien', "Sean O'Brien"],
    ['Jse Conceicao', 'José da Conceição'],
    ['Minh Le', 'Minh Le'],
    ['do', 'Minh Do'],
    ['Bne', 'Ben Tan'],
    ['Rafael', 'Raphael Dias'],
    ['Tiago', 'Thiago Nunes'],
    ['Bob Reed', 'Robert Reed'],
    ['Liz Hall', 'Elizabeth Hall'],
    ['Zé Carlos', 'José Carlos Silva'],
    ['Chico Lima', 'Francisco Lima'],
    ['Francisco de Lima', 'Francisco Lima'],
    ['joao conceicao', 'João da Conceição'],
    ['conceicao joao', 'João da Conceição'],
    ['concei', 'João da Conceição'],
    ['consei', 'João da Conceição'],
    ['joao concecao', 'João da Conceição'],
    ['Zacarias', undefined],
  ])('%s finds %s first', async (typed, first, later = []) => {
    const found = {
      sheet: nameSearch(NAMES, String)(typed),
      people: namesIn(await school.secretary.listPeople({ query: { q: typed } })),
      suggestions: namesIn(await suggested(school, typed)),
    };
    for (const [where, names] of Object.entries(found)) {
      expect(names[0], where).toBe(first);
      expect(names, where).toEqual(expect.arrayContaining(later));
    }
  });
});

test('namesakes lead, then a longer name, then one that only contains it', async () => {
  const school = await world.school();
  const names = ['Ana Souza', 'Ana Souza', 'Ana Paula de Souza', 'Mariana Sousa'];
  for (const name of names.toReversed()) await school.addPerson(name);
  const suggestions = await suggested(school, 'ana souza');
  expect(nameSearch(names.toReversed(), String)('ana souza')).toEqual(names);
  expect(namesIn(await school.secretary.listPeople({ query: { q: 'ana souza' } }))).toEqual(names);
  expect(namesIn(suggestions)).toEqual(names);
  expect(suggestions.items.map(({ reasons }) => isSameName(reasons))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a relative born on the same day is offered, and never as the same name', async () => {
  const school = await world.school();
  const birthDate = '2012-04-09';
  await school.addPerson('Ana Moura', { birthDate });
  await school.addPerson('Ruth Okafor', { birthDate });
  expect((await suggested(school, 'Carol Moura', { birthDate })).items).toMatchObject([
    { fullName: 'Ana Moura', reasons: ['sharedWords', 'sameBirthDate'] },
  ]);
});

describe('searching People', () => {
  test('pages keep the ranking and the filters, also while people are added', async () => {
    const school = await world.school();
    for (const name of ['Mariana Costa', 'Anabela Reis', 'Ana Lima', 'Ana Lima'])
      await school.addPerson(name);
    await school.addPerson('Ana Gone', { archived: true });
    await school.admit('Juliana Prado', 'teacher');
    const page = (query) => school.secretary.listPeople({ query: { q: 'ana', ...query } });
    const first = await page({ limit: 1 });
    await school.addPerson('Ana Alves');
    const second = await page({ limit: 2, cursor: first.nextCursor });
    const third = await page({ limit: 2, cursor: second.nextCursor });
    expect([first, second, third].map(namesIn)).toEqual([
      ['Ana Lima'],
      ['Ana Lima', 'Anabela Reis'],
      ['Juliana Prado', 'Mariana Costa'],
    ]);
    expect(second.items[0].id).not.toBe(first.items[0].id);
    expect(third.nextCursor).toBeNull();
    expect(namesIn(await page({ archived: 'true' }))).toEqual(['Ana Gone']);
    expect(namesIn(await page({ hasAccount: 'true' }))).toEqual(['Juliana Prado']);
    expect(namesIn(await page({ hasAccount: 'false' }))).not.toContain('Juliana Prado');
    const refused = await school.secretary.try('listPeople', { query: { q: 'ana', cursor: 'x' } });
    expect(refused.body.fields).toHaveProperty('cursor');
  });

  test('each change to people is found at once, and only in its school', async () => {
    const [school, other] = [await world.school(), await world.school()];
    const { secretary } = school;
    const find = async (q) => namesIn(await secretary.listPeople({ query: { q } }));
    await other.addPerson('Ruth Elsewhere');
    expect(await find('ruth')).toEqual([]);
    const { id } = await school.addPerson('Ruth Okafor');
    expect(await find('ruth')).toEqual(['Ruth Okafor']);
    await secretary.updatePerson({ params: { id }, body: { fullName: 'Ruth Mensah' } });
    expect([await find('okafor'), await find('mensah')]).toEqual([[], ['Ruth Mensah']]);
    const twin = await school.addPerson('Ruth Twice');
    expect(await find('ruth')).toHaveLength(2);
    await secretary.mergePeople({ params: { id: twin.id }, body: { intoPersonId: id } });
    expect(await find('ruth')).toEqual(['Ruth Mensah']);
    await secretary.erasePerson({ params: { id } });
    expect(namesIn(await suggested(school, 'Ruth Mensah'))).toEqual([]);
  });

  test('a change is found although this process was not told of it', async () => {
    const school = await world.school();
    const { id } = await school.addPerson('Ruth Okafor');
    const find = async () => namesIn(await school.secretary.listPeople({ query: { q: 'naomi' } }));
    expect(await find()).toEqual([]);
    const person = world.db.selectFrom('people').select('schoolKey').where('id', '=', id);
    const { schoolKey } = await person.executeTakeFirstOrThrow();
    const unheard = { transact: (work) => world.connection.transact((db) => work(db, () => {})) };
    await writeToSchool(unheard, schoolKey, world.now, async ({ db, changed }) => {
      const renamed = { fullName: 'Naomi', nameKey: 'naomi' };
      await db.updateTable('people').set(renamed).where('id', '=', id).execute();
      changed('people');
    });
    expect(await find()).toEqual(['Naomi']);
  });
});
