import { addDays, DAY } from '@sunday-school/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { START, TODAY, useWorld } from './support/world';

const world = useWorld();

/** Counts a period the slow way, from the raw marks and enrolments. */
async function recount(schoolId, { from, to }) {
  const { db } = world;
  const { key } = await db
    .selectFrom('schools')
    .select('key')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  const all = (table) => db.selectFrom(table).selectAll().where('schoolKey', '=', key).execute();
  const [people, classes, sheets] = [
    await all('people'),
    await all('classes'),
    await all('sheets'),
  ];
  const enrolments = await db
    .selectFrom('enrollments')
    .selectAll()
    .where(
      'classKey',
      'in',
      classes.map((one) => one.key),
    )
    .execute();
  const lines = [];
  const live = sheets.filter(
    ({ date, deletedIn }) => deletedIn === null && from <= date && date <= to,
  );
  for (const sheet of live) {
    const marks = await db
      .selectFrom('marks')
      .selectAll()
      .where('sheetKey', '=', sheet.key)
      .execute();
    for (const person of people) {
      const spans = enrolments.filter(
        (one) => one.classKey === sheet.classKey && one.personKey === person.key,
      );
      const present = marks.some((mark) => mark.personKey === person.key && mark.present === 1);
      const marked = marks.some((mark) => mark.personKey === person.key);
      const enrolled = spans
        .flatMap((one) => JSON.parse(one.parts) ?? one)
        .filter(({ begunAt }) => marked || !(begunAt > sheet.takenAt))
        .map((one) => [one.since, one.endedAt > sheet.takenAt ? one.keptUntil : one.until])
        .some(([since, until]) => (since ?? '0') <= sheet.date && sheet.date <= (until ?? '9'));
      if (enrolled || (present && spans.length > 0)) lines.push({ person, sheet, present });
      else expect(present, 'a present mark counts somewhere').toBe(false);
    }
  }
  const tally = (which) => {
    const chosen = lines.filter(which);
    const present = chosen.filter((line) => line.present).length;
    return { present, expected: chosen.length, rate: chosen.length ? present / chosen.length : 0 };
  };
  const byName = (a, b) => a.name.localeCompare(b.name);
  const inPeriod = enrolments.filter(
    ({ since, until }) =>
      (since ?? '0') <= to && from <= (until ?? '9') && (since ?? '0') <= (until ?? '9'),
  );
  const students = people
    .map(({ id, key, fullName }) => ({
      id,
      name: fullName,
      ...tally((line) => line.person.key === key),
    }))
    .filter((row) => row.expected > 0);
  return {
    total: tally(() => true),
    students: students.sort(byName),
    dashboard: {
      byClass: classes
        .map(({ id, key, name }) => ({ id, name, ...tally((line) => line.sheet.classKey === key) }))
        .sort(byName),
      byDate: [...new Set(live.map(({ date }) => date))]
        .sort()
        .map((date) => ({ date, ...tally((line) => line.sheet.date === date) })),
      top: students
        .toSorted((a, b) => b.present - a.present || b.rate - a.rate || byName(a, b))
        .slice(0, 10),
      totals: {
        enrolled: new Set(inPeriod.map((one) => one.personKey)).size,
        visitors: live.reduce((sum, sheet) => sum + sheet.visitors, 0),
        offeringCents: live.reduce((sum, sheet) => sum + sheet.offeringCents, 0),
      },
    },
  };
}

const NAMES = [...'ABCDEFGHIJKLMN'].map((letter) => `${letter} Student`);
// Dates reach back far enough for a report to be read in several stretches.
const date = fc
  .constantFrom(-800, -431, -430, -371, -370, -35, -14, -8, -7, -1, 0, 1, 7, 14)
  .map((offset) => addDays(TODAY, offset));
const step = fc.record({
  kind: fc.constantFrom(
    'save',
    'save',
    'save',
    'enrol',
    'edit',
    'unenrol',
    'move',
    'archive',
    'restore',
    'merge',
    'delete',
    'undelete',
    'wait',
  ),
  klass: fc.nat(1),
  people: fc.uniqueArray(fc.nat(NAMES.length - 1), { minLength: 2, maxLength: 8 }),
  dates: fc.tuple(date, date).map((pair) => pair.sort()),
  number: fc.nat(255),
});

