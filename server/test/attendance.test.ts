import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@sunday-school/core';
import { describe, expect, test } from 'vitest';
import { presentIn } from './support/school';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
const NAMES = ['Ana', 'Ben', 'Cai', 'Dov'];
const SUNDAYS = ['2027-02-07', '2027-02-14', '2027-02-21', '2027-02-28'];

async function setUp(details) {
  const school = await world.school(details);
  const klass = await school.addClass('Juniors', NAMES);
  const [ana, ben, cai, dov] = klass.students;
  return {
    school,
    secretary: school.secretary,
    klass,
    ana,
    ben,
    cai,
    dov,
    params: { id: klass.id, date: TODAY },
  };
}

const set = (present, ...ids) => ({ marks: ids.map((personId) => ({ personId, present })) });

describe('the rate', () => {
  test('counts a student without a mark as absent', async () => {
    const { klass, ana, ben, cai } = await setUp();
    expect(await klass.report()).toMatchObject({ present: 0, expected: 0, rate: 0 });
    await klass.save(TODAY, { ...set(true, ana, ben, cai), visitors: 9 });
    expect(await klass.report()).toMatchObject({ present: 3, expected: 4, rate: 0.75 });
  });

  test('follows a second save of the same sheet', async () => {
    const { klass, ana, ben, cai } = await setUp();
    const first = await klass.mark(TODAY, [ana, ben, cai]);
    const second = await klass.save(TODAY, set(false, ana));
    expect(second.session.id).toBe(first.session.id);
    expect(await klass.report()).toMatchObject({ expected: 4, rate: 0.5 });
  });

  test('expects a student only from their enrolment', async () => {
    const school = await world.school();
    const klass = await school.addClass('Adults', ['Early']);
    const late = (await school.addPerson('Late')).id;
    await klass.enrol([late], { since: '2027-02-20' });
    for (const [week, date] of SUNDAYS.entries())
      await klass.mark(date, [...klass.students, ...(week > 1 ? [late] : [])]);
    const report = await klass.report('student');
    expect(report).toMatchObject({ present: 6, expected: 6 });
    expect(report.rows.map((row) => [row.name, row.rate])).toEqual([
      ['Early', 1],
      ['Late', 1],
    ]);
  });

  test('has a point for each sheet on any weekday, and none for a Sunday without one', async () => {
    const { secretary, klass } = await setUp();
    for (const date of ['2027-02-07', '2027-02-17']) await klass.mark(date, klass.students);
    const { byDate, top } = await secretary.getDashboard({
      query: { from: '2027-02-01', to: '2027-02-28' },
    });
    expect(byDate.map(({ date, rate }) => [date, rate])).toEqual([
      ['2027-02-07', 1],
      ['2027-02-17', 1],
    ]);
    expect(top[0]).toMatchObject({ name: 'Ana', present: 2, rate: 1 });
  });
});

