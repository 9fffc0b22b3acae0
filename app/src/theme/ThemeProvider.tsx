import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { applyAppearance } from '@/platform/appearance';
import { usePreferences } from '@/state/preferences';
import { createTheme, ThemeContext, type Theme } from './theme';

function paperTheme({ dark, colors, face }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: face } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondary,
      outline: colors.secondary,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme: choice, language } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);
  const paper = useMemo(() => paperTheme(theme), [theme]);

  useEffect(() => {
    applyAppearance({ choice, dark: theme.dark, background: theme.colors.card, language });
  }, [choice, theme, language]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper} settings={paperSettings}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
