import { describe, expect, test } from 'vitest';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

describe('a unit', () => {
  async function setUp() {
    const school = await world.school();
    const { id: classId } = await school.addClass('A');
    const unit = await school.secretary.createUnit({
      body: { classId, title: 'Acts', startDate: TODAY, lessonCount: 3 },
    });
    const finish = (index) =>
      school.secretary.updateLesson({ params: unit.lessons[index], body: { status: 'done' } });
    return {
      unit,
      finish,
      update: (body) => school.secretary.try('updateUnit', { params: unit, body }),
    };
  }

  test('has weekly lessons, and a new start moves only the planned ones', async () => {
    const { unit, finish, update } = await setUp();
    expect(unit.lessons.map(({ date }) => date)).toEqual([TODAY, '2027-03-14', '2027-03-21']);
    await finish(0);
    const { body } = await update({ startDate: '2027-03-14', lessonCount: 4 });
    expect(body.lessons.map(({ date }) => date)).toEqual([
      TODAY,
      '2027-03-21',
      '2027-03-28',
      '2027-04-04',
    ]);
    expect(body).toMatchObject({ doneCount: 1, lessonCount: 4 });
    expect((await update({ lessonCount: 53 })).status).toBe(400);
  });

  test('never drops a done lesson unasked', async () => {
    const { finish, update } = await setUp();
    await finish(1);
    expect((await update({ lessonCount: 2 })).status).toBe(200);
    expect(await update({ lessonCount: 1 })).toEqual(refusal(409, 'drops_done_lessons'));
    expect((await update({ lessonCount: 1, dropDoneLessons: true })).body.lessons).toHaveLength(1);
  });

  test("takes a list of titles, which leaves statuses alone and undoes no colleague's title", async () => {
    const { finish, update } = await setUp();
    await finish(0);
    const lessonTitles = [
      { index: 1, title: 'Eden' },
      { index: 4, title: 'Ur' },
    ];
    expect((await update({ lessonTitles })).body.fields).toEqual({
      lessonCount: 'The list of titles goes up to lesson 4',
    });
    const edit = { lessonTitles, lessonCount: 4, was: { lessonTitles: [] } };
    await update(edit);
    const { body } = await update(edit);
    expect(body.lessons.map(({ title }) => title)).toEqual(['Eden', 'Lesson 2', 'Lesson 3', 'Ur']);
    expect(body).toMatchObject({ doneCount: 1, lessonTitles });
    expect((await update({ ...edit, lessonTitles: [] })).body.code).toBe('changed_meanwhile');
  });
});

test("a class's current unit is the started one that ends last, or else the next", async () => {
  const { secretary, addClass } = await world.school();
  const { id: classId } = await addClass('A');
  const current = async () => (await secretary.listClasses()).items[0].currentUnit;
  expect(await current()).toBeUndefined();
  for (const [title, startDate, lessonCount, expected] of [
    ['Later', '2027-07-04', 13, 'Later'],
    ['Next', '2027-04-04', 13, 'Next'],
    ['Long ago', '2025-01-05', 13, 'Next'],
    ['Past', '2026-10-04', 12, 'Past'],
    ['Now', '2027-01-03', 13, 'Now'],
    ['Special', '2027-02-28', 1, 'Now'],
  ]) {
    const { lessons } = await secretary.createUnit({
      body: { classId, title, startDate, lessonCount },
    });
    await secretary.updateLesson({ params: lessons[0], body: { status: 'done' } });
    expect((await current()).title).toBe(expected);
  }
  expect(await current()).toEqual({ title: 'Now', lessonCount: 13, doneCount: 1 });
});
