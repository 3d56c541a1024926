import {
  holds,
  LIMITS,
  STAFF,
  type Day,
  type Me,
  type Page,
  type Register,
  type SchoolClass,
} from '@sunday-school/core';
import {
  hashKey,
  queryOptions,
  skipToken,
  type Query,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Call, Input } from '../api/client';
import { ME } from './cache';
import type { ReadKey } from './reads';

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

export const fetchClasses = (
  call: Call,
  archived: 'any' | 'true',
  signal: AbortSignal,
): Promise<SchoolClass[]> =>
  everyPage((query) => call('listClasses', { query: { ...query, archived } }, { signal }));

export const classesQuery = queryOptions<SchoolClass[]>({
  queryKey: ['classes'] satisfies ReadKey,
});

export type DirectoryEntry = [id: string, fullName: string, birthDate: Day | null];
const MOST_IN_DIRECTORY = 4_000;

/** The school's people, for warning of a duplicate while offline. */
export const directoryQuery = queryOptions<DirectoryEntry[]>({
  queryKey: ['directory'] satisfies ReadKey,
  staleTime: Infinity,
});

/** Teaches a cache to fetch the two lists. */
export function serveLists(client: QueryClient, call: Call): void {
  const serve = (queryKey: readonly unknown[], fetch: (signal: AbortSignal) => unknown): void =>
    client.setQueryDefaults(queryKey, {
      ...client.getQueryDefaults(queryKey),
      queryFn: ({ signal }) => fetch(signal),
    });
  serve(classesQuery.queryKey, (signal) => fetchClasses(call, 'any', signal));
  serve(directoryQuery.queryKey, async (signal): Promise<DirectoryEntry[]> => {
    const people = await everyPage(
      (query) => call('listPeople', { query }, { signal }),
      MOST_IN_DIRECTORY,
    );
    return people.map(({ id, fullName, birthDate }) => [id, fullName, birthDate]);
  });
}

export const isRollTaker = (me: Me | undefined): boolean =>
  me?.membership?.status === 'active' && holds(me.membership.role, STAFF);

export const takesRolls = (client: QueryClient): boolean => isRollTaker(client.getQueryData(ME));

/** Fetches the lists that are missing or stale, also while no screen shows them. */
export async function fetchLists(client: QueryClient): Promise<void> {
  if (takesRolls(client))
    await Promise.all([client.fetchQuery(classesQuery), client.fetchQuery(directoryQuery)]);
}

export interface HeldRegister extends Register {
  /** The date that it was fetched for, whose sheet it holds however old. */
  askedFor?: Day;
}

export const registerKey = (id: string): ReadKey => ['register', { params: { id } }];
/** Its time is when every register was last found to be current. */
export const LAST_CHECK: ReadKey = ['lastCheck'];
export const sheetInput = (id: string, date: Day): Input<'getSheet'> => ({ params: { id, date } });

/** For watching a register. It never fetches: that is the writer's alone. */
export const registerQuery = (classId: string): UseQueryOptions<HeldRegister> => ({
  queryKey: registerKey(classId),
  queryFn: skipToken,
});

export const heldRegister = (client: QueryClient, classId: string): HeldRegister | undefined =>
  client.getQueryCache().get<HeldRegister>(hashKey(registerKey(classId)))?.state.data;

export const isRegister = ({ queryKey }: Pick<Query, 'queryKey'>): boolean =>
  queryKey[0] === 'register';

export const heldRegisters = (client: QueryClient): HeldRegister[] =>
  client
    .getQueryCache()
    .getAll()
    .flatMap((query) => (isRegister(query) && (query.state.data as HeldRegister)) || []);

/** Whether the register holds every sheet from this date on. */
export const isRecent = ({ completeFrom }: Register, date: Day): boolean =>
  completeFrom === null || date >= completeFrom;

/** Whether the register holds this date's sheet, if there is one. */
export const knowsDate = (register: HeldRegister, date: Day): boolean =>
  isRecent(register, date) ||
  register.askedFor === date ||
  register.sheets.some((sheet) => sheet.date === date);
