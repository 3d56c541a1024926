import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';

export interface Named {
  key: number;
  id: string;
  name: string;
}

/** These people in order of name, or the first few of them. */
export async function inNameOrder(db: Db, keys: number[], limit = keys.length): Promise<Named[]> {
  if (keys.length === 0) return [];
  const { rows } = await sql<Named>`select key, id, "fullName" as name from people
    where ${keyIn('key', keys)} order by "nameKey", key limit ${limit}`.execute(db);
  return rows;
}
