import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { addDays, DAY, MINUTE } from '@sunday-school/core';
import { afterAll, describe, expect, test } from 'vitest';
import { juniors, newcomer, tick, untick } from './support/juniors';
import { cleanUp, scratchFolder } from './support/process';
import { presentIn } from './support/school';
import { createWorld, refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
afterAll(cleanUp);
const weeksAgo = (count) => addDays(TODAY, -7 * count);
const TOMORROW = addDays(TODAY, 1);
const namesOn = (sheet) => sheet.students.map(({ fullName }) => fullName);

describe('what is done with default dates', () => {
  const archive = ({ secretary }, id, archived) =>
    secretary.updatePerson({ params: { id }, body: { archived } });
  const ways = {
    enrolling: ({ klass, youth }) => klass.enrol([youth.students[0]]),
    moving: ({ secretary, klass, youth }) =>
      secretary.moveStudents({
        params: youth,
        body: { personIds: [youth.students[0]], toClassId: klass.id },
      }),
    approving: ({ school, klass }) => school.admit('Gil', 'student', { classIds: [klass.id] }),
    importing: ({ secretary }) =>
      secretary.importPeople({ body: 'Name,Class\nGil Reed,Juniors', query: { commit: 'true' } }),
    restoring: (setting) => archive(setting, setting.away, false),
    'adding a student': ({ secretary, klass }) =>
      secretary.addStudent({
        params: klass,
        body: { saveId: 's', personId: randomUUID(), fullName: 'Gil', since: weeksAgo(1) },
      }),
  };
  const cases = Object.keys(ways).flatMap((way) => [
    [way, 'on the server'],
    [way, 'on a phone'],
  ]);

  test.each(cases)('%s adds no absentee to a roll that is %s', async (way, where) => {
    const setting = await juniors(world);
    const { school, klass, tom, counts } = setting;
    const away = (await school.addPerson('Hal')).id;
    await klass.enrol([away]);
    await archive(setting, away, true);
    const roll = { marks: tick(...klass.students), updatedAt: world.at() };
    if (where === 'on the server') await tom.save(roll);
    else world.now += MINUTE;
    await ways[way]({ ...setting, away });
    if (where === 'on a phone') await tom.save(roll);
    await tom.save({ marks: tick(...klass.students) }, TOMORROW);
    expect(await counts()).toEqual(['4/4', '4/5']);
  });

  test('a later student counts once they have a mark', async () => {
    const { klass, youth, tom, counts } = await juniors(world);
    await tom.save({ marks: tick(...klass.students) });
    await klass.enrol(youth.students);
    await tom.save({ bibles: 1 });
    expect(await counts()).toEqual(['4/4']);
    await tom.save({ marks: [...tick(youth.students[0]), ...untick(youth.students[1])] });
    expect(await counts()).toEqual(['5/6']);
  });

  test('moving and archiving remove no absentee, and apply to the next roll', async () => {
    const setting = await juniors(world);
    const { secretary, klass, youth, tom, ana, ben, cai, counts } = setting;
    await youth.mark(TODAY, youth.students);
    const madeAt = world.at();
    world.now += MINUTE;
    await secretary.moveStudents({
      params: klass,
      body: { personIds: [ana, ben], toClassId: youth.id },
    });
    await archive(setting, cai, true);
    await tom.save({ marks: tick(ana), updatedAt: madeAt });
    await tom.save({}, TOMORROW);
    expect([await counts(), await counts(youth)]).toEqual([['1/4', '0/1'], ['2/2']]);
  });

  test('archiving and restoring on one day leave one enrolment, and the roll between as it was', async () => {
    const setting = await juniors(world);
    const { secretary, klass, tom, dov, counts } = setting;
    await archive(setting, dov, true);
    await tom.save({});
    await archive(setting, dov, false);
    expect(await counts()).toEqual(['0/3']);
    const { items } = await secretary.listEnrollments({ params: klass });
    expect(items.filter(({ personId }) => personId === dov)).toMatchObject([
      { since: null, until: null },
    ]);
  });

  test('choosing an end keeps a default start off the roll, and choosing a start recounts', async () => {
    const { secretary, klass, youth, tom, counts } = await juniors(world);
    await tom.save({});
    const [params] = (await klass.enrol([youth.students[0]])).items;
    await secretary.updateEnrollment({ params, body: { until: '2027-12-31' } });
    expect(await counts()).toEqual(['0/4']);
    await secretary.updateEnrollment({ params, body: { since: weeksAgo(1) } });
    expect(await counts()).toEqual(['0/5']);
  });
});

describe('a chosen date', () => {
  test('says which sheets it would change, stores nothing, and then recounts', async () => {
    const { secretary, klass, youth, counts } = await juniors(world);
    for (const date of [weeksAgo(2), weeksAgo(1)]) await klass.mark(date, klass.students);
    const body = { id: randomUUID(), personIds: [youth.students[0]], since: weeksAgo(1) };
    const asked = await secretary.try('enroll', {
      params: klass,
      body: { ...body, askFirst: true },
    });
    expect(asked).toEqual(refusal(409, 'recounts_sheets'));
    expect(asked.body.message).toMatch(/: Feb 28, 2027 \(4\/4 → 4\/5\)$/);
    expect(await counts()).toEqual(['4/4', '4/4']);
    await secretary.enroll({ params: klass, body });
    expect(await counts()).toEqual(['4/4', '4/5']);
  });

  test('asks before a move, an edit and a removal, and only where a sheet changes', async () => {
    const { secretary, klass, youth, ana, counts } = await juniors(world);
    await klass.mark(weeksAgo(1), []);
    await youth.mark(weeksAgo(1), []);
    const [params] = (await secretary.listEnrollments({ params: klass })).items;
    const move = (date) =>
      secretary.try('moveStudents', {
        params: klass,
        body: { personIds: [ana], toClassId: youth.id, date, askFirst: true },
      });
    const answers = [
      await move(weeksAgo(1)),
      await secretary.try('updateEnrollment', { params, body: { since: TODAY, askFirst: true } }),
      await secretary.try('deleteEnrollment', { params, query: { askFirst: 'true' } }),
    ];
    expect(answers).toEqual(Array(3).fill(refusal(409, 'recounts_sheets')));
    expect(answers[0].body.message).toMatch(/Juniors, .*0\/4 → 0\/3.*Youth, .*0\/2 → 0\/3/);
    expect([(await move(TODAY)).status, await counts()]).toEqual([200, ['0/4']]);
  });
});

test('marking a former student present changes that sheet alone, and can be undone', async () => {
  const { school, klass, tom, counts } = await juniors(world);
  const gil = (await school.addPerson('Gil')).id;
  await klass.enrol([gil], { since: weeksAgo(9), until: weeksAgo(8) });
  for (const week of [2, 1, 0]) await klass.mark(weeksAgo(week), klass.students);
  await tom.save({ marks: tick(gil) }, weeksAgo(2));
  expect(await counts()).toEqual(['5/5', '4/4', '4/4']);
  await tom.save({ marks: tick(gil) });
  for (const week of [2, 0]) await tom.save({ marks: untick(gil) }, weeksAgo(week));
  await klass.enrol([gil]);
  expect(await counts()).toEqual(['4/4', '4/4', '4/4']);
});

describe('a newcomer', () => {
  test('on a wrong date changes no other sheet, goes with it, and comes back with it', async () => {
    const { secretary, klass, tom, counts, register, named } = await juniors(world);
    for (const week of [2, 1]) await klass.mark(weeksAgo(week), klass.students);
    const params = { id: klass.id, date: weeksAgo(3) };
    await tom.save(newcomer('Gil'), params.date);
    expect(await counts()).toEqual(['1/5', '4/4', '4/4']);
    await tom.deleteSheet({ params });
    expect([await named('gil'), (await register()).students.length]).toEqual([[], 4]);
    expect(await secretary.exportPeople()).not.toContain('Gil');
    await tom.save({});
    expect(presentIn(await tom.restoreSheet({ params }))).toEqual(['Gil']);
    expect([await named('gil'), await counts()]).toEqual([['Gil'], ['1/5', '4/4', '4/4', '0/4']]);
    expect(namesOn(await tom.sheet(TOMORROW))).toContain('Gil');
  });

  test('stays while they are marked on another sheet, and goes with the last', async () => {
    const { klass, tom, counts, named } = await juniors(world);
    const gil = newcomer('Gil');
    await tom.save(gil, weeksAgo(1));
    await tom.save({ marks: gil.marks });
    await tom.deleteSheet({ params: { id: klass.id, date: weeksAgo(1) } });
    expect([await named('gil'), await counts()]).toEqual([['Gil'], ['1/5']]);
    await tom.deleteSheet({ params: { id: klass.id, date: TODAY } });
    expect(await named('gil')).toEqual([]);
    await tom.restoreSheet({ params: { id: klass.id, date: weeksAgo(1) } });
    expect([await named('gil'), await counts()]).toEqual([['Gil'], ['1/5']]);
  });

  test('who was in People already stays there, and only leaves the class', async () => {
    const { youth, tom, params, named } = await juniors(world);
    const sheet = await tom.save({ newcomers: [{ personId: youth.students[0] }] });
    expect([namesOn(sheet).at(-1), presentIn(sheet)]).toEqual(['Eva', []]);
    expect(namesOn(await tom.deleteSheet({ params }))).not.toContain('Eva');
    expect(await named('eva')).toEqual(['Eva']);
  });

  test("is brought back by a colleague's queued mark, and is a new person to an import", async () => {
    const { secretary, tom, tess, params, named } = await juniors(world);
    const gil = newcomer('Gil Reed');
    await tom.save(gil);
    await tom.deleteSheet({ params });
    const plan = await secretary.importPeople({ body: 'Name\nGil Reed', query: {} });
    expect(JSON.stringify(plan)).not.toContain('"status":"existing"');
    const sheet = await tess.save({ marks: gil.marks }, TOMORROW);
    expect([presentIn(sheet), sheet.skipped, await named('gil')]).toEqual([
      ['Gil Reed'],
      [],
      ['Gil Reed'],
    ]);
  });

  test("who arrives late is on their own phone's later rolls, and on no stored one", async () => {
    const { klass, tom, tess, counts } = await juniors(world);
    await tom.save({ ...newcomer('Gil'), updatedAt: world.at(-20 * MINUTE) }, weeksAgo(2));
    await tom.save({ updatedAt: world.at(-10 * MINUTE) }, weeksAgo(1));
    await tess.save({ marks: tick(...klass.students) });
    await tom.save({ ...newcomer('Hal'), updatedAt: world.at(-5 * MINUTE) }, weeksAgo(1));
    expect(await counts()).toEqual(['1/5', '1/6', '4/5']);
  });

  test('who cannot be enrolled is reported, and costs no other mark', async () => {
    const { tom, ana } = await juniors(world);
    const foreign = (await (await world.school()).addPerson('Foreign')).id;
    const sheet = await tom.save({ ...newcomer('Gil', foreign), marks: tick(foreign, ana) });
    expect([presentIn(sheet), sheet.skipped]).toEqual([['Ana'], tick(foreign)]);
  });

  test('whom two phones added is flagged, and a teacher merges that pair and no other', async () => {
    const { tom, tess, params, ana, counts, named } = await juniors(world);
    const [first, second] = [newcomer('Gil Souza'), newcomer('gil sousa')];
    await tom.save(first);
    await tess.save(newcomer('Bia Souza'));
    const { lookAlikes } = await tess.save(second);
    const pair = { personId: second.marks[0].personId, intoPersonId: first.marks[0].personId };
    expect([lookAlikes, await tom.isFlagged()]).toEqual([[pair], true]);
    expect(
      await tom.try('mergeNewcomers', { params, body: { ...pair, intoPersonId: ana } }),
    ).toEqual(refusal(409, 'not_look_alikes'));
    for (const by of [tom, tess]) {
      const sheet = await by.mergeNewcomers({ params, body: pair });
      expect([presentIn(sheet), sheet.lookAlikes]).toEqual([['Bia Souza', 'Gil Souza'], []]);
    }
    expect([await counts(), await tom.isFlagged()]).toEqual([['2/6'], false]);
    await tom.deleteSheet({ params });
    expect(await named('gil')).toEqual([]);
  });

  test('is not flagged against a namesake who was on screen', async () => {
    const { tom, tess } = await juniors(world);
    await tom.save(newcomer('Gil'));
    expect((await tess.save({ ...newcomer('Gil'), baseRevision: 1 })).lookAlikes).toEqual([]);
  });
});

describe('figures without the roll', () => {
  const query = { from: weeksAgo(9), to: TODAY };

  test('count in the totals, and in no rate, point or list of marks', async () => {
    const { school, secretary, klass, params, ana } = await juniors(world);
    const student = await school.admit('Ana', 'student', { personId: ana });
    await klass.mark(weeksAgo(1), klass.students);
    const sheet = await klass.save(TODAY, { figuresOnly: true, offeringCents: 900, visitors: 2 });
    expect([sheet.session.taken, sheet.students.length]).toEqual([false, 4]);
    expect(await secretary.getDashboard({ query })).toMatchObject({
      byDate: [{ date: weeksAgo(1), rate: 1 }],
      totals: { offeringCents: 900, visitors: 2 },
    });
    for (const by of ['class', 'student']) expect((await klass.report(by)).rate).toBe(1);
    expect((await student.getMyAttendance()).items).toMatchObject([{ expected: 1, recent: [{}] }]);
    expect((await secretary.getDaySheets({ params })).items).toMatchObject([
      { taken: false, expected: 0 },
    ]);
  });

  test('wait for the roll, which counts whoever was enrolled by then, and never undo it', async () => {
    const { klass, youth, tom, ana, counts } = await juniors(world);
    await klass.save(TODAY, { figuresOnly: true, offeringCents: 900 });
    await klass.enrol([youth.students[0]]);
    await tom.save({ marks: tick(ana) });
    const sheet = await klass.save(TODAY, { figuresOnly: true, baseRevision: 0, bibles: 3 });
    expect(sheet).toMatchObject({
      session: { taken: true, offeringCents: 900 },
      disagreements: [],
    });
    expect(await counts()).toEqual(['1/5']);
  });
});

describe('a register', () => {
  test('gives the whole run of absences, which figures and deleted sheets neither extend nor end', async () => {
    const { secretary, klass, ana, ben, register } = await juniors(world);
    for (let week = 45; week >= 0; week--) {
      if (week === 9) await klass.save(weeksAgo(week), { figuresOnly: true, visitors: 1 });
      else await klass.mark(weeksAgo(week), [ana, ...(week === 12 || week === 10 ? [ben] : [])]);
    }
    await secretary.deleteSheet({ params: { id: klass.id, date: weeksAgo(10) } });
    const { students, sheets, completeFrom } = await register();
    expect([sheets.length, completeFrom]).toEqual([8, weeksAgo(7)]);
    // Ben's 2 and the 8 that are held make 10.
    expect(students.map(({ absencesBefore }) => absencesBefore)).toEqual([undefined, 2, 36, 36]);
    expect((await register(weeksAgo(12))).sheets.at(-1)).toMatchObject({
      date: weeksAgo(12),
      present: [0, 1],
    });
  });

  test('names the lessons around today, and its version follows them', async () => {
    const { secretary, klass, register } = await juniors(world);
    const { lessons } = await secretary.createUnit({
      body: { classId: klass.id, title: 'Acts', startDate: TODAY, lessonCount: 20 },
    });
    const before = await register();
    await secretary.updateLesson({ params: lessons[0], body: { status: 'done' } });
    const after = await register();
    expect([after.lessons.length, after.lessons[0]]).toMatchObject([
      14,
      { date: TODAY, status: 'done' },
    ]);
    expect(after.version).toBeGreaterThan(before.version);
  });
});

describe('an observation', () => {
  test('is edited by its author or a leader, with a clash shown', async () => {
    const { secretary, klass, tom, tess, ana } = await juniors(world);
    const params = await tom.addObservation({
      params: klass,
      body: { date: TODAY, text: 'One', personId: ana },
    });
    const edit = (by, body) => by.try('updateObservation', { params, body });
    expect((await edit(tom, { text: 'Two' })).body).toMatchObject({
      text: 'Two',
      personName: 'Ana',
    });
    expect(await edit(tess, { text: 'Three' })).toEqual(refusal(403, 'forbidden'));
    expect(await edit(secretary, { text: 'Three', was: { text: 'One' } })).toEqual(
      refusal(409, 'changed_meanwhile'),
    );
    expect((await edit(secretary, { personId: null })).body).toMatchObject({
      text: 'Two',
      personId: null,
      authorName: 'Tom',
    });
    expect(await edit(tom, { date: TOMORROW })).toEqual(refusal(400, 'observation_in_future'));
  });

  test('of a future date is taken once that date has come', async () => {
    const { klass, tom } = await juniors(world);
    const add = () =>
      tom.try('addObservation', {
        params: klass,
        body: { saveId: 'o', date: TOMORROW, text: 'One' },
      });
    expect(await add()).toEqual(refusal(400, 'observation_in_future'));
    world.now += DAY;
    expect((await add()).body.text).toBe('One');
  });
});

test('the sheets of 0.1.0 are all taken, keep their counts through a default enrolment, and have versions', async () => {
  const fixture = (name) => readFileSync(join(import.meta.dirname, 'fixtures/0.1.0', name));
  const file = join(scratchFolder(), 'school.sqlite');
  writeFileSync(file, gunzipSync(fixture('school.sqlite.gz')));
  const old = await createWorld({}, file);
  const { token, classId: id } = JSON.parse(fixture('phone.json'));
  const teacher = old.clientFor(token);
  const list = async () => (await teacher.listSheets({ params: { id } })).items;
  const before = await list();
  expect(new Set(before.map(({ taken }) => taken))).toEqual(new Set([true]));
  const body = { saveId: 'new', personId: randomUUID(), fullName: 'Gil', since: '2020-01-01' };
  await teacher.addStudent({ params: { id }, body });
  for (const { date } of before.filter(({ deleted }) => !deleted)) {
    const params = { id, date };
    const { revision, students, session } = await teacher.getSheet({ params });
    const marks = students.map(({ personId, present }) => ({ personId, present: !present }));
    await teacher.saveSheet({
      params,
      body: { updatedAt: old.at(), baseRevision: revision, marks, bibles: 99 },
    });
    expect(await teacher.putBackSheet({ params, body: { revision } })).toMatchObject({
      students,
      session: { bibles: session.bibles, offeringCents: session.offeringCents },
    });
  }
  expect(await list()).toEqual(before);
  await old.close();
});