describe('enrolments', () => {
  test('start open until the class has a sheet, and today afterwards', async () => {
    const { school, secretary, klass } = await setUp();
    await klass.mark('2027-01-10', []);
    await klass.enrol([(await school.addPerson('Eva')).id, klass.students[0]]);
    const { items } = await secretary.listEnrollments({ params: { id: klass.id } });
    expect(items.map(({ since }) => since)).toEqual([null, null, null, null, TODAY]);
  });

  test('archiving keeps the past, and restoring does not count the gap', async () => {
    const { secretary, klass, ana, ben, cai, dov } = await setUp();
    const archive = (archived) =>
      secretary.updatePerson({ params: { id: dov }, body: { archived } });
    await klass.mark(SUNDAYS[3], [ana, ben, cai]);
    await archive(true);
    expect((await klass.report()).rate).toBe(0.75);
    expect((await klass.sheet(TODAY)).students).toHaveLength(3);
    await klass.mark(TODAY, []);
    world.now += 7 * DAY;
    await archive(false);
    expect((await klass.sheet(TODAY)).students).toHaveLength(3);
    expect((await klass.sheet('2027-03-14')).students).toHaveLength(4);
  });

  test("archiving after today's sheet is saved leaves that sheet alone", async () => {
    const { secretary, klass, ana, dov } = await setUp();
    await klass.mark(TODAY, [ana]);
    await secretary.updatePerson({ params: { id: dov }, body: { archived: true } });
    expect((await klass.report()).expected).toBe(4);
    expect((await klass.sheet('2027-03-08')).students).toHaveLength(3);
  });

  test('a move changes no rate before its date', async () => {
    const { school, secretary, klass, ana, ben } = await setUp();
    const youth = await school.addClass('Youth', ['Eva']);
    for (const date of SUNDAYS)
      await Promise.all([klass.mark(date, [ana]), youth.mark(date, youth.students)]);
    const before = () => secretary.getDashboard({ query: { from: SUNDAYS[0], to: SUNDAYS[3] } });
    const was = await before();
    await secretary.moveStudents({
      params: { id: klass.id },
      body: { personIds: [ana, ben], toClassId: youth.id, date: TODAY },
    });
    expect(await before()).toEqual(was);
    expect((await klass.sheet(TODAY)).students.map((one) => one.fullName)).toEqual(['Cai', 'Dov']);
    expect((await youth.sheet(TODAY)).students.map((one) => one.fullName)).toEqual([
      'Ana',
      'Ben',
      'Eva',
    ]);
  });

  test('a back-dated end recounts, but a student marked present stays on that sheet', async () => {
    const { secretary, klass, ana } = await setUp();
    await klass.mark(SUNDAYS[2], [ana]);
    await klass.mark(SUNDAYS[3], []);
    const [{ id }] = (await secretary.listEnrollments({ params: { id: klass.id } })).items;
    await secretary.updateEnrollment({ params: { id }, body: { until: SUNDAYS[0] } });
    expect((await klass.report('student')).rows[0]).toMatchObject({
      name: 'Ana',
      present: 1,
      expected: 1,
    });
  });
});

describe('dates', () => {
  test("today is the school's", async () => {
    const { school, secretary, klass } = await setUp({ timeZone: 'America/Sao_Paulo' });
    world.now = Date.parse('2027-03-07T22:30:00-03:00');
    await klass.mark(TODAY, []);
    expect((await klass.enrol([(await school.addPerson('Eva')).id])).items[0].since).toBe(TODAY);
    const save = (date) =>
      secretary.try('saveSheet', {
        params: { id: klass.id, date },
        body: { updatedAt: world.at() },
      });
    expect((await save('2027-03-08')).status).toBe(200);
    expect(await save('2027-03-09')).toEqual(refusal(400, 'sheet_in_future'));
    expect((await save('2027-02-30')).body.fields).toHaveProperty('date');
  });
});

