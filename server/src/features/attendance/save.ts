import { randomUUID } from 'node:crypto';
import {
  isOnRoll,
  lastSheetDay,
  rankSave,
  SHEET_FIGURES,
  takesRoll,
  type Mark,
  type SheetSave,
} from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { findPeople } from '../../access/people';
import { bit, type Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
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
import { findDestination, type Destination } from './forward';
import { admitNewcomers, bringBackNewcomers, withdrawnAmong } from './newcomers';
import { reviewNotices } from './notices';
import { receiptOf, type FirstTime } from './receipts';
import { readRoll } from './roll';
import { isMoved, studentsIn, type Place, type SheetRow, type Student } from './sheets';
import {
  hasTakenRollSince,
  loadHeld,
  loadUnseen,
  madeAtOf,
  sourceOf,
  type HeldValues,
  type Stamp,
} from './standing';
import { addBlankSheet, clearSheet, storeSheet } from './store';
import { addressOf, noteTurn, type Author } from './turns';

/** A save's values, under its id. */
export type Save = Omit<SheetSave, 'updatedAt'> & { saveId: string };

export interface Saved {
  saveId: string;
  receipt: string;
  skipped: Mark[];
  /** Where it was applied, which after a move is not where it was sent. */
  place: Place;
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

/**
 * Whoever saw the sheet deleted saw it blank, and must not inherit its marks. Any other save was
 * made for the sheet as it stood, and revives it.
 */
function startsOver({ sheet, around, save }: Destination, rank: number): boolean {
  if (!sheet || sheet.deletedIn === null) return false;
  if (isMoved(sheet)) return true;
  return save.baseRevision === undefined
    ? rank >= (around.deletedAt ?? 0)
    : save.baseRevision >= sheet.deletedIn;
}

/** The row that a save applies to: as it stands, new, emptied or revived. */
export async function openSheet(
  write: Write,
  member: Member,
  { sheet, place }: Pick<Destination, 'sheet' | 'place'>,
  afresh: boolean,
): Promise<SheetRow> {
  if (!sheet) return addBlankSheet(write, member, place);
  if (afresh) return clearSheet(write.db, sheet);
  if (sheet.deletedIn === null) return sheet;
  await bringBackNewcomers(write, place, sheet);
  return { ...sheet, revivedIn: sheet.revision + 1 };
}

/** Enrols a save's newcomers, and gives their keys. */
async function enrolFrom(
  write: Write,
  member: Member,
  { place, save }: Destination,
  sheet: SheetRow,
  stamp: Stamp,
): Promise<number[]> {
  const students = await studentsIn(write, place.klass.key);
  const known = new Set(students.map(({ personId }) => personId));
  const strangers = (save.marks ?? []).filter((mark) => mark.present && !known.has(mark.personId));
  const wanted = [
    ...(save.newcomers ?? []),
    ...(await withdrawnAmong(write.db, place.klass.key, strangers)),
  ];
  if (wanted.length === 0) return [];
  const seen = wanted.map(({ personId }) => save.seen?.[personId] ?? save.baseRevision ?? 0);
  const by = { ...stamp, seen: Math.min(...seen) };
  return admitNewcomers(write, place, sheet, wanted, by);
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
    arriving.set(subject, { ...stamp, value });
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

/** When a save took the roll. One made this instant comes after all that is stored. */
function rollTime(now: number, madeAt: number, students: readonly Student[]): number {
  if (madeAt < now) return madeAt;
  return students
    .flatMap(({ spans }) => spans)
    .reduce((at, { begunAt = 0, endedAt = 0 }) => Math.max(at, begunAt, endedAt), now);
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
): Promise<Pick<Saved, 'skipped' | 'stored'>> {
  const { db } = write;
  const { revision, rank } = stamp;
  const isBlank = afresh || before.revision === 0;
  const held: HeldValues = isBlank ? new Map() : await loadHeld(db, before);
  const students = await studentsIn(write, place.klass.key);
  const reading = await readSave(write, students, save, stamp);
  const { arriving, skipped, sight } = reading;
  for (const key of admitted) {
    if (!arriving.has(key) && !held.has(key)) arriving.set(key, { ...stamp, value: 0 });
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
    ...{ revision, rank, receivedAt, rollAt, turn },
    sheetKey: sheet.key,
    kind: 'save',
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

type Applied = Pick<Saved, 'skipped' | 'stored'> & { first: FirstTime };

async function applySave(
  write: Write,
  member: Member,
  destination: Destination,
  saveId: string,
  madeAt: number,
): Promise<Applied> {
  const { now } = write;
  const { place, sheet, around, save } = destination;
  const rank = rankSave(madeAt, around);
  const first: FirstTime = {
    ...{ rank, receivedAt: now, rollAt: null },
    ...{ epoch: member.epoch, turn: around.turn },
  };
  if (sheet && save.reviewed !== undefined) {
    sheet.revivedIn = await reviewNotices(write.db, member, sheet, save.reviewed);
    write.changed('attendance', place.klass.id);
  }
  if (!hasValues(save)) return { skipped: [], first };

  const afresh = startsOver(destination, rank);
  const before = await openSheet(write, member, destination, afresh);
  const revision = before.revision + 1;
  const stamp = { rank, revision, byKey: member.key, source: sourceOf(save.queueId, member.key) };
  const admitted = await enrolFrom(write, member, destination, before, stamp);
  if (takesRoll(save))
    first.rollAt = rollTime(now, madeAt, await studentsIn(write, place.klass.key));
  const isLatest = rank >= (around.peak ?? rank);
  const landing = { ...first, place, before, afresh, stamp, isLatest, admitted };
  const stored = await storeSave(write, member, { ...save, saveId }, landing);
  if (sheet && sheet.deletedIn !== null && !isMoved(sheet))
    first.turn = await noteTurn(write, member, [place], { kind: afresh ? 'clear' : 'restore' });
  return { ...stored, first };
}

async function recallSave(db: Db, sheet: SheetRow, saveId: string): Promise<Applied> {
  const { skipped, ...first } = await db
    .selectFrom('sheetEvents')
    .select(['rank', 'receivedAt', 'rollAt', 'epoch', 'turn', 'skipped'])
    .where('sheetKey', '=', sheet.key)
    .where('saveId', '=', saveId)
    .executeTakeFirstOrThrow();
  return { skipped: JSON.parse(skipped) as Mark[], first };
}

async function whenEnrolled(
  write: Write,
  { place, save }: Destination,
): Promise<number | undefined> {
  const [newcomer] = save.newcomers ?? [];
  if (!newcomer) return undefined;
  const students = await studentsIn(write, place.klass.key);
  const { spans } = students.find(({ personId }) => personId === newcomer.personId) ?? {};
  return spans?.find(({ since, sheetKey }) => sheetKey && since === place.date)?.begunAt;
}

/** Applies one save, once, to the sheet that it was made for. */
export async function saveSheet(
  write: Write,
  member: Member,
  sentTo: Place,
  sent: SheetSave,
  followsTurn?: number,
): Promise<Saved> {
  if (sentTo.date > lastSheetDay(member.today)) throw new Refusal('sheet_in_future');
  const { saveId = randomUUID() } = sent;
  const madeAt = madeAtOf(write.now, sent);
  const destination = await findDestination(write.db, sentTo, sent, madeAt, { followsTurn });
  const { place, sheet, around } = destination;
  const { first, ...applied } =
    sheet && around.repeat !== null
      ? await recallSave(write.db, sheet, saveId)
      : await applySave(write, member, destination, saveId, madeAt);
  first.begunAt = await whenEnrolled(write, destination);
  if (place !== sentTo) first.place = addressOf(place);
  const receipt = await receiptOf(write.db, [place], first.turn, { first });
  return { ...applied, saveId, place, receipt };
}
