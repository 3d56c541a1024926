import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { createLock } from '../../app/src/kv/lock';
import { createJournal } from '../../app/src/state/outbox/journal';
import { createQueue } from '../../app/src/state/outbox/queue';
import { createSender } from '../../app/src/state/outbox/sender';
import { storageOver } from '../../e2e/simulation/tab';
import { cleanUp, scratchFolder } from './support/process';
import { readFixture, RELEASES } from './support/releases';
import { presentIn } from './support/school';
import { createWorld } from './support/world';

afterAll(cleanUp);

test.each(RELEASES)('the database and the queue of %s open whole', async (release) => {
  const read = (name) => readFixture(release, name);
  const file = join(scratchFolder(), 'school.sqlite');
  writeFileSync(file, gunzipSync(read('school.sqlite.gz')));
  const world = await createWorld({}, file);
  for (const { name, token, input, answer } of JSON.parse(read('answers.json'))) {
    expect({ [name]: await world.clientFor(token)[name](input) }).toMatchObject({
      [name]: answer,
    });
  }

  const { account, token, classId: id, storage } = JSON.parse(read('phone.json'));
  const teacher = world.clientFor(token);
  const parts = {
    account,
    storage: storageOver(new Map(Object.entries(storage))),
    lock: createLock(),
    newId: randomUUID,
    now: () => world.now,
    call: (name, input) => teacher[name](input),
  };
  const queue = createQueue(parts, () => {});
  await createJournal(parts).requeue('a later epoch');
  const { entries } = await queue.load();
  const stored = Object.keys(storage).filter((key) => /^journal:|:entry:/.test(key));
  expect(entries).toHaveLength(stored.length);
  const parked = entries.filter((entry) => entry.parked).map(({ key }) => key);
  expect(parked).toEqual(stored.filter((key) => JSON.parse(storage[key]).parked));
  for (const key of parked) await queue.retry(key);
  const { sent, results } = await createSender(parts)((await queue.load()).entries);
  await queue.settle(sent, results);
  expect(await queue.load()).toEqual({ entries: [], unreadable: [] });
  const sheet = await teacher.getSheet({ params: { id, date: '2027-02-28' } });
  expect([presentIn(sheet), sheet.session]).toMatchObject([
    ['Ben', 'Eva'],
    { visitors: 1, bibles: 2, offeringCents: 300 },
  ]);
  expect((await teacher.listObservations({ params: { id } })).items.at(-1).text).toBe(
    'Written offline',
  );
  await world.close();
});
