import { SHEET_FIGURES, type Day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Button, DateField, Inline, ItemCard, Notice, Txt } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { atHand } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { translate } from '../../i18n';
import { useContact } from '../../state/contact';
import { useOutbox } from '../../state/outbox';
import { isWaiting, type Entry, type QueuedChange } from '../../state/outbox/entries';
import { SKIPPED_MARKS } from '../../state/outbox/queue';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';
import { writeFigure } from '../Sheet/figures';

const ICONS = { sheet: 'checkmark-done', student: 'person-add', observation: 'chatbox' } as const;

function describe(change: QueuedChange): string {
  if (change.kind !== 'sheet') return change.kind === 'student' ? change.fullName : change.text;
  const marks = Object.values(change.edits.marks);
  const present = marks.filter(Boolean).length;
  return dotted(
    present > 0 && translate('sheet.manyPresent', { count: present }),
    present < marks.length && translate('sheet.manyAbsent', { count: marks.length - present }),
    ...SHEET_FIGURES.map((figure) => {
      const value = change.edits[figure];
      return (
        value !== undefined && `${translate(`sheet.${figure}`)}: ${writeFigure(figure, value)}`
      );
    }),
  );
}

/** An entry, or the key of one that cannot be read. */
function EntryCard({ item }: { item: Entry | string }): ReactElement {
  const t = useText();
  const {
    session: { outbox },
    today,
  } = useAccount();
  const [rightDate, setRightDate] = useState(today);
  const { run } = useAction();
  const key = keyOf(item);
  const question = {
    title: t('sync.discardTitle'),
    message: t('sync.discardText'),
    action: t('common.discard'),
    danger: true,
  };
  const discard = (
    <Button
      grow
      danger
      kind="bare"
      label={t('common.discard')}
      onPress={() => run(() => outbox.discard(key), question)}
    />
  );
  if (typeof item === 'string') {
    return (
      <ItemCard
        lead="help"
        mood="error"
        title={t('sync.unreadable')}
        detail={t('sync.unreadableText')}
      >
        {discard}
      </ItemCard>
    );
  }
  const { change, classId, className, parked } = item;

  // A phone whose clock was wrong dated the sheet wrongly, and the roll itself is still good.
  async function redate(date: Day): Promise<void> {
    if (change.kind !== 'sheet') return;
    await outbox.add({ classId, className, change: { ...change, date, baseRevision: 0 } });
    await outbox.discard(key);
  }

  return (
    <ItemCard
      lead={ICONS[change.kind]}
      mood={parked ? 'error' : 'warning'}
      title={`${t(`sync.${change.kind}`)} · ${className}`}
      detail={dotted(
        showDay(change.date, 'weekday'),
        t(parked ? 'sync.needsAttention' : 'sheet.waiting'),
      )}
    >
      <Txt kind="small" tone="text" selectable>
        {describe(change)}
      </Txt>
      {parked && (
        <Notice
          mood="error"
          text={parked.code === SKIPPED_MARKS ? t('sync.skippedMarks') : parked.message}
        />
      )}
      {parked?.code === 'sheet_in_future' && (
        <>
          <DateField
            label={t('sync.rightDate')}
            max={today}
            value={rightDate}
            onChange={setRightDate}
          />
          <Button
            label={t('sync.saveUnderDate')}
            disabled={!rightDate}
            onPress={() => run(() => redate(rightDate))}
          />
        </>
      )}
      <Inline wrap>
        {parked && (
          <Button
            grow
            icon="refresh"
            label={t('common.retry')}
            onPress={() => run(() => outbox.retry(key))}
          />
        )}
        {discard}
      </Inline>
    </ItemCard>
  );
}

const keyOf = (item: Entry | string): string => (typeof item === 'string' ? item : item.key);

export function OutboxScreen(): ReactElement {
  const t = useText();
  const { outbox } = useAccount().session;
  const { entries, unreadable, stuck } = useOutbox();
  const reachable = useContact((contact) => contact.reachable);
  const waiting = entries.filter(isWaiting);
  const data = [...unreadable, ...entries.filter(({ parked }) => parked), ...waiting];
  return (
    <Screen
      list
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
        reading={atHand(data)}
        keyOf={keyOf}
        renderItem={({ item }) => <EntryCard item={item} />}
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
