import { DAY, HOUR } from '@sunday-school/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { provenAge } from '../src/db/backupAge';

test.each([
  ['daily running', [0, 1, 2, 2.5], 2.5],
  ['a leap ahead', [0, 1, 366, 366.5], 1.5],
  ['a leap ahead, corrected after a day', [0, 1, 366, 367, 2, 3], 3],
  ['a leap of a week, twice', [0, 7, 0, 1, 8, 8], 1],
  ['a leap back, corrected', [0, 1, -365, 1, 2, 3, 4], 4],
  ['a copy from the future', [365, 0, 1, 2], 2],
  ['a copy from the near future', [2, 0, 1, 2, 3, 4], 4],
  ['a copy from the future, on Sundays only', [365, 0, 7, 14, 21], 21],
  ['a month switched off', [0, 30, 31], 1],
  ['a month switched off, two days on', [0, 30, 31, 32], 32],
  ['Sundays only', [0, 7, 14, 21, 28, 28], 28],
  ['weekends only', [0, 1, 7, 8, 14, 15, 21], 21],
])('%s: the readings %j prove %d days', (_, days, age) => {
  expect(provenAge(days.map((day) => day * DAY)) / DAY).toBe(age);
});

test('a clock that is wrong by any amount for some hours adds about a day at most', () => {
  const upTo = (max) => fc.integer({ min: 0, max });
  const leap = fc.oneof(fc.integer({ min: -240, max: 240 }), fc.integer({ min: -5e5, max: 5e5 }));
  fc.assert(
    fc.property(upTo(500), upTo(23), leap, (from, lasting, hours) => {
      const made = [];
      for (let hour = 0; hour < 24 * 24; hour++) {
        const now = (hour + (hour > from && hour <= from + lasting ? hours : 0)) * HOUR;
        if (!(now >= made.at(-1) && now - made.at(-1) < DAY)) made.push(now);
        const excess = provenAge([...made, now]) / HOUR - hour;
        if (excess > 26 || excess < -48) return false;
      }
    }),
    { seed: 22, numRuns: 500 },
  );
});
