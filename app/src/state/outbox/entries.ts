import { z } from 'zod';

/*
 * The stored form of the queue. What a released app wrote must stay readable: add a format beside
 * this one, and never change it.
 */

const change = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('sheet'),
    date: z.string(),
    baseRevision: z.number(),
    edits: z.object({
      marks: z.record(z.string(), z.boolean()),
      visitors: z.number().optional(),
      bibles: z.number().optional(),
      offeringCents: z.number().optional(),
    }),
  }),
  z.object({
    kind: z.literal('student'),
    date: z.string(),
    personId: z.string(),
    fullName: z.string(),
    isNew: z.boolean(),
  }),
  z.object({
    kind: z.literal('observation'),
    date: z.string(),
    text: z.string(),
    personId: z.string().nullable(),
  }),
]);

export const storedEntry = z.object({
  format: z.literal(1),
  saveId: z.string(),
  queueId: z.string(),
  sequence: z.number(),
  updatedAt: z.iso.datetime(),
  classId: z.string(),
  /** For the list of waiting changes, which may outlive the user's access to the class. */
  className: z.string(),
  change,
  /** Why the server refused it. A parked entry waits for the user, and the rest go on. */
  parked: z.object({ code: z.string(), message: z.string() }).optional(),
});

export const storedHead = z.object({ queueId: z.string(), next: z.number() });

export type StoredEntry = z.output<typeof storedEntry>;
export type QueuedChange = StoredEntry['change'];
export type NewEntry = Pick<StoredEntry, 'classId' | 'className' | 'change'>;

/** An entry with its storage key. */
export type Entry = StoredEntry & { key: string };

export interface Contents {
  /** In the order in which they were made. */
  entries: Entry[];
  /** Keys whose value cannot be read. They are left as they are until the user discards them. */
  unreadable: string[];
}

export const isWaiting = (entry: Entry): boolean => !entry.parked;

/** Every change on the phone: waiting, parked or unreadable. */
export const countHeld = ({ entries, unreadable }: Contents): number =>
  entries.length + unreadable.length;
