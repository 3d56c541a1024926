import type { ReactElement } from 'react';
import { Applicant } from '../../../components/requests/Applicant';
import { ClassChoice } from '../../../components/requests/ClassChoice';
import { LinkChoices } from './LinkChoices';
import { useSuggestions } from '../../../components/requests/links';
import { Button, Card, Inline } from '../../../components/UI';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useText } from '../../../hooks/useText';
import type { Choice } from '../choice';

interface Props {
  choice: Choice;
  onChange(choice: Choice): void;
  onReject(): void;
}

/** A request that can be approved in two taps: the person here, then Approve below the list. */
export function RequestCard({ choice, onChange, onReject }: Props): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { request, link } = choice;
  const suggestions = useSuggestions(request);
  const { id, role, displayName: name } = request;
  return (
    <Card>
      <Applicant request={request} />
      <LinkChoices
        {...{ request, suggestions, link }}
        onChange={(chosen) => onChange({ ...choice, link: chosen })}
      />
      {role === 'teacher' && (
        <ClassChoice
          role={role}
          value={choice.classIds}
          onChange={(classIds) => onChange({ ...choice, classIds })}
        />
      )}
      <Inline wrap>
        <Button
          grow
          kind="bare"
          danger
          label={t('member.reject')}
          name={`${t('member.reject')}: ${name}`}
          onPress={onReject}
        />
        <Button
          grow
          kind="bare"
          label={t('member.moreOptions')}
          name={`${t('member.moreOptions')}: ${name}`}
          onPress={() =>
            navigation.navigate('Request', { membershipId: id, personId: link?.person?.id })
          }
        />
      </Inline>
    </Card>
  );
}
