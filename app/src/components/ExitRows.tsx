import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useExits } from '../hooks/useExits';
import { usePrivacyPage } from '../hooks/usePrivacyPage';
import { useText } from '../hooks/useText';
import { Group, MenuRow } from './UI';

/** Signing out, the privacy page and deleting one's data, which every signed-in user can reach. */
export function ExitRows({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  const { signOut, deleteData } = useExits();
  return (
    <Group title={t('profile.account')}>
      <MenuRow
        lead="log-out-outline"
        title={t('profile.signOut')}
        detail={useAccount().me?.user.email}
        onPress={signOut}
      />
      <MenuRow lead="shield-outline" title={t('profile.privacy')} onPress={usePrivacyPage()} />
      {children}
      <MenuRow
        lead="trash-outline"
        mood="error"
        title={t('profile.requestDeletion')}
        onPress={deleteData}
      />
    </Group>
  );
}
