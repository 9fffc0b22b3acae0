import type { QueryOf, ResponseOf } from '@aiteam/contract/endpoint';
import type { Message } from '@aiteam/contract/messages';
import { savedApi } from '@aiteam/contract/saved';
import { and, desc, eq, lt } from 'drizzle-orm';
import { inReadableChannel } from '../channels/policy';
import { accessWorkspace } from '../members/policy';
import { lockMessage } from '../messages/policy';
import { messagesById } from '../messages/present';
import { messages } from '../messages/tables';
import type { Person } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { newId } from '../platform/ids';
import { toPage } from '../platform/lists';
import { markStale, rooms } from '../platform/realtime';
import { savedItems } from './tables';

/** A save of a message that its reader can no longer see stays stored, and out of sight. */
function selectSaves(ctx: Context, actor: Person, workspaceId: string, cursor?: string) {
  return ctx.db
    .select({ id: savedItems.id, messageId: savedItems.messageId, savedAt: savedItems.savedAt })
    .from(savedItems)
    .innerJoin(messages, eq(messages.id, savedItems.messageId))
    .where(
      and(
        eq(savedItems.userId, actor.id),
        inReadableChannel(actor, workspaceId, messages.channelId),
        when(cursor, (id) => lt(savedItems.id, id)),
      ),
    )
    .orderBy(desc(savedItems.id));
}

export async function listSaved(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { cursor, limit }: QueryOf<typeof savedApi.list>,
): Promise<ResponseOf<typeof savedApi.list>> {
  await accessWorkspace(ctx, actor, workspaceId);
  const page = toPage(
    await selectSaves(ctx, actor, workspaceId, cursor).limit(limit + 1),
    limit,
    ({ id }) => id,
  );
  const loaded = await messagesById(
    ctx,
    page.items.map(({ messageId }) => messageId),
  );
  const items = page.items.flatMap(({ messageId, savedAt }) => {
    const message = loaded.get(messageId);
    return message ? [{ message, savedAt }] : [];
  });
  return { ...page, items };
}

export async function listSavedIds(ctx: Context, actor: Person, workspaceId: string): Promise<string[]> {
  await accessWorkspace(ctx, actor, workspaceId);
  return (await selectSaves(ctx, actor, workspaceId)).map(({ messageId }) => messageId);
}

function announceSaves(ctx: Context, { workspaceId }: Message, savers: { userId: string }[]): void {
  const audience = savers.map(({ userId }) => rooms.user(userId));
  markStale(ctx, audience, savedApi.list, { id: workspaceId });
  markStale(ctx, audience, savedApi.ids, { id: workspaceId });
}

export function saveMessage(ctx: Context, actor: Person, messageId: string, saved: boolean): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { message } = await lockMessage(ctx, actor, messageId);
    const userId = actor.id;
    if (saved)
      await ctx.db
        .insert(savedItems)
        .values({ id: newId(), userId, messageId, savedAt: timestamp(ctx.clock) })
        .onConflictDoNothing();
    else
      await ctx.db
        .delete(savedItems)
        .where(and(eq(savedItems.messageId, messageId), eq(savedItems.userId, userId)));
    announceSaves(ctx, message, [{ userId }]);
  });
}

export async function dropSaves(ctx: Context, message: Message): Promise<void> {
  announceSaves(
    ctx,
    message,
    await ctx.db.delete(savedItems).where(eq(savedItems.messageId, message.id)).returning(),
  );
}

export async function refreshSaves(ctx: Context, { message }: { message: Message }): Promise<void> {
  announceSaves(
    ctx,
    message,
    await ctx.db.select().from(savedItems).where(eq(savedItems.messageId, message.id)),
  );
}
