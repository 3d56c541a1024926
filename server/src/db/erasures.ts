import { randomUUID } from 'node:crypto';
import { digest } from '../support/secrets';
import type { Db, Tables } from './schema';

type Kind = Tables['erasures']['kind'];

/** Notes an erasure by a digest of the id, which names nobody once the row is gone. */
export async function recordErasure(
  db: Db,
  kind: Kind,
  subjectId: string,
  now: number,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('erasures')
    .values({ id, kind, subjectHash: digest(subjectId), erasedAt: now })
    .execute();
  return id;
}

export async function wasErased(db: Db, kind: Kind, id: string): Promise<boolean> {
  const notes = db.selectFrom('erasures').select('id').where('kind', '=', kind);
  return !!(await notes.where('subjectHash', '=', digest(id)).executeTakeFirst());
}
