import { randomUUID } from 'node:crypto';
import { HOUR } from '@sunday-school/core';
import { beforeEach, expect, test } from 'vitest';
import { mockRelay } from './support/relay';
import { refusal, useWorld } from './support/world';

const relay = await mockRelay();
const world = useWorld({ PUSH_RELAY_URL: relay.url, PUSH_RELAY_SECRET: 'secret' });

beforeEach(async () => {
  await world.db.updateTable('announcements').set({ relayDueAt: null }).execute();
  Object.assign(relay, { posts: [], status: 200 });
});

const titles = async (member) => (await member.listAnnouncements()).items.map(({ title }) => title);
const inbox = async (member) => (await member.getInbox({ query: { after: 0 } })).messages;

async function setUp() {
  const school = await world.school();
  const [a, b] = [await school.addClass('A'), await school.addClass('B')];
  async function withPhone(name, role, klass) {
    const member = await school.admit(name, role, { classIds: [klass.id] });
    member.device = await member.registerDevice({
      body: { token: randomUUID(), platform: 'android' },
    });
    return member;
  }
  const [ana, tom, ben] = [
    await withPhone('Ana', 'student', a),
    await withPhone('Tom', 'teacher', a),
    await withPhone('Ben', 'student', b),
  ];
  const send = (more, by = school.secretary) =>
    by.try('createAnnouncement', { body: { title: 'Picnic', body: 'At noon', ...more } });
  async function relayed() {
    await world.jobs.run('relay');
    return relay.posts
      .splice(0)
      .flatMap(({ tokens }) => tokens.map(({ token }) => token))
      .sort();
  }
  return { school, a, b, ana, tom, ben, send, relayed };
}

test("a class's announcement reaches its teachers and students, and nobody else", async () => {
  const { a, ana, tom, ben, send, relayed } = await setUp();
  const { cursor } = await ben.pollChanges();
  await send({ classId: a.id });
  expect([await titles(ana), await titles(tom), await titles(ben), await inbox(ben)]).toEqual([
    ['Picnic'],
    ['Picnic'],
    [],
    [],
  ]);
  expect((await ben.pollChanges({ query: { cursor, wait: 0 } })).changes).toEqual([]);
  expect(await relayed()).toEqual([ana.device.token, tom.device.token].sort());
  expect(await relayed()).toEqual([]);
  expect(await inbox(ana)).toMatchObject([{ title: 'Picnic', relayed: true }]);
});

test('a teacher writes to their own classes only, and is not told of their own message', async () => {
  const { a, b, tom, send } = await setUp();
  expect([(await send({}, tom)).status, (await send({ classId: b.id }, tom)).status]).toEqual([
    403, 403,
  ]);
  await send({ classId: a.id }, tom);
  expect([await titles(tom), await inbox(tom)]).toEqual([['Picnic'], []]);
});

test('a scheduled one is hidden until its time, when its audience is decided', async () => {
  const { school, a, ana, ben, send } = await setUp();
  const { body: kept } = await send({ classId: a.id, sendAt: world.at(HOUR) });
  const { body: cancelled } = await send({ title: 'Cancelled', sendAt: world.at(HOUR) });
  await school.secretary.cancelAnnouncement({ params: cancelled });
  await world.jobs.run('announcements');
  expect([await titles(ana), await titles(school.secretary)]).toEqual([[], []]);
  expect((await ana.try('listAnnouncements', { query: { scheduled: 'true' } })).status).toBe(403);
  await a.enrol([ben.membership.personId]);
  world.now += HOUR;
  await world.jobs.run('announcements');
  await world.jobs.run('announcements');
  expect([await titles(ana), await titles(ben)]).toEqual([['Picnic'], ['Picnic']]);
  expect(await school.secretary.try('cancelAnnouncement', { params: kept })).toEqual(
    refusal(409, 'already_sent'),
  );
});

test('the relay is tried again after longer and longer waits', async () => {
  const { send } = await setUp();
  relay.status = 503;
  await send();
  const tries = [];
  for (let second = 0; second <= 40; second++, world.now += 1000) {
    if (second === 10) relay.status = 200;
    await world.jobs.run('relay');
    for (const post of relay.posts.splice(0)) tries.push([second, post.authorization]);
  }
  expect(tries).toEqual([0, 2, 6, 14].map((second) => [second, 'Bearer secret']));
});

test('a token follows the signed-in user, and goes at sign-out, removal and opt-out', async () => {
  const { school, a, ana, tom, ben, send, relayed } = await setUp();
  await ben.registerDevice({ body: ana.device });
  await send({ classId: a.id });
  expect(await relayed()).toEqual([tom.device.token]);
  await ana.registerDevice({ body: { token: 'another', platform: 'ios' } });
  await ana.unregisterDevice();
  await ben.signOut();
  await school.secretary.endMembership({ params: tom.membership });
  await send();
  expect(await relayed()).toEqual([]);
});

test("the relay gets a long text whole, unless it would not fit a push service's payload", async () => {
  const { send } = await setUp();
  const relayedBody = async (body) => {
    await send({ body });
    await world.jobs.run('relay');
    return relay.posts.at(-1).body;
  };
  expect(await relayedBody('a'.repeat(2_000))).toBe('a'.repeat(2_000));
  expect(await relayedBody('🙏'.repeat(1_000))).toBe(`${'🙏'.repeat(740)}…`);
});
