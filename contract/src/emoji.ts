import { text } from './fields';
import { visibleCharacters } from './text';

const PICTURE = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

export const Emoji = text(16, 1).refine(
  (value) => PICTURE.test(value) && [...visibleCharacters(value)].length === 1,
  'Must be one emoji',
);
