import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  check,
  dayIn,
  MINUTE,
  offsetIn,
  readOffset,
  readWallTime,
  toInstant,
  typedAmount,
  wallTimeIn,
  writeAmount,
  writeOffset,
} from '../src';

test.each([
  ['Pacific/Auckland', '2027-01-07T00:30', '2027-01-06T11:30', undefined],
  ['Asia/Kathmandu', '2027-01-07T12:00', '2027-01-07T06:15', undefined],
  ['America/New_York', '2027-03-14T01:59', '2027-03-14T06:59', undefined],
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T07:30', 'skipped'],
  ['America/New_York', '2027-03-14T03:00', '2027-03-14T07:00', undefined],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T05:30', 'repeated'],
  ['America/New_York', '2027-11-07T02:00', '2027-11-07T07:00', undefined],
  ['America/Sao_Paulo', '2018-11-04T00:00', '2018-11-04T03:00', 'skipped'],
])('in %s, %s is %s at Greenwich', (zone, wallTime, expected, change) => {
  const reading = readWallTime(zone, wallTime);
  expect([toInstant(reading.instant), reading.change]).toEqual([`${expected}:00.000Z`, change]);
});

test('every time and offset reads back as it is shown, in every zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const minutes = fc.integer({ min: Date.UTC(2000) / MINUTE, max: Date.UTC(2040) / MINUTE });
  fc.assert(
    fc.property(zones, minutes, (zone, minute) => {
      const instant = minute * MINUTE;
      const shown = wallTimeIn(zone, instant);
      const reading = readWallTime(zone, shown);
      expect(shown.slice(0, 10)).toBe(dayIn(zone, instant));
      expect(wallTimeIn(zone, reading.instant)).toBe(shown);
      if (reading.change !== 'repeated') expect(reading).toEqual({ instant });
      const offset = offsetIn(zone, instant + 59_999);
      expect(readOffset(writeOffset(offset)) ?? 0).toBe(offset);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an offset is read as people type it', () => {
  const typed = ['GMT-3', 'utc −03:00', '-0300', '+530', 'gmt+5:45', '3', 'Lima'];
  expect(typed.map(readOffset)).toEqual([-180, -180, -180, 330, 345, undefined, undefined]);
});

test('yen are written and typed whole, and a stored fraction is kept', () => {
  expect([7100, 7150].map((cents) => writeAmount(cents, 'en', 'JPY'))).toEqual(['71', '71.50']);
  expect(writeAmount(7100, 'pt', 'BRL')).toBe('71,00');
  const read = (text, stored) => {
    const { value, problems } = check(typedAmount('en', { currency: 'JPY', stored }), text);
    return value ?? problems.body.key;
  };
  expect([read('71'), read('¥1,200'), read('71.00'), read('71.50', 7150)]).toEqual([
    7100, 120_000, 7100, 7150,
  ]);
  expect([read('71.5'), read('1.200'), read('71.25', 7150)]).toEqual(Array(3).fill('amountWhole'));
});
