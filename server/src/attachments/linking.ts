import { and, eq, isNull } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { notFound } from '../platform/errors';
import { attachments } from './tables';

/** The names of the actor's uploads to a channel, refusing any that is not theirs or is already sent. */
export async function unsentFileNames(
  ctx: Context,
  actor: Actor,
  channelId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await ctx.db
    .select({ fileName: attachments.fileName })
    .from(attachments)
    .where(
      and(
        isAnyOf(attachments.id, ids),
        eq(attachments.channelId, channelId),
        eq(attachments.uploaderId, actor.id),
        isNull(attachments.messageId),
      ),
    )
    .for('update');
  if (rows.length < ids.length) throw notFound('Attachment');
  return rows.map(({ fileName }) => fileName);
}

export async function linkAttachments(ctx: Context, messageId: string, ids: string[]): Promise<void> {
  if (ids.length > 0) await ctx.db.update(attachments).set({ messageId }).where(isAnyOf(attachments.id, ids));
}
