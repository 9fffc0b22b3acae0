import { UNSPACED_SCRIPTS, visibleCharacters } from '@aiteam/contract/text';

const UNSPACED = new RegExp(`^[${UNSPACED_SCRIPTS}]`, 'u');

function firstCharacter(word = ''): string {
  const [first = ''] = visibleCharacters(word);
  return first;
}

/** The first letters of a name's first and last words, or one character in scripts such as Chinese. */
export function initials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  const last = UNSPACED.test(first) ? undefined : rest.findLast((word) => /^\p{L}/u.test(word));
  return (firstCharacter(first) + firstCharacter(last)).toUpperCase();
}
