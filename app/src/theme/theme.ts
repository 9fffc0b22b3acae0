import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { faceFor, monoFace } from './faces';
import { palettes, typeScale, type Colors, type TextVariant, type Tone } from './tokens';

export interface Theme {
  dark: boolean;
  colors: Colors;
  face: string;
  monoFace: string;
  text: Record<TextVariant, TextStyle>;
  tones: Record<Tone, TextStyle>;
}

/** The web turns a sheet into classes once, and any other style into attributes at each render. */
function sheetOf<Name extends string, Value>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  const styles = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, TextStyle>);
}

export function createTheme(scheme: 'light' | 'dark', face: string): Theme {
  const colors = palettes[scheme];
  const text = sheetOf(typeScale, (scale) => ({ ...scale, fontFamily: face, color: colors.text }));
  const tones = sheetOf(colors, (color) => ({ color }));
  return { dark: scheme === 'dark', colors, face, monoFace, text, tones };
}

export const ThemeContext = createContext(createTheme('light', faceFor('en')));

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
