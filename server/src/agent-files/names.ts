import { extname } from 'node:path';
import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import { toTsvector } from '../search/tokens';
import type { FileRow } from './tables';

export const MEMORY = { kind: 'memory', fileName: 'MEMORY.md' } as const;

/** Names that differ only in case are one name, as on most disks. */
export const nameKeyOf = (fileName: string): string => fileName.normalize('NFC').toLowerCase();

export const nameColumns = (fileName: string): Pick<FileRow, 'fileName' | 'nameKey' | 'nameTokens'> => ({
  fileName: fileName.normalize('NFC'),
  nameKey: nameKeyOf(fileName),
  nameTokens: toTsvector(fileName),
});

/** What follows the dot in "Prices v1.2 final" is no ending. */
export const endingOf = (fileName: string): string =>
  /^\.[a-z][a-z\d]{0,9}$/i.exec(extname(fileName))?.[0] ?? '';

export function withEnding(fileName: string, ending: string): string {
  const old = endingOf(fileName);
  if (!ending || old.toLowerCase() === ending.toLowerCase()) return fileName;
  return cutText(fileName.slice(0, fileName.length - old.length), limits.fileName - ending.length) + ending;
}
