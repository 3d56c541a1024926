import { hashKey } from '@tanstack/react-query';
import fc from 'fast-check';
import { storage } from '../src/kv';
import { openCache } from '../src/state/cache';
import { keepTrying } from '../src/state/retrying';
import { registerKey } from '../src/state/registers';
import { periodAround } from '../src/utils/dates';
import { capitalised, showRate } from '../src/utils/wording';

test('a failing job is tried for ever, at most a minute apart', async () => {
  jest.useFakeTimers();
  const times = [];
  const job = keepTrying(async () => {
    times.push(Date.now());
    return false;
  });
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

describe('the cache', () => {
  const utf8 = (text) => Buffer.byteLength(text);
  const PLATFORMS = {
    WebKit: { quota: 5_242_880, cost: (text) => 2 * text.length, vendor: 'Apple Computer, Inc.' },
    Firefox: { quota: 5_242_880, cost: utf8 },
    Android: { quota: 6_291_456, cost: utf8, largest: 2_000_000 },
  };
  const open = (account = 'account') => openCache({ account, storage });
  const realStorage = { ...storage };
  afterEach(() => {
    Object.assign(storage, realStorage);
    delete navigator.vendor;
  });

  /** A storage with a platform's limits. `least` is the least room that it ever had left. */
  function limit({ quota, cost, largest = Infinity, vendor }) {
    globalThis.navigator ??= {};
    navigator.vendor = vendor;
    const [texts, sizes] = [new Map(), new Map()];
    const disk = { texts, least: quota };
    Object.assign(storage, {
      keys: async (prefix) => [...texts.keys()].filter((key) => key.startsWith(prefix)),
      remove: async (key) => {
        texts.delete(key);
        sizes.delete(key);
      },
      removeMany: async (keys) => void (await Promise.all(keys.map(storage.remove))),
      async read(key) {
        if (sizes.get(key) > largest) throw new Error('Row too big to fit into CursorWindow');
        return texts.get(key) ?? null;
      },
      async write(key, text) {
        const size = cost(key) + cost(text);
        const used = [...sizes].reduce((sum, [other, n]) => sum + (other === key ? 0 : n), size);
        disk.least = Math.min(disk.least, quota - used);
        if (used > quota) throw new Error('QuotaExceededError');
        texts.set(key, text);
        sizes.set(key, size);
      },
    });
    return disk;
  }
  const stored = (id, data, at = 1) => [
    `cache:account:${hashKey(registerKey(id))}`,
    JSON.stringify({ format: 2, standing: 'unknown', key: registerKey(id), data, at }),
  ];

  test.each(Object.keys(PLATFORMS))(
    'always leaves a megabyte of %s to the queue and the drafts, and can be read back',
    async (platform) => {
      const register = fc.record({
        id: fc.nat(11),
        letter: fc.constantFrom('x', 'x', 'ã', '語'),
        name: fc.constantFrom('', 'D’Ávila', '🙏'),
        length: fc.constantFrom(1_000, 300_000, 550_000, 850_000, 2_100_000),
      });
      await fc.assert(
        fc.asyncProperty(
          fc.array(register, { minLength: 16, maxLength: 20 }),
          async (registers) => {
            const disk = limit(PLATFORMS[platform]);
            const cache = (await open()).succeed({ user: 'me' });
            for (const { id, letter, name, length } of registers)
              cache.client.setQueryData(registerKey(`${id}`), name + letter.repeat(length));
            cache.client.setQueryData(registerKey('latest'), 'Ana');
            await cache.flushed();
            expect(disk.least).toBeGreaterThan(1_000_000);
            const { client } = await open();
            expect(client.getQueryCache().getAll().length).toBe(disk.texts.size);
            expect(client.getQueryData(['getMe'])).toEqual({ user: 'me' });
            expect(client.getQueryData(registerKey('latest'))).toBe('Ana');
          },
        ),
        { seed: 1, numRuns: 3, endOnFailure: true },
      );
    },
  );

  test.each([
    ['Android', 'João', 19],
    ['Android', 'D’Ávila', 19],
    ['WebKit', 'João', 9],
    ['WebKit', 'D’Ávila', 9],
  ])(
    'on %s, of registers of 200,000 characters that name %s, keeps the latest %i',
    async (platform, name, count) => {
      const disk = limit(PLATFORMS[platform]);
      const cache = await open();
      for (let n = 0; n < 30; n++)
        cache.client.setQueryData(registerKey(`${n}`), name.padEnd(200_000), { updatedAt: n + 1 });
      await cache.flushed();
      expect([...disk.texts.values()].map((text) => JSON.parse(text).at)).toEqual(
        Array.from({ length: count }, (_, n) => 31 - count + n),
      );
      expect((await open('another')).client.getQueryCache().getAll()).toEqual([]);
    },
  );

  test('is cut to its bound at start, and an unreadable entry costs no other', async () => {
    const disk = limit(PLATFORMS.Android);
    await storage.write(...stored('unreadable', '語'.repeat(690_000)));
    for (const n of [1, 2, 3]) await storage.write(...stored(`${n}`, 'x'.repeat(1_350_000), n));
    await (await open()).flushed();
    expect([...disk.texts.values()].map((text) => JSON.parse(text).at)).toEqual([2, 3]);
  });
});

test.each([
  ['week', '2027-03-10', '2027-03-07', '2027-03-13'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2027-11-15', '2027-10-01', '2027-12-31'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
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
