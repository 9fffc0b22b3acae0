import { createHash } from 'node:crypto';
import { limits } from '@aiteam/contract/limits';
import { SKILL_FILE } from '@aiteam/contract/skills';
import { countCodePoints, cutText } from '@aiteam/contract/text';
import { decodeText } from '../../platform/decode-text';
import { AppError } from '../../platform/errors';

/** A file beside a SKILL.md, as a version lists it. */
export interface FileEntry {
  path: string;
  hash: string;
  sizeBytes: number;
  executable: boolean;
}

export interface SkillFile extends FileEntry {
  content: Buffer;
}

export function skillFile(path: string, content: Buffer, executable = false): SkillFile {
  const hash = createHash('sha256').update(content).digest('base64url');
  return { path, hash, sizeBytes: content.length, executable, content };
}

export const entriesOf = (files: FileEntry[]): FileEntry[] =>
  files
    .map(({ path, hash, sizeBytes, executable }) => ({ path, hash, sizeBytes, executable }))
    .sort((a, b) => (a.path < b.path ? -1 : 1));

export const isSkillFile = (path: string): boolean => path.toLowerCase() === SKILL_FILE.toLowerCase();

/** What file managers and git leave in a folder. */
export const isClutter = (path: string): boolean =>
  /(^|\/)(__MACOSX|\.git|\.DS_Store|\._[^/]*|Icon\r|Thumbs\.db|desktop\.ini)(\/|$)/i.test(path);

export function pathRefusal(
  code: 'bundle_unsafe_path' | 'bundle_link' | 'bundle_duplicate_path',
  written: string,
): AppError {
  const path = cutText(written, limits.fileName);
  const reasons = {
    bundle_unsafe_path: "is not a safe path inside the skill's folder",
    bundle_link: 'is a link',
    bundle_duplicate_path: 'is there twice',
  };
  return new AppError(code, `${path} ${reasons[code]}`, { path });
}

/** A path in its one spelling. It stays inside its folder on every system. */
export function safePath(written: string, longest: number = limits.fileName): string {
  const parts = written
    .normalize('NFC')
    .split(/[/\\]/)
    .filter((part) => part !== '' && part !== '.');
  const path = parts.join('/');
  const escapes =
    /^[/\\]/.test(written) || /^[a-z]:/i.test(path) || parts.some((part) => /^\.[. ]+$/.test(part));
  if (escapes || /[\p{Cc}\p{Bidi_Control}]/u.test(path) || countCodePoints(path) > longest)
    throw pathRefusal('bundle_unsafe_path', written);
  return path;
}

export function tooManyFiles(): AppError {
  const limit = limits.skillBundleFiles;
  return new AppError('bundle_too_many_files', `A skill bundle can hold at most ${limit} files`, { limit });
}

export function tooLarge(): AppError {
  const limit = limits.skillBundleBytes;
  const megabytes = limit / 2 ** 20;
  return new AppError('bundle_too_large', `A skill bundle can be at most ${megabytes} MB unpacked`, {
    limit,
    megabytes,
  });
}

/** Names that differ only in case are one file on most computers. */
export function checkFiles(files: { path: string; sizeBytes: number }[]): void {
  if (files.length > limits.skillBundleFiles) throw tooManyFiles();
  if (files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > limits.skillBundleBytes) throw tooLarge();
  const seen = new Set<string>();
  for (const { path } of files) {
    if (seen.has(path.toLowerCase())) throw pathRefusal('bundle_duplicate_path', path);
    seen.add(path.toLowerCase());
  }
}

/** A bundled file's text, or null for a picture, a font or the like. Of texts, only UTF-16 has zero bytes. */
export function textOfFile(content: Buffer): string | null {
  const isUtf16 = ['fffe', 'feff'].includes(content.toString('hex', 0, 2));
  return content.includes(0) && !isUtf16 ? null : decodeText(content);
}
