import { randomInt } from 'node:crypto';

// People type tokens too, so the alphabet has no characters that look alike. 16 of them hold 78 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newToken = (): string =>
  Array.from({ length: 16 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const asStored = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
