import type { Resource } from 'i18next';
import english from './locales/en.json';

/** What there is before any language has loaded. A phone holds every file anyway. */
export const bundledTexts: Resource = { en: { translation: english } };
