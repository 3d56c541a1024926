import { useRoute } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { AccountContext } from '../hooks/useAccount';
import { useGo } from '../hooks/useGo';
import { useSettled } from '../hooks/useSettled';
import { useText } from '../hooks/useText';
import { useContact } from '../state/contact';
import { useOutbox } from '../state/outbox';
import { countHeld, isWaiting } from '../state/outbox/entries';
import { dotted } from '../utils/wording';
import { Notice, type IconName, type Mood } from './UI';

interface SyncLine {
  text: string;
  mood: Mood;
  icon: IconName;
}

/** A save that goes through within this time needs no banner. */
const QUICK_MS = 1_200;

/** What the banner has to say, if anything. */
export function useSyncLine(needsConnection = false): SyncLine | undefined {
  const t = useText();
  const reachable = useContact((contact) => contact.reachable);
  const stuck = useOutbox((outbox) => outbox.stuck);
  const count = useOutbox(({ entries }) => entries.filter(isWaiting).length);
  const troubled = useOutbox(countHeld) - count;
  const slow = useSettled(count > 0, QUICK_MS);
  const { name } = useRoute();
  if (!useContext(AccountContext)?.me || name === 'Outbox') return undefined;

  const offline = !reachable || (stuck && count > 0);
  const waiting =
    count > 0 &&
    (offline ? t('sync.offlinePending', { count }) : slow && t('sync.sending', { count }));
  const text = dotted(
    needsConnection && !reachable
      ? t('common.connectionNeeded')
      : offline && !waiting && t('sync.offline'),
    waiting,
    troubled > 0 && t('sync.needAttention', { count: troubled }),
  );
  if (troubled > 0) return { text, mood: 'error', icon: 'alert-circle' };
  if (offline) return { text, mood: 'warning', icon: 'cloud-offline' };
  return text ? { text, mood: 'primary', icon: 'cloud-upload' } : undefined;
}

export function SyncBanner(line: SyncLine): ReactElement {
  const go = useGo();
  return <Notice {...line} onPress={() => go.navigate('Outbox')} />;
}
