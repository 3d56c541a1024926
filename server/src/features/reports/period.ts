import {
  groupBy,
  NO_MARKS,
  pool,
  SHEET_FIGURES,
  withRate,
  type PeriodReport,
  type SheetFigure,
  type Tally,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { inOrderOf, keyIn, keysInPieces } from '../../db/sql';
import { yieldThread } from '../../support/thread';
import { countSheets, drainPeople, noCounts, PACKED_SHEETS } from '../rolls/packed';
import type { Coverage } from './coverage';
import { stretches } from './stretches';

type Figures = Record<SheetFigure, number>;

interface ClassSums {
  figures: Figures;
  /** The marks of everyone on one of its rolls. */
  people: Map<number, Tally>;
}

const noSums = (): ClassSums => ({
  figures: { visitors: 0, bibles: 0, offeringCents: 0 },
  people: new Map(),
});

function addTally(tallies: Map<number, Tally>, key: number, more: Tally): void {
  tallies.set(key, pool([more, tallies.get(key) ?? NO_MARKS]));
}

interface CountedClass extends ClassSums {
  id: string;
  name: string;
  enrolled: Set<number>;
}

/** The classes in use, and the archived ones that have a sheet or a student in the period. */
async function countClasses(db: Db, coverage: Coverage): Promise<CountedClass[]> {
  const byClass = new Map<number, ClassSums>();
  const counts = noCounts();
  for (const stretch of stretches(coverage)) {
    const { rows } = await sql<Figures & { classKey: number; packed: string }>`
      select "classKey", sum(visitors) as visitors, sum(bibles) as bibles,
        sum("offeringCents") as "offeringCents", ${PACKED_SHEETS} as packed
      from sheets where ${stretch} group by "classKey"`.execute(db);
    for (const row of rows) {
      const sums = byClass.get(row.classKey) ?? noSums();
      byClass.set(row.classKey, sums);
      for (const figure of SHEET_FIGURES) sums.figures[figure] += row[figure];
      countSheets(row.packed, counts);
      for (const one of drainPeople(counts)) addTally(sums.people, one.key, one);
    }
  }
  const enrolments = await db
    .selectFrom('enrollments')
    .select(['classKey', 'personKey'])
    .where(coverage.enrolments)
    .execute();
  const enrolled = groupBy(enrolments, ({ classKey }) => classKey);
  return coverage.classes
    .filter(({ key, archivedOn }) => !archivedOn || byClass.has(key) || enrolled.has(key))
    .map(({ key, id, name }) => ({
      id,
      name,
      enrolled: new Set(enrolled.get(key)?.map(({ personKey }) => personKey)),
      ...(byClass.get(key) ?? noSums()),
    }));
}

export async function reportByClass(db: Db, coverage: Coverage): Promise<PeriodReport> {
  const classes = await countClasses(db, coverage);
  const [enrolled, came, whole] = [new Set<number>(), new Set<number>(), noSums().figures];
  for (const one of classes) {
    for (const key of one.enrolled) enrolled.add(key);
    for (const [key, { present }] of one.people) if (present > 0) came.add(key);
    for (const figure of SHEET_FIGURES) whole[figure] += one.figures[figure];
  }
  const rows = classes.map(({ id, name, people, enrolled, figures }) => ({
    id,
    name,
    ...withRate(pool(people.values())),
    enrolled: enrolled.size,
    ...figures,
  }));
  return {
    rows,
    ...withRate(pool(rows)),
    enrolled: enrolled.size,
    peoplePresent: came.size,
    ...whole,
  };
}

export async function reportByStudent(db: Db, coverage: Coverage): Promise<PeriodReport> {
  const marks = new Map<number, Tally>();
  const classNames = new Map<number, string[]>();
  for (const { name, people, enrolled } of await countClasses(db, coverage)) {
    for (const [key, tally] of people) addTally(marks, key, tally);
    for (const key of new Set([...enrolled, ...people.keys()]))
      classNames.set(key, [...(classNames.get(key) ?? []), name]);
    await yieldThread();
  }
  const pieces = await keysInPieces(
    db
      .selectFrom('people')
      .select('key')
      .where(keyIn('key', classNames.keys()))
      .orderBy('nameKey')
      .orderBy('key'),
  );
  const rows: PeriodReport['rows'] = [];
  for (const keys of pieces) {
    const people = await db
      .selectFrom('people')
      .select(['key', 'id', 'fullName as name'])
      .where(keyIn('key', keys))
      .execute();
    for (const { key, id, name } of inOrderOf(keys, people)) {
      const { present, expected } = marks.get(key) ?? NO_MARKS;
      rows.push(withRate({ id, name, classNames: classNames.get(key), present, expected }));
    }
  }
  return { rows, ...withRate(pool(rows)) };
}
