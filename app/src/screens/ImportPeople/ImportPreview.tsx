import type { DateOrder, ImportResult, ImportRow } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Button, Chips, IconButton, ItemCard, Notice } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { atHand } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';

export interface Upload {
  body: Uint8Array;
  dateOrder?: DateOrder;
}

const LOOKS = {
  new: { lead: 'person-add', mood: 'success' },
  existing: { lead: 'person', mood: 'primary' },
  problem: { lead: 'alert', mood: 'error' },
} as const;

export function ImportPreview({
  upload: { body, dateOrder },
  result,
  onStored,
  onCancel,
}: {
  upload: Upload;
  result: ImportResult;
  onStored(): void;
  onCancel(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const action = useAction({ quiet: true });
  const { counts, newClasses, ignoredColumns, rows } = result;
  const [status, setStatus] = useState<ImportRow['status']>(
    counts.problem ? 'problem' : counts.new ? 'new' : 'existing',
  );
  // Rows with a remark come first, so that none hides behind three hundred that have none.
  const shown = rows
    .filter((row) => row.status === status)
    .sort((a, b) => Number(b.notes.length > 0) - Number(a.notes.length > 0));

  async function store(): Promise<void> {
    const stored = await send('importPeople', {
      body,
      query: { dateOrder, commit: 'true', skipProblems: counts.problem ? 'true' : 'false' },
    });
    flash(t('import.added', { count: stored.counts.new }));
    onStored();
  }

  return (
    <Screen
      list
      title={t('import.preview')}
      subtitle={action.error ? undefined : t('import.nothingStored')}
      actions={<IconButton icon="close" label={t('import.startOver')} onPress={onCancel} />}
      failure={action.error}
      dock={
        <Button
          kind="main"
          label={
            counts.problem ? t('import.storeWithout', { count: counts.problem }) : t('import.store')
          }
          disabled={counts.new + counts.existing === 0}
          busy={action.busy}
          onPress={() => action.run(store)}
        />
      }
    >
      <List
        reading={atHand(shown)}
        keyOf={({ line }) => String(line)}
        empty={{ icon: 'checkmark-done', title: t('import.noRows') }}
        header={
          <>
            {newClasses.length > 0 && (
              <Notice
                icon="school"
                text={t('import.newClasses', { names: newClasses.join(', ') })}
              />
            )}
            {ignoredColumns.length > 0 && (
              <Notice text={t('import.ignored', { names: ignoredColumns.join(', ') })} />
            )}
            <Chips
              label={t('common.filter')}
              options={(['new', 'existing', 'problem'] as const).map((value) => ({
                value,
                label: t(`import.${value}`),
                count: counts[value],
              }))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={({ item: { line, fullName, birthDate, phone, classNames, notes } }) => (
          <ItemCard
            {...LOOKS[status]}
            title={fullName || '—'}
            detail={dotted(
              t('import.line', { line }),
              birthDate && showDay(birthDate),
              phone,
              classNames.join(', '),
            )}
          >
            {notes.map((note) => (
              <Notice key={note} mood={status === 'problem' ? 'error' : 'warning'} text={note} />
            ))}
          </ItemCard>
        )}
      />
    </Screen>
  );
}
