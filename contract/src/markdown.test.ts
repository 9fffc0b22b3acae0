import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findMentions, parseMessage, plainText, possibleMentionKeys } from './markdown';
import { nameKey } from './mentions';

const members = new Map(['Scout', 'Data', 'Data Bot', '小明', 'José'].map((name) => [nameKey(name), name]));
const mentioned = (text: string) => findMentions(text, members).map(({ memberId }) => memberId);

it.each([
  ['user@Scout.com', []],
  ['`@Scout`', []],
  ['```\n@Scout\n```', []],
  ['@Scouting', []],
  ['https://example.com/@Scout', []],
  ['交给@Scout处理', ['Scout']],
  ['＠小明你好', ['小明']],
  ['**@Scout** hi', ['Scout']],
  ['(@scout) @Scout', ['Scout']],
  ['@Data Bot and @Data, @jose', ['Data Bot', 'Data', 'José']],
])('reads %j as mentioning %j', (text, expected) => {
  expect(mentioned(text)).toEqual(expected);
});

it('shows exactly the mentions that it delivers', () => {
  const pieces = fc.constantFrom(
    '@',
    '＠',
    'Scout',
    'Data',
    ' Bot',
    '小明',
    ' ',
    '`',
    '**',
    '\n',
    '> ',
    '[',
    '](x)',
    'a',
    '.',
  );
  const property = fc.property(fc.array(pieces, { maxLength: 30, size: 'max' }), (parts) => {
    const text = parts.join('');
    const delivered = findMentions(text, members);
    const shown = parseMessage(text, delivered)
      .flatMap(({ children }) => children ?? [])
      .flatMap((token) => token.attrGet('memberId') ?? []);
    expect(new Set(shown)).toEqual(new Set(delivered.map(({ memberId }) => memberId)));
    expect(possibleMentionKeys(text)).toEqual(
      expect.arrayContaining(delivered.map(({ label }) => nameKey(label))),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('takes a file name for a file name, not an address', () => {
  const [, line] = parseMessage('notes.md, run.py, https://point.md, docs.rs/serde and example.com');
  expect(line?.children?.flatMap((token) => token.attrGet('href') ?? [])).toEqual([
    'https://point.md',
    'http://docs.rs/serde',
    'http://example.com',
  ]);
});

it('ends a link at Chinese and Japanese punctuation', () => {
  const tokens = parseMessage('请看https://example.com/a，谢谢。詳細は www.example.com/b。以上').flatMap(
    ({ children }) => children ?? [],
  );
  expect(tokens.flatMap((token) => token.attrGet('href') ?? [])).toEqual([
    'https://example.com/a',
    'http://www.example.com/b',
  ]);
  expect(tokens.map(({ content }) => content).join('')).toContain('/a，谢谢。');
});

it('never makes an image or a script link', () => {
  const tokens = parseMessage('![a](https://example.com/a.png) [b](javascript:alert(1))').flatMap(
    ({ children }) => children ?? [],
  );
  expect(tokens.map(({ type }) => type)).not.toContain('image');
  expect(tokens.flatMap((token) => token.attrGet('href') ?? [])).toEqual(['https://example.com/a.png']);
});

it.each([
  ['**Ship** on _Friday_, ~~not~~ `now`', 'Ship on Friday, not now'],
  [
    '# Plan\n\n1. Read [the brief](https://example.com)\n2. Reply\n\n- soon',
    'Plan 1. Read the brief 2. Reply • soon',
  ],
  ['> said\n> twice\n\n```js\nconst a = b * c;\n```', 'said twice const a = b * c;'],
  ['| a | b |\n|---|---|\n| 1 | 2 |', 'a b 1 2'],
  ['2 * 3 < 7, snake_case_name, <b>and</b> @Scout', '2 * 3 < 7, snake_case_name, <b>and</b> @Scout'],
])('reads %j as the plain text %j', (text, expected) => {
  expect(plainText(text)).toBe(expected);
});

it.each([
  ['**「重要」**です', '「重要」です'],
  ['这是**重点。**请注意', '这是重点。请注意'],
  ['**스크립트(script)**는', '스크립트(script)는'],
  ['a**"b"**c', 'a**"b"**c'],
])('reads the emphasis in %j as %j', (text, expected) => {
  expect(plainText(text)).toBe(expected);
});
