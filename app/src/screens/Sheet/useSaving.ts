import { lastSheetDay } from '@sunday-school/core';
import { useRef, useState } from 'react';
import { reportError } from '../../device/crashReports';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { confirm } from '../../state/prompts';
import { saveOf } from '../../state/sheetDraft';
import { figureProblem, readFigures } from './figures';
import type { SheetInHand } from './useMarking';

export interface Saving {
  save(): void;
  discard(): void;
  /** Why the latest save did not happen. */
  error?: string;
}

/** Puts the draft in the queue, or drops it. `onDone` follows either. */
export function useSaving(
  { classId, className, date, view, marking }: SheetInHand,
  onDone: () => void,
): Saving {
  const t = useText();
  const { session, today } = useAccount();
  const [error, setError] = useState<string>();
  const running = useRef(false);
  const finish = (): void => {
    setError(undefined);
    onDone();
  };

  async function save(): Promise<void> {
    const draft = marking.draft();
    const { value: figures } = readFigures(view, draft?.typed);
    if (!figures) return setError(figureProblem(view, draft?.typed));
    if (date > lastSheetDay(today)) return setError(t('refusal.sheet_in_future'));
    let figuresOnly = !!draft && Object.keys(draft.marks).length === 0;
    // A roll with nobody on it counts everyone as absent, which a stray tap on Save must not do.
    if (!figuresOnly && !view.taken && !view.rows.some(marking.isPresent)) {
      const hasFigures = Object.keys(figures).length > 0 && !draft?.newcomers;
      const alternative = { label: t('sheet.saveFigures'), onPress: () => (figuresOnly = true) };
      const agreed = await confirm({
        title: t('sheet.emptyTitle'),
        message: t('sheet.emptyText'),
        action: t('sheet.saveAnyway'),
        ...(hasFigures && { alternative }),
      });
      if (!agreed && !figuresOnly) return;
    }
    try {
      const saved = draft && figuresOnly ? { ...draft, marks: {} } : draft;
      const change = saveOf(saved, view, date, { figures, figuresOnly });
      await session.outbox.add({ classId, className, change });
    } catch (failure) {
      reportError(failure);
      return setError(t('sync.storageFull'));
    }
    marking.settle(draft);
    finish();
  }

  return {
    error,
    save() {
      if (running.current) return;
      running.current = true;
      void save().finally(() => (running.current = false));
    },
    discard() {
      const question = { title: t('sheet.discardTitle'), action: t('common.discard') };
      void confirm({ ...question, danger: true }).then((yes) => {
        if (!yes) return;
        marking.clear();
        finish();
      });
    },
  };
}
