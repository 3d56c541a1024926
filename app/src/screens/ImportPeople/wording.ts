import type {
  ColumnKind,
  ImportCandidate,
  ImportResult,
  ImportRow,
  TabReading,
} from '@sunday-school/core';
import { translate as t } from '../../i18n';
import { showDay } from '../../utils/dates';
import { dotted, showAge } from '../../utils/wording';

export function showKind(kind: ColumnKind): string {
  return t(`import.as${(kind.charAt(0).toUpperCase() + kind.slice(1)) as Capitalize<ColumnKind>}`);
}

function showPlace(tabs: TabReading[], { tab, line }: Pick<ImportRow, 'tab' | 'line'>): string {
  return tabs.length > 1
    ? t('import.lineOfTab', { tab: tabs[tab]?.name, line })
    : t('import.line', { line });
}

export function describeRow(tabs: TabReading[], row: ImportRow): string {
  const { birthDate, phone, classNames } = row;
  return dotted(
    showPlace(tabs, row),
    birthDate && showDay(birthDate),
    phone,
    classNames.join(', '),
  );
}

export function describeCandidate(
  tabs: TabReading[],
  candidate: ImportCandidate,
  today: string,
): string {
  const { row, archived, birthDate, classNames, phone } = candidate;
  return dotted(
    row ? showPlace(tabs, row) : t('import.inPeople'),
    archived && t('import.archived'),
    showAge(birthDate, today),
    classNames.join(', ') || t('import.noClass'),
    phone,
  );
}

const MOST_NAMED = 12;

export function showSome(names: string[]): string {
  const rest = names.length - MOST_NAMED;
  const shown = names.slice(0, MOST_NAMED).join(', ');
  return rest > 0 ? t('import.andMore', { names: shown, count: rest }) : shown;
}

/** What the main button would do. */
export function describeCommit({ counts, updated }: ImportResult): string {
  const parts = [
    counts.new > 0 && t('import.storeAdd', { count: counts.new }),
    updated > 0 && t('import.storeUpdate', { count: updated }),
    counts.problem > 0 && t('import.storeSkip', { count: counts.problem }),
  ].filter(Boolean);
  return t('import.store', { what: parts.join(', ') || t('import.storeNothing') });
}

export function describeStored({ counts, updated }: ImportResult): string {
  return (
    dotted(
      counts.new > 0 && t('import.added', { count: counts.new }),
      updated > 0 && t('import.updated', { count: updated }),
    ) || t('import.nothingChanged')
  );
}
