import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

const choice = { kind: 'choice', prompt: 'Where?', options: ['Rome', 'Tyre'], correctIndex: 0 };
const REQUESTS = {
  Unit: () => ({ title: 'Acts', startDate: TODAY, lessonCount: 3 }),
  Test: () => ({
    title: 'Acts',
    opensAt: world.at(-1000),
    closesAt: world.at(1000),
    questions: [choice],
  }),
};

async function setUp(kind) {
  const school = await world.school();
  const { secretary } = school;
  const ids = {};
  for (const name of 'ABC') ids[name] = (await school.addClass(name)).id;
  const id = randomUUID();
  function create(names, more, by = secretary) {
    const [classId, ...otherClassIds] = [...names].map((name) => ids[name]);
    return by.try(`create${kind}`, {
      body: { ...REQUESTS[kind](), id, classId, otherClassIds, ...more },
    });
  }
  const stored = async (field = 'title') =>
    (await secretary[`list${kind}s`]()).items.map((one) => `${one.className} ${one[field]}`).sort();
  return { school, secretary, ids, create, stored };
}

describe.each(['Unit', 'Test'])('a %s for several classes', (kind) => {
  test('is made once, and a corrected retry replaces the whole set', async () => {
    const { create, stored } = await setUp(kind);
    const first = await create('ABAB');
    expect(await create('ABAB')).toEqual(first);
    expect(await stored()).toEqual(['A Acts', 'B Acts']);
    await create('CBA', { title: 'Luke' });
    expect(await stored()).toEqual(['A Luke', 'B Luke', 'C Luke']);
    await create('B');
    expect((await create('ABAB')).status).toBe(409);
    expect(await stored()).toEqual(['B Acts']);
  });

  test("undoes no colleague's edit or deletion of a copy", async () => {
    for (const [route, left] of [
      ['update', ['B Mine']],
      ['delete', []],
    ]) {
      const { secretary, create, stored } = await setUp(kind);
      const [params] = (await create('ABC')).body.copies;
      await secretary[route + kind]({
        params,
        ...(route === 'update' && { body: { title: 'Mine' } }),
      });
      expect((await create('ABC')).status).toBe(200);
      expect((await create('ABC', { title: 'Luke' })).body.code).toBe('stored_differently');
      expect(await stored()).toEqual(['A Acts', ...left, 'C Acts']);
    }
  });

  test('is made in none if some have it already, and they are named', async () => {
    const { create, stored } = await setUp(kind);
    await create('AB');
    const again = await create('CBA', { id: randomUUID() });
    expect(again).toEqual(refusal(409, 'copy_exists'));
    expect(again.body.message).toContain('B, A.');
    expect(await stored()).toEqual(['A Acts', 'B Acts']);
    const later = { startDate: '2027-06-06', opensAt: world.at(1000), closesAt: world.at(2000) };
    expect((await create('CBA', { id: randomUUID(), ...later })).status).toBe(200);
  });

  test("is made in none if one is archived, or is not the teacher's", async () => {
    const { school, secretary, ids, create, stored } = await setUp(kind);
    const teacher = await school.admit('Tom', 'teacher', { classIds: [ids.A, ids.B] });
    expect(await create('ABC', {}, teacher)).toEqual(refusal(403, 'forbidden'));
    await secretary.updateClass({ params: { id: ids.C }, body: { archived: true } });
    expect(await create('ABC')).toEqual(refusal(409, 'copy_to_archived'));
    expect(await stored()).toEqual([]);
    expect((await create('AB', {}, teacher)).status).toBe(200);
  });
});

test("a copied unit keeps the original's gaps, and none of its statuses", async () => {
  const { secretary, create } = await setUp('Unit');
  const original = (await create('A')).body;
  await secretary.updateLesson({
    params: original.lessons[2],
    body: { status: 'done', date: '2027-03-28' },
  });
  const lessonTitles = [{ index: 2, title: 'Babel' }];
  const copy = {
    id: randomUUID(),
    datesFrom: original.id,
    startDate: '2027-03-08',
    lessonCount: 4,
  };
  const { copies } = (await create('BC', { ...copy, lessonTitles })).body;
  expect(copies[0].lessons.map(({ title, date, status }) => [title, date, status])).toEqual([
    ['Lesson 1', '2027-03-08', 'planned'],
    ['Babel', '2027-03-15', 'planned'],
    ['Lesson 3', '2027-03-29', 'planned'],
    ['Lesson 4', '2027-04-05', 'planned'],
  ]);
});

