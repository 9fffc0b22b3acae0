import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCodePoints, cutText, matchesQuery } from './text';

it('cuts to the longest run of whole characters that fits', () => {
  const characters = fc.array(fc.constantFrom('a', 'e\u0301', '한', '😀', '👩‍💻', '🇯🇵'), { maxLength: 20 });
  const property = fc.property(characters, fc.nat(30), (parts, max) => {
    const starts = parts.map((_, index) => parts.slice(0, index + 1).join(''));
    expect(cutText(parts.join(''), max)).toBe(starts.findLast((start) => [...start].length <= max) ?? '');
    expect(countCodePoints(parts.join(''))).toBe([...parts.join('')].length);
  });
  fc.assert(property, { seed: 1 });
});

it('matches across case, accents and width', () => {
  expect(['zoe', 'ＺＯË', 'smith zo', 'zoey'].map((query) => matchesQuery('Zoë Smith', query))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});
