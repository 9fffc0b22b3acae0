import type { Readable } from 'node:stream';
import type { Attachment } from '@aiteam/contract/attachments';
import { fileTypeFromFile } from 'file-type';
import { checkMayPostIn } from '../channels/policy';
import type { Actor } from '../platform/actor';
import { timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { filePath, removeFiles, storeFile } from '../platform/storage';
import { eraseLocation } from './location/erase';
import { presentAttachment } from './present';
import { canRender, render } from './renditions';
import { attachments, type AttachmentRow } from './tables';

/** The type comes from the content, whatever the name or the client says. */
async function inspect(ctx: Context, row: AttachmentRow): Promise<void> {
  const path = filePath(ctx, row.fileKey);
  row.mimeType = (await fileTypeFromFile(path))?.mime ?? row.mimeType;
  await eraseLocation(path, row.mimeType);
  if (row.mimeType.startsWith('video/')) row.kind = 'video';
  if (!canRender(row.mimeType)) return;

  const image = await render(path, row.mimeType).catch((err: unknown) =>
    ctx.log.info({ err }, 'An image that could not be read is kept as a plain file'),
  );
  if (!image) return;
  row.kind = 'image';
  row.width = image.width;
  row.height = image.height;
  row.thumbKey = (await storeFile(ctx, image.thumb)).key;
  row.previewKey = (await storeFile(ctx, image.preview)).key;
}

/** Stores a file for a message that the actor has yet to send. Call it outside a transaction. */
export async function storeAttachment(
  ctx: Context,
  actor: Actor,
  channelId: string,
  { fileName, content }: { fileName: string; content: Readable | Uint8Array },
): Promise<Attachment> {
  await checkMayPostIn(ctx, actor, channelId);
  const { key, sizeBytes } = await storeFile(ctx, content);
  const row: AttachmentRow = {
    id: newId(),
    channelId,
    messageId: null,
    uploaderId: actor.id,
    fileName,
    mimeType: 'application/octet-stream',
    kind: 'file',
    sizeBytes,
    width: null,
    height: null,
    fileKey: key,
    thumbKey: null,
    previewKey: null,
    createdAt: timestamp(ctx.clock),
  };
  try {
    await inspect(ctx, row);
    await ctx.db.insert(attachments).values(row);
  } catch (error) {
    removeFiles(ctx, [row.fileKey, row.thumbKey, row.previewKey]);
    throw error;
  }
  return presentAttachment(ctx, row);
}
