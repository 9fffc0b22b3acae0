import type { Resource } from 'i18next';

/** A browser fetches only the language that it shows, English included. */
export const bundledTexts: Resource = {};
