import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { decodeText } from './decode-text';

test.each([
  ['utf8', ''],
  ['utf8', 'Long English text with one “quote” in it, and the rest is all the same and so on and on.'],
  ['utf16le', 'Saved as Unicode, with no byte order mark'],
  ['win1252', 'name;price\r\nMüller;3 €\r\nCafé;4'],
  ['win1251', 'Привет, это отчёт о бюджете на следующий год'],
  ['gbk', '明天讨论预算问题，我们的计划是这样的'],
  ['big5', '明天討論預算問題，我們的計劃是這樣的'],
  ['shiftjis', '明日は予算について話し合います。'],
  ['euckr', '내일 예산 문제를 논의합니다. 이것은 우리의 계획입니다'],
])('reads %s: %s', (encoding, text) => {
  expect(decodeText(iconv.encode(text, encoding))).toBe(text);
});

test.each(['utf8', 'utf16le', 'utf16be', 'utf32le'])('drops the byte order mark of %s', (encoding) => {
  expect(decodeText(iconv.encode('预算 café', encoding, { addBOM: true }))).toBe('预算 café');
});
