import { useEffect, type ReactElement } from 'react';
import { ExitRows } from '../../components/ExitRows';
import { Screen } from '../../components/Screen';
import { ItemCard } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../hooks/useText';
import { useInvitation } from '../../state/invitation';
import { firstNameOf } from '../../utils/wording';

export function SchoolChoiceScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const name = firstNameOf(useAccount().me?.user.displayName ?? '');
  const code = useInvitation((invitation) => invitation.code);
  useEffect(() => {
    if (code) go.navigate('JoinSchool');
  }, [code, go]);
  return (
    <Screen greeting title={t('access.welcome', { name })} subtitle={t('access.chooseSchool')}>
      <ItemCard
        lead="key"
        title={t('access.join')}
        detail={t('access.joinText')}
        onPress={() => go.navigate('JoinSchool')}
      />
      <ItemCard
        lead="home"
        mood="success"
        title={t('access.create')}
        detail={t('access.createText')}
        onPress={() => go.navigate('CreateSchool')}
      />
      <ExitRows />
    </Screen>
  );
}
