import type { Message } from '@aiteam/contract/messages';
import { eq, gt, not, or } from 'drizzle-orm';
import { accessChannel, type ChannelAccess } from '../channels/policy';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { found, notFound } from '../platform/errors';
import { lockChannels } from './locks';
import { messagesById } from './present';
import { messages } from './tables';

export type MessageAccess = ChannelAccess & { message: Message };

/** A deleted message stays in view as a placeholder while it has replies. */
export const isShown = or(not(messages.deleted), gt(messages.replyCount, 0));

async function channelIdOf(ctx: Context, messageId: string): Promise<string> {
  const [row] = await ctx.db
    .select({ channelId: messages.channelId })
    .from(messages)
    .where(eq(messages.id, messageId));
  return found(row, 'Message').channelId;
}

/** A message that the actor may read, or the placeholder of a deleted thread root. */
export async function accessMessage(ctx: Context, actor: Actor, id: string): Promise<MessageAccess> {
  const message = found((await messagesById(ctx, [id])).get(id), 'Message');
  if (message.deleted && message.replyCount === 0) throw notFound('Message');
  return { ...(await accessChannel(ctx, actor, message.channelId, 'Message')), message };
}

/** A message that the actor may read, which nobody else can change or delete until the transaction ends. */
export async function lockMessage(ctx: Context, actor: Actor, id: string): Promise<MessageAccess> {
  await lockChannels(ctx, [await channelIdOf(ctx, id)]);
  const access = await accessMessage(ctx, actor, id);
  if (access.message.deleted) throw notFound('Message');
  return access;
}
