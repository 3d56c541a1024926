import type { ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { TITLE_FONT } from '../../constants/shape';
import { paletteStyles } from '../../hooks/usePalette';
import { Text } from './Primitives';

const TONES = [
  'text',
  'quiet',
  'primary',
  'secondary',
  'accent',
  'success',
  'warning',
  'error',
  // On a solid ground of another tone.
  'surface',
] as const;
export type Tone = (typeof TONES)[number];
/** The tones that have a tint to stand on. */
export type Mood = 'primary' | 'success' | 'warning' | 'error';

const QUIET_KINDS = ['small', 'caption', 'overline'];

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: Tone;
  centred?: boolean;
}

export function Txt({ kind = 'body', tone, centred, style, ...rest }: Props): ReactElement {
  const colour = useTones()[tone ?? (QUIET_KINDS.includes(kind) ? 'quiet' : 'text')];
  return <Text {...rest} style={[kinds[kind], colour, centred && styles.centred, style]} />;
}

export const useTones = paletteStyles(
  (palette) =>
    Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])) as Record<
      Tone,
      TextStyle
    >,
);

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
  caption: { fontSize: 12 },
  overline: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
