import { describe, expect, test } from 'vitest';
import { importsOf, workbookOf } from './support/importing';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
const setUp = async () => importsOf(await world.school());
const named = (...names) => names.map((name) => [name, null, null]);

const TABS = workbookOf({
  Lambs: [['Name'], ['Ada Obi'], ['Tom Obi']],
  Teens: [['Name'], ['Eva Reis']],
  Remarks: [['Bring the song books on Sunday.']],
});

describe.each([
  [
    'a tab for each class',
    TABS,
    {},
    named('Ada Obi', 'Eva Reis', 'Tom Obi'),
    { Lambs: ['Ada Obi', 'Tom Obi'], Teens: ['Eva Reis'] },
  ],
  [
    'tabs as the user chose them',
    TABS,
    { tabs: { 0: { nameIsClass: false }, 1: { isRead: false } } },
    named('Ada Obi', 'Tom Obi'),
    {},
  ],
  [
    "a household's name beside the surname",
    'family_name,last_name,first_name,mobile_tel,home_tel\nThe Obi household,Obi,Tom,0400 555 020,9555 0120\n,Obi,Ada,,',
    {},
    [
      ['Ada Obi', null, null],
      ['Tom Obi', null, '0400 555 020'],
    ],
    {},
  ],
  [
    'headings between the rows',
    'Nome;Nascimento;Telefone\nCLASSE JOVENS;;\nEva Reis;25/03/2008;não tem\nCLASSE ADULTOS;;\nRui Lima;25/05/1970;',
    { tabs: { 0: { headings: { 4: 'unread' } } } },
    [
      ['Eva Reis', '2008-03-25', null],
      ['Rui Lima', '1970-05-25', null],
    ],
  ],
  ['a numbered list', '1. Ada Obi\n2. Eva Reis', {}, named('Ada Obi', 'Eva Reis'), {}],
  ['a plain list', 'Ada Obi\nEva Reis', {}, named('Ada Obi', 'Eva Reis'), {}],
  [
    'namesakes, and names and classes that only look alike',
    'First Name,Last Name,Suffix,Class\nTom,Obi,Sr.,B+\nTom,Obi,Jr.,B-\nEva,Reis,,B+\nEva,Reis,,B-\nJi,Na,,B+',
    { otherRows: 'new' },
    named('Eva Reis', 'Eva Reis', 'Ji Na', 'Tom Obi Jr.', 'Tom Obi Sr.'),
    { 'B+': ['Eva Reis', 'Ji Na', 'Tom Obi Sr.'], 'B-': ['Eva Reis', 'Tom Obi Jr.'] },
  ],
  [
    'titles that nobody foresaw, and a birth date in three columns',
    'Etunimi,Sukunimi,Pv,Kk,Vuosi,Huone\nAda,Obi,3,11,2015,Lambs',
    {
      tabs: {
        0: {
          headerLine: 1,
          columns: ['firstName', 'lastName', 'birthDay', 'birthMonth', 'birthYear', 'class'],
        },
      },
    },
    [['Ada Obi', '2015-11-03', null]],
    { Lambs: ['Ada Obi'] },
  ],
  [
    'no titles, and dates that read two ways',
    'Lambs,Ada Obi,03/11/2015',
    {
      dateOrder: 'mdy',
      tabs: { 0: { headerLine: null, columns: ['class', 'fullName', 'birthDate'] } },
    },
    [['Ada Obi', '2015-03-11', null]],
    { Lambs: ['Ada Obi'] },
  ],
])('%s', (_, file, choices, people, classes) => {
  test('is stored as it reads, and adds nobody the second time', async () => {
    const { accept, stored, rolls } = await setUp();
    await accept(file, choices);
    expect(await accept(file, { ...choices, otherRows: undefined })).toMatchObject({
      counts: { new: 0 },
      updated: 0,
    });
    expect(await stored()).toEqual(people);
    if (classes) expect(await rolls(TODAY)).toEqual(classes);
  });
});

test('a plain commit takes the tabs as classes, and names the one that it does not read', async () => {
  const { body } = await (await setUp()).commit(TABS);
  expect(body).toMatchObject({ counts: { new: 3 }, newClasses: ['Lambs', 'Teens'] });
  expect(body.tabs.filter(({ isRead }) => !isRead)).toMatchObject([{ name: 'Remarks' }]);
});

test("a parent's name beside a child's is asked about, and only the first time", async () => {
  const { commit, accept, stored } = await setUp();
  const file =
    'Timestamp,Name,Student Name,Date of birth\n9/13/2026 10:00:00,Tom Obi,Ada Obi,3/14/2018';
  expect(await commit(file)).toEqual(refusal(400, 'import_unsure_columns'));
  await accept(file, { tabs: { 0: { columns: ['unread', 'unread', 'fullName', 'birthDate'] } } });
  expect((await commit(file)).body.counts).toEqual({ new: 0, existing: 1, problem: 0 });
  expect(await stored()).toEqual([['Ada Obi', '2018-03-14', null]]);
});

test('columns that are in doubt are shown, and refused at a commit without choices', async () => {
  const { send, commit, stored } = await setUp();
  const file = 'Etunimi,Sukunimi,Huone\nAda,Obi,Lambs';
  expect((await send(file)).body.tabs[0].question).toEqual(expect.any(String));
  expect([await commit(file), await stored()]).toEqual([refusal(400, 'import_unsure_columns'), []]);
});
