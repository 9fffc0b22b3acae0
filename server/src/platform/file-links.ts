import { createHmac, timingSafeEqual } from 'node:crypto';
import { fileApi } from '@aiteam/contract/files';
import { pathTo } from '@aiteam/contract/endpoint';
import { create as contentDisposition } from 'content-disposition';
import { HOUR } from './clock';
import type { Context } from './context';
import { notFound } from './errors';
import { route, type Module } from './module';
import { filesDir, relativeFilePath } from './storage';

export interface LinkedFile {
  key: string;
  fileName: string;
  mimeType: string;
}

/** Types that a browser shows without running anything. All else, HTML and SVG included, is a download. */
const SHOWN_INLINE = /^(image\/(jpeg|png|gif|webp|avif)|video\/[\w.-]+|audio\/[\w.-]+)$/;

const sign = (ctx: Context, { key, fileName, mimeType }: LinkedFile, expires: number): string =>
  createHmac('sha256', ctx.secret)
    .update(JSON.stringify([key, fileName, mimeType, expires]))
    .digest('base64url');

/**
 * A link that needs no token, for someone who has been checked for access. It lasts one to two periods,
 * and stays the same within a period so that clients can cache the file.
 */
export function fileLink(ctx: Context, file: LinkedFile, periodMs = HOUR): string {
  const expires = (Math.floor(ctx.clock.now() / periodMs) + 2) * periodMs;
  const query = new URLSearchParams({
    name: file.fileName,
    type: file.mimeType,
    expires: String(expires),
    signature: sign(ctx, file, expires),
  });
  return `${pathTo(fileApi.download, { id: file.key })}?${query.toString()}`;
}

export const fileLinksModule: Module = {
  routes: [
    route(fileApi.download, ({ ctx, params, query, reply }) => {
      const file = { key: params.id, fileName: query.name, mimeType: query.type };
      const isGenuine = timingSafeEqual(
        Buffer.from(query.signature),
        Buffer.from(sign(ctx, file, query.expires)),
      );
      if (!isGenuine || query.expires < ctx.clock.now()) throw notFound('File');

      const inline = SHOWN_INLINE.test(file.mimeType);
      return reply
        .type(inline ? file.mimeType : 'application/octet-stream')
        .header(
          'content-disposition',
          contentDisposition(file.fileName, { type: inline && !query.download ? 'inline' : 'attachment' }),
        )
        .header('content-security-policy', "default-src 'none'; sandbox")
        .header('cache-control', 'private, max-age=3600')
        .sendFile(relativeFilePath(file.key), filesDir(ctx), { contentType: false, cacheControl: false });
    }),
  ],
};
