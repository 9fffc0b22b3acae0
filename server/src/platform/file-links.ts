import { createHmac, timingSafeEqual } from 'node:crypto';
import { fileApi, type SignedQuery } from '@aiteam/contract/files';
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

const sign = (ctx: Context, subject: string[], expires: number): string =>
  createHmac('sha256', ctx.secret)
    .update(JSON.stringify([...subject, expires]))
    .digest('base64url');

/** The signature of a link. It lasts one to two periods, and stays the same within one so that clients can cache. */
export function signQuery(
  ctx: Context,
  subject: string[],
  periodMs = HOUR,
): Record<keyof SignedQuery, string> {
  const expires = (Math.floor(ctx.clock.now() / periodMs) + 2) * periodMs;
  return { expires: String(expires), signature: sign(ctx, subject, expires) };
}

export function checkSignature(ctx: Context, subject: string[], { expires, signature }: SignedQuery): void {
  const isGenuine = timingSafeEqual(Buffer.from(signature), Buffer.from(sign(ctx, subject, expires)));
  if (!isGenuine || expires < ctx.clock.now()) throw notFound('File');
}

const subjectOf = ({ key, fileName, mimeType }: LinkedFile): string[] => [key, fileName, mimeType];

/** A link that needs no token, for someone who has been checked for access. */
export function fileLink(ctx: Context, file: LinkedFile, periodMs = HOUR): string {
  const signed = signQuery(ctx, subjectOf(file), periodMs);
  const query = new URLSearchParams({ name: file.fileName, type: file.mimeType, ...signed });
  return `${pathTo(fileApi.download, { id: file.key })}?${query.toString()}`;
}

export const fileLinksModule: Module = {
  routes: [
    route(fileApi.download, ({ ctx, params, query, reply }) => {
      const file = { key: params.id, fileName: query.name, mimeType: query.type };
      checkSignature(ctx, subjectOf(file), query);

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
