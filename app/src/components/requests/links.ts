import {
  isCloseMatch,
  isSameName,
  type MemberRecord,
  type Person,
  type PersonDetails,
  type PersonMatch,
} from '@sunday-school/core';
import { useRead, type Reading } from '../../hooks/useRead';
import { capitalised } from '../../utils/wording';

/** The person whom an approval will link: one of the school's, or one to create with it. */
export type Link =
  { personId: string; newPerson?: never } | { newPerson: PersonDetails; personId?: never };

export const linkTo = ({ id }: Person): Link => ({ personId: id });

/** A new person, as the applicant described themselves. */
export function newPersonFrom({ displayName, birthDate }: MemberRecord): PersonDetails {
  return { fullName: capitalised(displayName ?? ''), birthDate };
}

export function useSuggestions({ id }: MemberRecord): Reading<PersonMatch[]> {
  const { data, ...rest } = useRead('listSuggestions', { params: { id } });
  return { ...rest, data: data?.items };
}

export const isFree = ({ hasAccount, archived }: Person): boolean => !hasAccount && !archived;

/**
 * A link to put up for review: the only person of that very name, or a new one where nobody is near.
 * A near name may be a relative's, so it is offered and never chosen.
 */
export function proposeLink(request: MemberRecord, matches: PersonMatch[]): Link | undefined {
  if (!matches.some(({ reasons }) => isCloseMatch(reasons)))
    return { newPerson: newPersonFrom(request) };
  const [only, namesake] = matches.filter(({ reasons }) => isSameName(reasons));
  const isClear = only && !namesake && isFree(only) && !only.reasons.includes('otherBirthDate');
  return isClear ? linkTo(only) : undefined;
}
