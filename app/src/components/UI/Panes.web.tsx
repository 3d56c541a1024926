import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import type { PanesProps } from '../../types/panes';
import { View } from './Primitives';

export function Panes({
  heading,
  width,
  onDown,
  onAcross,
  style,
  children,
  ...rest
}: PanesProps): ReactElement {
  return (
    <ScrollView
      {...rest}
      onScroll={({ nativeEvent }) => {
        onDown(nativeEvent);
        onAcross(nativeEvent);
      }}
      tabIndex={0}
      scrollEventThrottle={100}
      style={[style, styles.bothWays]}
      contentContainerStyle={{ width, minWidth: '100%' }}
    >
      <View style={styles.heading}>{heading}</View>
      {children}
    </ScrollView>
  );
}

export function Frozen({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[style, styles.frozen]} />;
}

/** CSS that React Native has no types for. */
const css = (style: object): ViewStyle => style;

const styles = StyleSheet.create({
  bothWays: css({ overflowX: 'auto' }),
  heading: css({ position: 'sticky', top: 0, zIndex: 2 }),
  frozen: css({ position: 'sticky', left: 0, zIndex: 1 }),
});
