import { sql } from 'drizzle-orm';
import { markRepliesRead } from '../activity/inbox';
import { isSeatOf } from '../channels/policy';
import { publishUnread } from '../channels/unread';
import { accessMessage } from '../messages/policy';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { threadReads } from './tables';

/** Like a channel's, the position only moves forward. */
export function markThreadRead(ctx: Context, actor: Person, rootId: string, seq: number): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { channel } = await accessMessage(ctx, actor, rootId);
    const lastReadSeq = Math.min(seq, channel.lastSeq);
    await ctx.db
      .insert(threadReads)
      .values({ rootId, memberId: actor.id, lastReadSeq })
      .onConflictDoUpdate({
        target: [threadReads.rootId, threadReads.memberId],
        set: { lastReadSeq: sql`greatest(${threadReads.lastReadSeq}, ${lastReadSeq})` },
      });
    await publishUnread(ctx, isSeatOf(actor.id, channel.id));
    await markRepliesRead(ctx, actor, rootId, lastReadSeq);
  });
}
