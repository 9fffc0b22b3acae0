import { limits } from '@aiteam/contract/limits';
import { cutText, foldText, UNSPACED_SCRIPTS } from '@aiteam/contract/text';
import { unique } from '../../platform/lists';

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
/** In a script without spaces, the question follows the name at once. */
const MENTION = new RegExp(`[@＠][^\\s${UNSPACED_SCRIPTS}]*`, 'gu');

/** The longest words first, as they are likeliest to name the subject. Length in bytes is fair to dense scripts. */
export function keywordsOf(text: string): string[] {
  const words = [...segmenter.segment(foldText(cutText(text, 2000).replace(MENTION, ' ')))]
    .filter(({ isWordLike, segment }) => isWordLike && Buffer.byteLength(segment) > 4)
    .map(({ segment }) => cutText(segment, limits.searchQuery));
  return unique(words).sort((a, b) => b.length - a.length);
}

/** Quoted words must stay on one line, and must not mention anyone afresh. */
export const unmention = (text: string): string => text.replaceAll('@', '@\u2060').replace(/\s+/g, ' ');
