import { isCloseMatch, type MemberRecord, type PersonMatch } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { MatchRows } from '../MatchRows';
import { CheckRow, Notice, Stack } from '../UI';
import { linkTo, newPersonFrom, type Link } from './links';

interface Props {
  request: MemberRecord;
  matches: PersonMatch[];
  link?: Link;
  onChange(link: Link): void;
}

const MOST_OFFERED = 3;

/** The likeliest people for an applicant, and a new person. */
export function LinkChoices({ request, matches, link, onChange }: Props): ReactElement {
  const t = useText();
  const newPerson = link?.newPerson ?? newPersonFrom(request);
  return (
    <Stack gap={8} role="radiogroup" aria-label={t('member.whoIsIt')}>
      <MatchRows
        matches={matches.slice(0, MOST_OFFERED)}
        chosenId={link?.personId}
        onChoose={(person) => onChange(linkTo(person))}
      />
      <CheckRow
        single
        title={t('member.newPerson')}
        detail={newPerson.fullName}
        checked={!!link?.newPerson}
        onPress={() => onChange({ newPerson })}
      />
      {link?.newPerson && matches.some(({ reasons }) => isCloseMatch(reasons)) && (
        <Notice mood="warning" text={t('member.duplicateWarning')} />
      )}
    </Stack>
  );
}
