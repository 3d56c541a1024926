import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { initialsOf } from '../../utils/wording';
import { Icon, type IconName } from './Icon';
import { View } from './Primitives';
import { Txt, type Mood } from './Txt';

/** A person's initials. */
export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: 40, height: 40, backgroundColor: usePalette().primaryTint }]}
    >
      <Txt kind="label" tone="primary" allowFontScaling={false}>
        {initialsOf(name)}
      </Txt>
    </View>
  );
}

/** An icon on a tinted circle, for a status. */
export function Badge({
  icon,
  mood = 'primary',
  size = 32,
}: {
  icon: IconName;
  mood?: Mood;
  size?: number;
}): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: usePalette()[`${mood}Tint`] },
      ]}
    >
      <Icon name={icon} tone={mood} size={size * 0.56} />
    </View>
  );
}

/** A word or a count on a tinted pill. */
export function Pill({ text, mood = 'primary' }: { text: string; mood?: Mood }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[`${mood}Tint`] }]}>
      <Txt kind="label" tone={mood}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12 },
});
