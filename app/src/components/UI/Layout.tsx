import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { GAP, LEAST_CARD_WIDTH } from '../../constants/shape';
import { View } from './Primitives';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** On the web, a style that is made once becomes a class, and an inline one is compiled at each use. */
const gaps: Record<number, ViewStyle> = {};

export function Stack({ gap = GAP, grow, style, ...rest }: Props): ReactElement {
  gaps[gap] ??= StyleSheet.create({ apart: { gap } }).apart;
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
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

/** Its children share the width where each has a phone's, and are stacked otherwise. */
export function Columns({
  apart = GAP,
  children,
}: {
  apart?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.columns, { columnGap: apart }]}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_CARD_WIDTH, gap: GAP },
});
