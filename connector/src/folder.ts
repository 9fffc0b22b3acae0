import { randomUUID } from 'node:crypto';
import { constants, type Stats } from 'node:fs';
import {
  chmod,
  lstat,
  mkdir,
  open,
  readdir,
  realpath,
  rename,
  rm,
  writeFile,
  type FileHandle,
} from 'node:fs/promises';
import path from 'node:path';
import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import { ignoreMissing, Refusal } from './refusal';

const MOST_ENTRIES = 500;
const MOST_BYTES_PER_CHARACTER = 4;
/** On Windows these name a file's hidden stream or a device, in whatever folder. */
const WINDOWS_SPECIAL = /:|(^|\\)(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|\\|$)/i;

export function isWithin(folder: string, target: string): boolean {
  const way = path.relative(folder, target);
  return way.split(path.sep)[0] !== '..' && !path.isAbsolute(way);
}

/** Where a path really leads, through any links, even if its last parts do not exist yet. */
async function followLinks(target: string): Promise<string> {
  const real = await realpath(target).catch(ignoreMissing);
  if (real) return real;
  if (await lstat(target).catch(ignoreMissing)) throw new Refusal('That path is a link that leads nowhere');
  if (target === path.dirname(target)) throw new Refusal('The drive is not there');
  return path.join(await followLinks(path.dirname(target)), path.basename(target));
}

function checkPlainFile(stats: Stats): void {
  if (!stats.isFile()) throw new Refusal('That path is not a regular file');
  if (stats.nlink > 1) throw new Refusal('That file is a hard link, and may also be outside the folder');
}

/** An agent may write back what it read, so a guess at the encoding could damage the file. */
function asText(bytes: Buffer): string {
  const notText = new Refusal('That file is not UTF-8 text');
  if (bytes.includes(0)) throw notText;
  try {
    // As a stream, so that a character cut off at the end is no error.
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes, { stream: true });
  } catch {
    throw notText;
  }
}

/** The one folder that agents may use. */
export class Folder {
  /** `root` is a real path. Nothing in `secrets` can be reached, even when it lies inside. */
  constructor(
    readonly root: string,
    private readonly secrets: string,
  ) {}

  async list(wanted: string): Promise<{ entries: string[]; truncated: boolean }> {
    const found = await readdir(await this.resolve(wanted), { withFileTypes: true });
    const entries = found.map((entry) => (entry.isDirectory() ? `${entry.name}/` : entry.name)).sort();
    return { entries: entries.slice(0, MOST_ENTRIES), truncated: entries.length > MOST_ENTRIES };
  }

  async read(wanted: string): Promise<{ content: string; truncated: boolean }> {
    return this.withFile(await this.resolve(wanted), constants.O_RDONLY, async (file) => {
      const room = Buffer.alloc((limits.computerFileText + 1) * MOST_BYTES_PER_CHARACTER);
      const { bytesRead } = await file.read(room);
      const text = asText(room.subarray(0, bytesRead));
      const content = cutText(text, limits.computerFileText);
      return { content, truncated: content.length < text.length };
    });
  }

  async write(wanted: string, content: string): Promise<{ bytes: number }> {
    const target = await this.resolve(wanted);
    await mkdir(path.dirname(target), { recursive: true });
    const old = await this.withFile(target, constants.O_WRONLY, (file) => file.stat()).catch(ignoreMissing);
    // Written aside, so that a full disk leaves the old file whole. Renaming follows no link.
    const draft = path.join(path.dirname(target), `.aiteam-${randomUUID()}`);
    try {
      await writeFile(draft, content, { flag: 'wx', mode: old?.mode });
      if (old) await chmod(draft, old.mode);
      await rename(draft, target);
    } finally {
      await rm(draft, { force: true });
    }
    return { bytes: Buffer.byteLength(content) };
  }

  private async resolve(wanted: string): Promise<string> {
    const outside = new Refusal('That path is outside the linked folder');
    // Checked as written first, because merely looking at a network path would contact its host.
    const written = path.resolve(this.root, wanted);
    if (!isWithin(this.root, written)) throw outside;
    if (process.platform === 'win32' && WINDOWS_SPECIAL.test(path.relative(this.root, written)))
      throw outside;

    const real = await followLinks(written);
    if (!isWithin(this.root, real)) throw outside;
    if (isWithin(await followLinks(this.secrets), real))
      throw new Refusal("That path holds the connector's own credential");
    return real;
  }

  /** Checks the file that was really opened. It neither follows a link that has just appeared nor waits on a pipe. */
  private async withFile<T>(target: string, mode: number, use: (file: FileHandle) => Promise<T>): Promise<T> {
    const file = await open(target, mode | constants.O_NOFOLLOW | constants.O_NONBLOCK);
    try {
      checkPlainFile(await file.stat());
      return await use(file);
    } finally {
      await file.close();
    }
  }
}
