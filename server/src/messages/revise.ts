import type { Message } from '@aiteam/contract/messages';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { channels } from '../channels/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/lists';
import { publish, rooms } from '../platform/realtime';
import { presentMessages, selectMessages } from './present';
import { messages } from './tables';

type Changes = PgUpdateSetSource<typeof messages>;
type Target = Pick<Message, 'id' | 'channelId'>;

/** Changes a message under its channel's next revision. The caller must publish that revision. */
export async function writeRevision(
  ctx: Context,
  { id, channelId }: Target,
  changes: Changes,
): Promise<Message> {
  const { revision } = only(
    await ctx.db
      .update(channels)
      .set({ revision: sql`${channels.revision} + 1` })
      .where(eq(channels.id, channelId))
      .returning({ revision: channels.revision }),
  );
  await ctx.db
    .update(messages)
    .set({ ...changes, revision })
    .where(eq(messages.id, id));
  return only(await presentMessages(ctx, await selectMessages(ctx, eq(messages.id, id))));
}

/** The one way to change a stored message, so that no change escapes a client's catch-up. */
export async function reviseMessage(ctx: Context, target: Target, changes: Changes): Promise<Message> {
  const message = await writeRevision(ctx, target, changes);
  publish(ctx, rooms.channel(message.channelId), 'message.updated', [message]);
  return message;
}

/** Brings a thread's root up to date after a reply was added (1) or deleted (-1). */
export async function reviseThread(ctx: Context, root: Target, change: 1 | -1): Promise<void> {
  const [latest] = await ctx.db
    .select({ id: messages.id, createdAt: messages.createdAt })
    .from(messages)
    .where(and(eq(messages.parentId, root.id), not(messages.deleted)))
    .orderBy(desc(messages.seq))
    .limit(1);
  await reviseMessage(ctx, root, {
    replyCount: sql`${messages.replyCount} + ${change}`,
    lastReplyId: latest?.id ?? null,
    lastReplyAt: latest?.createdAt ?? null,
  });
}

/** Sends out again the messages that quote one whose text has changed or gone. */
export async function reviseQuotesOf(ctx: Context, { id, channelId }: Target): Promise<void> {
  const quoting = await ctx.db.select({ id: messages.id }).from(messages).where(eq(messages.quotedId, id));
  for (const message of quoting) await reviseMessage(ctx, { id: message.id, channelId }, {});
}
