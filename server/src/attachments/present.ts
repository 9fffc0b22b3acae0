import type { Attachment } from '@aiteam/contract/attachments';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { fileLink } from '../platform/file-links';
import { byId } from '../platform/lists';
import { attachments, type AttachmentRow } from './tables';

export function presentAttachment(
  ctx: Context,
  { fileKey, thumbKey, previewKey, ...row }: AttachmentRow,
): Attachment {
  const imageLink = (key: string | null): string | null =>
    key && fileLink(ctx, { key, fileName: 'preview.webp', mimeType: 'image/webp' });
  return {
    ...row,
    url: fileLink(ctx, { key: fileKey, fileName: row.fileName, mimeType: row.mimeType }),
    thumbUrl: imageLink(thumbKey),
    previewUrl: imageLink(previewKey),
  };
}

export async function attachmentsById(ctx: Context, ids: string[]): Promise<Map<string, Attachment>> {
  const rows =
    ids.length > 0 ? await ctx.db.select().from(attachments).where(isAnyOf(attachments.id, ids)) : [];
  return byId(rows.map((row) => presentAttachment(ctx, row)));
}
