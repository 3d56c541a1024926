import { lastSheetDay, type Day, type SheetPlace } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Dialog, Notice, SelectField, Txt } from '../../../components/UI';
import { DateField } from '../../../components/UI/DateField';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useClasses } from '../../../hooks/useClasses';
import { useSheet } from '../../../hooks/useSheet';
import { useText } from '../../../hooks/useText';
import { sheetDraftId, useDrafts } from '../../../state/drafts';
import { confirm } from '../../../state/prompts';
import type { RosterRow, SheetView } from '../../../state/sheetView';
import { carriedOver, moveOf, type SheetDraft } from '../../../state/sheetDraft';
import { showDay } from '../../../utils/dates';
import { showSubject } from '../../../utils/sheetValues';
import { tagsIn } from '../tags';

interface Props {
  from: SheetPlace;
  view: SheetView;
  onClose(): void;
  onMoved(to: SheetPlace): void;
}

export const isSaved = ({ status }: SheetView): boolean =>
  status === 'synced' || status === 'waiting';

/** Those on a sheet who were never students of the target's class, but for the draft's newcomers. */
function outsidersOf(view: SheetView, target: SheetView, draft?: SheetDraft): RosterRow[] {
  const inside = [...target.rows, ...target.others, ...(draft?.newcomers ?? [])];
  const ids = new Set(inside.map(({ personId }) => personId));
  return view.rows.filter(({ personId }) => !ids.has(personId));
}

/** The unsaved taps that can follow their sheet, over any that were left at the target. */
function joinedDraft(
  draft: SheetDraft,
  outsiders: RosterRow[],
  there?: SheetDraft,
): SheetDraft | undefined {
  const marks = { ...there?.marks, ...draft.marks };
  for (const { personId } of outsiders) delete marks[personId];
  const typed = { ...there?.typed, ...draft.typed };
  const newcomers = [...(there?.newcomers ?? []), ...(draft.newcomers ?? [])];
  const isEmpty = Object.keys({ ...marks, ...typed }).length === 0;
  return isEmpty ? undefined : carriedOver({ ...draft, marks, typed, newcomers });
}

/** Moves a sheet, with its unsaved taps, to another date or class. It goes through the queue. */
export function MoveSheet({ from, view, onClose, onMoved }: Props): ReactElement {
  const t = useText();
  const { session, today } = useAccount();
  const classes = useClasses().data ?? [];
  const action = useAction({ quiet: true });
  const [classId, setClassId] = useState(from.classId);
  const [date, setDate] = useState<Day>(from.date);
  const [tried, setTried] = useState(false);
  const target = useSheet(classId, date || from.date).data?.view;
  const [draftId, targetDraftId] = [
    sheetDraftId(from.classId, from.date),
    sheetDraftId(classId, date),
  ];
  const draft = useDrafts(({ drafts }) => drafts[draftId]);
  const className = classes.find(({ id }) => id === classId)?.name ?? from.className;
  const outsiders = target && classId !== from.classId ? outsidersOf(view, target, draft) : [];
  const tag = tagsIn(view);
  const lost = outsiders
    .filter(({ personId, present }) => draft?.marks[personId] ?? present)
    .map((row) => showSubject({ ...row, field: 'present' }, tag));

  const problem = !date
    ? t('problem.required')
    : date > lastSheetDay(today)
      ? t('refusal.sheet_in_future')
      : draftId === targetDraftId && t('sheet.samePlace');

  async function move(): Promise<void> {
    const to = { classId, className, date };
    const onto = !!target && isSaved(target);
    const question = {
      title: t('sheet.ontoTitle', { name: className, date: showDay(date, 'weekday') }),
      message: t('sheet.ontoText'),
      action: t('sheet.onto'),
    };
    if (onto && !(await confirm(question))) return;
    if (isSaved(view)) {
      const change = moveOf(view, from.date, to, onto);
      await session.outbox.add({ classId: from.classId, className: from.className, change });
    }
    if (draft) {
      const there = useDrafts.getState().drafts[targetDraftId];
      session.drafts.set(targetDraftId, joinedDraft(draft, outsiders, there));
      session.drafts.set(draftId, undefined);
    }
    onMoved(to);
  }

  return (
    <Dialog
      title={t('sheet.moveTitle')}
      onClose={onClose}
      error={action.error}
      action={{
        label: t('sheet.moveGo'),
        onPress: () => (problem ? setTried(true) : action.run(move)),
      }}
    >
      <Txt kind="small">{t('sheet.moveText')}</Txt>
      <DateField
        label={t('common.date')}
        icon="calendar-outline"
        value={date}
        max={lastSheetDay(today)}
        error={(tried && problem) || undefined}
        onChange={setDate}
      />
      {classes.some(({ id }) => id !== from.classId) && (
        <SelectField
          label={t('sheet.class')}
          icon="school-outline"
          placeholder={from.className}
          options={classes}
          value={classId}
          onChange={setClassId}
        />
      )}
      {lost.length > 0 && (
        <Notice
          mood="warning"
          text={t('sheet.outsiders', {
            count: lost.length,
            name: className,
            names: lost.join(', '),
          })}
        />
      )}
    </Dialog>
  );
}
