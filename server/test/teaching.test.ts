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
});
