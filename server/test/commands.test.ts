import { readFileSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { appliedMigrations, migrate, MIGRATIONS } from '../src/db/migrations';
import { databaseFile } from '../src/db/backupFolder';
import { openPostgres } from '../src/db/postgres';
import { openSqlite } from '../src/db/sqlite';
import { postgresUrl, scratchDatabase } from './support/database';
import { cleanUp, command, scratchFolder, serve } from './support/process';
import { failure, rateAt, runningSchool } from './support/running';

afterAll(cleanUp);

describe.skipIf(postgresUrl)('the command', () => {
  test('lists its commands and settings', async () => {
    expect(await command(['--help'])).toEqual({
      code: 0,
      text: expect.stringMatching(/restore FILE[^]*DATABASE_URL/),
    });
  });

  test.each([
    [[], { PORT: 'eighty' }, 'PORT: must be a whole number'],
    [[], { DATABASE_URL: 'mysql://x' }, 'DATABASE_URL: must start with'],
    [[], { TLS_CERT: 'cert.pem' }, 'must be set together'],
    [[], { TRUST_PROXY: 'true' }, 'TRUST_PROXY: must list addresses'],
    [[], { PUSH_RELAY_URL: 'http://relay.example.org' }, 'PUSH_RELAY_URL: must be an https'],
    [['frobnicate'], {}, 'no command'],
    [['--frobnicate'], {}, 'Unknown option'],
    [['backup'], {}, 'Usage'],
    [['backup', 'x'], {}, 'no database'],
  ])('%j with %j stops with the cause', async (args, env, cause) => {
    expect(await command(args, { DATA_DIR: scratchFolder(), ...env })).toEqual(failure(cause));
  });

  test('says when its port is taken', async () => {
    const { port } = await serve({ DATA_DIR: scratchFolder() });
    expect(await command([], { DATA_DIR: scratchFolder(), PORT: port })).toEqual(
      failure(`${port} is taken`),
    );
  });
});

describe.skipIf(postgresUrl)('backups', () => {
  test('neither backup nor restore overwrites unasked', async () => {
    const { env, server, school, klass, file } = await runningSchool();
    expect((await command(['backup', file], env)).code).toBe(0);
    expect(await command(['backup', file], env)).toEqual(failure('--force'));
    await klass.mark('2020-03-01', klass.students);
    expect(await command(['restore', file], env)).toEqual(failure('--force'));
    expect(await command(['restore', file, '--force'], env)).toEqual(failure('server is running'));
    await server.stop('SIGKILL');
    const [, kept] = /replaced is at (.+)/.exec(
      (await command(['restore', file, '--force'], env)).text,
    );
    expect(await rateAt(await serve(env), school.secretary)).toBe(0.5);
    const elsewhere = { DATA_DIR: scratchFolder() };
    await command(['restore', kept], elsewhere);
    expect(await rateAt(await serve(elsewhere), school.secretary)).toBe(1);
  });

  test.each([
    ['text', () => 'not a database'],
    ['nothing', () => ''],
    ['half a database', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ])('a file that holds %s is not restored', async (_, spoil) => {
    const { env, server, school, file } = await runningSchool();
    await command(['backup', file], env);
    await server.stop();
    writeFileSync(file, spoil(readFileSync(file)));
    expect(await command(['restore', file, '--force'], env)).toEqual(failure('was not restored'));
    expect(await rateAt(await serve(env), school.secretary)).toBe(0.5);
  });

  test('a restore does not bring back what was erased since', async () => {
    const { env, server, school, klass, file } = await runningSchool();
    const leaver = await school.admit('Leaver', 'teacher');
    await school.secretary.updatePerson({
      params: { id: klass.students[1] },
      body: { fullName: 'Xanthippe' },
    });
    await command(['backup', file], env);
    await leaver.requestDeletion();
    await school.secretary.erasePerson({ params: { id: klass.students[1] } });
    await server.stop();
    const traces = (path) =>
      [leaver.user.email, 'Xanthippe'].filter((trace) => readFileSync(path).includes(trace));
    const live = databaseFile({ dataDir: env.DATA_DIR });
    expect([traces(file).length, traces(live)]).toEqual([2, []]);
    for (let again = 0; again < 2; again++) {
      expect((await command(['restore', file, '--force'], env)).code).toBe(0);
      expect(traces(live)).toEqual([]);
    }
    expect(await rateAt(await serve(env), school.secretary)).toBe(0.5);
  });
});

describe('migrations', () => {
  test('run after a backup, wholly or not at all, and a newer database is refused', async () => {
    const database = await scratchDatabase();
    const env = { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
    const connection = database.url
      ? openPostgres(database.url)
      : openSqlite(databaseFile({ dataDir: env.DATA_DIR }));
    const heldAtBackup = [];
    const beforeUpgrade = async () => heldAtBackup.push(await appliedMigrations(connection));
    const withNext = (...statements) =>
      migrate(connection, beforeUpgrade, { ...MIGRATIONS, '999-next': () => statements });
    await migrate(connection, beforeUpgrade);
    await expect(withNext('create table later (a text)', 'nonsense')).rejects.toThrow();
    await expect(sql`select * from later`.execute(connection.db)).rejects.toThrow();
    await withNext('create table later (a text)');
    expect(heldAtBackup).toEqual([Object.keys(MIGRATIONS), Object.keys(MIGRATIONS)]);
    await connection.close();
    expect(await command([], env)).toEqual(failure('written by a newer release'));
    await database.drop();
  });
});
