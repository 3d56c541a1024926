import { profileForm } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { ExitRows } from '../../components/ExitRows';
import { FormDialog } from '../../components/FormScreen';
import { InstallOffer, useMayInstall } from '../../components/InstallOffer';
import { Screen } from '../../components/Screen';
import { Avatar, Chips, Field, Icon, ItemCard, MenuRow, SectionTitle } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { countHeldChanges } from '../../hooks/useExits';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';
import { LANGUAGE_NAMES } from '../../i18n';
import { prefer, usePreferences } from '../../state/preferences';
import { dotted } from '../../utils/wording';
import { NotificationToggle } from './NotificationToggle';

function NameDialog({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const form = useForm({
    schema: profileForm,
    initial: { displayName },
    onSubmit: (body) => send('updateProfile', { body }).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('profile.changeName')} onClose={onClose}>
      <Field
        label={t('profile.name')}
        icon="person-outline"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
    </FormDialog>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useText();
  const send = useSend();
  const { run } = useAction();
  const { school, membership } = useSchool();
  const { appearance, language } = usePreferences();
  const [renaming, setRenaming] = useState(false);
  const name = membership.displayName ?? '';

  function leave(): void {
    const count = countHeldChanges();
    run(() => send('endMembership', { params: { id: membership.id } }), {
      title: t('profile.leaveTitle', { school: school.name }),
      message: [t('profile.leaveText'), count > 0 && t('sync.unsentOnLeave', { count })]
        .filter(Boolean)
        .join('\n\n'),
      action: t('profile.leave'),
      danger: true,
    });
  }

  return (
    <Screen title={t('profile.title')}>
      <ItemCard
        lead={<Avatar name={name} />}
        title={name}
        detail={dotted(t(`term.${membership.role}`), school.name)}
        trail={<Icon name="create-outline" tone="primary" />}
        onPress={() => setRenaming(true)}
      />
      {renaming && <NameDialog displayName={name} onClose={() => setRenaming(false)} />}
      <SectionTitle>{t('profile.settings')}</SectionTitle>
      {useMayInstall() && <InstallOffer />}
      <NotificationToggle />
      <Chips
        labelled
        label={t('profile.language')}
        options={[{ value: 'system' as const, label: t('profile.system') }, ...LANGUAGE_NAMES]}
        value={language}
        onChange={(chosen) => prefer({ language: chosen })}
      />
      <Chips
        labelled
        label={t('profile.theme')}
        options={(['system', 'light', 'dark'] as const).map((value) => ({
          value,
          label: t(`profile.${value}`),
        }))}
        value={appearance}
        onChange={(chosen) => prefer({ appearance: chosen })}
      />
      <ExitRows>
        <MenuRow lead="exit-outline" mood="error" title={t('profile.leave')} onPress={leave} />
      </ExitRows>
    </Screen>
  );
}
