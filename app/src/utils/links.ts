import { APP_SCHEME, joinForm, NEW_SCHOOL_PATH } from '@sunday-school/core';
import { PRESET_SERVER } from '../constants/server';

/* A server is named by its origin, such as `https://school.example.org`. */

export interface Invitation {
  server: string;
  /** A school's join code, or the token of the operator's link for a new school. */
  code?: string;
}

export const createsSchool = (code = ''): boolean => /^[\w-]{43}$/.test(code);

export const hostOf = (server: string): string => server.replace(/^https?:\/\//, '');

export const isTrusted = (server: string): boolean =>
  server.startsWith('https://') || server === PRESET_SERVER;

export const joinPageLink = ({ server, code }: Required<Invitation>): string =>
  `${server}/join/${code}`;

export const phoneAppLink = ({ server, code }: Required<Invitation>): string =>
  `${APP_SCHEME}://${createsSchool(code) ? NEW_SCHOOL_PATH : 'join'}/${code}?server=${encodeURIComponent(server)}`;

export const queryOf = (url: string): URLSearchParams =>
  new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);

export function codeIn(url: string): string | undefined {
  const token = new RegExp(`/${NEW_SCHOOL_PATH}/([\\w-]+)`).exec(url)?.[1];
  if (createsSchool(token)) return token;
  const code = /\/join\/(\w+)/i.exec(url)?.[1];
  return code && joinForm.shape.code.safeParse(code).data;
}

/** Letters of other scripts could make a stranger's host look like the church's. */
const PLAIN_ORIGIN = /^https?:\/\/([a-z\d-]+(\.[a-z\d-]+)+|localhost)(:\d+)?$/;

/** Reads a link of either kind, alone or within a shared message, or a typed address. */
export function readInvitation(text: string): Invitation | 'unreadable' | 'insecure' {
  const link = /\b[a-z]+:\/\/\S+/gi.exec(text)?.[0] ?? `https://${text.trim()}`;
  const address = link.startsWith(`${APP_SCHEME}://`)
    ? (queryOf(link).get('server') ?? PRESET_SERVER)
    : link;
  let server: string;
  try {
    const { origin, username } = new URL(address ?? '');
    // An e-mail address would otherwise be read as its provider's server.
    if (username) return 'unreadable';
    server = origin.toLowerCase();
  } catch {
    return 'unreadable';
  }
  if (server !== PRESET_SERVER && !PLAIN_ORIGIN.test(server)) return 'unreadable';
  return isTrusted(server) ? { server, code: codeIn(link) } : 'insecure';
}
