import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { call } from '../../api/client';
import { storage } from '../../kv';
import { lock } from '../../kv/sharing';
import type { ServerCache } from '../cache';
import { persist } from '../persistence';
import { keepReceipt } from '../registers';
import { isWaiting, type Contents, type NewEntry } from './entries';
import { createQueue, type Queue } from './queue';

const BACKLOG_STEP = 10;

const EMPTY: Contents = { entries: [], unreadable: [] };

/** A mirror of the signed-in account's queue. Storage owns the queue; this only shows it. */
export const useOutbox = create<Contents & { stuck: boolean }>(() => ({ ...EMPTY, stuck: false }));

export interface Outbox extends Queue {
  /** Tries to send now, and keeps trying for as long as something waits. */
  nudge(): void;
  close(): void;
}

/** The queue of one account. It sends with that account's token, whoever signs in later. */
export function openOutbox(
  { account, token }: { account: string; token: string },
  cache: ServerCache,
): Outbox {
  let open = true;
  let draining = false;
  const queue = createQueue({
    account,
    lock,
    storage: { ...storage, write: (key, text) => cache.makingRoom(() => storage.write(key, text)) },
    newId: randomUUID,
    now: () => Date.now(),
    send: ({ name, input }) => call(name, input, { token }),
    keepReceipt: (entry, receipt) => keepReceipt(cache, entry, receipt),
    show(contents) {
      // A long backlog is counted down in steps: drawing after each entry would slow the sending.
      const left = contents.entries.filter(isWaiting).length;
      const shown = useOutbox.getState().entries.filter(isWaiting).length;
      const inBetween =
        draining && left > BACKLOG_STEP && left < shown && shown - left < BACKLOG_STEP;
      if (open && !inBetween) useOutbox.setState(contents);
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
