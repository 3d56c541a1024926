import { createHash, randomUUID } from 'node:crypto';
import { fold, pathOf, routes } from '@sunday-school/core';

export const PASSWORD = 'a long sample password';

export function requestOf(name, { params, query, body } = {}) {
  const route = routes[name];
  const search = new URLSearchParams(
    Object.entries(query ?? {}).filter(([, value]) => value !== undefined),
  );
  const encoders = {
    'application/json': JSON.stringify,
    'application/x-www-form-urlencoded': (form) => new URLSearchParams(form).toString(),
    'application/octet-stream': (bytes) => Buffer.from(bytes),
  };
  const type = route.consumes ?? 'application/json';
  return {
    method: route.method,
    url: `/api${pathOf(route, params)}${search.size ? `?${search}` : ''}`,
    headers: body === undefined ? {} : { 'content-type': type },
    body: body === undefined ? undefined : encoders[type](body),
  };
}

/**
 * A user of the API. `user.saveSheet({params, body})` gives the answer or throws;
 * `user.try('saveSheet', {params, body})` gives `{status, body, headers}`.
 */
export function clientOver(send, token) {
  const client = {
    token,
    async try(name, input, headers) {
      const request = requestOf(name, input);
      const authorization = token && { authorization: `Bearer ${token}` };
      return send(
        { ...request, headers: { ...request.headers, ...authorization, ...headers } },
        name,
      );
    },
  };
  for (const name of Object.keys(routes)) {
    client[name] = async (input, headers) => {
      const { status, body } = await client.try(name, input, headers);
      if (status !== 200) throw new Error(`${name} answered ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

export function httpClient(origin, token) {
  return clientOver(async ({ url, ...request }) => {
    const response = await fetch(origin + url, { ...request, redirect: 'manual' });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = await (isJson ? response.json() : response.text());
    return { status: response.status, body, headers: Object.fromEntries(response.headers) };
  }, token);
}

export function pkce() {
  const codeVerifier = randomUUID() + randomUUID();
  const code_challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  return {
    codeVerifier,
    form: { redirect_uri: 'sundayschool://signed-in', code_challenge, state: 'xyz' },
  };
}

/** Goes through the real sign-in page, and gives `{token, user}`. */
export async function throughSignInPage(anyone, fields) {
  const { codeVerifier, form } = pkce();
  const page = await anyone.try('submitSignInPage', {
    body: { ...form, password: PASSWORD, ...fields },
  });
  if (page.status !== 303) throw new Error(`The sign-in page answered ${page.status}`);
  const code = new URL(page.headers.location).searchParams.get('code');
  return anyone.signIn({ body: { code, codeVerifier } });
}

export async function signUpAt(origin, displayName) {
  const email = `${fold(displayName).split(' ')[0]}.${randomUUID().slice(0, 8)}@example.org`;
  const { token, user } = await throughSignInPage(httpClient(origin), {
    mode: 'signup',
    email,
    displayName,
  });
  return Object.assign(httpClient(origin, token), { user });
}

/** The same user with a new sign-in, as after a restore. */
export async function signInAt(origin, { user }, password = PASSWORD) {
  const fields = { mode: 'signin', email: user.email, password };
  const { token } = await throughSignInPage(httpClient(origin), fields);
  return Object.assign(httpClient(origin, token), { user });
}
