import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { afterCommit, inBackground, type Context } from './context';
import { newId } from './ids';

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

export const filesDir = (ctx: Context): string => join(ctx.config.DATA_DIR, 'files');

/** A key ends in random digits, which spread the files over folders. */
export const relativeFilePath = (key: string): string => `${key.slice(-2)}/${key}`;

export const filePath = (ctx: Context, key: string): string => join(filesDir(ctx), relativeFilePath(key));

/** Streams content to disk under a generated name. Do it before the transaction that records the key. */
export async function storeFile(ctx: Context, content: Readable | Uint8Array): Promise<StoredFile> {
  const key = newId();
  const path = filePath(ctx, key);
  await mkdir(dirname(path), { recursive: true });
  const file = createWriteStream(path, { flush: true, mode: 0o600 });
  try {
    await pipeline(content instanceof Readable ? content : Readable.from([content]), file);
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
  return { key, sizeBytes: file.bytesWritten };
}

/** Deletes files once the rows that named them are gone for good. */
export function removeFiles(ctx: Context, keys: (string | null)[]): void {
  afterCommit(ctx, () => {
    const removals = keys.filter((key) => key !== null).map((key) => rm(filePath(ctx, key), { force: true }));
    inBackground(ctx, 'removing files', Promise.all(removals));
  });
}
