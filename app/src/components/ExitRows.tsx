import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useExits } from '../hooks/useExits';
import { usePrivacyPage } from '../hooks/usePrivacyPage';
import { useRead } from '../hooks/useRead';
import { useText } from '../hooks/useText';
import { DeletionDialog } from './DeletionDialog';
import { Group, MenuRow } from './UI';

/** Signing out, the privacy page and deleting one's data, which every signed-in user can reach. */
export function ExitRows({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  const { signOut, deleteData } = useExits();
  const held = useRead('previewDeletion', undefined, { optional: true }).data;
  const [isAsking, setAsking] = useState(false);
  const [erasePerson, setErasePerson] = useState(false);
  return (
    <>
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
          onPress={() => setAsking(true)}
        />
      </Group>
      {isAsking && (
        <DeletionDialog
          schoolNames={held?.schoolNames}
          erasePerson={erasePerson}
          onChoose={setErasePerson}
          onClose={() => setAsking(false)}
          onDelete={() => {
            setAsking(false);
            deleteData(erasePerson);
          }}
        />
      )}
    </>
  );
}
