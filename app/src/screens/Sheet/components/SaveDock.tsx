import { lastSheetDay, SHEET_FIGURES, type Day } from '@sunday-school/core';
import { useRef, useState, type ReactElement } from 'react';
import { isTaken } from '../../../components/sheetStatus';
import { Button, IconButton, Inline, Notice, Stack } from '../../../components/UI';
import { reportError } from '../../../device/crashReports';
import { useAccount } from '../../../hooks/useAccount';
import { useGo } from '../../../hooks/useGo';
import { useText } from '../../../hooks/useText';
import { wordProblem } from '../../../i18n';
import { useDrafts } from '../../../state/drafts';
import { confirm } from '../../../state/prompts';
import type { SheetView } from '../../../state/roll';
import { readFigures } from '../figures';
import { useIsEdited, type MarkChanges, type Marking } from '../useMarking';
import { Disagreements } from './Disagreements';

/** What was last done that cannot be seen in one row, and how to take it back. */
export interface LastStep {
  text: string;
  undo: MarkChanges;
}

interface Props {
  classId: string;
  className: string;
  date: Day;
  view: SheetView;
  marking: Marking;
  lastStep?: LastStep;
  onStepDone(): void;
}

/** Save, with whatever the user must know first. All of it lies below the rows, so none of it moves them. */
export function SaveDock({
  classId,
  className,
  date,
  view,
  marking,
  lastStep,
  onStepDone,
}: Props): ReactElement {
  const t = useText();
  const go = useGo();
  const { session, today } = useAccount();
  const edited = useIsEdited(marking);
  const unkept = useDrafts((state) => state.unkept);
  const [error, setError] = useState<string>();
  const saving = useRef(false);
  const { status } = view;

  async function save(): Promise<void> {
    const draft = marking.draft();
    const { value: figures, problems } = readFigures(draft?.typed);
    for (const figure of SHEET_FIGURES) {
      if (problems?.[figure])
        return setError(`${t(`sheet.${figure}`)}: ${wordProblem(problems[figure])}`);
    }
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
      <Disagreements
        disagreements={status === 'waiting' ? [] : view.disagreements}
        marking={marking}
      />
      {status === 'deleted' && (
        <Notice
          mood="warning"
          text={t('sheet.wasDeleted')}
          onPress={() => go.navigate('SheetHistory', { classId, date })}
        />
      )}
      {status === 'unknown' && <Notice mood="warning" text={t('sheet.noCopy')} />}
      {lastStep && (
        <Notice
          mood="primary"
          icon="checkmark-done"
          text={lastStep.text}
          action={t('common.undo')}
          onPress={() => (marking.mark(lastStep.undo), onStepDone())}
        />
      )}
      {(!!error || (unkept && edited)) && (
        <Notice mood="error" text={error ?? t('sync.tapsUnkept')} />
      )}
      {edited || !isTaken(status) ? (
        <Inline gap={4}>
          <Stack grow>
            <Button kind="main" icon="save-outline" label={t('common.save')} onPress={onSave} />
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
          mood="success"
          text={t(status === 'synced' ? 'sheet.savedSynced' : 'sheet.savedHere')}
        />
      )}
    </>
  );
}
