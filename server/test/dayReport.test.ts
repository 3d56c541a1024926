import { randomUUID } from 'node:crypto';
import { addDays, MINUTE } from '@sunday-school/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toWire } from '../../app/src/state/outbox/requests';
import { phoneOf } from './support/dayRecount';
import { mockRelay } from './support/relay';
import { refusal, TODAY, useWorld } from './support/world';

const relay = await mockRelay();
const world = useWorld({ PUSH_RELAY_URL: relay.url });
const LAST_WEEK = addDays(TODAY, -7);
const params = { date: TODAY };

test('a child in two classes is one person, and a class without a roll is no zero', async () => {
  const school = await world.school();
  const a = await school.addClass('A', ['Ana', 'Ben']);
  const b = await school.addClass('B', ['Cai']);
  const c = await school.addClass('C', ['Dov']);
  await school.addClass('D', ['Eva']);
  await b.enrol([a.students[0]]);
  await b.mark(LAST_WEEK, b.students);
  await a.mark(TODAY, [a.students[0]]);
  await b.mark(TODAY, b.students);
  await c.save(TODAY, { figuresOnly: true, visitors: 3, offeringCents: 500 });
  expect(await school.secretary.getDayReport({ params })).toMatchObject({
    classes: [
      { status: 'taken', enrolled: 2, present: 1 },
      { status: 'taken', enrolled: 2, present: 1 },
      { status: 'figuresOnly', present: null, rate: null, visitors: 3 },
      { status: 'unreported', present: null, offeringCents: null },
    ],
    totals: { rolls: 2, enrolled: 3, present: 2, absent: 1, attending: 5, rate: 0.5 },
    previous: { date: LAST_WEEK, rolls: 1, present: 1 },
    leaders: [
      { by: 'rate', value: 0.5, classIds: [a.id, b.id] },
      { by: 'offeringCents', value: 500, classIds: [c.id] },
      { by: 'visitors', value: 3, classIds: [c.id] },
    ],
  });
  const teacher = await school.admit('Tom', 'teacher', { classIds: [a.id] });
  expect(await teacher.getDayReport({ params })).toMatchObject({
    classes: [{ id: a.id }],
    totals: { enrolled: 2, offeringCents: 0 },
    previous: null,
  });
});

test('a phone calls unknown what it does not hold, and gives no part of the previous totals', async () => {
  const { secretary, addClass } = await world.school();
  const [a, b, c] = [await addClass('A', ['Ana']), await addClass('B'), await addClass('C')];
  for (let week = 0; week < 10; week++) await a.mark(addDays(TODAY, -7 * week), a.students);
  const statuses = ({ report }) => report.classes.map(({ status }) => status);

  const lacking = (await phoneOf(secretary, [b.id]))(TODAY);
  expect(statuses(lacking)).toEqual(['taken', 'unknown', 'unreported']);
  expect(lacking).toMatchObject({ isWhole: false, report: { previous: null } });

  const whole = await phoneOf(secretary);
  expect(whole(TODAY)).toMatchObject({ isWhole: true, report: { previous: { date: LAST_WEEK } } });
  expect(whole(addDays(TODAY, -49))).toMatchObject({ isWhole: false, report: { previous: null } });
  expect(statuses(whole(addDays(TODAY, -56)))).toEqual(['unknown', 'unreported', 'unreported']);

  await secretary.updateClass({ params: c, body: { archived: true } });
  const later = await phoneOf(secretary);
  expect(statuses(later(TODAY))).toEqual(['taken', 'unreported', 'unknown']);
  expect(statuses(later(addDays(TODAY, 1)))).toEqual(['unreported', 'unreported']);
});

