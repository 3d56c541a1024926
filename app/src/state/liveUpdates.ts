import type { Change } from '@sunday-school/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { call } from '../api/client';
import type { ServerCache } from './cache';
import { inForeground, onBetterChance } from './contact';
import { isSendingBacklog } from './outbox';
import { persist } from './persistence';
import { isStaleAfter } from './reads';
import { syncRegisters } from './registers';

/** On a busy Sunday, changes that come this close together are fetched as one. */
const BREATH_MS = 400;
/** Each entry that this phone sends comes back as a change, and fetching those slows the sending. */
const BACKLOG_BREATH_MS = 3_000;
const LONGEST_REST_MS = 15_000;

const rest = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

/**
 * Invalidating restarts a request only where a screen shows earlier data. Any other that is under way
 * goes on, with an answer that may be from before the change, so it is followed by another.
 */
function fetchAgain(client: QueryClient, predicate: (query: Query) => boolean): Promise<unknown> {
  const followUps = client
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive())
    .map(async (query) => {
      await query.fetch().catch(() => undefined);
      await client.invalidateQueries({ predicate: (other) => other === query });
    });
  return Promise.all([client.invalidateQueries({ predicate }), ...followUps]);
}

/**
 * Follows the server's feed of changes while the app is in front, and fetches again what they make
 * stale. Returns how to stop.
 */
export function followChanges(
  cache: ServerCache,
  onChanges: (changes: Change[], waited: boolean) => void,
): () => void {
  const { client } = cache;
  const registers = persist(() => syncRegisters(cache).then(() => true));
  let cursor: string | undefined;
  let poll = new AbortController();

  async function follow(): Promise<boolean> {
    const { signal } = (poll = new AbortController());
    try {
      // The first poll does not wait, so that being back online shows at once.
      for (let wait: number | undefined = 0; !signal.aborted && inForeground(); wait = undefined) {
        const news = await call('pollChanges', { query: { cursor, wait } }, { signal });
        const { changes } = news;
        const breath = rest(isSendingBacklog() ? BACKLOG_BREATH_MS : BREATH_MS);
        cursor = news.cursor;
        const refetched = fetchAgain(
          client,
          ({ queryKey, state }) => state.status === 'error' || isStaleAfter(queryKey, changes),
        );
        if (
          wait === 0 ||
          changes.some(({ topic }) => ['me', 'classes', 'attendance'].includes(topic))
        )
          registers.nudge();
        onChanges(changes, wait !== 0);
        if (!cursor) return true;
        // Slow requests get time to finish, since the next change starts them again.
        if (changes.length > 0)
          await Promise.all([breath, Promise.race([refetched, rest(5 * BREATH_MS)])]);
      }
    } catch {
      return signal.aborted;
    }
    return true;
  }

  const feed = persist(follow, LONGEST_REST_MS);
  // A poll that began on another network may never be answered, so it is given up.
  const stopHints = onBetterChance(() => {
    poll.abort();
    feed.nudge();
  });
  const leaving = AppState.addEventListener(
    'change',
    (state) => state === 'background' && poll.abort(),
  );
  feed.nudge();

  return () => {
    stopHints();
    leaving.remove();
    feed.stop();
    registers.stop();
    poll.abort();
  };
}
