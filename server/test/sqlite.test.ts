import { statSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openSqlite } from '../src/db/sqlite';
import { cleanUp, scratchFolder } from './support/process';

let file, connection;

beforeEach(async () => {
  connection = openSqlite((file = join(scratchFolder(), 'notes.sqlite')));
  await sql`create table notes (text text)`.execute(connection.db);
});
afterEach(() => connection.close().then(cleanUp));

const add = (db, text) => db.insertInto('notes').values({ text }).execute();
const notes = async () =>
  (await connection.db.selectFrom('notes').selectAll().execute()).map(({ text }) => text);

test('a read passes an open write and sees none of it, and another write waits', async () => {
  let outside;
  const failing = connection.transact(async (db) => {
    await add(db, 'taken back');
    outside = add(connection.db, 'kept');
    throw await notes();
  });
  await expect(failing).rejects.toEqual([]);
  await outside;
  expect(await notes()).toEqual(['kept']);
});

test('writes that share a commit fail by themselves, the first too', async () => {
  const results = await Promise.allSettled(
    ['bad', 'a', 'bad', 'b'].map((text) =>
      connection.transact(async (db) => {
        await add(db, text);
        if (text === 'bad') throw new Error(text);
      }),
    ),
  );
  expect(results.map(({ status }) => status === 'fulfilled')).toEqual([false, true, false, true]);
  expect(await notes()).toEqual(['a', 'b']);
});

test('a run of queries lets other work in', async () => {
  let hasRun = false;
  setTimeout(() => (hasRun = true));
  for (let n = 0; n < 100_000 && !hasRun; n++) await notes();
  expect(hasRun).toBe(true);
});

test('the log is emptied once a reader has left, and writes go on meanwhile', async () => {
  await connection.transact((db) => add(db, 'a').then(notes));
  const reader = new Database(file, { readonly: true }).exec('begin; select * from notes');
  const forgetting = connection.forgetDeleted();
  await connection.transact((db) => add(db, 'b'));
  expect(statSync(`${file}-wal`).size).toBeGreaterThan(0);
  reader.close();
  await forgetting;
  expect(statSync(`${file}-wal`).size).toBe(0);
});
