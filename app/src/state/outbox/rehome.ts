import { fold, groupBy } from '@sunday-school/core';
import type { NewEntry, QueuedChange } from './entries';

/* A class or a person that had to be made anew after a restore has another id, and only its name in common. */

interface Named {
  personId: string;
  fullName: string;
}

export interface Rehomed {
  change: QueuedChange;
  /** Those whom the class does not have, or not beyond doubt. */
  missing: Named[];
}

/** Each of these people among the students: the same id, or else a name that both lists have once. */
function matches(people: Named[], students: Named[]): Map<string, string> {
  const without = (these: Named[], those: Named[]): Map<string, Named[]> => {
    const ids = new Set(those.map(({ personId }) => personId));
    const rest = these.filter(({ personId }) => !ids.has(personId));
    return groupBy(rest, ({ fullName }) => fold(fullName));
  };
  const found = new Map(students.map(({ personId }) => [personId, personId]));
  const free = without(students, people);
  for (const [name, [person, ...namesakes]] of without(people, students)) {
    const [student, ...others] = free.get(name) ?? [];
    if (person && student && namesakes.length + others.length === 0)
      found.set(person.personId, student.personId);
  }
  return found;
}

export const canRehome = ({ kind }: QueuedChange): boolean =>
  kind === 'sheet' || kind === 'observation';

/** The change for a class with these students. A mark without a match stays, so the server gives it back. */
export function rehome({ change, about }: NewEntry, students: Named[]): Rehomed {
  if (change.kind === 'observation' && change.personId) {
    const person = about ?? { personId: change.personId, fullName: '' };
    const personId = matches([person], students).get(person.personId) ?? null;
    return { change: { ...change, personId }, missing: personId ? [] : [person] };
  }
  if (change.kind !== 'sheet') return { change, missing: [] };
  const { roll = [], newcomers = [], edits } = change;
  const found = matches(roll, students);
  const idOf = (personId: string): string => found.get(personId) ?? personId;
  const marks = Object.entries(edits.marks).map(([id, present]) => [idOf(id), present] as const);
  const created = newcomers.filter(({ personId, isNew }) => isNew && !found.has(personId));
  const isMissing = ({ personId }: Named): boolean =>
    personId in edits.marks &&
    !found.has(personId) &&
    !created.some((one) => one.personId === personId);
  return {
    change: {
      ...change,
      ...{ baseRevision: 0, seen: undefined, reviewed: undefined },
      edits: { ...edits, marks: Object.fromEntries(marks) },
      newcomers: created.length > 0 ? created : undefined,
      roll: change.roll?.map((row) => ({ ...row, personId: idOf(row.personId) })),
    },
    missing: roll.filter(isMissing),
  };
}
