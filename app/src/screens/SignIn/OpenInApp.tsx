import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { browser } from '../../device/browser';
import { useText } from '../../hooks/useText';
import { useInvitation } from '../../state/invitation';
import { useServer } from '../../state/server';
import { phoneAppLink } from '../../utils/links';
import { Button, Stack, Txt } from '../../components/UI';

/** Hands an invitation that a phone's browser opened over to the phone app. */
export function OpenInApp(): ReactElement | null {
  const t = useText();
  const code = useInvitation((invitation) => invitation.code);
  const server = useServer((choice) => choice.server);
  if (!browser?.isHandheld || !code || !server) return null;
  return (
    <Stack gap={4}>
      <Button
        icon="phone-portrait-outline"
        label={t('access.openInApp')}
        onPress={() => void openURL(phoneAppLink({ server, code }))}
      />
      <Txt kind="small" centred>
        {t('access.openInAppHint')}
      </Txt>
    </Stack>
  );
}
