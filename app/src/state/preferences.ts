import type { Language } from '@aiteam/contract/languages';
import type { ThemeChoice } from '@aiteam/contract/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { i18n, loadLanguage } from '@/i18n';
import { deviceLanguage } from '@/i18n/deviceLanguage';

interface Preferences {
  theme: ThemeChoice;
  language: Language;
  /** Choices made on this device that the account has not been told of yet. */
  unsent: { theme?: ThemeChoice; locale?: Language };
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: deviceLanguage(), unsent: {} }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

let wantedLanguage: Language | undefined;

/** Switches every mounted screen, once the language's file is there. */
export async function showLanguage(language: Language): Promise<void> {
  wantedLanguage = language;
  await loadLanguage(language);
  if (wantedLanguage !== language) return;
  usePreferences.setState({ language });
  if (i18n.language !== language) await i18n.changeLanguage(language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  usePreferences.setState(({ unsent, language: locale }) => ({ unsent: { ...unsent, locale } }));
}

export function chooseTheme(theme: ThemeChoice): void {
  usePreferences.setState(({ unsent }) => ({ theme, unsent: { ...unsent, theme } }));
}
