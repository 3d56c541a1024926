import { create } from 'zustand';
import type { Contents, NewEntry, QueuedChange } from './entries';
import type { TakeBack } from './recovery';

export interface OutboxShown extends Contents {
  /** Whether the latest try left something unsent. */
  stuck: boolean;
  /** How many changes are being sent again after a restore, until the user has been told. */
  resent: number;
}

export const EMPTY_OUTBOX: OutboxShown = { entries: [], unreadable: [], stuck: false, resent: 0 };

/** A mirror of the signed-in account's queue. Storage owns the queue; this only shows it. */
export const useOutbox = create<OutboxShown>(() => EMPTY_OUTBOX);

export interface Outbox {
  /** Resolves once the entry is in storage. */
  add(entry: NewEntry): Promise<void>;
  /** Puts a parked entry back in line, in one write with `change` if that is to replace its own. */
  retry(key: string, change?: QueuedChange): Promise<void>;
  /** Puts a parked entry back in line as another save, for a class or people that were made anew. */
  replace(key: string, entry: NewEntry): Promise<void>;
  /** Keeps what was taken back online, so that it is done again after a restore. It never fails. */
  record(takeBack: TakeBack): Promise<void>;
  /** Whether the journal holds anything. */
  hasJournal(): Promise<boolean>;
  /** For a sign-out by choice. What a restore has made the only copy stays. */
  forgetJournal(): Promise<void>;
  discard(key: string): Promise<void>;
  /** Tries to send now, and keeps trying for as long as something waits. */
  nudge(): void;
  /** Sends what waits, in order. False where something is left that is worth another try. */
  drain(): Promise<boolean>;
}
