import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { Failure, readReply } from '../../app/src/api/failure';
import { createLock } from '../../app/src/kv/lock';
import { saveOf, withMarks } from '../../app/src/state/sheetDraft';
import { TODAY, useWorld } from '../../server/test/support/world';
import { openTab, replyOf, storageOver } from './tab';

const world = useWorld();
const until = (check) => vi.waitFor(check, { interval: 2, timeout: 30_000 });
const opened = [];
afterEach(() => Promise.all(opened.splice(0).map((tab) => tab.signOut())));

/** A phone on a sound line, whose answers a test can hold back. A held answer arrives even if it was given up. */
function phoneOf(user) {
  const phone = {
    disk: new Map(),
    tabs: [],
    requests: [],
    fails: () => undefined,
    pollsFeed: true,
  };
  const lock = createLock();
  const holds = new Map();

  async function call(name, input) {
    phone.requests.push([name, input]);
    const failure = phone.fails(name, input);
    if (failure) throw failure;
    const hold = holds.get(name);
    holds.delete(name);
    if (name === 'pollChanges' && input.query.wait !== 0) {
      do await new Promise((resolve) => setTimeout(resolve, 5).unref());
      while (!phone.pollsFeed);
    }
    const reply = await replyOf(world, user.token, name, input);
    if (hold) await new Promise(hold);
    return readReply(reply);
  }

  return Object.assign(phone, {
    /** Resolves once the server has answered the next such request, with how to let the answer through. */
    hold: (name) => new Promise((resolve) => holds.set(name, resolve)),
    stored: () => [...phone.disk.values()].join(),
    batches: () =>
      phone.requests.flatMap(([name, input]) =>
        name === 'sendQueue' ? input.body.entries.length : [],
      ),
    async open() {
      const tell = (key) => {
        for (const other of phone.tabs) if (other !== tab) setImmediate(() => other.hear(key));
      };
      let tab = undefined;
      tab = await openTab({
        call,
        lock,
        storage: storageOver(phone.disk, undefined, tell),
        newId: randomUUID,
        now: () => world.now,
        after(_, run) {
          const timer = setTimeout(run, 5);
          return () => clearTimeout(timer);
        },
        inForeground: () => true,
        onBetterChance: () => () => {},
        onLeaving: () => () => {},
      });
      phone.tabs.push(tab);
      opened.push(tab);
      return tab;
    },
  });
}

async function setUp(role = 'teacher') {
  const school = await world.school();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  const other = await school.addClass('Youth', ['Zoe Okafor']);
  const user = await school.admit('Tom', role, role === 'teacher' ? { classIds: [klass.id] } : {});
  const assign = (members) =>
    school.secretary.updateClass({
      params: klass,
      body: { teacherMembershipIds: members.map(({ membership }) => membership.id) },
    });
  const phone = phoneOf(user);
  const tab = await phone.open();
  await until(() => expect(tab.register(klass.id)).toBeDefined());
  function markAna(date = TODAY, on = tab) {
    const view = on.view(klass.id, date);
    const draft = withMarks(undefined, { [klass.students[0]]: true }, view.revision);
    return on.outbox.add({
      classId: klass.id,
      className: 'Juniors',
      change: saveOf(draft, view, date),
    });
  }
  const shown = (date = TODAY, on = tab) => {
    const { status, rows } = on.view(klass.id, date);
    return [status, ...rows.filter(({ present }) => present).map(({ fullName }) => fullName)];
  };
  return { school, klass, other, user, phone, tab, assign, markAna, shown };
}

const offline = (name) => name === 'sendQueue' && new Failure('offline');

test('registers that were on their way to a coordinator are not kept once they are a teacher', async () => {
  const { school, klass, other, user, phone, tab, assign } = await setUp('coordinator');
  await assign([user]);
  const held = phone.hold('listRegisters');
  await other.mark(TODAY, other.students);
  const release = await held;
  await school.secretary.updateMembership({ params: user.membership, body: { role: 'teacher' } });
  await until(() => expect(tab.cache().standing).toContain('teacher'));
  const written = vi.spyOn(phone.disk, 'set');
  release();
  await until(() => expect(phone.stored()).toContain(`"classId":"${klass.id}"`));
  expect(tab.register(other.id)).toBeUndefined();
  expect(written.mock.calls.join() + phone.stored()).not.toContain(other.id);
});

