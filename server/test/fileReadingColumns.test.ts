import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { read } from './support/reading';

test.each([
  [
    'Windows-1252, a title and empty rows',
    iconv.encode(
      'Lista 2027;;;\r\n;;;\r\nNome;Data de nascimento;Telefone;Classe\r\nInês Simões;25/04/1974;(21) 95555-0110;Adultos\r\n;;;\r\nCauã Góis ;03/10/2016;;Primários',
      'win1252',
    ),
    ['Inês Simões / 1974-04-25 / (21) 95555-0110 / Adultos', 'Cauã Góis / 2016-10-03 / Primários'],
  ],
  [
    'the surname first, among ids',
    'Family ID,Person Id,Last Name,Title,First Name,Cell Phone,Birth Date\n4,8,Tran,Ms.,Thi Lan,555-0102,2016-4-9\n4,9,Tran,,Duc,,',
    ['Thi Lan Tran / 2016-04-09 / 555-0102', 'Duc Tran'],
  ],
  [
    "a household's name beside a surname",
    'family_name,last_name,first_name,status,home_tel,mobile_tel\nThe Hale household,Hale,Tom,core,9555 0100,0400 555 020\n,Hale,Zoe,core,9555 0100,',
    ['Tom Hale / 0400 555 020', 'Zoe Hale / 9555 0100'],
  ],
  ['a family name that is a surname', 'Given Name,Family Name\nTom,Hale', ['Tom Hale']],
  ['a family name beside a whole name', 'Family Name,Name\nHale Family,Zoe Obi', ['Zoe Obi']],
  [
    'suffixes, short surnames and classes that differ by a sign',
    'First Name,Last Name,Suffix,Class\nTom,Hale,Jr.,B+\nRui,Lima,Filho,B-\nKelly,Ly,,\nYuna,Na,,\nJo,Null,,',
    ['Tom Hale Jr. / B+', 'Rui Lima Filho / B-', 'Kelly Ly', 'Yuna Na', 'Jo Null'],
  ],
  [
    'Name beside Surname',
    'Name,Surname\nKelly,Ly\nYuna,Na\nAna Lima,Lima',
    ['Kelly Ly', 'Yuna Na', 'Ana Lima'],
  ],
  [
    'a whole name beside its parts',
    'Name,First Name,Last Name\nRui da Luz,Rui,Luz',
    ['Rui da Luz'],
  ],
  [
    "a child's name beside a parent's",
    "Parent First Name,Parent Last Name,Child's First Name,Child's Last Name,Parent Phone,Emergency Phone\nTom,Hale,Zoe,Obi,555-0101,555-0199",
    ['Zoe Obi / 555-0101'],
  ],
  [
    'a mother and her phone',
    'Nome do aluno;Nome da mãe;Telefone da mãe;Celular\nRui Lima;Ana Lima;5555-0101;5555-0102',
    ['Rui Lima / 5555-0102'],
  ],
  ['Other Names', 'Surname,First Name,Other Names\nBello,Joy,Ife', ['Joy Ife Bello']],
  ['Other Names alone', 'Surname,Other Names\nBello,Joy Ife', ['Joy Ife Bello']],
  [
    'Spanish',
    'Nombre;Apellido paterno;Apellido materno;Fecha de nacimiento\nEva;Ruiz;Ruiz;3 dic 2015',
    ['Eva Ruiz Ruiz / 2015-12-03'],
  ],
  [
    'a birth date in three columns',
    'Name,Birth Month,Birth Day,Birth Year\nRui Lima,3,4,2015\nEva Reis,May,6,2016',
    ['Rui Lima / 2015-03-04', 'Eva Reis / 2016-05-06'],
  ],
  ['a school year', 'Name,Year\nRui Lima,3', ['Rui Lima']],
  [
    'a header that states the order',
    'Name,DOB (dd/mm/yyyy)\nRui Lima,03/04/2015',
    ['Rui Lima / 2015-04-03'],
  ],
  ['Child as a yes or no', 'Name,Child,Member\nRui Lima,true,Visitor', ['Rui Lima']],
  [
    'statuses',
    'Name,Status,Marital Status,Deceased\nA B,Inactive,,\nC D,Active,Former,FALSE\nE F,,,2020-05-01\nG H,Falecida,,',
    ['A B / archived', 'C D', 'E F / archived', 'G H / archived'],
  ],
  ['an Active column', 'Name,Active\nA B,No\nC D,Yes\nE F,', ['A B / archived', 'C D', 'E F']],
])('%s needs no question', async (_, file, people) => {
  expect(await read(file)).toMatchObject({ people, tab: { question: null }, ambiguousDate: null });
});

