import { type MemberRecord, type Role } from '@sunday-school/core';
import { useRef, useState, type ReactElement } from 'react';
import { LoadedScreen, Unanswered } from '../../components/Loaded';
import { MatchRows } from '../../components/MatchRows';
import { PeopleChooser } from '../../components/PeopleChooser';
import { Applicant } from '../../components/requests/Applicant';
import { RoleChips } from '../../components/requests/RoleChips';
import { linkTo, newPersonFrom, useSuggestions, type Link } from '../../components/requests/links';
import { RejectDialog } from '../../components/requests/RejectDialog';
import { RightsNotice } from '../../components/requests/RightsNotice';
import { Screen } from '../../components/Screen';
import {
  Button,
  Card,
  CheckRow,
  Inline,
  MultiSelectField,
  Notice,
  SectionTitle,
  Txt,
} from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useClasses, useTaughtBy } from '../../hooks/useClasses';
import { useGo } from '../../hooks/useGo';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import type { ScreenProps } from '../../types/routes';
import { paragraphs } from '../../utils/paragraphs';
import { NewPersonDialog } from './NewPersonDialog';

function Decide({ request, personId }: { request: MemberRecord; personId?: string }): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const action = useAction();
  const classes = useClasses().data ?? [];
  const suggestions = useSuggestions(request);
  const [role, setRole] = useState<Role>(request.role);
  const [link, setLink] = useState<Link | undefined>(personId ? { personId } : undefined);
  const [classIds, setClassIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<'person' | 'reject'>();
  const { data: person, error: personError } = useRead(
    'getPerson',
    { params: { id: link?.personId ?? '' } },
    { enabled: !!link?.personId },
  );
  // The person's record says whether approving takes over an account or restores them.
  const isReady = !!link && (!link.personId || !!person || !!personError);
  const holder = request.status === 'pending' ? person?.account : undefined;
  const params = { id: request.id };
  const decided = useRef(false);
  useLeaveGuard({
    dirty:
      request.status === 'pending' &&
      (role !== request.role ||
        classIds.length > 0 ||
        !!link?.newPerson ||
        link?.personId !== personId),
    isHandedOver: () => decided.current,
  });

  function finish(): void {
    decided.current = true;
    go.goBack();
  }

  async function approve(): Promise<void> {
    if (person?.archived)
      await send('updatePerson', { params: { id: person.id }, body: { archived: false } });
    const { personName } = await send('approveMembership', {
      params,
      body: { role, classIds, replacesMembershipId: holder?.membershipId, ...link },
    });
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
  const unlisted = person && !suggestions.data?.some(({ id }) => id === person.id) ? [person] : [];
  return (
    <Screen
      needsConnection
      title={t('member.request')}
      dock={
        <>
          {request.status !== 'pending' && !action.busy && (
            <Notice mood="warning" text={t('member.alreadyDecided')} />
          )}
          {takeOver && (
            <Notice mood="warning" text={t('member.takesOver', { email: holder.email })} />
          )}
          {person?.archived && <Notice mood="warning" icon="archive" text={t('member.restores')} />}
          <Inline wrap>
            <Button danger label={t('member.reject')} onPress={() => setDialog('reject')} />
            <Button
              grow
              kind="main"
              label={
                link ? t('member.approveAs', { role: t(`term.${role}`) }) : t('member.chooseFirst')
              }
              disabled={!isReady}
              busy={action.busy}
              onPress={() => action.run(approve, takeOver || undefined)}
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
      <MultiSelectField
        label={t(role === 'student' ? 'member.enrolIn' : 'member.assignTo')}
        icon="school-outline"
        placeholder={t('member.noClass')}
        options={classes}
        value={classIds}
        onChange={setClassIds}
      />
      <SectionTitle>{t('member.whoIsIt')}</SectionTitle>
      <PeopleChooser chosenId={link?.personId} onChoose={(chosen) => setLink(linkTo(chosen))}>
        <MatchRows
          matches={[...unlisted, ...(suggestions.data ?? [])]}
          chosenId={link?.personId}
          onChoose={(chosen) => setLink(linkTo(chosen))}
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
          onLink={setLink}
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
