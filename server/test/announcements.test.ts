import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@sunday-school/core';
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

const scheduled = async (member) =>
  (await member.listAnnouncements({ query: { scheduled: 'true' } })).items;

test.each([
  ['is removed', (by, params) => by.endMembership({ params })],
  ['is made a student', (by, params) => by.updateMembership({ params, body: { role: 'student' } })],
  [
    'is taken off the class',
    (by, _, { id }) => by.updateClass({ params: { id }, body: { teacherMembershipIds: [] } }),
  ],
  ['deletes their data', (_, __, ___, tom) => tom.requestDeletion()],
])('a scheduled one is dropped when its teacher %s', async (_, change) => {
  const { school, a, ana, tom, send } = await setUp();
  await send({ classId: a.id, sendAt: world.at(HOUR) }, tom);
  await send({ title: 'Kept', classId: a.id, sendAt: world.at(HOUR) });
  await change(school.secretary, tom.membership, a, tom);
  expect(await scheduled(school.secretary)).toMatchObject([{ title: 'Kept' }]);
  world.now += HOUR;
  await world.jobs.run('announcements');
  expect([await titles(ana), await titles(school.secretary)]).toEqual([['Kept'], ['Kept']]);
});

test("a coordinator who is made a teacher keeps only their own class's scheduled ones", async () => {
  const { school, a, b, send } = await setUp();
  const cora = await school.admit('Cora', 'coordinator');
  const params = cora.membership;
  await school.secretary.updateClass({ params: a, body: { teacherMembershipIds: [params.id] } });
  for (const classId of [a.id, b.id, undefined])
    await send({ classId, sendAt: world.at(HOUR) }, cora);
  for (const role of ['teacher', 'coordinator'])
    await school.secretary.updateMembership({ params, body: { role } });
  expect(await scheduled(school.secretary)).toMatchObject([{ className: 'A' }]);
});

test("a teacher cancels their own, and a coordinator anybody's", async () => {
  const { school, a, tom, send } = await setUp();
  const later = { classId: a.id, sendAt: world.at(HOUR) };
  const [theirs, own] = [(await send(later)).body, (await send(later, tom)).body];
  expect(await scheduled(tom)).toMatchObject([{ mayCancel: true }, { mayCancel: false }]);
  expect(await tom.try('cancelAnnouncement', { params: theirs })).toEqual(
    refusal(403, 'not_your_announcement'),
  );
  await tom.cancelAnnouncement({ params: own });
  expect(await scheduled(tom)).toMatchObject([{ id: theirs.id }]);
  await (await school.admit('Cora', 'coordinator')).cancelAnnouncement({ params: theirs });
  expect(await scheduled(tom)).toEqual([]);
});

test("who joins later reads the school's, and their class's since their enrolment, unnotified", async () => {
  const school = await world.school({ timeZone: 'Pacific/Auckland' });
  const a = await school.addClass('A', ['Ana'], { since: '2027-03-09', until: '2027-03-09' });
  const b = await school.addClass('B');
  const send = async (title, at, classId) => {
    world.now = Date.parse(`2027-03-${at}:00+13:00`);
    await school.secretary.createAnnouncement({ body: { title, body: 'Hello', classId } });
  };
  await send('School', '08T09:00');
  await send('Before', '08T23:59', a.id);
  await send('First', '09T00:00', a.id);
  await send('Other class', '09T09:00', b.id);
  await send('Last', '09T23:59', a.id);
  await send('After', '10T00:00', a.id);
  world.now += DAY;
  const ana = await school.admit('Ana', 'student', { personId: a.students[0] });
  const tom = await school.admit('Tom', 'teacher', { classIds: [b.id] });
  expect([await titles(ana), await titles(tom), await inbox(ana), await inbox(tom)]).toEqual([
    ['Last', 'First', 'School'],
    ['Other class', 'School'],
    [],
    [],
  ]);
});

test('a corrected retry replaces a scheduled one, and is told what a sent one said and to whom', async () => {
  const { school, a, b, ana, ben, send } = await setUp();
  const id = randomUUID();
  await send({ id, classId: a.id, sendAt: world.at(HOUR) });
  const put = { id, title: 'Choir', classId: b.id };
  await send({ ...put, sendAt: world.at(2 * HOUR) });
  world.now += HOUR;
  await world.jobs.run('announcements');
  expect(await scheduled(school.secretary)).toMatchObject([{ ...put, sendAt: world.at(HOUR) }]);
  for (let again = 0; again < 2; again++) expect((await send(put)).body.sent).toBe(true);
  expect(await send({ id, title: 'Third', classId: a.id })).toMatchObject({
    status: 409,
    body: { code: 'stored_differently', stored: { title: 'Choir', className: 'B', sent: true } },
  });
  expect([await titles(ana), await inbox(ben)]).toMatchObject([[], [{ title: 'Choir' }]]);
});

test('cancelling twice is done, and a late copy of the request revives nothing', async () => {
  const { school, send } = await setUp();
  const request = { id: randomUUID(), sendAt: world.at(HOUR) };
  const { body: params } = await send(request);
  for (let again = 0; again < 2; again++) await school.secretary.cancelAnnouncement({ params });
  expect(await send(request)).toEqual(refusal(409, 'deleted_meanwhile'));
  expect(await scheduled(school.secretary)).toEqual([]);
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
