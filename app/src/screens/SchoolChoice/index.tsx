import type { ReactElement } from 'react';
import { ExitRows } from '../../components/account/ExitRows';
import { Screen } from '../../components/page/Screen';
import { ItemCard } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useOpenInvitation } from '../../hooks/useOpenInvitation';
import { useText } from '../../hooks/useText';
import { firstNameOf } from '../../utils/wording';

export function SchoolChoiceScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const name = firstNameOf(useAccount().me?.user.displayName ?? '');
  useOpenInvitation();
  return (
    <Screen greeting title={t('access.welcome', { name })} subtitle={t('access.chooseSchool')}>
      <ItemCard
        lead="key"
        title={t('access.join')}
        detail={t('access.joinText')}
        onPress={() => navigation.navigate('JoinSchool')}
      />
      <ItemCard
        lead="home"
        mood="success"
        title={t('access.create')}
        detail={t('access.createText')}
        onPress={() => navigation.navigate('CreateSchool')}
      />
      <ExitRows />
    </Screen>
  );
}
