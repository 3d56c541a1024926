import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { routes } from '@sunday-school/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { hashPassword } from '../src/features/auth/passwords';
import { requestOf } from './support/client';
import { postgresUrl } from './support/database';
import { furnishedSchool } from './support/everyRoute';
import { cleanUp } from './support/process';
import { restorableSchool } from './support/restoring';
import { allRows } from './support/stored';
import { refusal, useWorld } from './support/world';

afterAll(cleanUp);

describe('a request that waits for its write while its sender loses their rights', () => {
  const world = useWorld();
  const writing = Object.keys(routes).filter(
    (name) => routes[name].method !== 'GET' && routes[name].who !== 'anyone',
  );
  let school;
  beforeAll(async () => void (school = await furnishedSchool(world)));

  async function newSecretary() {
    const sender = await world.signUp('Lena Late');
    const params = await sender.joinSchool(school.table.joinSchool[1]);
    const body = { role: 'secretary', newPerson: { fullName: 'Lena Late' } };
    await school.callers.secretary.approveMembership({ params, body });
    return Object.assign(sender, { membership: params });
  }

  /** A sender and an input with which the route comes as far as its write. */
  async function ready(name) {
    const input = school.table[name][1];
    if (/^(create|join)School$/.test(name)) return [await world.signUp('Lena Late'), input];
    if (name === 'deleteSchool') {
      const { id, secretary } = await world.school();
      return [secretary, { params: { id } }];
    }
    const sender = await newSecretary();
    if (name === 'changePassword') {
      const passwordHash = await hashPassword(input.body.currentPassword);
      await world.db
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', sender.user.id)
        .execute();
    }
    if (name !== 'reviewImport') return [sender, input];
    const { plan } = await sender.reviewImport(input);
    return [sender, { body: { ...input.body, commit: { id: crypto.randomUUID(), plan } } }];
  }

  /** Runs `event` just before the request's first transaction, and holds that nothing changes after. */
  async function overtaken(name, event) {
    const [sender, input] = await ready(name);
    const { connection } = world;
    const { transact } = connection;
    let before;
    connection.transact = async (work) => {
      connection.transact = transact;
      await event(sender);
      before = await allRows(world.db);
      return transact(work);
    };
    const answer = await sender.try(name, input);
    connection.transact = transact;
    expect(before, `${name} made no transaction: ${answer.body.code}`).toBeDefined();
    expect(await allRows(world.db)).toEqual(before);
    expect(Object.keys(answer.body)).toEqual(['code', 'message']);
    return answer;
  }

  test.each(writing)('%s is refused after a sign-out', async (name) => {
    expect(await overtaken(name, (sender) => sender.signOut())).toEqual(refusal(401, 'signed_out'));
  });

  const forMembers = writing.filter((name) => routes[name].who !== 'account');
  test.each([...forMembers, 'endMembership'])('%s is refused after a removal', async (name) => {
    // As another process would, since this one's writes to a school wait in line.
    const remove = ({ membership }) =>
      world.db
        .updateTable('memberships')
        .set({ status: 'removed' })
        .where('id', '=', membership.id)
        .execute();
    expect(await overtaken(name, remove)).toEqual(refusal(403, 'forbidden'));
  });

  test.runIf(postgresUrl)(
    'many that wait for one school leave connections for the others',
    async () => {
      const busy = await world.school();
      const { waiting } = await world.connection.transact(async (db) => {
        await db
          .selectFrom('schools')
          .select('key')
          .where('id', '=', busy.id)
          .forUpdate()
          .execute();
        const waiting = Array.from({ length: 15 }, () => busy.addPerson('Ana'));
        for (let n = 0; n < 5; n++) await school.callers.secretary.getMe();
        return { waiting };
      });
      expect(await Promise.all(waiting)).toHaveLength(15);
    },
  );
});

/** Sends a request's headers, and gives what sends its body once it is past the gate. */
async function begin(origin, sender, name, input) {
  const { method, url, headers, body } = requestOf(name, input);
  const outgoing = request(origin + url, {
    method,
    headers: { ...headers, authorization: `Bearer ${sender.token}`, expect: '100-continue' },
  });
  const answered = once(outgoing, 'response');
  await once(outgoing, 'continue');
  await sender.getMe();
  return async () => {
    outgoing.end(body);
    const [response] = await answered;
    return { status: response.statusCode, body: await json(response) };
  };
}

test('a slow body is judged by its sender as they stand when it has arrived', async () => {
  const { origin, school } = await restorableSchool();
  const { secretary } = school;
  const student = await school.admit('Sam', 'student');
  const events = [
    [403, 'forbidden', ({ membership }) => secretary.endMembership({ params: membership })],
    [
      403,
      'forbidden',
      ({ membership }) =>
        secretary.updateMembership({ params: membership, body: { role: 'teacher' } }),
    ],
    [401, 'signed_out', (sender) => sender.signOut()],
    [401, 'account_erased', (sender) => sender.requestDeletion()],
  ] as const;
  for (const [status, code, event] of events) {
    const sender = await school.admit('Lena Late', 'secretary');
    const promotion = { params: student.membership, body: { role: 'secretary' } };
    const begun = [
      await begin(origin, sender, 'updateMembership', promotion),
      await begin(origin, sender, 'importPeople', {
        body: 'Name\nSam',
        query: { commit: 'false' },
      }),
    ];
    await event(sender);
    for (const finish of begun) expect(await finish()).toEqual(refusal(status, code));
  }
  expect((await student.getMe()).membership.role).toBe('student');

  const klass = await school.addClass('Juniors');
  await klass.enrol([student.membership.personId]);
  const quiz = await secretary.createTest({
    body: {
      classId: klass.id,
      title: 'Quiz',
      opensAt: '2020-01-01T00:00:00Z',
      closesAt: '2090-01-01T00:00:00Z',
      questions: [{ kind: 'text', prompt: 'Why?', points: 1 }],
    },
  });
  await secretary.publishTest({ params: quiz });
  const submit = await begin(origin, student, 'submitTest', {
    params: quiz,
    body: { answers: [] },
  });
  const body = { personId: (await school.addPerson('Another Sam')).id };
  await secretary.updateMembership({ params: student.membership, body });
  expect(await submit()).toEqual(refusal(403, 'forbidden'));

  const teacher = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
  const save = await begin(origin, teacher, 'saveSheet', {
    params: { id: klass.id, date: '2025-01-05' },
    body: { updatedAt: new Date().toISOString(), visitors: 3 },
  });
  await secretary.updateMembership({ params: teacher.membership, body: { role: 'coordinator' } });
  expect((await save()).status).toBe(200);
});

test('a waiting poll tells nothing of what happens after a sign-out', async () => {
  const { school } = await restorableSchool();
  const listener = await school.admit('Cora', 'coordinator');
  const { cursor } = await listener.pollChanges();
  const poll = listener.try('pollChanges', { query: { cursor } });
  await listener.getMe();
  await listener.signOut();
  await school.addClass('Juniors');
  expect(await poll).toEqual(refusal(401, 'signed_out'));
});
