import { profileForm } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { ExitRows } from '../../components/account/ExitRows';
import { FormDialog } from '../../components/page/FormScreen';
import { InstallOffer, useMayInstall } from '../../components/page/InstallOffer';
import { Screen } from '../../components/page/Screen';
import { Avatar, Chips, Field, Icon, ItemCard, MenuRow, SectionTitle } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { LANGUAGE_NAMES } from '../../i18n';
import { prefer, usePreferences } from '../../state/preferences';
import { dotted } from '../../utils/wording';
import { NotificationToggle } from './NotificationToggle';
import { useLeaving } from './useLeaving';

function NameDialog({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const form = useRecordForm({
    schema: profileForm,
    record: { displayName },
    valuesOf: (stored?: { id?: string; displayName: string }) => ({
      displayName: stored?.displayName ?? '',
    }),
    update: (_, body) => send('updateProfile', { body: { displayName, ...body } }),
    onSaved: onClose,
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
  const { isAlone, leave } = useLeaving();
  const { school, membership } = useSchool();
  const { appearance, language } = usePreferences();
  const [renaming, setRenaming] = useState(false);
  const name = membership.displayName ?? '';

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
        <MenuRow
          lead="exit-outline"
          mood="error"
          title={t('profile.leave')}
          detail={isAlone ? t('profile.leaveAlone') : undefined}
          onPress={leave}
        />
      </ExitRows>
    </Screen>
  );
}
