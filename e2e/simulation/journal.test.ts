import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { Failure } from '../../app/src/api/failure';
import { createLock } from '../../app/src/kv/lock';
import { ME } from '../../app/src/state/cache';
import { openCopy } from '../../app/src/state/copy';
import { EMPTY_OUTBOX } from '../../app/src/state/outbox';
import { rehome } from '../../app/src/state/outbox/rehome';
import { seeded } from '../../scripts/sample/random';
import { storageOver } from './tab';

/* The phone's own duties towards its journal, against a server that only notes what it is sent. */

const DAY = 86_400_000;
const DATE = '2026-03-01';
/** Nothing here waits for anything but promises. */
const settled = () => new Promise(setImmediate);
afterEach(() => vi.unstubAllGlobals());

const roll = (names, ids = names) =>
  names.map((fullName, at) => ({ personId: ids[at], fullName, present: true }));
const sheet = (rows = roll(['Ana']), classId = 'juniors') => ({
  classId,
  className: classId,
  change: {
    ...{ kind: 'sheet', date: DATE, baseRevision: 3, roll: rows },
    edits: { marks: Object.fromEntries(rows.map(({ personId }) => [personId, true])) },
  },
});

async function setUp() {
  const server = {
    epoch: '',
    log: [],
    classes: ['juniors', 'youth'],
    status: 'active',
    version: 1,
  };
  const phone = { disk: new Map(), now: 100 * DAY, serverNow: 100 * DAY, room: Infinity };
  const register = (classId) => ({
    classId,
    version: server.version,
    erased: server.erased,
    students: server.students ?? [],
    sheets: [],
  });
  function apply(entry) {
    const { saveId, classId, marks } = entry;
    if (!server.classes.includes(classId))
      return { saveId, error: { code: 'forbidden', message: '' } };
    if (!server.log.some((one) => one.saveId === saveId)) server.log.push(entry);
    const skipped = marks?.filter(({ personId }) => personId === server.unknown);
    return { saveId, receipt: `receipt of ${saveId}`, ...(skipped?.length && { skipped }) };
  }
  const answers = {
    health: () => ({ epoch: server.epoch }),
    getMe: () => ({
      user: {},
      epoch: server.epoch,
      membership: { role: 'teacher', status: server.status },
    }),
    sendQueue: ({ body }) => ({ results: body.entries.map(apply), registers: [] }),
    listRegisterVersions: () => ({ items: server.classes.map(register) }),
    listRegisters: ({ query }) => ({ items: query.classIds.split(',').map(register) }),
    listClasses: () => ({ items: [] }),
  };
  let life = 0;

  /** Kills the app and starts it. It stops dead after `steps` uses of its storage or its line. */
  async function start(steps = Infinity, tabs = 1) {
    const born = ++life;
    const step = async (effect) =>
      born === life && steps-- > 0 ? effect() : new Promise(() => {});
    const storage = storageOver(phone.disk, step);
    const parts = {
      account: 'user',
      storage: {
        ...storage,
        write: (key, text) =>
          phone.stored().length + key.length + text.length > phone.room
            ? Promise.reject(new Error('Full'))
            : storage.write(key, text),
      },
      lock: createLock(),
      call: (name, input) =>
        step(() => (phone.offline ? Promise.reject(new Failure('offline')) : answers[name](input))),
      forbiddenText: () => '',
      newId: randomUUID,
      now: () => phone.now,
      serverNow: () => phone.serverNow,
      after: () => () => {},
      onBetterChance: () => () => {},
      onLeaving: () => () => {},
    };
    for (let tab = 0; tab < tabs; tab++) {
      const mirrors = {
        outbox: createStore(() => EMPTY_OUTBOX),
        drafts: createStore(() => ({})),
        onNewCache() {},
      };
      void openCopy(parts, mirrors).then((copy) => {
        Object.assign(phone, copy, { mirrors });
        void copy
          .cache()
          .client.prefetchQuery({ queryKey: ME, queryFn: () => parts.call('getMe') });
        return copy.refreshClass('juniors');
      });
    }
    await settled();
  }

  Object.assign(phone, {
    start,
    stored: () => [...phone.disk].join(),
    records: () => [...phone.disk.keys()].filter((key) => key.startsWith('journal:')).length,
    entries: () => phone.mirrors.outbox.getState().entries,
    save: (entry = sheet()) => phone.outbox.add(entry).then(settled),
  });
  await start();
  const restore = () => Object.assign(server, { epoch: randomUUID(), log: [] });
  return { server, phone, restore, applied: () => server.log.map(({ saveId }) => saveId) };
}

