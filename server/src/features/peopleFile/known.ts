import { groupBy, isEmptySpan, type Day } from '@sunday-school/core';
import type { ClassRef } from '../../access/classes';
import { unpack } from './packed';
import { classKey } from './read';
import type { KnownPerson, Snapshot } from './snapshot';

export interface KnownClass extends ClassRef {
  /** What a file's name for it is compared with. */
  sameKey: string;
}

export interface Place {
  personKey: number;
  klass: KnownClass;
  /** They are in it, or are due to be. */
  isCurrent: boolean;
}

/** What a file is compared with. */
export interface Known {
  classes: KnownClass[];
  /** Merged ones too, whose names and ids lead to the survivor. */
  people: KnownPerson[];
  /** By person. */
  places: Map<number, Place[]>;
  /** The person's key, by a row's digest. */
  imported: Map<string, number>;
}

export function knownOf(school: Snapshot, today: Day): Known {
  const classes = school.classes.map((one) => ({ ...one, sameKey: classKey(one.name) }));
  const pieces = school.pieces.map(unpack);
  const people = pieces.flatMap((piece) => piece.people);
  const enrolments = pieces.flatMap((piece) => piece.enrolments);
  const imported = pieces.flatMap((piece) => piece.imported);
  const byKey = new Map(classes.map((klass) => [klass.key, klass]));
  const places = enrolments.flatMap((one): Place[] => {
    const klass = byKey.get(one.classKey);
    if (!klass) return [];
    const isCurrent = !klass.archivedOn && !isEmptySpan(one) && (one.until ?? today) >= today;
    return [{ personKey: one.personKey, klass, isCurrent }];
  });
  return {
    classes,
    people,
    places: groupBy(places, ({ personKey }) => personKey),
    imported: new Map(imported.map(({ digest, personKey }) => [digest, personKey])),
  };
}
