import { DAY } from '@sunday-school/core';
import { afterAll, expect, test } from 'vitest';
import { TABLE_ORDER } from '../src/db/schema';
import { eraseSchool } from '../src/features/account/eraseSchool';
import { furnishedSchool } from './support/everyRoute';
import { cleanUp } from './support/process';
import { restorableSchool } from './support/restoring';
import { allRows, connectTo } from './support/stored';
import { refusal, useWorld } from './support/world';

const world = useWorld();
afterAll(cleanUp);

const OF_SCHOOLS = TABLE_ORDER.slice(TABLE_ORDER.indexOf('schools'), TABLE_ORDER.indexOf('ledger'));

/** Leaves a school as a kill does just after its erasure's first transaction. */
const eraseHalfWay = (connection, id) =>
  connection.transact(async (db) => {
    const school = await db
      .selectFrom('schools')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    await eraseSchool(db, school, Date.now());
  });

test('an erased school is shut at once, no job touches it, and its rows alone go', async () => {
  const kept = await furnishedSchool(world);
  await kept.callers.teacher.cancelAnnouncement(kept.table.cancelAnnouncement[1]);
  const others = await allRows(world.db, OF_SCHOOLS);
  const { callers, table } = await furnishedSchool(world);
  await callers.outsider.deleteSchool(table.deleteSchool[1]);
  await callers.student.requestDeletion({ body: { erasePerson: true } });
  const names = Array.from(
    { length: 450 },
    (_, n) => `Pupil ${crypto.randomUUID()},Class ${n % 12}`,
  );
  await callers.secretary.importPeople({
    body: `Name,Class\n${names.join('\n')}`,
    query: { commit: 'true' },
  });
  await eraseHalfWay(world.connection, (await callers.secretary.getMe()).school.id);

  expect(await callers.secretary.try('listPeople')).toEqual(refusal(403, 'forbidden'));
  expect((await callers.pending.getMe()).membership).toBeNull();
  expect((await callers.pending.try('joinSchool', table.joinSchool[1])).body.code).toBe(
    'unknown_code',
  );
  const halfWay = await allRows(world.db);
  world.now += 8 * DAY;
  for (const job of ['announcements', 'erasePeople']) await world.jobs.run(job);
  expect([await allRows(world.db), world.log]).toEqual([halfWay, []]);

  await world.jobs.run('eraseSchools');
  expect(await allRows(world.db, OF_SCHOOLS)).toEqual(others);
});

test('an erasure that a kill cut short is finished at the start, and by restoring a backup of it', async () => {
  const site = await restorableSchool();
  await site.school.addClass('Juniors', ['Ana']);
  async function withDatabase(work) {
    const connection = connectTo(site.env);
    return work(connection).finally(() => connection.close());
  }
  const left = () => withDatabase(({ db }) => allRows(db, OF_SCHOOLS));
  await site.stop('SIGKILL');
  await withDatabase((connection) => eraseHalfWay(connection, site.school.id));
  await site.backUp();
  expect((await left()).join()).toContain('Juniors');
  await site.start();
  await expect.poll(left, { timeout: 10_000 }).toEqual([]);

  await site.restore.call({ start() {} });
  expect(await left()).toEqual([]);
});
