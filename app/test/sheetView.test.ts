import { hashKey } from '@tanstack/react-query';
import fc from 'fast-check';
import { storage } from '../src/kv';
import { accountOf, noteSignOut, unsentByAccount } from '../src/state/accounts';
import { openCache } from '../src/state/cache';
import { layOver } from '../src/state/overlay';
import { heldRegister, registerKey } from '../src/state/registers';
import { addedBy, sharingWith, summariseSheet, viewSheet, withAdded } from '../src/state/sheetView';
import {
  afterSaving,
  moveOf,
  reviewOf,
  saveOf,
  withMarks,
  withPerson,
  withTyped,
} from '../src/state/sheetDraft';

const [LAST, DAY] = ['2027-02-28', '2027-03-07'];
const NOON = Date.parse(`${DAY}T12:00:00Z`);

const student = (personId, span = {}, more = {}) => ({
  personId,
  fullName: personId,
  birthDate: null,
  spans: [{ since: null, until: null, ...span }],
  ...more,
});
const sheet = (date, present, more = {}) => ({
  ...{ date, present, absent: [], deleted: false, revision: 1, takenAt: 1 },
  ...{ visitors: 0, bibles: 0, offeringCents: 0, ...more },
});
const register = (students, sheets = [], more = {}) => ({
  ...{ classId: 'class', completeFrom: null, lessons: [], students, sheets, ...more },
});
const waiting = (change) => ({ classId: 'class', updatedAt: new Date(NOON).toISOString(), change });
const saved = (date, marks, more) =>
  waiting({ kind: 'sheet', date, baseRevision: 0, edits: { marks }, ...more });
const viewOf = (held, date, entries = [], clockError = 0) =>
  viewSheet(
    layOver(() => held, entries, clockError),
    held,
    date,
  );
const marksIn = ({ rows }) => Object.fromEntries(rows.map((row) => [row.personId, row.present]));

