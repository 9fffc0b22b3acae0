import type { Excerpt } from '@aiteam/contract/search';
import { foldText, visibleCharacters } from '@aiteam/contract/text';
import { termsOf } from './tokens';

const LEAD = 30;
const LENGTH = 160;

type Range = Excerpt['highlights'][number];

function matchesIn(folded: string, query: string): Range[] {
  const wanted = [...termsOf(foldText(query))].map(([term]) => term).sort((a, b) => b.length - a.length);
  return [...termsOf(folded)].flatMap(({ 0: term, 1: unspaced, index }) => {
    // A term holds only letters, digits and emoji, so it needs no escaping.
    const pattern = new RegExp(unspaced ? wanted.join('|') : `^(?:${wanted.join('|')})`, 'gu');
    return [...term.matchAll(pattern)].map((match) => ({
      start: index + match.index,
      end: index + match.index + match[0].length,
    }));
  });
}

/** Steps back to the start of the word, unless that is far off, as in a script without spaces. */
function wordStartNear(characters: string[], index: number): number {
  if (index <= 0) return 0;
  const start = characters.lastIndexOf(' ', index) + 1;
  return index - start < LEAD / 2 ? start : index;
}

/** The part of a text around its first match, with each match marked in the original letters. */
export function excerptOf(text: string, query: string): Excerpt {
  const characters = [...visibleCharacters(text.replace(/\s+/g, ' ').trim())];
  const foldedCharacters = characters.map(foldText);
  // Folding changes lengths, so each folded code unit remembers which visible character it came from.
  const origins = foldedCharacters.flatMap((folded, index) => Array<number>(folded.length).fill(index));
  const matches = matchesIn(foldedCharacters.join(''), query).map(({ start, end }) => ({
    start: origins[start] ?? 0,
    end: (origins[end - 1] ?? 0) + 1,
  }));

  const from = wordStartNear(
    characters,
    Math.min((matches[0]?.start ?? 0) - LEAD, characters.length - LEAD * 2),
  );
  const to = Math.min(characters.length, from + LENGTH);
  const upTo = (end: number): string =>
    (from > 0 ? '…' : '') + characters.slice(from, Math.min(end, to)).join('');
  return {
    snippet: upTo(to) + (to < characters.length ? '…' : ''),
    highlights: matches
      .filter(({ start }) => start < to)
      .map(({ start, end }) => ({ start: upTo(start).length, end: upTo(end).length })),
  };
}
