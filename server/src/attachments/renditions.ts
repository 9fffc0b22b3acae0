import { once } from 'node:events';
import { limits } from '@aiteam/contract/limits';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { startWorker } from '../platform/paths';

export interface Renditions {
  width: number;
  height: number;
  thumb: Buffer;
  preview: Buffer;
}

const THUMB_PIXELS = 640;
const PREVIEW_PIXELS = 2048;
const HEIC_TIMEOUT_MS = 60_000;

const READ_BY_SHARP = /^image\/(jpeg|png|apng|gif|webp|avif|tiff)$/;
const HEIC = /^image\/hei[cf]/;

/** A decoded photo can take hundreds of megabytes. */
const twoAtOnce = pLimit(2);

/** sharp cannot read HEIC, and the decoder that can would block this thread for seconds. */
async function openHeic(path: string): Promise<Sharp> {
  const worker = startWorker(new URL('./heic.worker.ts', import.meta.url), { workerData: path });
  try {
    const [{ data, width, height }] = (await once(worker, 'message', {
      signal: AbortSignal.timeout(HEIC_TIMEOUT_MS),
    })) as [{ data: Uint8ClampedArray; width: number; height: number }];
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

/** sharp writes no metadata unless asked, which is what drops a photo's location. */
const toWebp = (image: Sharp, pixels: number): Promise<Buffer> =>
  image.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true }).webp({ effort: 2 }).toBuffer();

export const canRender = (mimeType: string): boolean => READ_BY_SHARP.test(mimeType) || HEIC.test(mimeType);

/** Upright copies that every client can show. Fails for a broken image, or one past the pixel limit. */
export function render(path: string, mimeType: string): Promise<Renditions> {
  return twoAtOnce(async () => {
    const image = HEIC.test(mimeType)
      ? await openHeic(path)
      : sharp(path, { limitInputPixels: limits.imagePixels, failOn: 'error' });
    const { autoOrient: size } = await image.metadata();
    const preview = await toWebp(image.rotate(), PREVIEW_PIXELS);
    return { ...size, preview, thumb: await toWebp(sharp(preview), THUMB_PIXELS) };
  });
}
