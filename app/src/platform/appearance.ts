import type { Language } from '@aiteam/contract/languages';
import type { ThemeChoice } from '@aiteam/contract/users';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface AppAppearance {
  choice: ThemeChoice;
  dark: boolean;
  background: string;
  language: Language;
}

/** Makes what the system draws (keyboard, pickers, scroll bars) agree with the app. */
export function applyAppearance({ choice, background }: AppAppearance): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(background);
}