test('a copy whose answer was lost is found again, though its original is gone', async () => {
  const { secretary, create } = await setUp('Unit');
  const original = (await create('A')).body;
  const copy = { id: randomUUID(), datesFrom: original.id };
  const { body } = await create('BC', copy);
  await secretary.deleteUnit({ params: original });
  expect(await create('BC', copy)).toMatchObject({ status: 200, body });
});

describe('the copies of a test', () => {
  async function withCopies() {
    const made = await setUp('Test');
    const { copies, ...params } = (await made.create('ABC')).body;
    const body = { copyIds: copies.map(({ id }) => id) };
    const publish = (by = made.secretary) => by.try('publishTestCopies', { params, body });
    const offered = async (by = made.secretary) =>
      (await by.getTest({ params })).draftCopies?.map(({ className }) => className);
    return { ...made, copies, publish, offered };
  }

  test('are published together, and a late repeat reopens none', async () => {
    const { school, secretary, ids, copies, publish, offered, stored } = await withCopies();
    expect(await offered()).toEqual(['B', 'C']);
    await publish();
    await secretary.closeTest({ params: copies[0] });
    expect((await publish()).status).toBe(200);
    expect(await stored('phase')).toEqual(['A open', 'B closed', 'C open']);
    expect(
      await offered(await school.admit('Ana', 'student', { classIds: [ids.A] })),
    ).toBeUndefined();
  });

  test("stay drafts if one was edited or deleted, or is another teacher's", async () => {
    const { school, secretary, ids, copies, publish, offered, stored } = await withCopies();
    const teacher = await school.admit('Tom', 'teacher', { classIds: [ids.A, ids.B] });
    expect(await offered(teacher)).toEqual(['B']);
    expect(await publish(teacher)).toEqual(refusal(403, 'forbidden'));
    await secretary.updateTest({
      params: copies[1],
      body: { questions: [{ ...choice, correctIndex: 1 }] },
    });
    expect(await offered()).toEqual(['B']);
    expect(await publish()).toEqual(refusal(409, 'copies_changed'));
    await secretary.deleteTest({ params: copies[1] });
    expect(await publish()).toEqual(refusal(409, 'copies_changed'));
    expect(await stored('phase')).toEqual(['A draft', 'B draft']);
  });

  test('show a student no key while they can still answer another', async () => {
    const { school, secretary, ids, copies, publish } = await withCopies();
    const [params, later] = copies;
    await publish();
    const closesAt = world.at(5000);
    const edit = (body) => secretary.updateTest({ params: later, body });
    await edit({ opensAt: world.at(2000), closesAt });
    const inBoth = await school.admit('Ana', 'student', { classIds: [ids.B, ids.C] });
    const inOne = await school.admit('Ben', 'student', { classIds: [ids.A, ids.B] });
    async function keyFor(student) {
      const { questions, keyHeldUntil } = await student.getTest({ params });
      return questions[0].correctIndex ?? keyHeldUntil;
    }
    expect([await keyFor(inBoth), await keyFor(inOne)]).toEqual([closesAt, undefined]);
    world.now += 1001;
    expect([await keyFor(inBoth), await keyFor(inOne)]).toEqual([closesAt, 0]);
    world.now = Date.parse(closesAt);
    await secretary.closeTest({ params: later });
    expect(await keyFor(inBoth)).toBe(0);
    await secretary.publishTest({ params: later });
    expect(await keyFor(inBoth)).toBe(closesAt);
    await edit({ questions: [{ ...later.questions[0], prompt: 'Whence?' }] });
    expect(await keyFor(inBoth)).toBe(0);
    await edit({ questions: [choice] });
    expect(await keyFor(inBoth)).toBe(closesAt);
    world.now += 1;
    expect(await keyFor(inBoth)).toBe(0);
  });
});
