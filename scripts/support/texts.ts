import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@aiteam/contract/languages';
import { ROOT } from './paths';

export const APP_TEXTS = 'app/src/i18n/locales';
export const SERVER_TEXTS = 'catalog/locales';
export const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]: [string, string | object]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** A language file's texts, by their dotted keys. */
export function readTexts(folder: string, language: Language): Map<string, string> {
  const json = readFileSync(path.join(ROOT, folder, `${language}.json`), 'utf8');
  return new Map(flatten(JSON.parse(json) as object));
}
