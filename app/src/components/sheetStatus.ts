import type { SheetStatus } from '../state/roll';
import type { IconName, Mood } from './UI';

export const STATUS_LOOKS: Record<SheetStatus, { icon: IconName; mood: Mood }> = {
  untaken: { icon: 'ellipse-outline', mood: 'primary' },
  waiting: { icon: 'cloud-upload', mood: 'warning' },
  synced: { icon: 'checkmark', mood: 'success' },
  deleted: { icon: 'trash', mood: 'error' },
  unknown: { icon: 'help', mood: 'warning' },
};

export const isTaken = (status: SheetStatus): boolean =>
  status === 'synced' || status === 'waiting';
