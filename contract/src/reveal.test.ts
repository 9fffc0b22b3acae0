import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reveal, revealLines } from './reveal';

test('ordinary text is left as it is', () => {
  expect(reveal('grep -r "预算 café" .')).toBe('grep -r "预算 café" .');
});

test('what could hide part of a command is spelled out', () => {
  expect(reveal('a\u202eb\u200bc\u00a0d\u001b[2K\u3164\u{e0041}\r\n')).toBe(
    'a⟨U+202E⟩b⟨U+200B⟩c⟨U+00A0⟩d⟨U+001B⟩[2K⟨U+3164⟩⟨U+E0041⟩␍↵',
  );
  expect(revealLines('a\n\tb')).toBe('a↵\n⇥b');
});

test('no control or format character survives', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => !/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/u.test(reveal(text))),
    { seed: 1 },
  );
});
