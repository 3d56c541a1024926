import { afterEach, expect, test, vi } from 'vitest';
import { read } from './support/reading';
import { tabbedWorkbook, workbook } from './support/workbook';

const tabOf = (name) => ({ A1: 'Name', A2: name });
const CLASSES = tabbedWorkbook({
  Lambs: { A1: 'Name', B1: 'Birth date', A2: 'Max Hale', B2: 45495 },
  Explorers: { A1: 'Zoe Hale', A2: 'Ada Obi' },
  Notes: { A1: 'Buy more glue before Easter' },
});

afterEach(() => vi.unstubAllEnvs());

test('every tab is read or named as unread, and its name is offered as the class', async () => {
  const { people, tabs } = await read(CLASSES);
  expect(people).toEqual([
    'Max Hale / 2024-07-22 / Lambs',
    'Zoe Hale / Explorers',
    'Ada Obi / Explorers',
  ]);
  expect(tabs.map(({ name, isRead }) => [name, isRead])).toEqual([
    ['Lambs', true],
    ['Explorers', true],
    ['Notes', false],
  ]);
  const chosen = await read(CLASSES, { 0: { isRead: false }, 1: { nameIsClass: false } });
  expect(chosen.people).toEqual(['Zoe Hale', 'Ada Obi']);
  expect(chosen.tab).toMatchObject({ isRead: false, rowCount: 1 });
});

test.each([
  [
    { Sheet1: tabOf('A B'), Planilha2: tabOf('C D'), 'Members 2026': tabOf('E F') },
    ['A B', 'C D', 'E F'],
  ],
  [{ 'grace-chapel': tabOf('A B') }, ['A B']],
  [{ Nursery: tabOf('A B') }, ['A B / Nursery']],
  [{ Ativos: tabOf('A B'), Inativos: tabOf('C D') }, ['A B', 'C D / archived']],
  [{ People: tabOf('A B'), Classes: tabOf('Little Lambs') }, ['A B']],
])("a tab's name is a class only where it can be one: %#", async (tabs, people) => {
  expect((await read(tabbedWorkbook(tabs))).people).toEqual(people);
});

test('a tab whose dates prove their order keeps it when another tab needs an answer', async () => {
  const file = tabbedWorkbook({
    Sheet1: { A1: 'Name', B1: 'DOB', A2: 'A B', B2: '25/03/2015', A3: 'C D', B3: '04/03/2015' },
    Sheet2: { A1: 'Name', B1: 'DOB', A2: 'E F', B2: '04/03/2015' },
  });
  expect((await read(file)).ambiguousDate).toBe('04/03/2015');
  expect((await read(file, {}, { order: 'mdy' })).people).toEqual([
    'A B / 2015-03-25',
    'C D / 2015-03-04',
    'E F / 2015-04-03',
  ]);
});

test.each(['1', 'true'])(
  'the 1904 flag spelt %s gives the date that the cell shows',
  async (date1904) => {
    const file = tabbedWorkbook(
      { People: { A1: 'Name', B1: 'DOB', A2: 'A B', B2: 40848 } },
      { date1904 },
    );
    expect((await read(file)).people).toEqual(['A B / 2015-11-02']);
  },
);

test('an ISO date cell gives the date that it shows, with the server in Sydney', async () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  expect(new Date('2015-11-02T00:00:00').getUTCDate()).toBe(1);
  const file = workbook({ A1: 'Name', B1: 'DOB', A2: 'A B', B2: { iso: '2015-11-02T00:00:00' } });
  expect((await read(file)).people).toEqual(['A B / 2015-11-02']);
});

test('a bare year in a date cell is no day of 1905', async () => {
  const file = workbook({ A1: 'Name', B1: 'DOB', A2: 'A B', B2: 2015 });
  expect(await read(file)).toMatchObject({
    people: ['A B'],
    notes: [expect.stringContaining('no known year')],
  });
});

