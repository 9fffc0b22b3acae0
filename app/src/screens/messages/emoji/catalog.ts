import type { Language } from '@aiteam/contract/languages';
import { foldText } from '@aiteam/contract/text';
import type { CompactEmoji } from 'emojibase';

export type Emoji = Pick<CompactEmoji, 'unicode' | 'label' | 'group' | 'tags' | 'skins'>;

/** Emojibase's numbers for its groups. It also has one of skin tones and hair, which are not emoji. */
export const GROUPS = {
  smileys: 0,
  people: 1,
  nature: 3,
  food: 4,
  travel: 5,
  activities: 6,
  objects: 7,
  symbols: 8,
  flags: 9,
} as const;
export type Group = keyof typeof GROUPS;

/** Phones that are a few years old draw newer emoji as empty boxes. */
const NEWEST_VERSION = 15;

const NAMED: Record<Language, () => Promise<{ default: CompactEmoji[] }>> = {
  en: () => import('emojibase-data/en/compact.json'),
  'zh-Hans': () => import('emojibase-data/zh/compact.json'),
  'zh-Hant': () => import('emojibase-data/zh-hant/compact.json'),
  ja: () => import('emojibase-data/ja/compact.json'),
  ko: () => import('emojibase-data/ko/compact.json'),
  es: () => import('emojibase-data/es/compact.json'),
  fr: () => import('emojibase-data/fr/compact.json'),
  de: () => import('emojibase-data/de/compact.json'),
  'pt-BR': () => import('emojibase-data/pt/compact.json'),
  ru: () => import('emojibase-data/ru/compact.json'),
};

/** Every emoji in Unicode's order, with its name and keywords in one language. */
export async function loadEmoji(language: Language): Promise<Emoji[]> {
  const [named, versions] = await Promise.all([
    NAMED[language](),
    import('emojibase-data/versions/emoji.json'),
  ]);
  const tooNew = new Set(
    Object.entries(versions.default).flatMap(([version, emoji]) =>
      Number(version) > NEWEST_VERSION ? emoji : [],
    ),
  );
  const offered = new Set<number | undefined>(Object.values(GROUPS));
  return named.default
    .filter(({ group, hexcode }) => offered.has(group) && !tooNew.has(hexcode))
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0));
}

/** Those that have every word typed, the ones named exactly so first, and next those with a word that starts so. */
export function searchEmoji(all: Emoji[], query: string): Emoji[] {
  const typed = foldText(query).trim();
  const words = typed.split(/\s+/);
  function rank({ unicode, label, tags = [] }: Emoji): number {
    const terms = [label, ...tags, unicode].map(foldText);
    const text = ` ${terms.join(' ')}`;
    if (!words.every((word) => text.includes(word))) return 0;
    if (terms[0] === typed) return 4;
    if (terms.includes(typed)) return 3;
    return text.includes(` ${typed}`) ? 2 : 1;
  }
  return all
    .map((emoji) => ({ emoji, rank: rank(emoji) }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .map(({ emoji }) => emoji);
}
