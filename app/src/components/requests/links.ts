import {
  fold,
  isSameName,
  type MemberRecord,
  type Person,
  type PersonDetails,
  type Suggestions,
} from '@sunday-school/core';
import type { Input } from '../../api/client';
import { useRead, type Reading } from '../../hooks/useRead';
import { withConsent } from '../../hooks/withConsent';
import { translate as t } from '../../i18n';
import { capitalised } from '../../utils/wording';

/** The person whom an approval will link: one of the school's, or one to create with it. */
export type Link =
  | { person: Person; newPerson?: never }
  | {
      newPerson: PersonDetails;
      /** What was on screen when a new person was chosen. */
      shown?: Pick<Suggestions, 'listedUpTo' | 'alike'>;
      person?: never;
    };

/** A new person, as the applicant described themselves. */
export function newPersonFrom({ displayName, birthDate }: MemberRecord): PersonDetails {
  return { fullName: capitalised(displayName ?? ''), birthDate };
}

export function useSuggestions({ id }: MemberRecord): Reading<Suggestions> {
  return useRead('listSuggestions', { params: { id } });
}

export function proposedLink(request: MemberRecord, shown: Suggestions): Link | undefined {
  if (shown.proposal === 'new') return { newPerson: newPersonFrom(request), shown };
  const person = shown.items.find(({ id }) => id === shown.proposal);
  return person && { person };
}

/** Whether two links lead to one person, who can have only one account. */
export function isOnePerson(a: Link, b: Link): boolean {
  if (!a.newPerson || !b.newPerson) return a.person?.id === b.person?.id;
  const [one, other] = [a.newPerson, b.newPerson];
  return (
    !!one.birthDate &&
    one.birthDate === other.birthDate &&
    fold(one.fullName) === fold(other.fullName)
  );
}

/**
 * A link as an approval sends it. `made` gives the people just made for other requests, who were
 * seen as those requests and taken for somebody else.
 */
export function linkFields(
  link: Link,
  made?: ReadonlyMap<string, string | null>,
): Omit<Input<'approveMembership'>['body'], 'role'> {
  if (link.person) return { personId: link.person.id, restore: link.person.archived };
  const { listedUpTo = 0, alike = [] } = link.shown ?? {};
  const personIds = alike
    .filter(({ reasons }) => !isSameName(reasons) || !reasons.includes('sameBirthDate'))
    .flatMap(({ membershipId }) => made?.get(membershipId) ?? []);
  return { newPerson: link.newPerson, seen: { listedUpTo, personIds } };
}

/** Linking a person whose details are to be erased calls that off, so it asks first. */
export function askBeforeKeeping<Answer>(
  send: (keepDetails: boolean) => Promise<Answer>,
): Promise<Answer> {
  const question = { title: t('member.keepTitle'), action: t('member.keepAction'), danger: true };
  return withConsent('erasure_requested', question, send);
}
