import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import type { AppAppearance } from './appearance';

// Each weight is fetched when text first needs it, and the system's face stands in until then.
for (const [weight, url] of Object.entries({ 400: regular, 600: semibold, 700: bold })) {
  document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight, display: 'swap' }));
}

export function applyAppearance({ dark, background, language }: AppAppearance): void {
  const page = document.documentElement;
  // The language picks the system's face for Han characters, whose shapes differ by country.
  page.lang = language;
  page.style.colorScheme = dark ? 'dark' : 'light';
  page.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
