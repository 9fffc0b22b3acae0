import { readFileSync } from 'node:fs';
import { Language } from '@aiteam/contract/languages';
import { globSync } from 'tinyglobby';
import { beforeAll, describe, expect, it } from 'vitest';
import { APP_TEXTS, PLURAL, readTexts, SERVER_TEXTS } from './support/texts';
import { findUsedKeys, type UsedKeys } from './support/used-keys';

// A singular may spell its number out, so `count` is optional.
const placeholders = (text = '') => [...new Set(text.match(/\{\{(?!count\b).*?\}\}/g))].sort();

describe.each([APP_TEXTS, SERVER_TEXTS])('%s', (folder) => {
  const english = readTexts(folder, 'en');

  it.each(Language.exclude(['en']).options)('%s has every text, plural form and placeholder', (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const wanted = [...english].flatMap(([key, text]) => {
      if (!PLURAL.test(key)) return [[key, placeholders(text)]];
      return key.endsWith('_other')
        ? pluralCategories.map((form) => [key.replace(PLURAL, `_${form}`), placeholders(text)])
        : [];
    });
    const texts = [...readTexts(folder, language)];
    expect(Object.fromEntries(texts.map(([key, text]) => [key, placeholders(text)]))).toEqual(
      Object.fromEntries(wanted),
    );

    // A word or two can be the same in both languages. A sentence cannot.
    expect(
      texts.filter(([key, text]) => text === english.get(key) && /[a-z]+ [a-z]+ [a-z]+/i.test(text)),
    ).toEqual([]);
  });
});

const keysIn = (folder: string) => [
  ...new Set([...readTexts(folder, 'en').keys()].map((key) => key.replace(PLURAL, ''))),
];
const serverCode = globSync('server/src/**/*.ts', {
  ignore: ['**/*.test.ts', '**/testing', '**/doctor.ts'],
}).map((file) => readFileSync(file, 'utf8'));

describe("the app's keys", () => {
  const keys = keysIn(APP_TEXTS);
  let used: UsedKeys;
  beforeAll(() => {
    used = findUsedKeys(new Set(keys.map((key) => key.split('.')[0]!)));
  }, 300_000);

  it('are all used', () => {
    // The phone's permission prompts are read when the app is built, and `npm run test:phones` checks them.
    const starts = ['prompts.', ...used.openEnded];
    const isUsed = (key: string) =>
      used.strings.has(key) || used.built.has(key) || starts.some((start) => key.startsWith(start));
    expect(keys.filter((key) => !isUsed(key))).toEqual([]);
  });

  it('cover every error, notice, receipt and other code of the server', () => {
    expect([...used.built]).toEqual(
      expect.arrayContaining(['errors.not_found', 'messages.notice.member_added']),
    );
    expect([...used.built].filter((key) => !keys.includes(key))).toEqual([]);
  });

  it("name each of the agents' tools, and no other", () => {
    const tools = serverCode.flatMap((code) =>
      [...code.matchAll(/\btool\(\{\s*name: '(\w+)'/g)].map(([, name]) => `runs.tools.${name}`),
    );
    expect(keys.filter((key) => key.startsWith('runs.tools.')).sort()).toEqual(
      [...tools, 'runs.tools.briefing', 'runs.tools.unknown'].sort(),
    );
  });
});

it("the server's own words are all used", () => {
  // Templates and skills are looked up by their ids, which the catalogue's tests check.
  const keys = keysIn(SERVER_TEXTS).filter((key) => !/^(templates|skills)\./.test(key));
  expect(keys.filter((key) => !serverCode.some((code) => code.includes(`'${key}'`)))).toEqual([]);
});
