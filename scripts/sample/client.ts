import { pathOf, type Answer, type Route, type Sent } from '@sunday-school/core';
import { Agent, request } from 'node:http';

const agent = new Agent({ keepAlive: true });

export type Caller = <R extends Route>(route: R, input?: Sent<R>) => Promise<Answer<R>>;

export function send(
  url: string,
  options: { method?: string; headers?: Record<string, string> },
  body?: string | Uint8Array,
): Promise<string> {
  return new Promise((resolve, reject) => {
    request(url, { ...options, agent }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk: string) => (text += chunk));
      response.on('end', () =>
        response.statusCode === 200 ? resolve(text) : reject(new Error(`${url}: ${text}`)),
      );
    })
      .on('error', reject)
      .end(body);
  });
}

/** Calls the API of a local server over plain `node:http`, which adds the least to a timing. */
export function callerFor(origin: string, token: string): Caller {
  return async (route, input) => {
    const { params, query, body } = (input ?? {}) as {
      params?: object;
      query?: Record<string, string>;
      body?: object;
    };
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': route.consumes ?? 'application/json',
    };
    const url = `${origin}/api${pathOf(route, params)}?${new URLSearchParams(query)}`;
    const text = await send(
      url,
      { method: route.method, headers },
      body instanceof Uint8Array ? body : body && JSON.stringify(body),
    );
    return route.produces ? text : JSON.parse(text);
  };
}
