import type { Mark } from '@sunday-school/core';
import type { StoredEntry } from './entries';

/* What is left of an acknowledged entry once part of it must go. */

/** Marks that the server did not apply go on as an entry of their own. */
export function withoutMarks(entry: StoredEntry, skipped: Mark[] = []): StoredEntry {
  const { change } = entry;
  if (change.kind !== 'sheet' || skipped.length === 0) return entry;
  const marks = { ...change.edits.marks };
  for (const { personId } of skipped) delete marks[personId];
  return { ...entry, change: { ...change, edits: { ...change.edits, marks } } };
}

/** The `saveId` of the observation that an entry writes or edits. */
export function observationOf({ saveId, change }: StoredEntry): string | undefined {
  if (change.kind === 'observationEdit') return change.of;
  return change.kind === 'observation' ? saveId : undefined;
}

/** Erased people lose their names. Their marks still count. */
export function withoutPeople(entry: StoredEntry, erased: string[]): StoredEntry {
  const { change, about } = entry;
  const unnamed = <T extends { personId: string }>(one: T): T =>
    erased.includes(one.personId) ? { ...one, fullName: '' } : one;
  switch (change.kind) {
    case 'sheet': {
      const [roll, newcomers] = [change.roll?.map(unnamed), change.newcomers?.map(unnamed)];
      return { ...entry, change: { ...change, roll, newcomers } };
    }
    case 'move':
      return { ...entry, change: { ...change, roll: change.roll?.map(unnamed) } };
    case 'student':
      return { ...entry, change: unnamed(change) };
    case 'observation':
    case 'observationEdit':
      return { ...entry, about: about && unnamed(about) };
    case 'redo':
      return entry;
  }
}
