import type { Span } from '@sunday-school/core';
import { ownClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import { keyIn, keysInPieces } from '../../db/sql';
import { pack, type Packed } from './packed';

const PERSON = [
  'key',
  'id',
  'fullName',
  'nameKey',
  'birthDate',
  'phone',
  'archived',
  'erased',
  'mergedIntoKey',
] as const;

export type KnownPerson = Pick<PersonRow, (typeof PERSON)[number]>;

interface Piece {
  people: KnownPerson[];
  enrolments: (Span & { personKey: number; classKey: number })[];
  imported: { digest: string; personKey: number }[];
}

/** The rows of a school that a file is compared with. */
export interface Snapshot {
  stamp: string;
  classes: ClassRef[];
  pieces: Packed<Piece>[];
}

/** Changes whenever the school's people, classes or enrolments do. */
export async function stampOf(db: Db, schoolKey: number): Promise<string> {
  const changes = await db
    .selectFrom('changes')
    .select('revision')
    .where('schoolKey', '=', schoolKey)
    .where('topic', 'in', ['people', 'classes'])
    .orderBy('revision')
    .execute();
  return changes.map(({ revision }) => revision).join();
}

async function readPiece(db: Db, keys: number[]): Promise<Piece> {
  return {
    people: await db
      .selectFrom('people')
      .select(PERSON)
      .where(keyIn('key', keys))
      .orderBy('key')
      .execute(),
    enrolments: await db
      .selectFrom('enrollments')
      .select(['personKey', 'classKey', 'since', 'until'])
      .where(keyIn('personKey', keys))
      .execute(),
    imported: await db
      .selectFrom('importedRows')
      .select(['digest', 'personKey'])
      .where(keyIn('personKey', keys))
      .execute(),
  };
}

export async function takeSnapshot(db: Db, member: Member): Promise<Snapshot> {
  const { schoolKey } = member;
  // Read first, so that a change during the other reads makes it old.
  const stamp = await stampOf(db, schoolKey);
  const classes = await ownClasses(db, member);
  const everyone = db.selectFrom('people').select('key').where('schoolKey', '=', schoolKey);
  const pieces: Snapshot['pieces'] = [];
  for (const keys of await keysInPieces(everyone.orderBy('key')))
    pieces.push(pack(await readPiece(db, keys)));
  return { stamp, classes, pieces };
}
