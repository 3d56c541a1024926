import {
  groupBy,
  NO_MARKS,
  pool,
  withRate,
  type PeriodReport,
  type Tally,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { countSheets, drainPeople, noCounts, PACKED_SHEETS } from '../attendance/roll';
import type { Coverage } from './coverage';
import { inNameOrder } from './names';
import { stretches } from './stretches';

const FIGURES = ['visitors', 'bibles', 'offeringCents'] as const;
type Figures = Record<(typeof FIGURES)[number], number>;

interface ClassSums {
  figures: Figures;
  /** The marks of everyone on one of its rolls. */
  people: Map<number, Tally>;
}

const noSums = (): ClassSums => ({
  figures: { visitors: 0, bibles: 0, offeringCents: 0 },
  people: new Map(),
});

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
      for (const figure of FIGURES) sums.figures[figure] += row[figure];
      countSheets(row.packed, counts);
      for (const one of drainPeople(counts))
        sums.people.set(one.key, pool([one, sums.people.get(one.key) ?? NO_MARKS]));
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
    for (const figure of FIGURES) whole[figure] += one.figures[figure];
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
  const places = (await countClasses(db, coverage)).flatMap(({ name, people, enrolled }) =>
    Array.from(new Set([...enrolled, ...people.keys()]), (key) => ({
      key,
      className: name,
      marks: people.get(key) ?? NO_MARKS,
    })),
  );
  const byPerson = groupBy(places, ({ key }) => key);
  const rows = (await inNameOrder(db, [...byPerson.keys()])).map(({ key, id, name }) => {
    const own = byPerson.get(key) ?? [];
    const { present, expected } = pool(own.map(({ marks }) => marks));
    const classNames = own.map(({ className }) => className);
    return withRate({ id, name, classNames, present, expected });
  });
  return { rows, ...withRate(pool(rows)) };
}
