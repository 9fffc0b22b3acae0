import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { fromBufferPromise, getFileNameLowLevel, type Entry, type ZipFile as Archive } from 'yauzl';
import { ZipFile } from 'yazl';
import { decodeText } from '../../platform/decode-text';
import { AppError } from '../../platform/errors';
import { isClutter, pathRefusal, safePath, tooManyFiles } from './files';

/** Folders, clutter and files outside any skill are entries too, so this is well above the limit on files. */
const MOST_ENTRIES = 10_000;
/** With the folders above the skill's own. */
const LONGEST_PATH = 1024;
const UNICODE_PATH_FIELD = 0x7075;
const mode = { type: 0o170000, link: 0o120000, file: 0o100644, program: 0o100755, runnable: 0o111 };

export interface ZippedFile {
  path: string;
  /** As the archive states it. Reading fails if there is more. */
  sizeBytes: number;
  executable: boolean;
  read(): Promise<Buffer>;
}

export const isZip = (bytes: Buffer): boolean => /^PK[\x03\x05\x07]/.test(bytes.toString('latin1', 0, 3));

function unreadable(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  throw new AppError('bundle_unreadable', 'The archive is damaged or needs a password');
}

/** macOS writes UTF-8 without saying so, and Windows writes its own code page. */
function nameOf({ fileNameRaw, generalPurposeBitFlag, extraFields }: Entry): string {
  if (extraFields.some(({ id }) => id === UNICODE_PATH_FIELD))
    return getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
  return isUtf8(fileNameRaw) ? fileNameRaw.toString() : decodeText(fileNameRaw);
}

async function filesOf(archive: Archive): Promise<ZippedFile[]> {
  if (archive.entryCount > MOST_ENTRIES) throw tooManyFiles();
  const files: ZippedFile[] = [];
  for await (const entry of archive.eachEntry()) {
    const name = nameOf(entry).replaceAll('\\', '/');
    if (isClutter(name)) continue;
    const path = safePath(name, LONGEST_PATH);
    const permissions = entry.externalFileAttributes >>> 16;
    if ((permissions & mode.type) === mode.link) throw pathRefusal('bundle_link', path);
    if (!path || name.endsWith('/')) continue;
    files.push({
      path,
      sizeBytes: entry.uncompressedSize,
      executable: (permissions & mode.runnable) !== 0,
      read: () => archive.openReadStreamPromise(entry).then(buffer).catch(unreadable),
    });
  }
  return files;
}

/** The files of an archive, none of which is unpacked yet. */
export const listZip = (bytes: Buffer): Promise<ZippedFile[]> =>
  fromBufferPromise(bytes, { decodeStrings: false }).then(filesOf).catch(unreadable);

export function writeZip(files: { path: string; content: Buffer; executable: boolean }[]): Promise<Buffer> {
  const zip = new ZipFile();
  for (const { path, content, executable } of files)
    zip.addBuffer(content, path, { mode: executable ? mode.program : mode.file });
  zip.end();
  return buffer(zip.outputStream);
}
