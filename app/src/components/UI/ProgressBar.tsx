import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

interface Props {
  /** From 0 to 1. */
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
    <View {...named} style={[styles.track, { backgroundColor: palette.border }]}>
      <View style={[styles.track, { width: `${share * 100}%`, backgroundColor: palette[fill] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3 } });
