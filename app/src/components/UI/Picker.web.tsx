import { day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TARGET } from '../../constants/shape';
import { usePalette } from '../../hooks/usePalette';
import type { PickerProps } from '../../types/picker';
import { Icon } from './Icon';

/** The browser's own date or time input. */
export function Picker({ mode, label, value, onChange, max, iconOnly }: PickerProps): ReactElement {
  const palette = usePalette();
  // A year passes through 0002, 0020 and 0202 as it is typed. Those are shown and not passed on.
  const [halfTyped, setHalfTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const input = (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ?? value}
      max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
      onChange={({ target }) => {
        const whole = mode === 'time' || target.value === '' || day.safeParse(target.value).success;
        setHalfTyped(whole ? undefined : target.value);
        if (whole) onChange(target.value);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => (setHalfTyped(undefined), setFocused(false))}
      onClick={({ currentTarget }) => iconOnly && currentTarget.showPicker()}
      style={
        iconOnly
          ? { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }
          : {
              flex: 1,
              minWidth: 0,
              width: 0,
              minHeight: 46,
              marginRight: 10,
              border: 0,
              background: 'none',
              color: palette.text,
              font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
            }
      }
    />
  );
  if (!iconOnly) return input;
  return (
    <View
      style={{
        width: TARGET,
        height: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
        boxShadow: focused ? `0 0 0 2px ${palette.primary}` : undefined,
      }}
    >
      <Icon name="calendar-outline" tone="primary" size={24} />
      {input}
    </View>
  );
}
