import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  absenceStreak,
  addDays,
  ageOn,
  covers,
  dateSave,
  dayIn,
  daysBetween,
  joinSpans,
  layer,
  pool,
  rankSave,
  rateOf,
  readAmount,
  scoreOf,
  touches,
  weigh,
  writeAmount,
} from '../src';

const holds = (property) => fc.assert(property, { seed: 11, numRuns: 500 });

describe('dates', () => {
  test('an instant falls on the date of the zone asked for', () => {
    const late = Date.parse('2027-03-07T22:30:00-03:00');
    expect(['America/Sao_Paulo', 'UTC', 'Asia/Tokyo'].map((zone) => dayIn(zone, late))).toEqual([
      '2027-03-07',
      '2027-03-08',
      '2027-03-08',
    ]);
  });

  test('adding days and counting them agree', () => {
    holds(
      fc.property(
        fc.integer({ min: -40_000, max: 40_000 }),
        (count) => daysBetween('2027-03-07', addDays('2027-03-07', count)) === count,
      ),
    );
  });

  test('age turns on the birthday', () => {
    expect(['2027-11-01', '2027-11-02'].map((today) => ageOn('2015-11-02', today))).toEqual([
      11, 12,
    ]);
  });

  test('joined spans cover exactly the days of both', () => {
    const days = Array.from({ length: 12 }, (_, n) => addDays('2027-02-24', n));
    const end = fc.option(fc.constantFrom(...days.slice(1, -1)), { freq: 4 });
    const span = fc
      .record({ since: end, until: end })
      .filter((one) => days.some((day) => covers(one, day)));
    holds(
      fc.property(span, span, (a, b) => {
        const exact = days.every(
          (day) => covers(joinSpans(a, b), day) === (covers(a, day) || covers(b, day)),
        );
        return touches(a, b) === exact;
      }),
    );
  });
});

describe('rates', () => {
  test('counts are pooled, not averaged', () => {
    expect(
      rateOf(
        pool([
          { present: 1, expected: 1 },
          { present: 0, expected: 3 },
        ]),
      ),
    ).toBe(0.25);
    expect(rateOf(pool([]))).toBe(0);
  });

  test('a streak is the absences since the last presence', () => {
    expect(
      [[], [false, false, false], [false, true, false], [false, true]].map(absenceStreak),
    ).toEqual([0, 3, 1, 0]);
  });
});

describe('merging saves', () => {
  const time = fc.integer({ min: 1.8e12, max: 1.8e12 + 5 });

  test("a save's date does not depend on how wrong its clock is", () => {
    holds(
      fc.property(
        fc.nat(1e9),
        fc.integer({ min: -4e10, max: 4e10 }),
        (age, skew) => dateSave(2e12, 2e12 - age + skew, 2e12 + skew) === 2e12 - age,
      ),
    );
    expect([dateSave(100, 500), dateSave(100, 50), dateSave(100, 90, 80)]).toEqual([100, 50, 100]);
  });

  test("a queue's saves rank in their own order, however they arrive", () => {
    const saves = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    holds(
      fc.property(
        saves,
        fc.array(fc.tuple(time, fc.option(time)), { minLength: 6, maxLength: 6 }),
        (arrival, times) => {
          const ranks = [];
          for (const sequence of arrival) {
            const [madeAt, seen] = times[sequence];
            const earlier = ranks.slice(0, sequence).findLast(Boolean) ?? null;
            ranks[sequence] = rankSave(madeAt, {
              seen,
              earlier,
              later: ranks.slice(sequence).find(Boolean) ?? null,
            });
          }
          return ranks.every((rank, index) => index === 0 || rank > ranks[index - 1]);
        },
      ),
    );
  });

  test('a save ranks above what its author saw', () => {
    holds(
      fc.property(
        time,
        time,
        (madeAt, seen) => rankSave(madeAt, { seen, earlier: null, later: null }) > seen,
      ),
    );
  });

  test('the value that stays does not depend on the order of arrival', () => {
    holds(
      fc.property(fc.uniqueArray(fc.nat(50), { minLength: 1 }), (ranks) => {
        const claims = ranks.map((rank, revision) => ({
          rank,
          revision,
          value: rank,
          source: 'a',
        }));
        return (
          claims.reduce((held, next) => (weigh(next, held).wins ? next : held)).value ===
          Math.max(...ranks)
        );
      }),
    );
  });

  test('layered edits keep the last of each, zero included', () => {
    expect(
      layer(
        { marks: { a: true, b: true }, visitors: 2, bibles: 1 },
        { marks: { a: false }, visitors: 0 },
      ),
    ).toEqual({ marks: { a: false, b: true }, visitors: 0, bibles: 1 });
  });
});

describe('amounts', () => {
  test.each([
    ['36.91', 'en', 3691],
    ['19.99', 'en', 1999],
    ['1,234.56', 'en', 123456],
    ['1.234,56', 'pt', 123456],
    ['1 234,5', 'pt', 123450],
    ['12,50', 'en', 1250],
    ['12.5', 'pt', 1250],
    ['1,234', 'en', 123400],
    ['1.234', 'pt', 123400],
    ['R$ 7', 'pt', 700],
    ['.5', 'en', 50],
    ['100000', 'en', 10_000_000],
  ])('%s in %s is %i cents', (typed, language, cents) => {
    expect(readAmount(typed, language)).toEqual({ cents });
  });

  test.each([
    ['1.234', 'en', 'amountAmbiguous'],
    ['1,234', 'pt', 'amountAmbiguous'],
    ['100000.01', 'en', 'amountTooLarge'],
    ...['', '.', '-5', '1e3', '1,23,4', '1,234,56', '12.345.6', '0,123', '12 50'].map((typed) => [
      typed,
      'en',
      'amountUnreadable',
    ]),
  ])('%j in %s is refused as %s', (typed, language, problem) => {
    expect(readAmount(typed, language)).toEqual({ problem });
  });

  test('every amount reads back as it is written', () => {
    holds(
      fc.property(fc.nat(10_000_000), fc.constantFrom('en', 'pt'), (cents, language) => {
        const grouped = (cents / 100).toLocaleString(language, { minimumFractionDigits: 2 });
        return [writeAmount(cents, language), grouped].every(
          (text) => readAmount(text, language).cents === cents,
        );
      }),
    );
  });
});

test('a score adds correct choices and given points, and waits for unmarked text', () => {
  const questions = [
    { id: 'a', kind: 'choice', correctIndex: 0, points: 2 },
    { id: 'b', kind: 'text', points: 3 },
  ];
  expect(scoreOf(questions.slice(0, 1), [])).toBe(0);
  expect(scoreOf(questions, [{ questionId: 'a', choice: 0 }])).toBeNull();
  expect(
    scoreOf(questions, [
      { questionId: 'a', choice: 0 },
      { questionId: 'b', awarded: 0 },
    ]),
  ).toBe(2);
});
