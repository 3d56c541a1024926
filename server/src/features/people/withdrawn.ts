import { sql } from 'kysely';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';

/*
 * A person whom a sheet created is out of sight while that sheet is deleted. Their row leads to
 * nobody, so every list that leaves out merged people leaves them out too.
 */
const NOBODY = 0;

/** Hides those of whom the school has recorded nothing else. */
export async function hideUnused({ db, changed }: Write, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  const unused = ['enrollments', 'memberships', 'observations', 'submissions'].map(
    (table) => sql`not exists (select 1 from ${sql.table(table)} where "personKey" = people.key)`,
  );
  await sql`update people set "mergedIntoKey" = ${NOBODY} where ${keyIn('key', keys)}
    and "mergedIntoKey" is null and "birthDate" is null and phone is null and "eraseAt" is null
    and ${sql.join(unused, sql` and `)}`.execute(db);
  changed('people');
}

/** Shows them again, and gives those who were hidden. A merged person's id shows the survivor. */
export async function unhide(
  { db, schoolKey, changed }: Write,
  who: { ids: string[] } | { keys: Iterable<number> },
): Promise<{ key: number; id: string }[]> {
  const named =
    'keys' in who
      ? keyIn('key', who.keys)
      : sql<boolean>`key in (select coalesce(nullif("mergedIntoKey", ${NOBODY}), key) from people
          where id in (${sql.join(who.ids)}))`;
  const shown = await db
    .updateTable('people')
    .set({ mergedIntoKey: null })
    .where(named)
    .where('schoolKey', '=', schoolKey)
    .where('mergedIntoKey', '=', NOBODY)
    .returning(['key', 'id'])
    .execute();
  if (shown.length > 0) changed('people');
  return shown;
}
