import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { importsOf } from './support/importing';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
const setUp = async () => importsOf(await world.school());
const csv = (...rows) => ['Name,Birthdate,Phone,Class', ...rows].join('\n');
const doubtsIn = ({ rows }) =>
  rows.filter(({ doubt }) => doubt?.answer === null).map(({ line }) => line);

describe('who a row is', () => {
  test.each([
    ['the same name and birth date', 'Eva Reis,2015-01-20,,', 'EVA  reis,2015-01-20,,', 'one'],
    ['different birth dates', 'Eva Reis,2015-01-20,,', 'Eva Reis,1980-01-20,,', 'two'],
    ['suffixes', 'Tom Obi Sr.,,,', 'Tom Obi Jr.,,,', 'two'],
    ['different accents', 'Dũng Tran,,,', 'Dưng Tran,,,', 'two'],
    ['accents left out', 'José Lima,2015-01-20,,', 'Jose Lima,2015-01-20,,', 'doubt'],
    ['the same name alone', 'Eva Reis,,,Nursery', 'Eva Reis,,,Seniors', 'doubt'],
    ['the same name and phone', 'Eva Reis,2015-01-20,555-0100,', 'Eva Reis,,555-0100,', 'doubt'],
  ])('%s, in one file or in two', async (_, first, second, verdict) => {
    const [together, apart] = [await setUp(), await setUp()];
    await apart.commit(csv(first));
    for (const [{ commit, stored }, file, before] of [
      [together, csv(first, second), 0],
      [apart, csv(second), 1],
    ]) {
      const answer = await commit(file, { skipProblems: 'true' });
      if (verdict === 'doubt') expect(answer).toEqual(refusal(400, 'import_unsure_row'));
      expect(await stored()).toHaveLength({ one: 1, two: 2, doubt: before }[verdict]);
    }
  });

  test('namesakes are told apart, and each is answered alone or with the rest', async () => {
    const { school, review, accept, stored } = await setUp();
    const old = await school.addPerson('Eva Reis', { birthDate: '1950-02-03' });
    const young = await school.addPerson('Eva Reis', { phone: '555-0100' });
    await (await school.addClass('Youth')).enrol([young.id]);
    await school.addPerson('Rui Lima');
    const file = csv('Eva Reis,,555-0199,', 'Rui Lima,,555-0101,');
    expect((await review(file)).rows[0].doubt.candidates).toMatchObject([
      { id: old.id, birthDate: '1950-02-03', classNames: [] },
      { id: young.id, phone: '555-0100', classNames: ['Youth'] },
    ]);
    expect(doubtsIn(await review(file, { otherRows: 'same' }))).toEqual([2]);
    expect(doubtsIn(await review(file, { rows: { '0:2': randomUUID() } }))).toEqual([2, 3]);
    expect((await review(file, { otherRows: 'new' })).counts.new).toBe(2);
    await accept(file, { otherRows: 'same', rows: { '0:2': old.id } });
    expect(await stored()).toEqual([
      ['Eva Reis', '1950-02-03', '555-0199'],
      ['Eva Reis', null, '555-0100'],
      ['Rui Lima', null, '555-0101'],
    ]);
    expect(doubtsIn(await review(file))).toEqual([]);
  });

  test('two rows that are one person give that person both classes', async () => {
    const { accept, rolls, stored } = await setUp();
    await accept(csv('Eva Reis,,,A+', 'Eva Reis,2015-01-20,,A-'), { rows: { '0:3': '0:2' } });
    expect(await stored()).toEqual([['Eva Reis', '2015-01-20', null]]);
    expect(await rolls(TODAY)).toEqual({ 'A+': ['Eva Reis'], 'A-': ['Eva Reis'] });
  });

  test("a file's own ids keep namesakes apart, and find them in its next edition", async () => {
    const { commit, stored } = await setUp();
    await commit('Person ID,Name,Phone\n7,Eva Reis,\n8,Eva Reis,');
    await commit('Person ID,Name,Phone\n8,Eva Reis,555-0108\n7,Eva Reis,555-0107');
    expect((await stored()).map(([, , phone]) => phone)).toEqual(['555-0107', '555-0108']);
  });

  test('an exported id under another name is asked about, and the name changes only if chosen', async () => {
    const { school, review, accept, stored } = await setUp();
    const { id } = await school.addPerson('Eva Reis');
    const file = `Name,ID\nEva Lima,${id}`;
    expect(doubtsIn(await review(file))).toEqual([2]);
    await accept(file, { otherRows: 'same' });
    expect(await stored()).toEqual([['Eva Reis', null, null]]);
    await accept(file, { otherChanges: { details: true } });
    expect((await school.secretary.listPeople({ query: { q: 'lima' } })).items).toMatchObject([
      { id },
    ]);
  });

  test('a file read again with the other order of dates asks, and can correct them', async () => {
    const { commit, accept, stored } = await setUp();
    const file = csv('Eva Reis,03/11/2015,,');
    await commit(file, { dateOrder: 'mdy' });
    expect(await commit(file, { dateOrder: 'dmy' })).toEqual(refusal(400, 'import_unsure_row'));
    await accept(file, { dateOrder: 'dmy', otherRows: 'same', otherChanges: { details: true } });
    expect(await stored()).toEqual([['Eva Reis', '2015-11-03', null]]);
  });

  test('a repeat finds someone who was renamed since', async () => {
    const { school, commit, people, stored } = await setUp();
    await commit('Name\nEva Ries');
    await school.secretary.updatePerson({
      params: (await people())[0],
      body: { fullName: 'Eva Reis' },
    });
    expect((await commit('Name\nEva Ries')).status).toBe(200);
    expect(await stored()).toEqual([['Eva Reis', null, null]]);
  });

  test('a bare name in another list is no repeat', async () => {
    const { commit, review, accept, stored } = await setUp();
    await commit('Name\nEva Reis\nRui Lima');
    const other = 'Name\nEva Reis\nTom Obi\nAda Obi';
    expect(doubtsIn(await review(other))).toEqual([2]);
    await accept(other, { otherRows: 'new' });
    await accept(other);
    expect(await stored()).toHaveLength(5);
  });

  test('a file from before rows were remembered is a repeat, which the user can deny', async () => {
    const { school, review, accept } = await setUp();
    const file = csv('Eva Reis,,,Nursery', 'Eva Reis,,555-0100,Seniors', 'Rui Lima,,,');
    await accept(file, { otherRows: 'new' });
    await world.db.deleteFrom('importedRows').execute();
    expect((await review(file, { rows: { '0:4': 'new' } })).counts.new).toBe(1);
    expect((await review(file, { otherRows: 'new' })).counts.new).toBe(0);
    expect(await accept(file)).toMatchObject({ counts: { new: 0 }, updated: 0 });
    await school.addPerson('Ada Obi');
    expect(doubtsIn(await review('Name\nAda Obi'))).toEqual([2]);
  });

  test('an erased record is not filled in again, by an old file or an old export', async () => {
    const { school, commit, review, people, stored } = await setUp();
    const file = csv('Eva Reis,2015-01-20,555-0100,');
    await commit(file);
    const exported = await school.secretary.exportPeople();
    const [params] = await people();
    const erased = await school.secretary.erasePerson({ params });
    expect((await review(exported)).counts).toEqual({ new: 0, existing: 1, problem: 1 });
    await commit(exported, { skipProblems: 'true' });
    expect(await stored()).toEqual([]);
    await commit(file);
    expect(await school.secretary.getPerson({ params })).toMatchObject(erased);
  });
});

