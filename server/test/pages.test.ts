import { LIMITS, routes } from '@sunday-school/core';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { privacyView } from '../src/features/privacy/view';
import { readSettings } from '../src/support/settings';
import { PASSWORD, pkce, requestOf } from './support/client';
import { useWorld } from './support/world';

const world = useWorld({ TRUST_PROXY: '127.0.0.1' });
const FAILED = 'Sign-in failed, try again';

const unescape = (text) => text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
const actionOf = (page) => unescape(/action="([^"]*)"/.exec(page)[1]);
const fieldsOf = (page) =>
  Object.fromEntries(
    [...page.matchAll(/<input[^>]*name="(\w+)"[^>]*value="([^"]*)"/g)].map(([, name, value]) => [
      name,
      unescape(value),
    ]),
  );

/** Gives the answer to a request that is made while a table cannot be reached. */
async function withoutTable(table, request) {
  const quiet = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => quiet.mockRestore());
  await sql`alter table ${sql.id(table)} rename to away`.execute(world.db);
  return request().finally(() =>
    sql`alter table away rename to ${sql.id(table)}`.execute(world.db),
  );
}

describe('a page that fails', () => {
  test.each(['users', 'authCodes'])(
    'keeps the sign-in form without its password, and the retry works (fault in %s)',
    async (table) => {
      const typed = { email: `${table}@example.org`, displayName: '<b>Ana', mode: 'signup' };
      const sent = { ...pkce().form, ...typed, lang: 'pt' };
      const submit = (fields) =>
        world.anyone.try('submitSignInPage', { body: { ...fields, password: PASSWORD } });
      const { status, headers, body } = await withoutTable(table, () => submit(sent));
      expect([status, headers['content-type']]).toEqual([500, 'text/html; charset=utf-8']);
      expect(body).toContain('Falha ao entrar, tente novamente');
      expect(body).not.toContain('<b>');
      expect(fieldsOf(body)).toEqual({ ...sent, password: '' });
      expect((await submit(fieldsOf(body))).status).toBe(303);
    },
  );

  test('shows the sign-in form again after a body that is too large to read', async () => {
    const { form } = pkce();
    const action = actionOf(await world.anyone.showSignInPage({ query: form }));
    const request = requestOf('submitSignInPage', {
      body: { email: 'x'.repeat(LIMITS.bodyBytes) },
    });
    const { statusCode, body } = await world.app.inject({ ...request, url: request.url + action });
    expect(statusCode).toBe(413);
    expect(body).toContain(FAILED);
    expect(fieldsOf(body)).toMatchObject(form);
  });

  test('leads back to the app from a sign-in address that is broken', async () => {
    const { status, body } = await world.anyone.try('showSignInPage', { query: { state: 'x' } });
    expect(status).toBe(400);
    expect(body).toContain(FAILED);
    expect(body).toContain('href="/"');
    expect(body).not.toContain('<form');
  });

  test('offers a password link again', async () => {
    const { status, body } = await withoutTable('passwordLinks', () =>
      world.anyone.try('showPasswordPage', { query: { token: 'x' } }),
    );
    expect(status).toBe(500);
    expect(body).toContain('<a href="">Try again</a>');
  });

  test('asks for no password over plain HTTP', async () => {
    const { status, body } = await world.anyone.try(
      'showSignInPage',
      { query: pkce().form },
      { 'x-forwarded-for': '192.0.2.1', 'x-forwarded-proto': 'http' },
    );
    expect(status).toBe(403);
    expect(body).toContain('Use the https address');
    expect(body).not.toContain('<form');
  });

  const pages = Object.keys(routes).filter((name) => routes[name].produces === 'text/html');
  test.each(pages)('%s answers bad input with a page', async (name) => {
    const bad = { lang: 'x'.repeat(300), token: 'x'.repeat(300) };
    const input = routes[name].body ? { body: bad } : { query: bad };
    const { status, headers } = await world.anyone.try(name, input);
    expect([status, headers['content-type']]).toEqual([400, 'text/html; charset=utf-8']);
  });
});

describe('the privacy page', () => {
  test('is linked from sign-in, and each language links to the other', async () => {
    const signIn = await world.anyone.showSignInPage({ query: { ...pkce().form, lang: 'pt' } });
    expect(signIn).toContain('href="../privacy?lang=pt"');
    const portuguese = await world.anyone.showPrivacyPage({}, { 'accept-language': 'pt-BR' });
    const english = await world.anyone.showPrivacyPage(
      { query: { lang: 'en' } },
      { 'accept-language': 'pt-BR' },
    );
    expect(portuguese).toMatch(/href="\?lang=en".*após 400 dias.*após 22 dias/s);
    expect(english).toMatch(/href="\?lang=pt".*after 400 days.*after 22 days/s);
    expect(english + portuguese).not.toMatch(/\{\{|privacy\.\w/);
  });

  test("follows the server's settings, and shows the operator's contact as text", () => {
    const plain = unescape(privacyView('en', readSettings({})));
    expect(plain).toMatch(/no push relay.*automatic backups.*ask your school's secretary/s);
    const set = privacyView(
      'en',
      readSettings({
        OPERATOR_CONTACT: 'Office <office@example.org>',
        PUSH_RELAY_URL: 'https://relay.example',
        DATABASE_URL: 'postgres://db.example/school',
      }),
    );
    expect(set).toMatch(/to a push relay.*up to its operator.*&#60;office@example.org&#62;/s);
    expect(set).not.toMatch(/no push relay|automatic backups|\.example\b/);
  });
});
