import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limits } from '@aiteam/contract/limits';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { CHINESE_FONT, docx, pdf, pdfLine, xlsx } from '../testing/documents';
import { extractText, type Caps } from './extract';
import { PASSAGE_LENGTH, splitPassages } from './passages';

const folder = mkdtempSync(join(tmpdir(), 'aiteam-extract-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(fileName: string, content: string | Uint8Array, caps?: Caps) {
  const path = join(folder, randomUUID());
  await writeFile(path, content);
  const { passages, ...facts } = await extractText({ path, fileName }, caps);
  return { ...facts, text: passages.map(({ text }) => text).join('') };
}

const PRICES = 'name;price\nMüller;3,50 €\nCafé crème;4,00 €\n';

test.each([
  ['UTF-8', Buffer.from(PRICES)],
  ['a byte order mark', Buffer.from(`\ufeff${PRICES}`)],
  ['UTF-16', iconv.encode(PRICES, 'utf16le', { addBOM: true })],
  ['Windows-1252 and CRLF', iconv.encode(PRICES.replaceAll('\n', '\r\n'), 'win1252')],
  ['CR line ends', Buffer.from(PRICES.replaceAll('\n', '\r'))],
  ['decomposed accents', Buffer.from(PRICES.normalize('NFD'))],
  ['terminal colours', Buffer.from(PRICES.replace('Müller', '\x1b[32mMüller\x1b[0m'))],
  ['a NUL after a value', Buffer.from(PRICES.replace('Müller', 'Müller\0'))],
  ['an end-of-file mark', Buffer.from(`${PRICES}\x1a`)],
])('a CSV saved with %s reads the same', async (_, bytes) => {
  expect(await read('prices.csv', bytes)).toMatchObject({
    textState: 'whole',
    text: PRICES,
  });
});

test('text that begins like a picture or a program is still text', async () => {
  for (const text of ['BMW sales rose.\n', 'MZ is our code for Mozambique.\n', 'GIFs are banned here.\n'])
    expect(await read('notes.md', text)).toMatchObject({ mimeType: 'text/plain', text });
});

test('JSON has its escaped letters spelled out, and nothing else changed', async () => {
  const json = String.raw`{"city": "\u5317\u4eac \ud83d\ude00", "path": "C:\\u00e9", "quote": "\u0022", "id": 12345678901234567890}`;
  expect((await read('data.json', json)).text).toBe(
    String.raw`{"city": "北京 😀", "path": "C:\\u00e9", "quote": "\u0022", "id": 12345678901234567890}`,
  );
});

test('HTML loses its markup, scripts and styles, and keeps table rows', async () => {
  const html = `<html><head><style>p{}</style></head><body><h1>Caf&eacute;</h1><script>steal()</script>
    <table><tr><th>Plan</th><th>Price</th></tr> <tr><td><p>Team</p></td><td>12</td></tr></table></body></html>`;
  expect((await read('Page.HTM', html)).text).toBe('Café\n\nPlan | Price\nTeam | 12');
});

test('a PDF keeps its page numbers, whatever it is called', async () => {
  const bytes = pdf([pdfLine('Refunds take 14 days'), '', pdfLine('Café hours')]);
  expect(await read('policy.txt', bytes)).toEqual({
    mimeType: 'application/pdf',
    textState: 'whole',
    isEditable: false,
    text: '[p. 1]\nRefunds take 14 days\n\n[p. 3]\nCafé hours',
  });
});

test('a Chinese PDF that names a standard character map is read', async () => {
  expect((await read('invoice.pdf', pdf([pdfLine('<98847B97>')], { font: CHINESE_FONT }))).text).toBe('预算');
});

test('a Word document keeps its paragraphs and tables', async () => {
  const bytes = await docx(
    'Отчёт &amp; план',
    [
      ['Plan', 'Price'],
      ['', '12'],
    ],
    '预算',
  );
  expect((await read('report.docx', bytes)).text).toBe('Отчёт & план\n\nPlan | Price\n | 12\n\n预算');
});

test('a workbook keeps every sheet, with dates as dates', async () => {
  const bytes = await xlsx({
    Sales: [
      ['Day', 'At', 'Total'],
      [],
      [{ value: 46447, format: 14 }, { value: 0.75, format: 21 }, 0.1 + 0.2],
    ],
    Empty: [],
    备注: [['a', null, 'c']],
  });
  expect((await read('sales.xlsx', bytes)).text).toBe(
    '# Sales\nDay | At | Total\n2027-03-01 | 18:00:00 | 0.3\n\n# 备注\na |  | c',
  );
});

test('a sum of hours in a workbook keeps its whole days', async () => {
  const hours = [0, 7.5, 40, 168.25].map((each) => ({ value: each / 24, format: 46 as const }));
  expect((await read('hours.xlsx', await xlsx({ Hours: [hours] }))).text).toBe(
    '# Hours\n00:00:00 | 07:30:00 | 40:00:00 | 168:15:00',
  );
});

test('a cell whose formula failed shows its error', async () => {
  const bytes = await xlsx({ Costs: [['Café t="e"', { error: '#DIV/0!' }, 3], [{ error: '#N/A' }]] });
  expect((await read('costs.xlsx', bytes)).text).toBe('# Costs\nCafé t="e" | #DIV/0! | 3\n#N/A |  | ');
});

test('a file without readable text says why', async () => {
  const picture = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const digest = `<${'ab'.repeat(32)}>`;
  const trailer = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${digest} /U ${digest} >>`;
  const word = await docx('Hello');

  expect(await read('photo.png', picture)).toMatchObject({
    textState: 'none',
    mimeType: 'image/png',
    isEditable: false,
  });
  expect(await read('empty.md', '')).toMatchObject({ textState: 'none', isEditable: true });
  expect((await read('scan.pdf', pdf(['0 0 9 9 re f']))).textState).toBe('none');
  expect((await read('secret.pdf', pdf([pdfLine('Hello')], { trailer }))).textState).toBe('locked');
  expect((await read('cut.pdf', pdf([pdfLine('Hello')]).subarray(0, 40))).textState).toBe('damaged');
  expect((await read('cut.docx', word.subarray(0, word.length - 60))).textState).toBe('damaged');
});

test('a very long text is read as far as the limit, and says so', async () => {
  const long = await read('log.txt', 'a line of the log\n'.repeat(limits.extractedText / 10));
  expect([long.textState, long.isEditable, long.text.length]).toEqual([
    'partial',
    false,
    limits.extractedText,
  ]);
});

test('a file past the memory or time cap is given up, and the next is read', async () => {
  const MB = 1024 * 1024;
  const caps = { timeMs: 60_000, memoryBytes: 250 * MB };
  const [small, bomb] = [pdf([pdfLine('Hello')]), pdf([Buffer.alloc(150 * MB, ' ')])];
  expect((await read('bomb.pdf', bomb, caps)).textState).toBe('too_complex');
  expect((await read('slow.pdf', small, { ...caps, timeMs: 1 })).textState).toBe('too_complex');
  expect((await read('small.pdf', small, caps)).text).toBe('Hello');
});

test('passages are short, whole characters, and add up to the text', () => {
  const piece = fc.constantFrom(
    'word ',
    'x'.repeat(900),
    '预算'.repeat(400),
    '👩‍💻'.repeat(300),
    '\n',
    '。',
    '\u0301'.repeat(2000),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const passages = splitPassages(pieces.join(''));
      expect(passages.join('')).toBe(pieces.join(''));
      expect(passages.filter((each) => /\p{Cs}/u.test(each) || [...each].length > PASSAGE_LENGTH)).toEqual(
        [],
      );
    }),
    { seed: 5, numRuns: 60 },
  );
});
