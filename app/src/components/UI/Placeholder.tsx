import type { ReactElement } from 'react';
import { GAP, RADIUS } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { Pulse } from './Motion';
import { View } from './Primitives';

/** Pulsing cards that stand where an answer will be. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const t = useText();
  const styles = useStyles();
  return (
    <Pulse role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} style={styles.card} />
      ))}
    </Pulse>
  );
}

const useStyles = paletteStyles((palette) => ({
  cards: { gap: GAP },
  card: { height: 72, borderRadius: RADIUS.card, backgroundColor: palette.border },
}));
