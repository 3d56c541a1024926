import type { ReactElement } from 'react';
import { Button, Inline, ItemCard, Notice, Stack, Txt, type IconName } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useLegacy } from '../../hooks/useLegacy';
import { useSharing } from '../../hooks/useSharing';
import type { UnsavedSheet } from '../../hooks/useSheetDrafts';
import { useText } from '../../hooks/useText';
import { predatesRestore, type Entry, type QueuedChange } from '../../state/outbox/entries';
import { acceptLegacy, discardLegacy } from '../../state/predecessors';
import { isRollTaker } from '../../state/registers';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';
import { causeOf, describe } from './describe';
import { Remedy } from './Remedy';

const ICONS: Record<QueuedChange['kind'], IconName> = {
  sheet: 'checkmark-done',
  move: 'swap-horizontal',
  student: 'person-add',
  observation: 'chatbox',
  observationEdit: 'chatbox',
  redo: 'arrow-undo',
};

function DiscardButton({ discard }: { discard(): unknown }): ReactElement {
  const t = useText();
  const { run } = useAction();
  const question = {
    title: t('sync.discardTitle'),
    message: t('sync.discardText'),
    action: t('common.discard'),
    danger: true,
  };
  return (
    <Button
      grow
      danger
      kind="bare"
      label={t('common.discard')}
      onPress={() => run(async () => discard(), question)}
    />
  );
}

/** One that is `earlier` is a lost account's, and can only be read. */
export function EntryCard({ entry, earlier }: { entry: Entry; earlier?: boolean }): ReactElement {
  const t = useText();
  const { outbox, cache } = useAccount().session;
  const { share } = useSharing();
  const { key, change, className } = entry;
  const parked = !earlier && entry.parked;
  const title = dotted(t(`sync.${change.kind}`), className);
  const text = describe(entry);
  return (
    <ItemCard
      lead={ICONS[change.kind]}
      mood={parked ? 'error' : 'warning'}
      title={title}
      detail={dotted(
        showDay(change.date, 'weekday'),
        t(parked ? 'sync.needsAttention' : earlier ? 'sync.ofEarlier' : 'sheet.waiting'),
      )}
    >
      {parked && (
        <Notice mood="error" text={causeOf(entry, parked, predatesRestore(entry, cache.epoch))} />
      )}
      <Txt kind="small" tone="text" selectable>
        {text}
      </Txt>
      {parked && <Remedy entry={entry} code={parked.code} />}
      <Inline wrap>
        <Button
          grow
          kind="bare"
          icon="share-social-outline"
          label={t('sync.shareAsText')}
          onPress={() => share(`${dotted(title, showDay(change.date))}\n${text}`)}
        />
        {!earlier && <DiscardButton discard={() => outbox.discard(key)} />}
      </Inline>
    </ItemCard>
  );
}

/** What can be done with all that the user's earlier account left. */
export function LegacyOffer(): ReactElement {
  const { count, unsaved } = useLegacy();
  const t = useText();
  const { session, me } = useAccount();
  const { run, busy } = useAction();
  const sending = {
    title: t('sync.adoptTitle', { count }),
    message: t('sync.adoptText', { school: me?.school?.name }),
    action: t('sync.sendNow'),
  };
  const discarding = {
    title: t('sync.discardEarlierTitle', { count }),
    message: t('sync.discardEarlierText'),
    action: t('common.discard'),
    danger: true,
  };
  return (
    <Stack gap={8}>
      <Notice
        mood="warning"
        icon="time"
        text={t(isRollTaker(me) ? 'sync.earlierText' : 'sync.earlierWaits')}
      />
      {isRollTaker(me) && (
        <Button
          kind="main"
          icon="cloud-upload-outline"
          label={t('sync.adopt')}
          busy={busy}
          onPress={() => run(() => acceptLegacy(session), sending)}
        />
      )}
      <Button
        danger
        kind="bare"
        label={t('common.discard')}
        onPress={() => run(() => discardLegacy(session), discarding)}
      />
      {unsaved > 0 && <Notice icon="create" text={t('sync.signOutUnsaved', { count: unsaved })} />}
    </Stack>
  );
}

export function UnreadableCard({ storageKey }: { storageKey: string }): ReactElement {
  const t = useText();
  const { outbox } = useAccount().session;
  return (
    <ItemCard
      lead="help"
      mood="error"
      title={t('sync.unreadable')}
      detail={t('sync.unreadableText')}
    >
      <DiscardButton discard={() => outbox.discard(storageKey)} />
    </ItemCard>
  );
}

export function DraftCard({
  sheet: { id, classId, date, className, isStranded },
}: {
  sheet: UnsavedSheet;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { drafts } = useAccount().session;
  return (
    <ItemCard
      lead="create"
      mood={isStranded ? 'error' : 'warning'}
      title={dotted(t('sync.sheet'), className)}
      detail={dotted(showDay(date, 'weekday'), t('sync.notSaved'))}
    >
      {isStranded && <Notice mood="error" text={t('sync.strandedTaps')} />}
      <Inline wrap>
        {!isStranded && (
          <Button
            grow
            label={t('sync.openSheet')}
            onPress={() => navigation.push('Sheet', { classId, date })}
          />
        )}
        <DiscardButton discard={() => drafts.set(id, undefined)} />
      </Inline>
    </ItemCard>
  );
}
