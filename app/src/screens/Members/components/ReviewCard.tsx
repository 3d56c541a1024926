import type { MemberRecord } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { PeopleChooser } from '../../../components/people/PeopleChooser';
import { Applicant } from '../../../components/requests/Applicant';
import { ClassChoice } from '../../../components/requests/ClassChoice';
import { LinkChoices } from './LinkChoices';
import { proposedLink, useSuggestions } from '../../../components/requests/links';
import { RightsNotice } from '../../../components/requests/RightsNotice';
import { Button, Card, CheckRow, Dialog, Notice } from '../../../components/UI';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useText } from '../../../hooks/useText';
import { describeLink, type Choice } from '../choice';

interface Props {
  request: MemberRecord;
  /** Once it is ticked, with the link that was on screen then. */
  ticked?: Choice;
  obstacle?: string;
  onChange(ticked?: Choice): void;
}

export function ReviewCard({ request, ticked, obstacle, onChange }: Props): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const [searching, setSearching] = useState(false);
  const suggestions = useSuggestions(request);
  const { data: shown, error } = suggestions;
  const { id, role, displayName: name } = request;
  const choice = ticked ?? { request, link: shown && proposedLink(request, shown), classIds: [] };
  const { link } = choice;
  const include = t('member.include', { name });
  return (
    <Card>
      <Applicant request={request} />
      <LinkChoices
        {...{ request, suggestions, link }}
        onChange={(chosen) => onChange({ ...choice, link: chosen })}
      />
      <Button
        low
        kind="bare"
        icon="search"
        label={t('member.somebodyElse')}
        name={`${t('member.somebodyElse')}: ${name}`}
        onPress={() => setSearching(true)}
      />
      {role === 'teacher' && (
        <ClassChoice
          role={role}
          value={choice.classIds}
          onChange={(classIds) => onChange({ ...choice, classIds })}
        />
      )}
      <RightsNotice role={role} />
      {/* A tick keeps the link on screen, so there is none to give while the link is on its way. */}
      {(shown || error || ticked) && (
        <CheckRow
          title={link ? `${include} ${describeLink(link)}` : include}
          checked={!!ticked}
          onPress={() => onChange(ticked ? undefined : choice)}
        />
      )}
      {link?.person?.hasAccount ? (
        <Notice
          mood="warning"
          text={t('member.chosenLinked')}
          onPress={() =>
            navigation.navigate('Request', { membershipId: id, personId: link.person.id })
          }
        />
      ) : (
        !!obstacle && <Notice mood="warning" text={obstacle} />
      )}
      {searching && (
        <Dialog title={t('member.whoIs', { name })} onClose={() => setSearching(false)}>
          <PeopleChooser
            chosenId={link?.person?.id}
            onChoose={(person) => {
              onChange({ ...choice, link: { person } });
              setSearching(false);
            }}
          />
        </Dialog>
      )}
    </Card>
  );
}