describe('a sheet on the phone', () => {
  test("a row's earlier marks count waiting saves, and no sheet from before its enrolment or without a roll", () => {
    const held = register(
      [
        student('old', {}, { fullName: 'Ana' }),
        student('new', { since: '2027-02-20' }, { fullName: 'Ana' }),
      ],
      [
        sheet('2027-02-24', [], { takenAt: null, visitors: 2 }),
        sheet('2027-02-21', []),
        sheet('2027-02-17', [0], { deleted: true }),
        sheet('2027-02-14', []),
        sheet('2027-02-07', [0]),
      ],
      { completeFrom: '2027-02-07' },
    );
    const entries = [saved(LAST, { new: true })];
    expect(viewOf(held, DAY, entries).rows).toMatchObject([
      { earlier: [true, false, false, false], absences: 3, namesake: 1 },
      { earlier: [false, true], absences: 0, namesake: 2 },
    ]);
    const dates = [DAY, LAST, '2027-02-24', '2027-02-21', '2027-02-17', '2027-01-31'];
    expect(
      dates
        .map((date) => viewOf(held, date, entries))
        .map(({ status, taken }) => `${status} ${taken}`),
    ).toEqual([
      'untaken false',
      'waiting true',
      'synced false',
      'synced true',
      'deleted false',
      'unknown false',
    ]);
  });

  test('a run of absences goes on before the oldest sheet held, unless they came since', () => {
    const students = ['Ana', 'Ben'].map((name) => student(name, {}, { absencesBefore: 8 }));
    const held = register(students, [sheet(LAST, []), sheet('2027-02-21', [1])], {
      completeFrom: '2027-02-21',
    });
    expect(viewOf(held, DAY).rows.map(({ absences }) => absences)).toEqual([10, 1]);
  });

  test('a waiting roll gains no absentee from a later default enrolment, whatever the clock of the phone', () => {
    const late = (begunAt) => register([student('Ana'), student('Ben', { begunAt })]);
    const entries = [saved(DAY, { Ana: true })];
    expect(marksIn(viewOf(late(NOON + 1), DAY, entries))).toEqual({ Ana: true });
    expect(marksIn(viewOf(late(NOON - 1), DAY, entries))).toEqual({ Ana: true, Ben: false });
    expect(marksIn(viewOf(late(NOON - 1), DAY, entries, 3_600_000))).toEqual({ Ana: true });
  });

  test('a waiting move takes marks and newcomers along, and leaves a blank place', () => {
    const held = register([student('Ana'), student('Ben')], [sheet(LAST, [0], { visitors: 2 })]);
    const newcomers = [{ personId: 'Zoe', fullName: 'Zoe', isNew: true }];
    const entries = [saved(LAST, { Zoe: true }, { newcomers, baseRevision: 1 })];
    const to = { classId: 'class', className: 'Juniors', date: DAY };
    entries.push(waiting(moveOf(viewOf(held, LAST, entries), LAST, to)));
    const [source, target] = [LAST, DAY].map((date) => viewOf(held, date, entries));
    expect([source, marksIn(source)]).toMatchObject([
      { status: 'moved', movedTo: to, visitors: 0 },
      { Ana: false },
    ]);
    expect(source.rows).toHaveLength(2);
    expect([target.status, target.visitors, marksIn(target)]).toEqual([
      'waiting',
      2,
      { Ana: true, Ben: false, Zoe: true },
    ]);
    entries.push(saved(LAST, { Ben: true }, { baseRevision: 1 }));
    expect(marksIn(viewOf(held, LAST, entries))).toEqual({ Ana: false, Ben: true });
  });

  test('a waiting save revives or follows a sheet that went unseen, and starts anew one that was seen to go', () => {
    const students = [student('Ana'), student('Ben')];
    const gone = { deleted: true, revision: 2 };
    const deleted = register(students, [sheet(LAST, [0], gone)]);
    const at = (baseRevision) => [saved(LAST, { Ben: true }, { baseRevision })];
    expect(marksIn(viewOf(deleted, LAST, at(1)))).toEqual({ Ana: true, Ben: true });
    expect(marksIn(viewOf(deleted, LAST, at(2)))).toEqual({ Ana: false, Ben: true });
    const movedTo = { classId: 'class', date: DAY };
    const moved = register(students, [sheet(DAY, [0]), sheet(LAST, [], { ...gone, movedTo })]);
    expect(marksIn(viewOf(moved, DAY, at(1)))).toEqual({ Ana: true, Ben: true });
    expect(marksIn(viewOf(moved, DAY, at(2)))).toEqual({ Ana: true, Ben: false });
  });

  test('a look at the notices ends them at once, and is no waiting save', () => {
    const held = register([student('Ana')], [sheet(DAY, [0], { revived: true })]);
    const summary = (entries) =>
      summariseSheet(
        layOver(() => held, entries),
        held,
        DAY,
      );
    const counts = { status: 'synced', taken: true, present: 1, expected: 1 };
    expect(summary([])).toEqual({ ...counts, flagged: true });
    expect(summary([waiting(reviewOf(viewOf(held, DAY), DAY))])).toEqual({
      ...counts,
      flagged: false,
    });
  });

  test('a row that has not changed stays the same object, also below a new one', () => {
    const before = viewOf(register([student('Ben'), student('Cai')]), DAY);
    const held = register([student('Ana'), student('Ben'), student('Cai')], [sheet(DAY, [2])]);
    const after = sharingWith(before, viewOf(held, DAY));
    expect(after.rows.map((row) => before.rows.includes(row))).toEqual([false, true, false]);
    expect(sharingWith(after, viewOf(held, DAY))).toBe(after);
  });
});

