import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Fill } from './Motion';
import { View } from './Primitives';

interface Props {
  /** From 0 to 1. None of none is an empty bar. */
  share: number;
  /** Without one, it is decoration for a figure that stands beside it. */
  label?: string;
  fill?: 'primaryFill' | 'secondaryFill';
}

export function ProgressBar({ share, label, fill = 'primaryFill' }: Props): ReactElement {
  const palette = usePalette();
  const named = label
    ? ({
        role: 'progressbar',
        'aria-label': label,
        'aria-valuenow': Math.round(share * 100),
        'aria-valuemin': 0,
        'aria-valuemax': 100,
      } as const)
    : undefined;
  return (
    <View {...named} style={[styles.bar, styles.track, { backgroundColor: palette.border }]}>
      <Fill share={share || 0} style={[styles.bar, { backgroundColor: palette[fill] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  track: { overflow: 'hidden' },
});
