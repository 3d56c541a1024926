import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { DASHED, RADIUS, TARGET } from '../../constants/shape';
import { paletteStyles, usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { View } from './Primitives';
import { Tap } from './Tap';
import { Txt, type Tone } from './Txt';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `main` is the one action that a screen is for. */
  kind?: 'main' | 'plain' | 'bare';
  danger?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a line's width with its neighbours. */
  grow?: boolean;
  /** No higher than a target, where height is scarce. */
  low?: boolean;
  /** A fuller name for a screen reader, where the label leans on what stands beside it. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  danger,
  icon,
  busy,
  disabled,
  grow,
  low,
  name,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = kind === 'main' ? 'surface' : danger ? 'error' : 'primary';
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy}
      meaning={label}
      aria-busy={busy}
      aria-label={name}
      style={[
        styles.button,
        styles[kind],
        kind === 'main' && danger && styles.danger,
        grow && styles.grow,
        low && styles.low,
      ]}
    >
      {kind === 'main' && <View style={styles.stitch} />}
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Txt kind={kind === 'main' ? 'strong' : 'label'} tone={tone} centred style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone = 'primary',
  ...tap
}: IconButtonProps): ReactElement {
  return (
    <Tap {...tap} aria-label={label} style={useStyles().square}>
      <Icon name={icon} tone={tone} size={24} />
    </Tap>
  );
}

/** The main button is solid, with the dashed line sewn inside its edge. */
const STITCH_INSET = 3;

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  main: { minHeight: 52, paddingHorizontal: 14, backgroundColor: palette.primary },
  danger: { backgroundColor: palette.error },
  stitch: {
    ...DASHED,
    position: 'absolute',
    inset: STITCH_INSET,
    borderRadius: RADIUS.card - STITCH_INSET,
    borderColor: palette.surface,
    opacity: 0.6,
    pointerEvents: 'none',
  },
  plain: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  bare: {},
  grow: { flexGrow: 1 },
  low: { minHeight: TARGET },
  label: { flexShrink: 1 },
  square: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
}));
