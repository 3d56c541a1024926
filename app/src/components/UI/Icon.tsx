import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/usePalette';
import type { Tone } from './Txt';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({
  name,
  tone = 'quiet',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