describe('what changes for people already here', () => {
  test('empty details are filled, and different ones kept unless chosen', async () => {
    const { school, send, commit, accept, stored } = await setUp();
    await school.addPerson('Ada Obi', { birthDate: '2015-01-20' });
    await school.addPerson('Eva Reis', { birthDate: '2015-01-20', phone: '555-0100' });
    await school.addPerson('Rui Lima', { birthDate: '2015-01-20', phone: '555-0100' });
    const file = csv(
      ...['Ada Obi', 'Eva Reis', 'Rui Lima'].map((name) => `${name},2015-01-20,555-0199,`),
    );
    const phones = async () => (await stored()).map(([, , phone]) => phone);
    const { rows, updated } = (await send(file)).body;
    expect([updated, ...rows.slice(0, 2).map(({ changes }) => changes)]).toMatchObject([
      1,
      [{ from: null, to: '555-0199', isMade: true }],
      [{ from: '555-0100', to: '555-0199', isMade: false }],
    ]);
    await commit(file);
    expect(await phones()).toEqual(['555-0199', '555-0100', '555-0100']);
    await accept(file, {
      otherChanges: { details: true },
      changes: { [rows[1].changes[0].key]: false },
    });
    expect(await phones()).toEqual(['555-0199', '555-0100', '555-0199']);
  });

  test.each([
    ['the old file', 'Eva Reis,2015-01-20,,Nursery'],
    ['a newer one', 'Eva Reis,2015-01-20,555-0100,Nursery'],
  ])('%s puts a moved child back only if chosen', async (_, row) => {
    const { school, commit, accept, people, rolls } = await setUp();
    const [nursery, juniors] = [await school.addClass('Nursery'), await school.addClass('Juniors')];
    await commit(csv('Eva Reis,2015-01-20,,Nursery'));
    const personIds = [(await people())[0].id];
    await school.secretary.moveStudents({
      params: nursery,
      body: { personIds, toClassId: juniors.id },
    });
    expect((await commit(csv(row))).body.rows[0].changes.at(-1)).toMatchObject({
      to: 'Nursery',
      isMade: false,
    });
    expect(await rolls(TODAY)).toEqual({ Nursery: [], Juniors: ['Eva Reis'] });
    await accept(csv(row), { otherChanges: { classes: true } });
    expect((await rolls(TODAY)).Nursery).toEqual(['Eva Reis']);
  });

  test('an old file does not bring back a class that was renamed', async () => {
    const { school, commit, rolls } = await setUp();
    const klass = await school.addClass('Nursery');
    await commit(csv('Eva Reis,,,Nursery'));
    await school.secretary.updateClass({ params: klass, body: { name: 'Lambs' } });
    await commit(csv('Eva Reis,,,Nursery'));
    expect(await rolls(TODAY)).toEqual({ Lambs: ['Eva Reis'] });
  });

  test('inactive people come in archived, and nobody here is archived or restored', async () => {
    const { school, commit, stored, rolls } = await setUp();
    await school.addPerson('Ada Obi', { birthDate: '1950-01-20' });
    await school.addPerson('Tom Obi', { birthDate: '1950-01-20', archived: true });
    const { body } = await commit(
      'Name,Birthdate,Class,Archived\nEva Reis,,A,yes\nAda Obi,1950-01-20,A,yes\nTom Obi,1950-01-20,A,',
    );
    expect(body.rows.map(({ notes }) => notes.join())).toEqual(
      [/added to the archive/, /stay active/, /not enrolled/].map((words) =>
        expect.stringMatching(words),
      ),
    );
    expect((await stored('true')).map(([name]) => name)).toEqual(['Eva Reis', 'Tom Obi']);
    expect(await rolls(TODAY)).toEqual({});
  });
});

