import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY, toInstant } from '@sunday-school/core';
import Database from 'better-sqlite3';
import { afterEach, describe, expect, test } from 'vitest';
import { databaseFile, listBackups } from '../src/db/backupFolder';
import { ledgerFile } from '../src/db/ledgerFile';
import { httpClient } from './support/client';
import { administer, postgresUrl } from './support/database';
import { begin, cleanUp, command, scratchFolder, serve } from './support/process';
import { restorableSchool } from './support/restoring';
import { advisedRestore, failure, rateAt, runningSchool, soon } from './support/running';
import { refusal } from './support/world';

afterEach(cleanUp);

async function troublesAt({ origin }) {
  const { status, troubles = [] } = await httpClient(origin).health();
  expect(status).toBe('ok');
  return troubles;
}

function overwrite(file, position, text) {
  const handle = fs.openSync(file, 'r+');
  fs.writeSync(handle, text, position);
  fs.closeSync(handle);
}

/** Spoils one page that no everyday request reads. */
function damage(file) {
  const database = new Database(file);
  const page = database
    .prepare("select rootpage from sqlite_master where name = 'tests'")
    .pluck()
    .get();
  database.close();
  overwrite(file, (page - 1) * 4096, 'x'.repeat(4096));
}

/** A backup as release 0.1.0 wrote and named it. */
function plantOld({ backupDir }, day) {
  const date = toInstant(Date.now() + day * DAY).replaceAll(':', '');
  const file = join(backupDir, `daily-${date}.sqlite`);
  const packed = fs.readFileSync(join(import.meta.dirname, 'fixtures/0.1.0/school.sqlite.gz'));
  fs.writeFileSync(file, gunzipSync(packed));
  return file;
}

const unfinishedIn = (...folders) =>
  folders
    .flatMap((one) => fs.readdirSync(one))
    .filter((name) => /partial|restoring|unfinished/.test(name));

/** The command waits for the file that it `needs`, so the kill cannot come too late. */
async function killOnceWriting(args, env, folder, needs) {
  const lock = new Database(needs).exec('pragma locking_mode = exclusive; begin exclusive');
  const { stop } = begin(args, env);
  let watcher;
  await new Promise((resolve) => {
    watcher = fs.watch(folder, (_, name) => /partial|restoring-journal/.test(name) && resolve());
  });
  await stop('SIGKILL');
  watcher.close();
  lock.close();
}

