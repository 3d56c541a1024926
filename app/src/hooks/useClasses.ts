import {
  covers,
  LIMITS,
  nameSearch,
  STAFF,
  type Day,
  type Register,
  type SchoolClass,
} from '@sunday-school/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Output } from '../api/client';
import { classesQuery } from '../state/registers';
import { useSchool } from './useAccount';
import { usePages, useRead, type Reading } from './useRead';
import { useOverlay, useRegister } from './useRegisters';

/** The user's classes, which the phone holds offline: those in use, or the archived ones. */
export function useClasses({ archived } = { archived: false }): Reading<SchoolClass[]> {
  const { data, error, refetch } = useQuery(classesQuery);
  return {
    data: useMemo(() => data?.filter((one) => one.archived === archived), [data, archived]),
    error,
    refetch,
    queryKey: classesQuery.queryKey,
  };
}

/** One class. For one that is not among the user's, the server says why. */
export function useClass(id: string | undefined): Reading<SchoolClass> {
  const held = useQuery(classesQuery).data?.find((one) => one.id === id);
  const asked = useRead(
    'getClass',
    { params: { id: id ?? '' }, query: { as: 'staff' } },
    { enabled: !!id && !held },
  );
  return held ? { ...asked, data: held, error: null } : asked;
}

/** Whether the user runs a class, and does not just attend it. */
export function useRuns(id: string): boolean {
  const enabled = useSchool().is(STAFF);
  return !!useQuery({ ...classesQuery, enabled }).data?.some((one) => enabled && one.id === id);
}

/** The names of the classes that a member teaches. */
export function useTaughtBy(membershipId: string | undefined): string {
  return (useClasses().data ?? [])
    .filter(({ teacherMembershipIds }) => teacherMembershipIds.includes(membershipId ?? ''))
    .map(({ name }) => name)
    .join(', ');
}

export { useRegister };

/** Everyone who was ever a student of a class, with the newcomers of saves that wait to be sent. */
export function useStudents(classId: string): Reading<Register['students']> {
  const { data: register, ...reading } = useRegister(classId);
  const overlay = useOverlay(register);
  const data = useMemo(() => register && overlay.studentsOf(classId), [register, overlay, classId]);
  return { ...reading, data };
}

/** Those who are enrolled in a class on a day. */
export function useStudentsOn(classId: string, day: Day): Reading<Register['students']> {
  const { data, ...reading } = useStudents(classId);
  return { ...reading, data: data?.filter(({ spans }) => spans.some((span) => covers(span, day))) };
}

/** Searches classes by name, age group, room and teacher. */
export function useClassSearch(
  classes: SchoolClass[] | undefined,
  query: string,
): SchoolClass[] | undefined {
  const search = useMemo(
    () =>
      classes &&
      nameSearch(classes, (one) =>
        [one.name, one.ageGroup, one.room, ...one.teacherNames].join(' '),
      ),
    [classes],
  );
  return useMemo(() => search && [...search(query)], [search, query]);
}

/** Everyone who can be assigned to a class. */
export function useStaff(enabled: boolean): Output<'listStaff'>['items'] {
  const { data = [], more } = usePages(
    'listStaff',
    { query: { limit: LIMITS.pageSize } },
    { enabled },
  );
  useEffect(() => more?.(), [more, data.length]);
  return data;
}