describe('merging saves', () => {
  test('the latest updatedAt wins, mark by mark and field by field', async () => {
    const { klass, ana, ben } = await setUp();
    await klass.save(TODAY, { updatedAt: world.at(-MINUTE), ...set(false, ana), visitors: 2 });
    const sheet = await klass.save(TODAY, {
      updatedAt: world.at(-HOUR),
      ...set(true, ana, ben),
      visitors: 1,
      bibles: 5,
    });
    expect(presentIn(sheet)).toEqual(['Ben']);
    expect(sheet.session).toMatchObject({ visitors: 2, bibles: 5, updatedAt: world.at(-MINUTE) });
  });

  test('twenty saves at once make one sheet and one mark each', async () => {
    const { klass } = await setUp();
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, n) => klass.mark(TODAY, [klass.students[n % 4]])),
    );
    expect(new Set(answers.map(({ session }) => session.id)).size).toBe(1);
    expect(await klass.report()).toMatchObject({ present: 4, expected: 4 });
  });

  test.each([[true], [false]])(
    'a clock a year ahead does not beat a later correction (sentAt: %s)',
    async (sends) => {
      const { klass, ana } = await setUp();
      const ahead = world.at(365 * DAY);
      await klass.save(TODAY, {
        updatedAt: ahead,
        sentAt: sends ? ahead : undefined,
        ...set(true, ana),
      });
      world.now += MINUTE;
      expect(
        presentIn(await klass.save(TODAY, { updatedAt: world.at(), ...set(false, ana) })),
      ).toEqual([]);
    },
  );

  test('a save ranks above what its author had seen', async () => {
    const { klass, ana } = await setUp();
    const { revision } = await klass.mark(TODAY, [ana]);
    const sheet = await klass.save(TODAY, {
      updatedAt: world.at(-DAY),
      baseRevision: revision,
      ...set(false, ana),
    });
    expect([presentIn(sheet), sheet.disagreements]).toEqual([[], []]);
  });

  test.each([[[1, 2]], [[2, 1]]])(
    "a queue's own order holds when its saves arrive as %j",
    async (arrival) => {
      const { klass, ana } = await setUp();
      for (const sequence of arrival) {
        await klass.save(TODAY, {
          updatedAt: world.at(-sequence * HOUR),
          queueId: 'phone',
          sequence,
          ...set(sequence === 1, ana),
        });
      }
      expect(presentIn(await klass.sheet(TODAY))).toEqual([]);
    },
  );

  test('of writes that arrive together, one that fails takes back only its own', async () => {
    const { school, secretary, klass, ana, ben } = await setUp();
    const { membership } = await school.apply('Eva');
    const approval = {
      params: membership,
      body: { role: 'student', newPerson: { fullName: 'Eva' }, classIds: [randomUUID()] },
    };
    const [, refused] = await Promise.all([
      klass.mark(TODAY, [ana]),
      secretary.try('approveMembership', approval),
      klass.mark(TODAY, [ben]),
    ]);
    expect([refused.status, presentIn(await klass.sheet(TODAY))]).toEqual([403, ['Ana', 'Ben']]);
    expect((await secretary.listPeople({ query: { q: 'eva' } })).items).toEqual([]);
  });

  test('a saveId applies once', async () => {
    const { klass, ana } = await setUp();
    await klass.save(TODAY, { saveId: 'first', ...set(true, ana) });
    await klass.save(TODAY, set(false, ana));
    expect(await klass.save(TODAY, { saveId: 'first', ...set(true, ana) })).toMatchObject({
      saveId: 'first',
      revision: 2,
    });
    expect(presentIn(await klass.sheet(TODAY))).toEqual([]);
  });

  test('a mark for a stranger is reported, also on a repeat, and the rest is kept', async () => {
    const { klass, ana } = await setUp();
    const foreign = (await (await world.school()).addPerson('Foreign')).id;
    const body = { saveId: 'one', ...set(true, ana, foreign) };
    for (const sheet of [await klass.save(TODAY, body), await klass.save(TODAY, body)]) {
      expect([presentIn(sheet), sheet.skipped]).toEqual([
        ['Ana'],
        [{ personId: foreign, present: true }],
      ]);
    }
  });

  test('a disagreement shows on the sheet and in its history, until someone who saw it decides', async () => {
    const { school, secretary, klass, params, ana, ben } = await setUp();
    const teacher = await school.admit('Tom Teacher', 'teacher', { classIds: [klass.id] });
    await klass.save(TODAY, { baseRevision: 0, ...set(true, ana, ben) });
    const late = {
      updatedAt: world.at(-HOUR),
      baseRevision: 0,
      marks: [...set(false, ana).marks, ...set(true, ben).marks],
    };
    const { disagreements, revision } = await klass.save(TODAY, late, teacher);
    expect(disagreements).toEqual([
      {
        field: 'present',
        personId: ana,
        fullName: 'Ana',
        kept: { value: 1, by: 'Sara Secretary' },
        other: { value: 0, by: 'Tom Teacher' },
        unticked: true,
      },
    ]);
    const { items } = await secretary.listSheetHistory({ params });
    expect(items[0]).toMatchObject({
      by: 'Tom Teacher',
      madeAt: world.at(-HOUR),
      changes: [{ fullName: 'Ana', value: 0, was: 1, applied: false, disputed: true }],
    });
    expect(
      (await klass.save(TODAY, { baseRevision: revision, ...set(true, ana) })).disagreements,
    ).toEqual([]);
  });
});

