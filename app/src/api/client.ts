import {
  addresses,
  API_LEVEL,
  pathOf,
  type Address,
  type Answer,
  type RouteName,
  type Routes,
  type Sent,
} from '@sunday-school/core';
import axios from 'axios';
import { SILENCE_MS } from '../constants/patience';
import { currentLanguage, translate } from '../i18n';
import { failedWith, Failure, readReply } from './failure';

export type Input<Name extends RouteName> = Sent<Routes[Name]>;
export type Output<Name extends RouteName> = Answer<Routes[Name]>;

const FILE_UPLOAD_MS = 120_000;

/** A token never travels without its server, so it cannot reach another. */
export interface Caller {
  server: string;
  token?: string;
}

/** Why this app and a server cannot work together. */
export type Misfit = 'serverTooOld' | 'serverTooNew';

/** What `state` hands this module, so that it imports no store. */
export interface Wiring {
  /** The signed-in user. */
  caller(): Caller | undefined;
  /** The server refused this token. */
  onSignedOut(token: string, isErased: boolean): void;
  /** Whether the latest request reached the signed-in user's server. */
  onContact(reached: boolean, serverTime?: number): void;
  onChecked(server: string, misfit: Misfit | undefined, epoch: string | undefined): void;
}

let wiring: Wiring = {
  caller: () => undefined,
  onSignedOut: () => undefined,
  onContact: () => undefined,
  onChecked: () => undefined,
};

export function wire(given: Partial<Wiring>): void {
  wiring = { ...wiring, ...given };
}

export const urlOf = (server: string, address: Address, params?: unknown): string =>
  `${server}/api${pathOf(address, params)}`;

// The API uses no cookies, and axios would hold each request back until it had looked for one.
const http = axios.create({ timeout: SILENCE_MS, validateStatus: null, withXSRFToken: false });

/** Whether each server serves this app. One that was out of reach may have been upgraded since. */
const fits = new Map<string, boolean>();

async function request(
  address: Address,
  input: unknown,
  { server, token }: Caller,
  signal?: AbortSignal,
): Promise<unknown> {
  const { params, query, body } = (input ?? {}) as Record<string, unknown>;
  function report(reached: boolean, serverTime?: number): void {
    if (!reached) fits.delete(server);
    // A check that works while the request behind it fails would have that retried without a rest.
    if (server === wiring.caller()?.server && !(reached && address === addresses.health))
      wiring.onContact(reached, serverTime);
  }
  try {
    const { status, headers, data } = await http
      .request({
        method: address.method,
        url: urlOf(server, address, params),
        params: query,
        data: body,
        signal,
        headers: {
          'accept-language': currentLanguage(),
          'content-type': address.consumes ?? 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        // The queue meets a slow line with smaller requests, so that a dead one is noticed soon.
        ...(address.carriesFile && { timeout: FILE_UPLOAD_MS }),
      })
      .catch(() => Promise.reject(new Failure('offline')));
    const answer = readReply(
      { status, contentType: String(headers['content-type']), data },
      address.produces,
    );
    report(true, Date.parse(String(headers.date)) || undefined);
    return answer;
  } catch (error) {
    const { kind } = error as Failure;
    if (!signal?.aborted) report(kind !== 'offline');
    if (kind === 'signedOut' && token)
      wiring.onSignedOut(token, failedWith(error, 'account_erased'));
    throw error;
  }
}

/** Throws a `Failure` unless the server answers, and serves this release of the app. */
export async function checkServer(server: string, signal?: AbortSignal): Promise<void> {
  const health = (await request(addresses.health, {}, { server }, signal)) as Partial<
    Output<'health'>
  >;
  if (health.status !== 'ok') throw new Failure('offline');
  // The first release names no levels.
  const { oldest, newest } = health.apiLevels ?? { oldest: 1, newest: 1 };
  const misfit =
    API_LEVEL > newest ? 'serverTooOld' : API_LEVEL < oldest ? 'serverTooNew' : undefined;
  fits.set(server, !misfit);
  wiring.onChecked(server, misfit, health.epoch);
  if (misfit) throw new Failure('busy', { code: misfit, message: translate(`access.${misfit}`) });
}

export interface CallOptions {
  signal?: AbortSignal;
  /** In place of the signed-in user. */
  caller?: Caller;
}

export type Call = typeof call;

/** Calls a route of the contract. It throws only a `Failure`. */
export async function call<Name extends RouteName>(
  name: Name,
  input?: Input<Name>,
  { signal, caller = wiring.caller() }: CallOptions = {},
): Promise<Output<Name>> {
  const address: Address = addresses[name];
  if (!caller) throw new Failure('signedOut');
  // A server of another release could take a change wrongly, so a change waits for the check.
  const mayGo = fits.get(caller.server) ?? address.method === 'GET';
  if (!mayGo) await checkServer(caller.server, signal);
  return (await request(address, input, caller, signal)) as Output<Name>;
}
