import { SHEET_FIGURES } from '@sunday-school/core';
import { translate as t } from '../../i18n';
import {
  SKIPPED_MARKS,
  type ChangeOf,
  type Entry,
  type QueuedChange,
} from '../../state/outbox/entries';
import { showDay } from '../../utils/dates';
import { personTags } from '../../utils/namesakes';
import { dotted } from '../../utils/wording';
import { writeFigure } from '../Sheet/figures';

type Roll = NonNullable<ChangeOf<'sheet'>['roll']>;

/** An erased person's name is gone from the phone too. */
export const nameOf = ({ fullName }: { fullName: string }): string =>
  fullName || t('term.removedPerson');

function rollLines(roll: Roll): string[] {
  const tag = personTags(roll);
  return [true, false].flatMap((side) => {
    const names = roll
      .filter(({ present }) => present === side)
      .map((one) => [nameOf(one), tag(one.personId)].filter(Boolean).join(' '));
    const label = t(side ? 'sheet.present' : 'sheet.absent');
    return names.length > 0 ? `${label} (${names.length}): ${names.join(', ')}` : [];
  });
}

/** Release 0.1.0 kept no names with a save. */
function countLine(marks: boolean[]): string {
  const present = marks.filter(Boolean).length;
  return dotted(
    present > 0 && t('sheet.manyPresent', { count: present }),
    present < marks.length && t('sheet.manyAbsent', { count: marks.length - present }),
  );
}

function sheetLines({ roll, edits, reviewed }: ChangeOf<'sheet'>): string[] {
  const figures = SHEET_FIGURES.map((figure) => {
    const value = edits[figure];
    return value !== undefined && `${t(`sheet.${figure}`)}: ${writeFigure(figure, value)}`;
  });
  const lines = [
    ...(roll?.length ? rollLines(roll) : [countLine(Object.values(edits.marks))]),
    dotted(...figures),
  ].filter(Boolean);
  return lines.length === 0 && reviewed !== undefined ? [t('sync.reviewed')] : lines;
}

function linesOf(change: QueuedChange): string[] {
  switch (change.kind) {
    case 'sheet':
      return sheetLines(change);
    case 'move': {
      const { className: name, date } = change.to;
      return [t('sync.movesTo', { name, date: showDay(date) }), ...rollLines(change.roll ?? [])];
    }
    case 'student':
      return [change.fullName];
    case 'observation':
      return [change.text];
    case 'observationEdit':
      return [change.edits.text ?? t('sync.otherDetails')];
    case 'redo':
      return [t(`sync.${change.action}`)];
  }
}

/** What a change holds, in words that need no access to its class. */
export const describe = ({ about, change }: Entry): string =>
  [...(about ? [nameOf(about)] : []), ...linesOf(change)].join('\n');

/** Why a parked entry waits for its user. */
export function causeOf(
  { className: name, change }: Entry,
  { code, message }: NonNullable<Entry['parked']>,
  wasRestored: boolean,
): string {
  if (code === SKIPPED_MARKS)
    return t(wasRestored ? 'sync.restoredWithoutPeople' : 'sync.skippedMarks');
  if (code !== 'forbidden') return message;
  if (wasRestored)
    return t('sync.restoredWithoutClass', {
      name: change.kind === 'move' ? [...new Set([name, change.to.className])].join(' / ') : name,
    });
  const isElsewhere = change.kind === 'move' && change.to.className !== name;
  return isElsewhere
    ? t('sync.lostEitherClass', { name, other: change.to.className })
    : t('sync.lostClass', { name });
}
