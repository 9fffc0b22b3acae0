import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/theme';

/**
 * The `defaultValue` for a field that now holds `text`. It stands still while someone types, and catches up
 * when the text's colour, face or size changes, because iOS then draws the field afresh from it.
 */
export function useDefaultText(text: string | undefined): string | undefined {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [drawn, setDrawn] = useState({ text, theme, fontScale });
  if (drawn.theme !== theme || drawn.fontScale !== fontScale) setDrawn({ text, theme, fontScale });
  return drawn.text;
}
