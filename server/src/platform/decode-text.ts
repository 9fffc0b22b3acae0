import { isAscii, isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import iconv from 'iconv-lite';

/** The text of a file in whatever encoding it was saved, without a byte order mark. Line ends are kept. */
export function decodeText(bytes: Uint8Array): string {
  // chardet takes English UTF-8 with fewer than four other characters for Windows-1252.
  const encoding = isUtf8(bytes) && !isAscii(bytes) ? 'UTF-8' : detect(bytes);
  return iconv.decode(bytes, encoding ?? 'UTF-8');
}
