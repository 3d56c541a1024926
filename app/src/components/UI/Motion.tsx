// Reanimated itself skips each of these where the user has asked for less motion.
import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { FILL_MS, PULSE, SLIDE_MS } from '../../constants/shape';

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

/** Comes in from the left until `share` of it shows. It moves by a transform, which needs no layout. */
export function Fill({ share, style }: ViewProps & { share: number }): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(share, { duration: FILL_MS })), [shown, share]);
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(shown.get() - 1) * 100}%` as const }],
  }));
  return <Animated.View style={[style, place]} />;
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
