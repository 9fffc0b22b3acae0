import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DAY, HOUR } from './clock';
import { afterCommit, inBackground, type Context } from './context';
import { newId } from './ids';
import type { Module } from './module';
import { repeat } from './schedule';
import { syncFolder } from './sync-folder';

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

type Configured = Pick<Context, 'config'>;

export const filesDir = (ctx: Configured): string => join(ctx.config.DATA_DIR, 'files');

/** A key ends in random digits, which spread the files over folders. */
export const relativeFilePath = (key: string): string => `${key.slice(-2)}/${key}`;

export const filePath = (ctx: Configured, key: string): string => join(filesDir(ctx), relativeFilePath(key));

/** Where files are written until they are whole, so that what a crash leaves can be told from the rest. */
const draftsDir = (ctx: Configured): string => join(ctx.config.DATA_DIR, 'incoming');

export async function writeStoredFile(ctx: Configured, key: string, content: Readable): Promise<StoredFile> {
  const [draft, path] = [join(draftsDir(ctx), key), filePath(ctx, key)];
  await Promise.all([draft, path].map((file) => mkdir(dirname(file), { recursive: true })));
  const file = createWriteStream(draft, { flush: true, mode: 0o600 });
  try {
    await pipeline(content, file);
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  syncFolder(dirname(path));
  return { key, sizeBytes: file.bytesWritten };
}

/** Streams content to disk under a generated name. Do it before the transaction that records the key. */
export const storeFile = (ctx: Context, content: Readable | Uint8Array): Promise<StoredFile> =>
  writeStoredFile(ctx, newId(), content instanceof Readable ? content : Readable.from([content]));

async function removeAbandonedDrafts(ctx: Context): Promise<void> {
  await mkdir(draftsDir(ctx), { recursive: true });
  for (const name of await readdir(draftsDir(ctx))) {
    const path = join(draftsDir(ctx), name);
    const draft = await stat(path).catch(() => undefined);
    if (draft && draft.mtimeMs < ctx.clock.now() - DAY) await rm(path, { force: true });
  }
}

export const storageModule: Module = {
  start: (ctx) => repeat(ctx, 'removing half-written files', HOUR, () => removeAbandonedDrafts(ctx)),
};

/** Deletes files once the rows that named them are gone for good. */
export function removeFiles(ctx: Context, keys: (string | null)[]): void {
  afterCommit(ctx, () => {
    const removals = keys.filter((key) => key !== null).map((key) => rm(filePath(ctx, key), { force: true }));
    inBackground(ctx, 'removing files', Promise.all(removals));
  });
}
