import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import pg from 'pg';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../src/db/backupFolder';
import { moveMark } from '../src/db/whereabouts';
import { signInAt } from './support/client';
import { postgresUrl, scratchDatabase } from './support/database';
import { begin, cleanUp, command, scratchFolder, serve } from './support/process';
import { advisedRestore, failure, rateAt, runningSchool, soon } from './support/running';

afterEach(cleanUp);

const MOVE = ['move-to-postgres'];
const MOVED = failure('moved to PostgreSQL. Set DATABASE_URL');

async function emptyDatabase() {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  return url;
}

async function aboutToMove() {
  const site = await runningSchool();
  return {
    ...site,
    there: { ...site.env, PORT: site.server.port, DATABASE_URL: await emptyDatabase() },
  };
}

describe.runIf(postgresUrl)('a move to PostgreSQL', () => {
  test('takes all, closes the old side, and can be gone back on', async () => {
    const { env, there, server, school, klass } = await aboutToMove();
    const rita = await school.admit('Rita', 'secretary');
    expect(await command(MOVE, there)).toEqual(failure('server is running'));
    await server.stop();
    expect((await command(MOVE, there)).code).toBe(0);
    expect(await command(MOVE, there)).toEqual(MOVED);
    const moved = await serve(there);
    await school.admit('Newcomer', 'student', { classIds: [klass.id] });
    await klass.mark('2020-03-08', klass.students);
    await school.secretary.endMembership({ params: rita.membership });
    expect(await rateAt(moved, school.secretary)).toBe(0.75);
    await moved.stop();

    const refused = await command([], env);
    expect(refused).toEqual(MOVED);
    expect(await command(['password-link', rita.user.email], env)).toEqual(MOVED);
    expect(await command([], { ...env, DATABASE_URL: await emptyDatabase() })).toEqual(
      failure('is empty'),
    );
    expect((await command(advisedRestore(refused), env)).code).toBe(0);
    const back = await serve(env);
    expect(await rateAt(back, school.secretary)).toBe(0.5);
    expect((await (await signInAt(back.origin, rita)).getMe()).membership.status).toBe('removed');
    await back.stop();
    expect(await command(MOVE, there)).toEqual(failure('holds data already'));
    expect(await command([], there)).toEqual(failure('earlier copy'));
  });

  test('leaves no copy after 22 days, also where release 0.1.0 made it', async () => {
    const { env, place, there, server, file, held, clock, liveThrough } = await aboutToMove();
    await server.stop();
    await command(['backup', file], env);
    await command(MOVE, there);
    rmSync(moveMark(place, 'moved'));
    copyFileSync(file, databaseFile(place));
    await serve(there);
    await soon(() => readdirSync(place.dataDir)).toEqual(['moved-to-postgres']);
    await liveThrough(7, 14, 21);
    expect(await held()).toContain('move 0');
    clock.set(22);
    await clock.soon(held).toEqual([]);
    expect(await command([], env)).toEqual(MOVED);
    rmSync(place.dataDir, { recursive: true });
    expect(await command([], env)).toEqual(failure('DATABASE_URL'));
  });

  test('that is killed leaves the old side, and can be run again', async () => {
    const { env, there, server, school } = await aboutToMove();
    await server.stop();
    await (await serve({ DATA_DIR: scratchFolder(), DATABASE_URL: there.DATABASE_URL })).stop();
    const blocker = new pg.Client(there.DATABASE_URL);
    await blocker.connect();
    await blocker.query('begin; lock table marks in share mode');
    const { stop } = begin(MOVE, there);
    const waiting =
      "select 1 from pg_locks where relation = 'marks'::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))";
    await soon(async () => (await blocker.query(waiting)).rowCount).toBe(1);
    await stop('SIGKILL');
    await blocker.end();

    expect(await command([], there)).toEqual(failure('did not finish'));
    const old = await serve(env);
    expect(await rateAt(old, school.secretary)).toBe(0.5);
    await old.stop();
    expect((await command(MOVE, there)).code).toBe(0);
    expect(await rateAt(await serve(there), school.secretary)).toBe(0.5);
  });
});
