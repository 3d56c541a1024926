import { groupBy, guardCell, listSeparatorOf, type Day, type Language } from '@sunday-school/core';
import { stringify } from 'csv-stringify/sync';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import { enrolledBetween, inOrderOf, keyIn, keysInPieces } from '../../db/sql';
import { speaker } from '../../support/words';
import { joinClasses } from './classNames';

async function readPeople(db: Db, keys: number[], today: Day): Promise<Exported[]> {
  const people = await db
    .selectFrom('people')
    .select(['key', 'id', 'fullName', 'birthDate', 'phone', 'archived'])
    .where(keyIn('key', keys))
    .execute();
  const enrolments = await db
    .selectFrom('enrollments')
    .innerJoin('classes', 'enrollments.classKey', 'classes.key')
    .select(['personKey', 'name'])
    .where(keyIn('personKey', keys))
    .where('archivedOn', 'is', null)
    .where(enrolledBetween(today, today))
    .orderBy('nameKey')
    .execute();
  const classesOf = groupBy(enrolments, ({ personKey }) => personKey);
  return inOrderOf(keys, people).map((person) => ({
    classNames: classesOf.get(person.key)?.map(({ name }) => name) ?? [],
    ...person,
  }));
}

export async function exportPeople(
  db: Db,
  { schoolKey, today }: Member,
  language: Language,
): Promise<string> {
  const [first = [], ...others] = await keysInPieces(
    db
      .selectFrom('people')
      .select('key')
      .where('schoolKey', '=', schoolKey)
      .where('mergedIntoKey', 'is', null)
      // Only the archived can be erased, and the index alone answers for the others.
      .where((eb) => eb.or([eb('archived', '=', 0), eb('erased', '=', 0)]))
      .orderBy('nameKey')
      .orderBy('key'),
  );
  let text = peopleCsv(await readPeople(db, first, today), language);
  for (const keys of others)
    text += peopleCsv(await readPeople(db, keys, today), language, { isStart: false });
  return text;
}

type Exported = Pick<PersonRow, 'id' | 'fullName' | 'birthDate' | 'phone' | 'archived'> & {
  classNames: string[];
};

export function peopleCsv(people: Exported[], language: Language, { isStart = true } = {}): string {
  const say = speaker(language);
  const header = (['name', 'birthDate', 'phone', 'classes', 'archived'] as const).map((column) =>
    say(`file.${column}`),
  );
  const rows = people.map((person) => [
    guardCell(person.fullName),
    person.birthDate ?? '',
    guardCell(person.phone ?? ''),
    guardCell(joinClasses(person.classNames)),
    person.archived ? say('file.yes') : '',
    person.id,
  ]);
  // Quoted throughout, so that a spreadsheet that splits at the other separator starts no new cell.
  return stringify(isStart ? [[...header, 'ID'], ...rows] : rows, {
    delimiter: listSeparatorOf(language),
    record_delimiter: 'windows',
    quoted: true,
    quoted_empty: true,
    // Without the mark, Excel reads UTF-8 as the system's code page.
    bom: isStart,
  });
}
