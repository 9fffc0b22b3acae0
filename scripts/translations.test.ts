import { readFileSync } from 'node:fs';
import { Language } from '@aiteam/contract/languages';
import { describe, expect, it } from 'vitest';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const read = (folder: string, language: Language) =>
  new Map(flatten(JSON.parse(readFileSync(`${folder}/${language}.json`, 'utf8'))));

// A singular may spell its number out, so `count` is optional.
const placeholders = (text = '') => [...new Set(text.match(/\{\{(?!count\b).*?\}\}/g))].sort();

describe.each(['app/src/i18n/locales', 'catalog/locales'])('%s', (folder) => {
  const english = read(folder, 'en');

  it.each(Language.exclude(['en']).options)('%s has every text, plural form and placeholder', (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const wanted = [...english].flatMap(([key, text]) => {
      if (!PLURAL.test(key)) return [[key, placeholders(text)]];
      return key.endsWith('_other')
        ? pluralCategories.map((form) => [key.replace(PLURAL, `_${form}`), placeholders(text)])
        : [];
    });
    const texts = [...read(folder, language)];
    expect(Object.fromEntries(texts.map(([key, text]) => [key, placeholders(text)]))).toEqual(
      Object.fromEntries(wanted),
    );

    // A word or two can be the same in both languages. A sentence cannot.
    expect(
      texts.filter(([key, text]) => text === english.get(key) && /[a-z]+ [a-z]+ [a-z]+/i.test(text)),
    ).toEqual([]);
  });
});