test('the dashboard and both reports equal a plain recount after any history', async () => {
  let counted = 0;
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 45 }),
    fc.tuple(date, date),
    async (steps, ends) => {
      world.now = START;
      const school = await world.school();
      const classes = [
        await school.addClass('A', NAMES.slice(0, 9)),
        await school.addClass('B', NAMES.slice(9)),
      ];
      const everyone = classes.flatMap(({ students }) => students);
      const { secretary } = school;
      for (const {
        kind,
        klass,
        people,
        dates: [since, until],
        number,
      } of steps) {
        const ids = people.map((index) => everyone[index]);
        const params = { id: classes[klass].id, date: since };
        const enrolment = async () => {
          const { items } = await secretary.listEnrollments({ params });
          return items[number % items.length] ?? params;
        };
        const marks = ids.map((personId, bit) => ({ personId, present: !((number >> bit) & 1) }));
        const requests = {
          save: () => [
            'saveSheet',
            {
              params,
              body: {
                updatedAt: world.at(),
                marks,
                visitors: number % 5,
                offeringCents: number,
                baseRevision: number % 3,
              },
            },
          ],
          enrol: () => [
            'enroll',
            {
              params,
              body: {
                personIds: ids.slice(0, 2),
                ...[{}, { since }, { since, until }][number % 3],
              },
            },
          ],
          edit: async () => [
            'updateEnrollment',
            {
              params: await enrolment(),
              body: [{ since }, { until }, { since: null, until: null }][number % 3],
            },
          ],
          unenrol: async () => ['deleteEnrollment', { params: await enrolment() }],
          move: () => [
            'moveStudents',
            {
              params,
              body: { personIds: [ids[0]], toClassId: classes[1 - klass].id, date: since },
            },
          ],
          archive: () => ['updatePerson', { params: { id: ids[0] }, body: { archived: true } }],
          restore: () => ['updatePerson', { params: { id: ids[0] }, body: { archived: false } }],
          merge: () => ['mergePeople', { params: { id: ids[0] }, body: { intoPersonId: ids[1] } }],
          delete: () => ['deleteSheet', { params }],
          undelete: () => ['restoreSheet', { params }],
          wait: () => {
            world.now += 7 * DAY;
            return ['health'];
          },
        };
        expect((await secretary.try(...(await requests[kind]()))).status).toBeLessThan(500);
      }
      for (const [from, to] of [ends.toSorted(), [addDays(TODAY, -800), addDays(TODAY, 99)]]) {
        const query = { from, to };
        const plain = await recount(school.id, query);
        counted += plain.total.present;
        expect(await secretary.getDashboard({ query })).toEqual(plain.dashboard);
        expect(
          await secretary.getAttendanceReport({ query: { ...query, by: 'class' } }),
        ).toMatchObject({
          rows: plain.dashboard.byClass,
          ...plain.total,
        });
        const { rows, ...total } = await secretary.getAttendanceReport({
          query: { ...query, by: 'student' },
        });
        expect([rows.filter((row) => row.expected > 0), total]).toMatchObject([
          plain.students,
          plain.total,
        ]);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60 });
  expect(counted).toBeGreaterThan(300);
});

test("a unit narrows the dashboard to its class and its lessons; a teacher's covers their own", async () => {
  const school = await world.school();
  const [a, b] = [await school.addClass('A', ['Ana']), await school.addClass('B', ['Ben'])];
  await b.enrol(a.students);
  for (const day of ['2027-02-07', '2027-02-14', '2027-02-21', '2027-02-28']) {
    await a.save(day, { offeringCents: 100 });
    await b.save(day, { offeringCents: 1 });
  }
  const query = { from: '2027-02-01', to: '2027-02-25' };
  const unit = await school.secretary.createUnit({
    body: { classId: a.id, title: 'Acts', startDate: '2027-02-14', lessonCount: 3 },
  });
  const narrowed = await school.secretary.getDashboard({ query: { ...query, unitId: unit.id } });
  expect(narrowed.byDate.map(({ date }) => date)).toEqual(['2027-02-14', '2027-02-21']);
  expect(narrowed.totals).toEqual({ enrolled: 1, visitors: 0, offeringCents: 200 });
  expect((await school.secretary.getDashboard({ query })).totals).toMatchObject({
    enrolled: 2,
    offeringCents: 303,
  });
  const teacher = await school.admit('Tom', 'teacher', { classIds: [b.id] });
  expect(await teacher.getDashboard({ query })).toMatchObject({
    byClass: [{ name: 'B' }],
    totals: { offeringCents: 3 },
  });
});

test('a report by class has the figures, and its whole counts each person once', async () => {
  const school = await world.school();
  const { secretary } = school;
  const a = await school.addClass('A', ['Ana', 'Ben']);
  const b = await school.addClass('B', ['Cai']);
  const c = await school.addClass('C', ['Dov']);
  const [ana] = a.students;
  await b.enrol([ana]);
  await a.mark('2027-02-07', [ana]);
  await a.mark('2027-02-14', [ana]);
  await b.mark('2027-02-07', [ana, ...b.students]);
  await b.save('2027-02-14', { figuresOnly: true, visitors: 2, bibles: 3, offeringCents: 450 });
  for (const { id } of [b, c])
    await secretary.updateClass({ params: { id }, body: { archived: true } });
  const report = (query) =>
    secretary.getAttendanceReport({ query: { from: '2027-02-01', to: '2027-02-28', ...query } });
  const figures = { visitors: 2, bibles: 3, offeringCents: 450 };
  expect(await report({ by: 'class' })).toMatchObject({
    rows: [
      { name: 'A', enrolled: 2, present: 2, expected: 4, bibles: 0 },
      { name: 'B', enrolled: 2, present: 2, expected: 2, ...figures },
      { name: 'C', enrolled: 1, expected: 0 },
    ],
    ...{ enrolled: 4, peoplePresent: 2, present: 4, expected: 6, ...figures },
  });
  expect((await report({ by: 'student' })).rows[0]).toMatchObject({ classNames: ['A', 'B'] });
  expect(await report({ by: 'student', classId: b.id })).toMatchObject({ present: 2 });
  const later = await report({ by: 'class', from: '2040-01-01', to: '2040-12-31' });
  expect(later).toMatchObject({ rows: [{ name: 'A' }], enrolled: 2 });
});

test('a student sees their own attendance', async () => {
  const school = await world.school();
  const klass = await school.addClass('A', ['Ana', 'Ben']);
  await klass.mark('2027-02-28', klass.students);
  await klass.mark(TODAY, [klass.students[1]]);
  const ana = await school.admit('Ana', 'student', { personId: klass.students[0] });
  expect((await ana.getMyAttendance()).items).toMatchObject([
    {
      name: 'A',
      present: 1,
      expected: 2,
      recent: [{ date: TODAY, present: false }, { present: true }],
    },
  ]);
});
