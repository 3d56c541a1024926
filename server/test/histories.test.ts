import { randomUUID } from 'node:crypto';
import { addDays, DAY, isOnRoll, MINUTE } from '@sunday-school/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkAbsentees } from './support/absentees';
import { checkDayReports } from './support/dayRecount';
import { paperSchool } from './support/paperSchool';
import { checkRollBooks } from './support/rollBook';
import { checkPeriods } from './support/recountPeriod';
import { START, TODAY, useWorld } from './support/world';

const world = useWorld();
const RUNS = Number(process.env.HISTORIES ?? 30);
const PERIOD = { from: addDays(TODAY, -99), to: addDays(TODAY, 99) };

/** Steps that may change no sheet but the one that they name. */
const BY_DEFAULT = ['enrol', 'movePerson', 'archive', 'restore', 'addStudent', 'newcomer'];
const KINDS = [
  ...BY_DEFAULT,
  ...['save', 'save', 'save', 'lateSave', 'lateSave', 'figures', 'enrolFrom', 'movePersonFrom'],
  ...['merge', 'deleteSheet', 'restoreSheet', 'moveSheet', 'moveSheet', 'wait'],
];
const offset = fc.constantFrom(-7, -1, 0, 0, 0, 1);
const step = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    klass: fc.nat(1),
    people: fc.uniqueArray(fc.nat(7), { minLength: 2, maxLength: 4 }),
    offsets: fc.tuple(offset, offset),
    number: fc.nat(255),
  }),
);

async function startSchool() {
  world.now = START;
  const school = await world.school();
  const paper = paperSchool();
  const classes = [
    await school.addClass('A', ['Ana', 'Ben', 'Cai']),
    await school.addClass('B', ['Dov', 'Eva', 'Fay']),
  ];
  for (const { id, students } of classes)
    for (const person of students) paper.enrol(id, person, {}, TODAY, START);
  const others = [await school.addPerson('Gil'), await school.addPerson('Hal')];
  const people = [...classes.flatMap(({ students }) => students), ...others.map(({ id }) => id)];
  world.now += 60 * MINUTE;
  const state = { paper, people, newcomers: [], archived: new Set(), today: TODAY };
  return { ...state, secretary: school.secretary, classIds: classes.map(({ id }) => id) };
}

/** A step as a request, and what the paper school is told if the server takes it. */
function requestFor(run, { kind, klass, people, offsets, number }, index) {
  const { paper, today, archived } = run;
  const { now } = world;
  const [id, otherId] = [run.classIds[klass], run.classIds[1 - klass]];
  const [date, otherDate] = offsets.map((days) => addDays(today, days));
  const ids = [...new Set(people.map((at) => run.people[at]))];
  const [person, second = person] = ids;
  const params = { id, date };
  const figures = { visitors: number % 5, bibles: number % 7, offeringCents: number };
  const marksFor = (all) =>
    all.map((personId, bit) => ({ personId, present: !((number >> bit) & 1) }));
  const save = ({ newcomer, ...body }, madeAt = now) => [
    'saveSheet',
    {
      params,
      body: {
        ...body,
        updatedAt: new Date(madeAt).toISOString(),
        newcomers: newcomer && [{ personId: newcomer, fullName: `Newcomer ${index}` }],
      },
    },
    () => paper.save(id, date, { ...body, newcomer }, madeAt, now),
  ];
  const enrol = (dates) => [
    'enroll',
    { params, body: { personIds: [person], ...dates } },
    () => paper.enrol(id, person, dates, today, now),
  ];
  const movePerson = (chosen) => [
    'moveStudents',
    { params, body: { personIds: [person], toClassId: otherId, date: chosen } },
    () => paper.movePerson(id, otherId, person, chosen, today, now),
  ];
  const to = { klass: number % 2 ? id : otherId, date: otherDate };
  const [away = person] = archived;
  return {
    save: () => {
      const known = run.newcomers.filter((one) => paper.isStudent(id, one));
      return save({ marks: marksFor([...ids, ...known.slice(number % 2)]), ...figures });
    },
    lateSave: () => save({ marks: marksFor(ids) }, now - (number % 12) * MINUTE - 1000 - index),
    figures: () => save({ figuresOnly: true, ...figures }),
    newcomer() {
      const newcomer = randomUUID();
      run.newcomers.push(newcomer);
      return save({ marks: marksFor([newcomer, person]), newcomer });
    },
    enrol: () => enrol({}),
    enrolFrom: () => enrol(number % 2 ? { since: date } : { since: date, until: otherDate }),
    addStudent: () => [
      'addStudent',
      { params, body: { saveId: randomUUID(), personId: person, since: date } },
      () => paper.addStudent(id, person, date, now),
    ],
    movePerson: () => movePerson(),
    movePersonFrom: () => movePerson(date),
    archive: () => [
      'updatePerson',
      { params: { id: person }, body: { archived: true } },
      () => {
        paper.archive(person, today, now);
        return archived.add(person);
      },
    ],
    restore: () => [
      'updatePerson',
      { params: { id: away }, body: { archived: false } },
      () => {
        paper.restore(away, today, now);
        return archived.delete(away);
      },
    ],
    merge: () => [
      'mergePeople',
      {
        params: { id: person },
        body: { intoPersonId: archived.has(person) || archived.has(second) ? person : second },
      },
      () => {
        paper.merge(person, second);
        run.people = run.people.map((one) => (one === person ? second : one));
      },
    ],
    deleteSheet: () => ['deleteSheet', { params }, () => paper.deleteSheet(id, date, now)],
    restoreSheet: () => ['restoreSheet', { params }, () => paper.restoreSheet(id, date, now)],
    moveSheet: () => [
      'moveSheet',
      { params, body: { toClassId: to.klass, toDate: to.date, onto: true } },
      () => paper.moveSheet({ klass: id, date }, to, now),
    ],
    wait: () => [
      'health',
      {},
      () => {
        world.now += DAY;
        return (run.today = addDays(today, 1));
      },
    ],
  }[kind]();
}

