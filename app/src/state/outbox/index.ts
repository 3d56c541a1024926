import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { call, type Caller } from '../../api/client';
import { storage } from '../../kv';
import { lock } from '../../kv/sharing';
import type { ServerCache } from '../cache';
import { persist } from '../persistence';
import { keepReceipt } from '../receipts';
import { isWaiting, type Contents, type NewEntry } from './entries';
import { createQueue, type Queue } from './queue';

/** More waiting entries than this are a backlog, whose sending comes before drawing and fetching. */
const BACKLOG = 10;
const COUNTDOWN_MS = 1_000;

const EMPTY: Contents = { entries: [], unreadable: [] };

/** A mirror of the signed-in account's queue. Storage owns the queue; this only shows it. */
export const useOutbox = create<Contents & { stuck: boolean }>(() => ({ ...EMPTY, stuck: false }));

const isBacklog = ({ entries }: Contents): boolean => entries.filter(isWaiting).length > BACKLOG;

export function isSendingBacklog(): boolean {
  const outbox = useOutbox.getState();
  return !outbox.stuck && isBacklog(outbox);
}

function hasOnlyShrunk({ entries }: Contents): boolean {
  const shown = new Set(useOutbox.getState().entries);
  return entries.every((entry) => shown.has(entry));
}

export interface Outbox extends Queue {
  /** Tries to send now, and keeps trying for as long as something waits. */
  nudge(): void;
  close(): void;
}

/** The queue of one account. It sends to that account's server, with its token, whoever signs in later. */
export function openOutbox(
  { account, ...caller }: Caller & { account: string },
  cache: ServerCache,
): Outbox {
  let open = true;
  let draining = false;
  let shownAt = 0;
  const queue = createQueue({
    account,
    lock,
    storage: { ...storage, write: (key, text) => cache.makingRoom(() => storage.write(key, text)) },
    newId: randomUUID,
    now: () => Date.now(),
    send: ({ name, input }) => call(name, input, { caller }),
    keepReceipt(entry, receipt) {
      if (open && useOutbox.getState().stuck) useOutbox.setState({ stuck: false });
      return keepReceipt(cache, entry, receipt);
    },
    show(contents) {
      // A backlog is counted down once a second. A new save or a refusal shows at once.
      const canWait = draining && isBacklog(contents) && hasOnlyShrunk(contents);
      if (!open || (canWait && performance.now() < shownAt + COUNTDOWN_MS)) return;
      shownAt = performance.now();
      useOutbox.setState(contents);
    },
  });
  const sender = persist(async () => {
    draining = true;
    const drained = await queue.drain();
    draining = false;
    if (!drained) await queue.load();
    if (open) useOutbox.setState({ stuck: !drained });
    return drained;
  });
  return {
    ...queue,
    add: (entry: NewEntry) => queue.add(entry).then(sender.nudge),
    retry: (key) => queue.retry(key).then(sender.nudge),
    nudge: sender.nudge,
    close() {
      open = false;
      sender.stop();
      useOutbox.setState({ ...EMPTY, stuck: false });
    },
  };
}
