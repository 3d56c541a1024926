import { groupBy, type Day, type SheetSave } from '@sunday-school/core';
import { sql } from 'kysely';
import { findPeople } from '../../access/people';
import { bit, type Db, type Tables } from '../../db/schema';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { beginByDefault } from '../enrollments/defaults';
import { canCount, NO_DAYS, notBefore, type Part } from '../enrollments/parts';
import { newEnrolment, reshapeClass, withParts } from '../enrollments/reshape';
import { addQueuedPerson, endAtErasure } from '../people/queued';
import { hideUnused, unhide } from '../people/withdrawn';
import { flagLookAlikes } from './lookAlikes';
import type { Place, SheetRow } from './sheets';
import type { Stamp } from './ranks';

/* A newcomer's enrolment belongs to the sheet on which they were added, and shares its fate. */

type Newcomer = Tables['newcomers'];
type Wanted = NonNullable<SheetSave['newcomers']>;

const NO_FLAG = { likeKey: null, likeIn: null };

const newcomersOf = (db: Db, sheetKey: number): Promise<Newcomer[]> =>
  db.selectFrom('newcomers').selectAll().where('sheetKey', '=', sheetKey).execute();

async function addRows(db: Db, rows: Newcomer[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('newcomers')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const fromDate = (date: Day): Part[] => [{ since: date, until: null }];

/** Enrols people with a sheet, as of `at`. No other roll that is stored gains an absentee by it. */
async function tie(
  write: Write,
  { klass, date }: Place,
  sheetKey: number,
  parts: Map<number, Part[]>,
  at = write.now,
): Promise<void> {
  if (parts.size === 0) return;
  const reach = { classKey: klass.key, from: date, but: sheetKey };
  const begunAt = await beginByDefault(write, reach, parts.keys(), at);
  await reshapeClass(write, klass, (all) => [
    ...all,
    ...[...parts].flatMap(([personKey, own]) =>
      own.map((part) => newEnrolment(personKey, { ...part, begunAt, sheetKey })),
    ),
  ]);
}

/** Creates and enrols a save's newcomers, and gives their keys. One who cannot be enrolled is left out. */
export async function admitNewcomers(
  write: Write,
  place: Place,
  { key: sheetKey }: SheetRow,
  wanted: Wanted,
  by: Stamp & { seen: number },
  /** Of a replay: the days on which they count as they first did. */
  former?: Part,
): Promise<number[]> {
  const { db, schoolKey } = write;
  const ids = wanted.map(({ personId }) => personId);
  const created = new Set((await unhide(write, { ids })).map(({ id }) => id));
  for (const one of wanted) {
    if (await addQueuedPerson(write, one)) created.add(one.personId);
  }
  const people = [...(await findPeople(db, schoolKey, ids)).values()]
    .filter(({ id, archived, erased }) => !archived || (erased && (former || created.has(id))))
    .map((person) => ({ ...person, created: created.has(person.id) }));
  await addRows(
    db,
    people.map(({ key, created }) => ({
      ...NO_FLAG,
      sheetKey,
      personKey: key,
      created: bit(created),
      revision: by.revision,
      source: by.source,
      withdrawn: null,
    })),
  );
  await flagLookAlikes(db, sheetKey, people, by);
  const parts = new Map(people.map(({ key }) => [key, fromDate(place.date)]));
  await tie(write, place, sheetKey, parts, former ? write.now : Math.floor(by.rank));
  if (former && canCount(former)) {
    await reshapeClass(write, place.klass, (all) => [
      ...all,
      ...people.map(({ key }) => newEnrolment(key, { ...former, sheetKey })),
    ]);
  }
  for (const person of people) if (person.erased) await endAtErasure(write, person);
  return [...parts.keys()];
}

/** Those who left the class with a deleted sheet. A phone that still lists them may mark them. */
export async function withdrawnAmong(db: Db, classKey: number, people: Wanted): Promise<Wanted> {
  if (people.length === 0) return [];
  return db
    .selectFrom('people')
    .innerJoin('newcomers', 'newcomers.personKey', 'people.key')
    .innerJoin('sheets', 'sheets.key', 'newcomers.sheetKey')
    .select('people.id as personId')
    .where(
      'people.id',
      'in',
      people.map(({ personId }) => personId),
    )
    .where('classKey', '=', classKey)
    .where('withdrawn', 'is not', null)
    .execute();
}

/**
 * Takes back the enrolments that came with a sheet, and gives the parts of each. That of someone who
 * is marked on another of the class's sheets passes to that sheet instead.
 */
async function untie(
  write: Write,
  { klass, date }: Place,
  sheetKey: number,
  rows: readonly Newcomer[],
): Promise<{ parts: Map<number, Part[]>; heirs: Map<number, number> }> {
  const { db } = write;
  const marks = await db
    .selectFrom('sheets')
    .innerJoin('marks', 'marks.sheetKey', 'sheets.key')
    .select(['sheetKey', 'personKey', 'date'])
    .where('classKey', '=', klass.key)
    .where('sheets.key', '<>', sheetKey)
    .where('deletedIn', 'is', null)
    .where(
      keyIn(
        'personKey',
        rows.map(({ personKey }) => personKey),
      ),
    )
    .orderBy('date')
    .execute();
  const parts = new Map<number, Part[]>();
  const heirs = new Map<number, number>();
  await reshapeClass(write, klass, (all) => {
    for (const [personKey, own] of groupBy(all, (one) => one.personKey)) {
      const spans = own.flatMap((one) => one.parts);
      const tied = spans.filter((part) => part.sheetKey === sheetKey);
      if (tied.length === 0) continue;
      parts.set(personKey, tied);
      // The earlier marks of a returning student belong to their earlier enrolment.
      const heir = marks.find(
        (mark) =>
          mark.personKey === personKey && (mark.date > date || tied.length === spans.length),
      );
      if (heir) heirs.set(personKey, heir.sheetKey);
    }
    return all.flatMap((one) =>
      withParts(one, (part) => {
        if (part.sheetKey !== sheetKey) return [part];
        const heir = heirs.get(one.personKey);
        return heir ? [{ ...part, sheetKey: heir }] : [];
      }),
    );
  });
  await addRows(
    db,
    rows.flatMap((row) => {
      const heir = heirs.get(row.personKey);
      return heir ? [{ ...row, ...NO_FLAG, sheetKey: heir, revision: 0 }] : [];
    }),
  );
  return { parts, heirs };
}

/** A deleted sheet's newcomers leave the class and, if it created them, the school's people. */
export async function withdrawNewcomers(
  write: Write,
  place: Place,
  sheetKey: number,
): Promise<void> {
  const { db } = write;
  const rows = await newcomersOf(db, sheetKey);
  if (rows.length === 0) return;
  const { parts, heirs } = await untie(write, place, sheetKey, rows);
  for (const { personKey } of rows) {
    const own = sql<boolean>`"sheetKey" = ${sheetKey} and "personKey" = ${personKey}`;
    const withdrawn = JSON.stringify(parts.get(personKey) ?? []);
    if (heirs.has(personKey)) await db.deleteFrom('newcomers').where(own).execute();
    else await db.updateTable('newcomers').set({ withdrawn }).where(own).execute();
  }
  await hideUnused(
    write,
    rows.filter(({ created }) => created).map(({ personKey }) => personKey),
  );
}

/** A sheet that counts again has its newcomers back, and anyone on it who left with another sheet. */
export async function bringBackNewcomers(
  write: Write,
  place: Place,
  { key: sheetKey }: SheetRow,
): Promise<void> {
  const { db } = write;
  const parts = new Map<number, Part[]>();
  for (const { personKey, withdrawn } of await newcomersOf(db, sheetKey)) {
    const own = JSON.parse(withdrawn ?? '[]') as Part[];
    if (own.length > 0) parts.set(personKey, own);
  }
  const { rows: strays } = await sql<{ personKey: number }>`select "personKey" from marks
    where "sheetKey" = ${sheetKey} and "personKey" not in
      (select "personKey" from enrollments where "classKey" = ${place.klass.key})`.execute(db);
  for (const { personKey } of strays) {
    if (!parts.has(personKey)) parts.set(personKey, fromDate(place.date));
  }
  await db
    .updateTable('newcomers')
    .set({ withdrawn: null })
    .where('sheetKey', '=', sheetKey)
    .execute();
  if (parts.size === 0) return;

  const hidden = new Set((await unhide(write, { keys: parts.keys() })).map(({ key }) => key));
  const returning = { ...NO_FLAG, sheetKey, revision: 0, source: '', withdrawn: null };
  await addRows(
    db,
    [...parts.keys()].map((key) => ({
      ...returning,
      personKey: key,
      created: bit(hidden.has(key)),
    })),
  );
  await tie(write, place, sheetKey, await withoutArchived(db, parts));
}

/** Someone who was archived meanwhile keeps their mark, and is expected on no other sheet. */
async function withoutArchived(db: Db, parts: Map<number, Part[]>): Promise<Map<number, Part[]>> {
  const archived = await db
    .selectFrom('people')
    .select('key')
    .where(keyIn('key', parts.keys()))
    .where('archived', '=', 1)
    .execute();
  return new Map([...parts, ...archived.map(({ key }): [number, Part[]] => [key, [NO_DAYS]])]);
}

/** A moved sheet takes its newcomers along. `shift` is what its revisions gain there. */
export async function carryNewcomers(
  write: Write,
  from: Place & { sheetKey: number },
  to: Place & { sheetKey: number },
  shift: number,
): Promise<void> {
  const { db } = write;
  const rows = await newcomersOf(db, from.sheetKey);
  if (rows.length === 0) return;
  const { sheetKey, date } = to;
  if (from.klass.key === to.klass.key) {
    const begunAt = await beginByDefault(
      write,
      { classKey: to.klass.key, from: date },
      rows.map(({ personKey }) => personKey),
    );
    // The days that it covered already count as they did; those that it gains are begun now.
    const follow = (part: Part): Part[] => [
      { ...notBefore(part, date), sheetKey },
      { ...part, since: date, begunAt, sheetKey },
    ];
    await reshapeClass(write, to.klass, (all) =>
      all.flatMap((one) =>
        withParts(one, (part) => (part.sheetKey === from.sheetKey ? follow(part) : [part])),
      ),
    );
  } else {
    const { parts } = await untie(write, from, from.sheetKey, rows);
    const fresh = new Map([...parts.keys()].map((key) => [key, fromDate(date)]));
    await tie(write, to, sheetKey, await withoutArchived(db, fresh));
  }
  await db.deleteFrom('newcomers').where('sheetKey', '=', from.sheetKey).execute();
  await addRows(
    db,
    rows.map((row) => ({
      ...row,
      sheetKey,
      revision: row.revision + shift,
      likeIn: row.likeIn && row.likeIn + shift,
    })),
  );
}
