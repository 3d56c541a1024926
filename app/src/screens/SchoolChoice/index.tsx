import type { ReactElement } from 'react';
import { ExitRows } from '../../components/ExitRows';
import { Screen } from '../../components/Screen';
import { ItemCard } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { useOpenInvitation } from '../../hooks/useOpenInvitation';
import { useText } from '../../hooks/useText';
import { firstNameOf } from '../../utils/wording';

export function SchoolChoiceScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const name = firstNameOf(useAccount().me?.user.displayName ?? '');
  useOpenInvitation();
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
