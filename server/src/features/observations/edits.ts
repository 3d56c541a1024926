import { randomUUID } from 'node:crypto';
import {
  epoch,
  holds,
  isSameValue,
  LEADERS,
  moment,
  observationForm,
  saveId,
  type Observation,
} from '@sunday-school/core';
import { z } from 'zod';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { firstTime, type Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { readReceipt } from '../../support/receipts';
import { Conflict, Refusal } from '../../support/refusal';
import {
  buryObservation,
  findObservation,
  isBuried,
  mayChange,
  removeObservation,
  storeFields,
  type Fields,
  type Klass,
} from './records';

/* Editing and deleting an observation, for the first time or again after a restore. */

type Edit = Partial<Fields> & { was?: Record<string, unknown> };

/** Where an edit stands among an observation's. `at` follows the clock, and rises with each. */
const stamp = z.object({ saveId, at: moment, epoch });
type Stamp = z.output<typeof stamp>;
type Made = Stamp & { fields: string[] };

const observationReceipt = z.object({
  /** The observation's `saveId`. */
  of: saveId,
  /** Without one, it was deleted. */
  edit: stamp.optional(),
  /** Of an edit that came through no queue. */
  set: observationForm.partial().optional(),
});

const receiptOf = (receipt: z.output<typeof observationReceipt>): string => JSON.stringify(receipt);

export const isOfObservation = (receipt: string): boolean =>
  !!readReceipt(observationReceipt.partial(), receipt).of;

const FIELDS = ['date', 'text', 'personId'] as const;
const EDITS_KEPT = 50;

async function editsOf(db: Db, { id }: Observation): Promise<Made[]> {
  const { edits } = await db
    .selectFrom('observations')
    .select('edits')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return JSON.parse(edits ?? '[]') as Made[];
}

/** Sets the fields that no later edit has set. One that was made without sight of it is a clash. */
async function applyEdit(
  write: Write,
  member: Member,
  stored: Observation,
  set: Partial<Fields>,
  edit: Stamp,
): Promise<void> {
  const made = await editsOf(write.db, stored);
  if (made.some((one) => one.saveId === edit.saveId)) return;
  const fields = FIELDS.filter((field) => set[field] !== undefined);
  const left = { ...set };
  for (const field of fields) {
    const later = made.filter((one) => one.at > edit.at && one.fields.includes(field));
    if (later.length === 0) continue;
    const isUnseen = later.every((one) => one.epoch !== edit.epoch);
    if (isUnseen && !isSameValue(stored[field], set[field]))
      throw new Conflict('changed_meanwhile', stored);
    delete left[field];
  }
  const edits = [...made, { ...edit, fields }].sort((a, b) => a.at - b.at).slice(-EDITS_KEPT);
  await storeFields(write, member, stored, left, JSON.stringify(edits));
}

async function editAnew(
  write: Write,
  member: Member,
  stored: Observation,
  edit: Edit,
  id: string,
): Promise<Stamp> {
  const last = (await editsOf(write.db, stored)).at(-1)?.at ?? 0;
  const made = { saveId: id, at: Math.max(write.now, last + 1), epoch: member.epoch };
  await applyEdit(write, member, stored, requireNoClash(stored, edit), made);
  return made;
}

/** Gives the edit's receipt, unless it changed nothing. */
export async function editObservation(
  write: Write,
  member: Member,
  stored: Observation,
  { was, ...set }: Edit,
): Promise<string | undefined> {
  if (FIELDS.every((one) => set[one] === undefined || set[one] === stored[one])) return undefined;
  const edit = await editAnew(write, member, stored, { ...set, was }, randomUUID());
  return receiptOf({ of: stored.saveId, edit, set });
}

export async function deleteObservation(
  write: Write,
  member: Member,
  stored: Observation,
): Promise<string> {
  await removeObservation(write, stored);
  await buryObservation(write, member, stored.saveId);
  return receiptOf({ of: stored.saveId });
}

async function changeable(db: Db, member: Member, klass: Klass, of: string): Promise<Observation> {
  const stored = await findObservation(db, klass, of);
  if (!stored) throw new Refusal('no_observation');
  if (!mayChange(member, stored)) throw new Refusal('not_the_author');
  return stored;
}

/** Does again what a receipt tells of. A queued edit brings its own fields. */
export async function redoObservation(
  write: Write,
  member: Member,
  klass: Klass,
  receipt: string,
  fields: Partial<Fields> = {},
): Promise<void> {
  const { db } = write;
  const { of, edit, set = fields } = readReceipt(observationReceipt, receipt);
  if (await isBuried(db, member, of)) return;
  if (!edit && !(await findObservation(db, klass, of))) {
    // Its author's phone may come back later. Only a leader could delete it whoever that is.
    if (holds(member.role, LEADERS)) await buryObservation(write, member, of);
    return;
  }
  const stored = await changeable(db, member, klass, of);
  if (edit)
    await applyEdit(write, member, stored, set, { ...edit, at: Math.min(edit.at, write.now) });
  else await deleteObservation(write, member, stored);
}

/** Gives the entry's receipt. */
export async function editQueuedObservation(
  write: Write,
  member: Member,
  klass: Klass,
  { saveId: id, of, receipt, ...edit }: Edit & { saveId: string; of: string; receipt?: string },
): Promise<string> {
  const { db } = write;
  const isNew = await firstTime(write, id);
  if (receipt) {
    if (isNew) await redoObservation(write, member, klass, receipt, edit);
    return receipt;
  }
  if (isNew) {
    const stored = await changeable(db, member, klass, of);
    return receiptOf({ of, edit: await editAnew(write, member, stored, edit, id) });
  }
  const stored = await findObservation(db, klass, of);
  const made = stored && (await editsOf(db, stored)).find((one) => one.saveId === id);
  return receiptOf({ of, edit: { saveId: id, at: made?.at ?? 0, epoch: made?.epoch ?? '' } });
}
