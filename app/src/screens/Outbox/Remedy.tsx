import type { Day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import type { TextKey } from '../../i18n';
import { predatesRestore, type Entry, type QueuedChange } from '../../state/outbox/entries';
import { canRehome } from '../../state/outbox/rehome';
import { isRollTaker } from '../../state/registers';
import { RehomeDialog } from './RehomeDialog';

/** A phone whose clock was wrong dated it wrongly, and the rest of it is still good. */
function redated(change: QueuedChange, date: Day): QueuedChange {
  switch (change.kind) {
    case 'sheet':
      return { ...change, date, baseRevision: 0, seen: undefined };
    case 'move':
      return { ...change, to: { ...change.to, date } };
    case 'observationEdit':
      return { ...change, date, edits: { ...change.edits, date } };
    case 'student':
    case 'observation':
    case 'redo':
      return { ...change, date };
  }
}

/** How a refused change can be sent all the same, once its user has read why it was refused. */
function insisting(change: QueuedChange, code: string): [TextKey, QueuedChange?] {
  if (change.kind === 'move' && code === 'sheet_exists')
    return ['sync.joinSheets', { ...change, onto: true }];
  if (change.kind === 'move' && code === 'sheet_changed')
    return ['sync.moveAnyway', { ...change, anyway: true }];
  if (change.kind === 'observationEdit' && code === 'changed_meanwhile')
    return ['common.saveMine', { ...change, was: undefined }];
  return ['common.retry'];
}

/** The way on for a parked entry. */
export function Remedy({ entry, code }: { entry: Entry; code: string }): ReactElement {
  const t = useText();
  const { key, change } = entry;
  const { session, me, today } = useAccount();
  const [rehoming, setRehoming] = useState(false);
  const { run } = useAction();
  const [date, setDate] = useState(today);
  const retry = (next?: QueuedChange): void => run(() => session.outbox.retry(key, next));
  if (code.endsWith('_in_future')) {
    return (
      <>
        <DateField label={t('sync.rightDate')} max={today} value={date} onChange={setDate} />
        <Button
          label={t('sync.saveUnderDate')}
          disabled={!date}
          onPress={() => retry(redated(change, date))}
        />
      </>
    );
  }
  const [label, next] = insisting(change, code);
  return (
    <>
      {predatesRestore(entry, me?.epoch) && canRehome(change) && isRollTaker(me) && (
        <Button icon="school-outline" label={t('sync.rehome')} onPress={() => setRehoming(true)} />
      )}
      <Button icon="refresh" label={t(label)} onPress={() => retry(next)} />
      {rehoming && (
        <RehomeDialog
          entry={entry}
          onSave={(other) => run(() => session.outbox.replace(key, other))}
          onClose={() => setRehoming(false)}
        />
      )}
    </>
  );
}
