import type { Connection } from '../db/connection';
import type { Db } from '../db/schema';
import { openSqlite } from '../db/sqlite';
import { writeToSchool } from '../db/write';

interface Standing {
  id: string;
  key: number;
  schoolKey: number;
  eraseAt: number | null;
  /** The school's, which tells the later of two files. */
  revision: number;
}

/** A merged person shares the survivor's date. */
const standingsIn = (db: Db): Promise<Standing[]> =>
  db
    .selectFrom('people')
    .innerJoin('people as survivor', (join) =>
      join.on((eb) =>
        eb('survivor.key', '=', eb.fn.coalesce('people.mergedIntoKey', 'people.key')),
      ),
    )
    .innerJoin('schools', 'schools.key', 'people.schoolKey')
    .select(['people.id', 'people.key', 'people.schoolKey', 'survivor.eraseAt', 'revision'])
    .execute();

/** By person, what the latest of these files says of erasing them. A damaged file says nothing. */
export async function readPendingErasures(files: string[]): Promise<Map<string, Standing>> {
  const latest = new Map<string, Standing>();
  for (const file of files) {
    let connection: Connection | undefined;
    try {
      connection = openSqlite(file, { readonly: true });
      for (const one of await standingsIn(connection.db))
        if (one.revision > (latest.get(one.id)?.revision ?? -1)) latest.set(one.id, one);
    } catch {
      continue;
    } finally {
      await connection?.close();
    }
  }
  return latest;
}

/** An erasure that was asked for after the backup stays asked for, and one called off stays off. */
export async function keepPendingErasures(
  connection: Connection,
  latest: Map<string, Standing>,
  now: number,
): Promise<void> {
  for (const { id, key, schoolKey, eraseAt, revision } of await standingsIn(connection.db)) {
    const later = latest.get(id);
    if (!later || later.revision <= revision || later.eraseAt === eraseAt) continue;
    await writeToSchool(connection, schoolKey, now, async ({ db, changed }) => {
      await db
        .updateTable('people')
        .set({ eraseAt: later.eraseAt })
        .where('key', '=', key)
        .where('mergedIntoKey', 'is', null)
        .where('erased', '=', 0)
        .execute();
      changed('people');
    });
  }
}
