import { compareKeys, type Observation } from '@sunday-school/core';
import { useSchool } from '../../../hooks/useAccount';
import { useStudents } from '../../../hooks/useClasses';
import { usePages, type PagedReading } from '../../../hooks/useRead';
import { useOutbox } from '../../../state/outbox';
import { isWaiting } from '../../../state/outbox/entries';
import { personTags } from '../../../utils/namesakes';
import { dotted } from '../../../utils/wording';

export type ShownObservation = Omit<Observation, 'classId'> & { waiting?: boolean };

/** A class's observations as far as the phone knows them, with what waits to be sent laid over them. */
export function useObservations(classId: string): {
  shown: ShownObservation[];
  stored: PagedReading<Observation>;
} {
  const { membership } = useSchool();
  const students = useStudents(classId).data;
  const stored = usePages('listObservations', { params: { id: classId }, query: { limit: 30 } });
  const waiting = useOutbox((outbox) => outbox.entries).filter(
    (entry) => entry.classId === classId && isWaiting(entry),
  );

  const all = new Map<string, ShownObservation>(
    stored.data?.map((one) => [one.saveId, one] as const).reverse(),
  );
  for (const { saveId, change } of waiting) {
    if (change.kind === 'observation' && !all.has(saveId)) {
      const author = { authorId: membership.id, authorName: membership.displayName };
      all.set(saveId, {
        ...change,
        ...author,
        id: saveId,
        saveId,
        personName: null,
        waiting: true,
      });
    }
    const edited = change.kind === 'observationEdit' && all.get(change.of);
    if (edited) all.set(change.of, { ...edited, ...change.edits, waiting: true });
  }

  const tag = personTags(students);
  const names = new Map(
    students?.map(({ personId, fullName }) => [personId, dotted(fullName, tag(personId))]),
  );
  const shown = [...all.values()]
    .reverse()
    .sort((a, b) => compareKeys(b.date, a.date))
    .map((one) => ({
      ...one,
      personName: one.personId && (names.get(one.personId) ?? one.personName),
    }));
  return { shown, stored };
}
