import { isOnRoll, rankSave } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { keyIn } from '../../db/sql';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { updateDisputes } from './disputes';
import {
  addEvent,
  CLEARED,
  OVERRULED,
  readChanges,
  type EventDetail,
  type Subject,
} from './events';
import { bringBackNewcomers, withdrawNewcomers } from './newcomers';
import {
  findSheet,
  isMoved,
  loadStudents,
  type Place,
  type SheetRow,
  type Student,
} from './sheets';
import { loadHeld, loadSurroundings, sourceOf, type HeldValues } from './standing';
import { storeSheet, wholeVersion } from './store';

/* Deleting a sheet, restoring it, and putting back an earlier version. */

async function sheetAt(db: Db, place: Place): Promise<SheetRow> {
  const sheet = await findSheet(db, place);
  if (!sheet) throw new Refusal('no_sheet');
  if (isMoved(sheet)) throw new Refusal('sheet_moved');
  return sheet;
}

/** Deletes or restores a sheet. Its marks stay as they are; a repeat changes nothing. */
export async function setSheetDeleted(
  write: Write,
  member: Member,
  place: Place,
  deleted: boolean,
): Promise<void> {
  const { db, now, changed } = write;
  const sheet = await sheetAt(db, place);
  if (deleted === (sheet.deletedIn !== null)) return;
  const revision = sheet.revision + 1;
  await db
    .updateTable('sheets')
    .set({ revision, deletedIn: deleted ? revision : null, revivedIn: null })
    .where('key', '=', sheet.key)
    .execute();
  await addEvent(db, {
    sheetKey: sheet.key,
    revision,
    kind: deleted ? 'delete' : 'restore',
    byKey: member.key,
    rank: now,
    receivedAt: now,
  });
  if (deleted) await withdrawNewcomers(write, place, sheet.key);
  else await bringBackNewcomers(write, place, sheet);
  changed('attendance', place.klass.id);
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

/** Makes a sheet what it was after an earlier revision. A repeat changes nothing. */
export async function putBackSheet(
  write: Write,
  member: Member,
  place: Place,
  { revision: backTo, baseRevision }: { revision: number; baseRevision?: number },
): Promise<void> {
  const { db, now } = write;
  const sheet = await sheetAt(db, place);
  if (sheet.deletedIn !== null) throw new Refusal('no_sheet');
  const { values, takenAt } = await readVersion(db, sheet.key, backTo);
  const held = await loadHeld(db, sheet);
  const students = await loadStudents(db, place.klass.key);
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
  if (!differs && (takenAt === null) === (sheet.takenAt === null)) return;
  if (baseRevision !== undefined && baseRevision < sheet.revision)
    throw new Refusal('sheet_changed');

  await db.deleteFrom('marks').where('sheetKey', '=', sheet.key).execute();
  await updateDisputes(db, sheet.key, after, [], () => true);
  const { revision } = stamp;
  const next = { ...sheet, revision, takenAt, takenByKey: member.key, updatedAt: now };
  await storeSheet(write, next, students, after, 0);
  await addEvent(db, {
    ...stamp,
    sheetKey: sheet.key,
    kind: 'putBack',
    receivedAt: now,
    changes: wholeVersion(held, after),
    startsOver: 1,
    rollAt: takenAt,
    detail: JSON.stringify({ backTo } satisfies EventDetail),
  });
  write.changed('attendance', place.klass.id);
}
