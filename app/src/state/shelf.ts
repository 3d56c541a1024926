import {
  addDays,
  chunks,
  groupBy,
  LIMITS,
  toInstant,
  type Day,
  type Register,
} from '@sunday-school/core';
import type { Query } from '@tanstack/react-query';
import type { ServerCache } from './cache';
import type { Parts } from './parts';
import { classOf, type ReadName } from './reads';
import { fetchClasses, heldRegister, isRecent, registerKey, type HeldRegister } from './registers';

/* The writer's steps on the registers that a cache holds. Only its loop may take them. */

/** A class that a screen shows, and the date where that is a sheet. */
export interface Watch {
  classId: string;
  date?: Day;
}

interface Survey {
  /** The classes that are the user's. Of the archived ones, at least those that were in question. */
  own: Set<string>;
  /** Those whose register is missing or old: the ones that a screen waits for, and the others. */
  urgent: string[];
  rest: string[];
}

export interface Shelf {
  watch(watch: Watch): () => void;
  /** The date that a request for these classes must name, for a screen's sake. */
  oldDate(cache: ServerCache, classIds: string[]): Day | undefined;
  /** Whether a register holds the date that a screen shows of it. */
  suffices(register: HeldRegister): boolean;
  lacksDate(cache: ServerCache): boolean;
  put(cache: ServerCache, registers: Register[], askedFor: Day | undefined): void;
  /** Finds what must be fetched, and drops all of a class that is no longer the user's. */
  survey(
    cache: ServerCache,
    asked: string[],
    awaited: string[],
    signal: AbortSignal,
  ): Promise<Survey>;
  fetch(cache: ServerCache, classIds: string[], signal: AbortSignal): Promise<void>;
}

/** A register names the lessons of a little more than this many days back. */
const LESSON_DAYS = 84;

const OF_ALL_CLASSES: unknown[] = [
  'getDaySheets',
  'getDayReport',
  'listAbsentees',
] satisfies ReadName[];

const isFilling = ({ state }: Query): boolean =>
  state.data !== undefined || state.fetchStatus !== 'idle';

export function createShelf({ call, now }: Pick<Parts, 'call' | 'now'>): Shelf {
  /** The latest first, since that is the screen on top. */
  let watches: Watch[] = [];

  /** The watched date that this register holds only if it is asked for. */
  function dateFor(classId: string, register?: Register): Day | undefined {
    const lessonsFrom = addDays(toInstant(now()).slice(0, 10), -LESSON_DAYS);
    const dates = watches.flatMap((one) => (one.classId === classId && one.date) || []);
    return dates.find((date) => !register || !isRecent(register, date) || date < lessonsFrom);
  }

  function suffices(register: HeldRegister): boolean {
    const date = dateFor(register.classId, register);
    return date === undefined || date === register.askedFor;
  }

  function oldDate({ client }: ServerCache, classIds: string[]): Day | undefined {
    const watched = watches.filter(({ classId }) => classIds.includes(classId));
    const dates = watched.map(({ classId }) => dateFor(classId, heldRegister(client, classId)));
    // A newer sheet may push the one on screen out of the latest.
    return dates.find(Boolean) ?? watched.find(({ date }) => date)?.date;
  }

  const lacksDate = ({ client }: ServerCache): boolean =>
    watches.some(({ classId }) => {
      const held = heldRegister(client, classId);
      return !!held && !suffices(held);
    });

  function put({ client }: ServerCache, registers: Register[], askedFor: Day | undefined): void {
    for (const register of registers) {
      const held = heldRegister(client, register.classId);
      // Storing it again would only wake the other tabs.
      if (held?.version === register.version && held.askedFor === askedFor) continue;
      client.setQueryData<HeldRegister>(registerKey(register.classId), { ...register, askedFor });
    }
  }

  async function survey(
    cache: ServerCache,
    asked: string[],
    awaited: string[],
    signal: AbortSignal,
  ): Promise<Survey> {
    const { client } = cache;
    const { items } = await call('listRegisterVersions', {}, { signal });
    const versions = new Map(items.map(({ classId, version }) => [classId, version]));
    const own = new Set(versions.keys());
    const shown = new Set([...asked, ...watches.map(({ classId }) => classId)]);
    const classesHeld = (): string[] =>
      client
        .getQueryCache()
        .findAll({ predicate: isFilling })
        .flatMap(({ queryKey }) => classOf(queryKey) ?? []);

    const inQuestion = new Set([...classesHeld(), ...shown, ...awaited]);
    if ([...inQuestion].some((id) => !own.has(id)))
      for (const { id } of await fetchClasses(call, 'true', signal)) own.add(id);
    const lost = new Set(classesHeld().filter((id) => inQuestion.has(id) && !own.has(id)));
    if (lost.size > 0) {
      cache.forget(
        ({ queryKey }) => OF_ALL_CLASSES.includes(queryKey[0]) || lost.has(classOf(queryKey) ?? ''),
      );
    }

    // An archived class has no listed version, and is fetched only while a screen shows it.
    const old = [...own].filter((id) => {
      const held = heldRegister(client, id);
      if (!versions.has(id)) return shown.has(id);
      return !held || held.version !== versions.get(id) || !suffices(held);
    });
    return {
      own,
      urgent: old.filter((id) => shown.has(id)),
      rest: old.filter((id) => !shown.has(id)),
    };
  }

  return {
    suffices,
    oldDate,
    lacksDate,
    put,
    survey,
    watch(watch) {
      watches = [watch, ...watches];
      return () => void (watches = watches.filter((other) => other !== watch));
    },
    async fetch(cache, classIds, signal) {
      for (const [date, ids] of groupBy(classIds, (id) => oldDate(cache, [id]))) {
        for (const some of chunks(ids, LIMITS.registersPerRequest)) {
          const query = { classIds: some.join(), date };
          put(cache, (await call('listRegisters', { query }, { signal })).items, date);
        }
      }
    },
  };
}
