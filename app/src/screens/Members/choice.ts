import type { MemberRecord } from '@sunday-school/core';
import { isOnePerson, type Link } from '../../components/requests/links';
import { translate as t } from '../../i18n';

/** What the secretary has chosen for a request so far. */
export interface Choice {
  request: MemberRecord;
  link?: Link;
  classIds: string[];
}

/** Who will be linked, in words that follow the applicant's name. */
export function describeLink({ person }: Link): string {
  if (!person) return t('member.asNew');
  return t(person.archived ? 'member.asRestored' : 'member.asListed', { name: person.fullName });
}

/** Why a ticked request cannot be approved along with those that were ticked before it. */
export function obstacleTo({ link }: Choice, before: readonly Choice[]): string | undefined {
  if (!link) return t('member.chooseFirst');
  if (link.person?.hasAccount) return t('refusal.person_linked', { name: link.person.fullName });
  const rival = before.find((other) => other.link && isOnePerson(link, other.link));
  return rival && t('member.chosenTwice', { email: rival.request.email });
}
