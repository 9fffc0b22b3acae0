import type { Language } from '@aiteam/contract/languages';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { faceFor, monoFace } from './faces';
import { palettes, typeScale, type Colors, type TextVariant } from './tokens';

export interface Theme {
  dark: boolean;
  colors: Colors;
  face: string;
  monoFace: string;
  text: Record<TextVariant, TextStyle>;
}

export function createTheme(scheme: 'light' | 'dark', language: Language): Theme {
  const colors = palettes[scheme];
  const face = faceFor(language);
  const text = Object.fromEntries<TextStyle>(
    Object.entries(typeScale).map(([variant, scale]) => [
      variant,
      { ...scale, fontFamily: face, color: colors.text },
    ]),
  ) as Theme['text'];
  return { dark: scheme === 'dark', colors, face, monoFace, text };
}

export const ThemeContext = createContext(createTheme('light', 'en'));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that returns these styles, built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
