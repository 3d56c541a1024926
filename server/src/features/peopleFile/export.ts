import { groupBy, type Language } from '@sunday-school/core';
import { stringify } from 'csv-stringify/sync';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import { enrolledBetween } from '../../db/sql';
import { speaker } from '../../support/words';
import { joinClasses } from './classNames';
import { guard, LIST_SEPARATOR } from './csv';

export async function exportPeople(
  db: Db,
  { schoolKey, today }: Member,
  language: Language,
): Promise<string> {
  const people = await db
    .selectFrom('people')
    .select(['key', 'id', 'fullName', 'birthDate', 'phone', 'archived'])
    .where('schoolKey', '=', schoolKey)
    .where('mergedIntoKey', 'is', null)
    .where('erased', '=', 0)
    .orderBy('nameKey')
    .orderBy('key')
    .execute();
  const enrolments = await db
    .selectFrom('classes')
    .innerJoin('enrollments', 'enrollments.classKey', 'classes.key')
    .select(['personKey', 'name'])
    .where('schoolKey', '=', schoolKey)
    .where('archivedOn', 'is', null)
    .where(enrolledBetween(today, today))
    .orderBy('nameKey')
    .execute();
  const classesOf = groupBy(enrolments, ({ personKey }) => personKey);
  return peopleCsv(
    people.map((person) => ({
      ...person,
      classNames: classesOf.get(person.key)?.map(({ name }) => name) ?? [],
    })),
    language,
  );
}

type Exported = Pick<PersonRow, 'id' | 'fullName' | 'birthDate' | 'phone' | 'archived'> & {
  classNames: string[];
};

export function peopleCsv(people: Exported[], language: Language): string {
  const say = speaker(language);
  const header = (['name', 'birthDate', 'phone', 'classes', 'archived'] as const).map((column) =>
    say(`file.${column}`),
  );
  const rows = people.map((person) => [
    guard(person.fullName),
    person.birthDate ?? '',
    guard(person.phone ?? ''),
    guard(joinClasses(person.classNames)),
    person.archived ? say('file.yes') : '',
    person.id,
  ]);
  // Quoted throughout, so that a spreadsheet that splits at the other separator starts no new cell.
  return stringify([[...header, 'ID'], ...rows], {
    delimiter: LIST_SEPARATOR[language],
    record_delimiter: 'windows',
    quoted: true,
    quoted_empty: true,
    // Without the mark, Excel reads UTF-8 as the system's code page.
    bom: true,
  });
}
