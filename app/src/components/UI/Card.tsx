import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GAP, RADIUS } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { View } from './Primitives';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props): ReactElement {
  const styles = [useStyles().card, style];
  return onPress ? (
    <Tap onPress={onPress} style={styles}>
      {children}
    </Tap>
  ) : (
    <View style={styles}>{children}</View>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    // Cards that stand side by side end level.
    flexGrow: 1,
    gap: GAP,
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
}));
