import type { ReactElement } from 'react';
import { Unanswered } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { Button } from '../../components/UI';
import { useExits } from '../../hooks/useExits';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

/** Between signing in and learning who the user is. */
export function ConnectingScreen(): ReactElement {
  const t = useText();
  const me = useRead('getMe');
  const { signOut } = useExits();
  return (
    <Screen greeting title={t('term.appName')}>
      <Unanswered reading={me} />
      {me.error && <Button kind="bare" label={t('profile.signOut')} onPress={signOut} />}
    </Screen>
  );
}