test.each([
  [
    'a form that a parent filled in',
    'Timestamp,Name,Phone,Student Name,Date of birth\n9/20/2026 10:00:00,Tom Hale,555-0100,Zoe Hale,3/24/2018',
    ['Zoe Hale / 2018-03-24 / 555-0100'],
    '"Student Name" is read, and "Name" is not',
  ],
  [
    'two children on a row',
    'Child 1 Name,Child 2 Name\nZoe Hale,Max Hale',
    ['Zoe Hale'],
    'Child 2 Name',
  ],
  [
    "Name as a household's",
    'Name,First Name,Last Name\nThe Hales,Zoe,Hale',
    ['Zoe Hale'],
    '"Name" is not',
  ],
  [
    'a household and no surname',
    'First Name,Family Name\nZoe,The Hale household',
    ['Zoe'],
    'Family Name',
  ],
  [
    'a column that may be the surname',
    'Nome;Apelido\nRui;Lima\nEva;Reis',
    ['Rui', 'Eva'],
    'Apelido',
  ],
  ['a room', 'Nombre;Sala\nEva Ruiz;Azul', ['Eva Ruiz / Azul'], 'Sala'],
  [
    'dates of nothing stated',
    'Nome;Dia;Mês;Ano\nRui Lima;4;3;2015',
    ['Rui Lima / 2015-03-04'],
    'Dia',
  ],
  ['dates under an unknown header', 'Name,Urodzony\nRui Lima,2015-03-04', ['Rui Lima'], 'Urodzony'],
  [
    'an unknown language',
    'Имя;Родился;Связь\nИван Петров;25.03.2015;+7 555 010 0100',
    ['Иван Петров / 2015-03-25 / +7 555 010 0100'],
    'Line 1, "Имя',
  ],
  [
    'no header',
    'Rui Lima,2010-01-21,555-0101\nEva Reis,,',
    ['Rui Lima / 2010-01-21 / 555-0101', 'Eva Reis'],
    'guessed',
  ],
  [
    'a first row that may be a header',
    'Imię,Nazwisko\nJan,Kowal',
    ['Imię Nazwisko', 'Jan Kowal'],
    'Line 1, "Imię',
  ],
  [
    'a role that looks like a header',
    'Rui Lima,Student\nEva Reis,Student',
    ['Rui Lima', 'Eva Reis'],
    'guessed',
  ],
  [
    'a second table',
    'Name,Phone\nRui Lima,\nName,Class\nEva Reis,Youth',
    ['Rui Lima', 'Eva Reis'],
    'Line 3',
  ],
  [
    'phones after a dash',
    '1. Rui Lima - 555-0101\n2. Eva Reis - 555-0102',
    ['Rui Lima / 555-0101', 'Eva Reis / 555-0102'],
    'guessed',
  ],
  ['a name outside its column', 'No.,Name\n1,Rui Lima\nEva Reis,', ['Rui Lima'], 'Line 3'],
  [
    'birth dates under Age',
    'Name,Age\nRui Lima,03/24/1985\nEva Reis,0000',
    ['Rui Lima', 'Eva Reis'],
    'Age',
  ],
  ['no names', 'Amount,Code\n5,77', [], 'No column of names'],
  ['nothing', '\n', [], 'No column of names'],
])('%s raises a question', async (_, file, people, words) => {
  expect(await read(file)).toMatchObject({
    people,
    tab: { question: expect.stringContaining(words) },
  });
});

