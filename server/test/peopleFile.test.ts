import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { importsOf } from './support/importing';
import { workbook } from './support/workbook';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

const setUp = async () => importsOf(await world.school());

const PORTUGUESE =
  'Lista de 2027;;;\r\n;;;\r\nNome;Data de nascimento;Telefone;Classe\r\nInês Simões;25/04/1974;(21) 95555-0110;Adultos\r\n;;;\r\nCauã Góis ;03/10/2016;;Primários\r\n';
const FROM_PORTUGUESE = [
  ['Cauã Góis', '2016-10-03', null],
  ['Inês Simões', '1974-04-25', '(21) 95555-0110'],
];

describe.each([
  ['a Windows-1252 sheet with a title', iconv.encode(PORTUGUESE, 'win1252'), FROM_PORTUGUESE],
  ['UTF-8 with a mark', `\ufeff${PORTUGUESE}`, FROM_PORTUGUESE],
  [
    'UTF-16 with tabs',
    iconv.encode(PORTUGUESE.replaceAll(';', '\t'), 'utf16le', { addBOM: true }),
    FROM_PORTUGUESE,
  ],
  [
    'first and last names, and a year that means unknown',
    'Person ID,First Name,Last Name,Birthdate,Mobile Phone Number\n1,Ada,Obi,2013-05-08,555-0111\n2,Nils,Berg,1885-10-10,',
    [
      ['Ada Obi', '2013-05-08', '555-0111'],
      ['Nils Berg', null, null],
    ],
  ],
  [
    'the last name first, and dates without zeros',
    'Family ID,Person Id,Last Name,Title,First Name,Cell Phone,Birth Date\n4,8,Tran,Ms.,Thi Lan,,2016-4-9',
    [['Thi Lan Tran', '2016-04-09', null]],
  ],
  [
    'contacts with two phones and no year',
    'First Name,Middle Name,Last Name,Birthday,Phone 1 - Label,Phone 1 - Value\nJoy,Ife,Bello,--08-12,Mobile,+1 555-0112 ::: +1 555-0113',
    [['Joy Ife Bello', null, '+1 555-0112']],
  ],
  [
    'Nome beside Sobrenome',
    'Nome;Sobrenome;Nascimento\nRui;Lima;5 de março de 1990',
    [['Rui Lima', '1990-03-05', null]],
  ],
  [
    'a Member column before the name, and a rule',
    'Member,Name\n---,---\nyes,Rui Lima',
    [['Rui Lima', null, null]],
  ],
  ['numbered lines left blank', 'No.,Name\n1,Rui Lima\n2,', [['Rui Lima', null, null]]],
  [
    'padding of 100,000 empty rows',
    `Name;Phone\nRui Lima;\n${';\n'.repeat(1e5)}`,
    [['Rui Lima', null, null]],
  ],
  [
    'a workbook formatted down to row 200,000',
    workbook({ A1: 'Name', A2: 'Rui Lima' }, {}, 200_000),
    [['Rui Lima', null, null]],
  ],
  ['names under Aluno', 'Aluno;Telefone\nRui Lima;', [['Rui Lima', null, null]]],
  [
    'one column of names',
    'Name\nLima, Rui\nReis, Eva',
    [
      ['Lima, Rui', null, null],
      ['Reis, Eva', null, null],
    ],
  ],
  [
    'a workbook',
    workbook({ A1: 'Our people', A3: 'Name', B3: 'DOB', A4: 'Zoë Marsh', B4: 42310 }),
    [['Zoë Marsh', '2015-11-02', null]],
  ],
])('%s', (_, file, expected) => {
  test('is previewed, stored, and adds nobody the second time', async () => {
    const { send, commit, stored } = await setUp();
    expect((await send(file)).body.counts).toMatchObject({ new: expected.length, problem: 0 });
    expect(await stored()).toEqual([]);
    await commit(file);
    expect((await commit(file)).body).toMatchObject({ counts: { new: 0 }, newClasses: [] });
    expect(await stored()).toEqual(expected);
  });
});

test('a class column enrols, and the preview names the classes that it would create', async () => {
  const { school, send, commit } = await setUp();
  const adults = await school.addClass('ADULTOS');
  expect((await send(PORTUGUESE)).body.newClasses).toEqual(['Primários']);
  await commit(PORTUGUESE);
  expect((await adults.sheet(TODAY)).students).toMatchObject([{ fullName: 'Inês Simões' }]);
});

