import { Failure } from '../api/failure';
import { ME, type ServerCache } from './cache';
import type { Kept } from './kept';
import { awaitsClass, classesOf, type Entry } from './outbox/entries';
import { queuePrefix, type Queue } from './outbox/queue';
import type { Recovery } from './outbox/recovery';
import { createSender } from './outbox/sender';
import type { Parts } from './parts';
import type { ReadKey } from './reads';
import { keepTrying } from './retrying';
import { createShelf, type Watch } from './shelf';
import { heldRegister, LAST_CHECK, takesRolls, type HeldRegister } from './registers';

/**
 * The one loop that sends entries and stores registers. It has one request under way at a time, also
 * among tabs, so each answer is later than the one before, and no copy is compared with another.
 */
export interface Writer {
  /** Sends what waits, now. A fetch that is under way gives way, and is made again afterwards. */
  nudge(): void;
  /** Sends what waits. False where something is left that is worth another try. */
  drain(): Promise<boolean>;
  /** Takes a turn, once any that is under way has ended. */
  wake(): void;
  /** Looks for registers that are old, and for classes that were lost or have come back. */
  recheck(): void;
  /** Resolves once this class's register is current, and fails with the reason why it cannot be. */
  checkClass(classId: string): Promise<void>;
  /** Keeps a class current, archived too, and with a date that sheet, however old. Returns how to stop. */
  watch(watch: Watch): () => void;
  /** Whether a register that another tab stored can replace this tab's. */
  mayTakeUp(kept: Kept): boolean;
  /** Ends a fetch that is under way, until the next reason for one. */
  giveWay(): void;
  /** The cache has been replaced. */
  restart(): void;
  stop(): void;
}

interface Ask {
  classId: string;
  resolve(): void;
  reject(error: unknown): void;
}

