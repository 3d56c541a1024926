import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useExits } from '../../hooks/useExits';
import { usePrivacyPage } from '../../hooks/usePrivacyPage';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { DeletionDialog } from './DeletionDialog';
import { PasswordDialog } from './PasswordDialog';
import { Group, MenuRow } from '../UI';

/** What every signed-in user can do with their account, whether or not they have a school. */
export function ExitRows({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  const { signOut, deleteData } = useExits();
  const held = useRead('previewDeletion', undefined, { optional: true }).data;
  const [isAsking, setAsking] = useState(false);
  const [erasePerson, setErasePerson] = useState(false);
  const [isChangingPassword, setChangingPassword] = useState(false);
  return (
    <>
      <Group title={t('profile.account')}>
        <MenuRow
          lead="log-out-outline"
          title={t('profile.signOut')}
          detail={useAccount().me?.user.email}
          onPress={signOut}
        />
        <MenuRow
          lead="lock-closed-outline"
          title={t('profile.changePassword')}
          onPress={() => setChangingPassword(true)}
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
      {isChangingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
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
