import type { AppAppearance } from './appearance';

export function applyAppearance({ dark, background, language }: AppAppearance): void {
  const page = document.documentElement;
  // The language picks the system's face for Han characters, whose shapes differ by country.
  page.lang = language;
  page.style.colorScheme = dark ? 'dark' : 'light';
  page.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
