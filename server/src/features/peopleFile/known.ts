import { groupBy, isEmptySpan } from '@sunday-school/core';
import { ownClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import { classKey } from './read';

export interface KnownClass extends ClassRef {
  /** What a file's name for it is compared with. */
  sameKey: string;
}

export type KnownPerson = Pick<
  PersonRow,
  | 'key'
  | 'id'
  | 'fullName'
  | 'nameKey'
  | 'birthDate'
  | 'phone'
  | 'archived'
  | 'erased'
  | 'mergedIntoKey'
>;

export interface Place {
  personKey: number;
  klass: KnownClass;
  /** They are in it, or are due to be. */
  isCurrent: boolean;
}

/** What a file is compared with. */
export interface Known {
  stamp: string;
  classes: KnownClass[];
  /** Merged ones too, whose names and ids lead to the survivor. */
  people: KnownPerson[];
  /** By person. */
  places: Map<number, Place[]>;
  /** The person's key, by a row's digest. */
  imported: Map<string, number>;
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

export async function readKnown(db: Db, member: Member): Promise<Known> {
  const { schoolKey, today } = member;
  // Read first, so that a change during the other reads makes it old.
  const stamp = await stampOf(db, schoolKey);
  const classes = (await ownClasses(db, member)).map((one) => ({
    ...one,
    sameKey: classKey(one.name),
  }));
  const people = await db
    .selectFrom('people')
    .select([
      'key',
      'id',
      'fullName',
      'nameKey',
      'birthDate',
      'phone',
      'archived',
      'erased',
      'mergedIntoKey',
    ])
    .where('schoolKey', '=', schoolKey)
    .orderBy('key')
    .execute();
  const enrolments = await db
    .selectFrom('classes')
    .innerJoin('enrollments', 'enrollments.classKey', 'classes.key')
    .select(['personKey', 'classKey', 'since', 'until'])
    .where('schoolKey', '=', schoolKey)
    .execute();
  const imported = await db
    .selectFrom('importedRows')
    .select(['digest', 'personKey'])
    .where('schoolKey', '=', schoolKey)
    .execute();
  const byKey = new Map(classes.map((klass) => [klass.key, klass]));
  const places = enrolments.flatMap((one): Place[] => {
    const klass = byKey.get(one.classKey);
    if (!klass) return [];
    const isCurrent = !klass.archivedOn && !isEmptySpan(one) && (one.until ?? today) >= today;
    return [{ personKey: one.personKey, klass, isCurrent }];
  });
  return {
    stamp,
    classes,
    people,
    places: groupBy(places, ({ personKey }) => personKey),
    imported: new Map(imported.map(({ digest, personKey }) => [digest, personKey])),
  };
}