test('a register that was read before a save and arrives after it does not drop that sheet', async () => {
  const { school, klass, phone, tab, markAna, shown } = await setUp();
  const held = phone.hold('listRegisters');
  await klass.enrol([(await school.addPerson('Cai')).id]);
  const release = await held;
  // From here the feed is silent, so that no later news can mend the sheet.
  phone.pollsFeed = false;
  await markAna();
  const states = new Set();
  const note = () => states.add(shown().join());
  const stops = [
    tab.mirrors.outbox.subscribe(note),
    tab.cache().client.getQueryCache().subscribe(note),
  ];
  release();
  await until(() => expect(tab.entries()).toEqual([]));
  await tab.checkClass(klass.id);
  stops.forEach((stop) => stop());
  expect([...states]).toEqual(['waiting,Ana', 'synced,Ana']);
});

test('a tab that does not send gets the register, and each entry is sent once', async () => {
  const { klass, phone, markAna, shown } = await setUp();
  const second = await phone.open();
  await second.checkClass(klass.id);
  phone.pollsFeed = false;
  await markAna();
  await until(() => expect(shown(TODAY, second)).toEqual(['synced', 'Ana']));
  expect(phone.batches()).toEqual([1]);
});

test('a lost class leaves the phone, and its roll waits by name until the class comes back', async () => {
  const { klass, user, phone, tab, assign, markAna, shown } = await setUp();
  phone.fails = offline;
  await markAna();
  await assign([]);
  phone.fails = () => undefined;
  await until(() => expect(tab.register(klass.id)).toBeUndefined());
  await expect(tab.checkClass(klass.id)).rejects.toThrow('forbidden');
  expect(tab.entries()).toMatchObject([
    {
      parked: { code: 'forbidden' },
      change: {
        roll: [
          { fullName: 'Ana', present: true },
          { fullName: 'Ben', present: false },
        ],
      },
    },
  ]);
  await assign([user]);
  await until(() => expect([tab.entries(), shown()]).toEqual([[], ['synced', 'Ana']]));
});

test('an old sheet is held while it is on screen, also after a save', async () => {
  const { klass, tab, markAna, shown } = await setUp();
  for (let day = 1; day <= 10; day++)
    await klass.mark(`2027-02-${String(day).padStart(2, '0')}`, [klass.students[1]]);
  await tab.checkClass(klass.id);
  expect(shown('2027-02-01')).toEqual(['unknown']);
  expect(tab.view(klass.id, TODAY).rows.map(({ absences }) => absences)).toEqual([10, 0]);
  tab.watch({ classId: klass.id, date: '2027-02-01' });
  await until(() => expect(shown('2027-02-01')).toEqual(['synced', 'Ben']));
  await markAna('2027-02-01');
  await tab.outbox.drain();
  expect(shown('2027-02-01')).toEqual(['synced', 'Ana', 'Ben']);
});

test('a backlog goes 200 to a request, and the mirror changes once for each', async () => {
  const { phone, tab, markAna } = await setUp();
  phone.fails = offline;
  for (let count = 0; count < 205; count++) await markAna();
  await tab.outbox.drain();
  const lengths = [];
  tab.mirrors.outbox.subscribe(
    (now, before) => now.entries !== before.entries && lengths.push(now.entries.length),
  );
  Object.assign(phone, { fails: () => undefined, requests: [] });
  expect(await tab.outbox.drain()).toBe(true);
  expect([phone.batches(), lengths]).toEqual([
    [200, 5],
    [5, 0],
  ]);
});

test('on a line that is too slow for a large request, a backlog gets through in small ones', async () => {
  const { phone, tab, markAna } = await setUp();
  phone.fails = offline;
  for (let count = 0; count < 30; count++) await markAna();
  phone.fails = (name, input) => {
    if (name !== 'sendQueue' || input.body.entries.length <= 3) return false;
    world.now += 15_000;
    return offline(name);
  };
  await until(() => expect(tab.entries()).toEqual([]));
});
