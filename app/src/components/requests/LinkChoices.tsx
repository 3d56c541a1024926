import { isCloseMatch, type MemberRecord, type PersonMatch } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { explain } from '../../hooks/useAction';
import type { Reading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { MatchRows } from '../MatchRows';
import { CheckRow, Notice, Skeleton, Stack } from '../UI';
import { linkTo, newPersonFrom, type Link } from './links';

interface Props {
  request: MemberRecord;
  suggestions: Reading<PersonMatch[]>;
  link?: Link;
  onChange(link: Link): void;
}

const MOST_OFFERED = 3;

/** The likeliest people for an applicant, and a new person. */
export function LinkChoices({
  request,
  suggestions: { data: matches, error },
  link,
  onChange,
}: Props): ReactElement {
  const t = useText();
  if (!matches)
    return error ? <Notice mood="warning" text={explain(error)} /> : <Skeleton cards={1} />;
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
