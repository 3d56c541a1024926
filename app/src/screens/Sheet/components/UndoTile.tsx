import type { ReactElement } from 'react';
import { Tap, Txt } from '../../../components/UI';
import { RADIUS, TARGET } from '../../../constants/shape';
import { paletteStyles } from '../../../hooks/usePalette';
import { useText } from '../../../hooks/useText';

/** Says what was last done, and takes it back. */
export function UndoTile({ text, onPress }: { text: string; onPress(): void }): ReactElement {
  const t = useText();
  return (
    <Tap onPress={onPress} meaning={text} style={useStyles().tile}>
      <Txt kind="caption" numberOfLines={1} aria-live="polite">
        {text}
      </Txt>
      <Txt kind="label" tone="primary">
        {t('common.undo')}
      </Txt>
    </Tap>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
