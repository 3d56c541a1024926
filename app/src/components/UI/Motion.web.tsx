import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { FILL_MS, PULSE, SLIDE_MS } from '../../constants/shape';
import { View } from './Primitives';

const moves = !matchMedia('(prefers-reduced-motion: reduce)').matches;

export function Pulse({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[style, moves && styles.pulse]} />;
}

export function Fill({ share, style }: ViewProps & { share: number }): ReactElement {
  const transform = `translateX(${(share - 1) * 100}%)`;
  return <View style={[style, moves && styles.fill, { transform }]} />;
}

export function Slide({
  maxWidth,
  style,
  ...view
}: ViewProps & { maxWidth: number }): ReactElement {
  return <View {...view} style={[style, moves && styles.slide, { maxWidth }]} />;
}

// CSS that react-native-web passes on, and that React Native's types do not name.
const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ from: { opacity: PULSE.from }, to: { opacity: PULSE.to } }],
    animationDuration: `${PULSE.ms}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
  fill: {
    animationKeyframes: [{ from: { transform: 'translateX(-100%)' } }],
    animationDuration: `${FILL_MS}ms`,
    transitionProperty: 'transform',
    transitionDuration: `${FILL_MS}ms`,
  } as ViewStyle,
  slide: { transitionProperty: 'max-width', transitionDuration: `${SLIDE_MS}ms` } as ViewStyle,
});