const takeBack = (action, of = undefined) => ({
  ...{ classId: 'juniors', className: 'Juniors', receipt: action },
  change: { kind: 'redo', action, date: DATE, of },
});

test('the journal comes back in order and first, across kills, two tabs and further restores', async () => {
  for (let seed = 1; seed <= 40; seed++) {
    const random = seeded(seed);
    const upTo = (most) => random.pick([...Array(most).keys()]) + 1;
    const { phone, restore, applied } = await setUp();
    for (let count = 6; count > 0; count--)
      await (upTo(4) > 1 ? phone.save() : phone.outbox.record(takeBack('deleteSheet')));
    const keys = [...phone.disk.keys()].filter((key) => key.startsWith('journal:'));
    phone.offline = true;
    await phone.save();
    const made = [...keys.map((key) => JSON.parse(phone.disk.get(key))), ...phone.entries()];
    phone.offline = false;
    restore();
    for (let kills = 5; kills > 0; kills--) {
      await phone.start(upTo(70), upTo(2));
      if (upTo(3) === 1) restore();
    }
    await phone.start(Infinity, upTo(2));
    expect(applied(), `seed ${seed}`).toEqual(made.map(({ saveId }) => saveId));
    expect(phone.records(), `seed ${seed}`).toBe(7);
    expect(phone.stored()).not.toContain(':entry:');
  }
});

test('a replay is the first request with its receipt, and a draft loses its revisions', async () => {
  const { server, phone, restore } = await setUp();
  await phone.save();
  const [first] = server.log;
  const id = `sheet:juniors:${DATE}`;
  phone.drafts.set(id, { marks: { Ana: false }, typed: {}, baseRevision: 4, seen: { Ana: 2 } });
  await settled();
  const { epoch } = restore();
  await phone.start();
  await phone.save();
  expect(server.log).toEqual([
    { ...first, receipt: `receipt of ${first.saveId}` },
    expect.objectContaining({ epoch }),
  ]);
  expect(phone.mirrors.drafts.getState().drafts[id]).toEqual({
    marks: { Ana: false },
    typed: {},
    baseRevision: 0,
    epoch,
  });
});

test('a record goes after 30 days by both clocks, and not by either alone', async () => {
  const { phone } = await setUp();
  await phone.save();
  const left = [];
  for (const [own, server] of [
    [465, 101],
    [0, 101],
    [101, 465],
    [130, 130],
    [131, 131],
  ]) {
    await Object.assign(phone, { now: own * DAY, serverNow: server * DAY }).start();
    left.push(phone.records());
  }
  expect(left).toEqual([1, 1, 1, 1, 0]);
});

test('a class or a membership that is lost takes its records, unless a restore took it', async () => {
  const { server, phone, restore } = await setUp();
  await phone.save();
  await phone.save(sheet(roll(['Zoe']), 'youth'));
  server.classes = ['juniors'];
  await phone.start();
  expect([phone.records(), phone.stored().includes('Zoe')]).toEqual([1, false]);
  restore().classes = [];
  await phone.start();
  expect(phone.entries()).toMatchObject([{ ...sheet(), parked: { code: 'forbidden' } }]);
  server.classes = ['juniors'];
  await phone.start();
  expect([phone.records(), server.log.length]).toEqual([1, 1]);
  server.status = 'removed';
  await phone.start();
  expect(phone.stored()).not.toContain('Ana');
});

