import type { ReactElement } from 'react';
import { Button, Inline, ItemCard, Notice, Txt, type IconName } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useGo } from '../../hooks/useGo';
import { useSharing } from '../../hooks/useSharing';
import type { UnsavedSheet } from '../../hooks/useSheetDrafts';
import { useText } from '../../hooks/useText';
import type { Entry, QueuedChange } from '../../state/outbox/entries';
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

export function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const t = useText();
  const { outbox } = useAccount().session;
  const { share } = useSharing();
  const { key, change, className, parked } = entry;
  const title = dotted(t(`sync.${change.kind}`), className);
  const text = describe(change);
  return (
    <ItemCard
      lead={ICONS[change.kind]}
      mood={parked ? 'error' : 'warning'}
      title={title}
      detail={dotted(
        showDay(change.date, 'weekday'),
        t(parked ? 'sync.needsAttention' : 'sheet.waiting'),
      )}
    >
      {parked && <Notice mood="error" text={causeOf(entry, parked)} />}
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
        <DiscardButton discard={() => outbox.discard(key)} />
      </Inline>
    </ItemCard>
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
  const go = useGo();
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
            onPress={() => go.push('Sheet', { classId, date })}
          />
        )}
        <DiscardButton discard={() => drafts.set(id, undefined)} />
      </Inline>
    </ItemCard>
  );
}
