import fc from 'fast-check';
import { expect, test } from 'vitest';
import { followOption, keepsStructure } from '../src';

const holds = (property) => fc.assert(property, { seed: 11, numRuns: 300 });
const OPTIONS = ['Rome', 'Tyre', 'Sidon', 'Joppa', 'Cana', 'Nain'];
const some = fc.shuffledSubarray(OPTIONS, { minLength: 2 });
const asked = (options) => [{ id: 'a', kind: 'choice', options }];

test('a choice follows its option, and never lands on another that was on offer', () => {
  holds(
    fc.property(some, some, fc.nat(), (before, after, n) => {
      const chosen = before[n % before.length];
      const now = after[followOption(n % before.length, before, after)];
      if (after.includes(chosen)) expect(now).toBe(chosen);
      else expect(before).not.toContain(now);
    }),
  );
});

test('options may be reworded, but not reordered', () => {
  holds(
    fc.property(fc.shuffledSubarray(OPTIONS, { minLength: OPTIONS.length }), (order) => {
      expect(keepsStructure(asked(OPTIONS), asked(order))).toBe(order.join() === OPTIONS.join());
      expect(keepsStructure(asked(order), asked(order.map((one) => `${one}!`)))).toBe(true);
    }),
  );
});
