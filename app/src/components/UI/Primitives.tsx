import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressProps } from '../../types/press';

export { Text, View } from 'react-native';

export function Press({ style, ...rest }: PressProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
