import { addDays, type Day, type SheetSave } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import type { Write } from '../../db/write';
import type { Part } from '../enrollments/parts';
import { addQueuedPerson, erasedAt } from '../people/queued';
import { hideUnused } from '../people/withdrawn';
import { mergeAgain } from './lookAlikes';
import { admitNewcomers } from './newcomers';
import type { FirstTime } from './receipts';
import { studentsIn, type Place, type SheetRow } from './sheets';
import type { Stamp } from './ranks';
import type { Turn } from './turns';

/* The people of a replayed save. */

type Wanted = NonNullable<SheetSave['newcomers']>;

/** The newcomers of a sheet that is gone may be marked on another, which then shows them again. */
export async function keepOutOfSight(write: Write, wanted: Wanted = []): Promise<void> {
  for (const newcomer of wanted) {
    const key = await addQueuedPerson(write, newcomer);
    if (key) await hideUnused(write, [key]);
  }
}

/** Those whom some sheet had brought to the class, and the erased, whom nobody can enrol again. */
async function straysAmong(write: Write, place: Place, marks: Wanted = []): Promise<Wanted> {
  const known = new Set((await studentsIn(write, place.klass.key)).map((one) => one.personId));
  const strays: Wanted = [];
  for (const { personId } of marks.filter((mark) => !known.has(mark.personId))) {
    const newcomer = await write.db
      .selectFrom('people')
      .leftJoin('newcomers', 'newcomers.personKey', 'people.key')
      .select('key')
      .where('id', '=', personId)
      .where((eb) => eb.or([eb('mergedIntoKey', '=', 0), eb('sheetKey', 'is not', null)]))
      .executeTakeFirst();
    if (newcomer || (await erasedAt(write.db, personId))) strays.push({ personId });
  }
  return strays;
}

/** The days on which an enrolment counts as it first did: up to a roll that was taken without it. */
async function formerPart(
  { db }: Write,
  { klass }: Place,
  since: Day,
  { epoch, receivedAt, begunAt = receivedAt }: FirstTime,
): Promise<Part> {
  const { date } = await db
    .selectFrom('sheets')
    .innerJoin('sheetEvents', 'sheetEvents.sheetKey', 'sheets.key')
    .select((eb) => eb.fn.min<Day | null>('date').as('date'))
    .where('classKey', '=', klass.key)
    .where('date', '>=', since)
    .where('epoch', '<>', epoch)
    .where('takenAt', '>=', begunAt)
    .whereRef('rollAt', '=', 'takenAt')
    .executeTakeFirstOrThrow();
  return { since, until: date && addDays(date, -1), begunAt };
}

/** Enrols a replay's newcomers as they were, merges those who were merged, and gives their keys. */
export async function readmit(
  write: Write,
  member: Member,
  { place, passed }: { place: Place; passed: Turn[] },
  sheet: SheetRow,
  save: Pick<SheetSave, 'marks' | 'newcomers'>,
  stamp: Stamp,
  first: FirstTime,
): Promise<number[]> {
  const isNewHere = passed.some(
    ({ classId, epoch }) => classId !== place.klass.id && epoch !== first.epoch,
  );
  const strays = isNewHere ? [] : await straysAmong(write, place, save.marks);
  const wanted = [...(save.newcomers ?? []), ...strays];
  if (wanted.length === 0) return [];

  // Restoring a sheet, or moving it to another class, began its newcomers' enrolments anew.
  const renewed = passed.findLast(
    ({ kind, classId, move }) => kind === 'restore' || (move && move.to.classId !== classId),
  );
  const dates = passed.filter(({ at }) => at > (renewed?.at ?? 0)).map(({ date }) => date);
  const since = dates.reduce((a, b) => (a > b ? a : b), place.date);
  const begunAt = renewed?.at ?? first.begunAt;
  const former = await formerPart(write, place, since, { ...first, begunAt });
  const by = { ...stamp, seen: 0 };
  const admitted = await admitNewcomers(write, place, sheet, wanted, by, former);
  for (const turn of passed) await mergeAgain(write, place, turn);
  const students = await studentsIn(write, place.klass.key);
  return admitted.filter((key) => students.some((student) => student.key === key));
}