async function countsOf({ secretary, classIds }) {
  const counts = {};
  for (const id of classIds) {
    const { items } = await secretary.listSheets({ params: { id } });
    for (const { date, present, expected } of items) counts[`${id} ${date}`] = [present, expected];
  }
  return counts;
}

/** Each holds one more answer of the server to the paper school of a run. */
const RECOUNTS = [checkPeriods, checkAbsentees, checkDayReports, checkRollBooks];

async function expectSameAsPaper(run) {
  for (const recount of RECOUNTS) await recount(run);
  const { paper, secretary, classIds } = run;
  const lines = paper.lines();
  const tally = (which) => ({
    present: lines.filter((line) => which(line) && line.present).length,
    expected: lines.filter(which).length,
  });
  const taken = paper.sheets().filter((sheet) => sheet.taken);
  const sum = (figure) => paper.sheets().reduce((total, sheet) => total + sheet[figure], 0);
  const { items: registers } = await secretary.listRegisters({
    query: { classIds: classIds.join() },
  });

  for (const { klass, date } of taken) {
    const expected = lines
      .filter((line) => line.klass === klass && line.date === date)
      .map(({ person, present }) => [person, present]);
    const { students } = await secretary.getSheet({ params: { id: klass, date } });
    expect(students.map((one) => [one.personId, one.present]).sort()).toEqual(expected.sort());

    const register = registers.find(({ classId }) => classId === klass);
    const held = register.sheets.find((sheet) => sheet.date === date);
    if (!held) continue;
    const onPhone = register.students.flatMap(({ personId, spans }, at) => {
      const mark = held.present.includes(at) || (held.absent.includes(at) ? false : undefined);
      return isOnRoll(spans, held, mark) ? [[personId, !!mark]] : [];
    });
    expect(onPhone.sort()).toEqual(expected);
  }
  expect(await secretary.getDashboard({ query: PERIOD })).toMatchObject({
    byClass: classIds.map((id) => tally((line) => line.klass === id)),
    byDate: [...new Set(taken.map(({ date }) => date))]
      .sort()
      .map((date) => ({ date, ...tally((line) => line.date === date) })),
    totals: { visitors: sum('visitors'), offeringCents: sum('offeringCents') },
  });
}

test(
  'sheets, registers and reports equal a count on paper, and defaults change no saved sheet',
  async () => {
    const taken = new Set();
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 40 }),
      async (steps) => {
        const run = await startSchool();
        for (const [index, one] of steps.entries()) {
          world.now += MINUTE;
          const [name, input, tell] = requestFor(run, one, index);
          const before = BY_DEFAULT.includes(one.kind) && (await countsOf(run));
          const { status } = await run.secretary.try(name, input);
          expect(status).toBeLessThan(500);
          if (status !== 200) continue;
          tell();
          taken.add(one.kind);
          if (before) {
            if (name === 'saveSheet') delete before[`${input.params.id} ${input.params.date}`];
            expect(await countsOf(run), `${one.kind} at ${index}`).toMatchObject(before);
          }
          if (index === 15) await expectSameAsPaper(run);
        }
        await expectSameAsPaper(run);
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: RUNS, endOnFailure: true });
    expect(taken).toEqual(new Set(KINDS));
  },
  RUNS * 10_000,
);