export function createWriter(
  parts: Parts,
  queue: Queue,
  recovery: Recovery,
  cacheNow: () => ServerCache,
  onSent: (stuck: boolean) => void,
): Writer {
  const send = createSender(parts);
  const shelf = createShelf(parts);
  const asks = new Set<Ask>();
  const closing = new AbortController();
  let fetching = new AbortController();
  /** Whether a register may be old. */
  let due = false;

  const serially = <T>(work: () => Promise<T>): Promise<T> =>
    // The next turn may be another tab's, so the disk must be current by then.
    parts.lock(`${queuePrefix(parts.account)}send`, () =>
      work().finally(() => cacheNow().flushed()),
    );

  const forbidden = (): Failure =>
    new Failure('refused', { code: 'forbidden', message: parts.forbiddenText() });

  function answer(which: Iterable<Ask>, error?: unknown): void {
    for (const ask of [...which]) {
      asks.delete(ask);
      if (error) ask.reject(error);
      else ask.resolve();
    }
  }

  /** Screens find the server's answer before the entries go, so nothing blinks, and a kill loses nothing. */
  async function sendBatch(waiting: Entry[]): Promise<void> {
    const cache = cacheNow();
    const date = shelf.oldDate(cache, waiting.flatMap(classesOf));
    const { sent, results, registers } = await send(waiting, date, closing.signal);
    if (takesRolls(cache.client)) {
      shelf.put(cache, registers, date);
      await Promise.all([refetchObservations(cache, sent), cache.flushed()]);
    }
    if (shelf.lacksDate(cache) || results.some(({ error }) => error?.code === 'forbidden'))
      due = true;
    await recovery.settle({ sent, results });
  }

  /** Gives the queue as it was left, or why it was not emptied. */
  async function sendAll(): Promise<{ entries: Entry[]; failure?: unknown }> {
    let entries: Entry[] = [];
    try {
      while (!closing.signal.aborted) {
        const line = await recovery.lineUp();
        entries = line.entries;
        if (line.waiting.length === 0) break;
        await sendBatch(line.waiting);
        onSent(false);
      }
      onSent(false);
      return { entries };
    } catch (failure) {
      onSent(true);
      return { entries, failure };
    }
  }

  async function fetchAll(entries: Entry[], signal: AbortSignal): Promise<void> {
    const cache = cacheNow();
    const served = [...asks];
    const parked = entries.filter(awaitsClass);
    due = false;
    try {
      if (!takesRolls(cache.client)) {
        answer(served, forbidden());
        return await recovery.checkMembership(signal);
      }
      const asked = served.map(({ classId }) => classId);
      const journalled = await recovery.classes();
      const awaited = [...parked.flatMap(classesOf), ...journalled];
      const survey = await shelf.survey(cache, asked, awaited, signal);
      answer(
        served.filter(({ classId }) => !survey.own.has(classId)),
        forbidden(),
      );
      const back = parked.filter((entry) => classesOf(entry).every((id) => survey.own.has(id)));
      for (const { key } of back) await queue.retry(key);
      if (back.length > 0) nudge();
      await shelf.fetch(cache, survey.urgent, signal);
      answer(served);
      await shelf.fetch(cache, survey.rest, signal);
      cache.client.setQueryData(LAST_CHECK, true);
      await recovery.tidy(journalled.filter((id) => !survey.own.has(id)));
      if (await recovery.resume()) nudge();
    } catch (error) {
      due = true;
      if (signal.aborted) return;
      answer(served, error);
      // The user's role or classes changed under the request.
      if (error instanceof Failure && error.kind === 'refused')
        void cache.client.invalidateQueries({ queryKey: ME });
      throw error;
    }
  }

  const loop = keepTrying(
    () =>
      serially(async () => {
        const { signal } = (fetching = new AbortController());
        const { entries, failure } = await sendAll();
        // Where no answer comes, a fetch would only hold up the next try.
        if (failure instanceof Failure && failure.kind === 'offline') answer(asks, failure);
        else if (due && !signal.aborted) await fetchAll(entries, signal);
        if (!failure) await cacheNow().refill();
        return !failure;
      }),
    { after: parts.after },
  );

  function nudge(): void {
    fetching.abort();
    loop.nudge();
  }

  function recheck(): void {
    due = true;
    loop.nudge();
  }

  return {
    nudge,
    wake: loop.nudge,
    recheck,
    async drain() {
      fetching.abort();
      const { failure } = await serially(sendAll);
      // The loop takes up the fetch again, and what is left.
      loop.nudge();
      return !failure;
    },
    checkClass: (classId) =>
      new Promise((resolve, reject) => {
        if (closing.signal.aborted) return reject(new Failure('signedOut'));
        asks.add({ classId, resolve, reject });
        // A screen with nothing to show does not wait for the other classes.
        if (!heldRegister(cacheNow().client, classId)) fetching.abort();
        recheck();
      }),
    watch(watch) {
      const unwatch = shelf.watch(watch);
      const look = (): void => void (shelf.lacksDate(cacheNow()) && recheck());
      look();
      return () => {
        unwatch();
        look();
      };
    },
    mayTakeUp: ({ key, data }) => key[0] === 'register' && shelf.suffices(data as HeldRegister),
    giveWay: () => fetching.abort(),
    restart() {
      due = true;
      nudge();
    },
    stop() {
      loop.stop();
      closing.abort();
      fetching.abort();
      answer(asks, new Failure('signedOut'));
    },
  };
}

/** Lists that no screen shows are fetched too, since the phone may be offline when one next does. */
function refetchObservations({ client }: ServerCache, sent: Entry[]): Promise<unknown> {
  const observed = sent.filter(({ change }) => change.kind.startsWith('observation'));
  const keys: ReadKey[] = [...new Set(observed.map(({ classId }) => classId))].map((id) => [
    'listObservations',
    { params: { id } },
  ]);
  if (observed.some(({ change }) => 'contact' in change)) keys.push(['listAbsentees']);
  // Invalidating alone would skip those of a screen that is out of sight.
  return Promise.all(
    keys
      .flatMap((queryKey) => client.getQueryCache().findAll({ queryKey }))
      .map((query) => {
        query.invalidate();
        return query.fetch(undefined, { cancelRefetch: true }).catch(() => undefined);
      }),
  );
}
