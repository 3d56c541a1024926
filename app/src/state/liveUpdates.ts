import type { Change, Topic } from '@sunday-school/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { Parts } from './parts';
import { keepTrying } from './retrying';
import { isStaleAfter } from './reads';
import { fetchLists } from './registers';

/** On a busy Sunday, changes that come this close together are fetched as one. */
const BREATH_MS = 400;
const LONGEST_REST_MS = 15_000;
const OF_REGISTERS: Topic[] = ['me', 'school', 'classes', 'attendance', 'units'];

/**
 * Invalidating restarts a request only where a screen shows earlier data. Any other that is under way
 * goes on, with an answer that may be from before the change, so it is followed by another.
 */
export function fetchAgain(
  client: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<unknown> {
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

export type OnChanges = (changes: Change[], waited: boolean) => void;

/**
 * Follows the server's feed of changes while the app is in front, and fetches again what they make
 * stale. Registers are left to their writer, which `recheck` tells. Returns how to stop.
 */
export function followChanges(
  { call, after, inForeground, onBetterChance, onLeaving }: Parts,
  client: QueryClient,
  recheck: () => void,
  onChanges: OnChanges,
): () => void {
  const rest = (milliseconds: number): Promise<void> =>
    new Promise((resolve) => after(milliseconds, resolve));
  const lists = keepTrying(() => fetchLists(client).then(() => true), { after });
  let cursor: string | undefined;
  let poll = new AbortController();

  async function follow(): Promise<boolean> {
    const { signal } = (poll = new AbortController());
    try {
      // The first poll does not wait, so that being back online shows at once.
      for (let wait: number | undefined = 0; !signal.aborted && inForeground(); wait = undefined) {
        const news = await call('pollChanges', { query: { cursor, wait } }, { signal });
        const { changes } = news;
        const refetch = (): Promise<unknown> =>
          fetchAgain(
            client,
            ({ queryKey, state }) => state.status === 'error' || isStaleAfter(queryKey, changes),
          );
        // The feed begins by calling everything stale. The first screen is drawn before that.
        const refetched = cursor ? refetch() : rest(BREATH_MS).then(refetch);
        cursor = news.cursor;
        if (wait === 0 || changes.some(({ topic }) => OF_REGISTERS.includes(topic))) {
          recheck();
          void refetched.then(lists.nudge);
        }
        onChanges(changes, wait !== 0);
        if (!cursor) return true;
        // Slow requests get time to finish, since the next change starts them again.
        if (changes.length > 0)
          await Promise.all([rest(BREATH_MS), Promise.race([refetched, rest(5 * BREATH_MS)])]);
      }
    } catch {
      return signal.aborted;
    }
    return true;
  }

  const feed = keepTrying(follow, { longestRest: LONGEST_REST_MS, after });
  const stops = [
    feed.stop,
    lists.stop,
    // A poll that began on another network may never be answered, so it is given up.
    onBetterChance(() => {
      poll.abort();
      feed.nudge();
    }),
    onLeaving(() => poll.abort()),
    () => poll.abort(),
  ];
  feed.nudge();
  return () => stops.forEach((stop) => stop());
}