const SECTIONS =
  'Nome;Nascimento\nCLASSE JOVENS;\nRui Lima;25/03/2006\nEva Reis;\nTotal: 2;\nTurma: Casais;\nIvo Paz;21/05/1980';

test('headings are offered as classes, and can be read otherwise', async () => {
  const { people, tab } = await read(SECTIONS);
  expect(people).toEqual([
    'Rui Lima / 2006-03-25 / CLASSE JOVENS',
    'Eva Reis / CLASSE JOVENS',
    'Ivo Paz / 1980-05-21 / Casais',
  ]);
  expect(tab.headings.map(({ line, readAs }) => [line, readAs])).toEqual([
    [2, 'class'],
    [5, 'unread'],
    [6, 'class'],
  ]);
  expect((await read(SECTIONS, {}, { knownClasses: ['Jovens'] })).people[1]).toBe(
    'Eva Reis / JOVENS',
  );
  expect((await read(SECTIONS, { 0: { headings: { 2: 'person', 6: 'unread' } } })).people).toEqual([
    'CLASSE JOVENS',
    'Rui Lima / 2006-03-25',
    'Eva Reis',
    'Ivo Paz / 1980-05-21',
  ]);
});

test('a class above each repeated header holds the people below it', async () => {
  const { people } = await read('Nursery,\nName,Phone\nA B,\nYouth,\nName,Phone\nC D,');
  expect(people).toEqual(['A B / Nursery', 'C D / Youth']);
});

test.each([
  'Rui Lima\nEva Reis\nTom Hale Jr.',
  '1. Rui Lima\n2. Eva Reis\n3. Tom Hale Jr.\n4.',
  '01 - Rui Lima\n2)Eva Reis\n3 Tom Hale Jr.',
  '• Rui Lima\n- Eva Reis\n* \u2060Tom Hale Jr.',
  '1.\tRui Lima\n2.\tEva Reis\n3.\tTom Hale Jr.',
  'Names:\n1. Rui Lima\n2. Eva Reis\n3. Tom Hale Jr.',
])('a pasted list needs no header, and loses its numbering: %j', async (list) => {
  expect(await read(list)).toMatchObject({
    people: ['Rui Lima', 'Eva Reis', 'Tom Hale Jr.'],
    tab: { question: null },
  });
});

test.each([
  ['Uczniowie\nJan Kowal\nEwa Nowak', ['Uczniowie', 'Jan Kowal', 'Ewa Nowak']],
  [
    'Little Lambs\n1. Rui Lima\n2. Eva Reis',
    ['Rui Lima / Little Lambs', 'Eva Reis / Little Lambs'],
  ],
  ['Junior Church\nRui Lima', ['Junior Church', 'Rui Lima']],
  ['Teacher name\nRui Lima', ['Rui Lima']],
  ['Samuel\nRui Lima', ['Rui Lima / Samuel']],
  ['Rui Lima\nNome\nEva Reis', ['Eva Reis']],
])('a first line that may or may not be a person is asked about: %j', async (list, people) => {
  expect(await read(list, {}, { knownClasses: ['Samuel'] })).toMatchObject({
    people,
    tab: { question: expect.stringContaining('Line 1'), headings: [{ line: 1 }] },
  });
});

test('the limit on rows counts all the tabs that are read', async () => {
  const tab = Object.fromEntries(
    Array.from({ length: 12_501 }, (_, n) => [`A${n + 1}`, 'Rui Lima']),
  );
  await expect(read(tabbedWorkbook({ Lambs: tab, Youth: tab }))).rejects.toMatchObject({
    code: 'file_too_many_rows',
  });
});

test('a tab of birth dates whose names are not found is asked about, not passed over', async () => {
  const { tabs } = await read(
    tabbedWorkbook({ Lambs: tabOf('A B'), Youth: { A1: 'DOB', A2: 42310 } }),
  );
  expect(tabs[1]).toMatchObject({
    isRead: true,
    question: expect.stringContaining('No column of names'),
  });
});
