import type { z } from 'zod';
import type { storedEntry } from './format';

export type StoredEntry = z.output<typeof storedEntry>;
export type QueuedChange = StoredEntry['change'];
export type ChangeOf<K extends QueuedChange['kind']> = Extract<QueuedChange, { kind: K }>;
export type NewEntry = Pick<StoredEntry, 'classId' | 'className' | 'change' | 'about' | 'epoch'>;

/** An entry with its storage key. */
export type Entry = StoredEntry & { key: string };

export interface Contents {
  /** Replays first, and then in the order in which they were made. */
  entries: Entry[];
  /** Keys whose value cannot be read. They are left as they are until the user discards them. */
  unreadable: string[];
}

/** A number as part of a key, so that the keys sort by it. */
export const sortable = (count: number): string => String(count).padStart(10, '0');

/** Whether the server was restored after the entry's author read what it changes. */
export const predatesRestore = (entry: StoredEntry, epoch = ''): boolean =>
  (entry.epoch ?? '') !== epoch;

export const isWaiting = (entry: Entry): boolean => !entry.parked;

/** Parked because its class is not the user's. It is sent by itself if the class comes back. */
export const awaitsClass = (entry: Entry): boolean => entry.parked?.code === 'forbidden';

/** The code under which marks that the server could not apply are parked. */
export const SKIPPED_MARKS = 'skipped_marks';

/** The people for want of whom an entry is parked. */
export function awaitedPeople({ parked, change }: Entry): string[] {
  if (parked?.code !== SKIPPED_MARKS && parked?.code !== 'no_person') return [];
  if (change.kind === 'sheet') return Object.keys(change.edits.marks);
  const subject = change.kind === 'observationEdit' ? change.edits : change;
  return 'personId' in subject && subject.personId ? [subject.personId] : [];
}

/** The classes that an entry needs. */
export const classesOf = ({ classId, change }: Entry): string[] =>
  change.kind === 'move' ? [classId, change.to.classId] : [classId];

/** Every change on the phone: waiting, parked or unreadable. */
export const countHeld = ({ entries, unreadable }: Contents): number =>
  entries.length + unreadable.length;
