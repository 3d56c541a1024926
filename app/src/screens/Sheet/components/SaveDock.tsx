import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { TIGHT_GAP } from '../../../components/page/Screen';
import { Button, IconButton, Inline, Notice, Stack } from '../../../components/UI';
import { useText } from '../../../hooks/useText';
import { useDrafts } from '../../../state/drafts';
import { useIsEdited, type SheetInHand, type Undo } from '../useMarking';
import { useSaving } from '../useSaving';
import { Figures } from './Figures';
import { UndoTile } from './UndoTile';

/** What was last done that cannot be seen in one row, and how to take it back. */
export interface LastStep {
  text: string;
  undo: Undo;
}

interface Props {
  sheet: SheetInHand;
  search: StoreApi<string>;
  lastStep: StoreApi<LastStep | undefined>;
}

/** The figures and Save. Its last line keeps one height whatever it says, so it moves no row. */
export function SaveDock({ sheet, search, lastStep }: Props): ReactElement {
  const t = useText();
  const { view, marking } = sheet;
  const step = useStore(lastStep);
  const searching = useStore(search, (typed) => typed !== '');
  const edited = useIsEdited(marking);
  const unkept = useDrafts((state) => state.unkept);
  const forgetStep = (): void => lastStep.setState(undefined);
  const { save, discard, error } = useSaving(sheet, forgetStep);
  const isSynced = view.status === 'synced';
  const isSaved = !edited && (isSynced || view.status === 'waiting');

  const aside = isSaved ? (
    <Stack grow>
      <Notice
        brief
        mood="success"
        text={t(isSynced ? 'sheet.figuresSynced' : 'sheet.figuresHere')}
      />
    </Stack>
  ) : (
    edited &&
    step && (
      <UndoTile
        text={step.text}
        onPress={() => {
          step.undo();
          forgetStep();
        }}
      />
    )
  );
  return (
    <>
      {(!!error || (unkept && edited)) && (
        <Notice mood="error" text={error ?? t('sync.tapsUnkept')} />
      )}
      {/* They make way for a search's results, which must lie above the keyboard. */}
      {!searching && <Figures view={view} marking={marking} />}
      {isSaved && view.taken ? (
        <Notice brief mood="success" text={t(isSynced ? 'sheet.savedSynced' : 'sheet.savedHere')} />
      ) : (
        <Inline gap={TIGHT_GAP}>
          {aside}
          <Stack grow={!aside} style={{ minWidth: 100 }}>
            <Button
              low
              kind="main"
              icon={aside ? undefined : 'save-outline'}
              label={t('common.save')}
              onPress={save}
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
      )}
    </>
  );
}
