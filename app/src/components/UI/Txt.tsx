import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TITLE_FONT } from '../../constants/shape';
import { usePalette } from '../../hooks/usePalette';

export type Tone =
  'text' | 'quiet' | 'primary' | 'secondary' | 'accent' | 'success' | 'warning' | 'error';
/** The tones that have a tint to stand on. */
export type Mood = 'primary' | 'success' | 'warning' | 'error';

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: Tone;
  centred?: boolean;
}

export function Txt({ kind = 'body', tone, centred, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const color = palette[tone ?? (kind === 'small' || kind === 'overline' ? 'quiet' : 'text')];
  return <Text {...rest} style={[kinds[kind], { color }, centred && styles.centred, style]} />;
}

const kinds = StyleSheet.create({
  brand: { fontFamily: TITLE_FONT, fontSize: 32, letterSpacing: 0.5 },
  greeting: { fontFamily: TITLE_FONT, fontSize: 24 },
  figure: { fontSize: 42, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 14 },
  overline: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
