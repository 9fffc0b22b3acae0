import { Language } from '@aiteam/contract/languages';
import { getLocales } from 'expo-localization';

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

/** The device's own variant of a language, such as en-GB, which decides how dates and numbers are written. */
export function localeFor(language: string): string {
  return (
    getLocales().find(({ languageTag }) => nearestLanguage(languageTag) === language)?.languageTag ?? language
  );
}
