import {
  pathOf,
  routes,
  type Answer,
  type Route,
  type RouteName,
  type Routes,
  type Sent,
} from '@sunday-school/core';
import axios from 'axios';
import { SERVER_URL } from '../constants/server';
import { currentLanguage } from '../i18n';
import { Failure, readReply } from './failure';

export type Input<Name extends RouteName> = Sent<Routes[Name]>;
export type Output<Name extends RouteName> = Answer<Routes[Name]>;

const SILENCE_MS = 15_000;
const FILE_UPLOAD_MS = 120_000;

/** What `state` hands this module, so that it imports no store. */
export interface Wiring {
  token(): string | undefined;
  /** The server refused this token. */
  onSignedOut(token: string): void;
  /** Whether the latest request reached the server. */
  onContact(reached: boolean, serverTime?: number): void;
}

let wiring: Wiring = {
  token: () => undefined,
  onSignedOut: () => undefined,
  onContact: () => undefined,
};

export function wire(given: Partial<Wiring>): void {
  wiring = { ...wiring, ...given };
}

export const API_ROOT = `${SERVER_URL}/api`;

const http = axios.create({ baseURL: API_ROOT, timeout: SILENCE_MS, validateStatus: null });

export interface CallOptions {
  signal?: AbortSignal;
  /** In place of the signed-in user's. */
  token?: string;
}

/** Calls a route of the contract. It throws only a `Failure`. */
export async function call<Name extends RouteName>(
  name: Name,
  input?: Input<Name>,
  { signal, token = wiring.token() }: CallOptions = {},
): Promise<Output<Name>> {
  const route: Route = routes[name];
  const { params, query, body } = (input ?? {}) as Record<string, unknown>;
  try {
    const { status, headers, data } = await http
      .request({
        method: route.method,
        url: pathOf(route, params),
        params: query,
        data: body,
        signal,
        headers: {
          'accept-language': currentLanguage(),
          'content-type': route.consumes ?? 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        ...(route.bodyBytes && { timeout: FILE_UPLOAD_MS }),
      })
      .catch(() => Promise.reject(new Failure('offline')));
    const answer = readReply(
      { status, contentType: String(headers['content-type']), data },
      route.produces,
    );
    wiring.onContact(true, Date.parse(String(headers.date)) || undefined);
    return answer as Output<Name>;
  } catch (error) {
    const { kind } = error as Failure;
    if (!signal?.aborted) wiring.onContact(kind !== 'offline');
    if (kind === 'signedOut' && token) wiring.onSignedOut(token);
    throw error;
  }
}
