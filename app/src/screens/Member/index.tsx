import { type MemberRecord, type Person } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { LoadedScreen } from '../../components/page/Loaded';
import { PeopleChooser } from '../../components/people/PeopleChooser';
import { QrCode } from '../../components/school/QrCode';
import { Screen } from '../../components/page/Screen';
import { ShareButtons } from '../../components/school/ShareButtons';
import { Avatar, Card, Group, ItemCard, MenuRow, Notice, Stack, Txt } from '../../components/UI';
import { RoleChips } from '../../components/requests/RoleChips';
import { useAction, useSend } from '../../hooks/useAction';
import { useClasses, useTaughtBy } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { paragraphs } from '../../utils/paragraphs';
import { showAuthor } from '../../utils/wording';
import { RelinkDialog } from './RelinkDialog';

function MemberPage({ member }: { member: MemberRecord }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { run } = useAction();
  const [relinking, setRelinking] = useState(false);
  const [sought, setSought] = useState<Person>();
  const [issued, setIssued] = useState<{ role: string; url: string }>();
  const { id, email, role, status, personId, personName } = member;
  const name = showAuthor(member.displayName);
  // A change of role ends a password link.
  const link = issued?.role === role ? issued.url : undefined;
  const params = { id };
  const taught = useTaughtBy(id);
  const hasClasses = !!useClasses().data?.length;
  const loss = taught && t('member.losesClasses', { names: taught });

  function changeRole(chosen: MemberRecord['role']): void {
    if (chosen === role) return;
    const title = t('member.roleTitle', { name, role: t(`term.${chosen}`) });
    run(() => send('updateMembership', { params, body: { role: chosen, was: { role } } }), {
      title,
      message: paragraphs(t(`member.${chosen}Rights`), chosen === 'student' && loss),
      action: t('member.changeRole'),
    });
  }

  function issueLink(): void {
    const question = {
      title: t('member.issueTitle', { name }),
      message: t('member.issueReplaces'),
      action: t('member.issueAction'),
    };
    run(async () => {
      setIssued({ role, url: (await send('issuePasswordLink', { params })).url });
    }, question);
  }

  function remove(): void {
    const question = {
      title: t('member.removeTitle', { name }),
      message: paragraphs(t('member.removeText'), loss),
      action: t('member.remove'),
      danger: true,
    };
    run(() => send('endMembership', { params }).then(navigation.goBack), question);
  }

  if (status !== 'active') {
    return (
      <Screen title={name}>
        <Notice mood="warning" text={t('refusal.not_active')} />
      </Screen>
    );
  }
  return (
    <Screen needsConnection title={name} subtitle={email ?? undefined}>
      {!!personId && (
        <ItemCard
          lead={<Avatar name={personName ?? ''} />}
          title={personName ?? ''}
          detail={t('member.linkedPerson')}
          onPress={() => navigation.navigate('Person', { personId })}
        />
      )}
      <RoleChips value={role} onChange={changeRole} />
      {role === 'teacher' && hasClasses && !taught && (
        <Notice mood="warning" text={t('member.teachesNothing')} />
      )}
      <Group>
        <MenuRow lead="link" title={t('member.relink')} onPress={() => setRelinking(!relinking)} />
        {!link && (
          <MenuRow
            lead="lock-open"
            title={t('member.issueLink')}
            detail={t('member.issueLinkText')}
            onPress={issueLink}
          />
        )}
        <MenuRow lead="person-remove" mood="error" title={t('member.remove')} onPress={remove} />
      </Group>
      {relinking && <PeopleChooser exceptId={personId ?? undefined} onChoose={setSought} />}
      {sought && (
        <RelinkDialog
          member={member}
          person={sought}
          onDone={() => {
            setSought(undefined);
            setRelinking(false);
          }}
          onClose={() => setSought(undefined)}
        />
      )}
      {!!link && (
        <Card>
          <Notice mood="warning" text={t('member.linkWarning', { name })} />
          <ShareButtons
            link={link}
            message={t('member.linkMessage')}
            copy={{ label: t('member.copyLink'), text: link }}
          />
          <Txt kind="small" selectable>
            {link}
          </Txt>
          <Stack style={{ alignItems: 'center' }}>
            <QrCode text={link} label={t('member.qrCode')} />
          </Stack>
        </Card>
      )}
    </Screen>
  );
}

export function MemberScreen({ route: { params } }: ScreenProps<'Member'>): ReactElement {
  const member = useRead('getMembership', { params: { id: params.membershipId } });
  return (
    <LoadedScreen title={useText()('member.title')} reading={member}>
      {(data) => <MemberPage member={data} />}
    </LoadedScreen>
  );
}
