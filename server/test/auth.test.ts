import { DAY, MINUTE } from '@sunday-school/core';
import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { requireDeclaredCallers } from '../src/http/api';
import { PASSWORD, pkce, throughSignInPage } from './support/client';
import { refusal, useWorld } from './support/world';

const world = useWorld({ LOG_LEVEL: 'debug' });
let accounts = 0;

async function newAccount() {
  const email = `user${++accounts}@example.org`;
  const { token, user } = await throughSignInPage(world.anyone, {
    mode: 'signup',
    email,
    displayName: 'Ana Souza',
  });
  return Object.assign(world.clientFor(token), { email, user });
}

const submit = (fields, headers) =>
  world.anyone.try('submitSignInPage', { body: { ...pkce().form, ...fields } }, headers);

async function issueCode(email) {
  const { codeVerifier, form } = pkce();
  const { headers } = await submit({ ...form, email, password: PASSWORD });
  const answer = new URL(headers.location).searchParams;
  expect(answer.get('state')).toBe('xyz');
  return { code: answer.get('code'), codeVerifier };
}

describe('signing in', () => {
  test('gives a token for the account, whatever the case of the e-mail', async () => {
    const { email, user } = await newAccount();
    const again = await throughSignInPage(world.anyone, { email: ` ${email.toUpperCase()} ` });
    expect(again.user).toEqual(user);
    expect(await world.clientFor(again.token).getMe()).toEqual({
      user,
      epoch: '',
      membership: null,
      school: null,
    });
  });

  test('stores only hashes, and logs no token, name or e-mail', async () => {
    const ana = await newAccount();
    await ana.try('listPeople', { query: { q: 'Souza' } });
    const stored = await world.db
      .selectFrom('users')
      .innerJoin('sessions', 'userKey', 'key')
      .selectAll()
      .execute();
    expect(stored.at(-1).passwordHash).toMatch(/^\$argon2id\$/);
    for (const secret of [ana.token, PASSWORD])
      expect(JSON.stringify(stored)).not.toContain(secret);
    expect(world.log.join()).toContain('/api/people');
    for (const secret of [ana.token, ana.email, 'Souza'])
      expect(world.log.join()).not.toContain(secret);
  });

  test('a code works once, with its own verifier, for five minutes', async () => {
    const { email } = await newAccount();
    const signIn = (body) => world.anyone.try('signIn', { body });
    const used = await issueCode(email);
    expect((await signIn(used)).status).toBe(200);
    expect(await signIn(used)).toEqual(refusal(401, 'signed_out'));
    const guessed = await issueCode(email);
    expect((await signIn({ ...guessed, codeVerifier: used.codeVerifier })).status).toBe(401);
    expect((await signIn(guessed)).status).toBe(401);
    const late = await issueCode(email);
    world.now += 6 * MINUTE;
    expect((await signIn(late)).status).toBe(401);
  });

  test.each([
    'https://evil.example/signed-in',
    'http://localhost/signed-in/x',
    'sundayschool://other',
    'exp://127.0.0.1:8081/--/signed-in',
  ])('never redirects to %s', async (redirect_uri) => {
    const { email } = await newAccount();
    const page = await submit({ redirect_uri, email, password: PASSWORD });
    expect([page.status, page.headers.location]).toEqual([400, undefined]);
  });

  test('the redirect names this server, whatever the form says', async () => {
    const { email } = await newAccount();
    const state = 'a&iss=https://other.example';
    const { headers } = await submit(
      { email, password: PASSWORD, state, iss: 'https://other.example' },
      { host: 'Church.example:80', 'x-forwarded-host': 'other.example' },
    );
    const answer = new URL(headers.location).searchParams;
    expect([answer.getAll('iss'), answer.get('state')]).toEqual([['http://church.example'], state]);
  });

  test('the page keeps what was typed, as text, with each problem in the language asked for', async () => {
    const { status, body } = await submit({
      mode: 'signup',
      lang: 'pt',
      email: '"><b>',
      displayName: '<i>Ana',
      password: 'short',
    });
    expect(status).toBe(400);
    expect(body).toContain('Digite um endereço de e-mail');
    expect(body).toContain('Use pelo menos 8 caracteres');
    expect(body).toContain('value="&#60;i&#62;Ana"');
    expect(body).not.toMatch(/<[bi]>|short/);
  });

  test('a second tap on Create account signs the new user in, at once or later', async () => {
    const fields = { mode: 'signup', email: 'twice@example.org', displayName: 'Ana Souza' };
    const tap = (more) => throughSignInPage(world.anyone, { ...fields, ...more });
    const [first, second] = await Promise.all([tap(), tap()]);
    const later = await tap({ displayName: 'Other' });
    expect(first.user.displayName).toBe('Ana Souza');
    expect([second.user, later.user]).toEqual([first.user, first.user]);
  });

  test('Create account with another password is refused, and counts as a guess', async () => {
    const { email } = await newAccount();
    const signUp = (password) => submit({ mode: 'signup', email, displayName: 'Other', password });
    const tries = await Promise.all(Array.from({ length: 14 }, () => signUp('another password')));
    const refused = tries.filter(({ status }) => status === 409);
    expect(refused).toHaveLength(10);
    expect(refused[0].body).toContain('already has an account');
    expect((await signUp(PASSWORD)).status).toBe(429);
    expect((await submit({ email, password: PASSWORD })).status).toBe(429);
  });

  test('ten wrong passwords stop that browser for a while, and nobody else at the address', async () => {
    const [ana, other] = [await newAccount(), await newAccount()];
    const tries = await Promise.all(
      Array.from({ length: 14 }, () => submit({ email: ana.email, password: 'wrong' })),
    );
    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await submit({ email: ana.email, password: PASSWORD })).status).toBe(429);
    expect((await submit({ email: other.email, password: PASSWORD })).status).toBe(303);
    world.now += 16 * MINUTE;
    expect((await submit({ email: ana.email, password: PASSWORD })).status).toBe(303);
  });
});

