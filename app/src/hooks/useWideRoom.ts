import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, WIDE } from '../constants/shape';

/** The width that a wide screen's content has. It is known before anything is laid out. */
export function useWideRoom(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, WIDE.maxWidth) - 2 * GUTTER;
}
