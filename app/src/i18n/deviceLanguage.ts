import { Language } from '@aiteam/contract/languages';
import { getCalendars, getLocales } from 'expo-localization';

/** Ours that is nearest to a BCP 47 tag. */
export function nearestLanguage(tag: string): Language | undefined {
  const [base, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (base === 'pt') return 'pt-BR';
  if (base !== 'zh') return Language.safeParse(base).data;
  const traditional =
    !rest.includes('hans') && rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
  return traditional ? 'zh-Hant' : 'zh-Hans';
}

export function deviceLanguage(): Language {
  return (
    getLocales()
      .map(({ languageTag }) => nearestLanguage(languageTag))
      .find(Boolean) ?? 'en'
  );
}

const locales = new Map<string, string>();

/** The device's own variant of a language, such as en-GB, which decides how dates and numbers are written. */
export function localeFor(language: string): string {
  const locale =
    locales.get(language) ??
    getLocales().find(({ languageTag }) => nearestLanguage(languageTag) === language)?.languageTag ??
    language;
  locales.set(language, locale);
  return locale;
}

/** The device's clock. Twelve hours may only be its own language's habit, so that stays with that language. */
export function hourCycleFor(language: string): 'h12' | 'h23' | undefined {
  const uses24hourClock = getCalendars()[0]?.uses24hourClock;
  if (uses24hourClock) return 'h23';
  return uses24hourClock === false && language === nearestLanguage(getLocales()[0].languageTag)
    ? 'h12'
    : undefined;
}
