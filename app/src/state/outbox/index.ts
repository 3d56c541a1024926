import { create } from 'zustand';
import type { Contents, NewEntry, QueuedChange } from './entries';

export interface OutboxShown extends Contents {
  /** Whether the latest try left something unsent. */
  stuck: boolean;
}

export const EMPTY_OUTBOX: OutboxShown = { entries: [], unreadable: [], stuck: false };

/** A mirror of the signed-in account's queue. Storage owns the queue; this only shows it. */
export const useOutbox = create<OutboxShown>(() => EMPTY_OUTBOX);

export interface Outbox {
  /** Resolves once the entry is in storage. */
  add(entry: NewEntry): Promise<void>;
  /** Puts a parked entry back in line, in one write with `change` if that is to replace its own. */
  retry(key: string, change?: QueuedChange): Promise<void>;
  discard(key: string): Promise<void>;
  /** Tries to send now, and keeps trying for as long as something waits. */
  nudge(): void;
  /** Sends what waits, in order. False where something is left that is worth another try. */
  drain(): Promise<boolean>;
}
