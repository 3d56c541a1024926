import {
  chunks,
  holds,
  LIMITS,
  STAFF,
  type Day,
  type Me,
  type Page,
  type Register,
  type SchoolClass,
} from '@sunday-school/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { call, type Input } from '../api/client';
import type { ServerCache } from './cache';
import { classOf, type ReadKey } from './reads';

/* What a phone holds so that it can take any of its user's rolls without a network. */

async function everyPage<T>(
  read: (query: { limit: number; cursor?: string }) => Promise<Page<T>>,
  most = Infinity,
): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < most);
  return items;
}

export const classesQuery = queryOptions({
  queryKey: ['classes'] as ReadKey,
  queryFn: ({ signal }): Promise<SchoolClass[]> =>
    everyPage((query) => call('listClasses', { query: { ...query, archived: 'any' } }, { signal })),
});

export type DirectoryEntry = [id: string, fullName: string, birthDate: Day | null];
const MOST_IN_DIRECTORY = 4_000;

/** The school's people, for warning of a duplicate while offline. */
export const directoryQuery = queryOptions({
  queryKey: ['directory'] as ReadKey,
  staleTime: Infinity,
  async queryFn({ signal }): Promise<DirectoryEntry[]> {
    const people = await everyPage(
      (query) => call('listPeople', { query }, { signal }),
      MOST_IN_DIRECTORY,
    );
    return people.map(({ id, fullName, birthDate }) => [id, fullName, birthDate]);
  },
});

export const registerKey = (id: string): ReadKey => ['register', { params: { id } }];
export const sheetInput = (id: string, date: Day): Input<'getSheet'> => ({ params: { id, date } });

export const heldRegister = (client: QueryClient, classId: string): Register | undefined =>
  client.getQueryData(registerKey(classId));

/** The newest copy of each. One that changed on this phone while the request was under way may be it. */
export async function fetchRegisters(
  client: QueryClient,
  classIds: string[],
  signal?: AbortSignal,
): Promise<Register[]> {
  const before = new Set(classIds.map((id) => heldRegister(client, id)));
  const { items } = await call(
    'listRegisters',
    { query: { classIds: classIds.join() } },
    { signal },
  );
  return items.map((fetched) => {
    const held = heldRegister(client, fetched.classId);
    return held && !before.has(held) && held.version >= fetched.version ? held : fetched;
  });
}

export function keepRegister(client: QueryClient, register: Register): void {
  client.setQueryData(registerKey(register.classId), register);
}

/** Asked again after each request: the user's role may have changed while it was under way. */
export function takesRolls(client: QueryClient): boolean {
  const membership = client.getQueryData<Me>(['getMe'])?.membership;
  return membership?.status === 'active' && holds(membership.role, STAFF);
}

/** Fetches the registers that are missing or old, and drops all of a class that is no longer the user's. */
export async function syncRegisters(cache: ServerCache): Promise<void> {
  const { client } = cache;
  if (!takesRolls(client)) return;
  const [classes, { items }] = await Promise.all([
    client.fetchQuery(classesQuery),
    call('listRegisterVersions'),
  ]);
  const own = new Set([...classes.map(({ id }) => id), ...items.map(({ classId }) => classId)]);
  cache.forget((key) => {
    const classId = classOf(key);
    return !!classId && !own.has(classId) && client.getQueryData(key) !== undefined;
  });
  const old = items.filter(
    ({ classId, version }) => heldRegister(client, classId)?.version !== version,
  );
  const oldIds = old.map(({ classId }) => classId);
  for (const ids of chunks(oldIds, LIMITS.registersPerRequest)) {
    const registers = await fetchRegisters(client, ids);
    if (!takesRolls(client)) return;
    for (const register of registers) keepRegister(client, register);
  }
  await client.fetchQuery(directoryQuery);
}
