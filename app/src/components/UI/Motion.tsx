import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { PULSE, SLIDE_MS } from '../../constants/shape';

/** Fades in and out for as long as it is shown. */
export function Pulse({ style, ...view }: ViewProps): ReactElement {
  const opacity = useSharedValue(PULSE.from);
  useEffect(
    () => opacity.set(withRepeat(withTiming(PULSE.to, { duration: PULSE.ms }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...view} style={[style, pulse]} />;
}

/** Slides open or shut as `maxWidth` changes. */
export function Slide({
  maxWidth,
  style,
  ...view
}: ViewProps & { maxWidth: number }): ReactElement {
  const slide = useAnimatedStyle(
    () => ({ maxWidth: withTiming(maxWidth, { duration: SLIDE_MS }) }),
    [maxWidth],
  );
  return <Animated.View {...view} style={[style, slide]} />;
}
