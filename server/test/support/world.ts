import { randomUUID } from 'node:crypto';
import { routes } from '@sunday-school/core';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { readLedger } from '../../src/db/ledger';
import { migrate } from '../../src/db/migrations';
import { openPostgres } from '../../src/db/postgres';
import { TABLE_ORDER } from '../../src/db/schema';
import { insertAll } from '../../src/db/sql';
import { openSqlite } from '../../src/db/sqlite';
import { startSession } from '../../src/features/auth/accounts';
import { afterRestore } from '../../src/features/restore/afterRestore';
import { createApp } from '../../src/http/app';
import { readSettings } from '../../src/support/settings';
import { clientOver } from './client';
import { scratchDatabase } from './database';
import { foundSchool } from './school';

/** Noon on a Sunday. */
export const START = Date.parse('2027-03-07T12:00:00Z');
export const TODAY = '2027-03-07';

/** The real server, without a socket, on an empty database or a given file, and a clock that tests set. */
export async function createWorld(env = {}, file = undefined) {
  const scratch = await scratchDatabase();
  const connection =
    scratch.url && !file ? openPostgres(scratch.url) : openSqlite(file ?? ':memory:');
  await migrate(connection);
  const world = { now: START, connection, db: connection.db, log: [] };
  const { app, jobs } = await createApp({
    settings: readSettings({ LOG_LEVEL: 'error', ...env }),
    connection,
    clock: () => world.now,
    logTo: { write: (line) => world.log.push(line) },
  });

  async function send(request, name) {
    const response = await app.inject(request);
    const isJson = response.headers['content-type']?.includes('json');
    const body = isJson ? response.json() : response.body;
    if (response.statusCode >= 500) console.error(world.log.at(-1));
    // Parsing drops unknown fields, so this also catches an answer that says more than its schema.
    if (response.statusCode === 200) expect(body).toEqual(routes[name].answer.parse(body));
    return { status: response.statusCode, body, headers: response.headers };
  }

  const clientFor = (token) => clientOver(send, token);

  /** The fake sign-in: an account and a session, without the page. */
  async function signUp(displayName) {
    const user = { id: randomUUID(), email: `${randomUUID()}@example.org`, displayName };
    const { key } = await world.db
      .insertInto('users')
      .values({ ...user, passwordHash: '', createdAt: world.now })
      .returning('key')
      .executeTakeFirstOrThrow();
    const newSession = () => startSession(world.db, key, world.now);
    return Object.assign(clientFor(await newSession()), { user, newSession });
  }

  async function backUp() {
    const rows = {};
    for (const table of TABLE_ORDER)
      rows[table] = await world.db.selectFrom(table).selectAll().execute();
    return rows;
  }

  const setBack = (backup) =>
    connection.transact(async (db) => {
      await db.deleteFrom('schools').execute();
      // The ledger comes last, and so loses what triggers note meanwhile.
      for (const table of TABLE_ORDER) {
        await db.deleteFrom(table).execute();
        await insertAll(db, table, backup[table]);
      }
    });

  async function restore(backup, { withLedger = true } = {}) {
    const ledgers = withLedger ? [await readLedger(world.db)] : [];
    await setBack(backup);
    return afterRestore(connection, ledgers, world.now);
  }

  return Object.assign(world, {
    backUp,
    setBack,
    restore,
    /** Gives a client a new sign-in, as after a restore. */
    signInAgain: async (client) => Object.assign(client, clientFor(await client.newSession())),
    app,
    jobs,
    signUp,
    clientFor,
    anyone: clientFor(),
    school: (details) => foundSchool(signUp, details),
    at: (offset = 0) => new Date(world.now + offset).toISOString(),
    async close() {
      await app.close();
      await connection.close();
      await scratch.drop();
    },
  });
}

/** One world for a test file. Each test makes its own school in it, and starts at the same time. */
export function useWorld(env) {
  let world;
  beforeAll(
    async () => void (world = await createWorld(typeof env === 'function' ? await env() : env)),
  );
  beforeEach(() => void (world.now = START));
  afterAll(() => world.close());
  return new Proxy(
    {},
    { get: (_, key) => world[key], set: (_, key, value) => Reflect.set(world, key, value) },
  );
}

export const refusal = (status, code) =>
  expect.objectContaining({ status, body: expect.objectContaining({ code }) });
