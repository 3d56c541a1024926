import { day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/shape';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import type { PickerProps } from '../../types/picker';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** The browser's own date or time input. */
export function Picker({ mode, label, value, onChange, max, iconOnly }: PickerProps): ReactElement {
  const t = useText();
  const palette = usePalette();
  // A year passes through 0002, 0020 and 0202 as it is typed. Those are shown and not passed on.
  const [halfTyped, setHalfTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  // WebKit draws today, or half past twelve, in an empty input. index.html hides that.
  const blank = !iconOnly && !value && !focused;
  const input = (
    <input
      type={mode}
      aria-label={label}
      data-blank={blank || undefined}
      value={halfTyped ?? value}
      max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
      onChange={({ target }) => {
        const whole = mode === 'time' || target.value === '' || day.safeParse(target.value).success;
        setHalfTyped(whole ? undefined : target.value);
        if (whole) onChange(target.value);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setHalfTyped(undefined);
        setFocused(false);
      }}
      onClick={({ currentTarget }) => iconOnly && currentTarget.showPicker()}
      style={
        iconOnly
          ? { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }
          : {
              width: '100%',
              boxSizing: 'border-box',
              minHeight: 46,
              border: 0,
              background: 'none',
              color: value ? palette.text : palette.quiet,
              font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
            }
      }
    />
  );
  if (!iconOnly) {
    return (
      <View style={styles.field}>
        {input}
        {blank && (
          <Txt aria-hidden tone="quiet" numberOfLines={1} style={styles.prompt}>
            {t('common.choose')}
          </Txt>
        )}
      </View>
    );
  }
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

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center', marginRight: 10 },
  prompt: { position: 'absolute', left: 0, right: 24, pointerEvents: 'none' },
});
