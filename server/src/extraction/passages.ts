import { cutText } from '@aiteam/contract/text';

export const PASSAGE_LENGTH = 1500;
export const PASSAGES_PER_PAGE = 4;

/** Where a passage may end, the best first: a paragraph, a line, a sentence, a word. */
const ENDINGS = [/^[^]*\n\n/, /^[^]*\n/, /^[^]*(?:[.!?] |[。！？])/, /^[^]*[\s,;，、]/];

function firstPassage(text: string): string {
  if (text.length <= PASSAGE_LENGTH) return text;
  const most = text.slice(0, PASSAGE_LENGTH);
  const neat = ENDINGS.map((ending) => ending.exec(most)?.[0]).find(
    (start) => start && start.length > PASSAGE_LENGTH / 2,
  );
  // One visible character can be longer than a passage.
  return neat ?? (cutText(text, PASSAGE_LENGTH) || most.replace(/\p{Cs}$/u, ''));
}

/** Cuts a text into the pieces that are searched. Joined, they are the text again. */
export function splitPassages(text: string): string[] {
  const passages: string[] = [];
  for (let done = 0; done < text.length;) {
    const passage = firstPassage(text.slice(done, done + PASSAGE_LENGTH * 3));
    passages.push(passage);
    done += passage.length;
  }
  return passages;
}

export const pageOf = (position: number): number => Math.floor(position / PASSAGES_PER_PAGE) + 1;

export const countPages = (passages: unknown[]): number => Math.ceil(passages.length / PASSAGES_PER_PAGE);

/** The positions of a page's passages, as for `slice`. */
export const positionsOf = (page: number): [from: number, to: number] => [
  (page - 1) * PASSAGES_PER_PAGE,
  page * PASSAGES_PER_PAGE,
];
