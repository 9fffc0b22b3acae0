import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { stripVTControlCharacters } from 'node:util';
import type { TextState } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import { countCodePoints } from '@aiteam/contract/text';
import { fileTypeFromFile } from 'file-type';
import { decodeText } from '../platform/decode-text';
import { toTsvector } from '../search/tokens';
import { documentReaders } from './documents';
import { splitPassages } from './passages';

export interface FileToRead {
  path: string;
  fileName: string;
  /** For what was typed or written here, which is text whatever it looks like. */
  isText?: boolean;
}

export interface Extraction {
  mimeType: string;
  textState: TextState;
  /** Text that is short enough to edit in place. */
  isEditable: boolean;
  passages: { text: string; tokens: string }[];
}

/** Enough for the longest text that is kept, in the widest encoding or inside markup. */
const MOST_TEXT_BYTES = 16 * limits.extractedText;
const UNPRINTABLE = /[^\P{Cc}\t\n\r\f]|\p{Cs}/gu;
/** What the bytes of anything but text turn into, in any encoding. Logs hold escapes for their colours. */
const NOISE = /(?!\p{White_Space}|.\[\d)[\p{Cc}\p{Cs}\p{Co}\ufffd]/gu;

export const withoutText = (textState: TextState, mimeType = 'application/octet-stream'): Extraction => ({
  mimeType,
  textState,
  isEditable: false,
  passages: [],
});

function indexed(raw: string, isCut = false): Pick<Extraction, 'textState' | 'passages'> {
  const text = stripVTControlCharacters(raw.slice(0, limits.extractedText))
    .replace(/\r\n?|\f/g, '\n')
    .replace(UNPRINTABLE, '')
    .normalize('NFC');
  if (!text.trim()) return { textState: 'none', passages: [] };
  return {
    textState: isCut || raw.length > limits.extractedText ? 'partial' : 'whole',
    passages: splitPassages(text).map((passage) => ({ text: passage, tokens: toTsvector(passage) })),
  };
}

function isBinary(text: string): boolean {
  const sample = text.slice(0, 8000);
  return (sample.match(NOISE)?.length ?? 0) > Math.min(1 + sample.length / 25, sample.length / 4);
}

/** Many programs write every letter outside ASCII as an escape, which no search would find. */
const unescapeJson = (json: string): string =>
  json.replace(/\\\\|\\u(?!00[0-7])[\da-f]{4}/gi, (escape) =>
    escape.length > 2 ? String.fromCharCode(parseInt(escape.slice(2), 16)) : escape,
  );

async function wordsOf(source: string, ending: string): Promise<string> {
  if (/^\.x?html?$/.test(ending)) return (await import('./html')).htmlToText(source);
  return /^\.(nd)?jsonl?$/.test(ending) ? unescapeJson(source) : source;
}

/** The content decides what a file is. Its name only tells kinds of plain text apart. */
export async function readText({ path, fileName, isText }: FileToRead): Promise<Extraction> {
  const type = isText ? undefined : await fileTypeFromFile(path);
  const ending = extname(fileName).toLowerCase();
  const readDocument = type && documentReaders[type.ext];
  if (readDocument) {
    return readDocument(path).then(
      (text) => ({ mimeType: type.mime, isEditable: false, ...indexed(text) }),
      (error: Error) => withoutText(error.name === 'PasswordException' ? 'locked' : 'damaged', type.mime),
    );
  }

  const bytes = await buffer(createReadStream(path, { end: MOST_TEXT_BYTES - 1 }));
  const source = decodeText(bytes);
  if (!isText && isBinary(source)) {
    if (!documentReaders[ending.slice(1)]) return withoutText('none', type?.mime);
    // Office wraps a document that has a password in its older container.
    return withoutText(type?.ext === 'cfb' ? 'locked' : 'damaged', type?.mime);
  }
  return {
    mimeType: 'text/plain',
    isEditable: countCodePoints(source) <= limits.editableText && !source.includes('\0'),
    ...indexed(await wordsOf(source, ending), bytes.length === MOST_TEXT_BYTES),
  };
}
