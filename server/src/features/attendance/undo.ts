import { randomUUID } from 'node:crypto';
import { isOnRoll, rankSave, SHEET_FIGURES } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { keyIn } from '../../db/sql';
import { bit, type Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { updateDisputes } from './disputes';
import {
  addEvent,
  CLEARED,
  OVERRULED,
  readChanges,
  type EventDetail,
  type NewEvent,
  type Subject,
} from './events';
import { bringBackNewcomers, withdrawNewcomers } from './newcomers';
import { receiptOf } from './receipts';
import { findSheet, isMoved, studentsIn, type Place, type SheetRow, type Student } from './sheets';
import { loadHeld, loadSurroundings, sourceOf, type HeldValues } from './ranks';
import { storeSheet, wholeVersion } from './store';
import { addressOf, idsOf, noteTurn, type Author } from './turns';

/* Deleting a sheet, restoring it, and putting back an earlier version. */

async function sheetAt(db: Db, place: Place): Promise<SheetRow> {
  const sheet = await findSheet(db, place);
  if (!sheet) throw new Refusal('no_sheet');
  if (isMoved(sheet)) throw new Refusal('sheet_moved');
  return sheet;
}

export async function markDeleted(
  write: Write,
  by: Author,
  place: Place,
  sheet: SheetRow,
  deleted: boolean,
): Promise<SheetRow> {
  const { db, now, changed } = write;
  const revision = sheet.revision + 1;
  const standing = { revision, deletedIn: deleted ? revision : null, revivedIn: null };
  await db.updateTable('sheets').set(standing).where('key', '=', sheet.key).execute();
  await addEvent(db, by, {
    sheetKey: sheet.key,
    revision,
    kind: deleted ? 'delete' : 'restore',
    rank: now,
    receivedAt: now,
    startsOver: bit(sheet.beganIn === revision),
  });
  if (deleted) await withdrawNewcomers(write, place, sheet.key);
  else await bringBackNewcomers(write, place, sheet);
  changed('attendance', place.klass.id);
  return { ...sheet, ...standing };
}

/** Deletes or restores a sheet, and gives the receipt. Its marks stay; a repeat changes nothing. */
export async function setSheetDeleted(
  write: Write,
  member: Member,
  place: Place,
  deleted: boolean,
): Promise<string | undefined> {
  const sheet = await sheetAt(write.db, place);
  if (deleted === (sheet.deletedIn !== null)) return undefined;
  await markDeleted(write, member, place, sheet, deleted);
  const at = await noteTurn(write, member, [place], { kind: deleted ? 'delete' : 'restore' });
  return receiptOf(write.db, [place], at);
}

interface Version {
  values: Map<Subject, number>;
  takenAt: number | null;
}

/** A sheet as it stood after a revision, played from its history. Merged people count as one. */
async function readVersion(db: Db, sheetKey: number, revision: number): Promise<Version> {
  const events = await db
    .selectFrom('sheetEvents')
    .select(['revision', 'kind', 'changes', 'rollAt', 'startsOver'])
    .where('sheetKey', '=', sheetKey)
    .where('revision', '<=', revision)
    .orderBy('revision')
    .execute();
  const last = events.at(-1);
  if (last?.revision !== revision || last.kind === 'delete' || last.kind === 'moveOut')
    throw new Refusal('no_version');
  const values = new Map<Subject, number>();
  let takenAt: number | null = null;
  for (const event of events) {
    if (event.startsOver) values.clear();
    if (event.startsOver || takenAt === null) takenAt = event.rollAt;
    else takenAt = Math.min(takenAt, event.rollAt ?? takenAt);
    for (const [subject, value, , outcome] of readChanges(event)) {
      if (!(outcome & (OVERRULED | CLEARED))) values.set(subject, value);
    }
  }
  const keys = [...values.keys()].filter((subject) => typeof subject === 'number');
  const people = await db
    .selectFrom('people')
    .select(['key', 'mergedIntoKey'])
    .where(keyIn('key', keys))
    .execute();
  for (const { key, mergedIntoKey } of people) {
    if (mergedIntoKey) values.set(mergedIntoKey, values.get(mergedIntoKey) || values.get(key) || 0);
  }
  return { values, takenAt };
}

/** Replaces all that a sheet holds. */
export async function storeVersion(
  write: Write,
  by: Author,
  place: Place,
  sheet: SheetRow,
  { held, after, takenAt }: { held: HeldValues; after: HeldValues; takenAt: number | null },
  event: Pick<NewEvent, 'rank' | 'saveId' | 'detail'>,
): Promise<void> {
  const { db, now } = write;
  await db.deleteFrom('marks').where('sheetKey', '=', sheet.key).execute();
  await updateDisputes(db, sheet.key, after, [], () => true);
  const revision = sheet.revision + 1;
  const students = await studentsIn(write, place.klass.key);
  await storeSheet(write, { ...sheet, revision, takenAt }, students, after, 0);
  await addEvent(db, by, {
    ...event,
    sheetKey: sheet.key,
    revision,
    kind: 'putBack',
    receivedAt: now,
    changes: wholeVersion(held, after),
    startsOver: 1,
    rollAt: takenAt,
  });
  write.changed('attendance', place.klass.id);
}

/** Makes a sheet what it was after an earlier revision, and gives the receipt. A repeat changes nothing. */
export async function putBackSheet(
  write: Write,
  member: Member,
  place: Place,
  {
    revision: backTo,
    baseRevision,
    epoch,
  }: { revision: number; baseRevision?: number; epoch?: string },
): Promise<string | undefined> {
  const { db, now } = write;
  // A revision of another epoch may name another version now.
  if ((epoch ?? baseRevision) !== undefined && (epoch ?? '') !== member.epoch)
    throw new Refusal('sheet_changed');
  const sheet = await sheetAt(db, place);
  if (sheet.deletedIn !== null) throw new Refusal('no_sheet');
  const { values, takenAt } = await readVersion(db, sheet.key, backTo);
  const held = await loadHeld(db, sheet);
  const students = await studentsIn(write, place.klass.key);
  const spans = new Map<Subject, Student['spans']>(students.map((one) => [one.key, one.spans]));

  const around = await loadSurroundings(db, sheet, { baseRevision: sheet.revision });
  const stamp = {
    rank: rankSave(now, around),
    revision: sheet.revision + 1,
    byKey: member.key,
    source: sourceOf(null, member.key),
  };
  const after: HeldValues = new Map();
  for (const subject of new Set([...values.keys(), ...held.keys()])) {
    const own = spans.get(subject) ?? [];
    // What was set since is set back, so that an older save cannot win it. But a mark would put
    // someone on a roll that did not have them.
    const stays =
      typeof subject !== 'number' ||
      (values.has(subject)
        ? spans.has(subject)
        : takenAt !== null && isOnRoll(own, { date: place.date, takenAt }, undefined));
    if (stays) after.set(subject, { ...stamp, value: values.get(subject) ?? 0 });
  }
  const differs = [...after.keys(), ...held.keys()].some(
    (subject) => (after.get(subject)?.value ?? 0) !== (held.get(subject)?.value ?? 0),
  );
  if (!differs && (takenAt === null) === (sheet.takenAt === null)) return undefined;
  if (baseRevision !== undefined && baseRevision < sheet.revision)
    throw new Refusal('sheet_changed');

  const [saveId, { rank }] = [randomUUID(), stamp];
  const detail = JSON.stringify({ backTo } satisfies EventDetail);
  const next = { ...sheet, takenByKey: member.key, updatedAt: now };
  await storeVersion(
    write,
    member,
    place,
    next,
    { held, after, takenAt },
    { rank, saveId, detail },
  );

  const gone = [...held.keys()].filter((subject) => !after.has(subject));
  const what = { dropped: await idsOf(write, gone), untaken: takenAt === null };
  const turn = await noteTurn(write, member, [place], { kind: 'putBack', ...what });
  const marked = (value: number): string[] =>
    students.filter(({ key }) => after.get(key)?.value === value).map((one) => one.personId);
  const figures = Object.fromEntries(SHEET_FIGURES.map((one) => [one, after.get(one)?.value]));
  return receiptOf(db, [place], turn, {
    first: {
      rank,
      receivedAt: now,
      rollAt: takenAt,
      epoch: member.epoch,
      turn,
      place: addressOf(place),
    },
    version: { ...figures, saveId, present: marked(1), absent: marked(0) },
  });
}
