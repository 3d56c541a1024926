import { isCloseMatch, type MemberRecord, type Suggestions } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { explain } from '../../../hooks/useAction';
import type { Reading } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { MatchRows } from '../../../components/people/MatchRows';
import { Button, CheckRow, Notice, Skeleton, Stack } from '../../../components/UI';
import { AlikeNotice } from '../../../components/requests/AlikeNotice';
import { newPersonFrom, type Link } from '../../../components/requests/links';

interface Props {
  request: MemberRecord;
  suggestions: Reading<Suggestions>;
  link?: Link;
  onChange(link: Link): void;
}

const FIRST_OFFERED = 3;

/** The likeliest people for an applicant, and a new person. Whoever is chosen is always among them. */
export function LinkChoices({
  request,
  suggestions: { data: shown, error, refetch },
  link,
  onChange,
}: Props): ReactElement {
  const t = useText();
  const [showsAll, setShowsAll] = useState(false);
  if (!shown && !error) return <Skeleton cards={1} />;
  if (!shown) {
    const retry = { action: t('common.retry'), onPress: () => void refetch() };
    return <Notice mood="warning" text={explain(error)} {...retry} />;
  }
  const { items } = shown;
  const chosen = link?.person;
  const offered = items.filter(
    ({ id }, place) => showsAll || place < FIRST_OFFERED || id === chosen?.id,
  );
  const sought = chosen && !items.some(({ id }) => id === chosen.id) ? [chosen] : [];
  const newPerson = newPersonFrom(request);
  return (
    <Stack gap={8} role="radiogroup" aria-label={t('member.whoIsIt')}>
      <AlikeNotice alike={shown.alike} />
      <MatchRows
        matches={[...offered, ...sought]}
        among={[...items, ...sought]}
        chosenId={chosen?.id}
        onChoose={(person) => onChange({ person })}
      />
      {offered.length < items.length && (
        <Button
          low
          kind="bare"
          label={t('member.moreMatches', { count: items.length - offered.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <CheckRow
        single
        title={t('member.newPerson')}
        detail={newPerson.fullName}
        checked={!!link?.newPerson}
        onPress={() => onChange({ newPerson, shown })}
      />
      {link?.newPerson && items.some(({ reasons }) => isCloseMatch(reasons)) && (
        <Notice mood="warning" text={t('member.duplicateWarning')} />
      )}
    </Stack>
  );
}