test("a mark of another phone's newcomer is sent by itself once that one is back", async () => {
  const { server, phone, restore } = await setUp();
  await phone.save(sheet(roll(['Ana', 'Nia'])));
  restore().unknown = 'Nia';
  await phone.start();
  expect(phone.entries()).toMatchObject([{ change: { roll: roll(['Nia']) } }]);
  Object.assign(server, { unknown: undefined, version: 2, students: roll(['Nia']) });
  await phone.start();
  expect(phone.entries()).toEqual([]);
  expect(server.log[1]).toMatchObject({
    receipt: server.log[0].receipt,
    marks: [{ personId: 'Nia' }],
  });
});

test('a sign-out by choice empties the journal, but not after a restore that it had not heard of', async () => {
  const { phone, restore } = await setUp();
  await phone.save();
  await phone.outbox.forgetJournal();
  expect(phone.records()).toBe(0);
  await phone.save();
  restore();
  await phone.outbox.forgetJournal();
  expect(phone.records()).toBe(1);
});

test("an erased newcomer's name and a deleted observation's text leave the phone", async () => {
  const { server, phone, restore } = await setUp();
  const entry = sheet(roll(['Nia Secret'], ['nia']));
  entry.change.newcomers = [{ personId: 'nia', fullName: 'Nia Secret', isNew: true }];
  await phone.save(entry);
  await phone.save({
    ...entry,
    change: { kind: 'observation', date: DATE, text: 'Secret', personId: null },
  });
  const of = server.log[1].saveId;
  await phone.save({
    ...entry,
    change: { kind: 'observationEdit', date: DATE, of, edits: { text: 'Secret too' } },
  });
  await phone.outbox.record(takeBack('deleteObservation', of));
  Object.assign(server, { version: 2, erased: ['nia'] });
  await phone.start();
  expect(phone.stored()).not.toContain('Secret');
  restore();
  await phone.start();
  expect(server.log).toMatchObject([{ marks: [{ personId: 'nia' }] }, { kind: 'redo' }]);
  expect(server.log[0].newcomers).toEqual([{ personId: 'nia' }]);
});

test('a full storage takes the oldest records, and never a save', async () => {
  const { server, phone } = await setUp();
  for (let count = 0; count < 20; count++) await phone.save();
  Object.assign(phone, { room: phone.stored().length, offline: true });
  await phone.save();
  await phone.save();
  expect(phone.stored()).not.toContain(server.log[0].saveId);
  expect(phone.stored()).toContain(server.log[19].saveId);
  while (
    await phone.save().then(
      () => true,
      () => false,
    )
  );
  expect(phone.records()).toBe(0);
  const waiting = phone.entries().length;
  await Object.assign(phone, { offline: false }).start();
  expect([server.log.length, phone.entries()]).toEqual([20 + waiting, []]);
});

test('its bound holds five weeks of 80 classes of 25, also in WebKit', async () => {
  vi.stubGlobal('navigator', { vendor: 'Apple Computer, Inc.' });
  const { server, phone } = await setUp();
  const names = Array(25).fill('Maria da Conceição Lima');
  server.classes = [randomUUID()];
  const entry = sheet(
    roll(
      names,
      names.map(() => randomUUID()),
    ),
    server.classes[0],
  );
  phone.stored = () => '';
  for (let count = 0; count < 500; count++) void phone.outbox.add(entry);
  await settled();
  expect(server.log).toHaveLength(500);
  expect(phone.records()).toBeGreaterThan(400);
  expect([...phone.disk].join().length).toBeLessThan(1_110_000);
});

test('matching by name takes no namesake, and makes no newcomer twice', () => {
  const entry = sheet(roll(['Ana', 'Ben', 'João', 'Nia'], ['ana', 'ben', 'joao', 'nia']));
  entry.change.newcomers = [{ personId: 'nia', fullName: 'Nia', isNew: true }];
  const students = roll(
    ['Ana', 'Ana', 'Ben', 'Ben', 'joao', 'Nia'],
    ['ana', '1', '2', '3', '4', '5'],
  );
  const { change, missing } = rehome(entry, students);
  expect(change.edits.marks).toEqual({ ana: true, ben: true, 4: true, 5: true });
  expect([change.newcomers, missing]).toEqual([undefined, roll(['Ben'], ['ben'])]);
});
