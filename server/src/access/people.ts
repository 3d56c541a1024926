import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/schema';
import { permitted, Refusal } from '../support/refusal';

export type PersonRow = Selectable<Tables['people']>;

/** The school's people by id. The id of a merged person leads to the survivor. */
export async function findPeople(
  db: Db,
  schoolKey: number,
  ids: readonly string[],
): Promise<Map<string, PersonRow>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('people as asked')
    .innerJoin('people', (join) =>
      join.on((eb) => eb('people.key', '=', eb.fn.coalesce('asked.mergedIntoKey', 'asked.key'))),
    )
    .selectAll('people')
    .select('asked.id as askedId')
    .where('asked.id', 'in', ids)
    .execute();
  return new Map(
    rows
      .filter((row) => row.schoolKey === schoolKey && row.mergedIntoKey === null)
      .map(({ askedId, ...row }) => [askedId, row]),
  );
}

export async function ownPerson(db: Db, schoolKey: number, id: string): Promise<PersonRow> {
  return permitted((await findPeople(db, schoolKey, [id])).get(id));
}

export function requireUnerased(person: Pick<PersonRow, 'erased'>): void {
  if (person.erased) throw new Refusal('person_erased');
}
