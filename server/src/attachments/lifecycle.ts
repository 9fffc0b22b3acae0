import { attachmentApi } from '@aiteam/contract/attachments';
import { limits } from '@aiteam/contract/limits';
import type { Message } from '@aiteam/contract/messages';
import { and, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { audienceOf } from '../channels/announce';
import { channels, type ChannelRow } from '../channels/tables';
import type { Posted } from '../messages/hooks';
import { DAY, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/lists';
import { markStale } from '../platform/realtime';
import { removeFiles } from '../platform/storage';
import { attachments } from './tables';

const UNSENT_LIFE_MS = limits.unsentUploadDays * DAY;

const announceFiles = (ctx: Context, channel: ChannelRow): void =>
  markStale(ctx, audienceOf(channel), attachmentApi.inChannel, { id: channel.id });

async function dropAttachments(ctx: Context, where: SQL | undefined): Promise<void> {
  const rows = await ctx.db.delete(attachments).where(where).returning();
  removeFiles(
    ctx,
    rows.flatMap((row) => [row.fileKey, row.thumbKey, row.previewKey]),
  );
}

export function announceSharedFiles(ctx: Context, posted: Posted[]): void {
  for (const { message, channel } of posted) if (message.attachments.length > 0) announceFiles(ctx, channel);
}

export async function dropFilesOf(ctx: Context, message: Message): Promise<void> {
  if (message.attachments.length === 0) return;
  await dropAttachments(ctx, eq(attachments.messageId, message.id));
  announceFiles(ctx, only(await ctx.db.select().from(channels).where(eq(channels.id, message.channelId))));
}

export function dropAbandonedUploads(ctx: Context): Promise<void> {
  const isOld = lt(attachments.createdAt, timestamp(ctx.clock, -UNSENT_LIFE_MS));
  return dropAttachments(ctx, and(isNull(attachments.messageId), isOld));
}

export function dropWorkspaceFiles(ctx: Context, { workspaceId }: { workspaceId: string }): Promise<void> {
  const itsChannels = ctx.db
    .select({ id: channels.id })
    .from(channels)
    .where(eq(channels.workspaceId, workspaceId));
  return dropAttachments(ctx, inArray(attachments.channelId, itsChannels));
}
