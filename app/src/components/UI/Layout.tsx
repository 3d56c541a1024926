import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../../constants/shape';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Stack({ gap = GAP, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

/** Side by side. With `wrap`, what does not fit goes on the next line. */
export function Inline({
  wrap,
  gap = 8,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return <Stack {...rest} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
