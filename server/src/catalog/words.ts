import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Language } from '@aiteam/contract/languages';
import { createInstance, type ResourceKey } from 'i18next';
import { assetDirs } from '../platform/paths';

/** Each JSON file of a catalogue folder, under its name without the ending. */
export function readCatalogFolder(folder: string): [name: string, content: unknown][] {
  const dir = join(assetDirs.catalog, folder);
  return readdirSync(dir)
    .sort()
    .map((file) => [basename(file, '.json'), JSON.parse(readFileSync(join(dir, file), 'utf8'))]);
}

const i18n = createInstance({
  resources: Object.fromEntries(readCatalogFolder('locales').map(([tag, words]) => [tag, { translation: words as ResourceKey }])),
  fallbackLng: 'en',
  initAsync: false,
  // Values are users' text: they are neither HTML nor keys to look up.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
void i18n.init();

export type Words = (key: string, values?: Record<string, string | number>) => string;

/** What the server itself writes for a reader of one language, from `catalog/locales`. */
export const wordsIn =
  (language: Language): Words =>
  (key, values) =>
    i18n.t(key, { ...values, lng: language });
