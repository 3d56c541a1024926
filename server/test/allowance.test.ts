import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, LIMITS, routes } from '@sunday-school/core';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { httpClient, signUpAt } from './support/client';
import { scratchDatabase } from './support/database';
import { furnishedSchool } from './support/everyRoute';
import { cleanUp, scratchFolder, serve } from './support/process';
import { foundSchool } from './support/school';
import { connectTo } from './support/stored';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld({ NEW_SCHOOLS: 'open' });
afterAll(cleanUp);
// One address may found only so many schools in a day.
beforeEach(async () => void (await world.db.deleteFrom('throttles').execute()));

const MOST = LIMITS.dailyBytesPerSchool;
const OVER = refusal(429, 'daily_limit');
const setUsed = (tries, db = world.db) =>
  db.updateTable('throttles').set({ tries }).where('bucket', 'like', 'bytes:%').execute();

const ADDS =
  /^(create(?!School)|addObservation|approveMembership|importPeople|update(Test|Observation))/;
const ROLLS_AND_REMOVALS =
  /^(\w+Sheet|addStudent|(delete(?!School)|erase|merge|void|cancel|reject|close|replace)\w+|(end|update)Membership|update(Person|Class))$/;
const writing = (pattern) =>
  Object.keys(routes).filter((name) => routes[name].method !== 'GET' && pattern.test(name));

test('a school that has used its day adds nothing more until the next, and others go on', async () => {
  const { callers, table } = await furnishedSchool(world);
  await setUsed(MOST);
  for (const name of writing(ADDS))
    expect(await callers.secretary.try(name, table[name][1]), name).toEqual(OVER);
  expect(await callers.student.try('submitTest', table.submitTest[1])).toEqual(OVER);
  expect(await callers.rejected.try('joinSchool', table.joinSchool[1])).toEqual(OVER);
  await callers.outsider.createPerson(table.createPerson[1]);
  world.now += DAY;
  await callers.secretary.createPerson(table.createPerson[1]);
});

test.each(writing(ROLLS_AND_REMOVALS))('%s is never refused', async (name) => {
  const { callers, table } = await furnishedSchool(world);
  await setUsed(MOST);
  expect((await callers.secretary.try(name, table[name][1])).status).toBe(200);
});

test('a repeat of what was stored is not refused', async () => {
  const { secretary } = await world.school();
  const body = { id: randomUUID(), fullName: 'Ana' };
  const stored = await secretary.createPerson({ body });
  await setUsed(MOST);
  expect(await secretary.createPerson({ body })).toEqual(stored);
});

test('an import counts as what it stores, in the preview as at the commit', async () => {
  const { secretary, addPerson } = await world.school();
  await addPerson('Ana');
  const body = `Name\n${Array.from({ length: 100 }, () => `Pupil ${randomUUID()}`).join('\n')}`;
  await setUsed(MOST - 3 * body.length);
  for (const commit of ['true', 'false'])
    expect(await secretary.try('importPeople', { body, query: { commit } })).toEqual(OVER);
  expect(await secretary.try('reviewImport', { body: { file: btoa(body) } })).toEqual(OVER);
});

test('a refused observation holds up no roll, and can be sent again the next day', async () => {
  const { secretary, addClass } = await world.school();
  const klass = await addClass('Juniors');
  const common = { classId: klass.id, date: TODAY };
  const newcomers = [{ personId: randomUUID(), fullName: 'Eva' }];
  const entries = [
    { ...common, kind: 'observation', saveId: 'note', text: 'Sang well' },
    { ...common, kind: 'sheet', saveId: 'roll', updatedAt: world.at(), visitors: 2, newcomers },
  ];
  const send = async () =>
    (await secretary.sendQueue({ body: { sentAt: world.at(), entries } })).results.map(
      ({ error }) => error?.code,
    );
  const notes = async () => (await secretary.listObservations({ params: klass })).items;
  await setUsed(MOST);
  expect([await send(), await notes()]).toEqual([['daily_limit', undefined], []]);
  expect(await klass.sheet(TODAY)).toMatchObject({
    session: { visitors: 2 },
    students: [{ fullName: 'Eva' }],
  });
  world.now += DAY;
  expect([await send(), await notes()]).toMatchObject([
    [undefined, undefined],
    [{ text: 'Sang well' }],
  ]);
});

test('a flood of rolls is taken slowly, and removals are not held up with it', async () => {
  const { secretary, addClass } = await world.school();
  const klass = await addClass('Juniors', ['Ana']);
  await setUsed(2 * MOST);
  await klass.save(TODAY, { visitors: 1 });
  const next = klass.save(TODAY, { visitors: 2 });
  await secretary.erasePerson({ params: { id: klass.students[0] } });
  await sleep(50);
  expect((await klass.sheet(TODAY)).session.visitors).toBe(1);
  world.now += HOUR;
  await next;
  expect((await klass.sheet(TODAY)).session.visitors).toBe(2);
});

test('parallel requests, to several processes where the database allows, share one allowance', async () => {
  const { url, drop } = await scratchDatabase();
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: url, NEW_SCHOOLS: 'open' };
  const servers = [await serve(env), ...(url ? [await serve(env)] : [])];
  onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())).then(drop));
  const { secretary, addClass } = await foundSchool((name) => signUpAt(servers[0].origin, name));
  const classId = (await addClass('Juniors')).id;
  const [room, connection] = [2_000_000, connectTo(env)];
  await setUsed(MOST - room, connection.db).finally(() => connection.close());
  const text = '語'.repeat(LIMITS.observationLength);
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => {
      const entries = Array.from({ length: 25 }, () => ({
        kind: 'observation',
        saveId: randomUUID(),
        classId,
        date: '2025-01-05',
        text,
      }));
      const sender = httpClient(servers[n % servers.length].origin, secretary.token);
      return sender.sendQueue({ body: { sentAt: new Date().toISOString(), entries } });
    }),
  );
  const taken = answers.flatMap(({ results }) => results).filter(({ error }) => !error);
  const bytes = taken.length * Buffer.byteLength(text);
  expect(bytes).toBeLessThanOrEqual(room);
  expect(bytes).toBeGreaterThan(0.9 * room);
});
