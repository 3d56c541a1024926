import type { ReactElement } from 'react';
import { List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Button, Notice } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useLegacy } from '../../hooks/useLegacy';
import { readingOf } from '../../hooks/useRead';
import { useSheetDrafts } from '../../hooks/useSheetDrafts';
import { useText } from '../../hooks/useText';
import { useContact } from '../../state/contact';
import { useOutbox } from '../../state/outbox';
import { isWaiting, type Entry } from '../../state/outbox/entries';
import { DraftCard, EntryCard, LegacyOffer, UnreadableCard } from './cards';

const cardOf = (entry: Entry): ReactElement => <EntryCard key={entry.key} entry={entry} />;

/** All that this phone holds and the server does not, with what needs its user first. */
export function OutboxScreen(): ReactElement {
  const t = useText();
  const { outbox } = useAccount().session;
  const { entries, unreadable, stuck } = useOutbox();
  const reachable = useContact((contact) => contact.reachable);
  const waiting = entries.filter(isWaiting);
  const legacy = useLegacy();
  const cards = [
    ...(legacy.count > 0 ? [<LegacyOffer key="legacy" />] : []),
    ...legacy.entries.map((entry) => <EntryCard key={entry.key} earlier entry={entry} />),
    ...unreadable.map((key) => <UnreadableCard key={key} storageKey={key} />),
    ...entries.filter(({ parked }) => parked).map(cardOf),
    ...useSheetDrafts().map((sheet) => <DraftCard key={sheet.id} sheet={sheet} />),
    ...waiting.map(cardOf),
  ];
  return (
    <Screen
      list
      wide={false}
      title={t('sync.title')}
      dock={
        waiting.length > 0 && (
          <Button
            kind="main"
            icon="cloud-upload-outline"
            label={t('sync.sendNow')}
            onPress={outbox.nudge}
          />
        )
      }
    >
      <List
        reading={readingOf(cards)}
        keyOf={({ key }) => key ?? ''}
        renderItem={({ item }) => item}
        header={
          (stuck || !reachable) && (
            <Notice mood="warning" icon="cloud-offline" text={t('sync.offlineText')} />
          )
        }
        empty={{ icon: 'cloud-done', mood: 'success', title: t('sync.allSent') }}
      />
    </Screen>
  );
}
