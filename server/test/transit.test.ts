import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { freePort } from '../../scripts/postgres';
import { findProgram } from '../../scripts/programs';
import { certificate } from './support/certificate';
import { clientOver, pkce, throughSignInPage } from './support/client';
import { cleanUp, command, launch, scratchFolder, serve } from './support/process';
import { createWorld } from './support/world';

afterAll(cleanUp);

const nginx = findProgram('nginx');

/** Signs up over https with the web app's return address, trusting only this certificate. */
async function signUpOverTls(origin, { TLS_CERT }) {
  const anyone = clientOver(
    ({ url, body, ...options }) =>
      new Promise((resolve, reject) =>
        request(origin + url, { ...options, ca: readFileSync(TLS_CERT) }, async (response) => {
          const answer = await text(response);
          resolve({
            status: response.statusCode,
            headers: response.headers,
            body: answer.startsWith('{') ? JSON.parse(answer) : answer,
          });
        })
          .on('error', reject)
          .end(body),
      ),
  );
  await expect
    .poll(
      () =>
        anyone.try('health').then(
          ({ status }) => status,
          () => 0,
        ),
      { timeout: 10_000 },
    )
    .toBe(200);
  const { user } = await throughSignInPage(anyone, {
    mode: 'signup',
    email: 'ana@example.org',
    displayName: 'Ana',
    redirect_uri: `${origin}/signed-in`,
  });
  expect(user.email).toBe('ana@example.org');
  expect((await anyone.try('health')).headers['strict-transport-security']).toContain('max-age');
}

test('with a certificate it speaks https, and no plain HTTP', async () => {
  const files = certificate(scratchFolder());
  const { origin } = await serve({ DATA_DIR: scratchFolder(), ...files });
  await signUpOverTls(origin, files);
  await expect(fetch(`${origin.replace('https', 'http')}/api/health`)).rejects.toThrow();
});

test.runIf(nginx || process.env.CI)('it works behind nginx', async () => {
  const [files, folder, port] = [certificate(scratchFolder()), scratchFolder(), await freePort()];
  const { origin } = await serve({ DATA_DIR: scratchFolder(), TRUST_PROXY: '127.0.0.1' });
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${folder};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid ${folder}/pid; events {}
    http { access_log off; ${temporary.join(' ')}
      server { listen 127.0.0.1:${port} ssl; ssl_certificate ${files.TLS_CERT}; ssl_certificate_key ${files.TLS_KEY};
        location / { proxy_pass ${origin}; proxy_set_header Host $http_host;
          proxy_set_header X-Forwarded-For $remote_addr; proxy_set_header X-Forwarded-Proto $scheme; } } }`,
  );
  launch([nginx, '-e', 'stderr', '-c', join(folder, 'nginx.conf')], { stdio: 'inherit' });
  await signUpOverTls(`https://127.0.0.1:${port}`, files);
});

test('it will not serve plain HTTP beyond loopback', async () => {
  const { code, text: said } = await command([], { DATA_DIR: scratchFolder(), HOST: '0.0.0.0' });
  expect([code, said]).toEqual([1, expect.stringContaining('TLS_CERT')]);
});

// These requests are injected: no socket is opened, and the addresses are only labels.
test('forwarded addresses and schemes count only from a declared proxy', async () => {
  const [direct, proxied] = [await createWorld(), await createWorld({ TRUST_PROXY: '192.0.2.1' })];
  const ask = (world, remoteAddress, scheme, client = '198.51.100.7') =>
    world.app.inject({
      method: 'POST',
      url: '/api/auth/authorize',
      remoteAddress,
      headers: {
        'x-forwarded-for': client,
        'x-forwarded-proto': scheme,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: new URLSearchParams({
        ...pkce().form,
        email: 'nobody@example.org',
        password: 'wrong',
      }).toString(),
    });
  for (const { statusCode, body } of [
    await ask(proxied, '192.0.2.1', 'http'),
    await ask(proxied, '192.0.2.99', 'https', '127.0.0.1'),
  ]) {
    expect([statusCode, body]).toEqual([403, expect.stringContaining('Use the https address')]);
  }
  const afterAnotherGuessed = async (world, peer) => {
    for (let n = 0; n < 10; n++) await ask(world, peer, 'https', '198.51.100.1');
    return (await ask(world, peer, 'https', '198.51.100.2')).statusCode;
  };
  expect([
    await afterAnotherGuessed(proxied, '192.0.2.1'),
    await afterAnotherGuessed(direct, '127.0.0.1'),
  ]).toEqual([401, 429]);
  await Promise.all([direct.close(), proxied.close()]);
});

test('the web app is compressed, cached by content, and guarded by headers', async () => {
  const { origin } = await serve({ DATA_DIR: scratchFolder() });
  const get = (path) => fetch(origin + path, { headers: { 'accept-encoding': 'br' } });
  const page = await get('/classes/any');
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'x-content-type-options': 'nosniff',
    'cross-origin-opener-policy': 'same-origin',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
  const bundle = await get(/src="([^"]+\.js)"/.exec(await page.text())[1]);
  expect(Object.fromEntries(bundle.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  for (const path of ['/api/nothing', '/_expo/static/js/web/old.js', '/..%2fcli.js'])
    expect((await (await get(path)).json()).code).toBe('not_found');
});