describe('the commit', () => {
  const file = csv('Eva Reis,2015-01-20,,Nursery', 'Rui Lima,,,');

  test.each([
    [
      'adds one of its people',
      (school) => school.addPerson('Eva Reis', { birthDate: '2015-01-20' }),
      409,
    ],
    ['adds a namesake', (school) => school.addPerson('Rui Lima'), 409],
    ['adds its class', (school) => school.addClass('NURSERY'), 409],
    ['adds someone else', (school) => school.addPerson('Tom Obi'), 200],
  ])('after a colleague %s', async (_, act, status) => {
    const { school, review, ask, stored } = await setUp();
    const { plan } = await review(file);
    await act(school);
    const before = (await stored()).length;
    expect((await ask(file, {}, { id: randomUUID(), plan })).status).toBe(status);
    expect(await stored()).toHaveLength(before + (status === 200 ? 2 : 0));
  });

  test('is stored once when it is repeated, even at the same moment', async () => {
    const { review, ask, stored } = await setUp();
    const commit = { id: randomUUID(), plan: (await review(file)).plan };
    const answers = await Promise.all([ask(file, {}, commit), ask(file, {}, commit)]);
    answers.push(await ask(file, {}, commit));
    expect(answers.map(({ body }) => body.committed)).toEqual([true, true, true]);
    expect(answers.filter(({ body }) => body.repeated)).toHaveLength(2);
    expect(await stored()).toHaveLength(2);
  });

  test('of one file by two people at once adds nobody twice', async () => {
    const { commit, stored } = await setUp();
    await Promise.all([commit(file), commit(file)]);
    expect(await stored()).toHaveLength(2);
  });

  const many = (count, row) =>
    `Name;Class\n${Array.from({ length: count }, (_, n) => row(n)).join('\n')}`;
  const classesOf = (n) => Array.from({ length: 51 }, (_, at) => `Group ${at}${n % 2}`).join(' | ');
  test.each([
    ['file_too_many_classes', many(2_001, (n) => `Eva Reis ${n};Room ${n}`)],
    ['file_too_many_enrolments', many(1_000, (n) => `Eva Reis ${n};${classesOf(n)}`)],
    ['file_class_too_large', many(5_001, (n) => `Eva Reis ${n};Adults`)],
    ['file_too_many_namesakes', many(501, () => 'Eva Reis;Adults')],
  ])('has the limits of the preview: %s', async (code, big) => {
    const { send, commit } = await setUp();
    expect([await send(big), await commit(big)]).toEqual([refusal(413, code), refusal(413, code)]);
  });

  test('takes a file no larger in base64 than as bytes', async () => {
    expect(await (await setUp()).ask('x'.repeat(5_000_001))).toEqual(refusal(413, 'too_large'));
  });
});
