import {
  chunks,
  holds,
  LIMITS,
  SHEETS_IN_REGISTER,
  STAFF,
  type Day,
  type Me,
  type Page,
  type Register,
  type SchoolClass,
  type Sheet,
} from '@sunday-school/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { call, type Input } from '../api/client';
import type { ServerCache } from './cache';
import type { Entry } from './outbox/entries';
import type { Receipt } from './outbox/requests';
import { classOf, type ReadKey } from './reads';
import { knowsDate } from './roll';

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

export async function fetchRegisters(
  classIds: string[],
  signal?: AbortSignal,
): Promise<Register[]> {
  return (await call('listRegisters', { query: { classIds: classIds.join() } }, { signal })).items;
}

function keepRegister(client: QueryClient, register: Register): void {
  client.setQueryData(registerKey(register.classId), register);
}

async function refreshRegisters(client: QueryClient, classIds: string[]): Promise<void> {
  for (const ids of chunks(classIds, LIMITS.registersPerRequest)) {
    const before = ids.map((id) => heldRegister(client, id));
    for (const register of await fetchRegisters(ids)) {
      // One that changed while this was on its way came with a receipt, and may be the newer.
      const held = heldRegister(client, register.classId);
      if (held === before[ids.indexOf(register.classId)] || register.version > (held?.version ?? 0))
        keepRegister(client, register);
    }
  }
}

function takesRolls(client: QueryClient): boolean {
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
  await refreshRegisters(
    client,
    old.map(({ classId }) => classId),
  );
  await client.fetchQuery(directoryQuery);
}

/** Puts a sheet into its register, whose other sheets and version stay as they are. */
function withSheet(
  register: Register,
  { date, revision, deleted, session, students }: Sheet,
): Register {
  const came = new Set(students.filter(({ present }) => present).map(({ personId }) => personId));
  const { visitors = 0, bibles = 0, offeringCents = 0 } = session ?? {};
  const present = register.students.flatMap(({ personId }, index) =>
    came.has(personId) ? [index] : [],
  );
  const others = register.sheets.filter((sheet) => sheet.date !== date);
  const sheets = [...others, { date, revision, deleted, visitors, bibles, offeringCents, present }];
  sheets.sort((a, b) => (a.date < b.date ? 1 : -1));
  const dropped = sheets.splice(SHEETS_IN_REGISTER);
  const completeFrom = dropped.length > 0 ? (sheets.at(-1)?.date ?? null) : register.completeFrom;
  return { ...register, sheets, completeFrom };
}

/** Holds a sheet that the server has just answered with, in place of any that is still on its way. */
export async function keepSheet(client: QueryClient, sheet: Sheet): Promise<void> {
  const queryKey: ReadKey = ['getSheet', sheetInput(sheet.classId, sheet.date)];
  await client.cancelQueries({ queryKey });
  client.setQueryData(queryKey, sheet);
  const register = heldRegister(client, sheet.classId);
  if (register && knowsDate(register, sheet.date)) keepRegister(client, withSheet(register, sheet));
}

/** Holds what the server answered to a queued entry, so that nothing blinks when the entry goes. */
export async function keepReceipt(
  { client, flushed }: ServerCache,
  entry: Entry,
  receipt: Receipt,
): Promise<void> {
  if ('session' in receipt) {
    await keepSheet(client, receipt);
  } else if ('sheets' in receipt) {
    keepRegister(client, receipt);
  } else {
    await client.invalidateQueries({
      queryKey: ['listObservations', { params: { id: entry.classId } }],
    });
  }
  await flushed();
}
