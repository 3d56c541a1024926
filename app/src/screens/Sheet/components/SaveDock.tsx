import { lastSheetDay } from '@sunday-school/core';
import { useRef, useState, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { TIGHT_GAP } from '../../../components/Screen';
import { isTaken } from '../../../components/sheetStatus';
import { Button, IconButton, Inline, Notice, Stack } from '../../../components/UI';
import { reportError } from '../../../device/crashReports';
import { useAccount } from '../../../hooks/useAccount';
import { useText } from '../../../hooks/useText';
import { useDrafts } from '../../../state/drafts';
import { confirm } from '../../../state/prompts';
import { figureProblem, readFigures } from '../figures';
import { useIsEdited, type MarkChanges, type SheetInHand } from '../useMarking';
import { Figures } from './Figures';

/** What was last done that cannot be seen in one row, and how to take it back. */
export interface LastStep {
  text: string;
  undo: MarkChanges;
}

interface Props extends SheetInHand {
  search: StoreApi<string>;
  lastStep: StoreApi<LastStep | undefined>;
}

/** The figures and Save. Its last line keeps one height whatever it says, so it moves no row. */
export function SaveDock({
  classId,
  className,
  date,
  view,
  marking,
  search,
  lastStep,
}: Props): ReactElement {
  const step = useStore(lastStep);
  const searching = useStore(search, (typed) => typed !== '');
  const onStepDone = (): void => lastStep.setState(undefined, true);
  const t = useText();
  const { session, today } = useAccount();
  const edited = useIsEdited(marking);
  const unkept = useDrafts((state) => state.unkept);
  const [error, setError] = useState<string>();
  const saving = useRef(false);
  const { status } = view;

  async function save(): Promise<void> {
    const draft = marking.draft();
    const { value: figures } = readFigures(view, draft?.typed);
    if (!figures) return setError(figureProblem(view, draft?.typed));
    if (date > lastSheetDay(today)) return setError(t('refusal.sheet_in_future'));
    // A sheet with nobody on it counts everyone as absent, which a stray tap on Save must not do.
    if (!isTaken(status) && !view.rows.some(marking.isPresent)) {
      if (
        !(await confirm({
          title: t('sheet.emptyTitle'),
          message: t('sheet.emptyText'),
          action: t('sheet.saveAnyway'),
        }))
      )
        return;
    }
    const edits = { ...figures, marks: draft?.marks ?? {} };
    try {
      await session.outbox.add({
        classId,
        className,
        change: { kind: 'sheet', date, edits, baseRevision: draft?.baseRevision ?? view.revision },
      });
    } catch (failure) {
      reportError(failure);
      return setError(t('sync.storageFull'));
    }
    // A tap made during the write keeps the draft, and goes with the next save.
    if (marking.draft() === draft) marking.clear();
    setError(undefined);
    onStepDone();
  }

  function onSave(): void {
    if (saving.current) return;
    saving.current = true;
    void save().finally(() => (saving.current = false));
  }

  function discard(): void {
    void confirm({
      title: t('sheet.discardTitle'),
      action: t('common.discard'),
      danger: true,
    }).then((yes) => {
      if (!yes) return;
      marking.clear();
      setError(undefined);
      onStepDone();
    });
  }

  return (
    <>
      {(!!error || (unkept && edited)) && (
        <Notice mood="error" text={error ?? t('sync.tapsUnkept')} />
      )}
      {!searching && <Figures view={view} marking={marking} />}
      {edited || !isTaken(status) ? (
        <Inline gap={TIGHT_GAP}>
          {step && (
            <Stack grow>
              <Notice
                brief
                icon="checkmark-done"
                text={step.text}
                action={t('common.undo')}
                onPress={() => (marking.mark(step.undo), onStepDone())}
              />
            </Stack>
          )}
          <Stack grow={!step}>
            <Button
              low
              kind="main"
              icon={step ? undefined : 'save-outline'}
              label={t('common.save')}
              onPress={onSave}
            />
          </Stack>
          {edited && (
            <IconButton
              icon="trash-outline"
              tone="quiet"
              label={t('sheet.discardTaps')}
              onPress={discard}
            />
          )}
        </Inline>
      ) : (
        <Notice
          brief
          mood="success"
          text={t(status === 'synced' ? 'sheet.savedSynced' : 'sheet.savedHere')}
        />
      )}
    </>
  );
}
