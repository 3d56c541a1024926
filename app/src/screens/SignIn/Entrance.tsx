import type { ReactElement } from 'react';
import { Button, Icon, Inline, Notice, Stack, Txt } from '../../components/UI';
import { PRESET_SERVER } from '../../constants/server';
import { usePrivacyPage } from '../../hooks/usePrivacyPage';
import { useText } from '../../hooks/useText';
import { useInvitation } from '../../state/invitation';
import { useServer } from '../../state/server';
import { useSession } from '../../state/session';
import { signIn, useSignIn } from '../../state/signIn';
import { hostOf } from '../../utils/links';
import { OpenInApp } from './OpenInApp';
import { UnsentNotices } from './UnsentNotices';
import { useWasRestored } from './useWasRestored';

interface Props {
  server: string;
  onOtherServer(): void;
}

/** The way into one server, whose host is in view before a password is typed. */
export function Entrance({ server, onOtherServer }: Props): ReactElement {
  const t = useText();
  const restored = useWasRestored(server);
  // A sign-in that a restore ended has not failed.
  const failed = useSession(({ failed }) => (failed === 'ended' ? restored === false : failed));
  const misfit = useServer((choice) => choice.misfit);
  const invited = useInvitation((state) => !!state.code);
  const { steps, otherIssuer } = useSignIn();
  const openPrivacyPage = usePrivacyPage();
  const cause = misfit ?? (otherIssuer && 'otherIssuer');
  return (
    <Stack>
      <Inline gap={6} style={{ justifyContent: 'center' }}>
        <Icon name="globe-outline" size={18} />
        <Txt kind="strong" centred style={{ flexShrink: 1 }}>
          {hostOf(server)}
        </Txt>
      </Inline>
      {failed && <Notice mood="error" text={t('refusal.signed_out')} />}
      {failed && cause && <Notice mood="warning" text={t(`access.${cause}`)} />}
      {restored && <Notice icon="time" text={t('sync.restoredSignIn')} />}
      <UnsentNotices server={server} />
      {invited && !failed && <Notice text={t('access.invited')} />}
      <Stack gap={4}>
        <Button
          kind="main"
          icon={failed ? 'refresh' : 'log-in-outline'}
          label={t(failed ? 'common.retry' : 'access.signIn')}
          busy={steps > 0}
          onPress={() => void signIn(server)}
        />
        <Txt kind="small" centred>
          {t('access.signInHint')}
        </Txt>
      </Stack>
      <OpenInApp />
      <Inline wrap style={{ justifyContent: 'center' }}>
        {server !== PRESET_SERVER && (
          <Button kind="bare" label={t('access.otherServer')} onPress={onOtherServer} />
        )}
        <Button kind="bare" label={t('profile.privacy')} onPress={openPrivacyPage} />
      </Inline>
    </Stack>
  );
}
