// PostgreSQL's parsers cannot split Chinese or Japanese, and trigrams cannot serve two characters, so text
// is tokenised here and cast straight to its search types. No token can hold a quote or a backslash.
import { foldText, UNSPACED_SCRIPTS } from '@aiteam/contract/text';

const TERM = new RegExp(
  `([${UNSPACED_SCRIPTS}]+)|(?:(?![${UNSPACED_SCRIPTS}\\ufe0f])[\\p{L}\\p{N}\\p{M}]){1,64}|\\p{Extended_Pictographic}`,
  'gu',
);

/** The words of folded text. A run in a script without spaces is one term. */
export const termsOf = (folded: string): IterableIterator<RegExpExecArray> => folded.matchAll(TERM);

/** Each character with the one after it. The last stands alone, so that every character starts a token. */
const pairsOf = (run: string): string[] =>
  [...run].map((character, index, all) => character + (all[index + 1] ?? ''));

export function toTsvector(text: string): string {
  const tokens = new Set<string>();
  for (const [term, unspaced] of termsOf(foldText(text))) {
    for (const token of unspaced ? pairsOf(term) : [term]) tokens.add(`'${token}'`);
  }
  return [...tokens].join(' ');
}

/** Matches text that has every word of the query, as a word or the start of one. Empty without words. */
export function toTsquery(query: string): string {
  const tokens = [...termsOf(foldText(query))].flatMap(([term, unspaced]) => {
    const pairs = unspaced ? pairsOf(term).slice(0, -1) : [];
    return pairs.length > 0 ? pairs.map((pair) => `'${pair}'`) : [`'${term}':*`];
  });
  return [...new Set(tokens)].join(' & ');
}
