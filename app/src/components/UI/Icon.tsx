import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { Text } from './Primitives';
import { useTones, type Tone } from './Txt';

export type IconName = keyof typeof Ionicons.glyphMap;

/**
 * Always decoration: the control or the text beside it carries the name. The font is loaded at
 * start, so this is one text, where the library's component is three and waits for its font.
 */
export const Icon = memo(function Icon({
  name,
  tone = 'quiet',
  size = 22,
  style,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
  style?: TextStyle;
}) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, useTones()[tone], { fontSize: size }, style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Object.keys(Ionicons.font)[0], userSelect: 'none' },
});
