import { parseJson } from '../../kv/json';
import type { Parts } from '../parts';
import { sortable, type StoredEntry } from './entries';
import { storedEntry } from './format';

/* The stored form of the journal. A key says all that upkeep needs, so a start reads no record. */

export interface Label {
  /** Its place in the order in which the server first took this phone's changes. */
  order: number;
  /** The epoch in which the server last said that it has it. */
  epoch: string;
  classId: string;
  saveId: string;
  /** When that was, by each clock. */
  phoneDay: number;
  serverDay: number;
  bytes: number;
}

export type Filed = Label & { key: string };

export const journalPrefix = (account: string): string => `journal:${account}:`;

export function keyOf(account: string, label: Label): string {
  const { order, epoch, classId, saveId, phoneDay, serverDay, bytes } = label;
  const fields = [sortable(order), epoch, classId, saveId, phoneDay, serverDay, bytes];
  return journalPrefix(account) + fields.map(encodeURIComponent).join(':');
}

/** An account's records, oldest first. */
export async function listRecords({
  account,
  storage,
}: Pick<Parts, 'account' | 'storage'>): Promise<Filed[]> {
  const prefix = journalPrefix(account);
  return (await storage.keys(prefix)).sort().map((key) => {
    const fields = key.slice(prefix.length).split(':').map(decodeURIComponent);
    const [order, epoch = '', classId = '', saveId = '', ...numbers] = fields;
    const [phoneDay = 0, serverDay = 0, bytes = 0] = numbers.map(Number);
    return { key, order: Number(order), epoch, classId, saveId, phoneDay, serverDay, bytes };
  });
}

/** One of a roll, with the save's own mark where it has one. This halves a record. */
type Row = [personId: string, fullName: string, present: number, mark?: number];

export function pack(entry: StoredEntry & { key?: string }): string {
  const { key, parked, change, ...rest } = entry;
  if (change.kind !== 'sheet' || !change.roll) return JSON.stringify({ ...rest, change });
  const marks = new Map(Object.entries(change.edits.marks));
  const rows = change.roll.map(({ personId, fullName, present }): Row => {
    const mark = marks.get(personId);
    marks.delete(personId);
    return mark === undefined
      ? [personId, fullName, Number(present)]
      : [personId, fullName, Number(present), Number(mark)];
  });
  const edits = { ...change.edits, marks: Object.fromEntries(marks) };
  return JSON.stringify({ ...rest, rows, change: { ...change, edits, roll: undefined } });
}

/** Undefined where the text cannot be read. */
export function unpack(text: string | null | undefined): StoredEntry | undefined {
  const stored = parseJson<{ rows?: Row[] }>(text);
  const entry = storedEntry.safeParse(stored).data;
  if (entry?.change.kind !== 'sheet' || !stored?.rows) return entry;
  const { change } = entry;
  change.roll = stored.rows.map(([personId, fullName, present, mark]) => {
    if (mark !== undefined) change.edits.marks[personId] = !!mark;
    return { personId, fullName, present: !!present };
  });
  return entry;
}
