import type { Disagreement, LookAlike, SheetEdits } from '@sunday-school/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Button, CheckRow, Dialog, Notice, Stack, Txt } from '../../../components/UI';
import { useAccount, useSchool } from '../../../hooks/useAccount';
import { useAction, useSend } from '../../../hooks/useAction';
import { useText } from '../../../hooks/useText';
import { sheetInput } from '../../../state/registers';
import type { SheetView } from '../../../state/sheetView';
import { saveOf } from '../../../state/sheetDraft';
import { showSubject, showValue } from '../../../utils/sheetValues';
import { dotted, showAuthor } from '../../../utils/wording';
import { tagsIn } from '../tags';
import type { SheetInHand } from '../useMarking';

type Decision = [about: Disagreement, value: number];

const subjectOf = ({ field, personId }: Disagreement): string => personId ?? field;

/** One side only left the row unticked, as whoever takes half the room does. */
const isLeft = ({ field, unticked }: Disagreement): boolean => field === 'present' && !unticked;

export const nameIn = ({ rows, others }: SheetView, id: string): string =>
  [...rows, ...others].find(({ personId }) => personId === id)?.fullName ?? '';

function editsOf(decisions: Decision[]): SheetEdits {
  const edits: SheetEdits = { marks: {} };
  for (const [about, value] of decisions) {
    if (about.field === 'present') edits.marks[subjectOf(about)] = !!value;
    else edits[about.field] = value;
  }
  return edits;
}

interface ChoiceProps {
  about: Disagreement;
  label: string;
  chosen: number;
  onChoose(value: number): void;
}

function Choice({ about, label, chosen, onChoose }: ChoiceProps): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  return (
    <Stack gap={6} role="radiogroup" aria-label={label}>
      <Txt kind="strong">{label}</Txt>
      {[about.kept, about.other]
        .sort((a, b) => b.value - a.value)
        .map(({ value, by }) => (
          <CheckRow
            key={value}
            single
            title={showValue(about, value, currency)}
            detail={dotted(
              showAuthor(by),
              isLeft(about) && !value && t('sheet.leftUnticked'),
              value === about.kept.value && t('sheet.countsNow'),
            )}
            checked={value === chosen}
            onPress={() => onChoose(value)}
          />
        ))}
    </Stack>
  );
}

/**
 * All that happened to a sheet behind its takers' backs. What is decided here is saved at once, and
 * apart from any unsaved taps.
 */
export function Review({
  sheet: { classId, className, date, view, marking },
  onClose,
}: {
  sheet: SheetInHand;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const { session } = useAccount();
  const action = useAction({ quiet: true });
  const [chosen, setChosen] = useState<Record<string, number>>({});
  const { disagreements, lookAlikes, revived } = view;
  const tag = useMemo(() => tagsIn(view), [view]);
  const unticked = disagreements.filter((one) => one.unticked);
  const isSettled = !revived && disagreements.length + lookAlikes.length === 0;
  useEffect(() => (isSettled ? onClose() : undefined), [isSettled, onClose]);

  function decide(decisions: Decision[], reviewed: boolean): void {
    action.run(async () => {
      const { marks, ...figures } = editsOf(decisions);
      const draft = { marks, typed: {}, baseRevision: view.revision };
      const change = saveOf(draft, view, date, { figures, figuresOnly: true, reviewed });
      await session.outbox.add({ classId, className, change });
      marking.forget(decisions.map(([about]) => subjectOf(about)));
    });
  }

  function confirm(): void {
    const decisions = disagreements.flatMap((about): Decision[] => {
      const value = chosen[subjectOf(about)];
      return value === undefined ? [] : [[about, value]];
    });
    decide(decisions, true);
  }

  function merge(body: LookAlike): void {
    action.run(async () => {
      const { receipt } = await send('mergeNewcomers', { ...sheetInput(classId, date), body });
      const change = { kind: 'redo', action: 'mergeNewcomers', date } as const;
      await session.outbox.record({ classId, className, receipt, change });
      await session.refreshClass(classId);
    });
  }

  return (
    <Dialog
      title={t('sheet.reviewTitle')}
      closeLabel={t('sheet.later')}
      onClose={onClose}
      error={action.error}
      action={{ label: t('sheet.confirm'), disabled: action.busy, onPress: confirm }}
    >
      {revived && <Notice mood="warning" icon="arrow-undo" text={t('sheet.revivedText')} />}
      {lookAlikes.map((pair) => {
        const [name, into] = [pair.personId, pair.intoPersonId].map((personId) =>
          showSubject({ field: 'present', personId, fullName: nameIn(view, personId) }, tag),
        );
        return (
          <Stack key={pair.personId + pair.intoPersonId} gap={6}>
            <Txt kind="small">{t('sheet.lookAlikeText', { name, into })}</Txt>
            <Button
              icon="git-merge"
              label={t('sheet.merge', { into })}
              busy={action.busy}
              onPress={() => merge(pair)}
            />
          </Stack>
        );
      })}
      {disagreements.length > 0 && <Txt kind="small">{t('sheet.disagreeText')}</Txt>}
      {unticked.length > 0 && (
        <Button
          icon="people-outline"
          label={t('sheet.keepAbsentees')}
          onPress={() =>
            decide(
              unticked.map((about) => [about, 0]),
              false,
            )
          }
        />
      )}
      {[...disagreements]
        .sort((a, b) => Number(isLeft(a)) - Number(isLeft(b)))
        .map((about) => (
          <Choice
            key={subjectOf(about)}
            about={about}
            label={showSubject(about, tag)}
            chosen={chosen[subjectOf(about)] ?? about.kept.value}
            onChoose={(value) => setChosen({ ...chosen, [subjectOf(about)]: value })}
          />
        ))}
    </Dialog>
  );
}
