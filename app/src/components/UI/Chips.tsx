import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { DASHED, RADIUS, TARGET } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import type { Bound } from '../../types/forms';
import { Stack } from './Layout';
import { View } from './Primitives';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Chip<T> {
  value: T;
  label: string;
  count?: number;
}

interface Props<T> extends Pick<Bound<T>, 'describe'> {
  label: string;
  options: readonly Chip<T>[];
  value: T | undefined;
  onChange(value: T): void;
  /** Shows the label above the chips, as a form's field. */
  labelled?: boolean;
  /** Keeps to one line that scrolls, where the others wrap. */
  scrolls?: boolean;
  /** Sets them close, so that more fit on a phone. */
  tight?: boolean;
  /** Gives each the same width on one line, so that none moves when a count changes. */
  even?: boolean;
}

export function Chips<T>({
  label,
  options,
  value,
  onChange,
  describe,
  labelled,
  scrolls,
  tight,
  even,
}: Props<T>): ReactElement {
  const styles = useStyles();
  describe?.(label, (one) => options.find((option) => option.value === one)?.label ?? '');
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !scrolls && !even && styles.wraps, (tight || even) && { gap: 4 }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              tight && { paddingHorizontal: 5 },
              even && styles.even,
              chosen && styles.chosen,
            ]}
          >
            <Txt
              kind="label"
              tone={chosen ? 'primary' : 'quiet'}
              centred
              maxFontSizeMultiplier={even ? 1.3 : undefined}
              style={even && styles.evenText}
            >
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
  return (
    <Stack gap={6}>
      {labelled && <Txt kind="label">{label}</Txt>}
      {scrolls ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fill}
        >
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  fill: { flexGrow: 1 },
  group: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  wraps: { flexWrap: 'wrap' },
  chip: {
    flexGrow: 1,
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.group,
    borderWidth: DASHED.borderWidth,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  even: { flexBasis: 0, paddingHorizontal: 0 },
  evenText: { fontSize: 13 },
  chosen: { ...DASHED, borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
