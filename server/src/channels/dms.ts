import { and, arrayContains, eq } from 'drizzle-orm';
import { accessWorkspace, findMembership } from '../members/policy';
import type { Membership } from '../members/tables';
import type { Actor } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { forbidden, found } from '../platform/errors';
import { newId } from '../platform/ids';
import { only, unique } from '../platform/lists';
import { addSeats } from './seats';
import { channels } from './tables';

/** Finds or makes the DM of the actor and one member, and returns its id. */
export function openDm(ctx: Context, actor: Actor, workspaceId: string, memberId: string): Promise<string> {
  return transact(ctx, async (ctx) => {
    const self = await accessWorkspace(ctx, actor, workspaceId);
    const other = found(await findMembership(ctx, memberId, workspaceId), 'Member');
    if (self.memberType === 'agent' && other.memberType === 'agent') {
      throw forbidden('Agents talk to each other only where a person can read it');
    }
    const dmMemberIds = unique([actor.id, memberId]).sort();
    const channel = only(
      await ctx.db
        .insert(channels)
        .values({ id: newId(), workspaceId, kind: 'dm', isPrivate: true, dmMemberIds, createdBy: actor.id })
        .onConflictDoUpdate({ target: [channels.workspaceId, channels.dmMemberIds], set: { kind: 'dm' } })
        .returning(),
    );
    await addSeats(ctx, channel, memberId === actor.id ? [self] : [self, other]);
    return channel.id;
  });
}

/** The other side of a DM can go on writing in it, so whoever comes back must be there again. */
export async function seatInEarlierDms(ctx: Context, member: Membership): Promise<void> {
  const theirs = await ctx.db
    .select()
    .from(channels)
    .where(
      and(
        eq(channels.workspaceId, member.workspaceId),
        arrayContains(channels.dmMemberIds, [member.memberId]),
      ),
    )
    .orderBy(channels.id);
  for (const dm of theirs) await addSeats(ctx, dm, [member]);
}
