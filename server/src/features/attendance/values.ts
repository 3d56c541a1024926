import { isOnRoll, SHEET_FIGURES, takesRoll, type Mark, type SheetSave } from '@sunday-school/core';
import { findPeople } from '../../access/people';
import { bit, type Db } from '../../db/schema';
import type { Write } from '../../db/write';
import {
  leftByAuthor,
  leftByOthers,
  subjectOf,
  updateDisputes,
  weighValues,
  type Dispute,
  type Sight,
} from './disputes';
import { addEvent, type Subject } from './events';
import type { FirstTime } from './receipts';
import { readRoll } from '../rolls/packed';
import { studentsIn, type Place, type SheetRow, type Student } from './sheets';
import { hasTakenRollSince, loadHeld, loadUnseen, type HeldValues, type Stamp } from './ranks';
import { storeSheet } from './store';
import type { Author } from './turns';

/** A save's values, under its id. */
export type Save = Omit<SheetSave, 'updatedAt'> & { saveId: string };

export interface Stored {
  skipped: Mark[];
  /** The sheet and its class's students afterwards, where the save changed a value. */
  stored?: { sheet: SheetRow; students: Student[] };
}

/** A save in the terms of the sheet that it is applied to. */
interface Reading {
  students: Student[];
  arriving: HeldValues;
  skipped: Mark[];
  sight: Sight;
}

/** Turns a save into values by subject. A mark for someone who was never in the class is skipped. */
async function readSave(
  { db, schoolKey }: Write,
  students: Student[],
  save: Save,
  stamp: Stamp,
): Promise<Reading> {
  const keys = new Map(students.map(({ personId, key }) => [personId, key]));
  const marks = save.marks ?? [];
  const strangers = marks.map(({ personId }) => personId).filter((id) => !keys.has(id));
  for (const [id, survivor] of await findPeople(db, schoolKey, strangers)) {
    if (keys.has(survivor.id)) keys.set(id, survivor.key);
  }
  const arriving: HeldValues = new Map();
  const seen = new Map<Subject, number | undefined>();
  const take = (subject: Subject, item: string, value: number): void => {
    arriving.set(subject, { value, ...stamp });
    seen.set(subject, save.seen?.[item]);
  };
  for (const { personId, present } of marks) {
    const key = keys.get(personId);
    // Two marks lead to one person after a merge, and present wins.
    if (key !== undefined && !arriving.get(key)?.value) take(key, personId, bit(present));
  }
  for (const figure of SHEET_FIGURES) {
    if (save[figure] !== undefined) take(figure, figure, save[figure]);
  }
  return {
    students,
    arriving,
    skipped: marks.filter(({ personId }) => !keys.has(personId)),
    sight: (subject) => seen.get(subject) ?? save.baseRevision,
  };
}

/** Disagreements over rows that one side only left as they were. */
async function findLeftRows(
  db: Db,
  sheet: SheetRow,
  held: HeldValues,
  { students, arriving, sight }: Reading,
  { base, stamp, rollAt }: { base: number; stamp: Stamp; rollAt: number },
): Promise<Dispute[]> {
  const oldest = Math.min(base, ...[...arriving.keys()].map((one) => sight(one) ?? base));
  const unseen = await loadUnseen(db, sheet, oldest, stamp.source);
  if (unseen.length === 0) return [];
  const roll = readRoll(sheet.roll);
  const theirs = leftByOthers(held, arriving, unseen, sight, (key) => roll.has(key));
  // What came after the author's own roll was weighed against that roll when it arrived.
  if (await hasTakenRollSince(db, sheet, base, stamp.source)) return theirs;
  const listed = students.filter(({ spans }) =>
    isOnRoll(
      spans.filter(({ sheetKey }) => sheetKey !== sheet.key),
      { date: sheet.date, takenAt: rollAt },
      undefined,
    ),
  );
  const onScreen = new Set(listed.map(({ key }) => key));
  const later = unseen.filter(({ revision }) => revision > base);
  return [...theirs, ...leftByAuthor(held, arriving, later, stamp, (key) => onScreen.has(key))];
}

export const hasValues = (save: Omit<Save, 'saveId'>): boolean =>
  takesRoll(save) || SHEET_FIGURES.some((figure) => save[figure] !== undefined);

/** Where a save lands, and what its history row says of it. */
interface Landing extends Pick<FirstTime, 'rollAt' | 'receivedAt' | 'turn'> {
  place: Place;
  before: SheetRow;
  afresh: boolean;
  stamp: Stamp;
  isLatest: boolean;
  /** Its newcomers, who are absent unless they are marked. */
  admitted: number[];
}

/** Sets a save's values on its sheet, with its disagreements and its history row. */
export async function storeSave(
  write: Write,
  by: Author,
  save: Save,
  { place, before, afresh, stamp, isLatest, admitted, rollAt, receivedAt, turn }: Landing,
): Promise<Stored> {
  const { db } = write;
  const { revision, rank } = stamp;
  const isBlank = afresh || before.revision === 0;
  const held: HeldValues = isBlank ? new Map() : await loadHeld(db, before);
  const students = await studentsIn(write, place.klass.key);
  const reading = await readSave(write, students, save, stamp);
  const { arriving, skipped, sight } = reading;
  for (const key of admitted) {
    if (!arriving.has(key) && !held.has(key)) arriving.set(key, { value: 0, ...stamp });
  }
  const { after, changes, disputes } = weighValues(held, arriving, sight, revision);

  if (!isBlank) {
    const base = save.baseRevision;
    if (base !== undefined && rollAt !== null)
      disputes.push(...(await findLeftRows(db, before, held, reading, { base, stamp, rollAt })));
    // A disagreement ends when someone who has seen it sets the value.
    await updateDisputes(db, before.key, after, disputes, (one) => {
      const subject = subjectOf(one);
      return (
        after.get(subject)?.revision === revision && (sight(subject) ?? revision) >= one.revision
      );
    });
  }

  const next: SheetRow = {
    ...before,
    ...(isLatest && { takenByKey: by.key, takenBy: by.id, updatedAt: Math.floor(rank) }),
    revision,
    takenAt: rollAt === null ? before.takenAt : Math.min(rollAt, before.takenAt ?? rollAt),
  };
  const sheet = await storeSheet(write, next, students, after, before.revision);
  await addEvent(db, by, {
    sheetKey: sheet.key,
    kind: 'save',
    revision,
    rank,
    receivedAt,
    rollAt,
    turn,
    saveId: save.saveId,
    queueId: save.queueId,
    sequence: save.sequence,
    changes: JSON.stringify(changes),
    skipped: JSON.stringify(skipped),
    startsOver: bit(afresh),
  });
  write.changed('attendance', place.klass.id);
  return { skipped, stored: { sheet, students } };
}
