import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TARGET } from '../../constants/shape';
import { usePalette } from '../../hooks/usePalette';
import { useFieldStyles } from './FieldFrame';
import { View } from './Primitives';
import { Txt } from './Txt';

interface Props extends Pick<TextInputProps, 'inputMode' | 'placeholder'> {
  label: string;
  value: string;
  onChange(text: string): void;
  /** It has no room for the cause, which its screen must give. */
  invalid: boolean;
  /** Its part of the line's width. */
  share: number;
}

/** A number's field with its label inside it, so that several fit in the height of one target. */
export function NumberTile({ label, onChange, invalid, share, ...input }: Props): ReactElement {
  const frame = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        frame.box,
        styles.tile,
        { flex: share },
        focused && frame.focused,
        invalid && frame.wrong,
      ]}
    >
      <Txt
        aria-hidden
        kind="caption"
        tone={invalid ? 'error' : 'quiet'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Txt>
      <TextInput
        {...input}
        selectTextOnFocus
        aria-label={label}
        aria-invalid={invalid}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={usePalette().quiet}
        style={[frame.input, styles.input, input.value !== '' && styles.filled]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 0, paddingLeft: 0 },
  label: { position: 'absolute', top: 3, left: 10, right: 2, pointerEvents: 'none' },
  // It fills the tile to its outer edge, so that a tap on the label reaches it.
  input: {
    minHeight: TARGET,
    marginVertical: -1,
    paddingTop: 18,
    paddingBottom: 2,
    paddingLeft: 10,
    paddingRight: 4,
  },
  filled: { fontWeight: '600' },
});
