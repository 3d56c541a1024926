import type { ReactElement, ReactNode } from 'react';
import { RADIUS, TARGET } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { View } from './Primitives';
import { Txt } from './Txt';

export interface FrameProps {
  label: string;
  /** Leaves the label to screen readers. */
  unlabelled?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** No higher than a target, where height is scarce. */
  low?: boolean;
}

/** What every field shares: its label, its box with an icon, and its hint or error. */
export function FieldFrame({
  label,
  unlabelled,
  icon,
  hint,
  error,
  focused,
  low,
  children,
}: FrameProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <Stack gap={6}>
      {!unlabelled && (
        <Txt kind="label" aria-hidden>
          {label}
        </Txt>
      )}
      <View
        style={[styles.box, low && styles.low, focused && styles.focused, !!error && styles.wrong]}
      >
        {icon && <Icon name={icon} size={20} />}
        {children}
      </View>
      {error ? <Notice mood="error" text={error} /> : !!hint && <Txt kind="small">{hint}</Txt>}
    </Stack>
  );
}

export const useFieldStyles = paletteStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  low: { gap: 6, paddingLeft: 10 },
  // It reaches under the frame's border, so that all of a target's height takes a tap.
  lowInput: { minHeight: TARGET, marginVertical: -1, paddingVertical: 0, paddingRight: 4 },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  wrong: { borderColor: palette.error },
  // The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: 12,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  opener: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 12,
  },
  value: { flex: 1 },
}));
