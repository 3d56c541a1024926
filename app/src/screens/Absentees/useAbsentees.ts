import { ABSENCES_TO_FLAG, type Absentee } from '@sunday-school/core';
import { useMemo } from 'react';
import { useRead, type Reading } from '../../hooks/useRead';
import { useWaitingObservations } from '../../hooks/useWaitingObservations';
import { personTags } from '../../utils/namesakes';
import { dotted } from '../../utils/wording';

export interface ShownAbsentee extends Absentee {
  contact: (Absentee['contact'] & { waiting?: boolean }) | null;
}

/** The phone narrows the list itself, so that the filters work offline, and adds the contacts that wait. */
export function useAbsentees(classId: string, atLeast: number): Reading<ShownAbsentee[]> {
  const input = { query: { atLeast: Math.min(atLeast, ABSENCES_TO_FLAG) } };
  const reading = useRead('listAbsentees', input);
  const all = reading.data?.items;
  const tag = useMemo(() => personTags(all), [all]);
  const waiting = useWaitingObservations().filter(({ contact }) => contact);
  const data = all
    ?.filter(({ absences }) => absences >= atLeast)
    .filter(({ classes }) => !classId || classes.some(({ id }) => id === classId))
    .map((one) => {
      const from = one.contact?.date ?? one.absentSince;
      const mine = waiting.find(({ personId, date }) => personId === one.personId && date >= from);
      return {
        ...one,
        fullName: dotted(one.fullName, tag(one.personId)),
        contact: mine ?? one.contact,
      };
    });
  return { ...reading, data };
}
