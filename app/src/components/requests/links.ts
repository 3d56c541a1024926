import {
  isCloseMatch,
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

/** A link to put up for review, where there is only one sensible choice. The app never makes it by itself. */
export function proposeLink(request: MemberRecord, matches: PersonMatch[]): Link | undefined {
  const [best, second] = matches.filter(({ reasons }) => isCloseMatch(reasons));
  if (!best) return { newPerson: newPersonFrom(request) };
  const sure = (match?: PersonMatch): boolean =>
    !!match?.reasons.some((reason) => reason === 'sameName' || reason === 'otherOrder');
  const bornAlike = (match?: PersonMatch): boolean => !!match?.reasons.includes('sameBirthDate');
  const clear = !second || (sure(best) && !sure(second)) || (bornAlike(best) && !bornAlike(second));
  return clear && isFree(best) && !best.reasons.includes('otherBirthDate')
    ? linkTo(best)
    : undefined;
}
