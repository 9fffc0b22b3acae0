import type { Readable } from 'node:stream';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { canRender, render } from '../attachments/renditions';
import { transact, type Context } from '../platform/context';
import { AppError } from '../platform/errors';
import { filePath, removeFiles, storeFile } from '../platform/storage';

const PIXELS = 256;

/** Keeps only a small, upright square, without the original's metadata. */
async function storePicture(ctx: Context, content: Readable): Promise<string> {
  const original = await storeFile(ctx, content);
  try {
    const path = filePath(ctx, original.key);
    const mimeType = (await fileTypeFromFile(path))?.mime ?? '';
    const image = canRender(mimeType) && (await render(path, mimeType).catch(() => null));
    if (!image) throw new AppError('not_a_picture', 'Send a whole JPEG, PNG, WebP, GIF or HEIC image');
    const square = await sharp(image.preview).resize(PIXELS, PIXELS).webp().toBuffer();
    return (await storeFile(ctx, square)).key;
  } finally {
    removeFiles(ctx, [original.key]);
  }
}

/**
 * Sets a photo or an icon, or with null removes it. `swap` runs in a transaction: it records the new key, and
 * returns the one that it replaced, whose file then goes. Check access first, and call this outside a transaction.
 */
export async function replacePicture(
  ctx: Context,
  content: Readable | null,
  swap: (ctx: Context, key: string | null) => Promise<string | null>,
): Promise<void> {
  const key = content && (await storePicture(ctx, content));
  try {
    await transact(ctx, async (ctx) => removeFiles(ctx, [await swap(ctx, key)]));
  } catch (error) {
    removeFiles(ctx, [key]);
    throw error;
  }
}
