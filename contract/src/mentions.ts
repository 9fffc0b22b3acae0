import { limits } from './limits';
import { foldText, UNSPACED_SCRIPTS } from './text';

const AT_SIGN = /[@＠]/g;
const SPACED_WORD_CHARACTER = new RegExp(`(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}\\p{M}_]`, 'u');
const isInWord = (character = ''): boolean => SPACED_WORD_CHARACTER.test(character);

export interface MentionSite {
  /** Where the at sign is. */
  start: number;
  /** Each name that the text after it could be, longest first. */
  readings: { label: string; key: string }[];
}

/** The form in which a member's name is matched. */
export const nameKey = (name: string): string => foldText(name);

/** The at signs in plain text that could start a mention. One inside a word, as in an email address, cannot. */
export function* mentionSites(text: string): Generator<MentionSite> {
  for (const { index: start } of text.matchAll(AT_SIGN)) {
    if (!isInWord(text[start - 1])) yield { start, readings: readingsFrom(text, start + 1) };
  }
}

function readingsFrom(text: string, from: number): MentionSite['readings'] {
  const characters = [...text.slice(from, from + 2 * limits.displayName + 1)];
  const readings: MentionSite['readings'] = [];
  let label = '';
  for (const [index, character] of characters.slice(0, limits.displayName).entries()) {
    label += character;
    const endsMidWord = isInWord(character) && isInWord(characters[index + 1]);
    if (!endsMidWord && character.trim()) readings.unshift({ label, key: nameKey(label) });
  }
  return readings;
}

/** The mention that is being typed just before the caret, for the composer's picker. */
export function mentionInProgress(text: string, caret: number): { start: number; query: string } | null {
  const before = text.slice(0, caret);
  const start = Math.max(before.lastIndexOf('@'), before.lastIndexOf('＠'));
  const query = before.slice(start + 1);
  const isOpen = start >= 0 && !isInWord(text[start - 1]) && query.length <= limits.displayName;
  return isOpen && !/^\s|\n/.test(query) ? { start, query } : null;
}
