import type { ReactElement } from 'react';
import { RADIUS } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { Icon } from './Icon';
import { Line, type LineProps } from './Rows';
import { Tap } from './Tap';

interface Props extends Pick<LineProps, 'title' | 'detail' | 'trail'> {
  checked: boolean;
  onPress(): void;
  /** One of several that exclude each other. */
  single?: boolean;
  disabled?: boolean;
}

export function CheckRow({ checked, onPress, single, disabled, ...line }: Props): ReactElement {
  const styles = useStyles();
  const icon = single
    ? checked
      ? 'radio-button-on'
      : 'radio-button-off'
    : checked
      ? 'checkbox'
      : 'square-outline';
  return (
    <Tap
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, checked && styles.checked]}
    >
      <Line {...line} lead={<Icon name={icon} tone={checked ? 'primary' : 'quiet'} size={24} />} />
    </Tap>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
