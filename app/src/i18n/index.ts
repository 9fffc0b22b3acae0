import { Language } from '@aiteam/contract/languages';
import { createInstance, type FormatterModule, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { bundledTexts } from './bundledTexts';
import { localeFor } from './deviceLanguage';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type TextKey = ParseKeys;

const translations: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./locales/en.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  'zh-Hant': () => import('./locales/zh-Hant.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  'pt-BR': () => import('./locales/pt-BR.json'),
  ru: () => import('./locales/ru.json'),
};

/** Writes every number in a text as the locale does. */
const numbers: Pick<FormatterModule, 'type' | 'format'> = {
  type: 'formatter',
  format: (value: unknown, _format, language = 'en') =>
    typeof value === 'number' ? value.toLocaleString(localeFor(language)) : (value as string),
};

/** For code outside React. Components call `useTranslation()`, so that they follow a change of language. */
export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(numbers)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: bundledTexts,
    initAsync: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export async function loadLanguage(language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', (await translations[language]()).default);
}

/** Fetches the other languages, so that a switch is instant and works offline. */
export async function preloadLanguages(): Promise<void> {
  await Promise.allSettled(Language.options.map(loadLanguage));
}
