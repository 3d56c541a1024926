import AsyncStorage from '@react-native-async-storage/async-storage';
import { openCache } from '../src/state/cache';
import { persist } from '../src/state/persistence';
import { registerKey } from '../src/state/registers';
import { viewSheet } from '../src/state/roll';
import { periodAround } from '../src/utils/dates';
import { capitalised, showRate } from '../src/utils/wording';

test('a failing job is tried for ever, at most a minute apart', async () => {
  jest.useFakeTimers();
  const times = [];
  const job = persist(async () => (times.push(Date.now()), false));
  job.nudge();
  await jest.advanceTimersByTimeAsync(3_600_000);
  job.stop();
  jest.useRealTimers();
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect([
    gaps[0] <= 1_000,
    Math.max(...gaps) <= 60_000,
    gaps.at(-1) > 40_000,
    gaps.length > 60,
  ]).toEqual([true, true, true, true]);
});

test('the cache stays within what Android can hold, and keeps what a start needs', async () => {
  const cache = await openCache('account');
  cache.client.setQueryData(['getMe'], { user: 'me' });
  for (let n = 0; n < 30; n++)
    cache.client.setQueryData(registerKey(`class ${n}`), 'x'.repeat(200_000));
  cache.client.setQueryData(registerKey('huge'), 'x'.repeat(2_000_000));
  await cache.flushed();
  const sizes = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
    ([, text]) => text.length,
  );
  expect([sizes.reduce((a, b) => a + b) < 4_300_000, Math.max(...sizes) < 1_000_000]).toEqual([
    true,
    true,
  ]);
  const { client } = await openCache('account');
  expect([
    client.getQueryData(['getMe']),
    client.getQueryData(registerKey('class 29')).length,
  ]).toEqual([{ user: 'me' }, 200_000]);
  expect((await openCache('another')).client.getQueryData(['getMe'])).toBeUndefined();
});

test("a row's earlier marks count waiting saves, and no sheet from before its enrolment", () => {
  const student = (personId, since) => ({
    personId,
    fullName: 'Ana',
    birthDate: null,
    spans: [{ since, until: null }],
  });
  const sheet = (date, present, deleted = false) => ({
    date,
    present,
    deleted,
    revision: 1,
    visitors: 0,
    bibles: 0,
    offeringCents: 0,
  });
  const register = {
    classId: 'class',
    completeFrom: '2027-02-07',
    students: [student('old', null), student('new', '2027-02-20')],
    sheets: [
      sheet('2027-02-21', []),
      sheet('2027-02-17', [0], true),
      sheet('2027-02-14', []),
      sheet('2027-02-07', [0]),
    ],
  };
  const waiting = [
    {
      classId: 'class',
      change: { kind: 'sheet', date: '2027-02-28', edits: { marks: { new: true } } },
    },
  ];
  expect(viewSheet(register, '2027-03-07', undefined, waiting).rows).toMatchObject([
    { earlier: [true, false, false, false], absences: 3, namesake: 1 },
    { earlier: [false, true], absences: 0, namesake: 2 },
  ]);
  const statusOn = (date) => viewSheet(register, date, undefined, waiting).status;
  expect(
    ['2027-03-07', '2027-02-28', '2027-02-21', '2027-02-17', '2027-01-31'].map(statusOn),
  ).toEqual(['untaken', 'waiting', 'synced', 'deleted', 'unknown']);
});

test.each([
  ['week', '2027-03-10', '2027-03-07', '2027-03-13'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2027-11-15', '2027-10-01', '2027-12-31'],
])('the %s around %s', (kind, day, from, to) => {
  expect(periodAround(kind, day)).toEqual({ from, to });
});

test('a rate reads 0% or 100% only when it is', () => {
  expect([0, 0.001, 0.75, 0.999, 1].map(showRate)).toEqual(['0%', '1%', '75%', '99%', '100%']);
});

test('only a name in one case is given capitals', () => {
  expect(['joão da conceição', 'ANA-MARIA ÁVILA', 'Ian McLeod'].map(capitalised)).toEqual([
    'João da Conceição',
    'Ana-Maria Ávila',
    'Ian McLeod',
  ]);
});
