import { translate as t } from '../../i18n';
import type { SheetSummary, SheetStatus } from '../../state/sheetView';
import { dotted } from '../../utils/wording';
import type { IconName, Mood } from '../UI';

interface Look {
  icon: IconName;
  mood: Mood;
}

export const STATUS_LOOKS: Record<SheetStatus, Look> = {
  untaken: { icon: 'ellipse-outline', mood: 'primary' },
  waiting: { icon: 'cloud-upload', mood: 'warning' },
  synced: { icon: 'checkmark', mood: 'success' },
  deleted: { icon: 'trash', mood: 'error' },
  moved: { icon: 'arrow-redo', mood: 'primary' },
  unknown: { icon: 'help', mood: 'warning' },
};

/** How a list shows where a sheet stands. Figures alone leave it "not taken". */
export function showStatus({ status, taken, flagged }: SheetSummary): Look & { text: string } {
  const hasFiguresOnly = !taken && (status === 'synced' || status === 'waiting');
  const shown = hasFiguresOnly ? 'untaken' : status;
  return {
    ...(flagged ? { icon: 'warning', mood: 'warning' } : STATUS_LOOKS[shown]),
    text: dotted(
      flagged && t('sheet.flagged'),
      t(`sheet.${shown}`),
      hasFiguresOnly && t(status === 'synced' ? 'sheet.figuresSaved' : 'sheet.figuresWait'),
    ),
  };
}
