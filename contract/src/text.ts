import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Scripts that are written without spaces, or that attach particles to a word. */
export const UNSPACED_SCRIPTS =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u3005\\u3041-\\u30fa\\u30fc-\\u30ff\\u3130-\\u318f' +
  '\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{323af}';

export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

export function visibleCharacters(text: string): Iterable<string> {
  return splitGraphemes(text);
}

/** The longest start of `text` that fits in `max` code points without splitting a visible character. */
export function cutText(text: string, max: number): string {
  if (text.length <= max) return text;
  let kept = '';
  let length = 0;
  for (const character of visibleCharacters(text)) {
    length += countCodePoints(character);
    if (length > max) break;
    kept += character;
  }
  return kept;
}

/** Like `cutText`, with an ellipsis after a text that was cut. */
export function shorten(text: string, max: number): string {
  const start = cutText(text, max);
  return start === text ? text : `${start}…`;
}

/** The form in which text is compared: without case, accents or width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ');
}

/** Whether a picker or filter should keep `text` for what the user typed. */
export function matchesQuery(text: string, query: string): boolean {
  const folded = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}
