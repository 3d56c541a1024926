import { type MemberRecord, type Role } from '@sunday-school/core';
import { useRef, useState, type ReactElement } from 'react';
import { LoadedScreen, Unanswered } from '../../components/page/Loaded';
import { MatchRows } from '../../components/people/MatchRows';
import { PeopleChooser } from '../../components/people/PeopleChooser';
import { AlikeNotice } from '../../components/requests/AlikeNotice';
import { ClassChoice } from '../../components/requests/ClassChoice';
import { Applicant } from '../../components/requests/Applicant';
import { RoleChips } from '../../components/requests/RoleChips';
import {
  askBeforeKeeping,
  linkFields,
  newPersonFrom,
  useSuggestions,
  type Link,
} from '../../components/requests/links';
import { RejectDialog } from '../../components/requests/RejectDialog';
import { RightsNotice } from '../../components/requests/RightsNotice';
import { useClasslessQuestion } from '../../components/requests/useClasslessQuestion';
import { Screen } from '../../components/page/Screen';
import { Button, Card, CheckRow, Inline, Notice, SectionTitle, Txt } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useTaughtBy } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import type { ScreenProps } from '../../types/routes';
import { paragraphs } from '../../utils/paragraphs';
import { NewPersonDialog } from './NewPersonDialog';

function Decide({ request, personId }: { request: MemberRecord; personId?: string }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const action = useAction();
  const classless = useClasslessQuestion();
  const suggestions = useSuggestions(request);
  const [role, setRole] = useState<Role>(request.role);
  const [picked, setLink] = useState<Link>();
  const chosenId = picked ? picked.person?.id : personId;
  const [classIds, setClassIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<'person' | 'reject'>();
  const { data: person, error: personError } = useRead(
    'getPerson',
    { params: { id: chosenId ?? '' } },
    { enabled: !!chosenId },
  );
  const link: Link | undefined = person ? { person } : picked;
  // The person's record says whether approving takes over an account or restores them.
  const isReady = !!link && (!chosenId || !!person || !!personError);
  const holder = request.status === 'pending' ? person?.account : undefined;
  const params = { id: request.id };
  const decided = useRef(false);
  useLeaveGuard({
    dirty:
      request.status === 'pending' &&
      (role !== request.role || classIds.length > 0 || !!link?.newPerson || chosenId !== personId),
    isHandedOver: () => decided.current,
  });

  function finish(): void {
    decided.current = true;
    navigation.goBack();
  }

  async function approve(): Promise<void> {
    if (!link) return;
    const fields = {
      role,
      classIds,
      replacesMembershipId: holder?.membershipId,
      ...linkFields(link),
    };
    const { personName } = await askBeforeKeeping((keepDetails) =>
      send('approveMembership', { params, body: { ...fields, keepDetails } }),
    );
    flash(t('member.admitted', { name: personName }));
    finish();
  }

  const taught = useTaughtBy(holder?.membershipId);
  const takeOver = holder && {
    title: t('member.moveTitle', { name: person?.fullName }),
    message: paragraphs(
      t('member.moveText', { from: holder.email, to: request.email }),
      taught &&
        t(role === 'student' ? 'member.losesClasses' : 'member.keepsClasses', { names: taught }),
    ),
    action: t('member.moveAction'),
    danger: true,
  };
  const question = takeOver ?? classless([{ ...request, role, classIds }]);
  const matches = suggestions.data?.items ?? [];
  const unlisted = person && !matches.some(({ id }) => id === person.id) ? [person] : [];
  return (
    <Screen
      needsConnection
      title={t('member.request')}
      dock={
        <>
          {request.status !== 'pending' && !action.busy && (
            <Notice mood="warning" text={t('member.alreadyDecided')} />
          )}
          {holder && (
            <Notice mood="warning" text={t('member.takesOver', { email: holder.email })} />
          )}
          {person?.archived && <Notice mood="warning" icon="archive" text={t('member.restores')} />}
          <Inline wrap>
            <Button danger label={t('member.reject')} onPress={() => setDialog('reject')} />
            <Button
              grow
              kind="main"
              label={
                link || chosenId
                  ? t('member.approveAs', { role: t(`term.${role}`) })
                  : t('member.chooseFirst')
              }
              disabled={!isReady}
              busy={action.busy}
              onPress={() => action.run(approve, question)}
            />
          </Inline>
        </>
      }
    >
      <Card>
        <Applicant request={request} />
        <Txt kind="small">{t('member.unverified')}</Txt>
      </Card>
      <RoleChips value={role} onChange={setRole} />
      <RightsNotice role={role} />
      <ClassChoice role={role} value={classIds} onChange={setClassIds} />
      <SectionTitle>{t('member.whoIsIt')}</SectionTitle>
      <AlikeNotice alike={suggestions.data?.alike} />
      <PeopleChooser chosenId={chosenId} onChoose={(chosen) => setLink({ person: chosen })}>
        <MatchRows
          matches={[...unlisted, ...matches]}
          chosenId={chosenId}
          onChoose={(chosen) => setLink({ person: chosen })}
        />
        {!suggestions.data && <Unanswered reading={suggestions} />}
      </PeopleChooser>
      <CheckRow
        title={t('member.newPerson')}
        detail={link?.newPerson?.fullName}
        checked={!!link?.newPerson}
        onPress={() => setDialog('person')}
      />
      {dialog === 'person' && (
        <NewPersonDialog
          details={link?.newPerson ?? newPersonFrom(request)}
          onLink={(one) => setLink(one.person ? one : { ...one, shown: suggestions.data })}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'reject' && (
        <RejectDialog
          title={t('member.rejectTitle', { name: request.displayName })}
          onReject={(reason) => send('rejectMembership', { params, body: { reason } }).then(finish)}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}

export function RequestScreen({ route: { params } }: ScreenProps<'Request'>): ReactElement {
  const request = useRead('getMembership', { params: { id: params.membershipId } });
  return (
    <LoadedScreen title={useText()('member.request')} reading={request}>
      {(data) => <Decide request={data} personId={params.personId} />}
    </LoadedScreen>
  );
}
