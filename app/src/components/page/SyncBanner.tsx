import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import { addDays } from '@sunday-school/core';
import { useContext } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useLegacy } from '../../hooks/useLegacy';
import { useSettled } from '../../hooks/useSettled';
import { useSheetDrafts } from '../../hooks/useSheetDrafts';
import { useText } from '../../hooks/useText';
import { SAFE_DAYS, useBrowserStorage } from '../../state/browserStorage';
import { useContact } from '../../state/contact';
import { useOutbox } from '../../state/outbox';
import { countHeld, isWaiting } from '../../state/outbox/entries';
import { usePreferences } from '../../state/preferences';
import { useServer } from '../../state/server';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';
import { useInstallOffer, useMayInstall } from './InstallOffer';
import type { NoticeProps } from '../UI';

export interface SyncLine extends NoticeProps {
  /** It tells of changes that the server does not have, and so goes before any other notice. */
  pressing?: boolean;
}

/** A save that goes through within this time needs no banner. */
const QUICK_MS = 1_200;

/** What the banner has to say, if anything. */
export function useSyncLine(needsConnection = false): SyncLine | undefined {
  const t = useText();
  const reachable = useContact((contact) => contact.reachable);
  const stuck = useOutbox((outbox) => outbox.stuck);
  const count = useOutbox(({ entries }) => entries.filter(isWaiting).length);
  const stranded = useSheetDrafts(({ isStranded }) => isStranded).length;
  const troubled = useOutbox(countHeld) - count + stranded;
  const earlier = useLegacy().count;
  const slow = useSettled(count > 0, QUICK_MS);
  const { name } = useRoute();
  const expires = useBrowserStorage((storage) => storage.expires);
  const misfit = useServer((choice) => choice.misfit);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const offersInstall = usePreferences((preferences) => preferences.offersInstall);
  const mayInstall = useMayInstall(inTabs && reachable && offersInstall);
  const installOffer = useInstallOffer();
  const navigation = useStackNavigation();
  const account = useContext(AccountContext);
  if (!account?.me || name === 'Outbox') return undefined;
  const banner = {
    onPress: () => navigation.navigate('Outbox'),
    pressing: !!misfit || count + troubled + earlier > 0,
  };
  if (misfit) {
    const text = dotted(t(`access.${misfit}`), count > 0 && t('sync.kept', { count }));
    return { ...banner, text, mood: 'error', icon: 'alert-circle' };
  }

  const offline = !reachable || (stuck && count > 0);
  const waiting =
    count > 0 &&
    (offline ? t('sync.offlinePending', { count }) : slow && t('sync.sending', { count }));
  const text = dotted(
    needsConnection && !reachable
      ? t('common.connectionNeeded')
      : offline && !waiting && t('sync.offline'),
    waiting,
    offline &&
      expires &&
      count > 0 &&
      t('sync.connectBy', { date: showDay(addDays(account.today, SAFE_DAYS), 'weekday') }),
    troubled > 0 && t('sync.needAttention', { count: troubled }),
    earlier > 0 && t('sync.fromEarlier', { count: earlier }),
  );
  if (troubled > 0) return { ...banner, text, mood: 'error', icon: 'alert-circle' };
  if (offline) return { ...banner, text, mood: 'warning', icon: 'cloud-offline' };
  if (earlier > 0) return { ...banner, text, mood: 'warning', icon: 'time' };
  if (text) return { ...banner, text, mood: 'primary', icon: 'cloud-upload' };
  return mayInstall ? installOffer : undefined;
}
