import type { MemberRecord } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Applicant } from '../../../components/requests/Applicant';
import { LinkChoices } from '../../../components/requests/LinkChoices';
import { isFree, useSuggestions, type Link } from '../../../components/requests/links';
import { RightsNotice } from '../../../components/requests/RightsNotice';
import { Button, Card, Inline, Notice } from '../../../components/UI';
import { useAction, useSend } from '../../../hooks/useAction';
import { useGo } from '../../../hooks/useGo';
import { useText } from '../../../hooks/useText';
import { flash } from '../../../state/prompts';

/** A request that can be approved in two taps: the person, then Approve. */
export function RequestCard({
  request,
  onReject,
}: {
  request: MemberRecord;
  onReject(): void;
}): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const action = useAction();
  const [link, setLink] = useState<Link>();
  const suggestions = useSuggestions(request);
  const { id, role, displayName: name } = request;
  const chosen = suggestions.data?.find((match) => match.id === link?.personId);
  const open = (): void => go.navigate('Request', { membershipId: id, personId: link?.personId });

  async function approve(): Promise<void> {
    const { personName } = await send('approveMembership', {
      params: { id },
      body: { role, ...link },
    });
    flash(t('member.admitted', { name: personName }));
  }

  return (
    <Card>
      <Applicant request={request} />
      <LinkChoices {...{ request, suggestions, link }} onChange={setLink} />
      {link && <RightsNotice role={role} />}
      {chosen && !isFree(chosen) && !action.busy ? (
        <Notice
          mood="warning"
          text={t(chosen.archived ? 'member.chosenArchived' : 'member.chosenLinked')}
          onPress={open}
        />
      ) : (
        <Button
          kind="main"
          label={
            link ? t('member.approveAs', { role: t(`term.${role}`) }) : t('member.chooseFirst')
          }
          disabled={!link}
          busy={action.busy}
          onPress={() => action.run(approve)}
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
          onPress={open}
        />
      </Inline>
    </Card>
  );
}
