import type { Language } from '@aiteam/contract/languages';
import type { Page } from '@playwright/test';
import { APP_TEXTS, readTexts, SERVER_TEXTS } from '../../scripts/support/texts';
import { TYPED } from './crowded-workspace';

/** Names that are the same in every language. */
const NAMES = 'Google Microsoft Apple Linux general English Español Français Deutsch Português Brasil AM PM';
const ADDRESSES_AND_CODES =
  /aiteam connect.*|npx .*|https?:\S+|\b(?=\w*\d)[\w-]{8,}|^[A-Z]{2}$|\b[A-Z0-9-]{9,}\b|\S*…\S*/g;

const latinWords = (text: string): string[] => text.toLowerCase().match(/\p{Script=Latin}{2,}/gu) ?? [];

/** All that can be read or heard on the page. Runs in it. */
function readPage(): string[] {
  const texts = [document.title];
  for (const element of document.querySelectorAll('body :not(script, style, noscript)')) {
    // Emoji are named by Unicode's own translations.
    if (!element.checkVisibility() || /^\p{Extended_Pictographic}\P{L}*$/u.test(element.textContent))
      continue;
    for (const name of ['aria-label', 'placeholder', 'alt', 'title'])
      texts.push(element.getAttribute(name) ?? '');
    for (const node of element.childNodes) if (node instanceof Text) texts.push(node.data);
  }
  return [...new Set(texts)];
}

/**
 * Makes a check for raw keys, unfilled placeholders and leftover English. A word in Latin letters must come
 * from the language's own files, its calendar, or what people typed.
 */
export function textCheck(language: Language): (page: Page) => Promise<string[]> {
  const ours = [APP_TEXTS, SERVER_TEXTS].flatMap((folder) => [...readTexts(folder, language).values()]);
  const calendar = new Intl.DateTimeFormat(language, { dateStyle: 'full' });
  const brief = new Intl.DateTimeFormat(language, { weekday: 'short', month: 'short', day: 'numeric' });
  const days = Array.from({ length: 25 }, (_, index) => new Date(2027, 0, 1 + 15 * index));
  const known = new Set(
    [
      ...ours.map((text) => text.replace(/\{\{.*?\}\}/g, ' ')),
      ...days.flatMap((day) => [calendar.format(day), brief.format(day)]),
      ...Object.values(TYPED),
      NAMES,
    ].flatMap(latinWords),
  );
  const areas = new Set([...readTexts(APP_TEXTS, 'en').keys()].map((key) => key.split('.')[0]));
  const rawKey = new RegExp(`\\b(${[...areas].join('|')})\\.[a-z]|\\{\\{|\\bundefined\\b|\\bNaN\\b`);

  return async (page) =>
    (await page.evaluate(readPage)).flatMap((text) => {
      if (rawKey.test(text)) return [`Raw key: ${text}`];
      if (language === 'en') return [];
      const foreign = latinWords(text.replace(ADDRESSES_AND_CODES, ' ')).filter((word) => !known.has(word));
      return foreign.length > 0 ? [`Not translated (${foreign[0]}): ${text}`] : [];
    });
}
