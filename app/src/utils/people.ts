import type { Day, Person, PersonMatch } from '@sunday-school/core';
import { translate as t } from '../i18n';
import { dotted, showAge } from './wording';

/** What tells a person from their namesakes. */
export function describePerson(person: Person & Partial<PersonMatch>, today: Day): string {
  return dotted(
    showAge(person.birthDate, today),
    person.classNames?.join(', '),
    !person.reasons && person.phone,
    person.archived && t('people.archived'),
    person.account
      ? t('people.linkedTo', { email: person.account.email })
      : person.hasAccount && t('people.hasAccount'),
  );
}

/** The same, with why they are offered. */
export function describeMatch(match: Person & Partial<PersonMatch>, today: Day): string {
  return dotted(
    describePerson(match, today),
    ...(match.reasons ?? []).map((reason) => t(`people.${reason}`)),
  );
}