describe('a draft', () => {
  const view = viewOf(register([student('Ana'), student('Ben', { until: '2026-12-31' })]), DAY);

  test('tells of each item the revision that was on screen when it was last touched', () => {
    const edit = fc.record({
      subject: fc.constantFrom('a', 'b', 'c', 'visitors'),
      rise: fc.nat(1),
    });
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1 }), fc.nat(1), (edits, lastRise) => {
        let [draft, revision] = [undefined, 0];
        const touchedAt = {};
        for (const { subject, rise } of edits) {
          touchedAt[subject] = revision += rise;
          draft =
            subject === 'visitors'
              ? withTyped(draft, subject, '1', revision)
              : withMarks(draft, { [subject]: true }, revision);
        }
        revision += lastRise;
        const figures = draft.typed.visitors ? { visitors: 1 } : {};
        const { seen, baseRevision } = saveOf(draft, { ...view, revision }, DAY, { figures });
        expect(baseRevision).toBe(revision);
        for (const subject in touchedAt)
          expect(seen?.[subject] ?? revision).toBe(touchedAt[subject]);
      }),
      { seed: 1 },
    );
  });

  test('of 0.1.0 keeps its revision for what it holds', () => {
    const old = { marks: { Ana: true }, typed: { visitors: '3' }, baseRevision: 1 };
    const draft = withMarks(old, { Ben: true }, 2);
    expect(
      saveOf(draft, { ...view, revision: 2 }, DAY, { figures: { visitors: 3 } }),
    ).toMatchObject({
      edits: { marks: { Ana: true, Ben: true }, visitors: 3 },
      seen: { Ana: 1, visitors: 1 },
    });
  });

  test('enrols a newcomer, only marks a former student, and leaves no trace of one taken back', () => {
    const zoe = { personId: 'Zoe', fullName: 'Zoe', isNew: true };
    const ben = { personId: 'Ben', fullName: 'Ben', isNew: false };
    const draft = withPerson(withPerson(undefined, zoe, view), ben, view);
    expect(Object.keys(marksIn(withAdded(view, addedBy(draft, view))))).toEqual([
      'Ana',
      'Ben',
      'Zoe',
    ]);
    const { newcomers, roll } = saveOf(draft, view, DAY);
    expect([newcomers, roll.map(({ present }) => present)]).toEqual([[zoe], [false, true, true]]);
    expect(withMarks(draft, { Zoe: undefined }, 0).newcomers).toBeUndefined();
  });

  test('keeps only what was touched while its save was being written', () => {
    const first = withMarks(undefined, { Ana: true, Ben: true }, 0);
    expect(afterSaving(first, first)).toBeUndefined();
    expect(afterSaving(withMarks(first, { Ben: false }, 0), first).marks).toEqual({ Ben: false });
  });
});

test('the answers that 0.1.0 kept open offline, at every start', async () => {
  const keep = (key, data) =>
    storage.write(`cache:old:${hashKey(key)}`, JSON.stringify({ format: 1, key, data, at: 1 }));
  const figures = { visitors: 2, bibles: 0, offeringCents: 500 };
  const day = ['getDaySheets', { params: { date: LAST } }];
  await keep(['getMe'], { membership: { id: 'm', status: 'active', role: 'teacher' } });
  await keep(['classes'], [{ id: 'class' }]);
  await keep(day, { items: [{ classId: 'class', present: 1, expected: 2 }] });
  await keep(registerKey('damaged'), { classId: 'damaged' });
  await keep(registerKey('class'), {
    ...{ classId: 'class', version: 4, completeFrom: LAST },
    students: [student('Ana'), student('Ben')],
    sheets: [{ date: LAST, revision: 1, deleted: false, ...figures, present: [0] }],
  });
  await keep(['getSheet', { params: { id: 'class', date: '2026-11-01' } }], {
    ...{ classId: 'class', date: '2026-11-01', revision: 3, deleted: false, session: figures },
    students: [{ personId: 'Ben', present: true }],
    disagreements: [],
  });
  for (let start = 0; start < 2; start++) {
    const { client, flushed } = await openCache({ account: 'old', storage });
    const held = heldRegister(client, 'class');
    const views = [LAST, '2026-11-01'].map((date) => viewOf(held, date));
    expect(views).toMatchObject(Array(2).fill({ status: 'synced', taken: true, ...figures }));
    expect(views.map(marksIn)).toEqual([
      { Ana: true, Ben: false },
      { Ana: false, Ben: true },
    ]);
    expect(held.version).not.toBe(4);
    expect(client.getQueryData(['classes'])).toEqual([{ id: 'class' }]);
    expect(client.getQueryData(day).items).toMatchObject([{ taken: true, flagged: false }]);
    await flushed();
  }
});

test("a signed-out account's e-mail is kept only while something of it is unsent", async () => {
  const server = 'https://school.example.org';
  const account = await accountOf({ server, userId: 'tom' });
  await storage.write(`draft:${account}:sheet:class:${DAY}`, '{}');
  await storage.write(`outbox:${account}:entry:1`, '{}');
  await noteSignOut(account, { user: { email: 'tom@example.org' } });
  await noteSignOut(account, undefined);
  expect(await unsentByAccount(server)).toEqual([{ email: 'tom@example.org', count: 2 }]);
  expect(await unsentByAccount('https://other.example.org')).toEqual([]);
  await storage.removeMany([`draft:${account}:sheet:class:${DAY}`, `outbox:${account}:entry:1`]);
  await noteSignOut(account, { user: { email: 'tom@example.org' } });
  expect(await storage.read(`account:${account}`)).not.toContain('@');
});
