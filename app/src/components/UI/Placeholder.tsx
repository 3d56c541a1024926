import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { GAP, RADIUS } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';

/** Pulsing cards that stand where an answer will be. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const t = useText();
  const styles = useStyles();
  const opacity = useSharedValue(0.35);
  useEffect(() => opacity.set(withRepeat(withTiming(0.9, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulse]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} style={styles.card} />
      ))}
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  cards: { gap: GAP },
  card: { height: 72, borderRadius: RADIUS.card, backgroundColor: palette.border },
}));