describe('a deleted sheet', () => {
  async function deleted() {
    const setting = await setUp();
    await setting.klass.save(TODAY, { ...set(true, setting.ana), visitors: 3 });
    return { ...setting, gone: await setting.secretary.deleteSheet({ params: setting.params }) };
  }

  test('counts nowhere until it is restored', async () => {
    const { secretary, klass, params, gone } = await deleted();
    expect([gone.session, presentIn(gone), (await klass.report()).expected]).toEqual([null, [], 0]);
    expect(presentIn(await secretary.restoreSheet({ params }))).toEqual(['Ana']);
    expect((await secretary.listSheetHistory({ params })).items.map(({ kind }) => kind)).toEqual([
      'restore',
      'delete',
      'save',
    ]);
  });

  test('is revived by a save that was queued before', async () => {
    const { klass, ben } = await deleted();
    expect(presentIn(await klass.save(TODAY, { baseRevision: 1, ...set(true, ben) }))).toEqual([
      'Ana',
      'Ben',
    ]);
  });

  test('starts blank for someone who saw it deleted', async () => {
    const { klass, ben, gone } = await deleted();
    const sheet = await klass.save(TODAY, { baseRevision: gone.revision, ...set(true, ben) });
    expect([presentIn(sheet), sheet.session.visitors]).toEqual([['Ben'], 0]);
  });
});

describe('what a phone queues', () => {
  test('reaches an archived class, and each part applies once', async () => {
    const { secretary, klass } = await setUp();
    const params = { id: klass.id };
    await secretary.updateClass({ params, body: { archived: true } });
    const personId = randomUUID();
    for (let repeat = 0; repeat < 2; repeat++) {
      await secretary.addStudent({
        params,
        body: { saveId: 'a', personId, fullName: 'Eva', since: TODAY },
      });
      await klass.save(TODAY, { saveId: 'b', ...set(true, personId) });
      await secretary.addObservation({
        params,
        body: { saveId: 'c', date: TODAY, text: 'First visit', personId },
      });
    }
    expect(await klass.report()).toMatchObject({ present: 1, expected: 5 });
    const { items } = await secretary.listObservations({ params });
    expect(items).toMatchObject([{ personName: 'Eva', authorName: 'Sara Secretary' }]);
    await secretary.deleteObservation({ params: { id: items[0].id } });
    expect(
      await secretary.addObservation({
        params,
        body: { saveId: 'c', date: TODAY, text: 'First visit' },
      }),
    ).toEqual({ saveId: 'c' });
  });

  test("a register's version moves with its sheets and its students' names", async () => {
    const { secretary, klass, ana, ben } = await setUp();
    const version = async () => (await secretary.listRegisterVersions()).items[0].version;
    const versions = [await version()];
    await klass.mark(TODAY, [ben]);
    versions.push(await version());
    await secretary.updatePerson({ params: { id: ana }, body: { fullName: 'Zoe' } });
    versions.push(await version());
    expect(new Set(versions).size).toBe(3);
    const [register] = (await secretary.listRegisters({ query: { classIds: klass.id } })).items;
    expect(register).toMatchObject({
      version: versions[2],
      completeFrom: null,
      sheets: [{ date: TODAY, present: [0] }],
    });
  });
});