test("the report with waiting saves equals the server's once they are sent", async () => {
  const save = fc.record({
    klass: fc.nat(2),
    date: fc.constantFrom(TODAY, TODAY, LAST_WEEK),
    kind: fc.constantFrom('marks', 'marks', 'figures', 'newcomer'),
    number: fc.nat(255),
  });
  const property = fc.asyncProperty(
    fc.array(fc.noBias(save), { minLength: 2, maxLength: 6 }),
    async (saves) => {
      const { secretary, addClass } = await world.school();
      const classes = [];
      for (const name of 'ABC') classes.push(await addClass(name, [`${name} One`, `${name} Two`]));
      const [a, b] = classes;
      await b.enrol([a.students[0]]);
      b.students.push(a.students[0]);
      world.now += MINUTE;
      await a.save(TODAY, {
        updatedAt: world.at(),
        bibles: 4,
        marks: [{ personId: a.students[1], present: true }],
      });
      const onPhone = await phoneOf(secretary);
      const entries = saves.map(({ klass, date, kind, number }, sequence) => {
        world.now += MINUTE;
        const { id: classId, students } = classes[klass];
        const newcomer = { personId: randomUUID(), fullName: `New ${sequence}`, isNew: true };
        const marks = Object.fromEntries(
          students.slice(number % 2).map((id, bit) => [id, !((number >> (bit + 1)) & 1)]),
        );
        const change = {
          marks: { edits: { marks, bibles: number % 3 } },
          figures: {
            figuresOnly: true,
            edits: { marks: {}, visitors: number % 4, offeringCents: number },
          },
          newcomer: { newcomers: [newcomer], edits: { marks: { [newcomer.personId]: true } } },
        }[kind];
        const origin = { saveId: randomUUID(), queueId: 'q', sequence, updatedAt: world.at() };
        return { ...origin, classId, change: { kind: 'sheet', date, baseRevision: 0, ...change } };
      });
      const offline = onPhone(TODAY, entries).report;
      world.now += MINUTE;
      await secretary.sendQueue({ body: { sentAt: world.at(), entries: entries.map(toWire) } });
      expect(await secretary.getDayReport({ params })).toEqual({ ...offline, reminders: [] });
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 25, endOnFailure: true });
});

test("a reminder reaches its class's teachers alone, once, whoever asks", async () => {
  const school = await world.school();
  const { secretary } = school;
  const classes = [];
  for (const name of ['A <b>', 'B', 'C']) classes.push(await school.addClass(name, [`Of ${name}`]));
  const [a, , c] = classes;
  const tom = await school.admit('Tom', 'teacher', { classIds: [a.id] });
  const tess = await school.admit('Tess', 'teacher', { classIds: [c.id] });
  const sam = await school.admit('Sam', 'student', { classIds: [a.id] });
  const cora = await school.admit('Cora', 'coordinator');
  await a.enrol([tess.membership.personId]);
  for (const one of [tom, tess, sam, cora])
    await one.registerDevice({ body: { token: one.user.displayName, platform: 'android' } });
  await a.save(TODAY, { figuresOnly: true, offeringCents: 100 });
  await c.mark(TODAY, []);

  const request = { params, body: { classIds: classes.map(({ id }) => id) } };
  const answers = await Promise.all(
    [secretary, cora, secretary].map((one) => one.remindTeachers(request)),
  );
  expect(answers.map((one) => one.classes[0].outcome).sort()).toEqual([
    'sent',
    'sentBefore',
    'sentBefore',
  ]);
  for (const answer of answers)
    expect(answer.classes).toMatchObject([
      { to: ['Tom'] },
      { outcome: 'nobody', to: [] },
      { outcome: 'needless', to: [] },
    ]);

  const message = {
    title: 'Please take the roll: A <b>',
    body: "The report for Sunday, March 7, 2027 is waiting for this class's roll.",
  };
  await world.jobs.run('relay');
  await expect.poll(() => relay.posts).toMatchObject([{ ...message, tokens: [{ token: 'Tom' }] }]);
  for (const one of [tom, tess, sam, cora, secretary]) {
    const expected = one === tom ? [message] : [];
    expect((await one.getInbox({ query: { after: 0 } })).messages).toMatchObject(expected);
    expect((await one.listAnnouncements()).items).toMatchObject(expected);
  }
  expect((await cora.getDayReport({ params })).reminders).toMatchObject([
    { classId: a.id, to: ['Tom'] },
  ]);
  expect((await tess.getDayReport({ params })).reminders).toEqual([]);

  const on = (date) => secretary.try('remindTeachers', { ...request, params: { date } });
  expect((await on(LAST_WEEK)).body.classes.map(({ outcome }) => outcome)).toEqual([
    'sent',
    'nobody',
    'sent',
  ]);
  expect(await on(addDays(TODAY, 2))).toEqual(refusal(400, 'sheet_in_future'));
});

test('nobody reminds themselves, and that leaves the reminder to a colleague', async () => {
  const school = await world.school();
  const { secretary } = school;
  const klass = await school.addClass('A');
  await secretary.updateClass({
    params: klass,
    body: { teacherMembershipIds: [secretary.membership.id] },
  });
  const cora = await school.admit('Cora', 'coordinator');
  const request = { params, body: { classIds: [klass.id] } };
  expect((await secretary.remindTeachers(request)).classes).toMatchObject([{ outcome: 'nobody' }]);
  expect((await cora.remindTeachers(request)).classes).toMatchObject([
    { outcome: 'sent', to: ['Sara Secretary'] },
  ]);
});
