import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { databaseFile } from '../src/db/backupFolder';
import { openPostgres } from '../src/db/postgres';
import { openSqlite } from '../src/db/sqlite';
import { signUpAt } from './support/client';
import { scratchDatabase } from './support/database';
import { importsOf } from './support/importing';
import { cleanUp, scratchFolder, serve } from './support/process';
import { foundSchool } from './support/school';
import { tabbedWorkbook } from './support/workbook';
import { refusal } from './support/world';

let database, onlooker, newSchool, neighbour, juniors;

beforeAll(async () => {
  database = await scratchDatabase();
  const dataDir = scratchFolder();
  const { origin } = await serve({
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    NEW_SCHOOLS: 'open',
  });
  newSchool = async () => importsOf(await foundSchool((name) => signUpAt(origin, name)));
  neighbour = await newSchool();
  juniors = await neighbour.school.addClass('Juniors', ['Ana Souza']);
  onlooker = database.url
    ? openPostgres(database.url)
    : openSqlite(databaseFile({ dataDir }), { timeout: 0 });
});

afterAll(async () => {
  await onlooker.close();
  await cleanUp();
  await database.drop();
});

/** Whether the server is in the middle of a write. */
const isWriting = () =>
  onlooker.db
    .transaction()
    .execute(async (db) => database.url && sql`select 1 from schools for update nowait`.execute(db))
    .then(
      () => false,
      () => true,
    );

const csv = (rows, classesOf) =>
  [
    'Name;Phone;Class',
    ...Array.from(
      { length: rows },
      (_, n) =>
        `Ana ${String(n).replace(/\d/g, (digit) => 'bcdfghjklm'[digit])}a;555-01${n};${classesOf(n)}`,
    ),
  ].join('\n');

test('800 rows that share one cell of 32,767 characters are refused', async () => {
  const cells = { A1: 'Name' };
  for (let row = 2; row <= 801; row++) cells[`A${row}`] = { shared: 0 };
  const file = tabbedWorkbook({ People: cells }, { strings: ['a '.repeat(16_383) + 'a'] });
  expect(await (await newSchool()).send(file)).toEqual(refusal(413, 'file_long_cell'));
});

test('38 classes in each row are refused, in the preview as at the commit', async () => {
  const classes = Array.from({ length: 38 }, (_, n) => `C${n}`).join(' | ');
  const file = csv(20_000, () => classes);
  const { send, commit, people } = await newSchool();
  expect(await send(file)).toEqual(refusal(413, 'file_too_many_enrolments'));
  expect(await commit(file)).toEqual(refusal(413, 'file_too_many_enrolments'));
  expect(await people()).toEqual([]);
});

test('a backlog of over 2 MB in one request is refused', async () => {
  const body = { sentAt: new Date().toISOString(), entries: ['x'.repeat(2_000_001)] };
  expect(await neighbour.school.secretary.try('sendQueue', { body })).toEqual(
    refusal(413, 'too_large'),
  );
});

test('a workbook past the caps is refused, while another school saves and imports', async () => {
  // The reader makes a cell for each one that a link covers.
  const afterData = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>';
  const file = tabbedWorkbook({ People: { A1: 'Name' } }, { afterData });
  const { send } = await newSchool();
  let isOver = false;
  const answer = send(file).finally(() => (isOver = true));
  await juniors.mark('2026-01-04', juniors.students);
  const next = Promise.all(Array.from({ length: 10 }, () => send('Name\nEva Reis')));
  expect((await neighbour.commit('Name\nRui Lima')).body.committed).toBe(true);
  expect(isOver).toBe(false);
  expect(await answer).toEqual(refusal(413, 'file_too_demanding'));
  expect((await next).filter(({ status }) => status !== 200)).toEqual([
    refusal(429, 'files_waiting'),
  ]);
});

test('another school reads while 20,000 rows are being stored, and the export holds them all', async () => {
  const { commit, school } = await newSchool();
  let [isOver, readsDuringWrite] = [false, 0];
  let colleagues;
  const answer = commit(csv(20_000, (n) => `Class ${n % 800}`)).finally(() => (isOver = true));
  while (!isOver) {
    const wasWriting = await isWriting();
    // More than PostgreSQL's pool has connections.
    if (readsDuringWrite === 1)
      colleagues ??= Array.from({ length: 12 }, () => school.addPerson('Zoe Last'));
    await juniors.sheet('2026-01-04');
    if (wasWriting && (await isWriting())) readsDuringWrite++;
    await sleep(10);
  }
  expect((await answer).body.counts.new).toBe(20_000);
  expect(readsDuringWrite).toBeGreaterThan(3);

  await Promise.all(colleagues);
  const [, ...lines] = (await school.secretary.exportPeople()).trim().split('\r\n');
  expect(new Set(lines).size).toBe(20_013);
  const names = lines.map((line) => line.split('"')[1]);
  expect(names).toEqual(names.toSorted());
});