describe.skipIf(postgresUrl)('the embedded database', () => {
  test('no leap of the clock deletes a backup or stops the next', async () => {
    const { env, server, clock, held, liveThrough } = await runningSchool();
    await server.stop();
    clock.set(365);
    const again = await serve(env);
    await liveThrough(365, 0, 1, -3650, 1, 2);
    await again.stop();
    expect(await held()).toEqual([0, 365, 0, 1, -3650, 1, 2].map((day) => `daily ${day}`));
  });

  test('backups go after 22 days, also one dated ahead, and not a copy of your own', async () => {
    const { place, held, liveThrough } = await runningSchool();
    const own = join(place.backupDir, 'my-own-copy.sqlite');
    fs.copyFileSync(plantOld(place, 365), own);
    await liveThrough(7, 14, 21);
    expect(await held()).toHaveLength(5);
    await liveThrough(22);
    await soon(held).toEqual(['daily 7', 'daily 14', 'daily 21', 'daily 22']);
    expect(fs.existsSync(own)).toBe(true);
  });

  test('a page that is damaged for a month is told, and the last sound backup stays', async () => {
    const { env, place, server, school, file, held, liveThrough } = await runningSchool();
    await liveThrough(1);
    await server.stop();
    damage(databaseFile(place));
    const damaged = await serve(env);
    await liveThrough(8, 15, 22, 29, 36);
    await soon(held).toEqual(['daily 1', 'missed 15', 'missed 22', 'missed 29', 'missed 36']);
    expect(await troublesAt(damaged)).toEqual(['backup', 'damage']);
    expect(damaged.output()).toContain('The database is damaged');
    expect(await command(['backup', file], env)).toEqual(
      failure('not written: the database is damaged'),
    );
    expect(fs.readdirSync(dirname(file))).toEqual([]);

    await damaged.stop();
    await command(['restore', (await listBackups(place))[0].file, '--force'], env);
    const cured = await serve(env);
    expect(await rateAt(cured, school.secretary)).toBe(0.5);
    await soon(held).not.toContain('daily 1');
    expect(await troublesAt(cured)).toEqual([]);
  });

  test('a damaged backup of release 0.1.0 does not stand in for a sound one', async () => {
    const { env, place, server, held } = await runningSchool();
    await server.stop();
    fs.rmSync((await listBackups(place))[0].file);
    const [, , ...later] = [-33, -32, -31, -9, -8, -7].map((day) => plantOld(place, day));
    [...later, databaseFile(place)].forEach(damage);
    await (await serve(env)).stop();
    expect(await held()).toEqual(['daily -32', 'daily -9', 'daily -8', 'daily -7', 'missed 0']);
  });

  test('a damaged database is not upgraded', async () => {
    const dataDir = scratchFolder();
    const place = { dataDir, backupDir: scratchFolder() };
    const sound = plantOld(place, -1);
    fs.copyFileSync(plantOld(place, 365), databaseFile(place));
    damage(databaseFile(place));
    const refused = await command([], { DATA_DIR: dataDir, BACKUP_DIR: place.backupDir });
    expect(refused).toEqual(failure('is damaged'));
    expect([advisedRestore(refused)[1], fs.readdirSync(place.backupDir).length]).toEqual([
      sound,
      2,
    ]);
  });

  test.runIf(process.platform === 'linux')(
    'a disk that is full for a month is told until it has room',
    async () => {
      const { place, server, school, clock, held, liveThrough } = await runningSchool();
      const limit = (bytes) =>
        execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
      const save = () => school.secretary.try('createPerson', { body: { fullName: 'Cleo' } });
      limit(40_000);
      expect(await save()).toEqual(refusal(507, 'disk_refused'));
      await liveThrough(7, 14, 21, 28, 35);
      expect(await troublesAt(server)).toEqual(expect.arrayContaining(['backup', 'disk']));
      expect(server.output()).toMatch(/"trouble":"disk","cause":"disk I\/O error"/);
      expect((await held())[0]).toBe('daily 0');
      await soon(() => unfinishedIn(place.backupDir)).toEqual([]);
      limit('unlimited');
      await clock.soon(() => troublesAt(server)).toEqual([]);
      expect([(await save()).status, (await held()).at(-1)]).toEqual([200, 'daily 35']);
    },
  );

  test.each([
    ['folder', (place) => fs.rmSync(place.dataDir, { recursive: true })],
    ['content', (place) => fs.truncateSync(databaseFile(place))],
  ])('without its %s the start stops, and both ways on that it names work', async (_, lose) => {
    const { env, place, server, school, liveThrough } = await runningSchool();
    await liveThrough(365, 1);
    await server.stop();
    lose(place);
    const refused = await command([], env);
    expect(refused).toEqual(failure('missing or empty[^]*To start afresh'));
    expect(advisedRestore(refused)[1]).toMatch(/-3\.sqlite$/);
    expect((await command(advisedRestore(refused), env)).code).toBe(0);
    const restored = await serve(env);
    expect(await rateAt(restored, school.secretary)).toBe(0.5);
    await restored.stop();
    lose(place);
    fs.renameSync(place.backupDir, join(scratchFolder(), 'away'));
    await expect(rateAt(await serve(env), school.secretary)).rejects.toThrow('401');
  });

  test('a killed backup or restore changes nothing, and the next start clears its copy', async () => {
    const { env, place, server, school, klass, file } = await runningSchool();
    await command(['backup', file], env);
    await klass.mark('2020-03-01', klass.students);
    await server.stop();
    const folders = [dirname(file), place.dataDir, place.backupDir];
    for (const [name, folder, needs] of [
      ['backup', folders[0], databaseFile(place)],
      ['restore', folders[1], ledgerFile(place)],
    ]) {
      await killOnceWriting([name, file, '--force'], env, folder, needs);
      expect(unfinishedIn(folder)).not.toEqual([]);
    }
    fs.writeFileSync(`${databaseFile(place)}.restoring.partial-journal`, '');
    fs.writeFileSync(`${plantOld(place, 365)}.partial`, '');
    expect(await rateAt(await serve(env), school.secretary)).toBe(1);
    await soon(() => unfinishedIn(...folders)).toEqual([]);
  });

  test('a restore keeps a database that cannot be opened, with its log', async () => {
    const { env, place, server, school, file } = await runningSchool();
    await command(['backup', file], env);
    await server.stop();
    const live = databaseFile(place);
    // As a kill leaves it, with the last save in the log alone.
    const database = new Database(live);
    database.exec("update people set phone = '555'");
    const log = fs.readFileSync(`${live}-wal`);
    database.close();
    fs.writeFileSync(`${live}-wal`, log);
    overwrite(live, 0, 'not a database at all');
    const { text } = await command(['restore', file, '--force'], env);
    const [, kept] = /replaced is at (.+)/.exec(text);
    expect(await rateAt(await serve(env), school.secretary)).toBe(0.5);
    fs.writeFileSync(
      kept,
      Buffer.concat([fs.readFileSync(live).subarray(0, 24), fs.readFileSync(kept).subarray(24)]),
    );
    const mended = new Database(kept);
    expect(mended.prepare('select distinct phone from people').pluck().all()).toEqual(['555']);
    mended.close();
  });

  test("a restore drops what a backup's unused space still holds", async () => {
    const { env, place, server, file } = await runningSchool();
    await server.stop();
    await command(['backup', file], env);
    new Database(file)
      .exec(
        "pragma secure_delete = off; create table gone as select zeroblob(1e6), 'Xanthippe', zeroblob(1e6); drop table gone",
      )
      .close();
    expect((await command(['restore', file, '--force'], env)).code).toBe(0);
    expect(
      [file, databaseFile(place)].map((one) => fs.readFileSync(one).includes('Xanthippe')),
    ).toEqual([true, false]);
  });
});

test('a ledger that cannot be written is told until it can', async () => {
  const site = await restorableSchool();
  const file = ledgerFile({ backupDir: site.env.BACKUP_DIR });
  const replaceCode = () => site.school.secretary.replaceJoinCode({ params: site.school });
  await replaceCode();
  fs.rmSync(file);
  fs.mkdirSync(file);
  await replaceCode();
  await soon(() => troublesAt(site)).toEqual(['ledger']);
  fs.rmdirSync(file);
  await soon(() => troublesAt(site)).toEqual([]);
});

test.runIf(postgresUrl)('a PostgreSQL that takes no writes is told until it does', async () => {
  const site = await restorableSchool();
  const name = new URL(site.env.DATABASE_URL).pathname.slice(1);
  async function setReadOnly(value) {
    await administer(`alter database ${name} set default_transaction_read_only = ${value}`);
    await administer(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
  }
  const save = () => site.school.secretary.try('createPerson', { body: { fullName: 'Cleo' } });
  await setReadOnly(true);
  await soon(save).toEqual(refusal(507, 'disk_refused'));
  expect(await troublesAt(site)).toContain('disk');
  await setReadOnly(false);
  await soon(() => troublesAt(site)).toEqual([]);
});
