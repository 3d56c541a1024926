import type { Observation } from '@sunday-school/core';
import { useStudents } from '../../../hooks/useClasses';
import { usePages, type PagedReading } from '../../../hooks/useRead';
import {
  useWaitingObservations,
  type ShownObservation,
} from '../../../hooks/useWaitingObservations';
import { personTags } from '../../../utils/namesakes';
import { dotted } from '../../../utils/wording';

/** A class's observations as far as the phone knows them, with what waits to be sent laid over them. */
export function useObservations(classId: string): {
  shown: ShownObservation[];
  stored: PagedReading<Observation>;
} {
  const students = useStudents(classId).data;
  const stored = usePages('listObservations', { params: { id: classId }, query: { limit: 30 } });
  const tag = personTags(students);
  const names = new Map(
    students?.map(({ personId, fullName }) => [personId, dotted(fullName, tag(personId))]),
  );
  const shown = useWaitingObservations(stored.data)
    .filter((one) => one.classId === classId)
    .map((one) => ({
      ...one,
      personName: one.personId && (names.get(one.personId) ?? one.personName),
    }));
  return { shown, stored };
}