describe('a session', () => {
  test('outlasts a summer break, but not years', async () => {
    const ana = await newAccount();
    for (const [days, status] of [
      [120, 200],
      [399, 200],
      [401, 401],
    ]) {
      world.now += days * DAY;
      expect((await ana.try('getMe')).status).toBe(status);
    }
  });

  test('ends at sign-out', async () => {
    const ana = await newAccount();
    await ana.signOut();
    expect(await ana.try('getMe')).toEqual(refusal(401, 'signed_out'));
  });
});

describe('a password link', () => {
  async function linked() {
    const school = await world.school();
    const ana = await school.admit('Ana Souza', 'teacher');
    const params = { id: ana.membership.id };
    const token = new URL(
      (await school.secretary.issuePasswordLink({ params })).url,
    ).searchParams.get('token');
    const use = async (password = PASSWORD) =>
      (await world.anyone.try('submitPasswordPage', { body: { token, password } })).status;
    return { school, ana, params, use };
  }

  test('sets the password once, and signs out the other devices', async () => {
    const { ana, use } = await linked();
    expect([await use('short'), await use(), await use()]).toEqual([400, 200, 404]);
    expect((await ana.try('getMe')).status).toBe(401);
    expect((await throughSignInPage(world.anyone, { email: ana.user.email })).user.id).toBe(
      ana.user.id,
    );
  });

  test('lasts a day', async () => {
    const { use } = await linked();
    world.now += DAY + 1;
    expect(await use()).toBe(404);
  });

  test('dies with the membership', async () => {
    const { school, params, use } = await linked();
    await school.secretary.endMembership({ params });
    expect(await use()).toBe(404);
  });
});

test('a route that does not say who may call it stops the start', () => {
  const app = Fastify();
  requireDeclaredCallers(app);
  expect(() => app.get('/open', async () => ({}))).toThrow('does not say who may call it');
});

test('the server says which levels of app it serves', async () => {
  expect(await world.anyone.health()).toEqual({
    status: 'ok',
    epoch: '',
    apiLevels: { oldest: 1, newest: 2 },
  });
});

test('the OpenAPI document describes the routes', async () => {
  const { paths, servers } = await world.anyone.getOpenApi();
  const save = paths['/api/classes/{id}/attendance/{date}'].put;
  expect(servers).toBeUndefined();
  expect(save.requestBody.content['application/json'].schema.required).toEqual(['updatedAt']);
  expect(save.security).toEqual([{ session: [] }]);
});