test('the user says what each column holds and where the header is, which ends the questions', async () => {
  const file = 'Nazwisko,Imię,D,M,R,Grupa\nKowal,Jan,4,3,2015,Owce';
  const columns = ['lastName', 'firstName', 'birthDay', 'birthMonth', 'birthYear', 'class'];
  const { people, tab } = await read(file, { 0: { headerLine: 1, columns } });
  expect(people).toEqual(['Jan Kowal / 2015-03-04 / Owce']);
  expect(tab).toMatchObject({ question: null, rowCount: 1, headerLine: 1 });
  expect(tab.columns[1]).toEqual({ header: 'Imię', samples: ['Jan'], kind: 'firstName' });
  const headless = await read('Nome,n/a\nRui,2015-03-24', {
    0: { headerLine: null, columns: ['fullName', 'birthDate'] },
  });
  expect(headless.people).toEqual(['Nome', 'Rui / 2015-03-24']);
});

test('a bad cell costs that cell, with a note', async () => {
  const { people, notes } = await read(
    `Name;Born;Phone;Class\nA B;2015;;\nC D;31/02/2010;;\nE F;2031-01-01;;\nG H;1885-10-10;;\nI J;--08-12;;\nK L;;não tem;\nM N;;5.52196E+12;\nO P;;555-0112 ::: 555-0113;\nQ R;;;${'x'.repeat(81)}`,
  );
  expect(people).toEqual([
    'A B',
    'C D',
    'E F',
    'G H',
    'I J',
    'K L',
    'M N',
    'O P / 555-0112',
    'Q R',
  ]);
  expect(notes).toEqual(
    [
      'only a year',
      'not a birth date',
      'future',
      'no known year',
      'no known year',
      'not a phone',
      'rounded',
      'first is kept',
      'left out',
    ].map((words) => expect.stringContaining(words)),
  );
});

test('only a row without a usable name, or with shifted cells, is a problem', async () => {
  const { entries } = await read(
    `Name,Born\n,2010-01-01\nLima, Ana,2010-01-01\n${'x'.repeat(121)},2010-01-01\nRui Lima,`,
  );
  expect(entries.map(({ isProblem }) => isProblem)).toEqual([true, true, true, false]);
});

test('a date that reads two ways is left out until the order is given', async () => {
  const file = 'Name,Birthdate\nRui Lima,03/10/2016';
  expect(await read(file)).toMatchObject({ people: ['Rui Lima'], ambiguousDate: '03/10/2016' });
  expect(await read(file, {}, { order: 'mdy' })).toMatchObject({
    people: ['Rui Lima / 2016-03-10'],
    ambiguousDate: null,
  });
});

test('a comma separates only classes that the school has', async () => {
  const file = 'Name;Class\nA B;Youth, Choir\nC D;Ages 3, 4';
  expect((await read(file, {}, { knownClasses: ['Youth', 'Choir'] })).people).toEqual([
    'A B / Youth / Choir',
    'C D / Ages 3, 4',
  ]);
});

test('a cell of over 1,000 characters is refused only where it is read', async () => {
  const file = (header) => `Name,${header}\nRui Lima,${'1'.repeat(1_001)}`;
  await expect(read(file('Phone'))).rejects.toMatchObject({
    code: 'file_long_cell',
    values: { line: 2, column: 2 },
  });
  expect((await read(file('Notes'))).people).toEqual(['Rui Lima']);
});

test('a status that is not understood is said to be', async () => {
  const { people, notes } = await read('Name,Active,Status\nA B,Sometimes,\nC D,,0');
  expect(people).toEqual(['A B', 'C D']);
  expect(notes).toEqual(Array(2).fill(expect.stringContaining('read as active')));
});
