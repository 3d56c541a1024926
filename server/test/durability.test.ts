import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { startCluster } from '../../scripts/postgres';
import { postgresUrl, scratchDatabase } from './support/database';
import { schoolUnderLoad } from './support/load';
import { BUILT_COMMAND, cleanUp, scratchFolder, serve } from './support/process';
import { mockRelay } from './support/relay';

afterAll(cleanUp);

const MOST_SAVES = 2_000;

test('kill -9 during saves, 20 times, loses no acknowledged save and leaves none half stored', async () => {
  const database = await scratchDatabase();
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
  let server = await serve(env);
  const load = await schoolUnderLoad(server.origin);
  for (let round = 0; round < 20; round++) {
    const { origin, stop } = server;
    let saved = 0;
    let killed;
    await Promise.all(
      Array.from({ length: 6 }, async () => {
        while (saved < MOST_SAVES && (await load.save(origin))) {
          if (++saved === 5 + round) killed = sleep(round % 5).then(() => stop('SIGKILL'));
        }
      }),
    );
    await killed;
    server = await serve(env);
    expect(await load.audit(server.origin)).toBeGreaterThanOrEqual(5 + round);
  }
  await server.stop();
  await database.drop();
});

test('shutdown answers a waiting poll, and exits cleanly', async () => {
  const server = await serve({ DATA_DIR: scratchFolder() });
  const { secretary } = (await schoolUnderLoad(server.origin)).school;
  const poll = secretary.pollChanges({
    query: await secretary.pollChanges().then(({ cursor }) => ({ cursor })),
  });
  await secretary.getMe();
  await sleep(200);
  expect(await server.stop()).toBe(0);
  expect((await poll).changes).toEqual([]);
});

test.skipIf(postgresUrl || process.platform === 'win32')(
  'a disk that takes no more gives errors, and no damage',
  async () => {
    const env = { DATA_DIR: scratchFolder() };
    const first = await serve(env);
    const load = await schoolUnderLoad(first.origin);
    await first.stop();
    const cramped = await serve(env, [
      'sh',
      '-c',
      'ulimit -f 2000; exec "$@"',
      'sh',
      ...BUILT_COMMAND,
    ]);
    let refused = 0;
    for (let n = 0; n < MOST_SAVES && refused < 5; n++)
      if (!(await load.save(cramped.origin))) refused++;
    expect(refused).toBe(5);
    expect((await load.at(cramped.origin).listClasses()).items).toHaveLength(1);
    await cramped.stop();
    const { origin } = await serve(env);
    expect(await load.audit(origin)).toBeGreaterThan(0);
    expect(await load.save(origin)).toBe(true);
  },
);

test.runIf(postgresUrl)(
  'two processes share live updates, throttles and jobs, through a kill and a database crash',
  async () => {
    const cluster = await startCluster();
    const relay = await mockRelay();
    const env = { DATABASE_URL: cluster.url, PUSH_RELAY_URL: relay.url, DATA_DIR: scratchFolder() };
    try {
      const servers = await Promise.all([serve(env), serve(env)]);
      const load = await schoolUnderLoad(servers[0].origin);
      const { school } = load;
      async function hearsAcross(listener, writer) {
        const { cursor } = await load.at(listener.origin).pollChanges();
        const poll = load
          .at(listener.origin)
          .pollChanges({ query: { cursor } })
          .then(({ changes }) => changes);
        await sleep(100);
        await load.save(writer.origin);
        // An unwoken poll would also end with the change, but only when its 12 s are up.
        expect(await Promise.race([poll, sleep(9_000, 'not woken')])).toEqual([
          { topic: 'attendance', classId: load.klass.id },
        ]);
      }
      await hearsAcross(servers[1], servers[0]);

      const guesses = [];
      for (let n = 0; n < 12; n++) {
        guesses.push(
          (
            await load
              .at(servers[n % 2].origin)
              .try('joinSchool', { body: { code: '000000', role: 'student' } })
          ).status,
        );
      }
      expect(guesses).toEqual([...Array(10).fill(404), 429, 429]);

      const ana = await school.admit('Ana', 'student');
      await ana.registerDevice({ body: { token: 'device', platform: 'android' } });
      const sendAt = new Date(Date.now() + 1500).toISOString();
      for (let n = 0; n < 10; n++)
        await school.secretary.createAnnouncement({
          body: { title: `Note ${n}`, body: 'Text', sendAt },
        });
      await expect.poll(() => relay.posts.length, { timeout: 20_000 }).toBeGreaterThanOrEqual(10);

      let running = true;
      let saved = 0;
      const workers = Array.from({ length: 8 }, async (_, worker) => {
        for (let n = 0; running && n < MOST_SAVES; n++) {
          if (await load.save(servers[(worker + n) % 2].origin)) saved++;
          else await sleep(20);
        }
      });
      const moreSaves = () =>
        expect.poll(() => saved, { timeout: 30_000 }).toBeGreaterThan(saved + 40);
      await moreSaves();
      await servers[0].stop('SIGKILL');
      await moreSaves();
      cluster.crashAndRestart();
      await moreSaves();
      running = false;
      await Promise.all(workers);

      expect(await load.audit(servers[1].origin)).toBeGreaterThan(120);
      await hearsAcross(servers[1], await serve(env));
      expect(relay.posts.map(({ title }) => title).sort()).toEqual(
        Array.from({ length: 10 }, (_, n) => `Note ${n}`),
      );
    } finally {
      await cleanUp();
      cluster.remove();
    }
  },
);
