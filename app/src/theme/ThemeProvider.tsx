import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, PaperProvider, useTheme as usePaperTheme, type MD3Theme } from 'react-native-paper';
import { applyAppearance } from '@/platform/appearance';
import { usePreferences } from '@/state/preferences';
import { faceFor } from './faces';
import { createTheme, ThemeContext, type Theme } from './theme';

// Importing Paper's own MD3 themes as a base would put every one of its components in the bundle.
function paperTheme(base: MD3Theme, { dark, colors, face }: Theme): MD3Theme {
  return {
    ...base,
    dark,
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
  const face = faceFor(language);
  const theme = useMemo(() => createTheme(scheme, face), [scheme, face]);
  const paperBase = usePaperTheme();
  const paper = useMemo(() => paperTheme(paperBase, theme), [paperBase, theme]);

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