test('the preview says what it leaves out', async () => {
  const { body } = await (
    await setUp()
  ).send('Name,Birthday,Phone,Shoe size\nA B,1885-10-10,5.52196E+12,9');
  expect(body.rows[0].notes).toEqual([
    expect.stringContaining('no known year'),
    expect.stringContaining('rounded the phone'),
  ]);
  expect(body.ignoredColumns).toEqual(['Shoe size']);
});

test('dates that read two ways store nothing until the order is given', async () => {
  const { commit, stored } = await setUp();
  const file = 'Name,Birthdate\nRui Lima,03/10/2016';
  expect(await commit(file)).toEqual(refusal(400, 'ambiguous_dates'));
  expect(await stored()).toEqual([]);
  await commit(file, { dateOrder: 'mdy' });
  expect(await stored()).toEqual([['Rui Lima', '2016-03-10', null]]);
});

test('a problem row stops the whole file, unless it is skipped on purpose', async () => {
  const { send, commit, stored } = await setUp();
  const file = 'Name,Birthdate\nRui Lima,\n,2010-01-01\nEva Reis,31/02/2010\nLima, Ana,2010-01-01';
  expect((await send(file)).body.rows.map(({ line, status }) => [line, status])).toEqual([
    [2, 'new'],
    [3, 'problem'],
    [4, 'new'],
    [5, 'problem'],
  ]);
  expect([await commit(file), await stored()]).toEqual([refusal(400, 'file_has_problems'), []]);
  await commit(file, { skipProblems: 'true' });
  expect(await stored()).toEqual([
    ['Eva Reis', null, null],
    ['Rui Lima', null, null],
  ]);
});

test('a person who was merged away is not added again', async () => {
  const { school, commit, stored } = await setUp();
  await commit('Name\nAna Sousa\nAna Souza');
  const [gone, kept] = (await school.secretary.listPeople()).items;
  await school.secretary.mergePeople({ params: gone, body: { intoPersonId: kept.id } });
  await commit('Name\nAna Sousa\nAna Souza');
  expect(await stored()).toEqual([['Ana Souza', null, null]]);
});

test.each(['en', 'pt'])('an export in %s runs no formula, and imports back', async (language) => {
  const [from, to] = [await setUp(), await setUp()];
  const klass = await from.school.addClass('=Class', [
    'Twin',
    'Twin',
    '=cmd|calc!A1',
    'Quote "Q", Jr; Sr',
  ]);
  await from.school.addPerson('João', { phone: '+55 11 5555-0101', birthDate: '1980-03-04' });
  await from.school.addPerson('Gone', { phone: '0115550101', archived: true });
  const csv = await from.school.secretary.exportPeople({}, { 'accept-language': language });
  expect(csv).toMatch(language === 'en' ? /^\ufeff"Name",/ : /^\ufeff"Nome";/);
  expect(csv).not.toMatch(/(^|[,;])"?[=+@-]/m);
  expect((await from.commit(csv)).body.counts.new).toBe(0);
  // Both schools have a secretary of one name.
  await to.accept(csv, { otherRows: 'same' });
  expect([await to.stored(), await to.stored('true')]).toEqual([
    await from.stored(),
    await from.stored('true'),
  ]);
  expect((await to.school.secretary.listClasses()).items).toMatchObject([
    { name: '=Class', studentCount: klass.students.length },
  ]);
});

test.each([
  ['an open quote', 'Name,Phone\n"Rui,1\nEva,2\n', 400, 'file_open_quote'],
  ['a quote that another closes', 'Name,Phone\n"Rui,1\nEva "Evi" Reis,2\n', 400, 'file_open_quote'],
  ['a million stray quotes', `Name\n"${'a"b'.repeat(1e6)}`, 413, 'file_long_row'],
  [
    'a cell three million rows down',
    workbook({ A1: 'Name', A2900000: 'x' }),
    413,
    'file_too_many_rows',
  ],
  ['a broken workbook', 'PK\x03\x04 not a zip', 400, 'file_unreadable'],
  ['over 5 MB', 'x'.repeat(5_000_001), 413, 'too_large'],
  ['over 25,000 rows', `Name\n${'Rui\n'.repeat(25_001)}`, 413, 'file_too_many_rows'],
  ['a far stray cell', workbook({ A1: 'Name', XFD1048576: 'x' }), 413, 'file_too_many_rows'],
  [
    'over 50 MB unpacked',
    workbook({ A1: 'Name' }, { 'xl/big.xml': new Uint8Array(50_000_001) }),
    413,
    'file_unpacks_too_large',
  ],
])('a file with %s is refused with the cause', async (_, file, status, code) => {
  expect(await (await setUp()).send(file)).toEqual(refusal(status, code));
});
