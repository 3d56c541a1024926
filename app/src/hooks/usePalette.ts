import { darkPalette, lightPalette, type Palette } from '@sunday-school/core';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../state/preferences';

/** Whether the user's choice, or else the system, asks for the dark palette. */
export function useWantsDark(): boolean {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme();
  return (appearance === 'system' ? system : appearance) === 'dark';
}

export const paletteFor = (isDark: boolean): Palette => (isDark ? darkPalette : lightPalette);

export const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook that gives styles for the current palette. Each palette's are built once. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const built = new Map<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}
