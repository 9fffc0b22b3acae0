import type { AgentPermissions } from '@aiteam/contract/agents';
import type { ChannelGrant } from '@aiteam/contract/permissions';
import { and, eq } from 'drizzle-orm';
import { inReadableChannel, isSeatOf, selectAccess } from '../channels/policy';
import { addSeats, removeSeat } from '../channels/seats';
import { channels, seats, type ChannelRow, type Seat } from '../channels/tables';
import { postNotice } from '../messages/post';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { notFound } from '../platform/errors';
import { channelGranted } from './hooks';
import type { NamedAgent } from './policy';

const isNamed = eq(channels.kind, 'channel');

/** The agents' seats in the channels that the viewer can see. DMs are not grants, so they are left out. */
export function visibleSeats(
  ctx: Context,
  viewer: Person,
  workspaceId: string,
  agentIds: string[],
): Promise<Pick<Seat, 'memberId' | 'channelId' | 'canPost'>[]> {
  return ctx.db
    .select({ memberId: seats.memberId, channelId: seats.channelId, canPost: seats.canPost })
    .from(seats)
    .innerJoin(channels, eq(channels.id, seats.channelId))
    .where(
      and(
        isAnyOf(seats.memberId, agentIds),
        isNamed,
        inReadableChannel(viewer, workspaceId, seats.channelId),
      ),
    )
    .orderBy(seats.channelId);
}

async function setGrant(
  ctx: Context,
  actor: Person,
  agent: NamedAgent,
  channel: ChannelRow,
  grant: ChannelGrant,
): Promise<void> {
  const occupant = { memberId: agent.id, memberType: 'agent' } as const;
  if (grant === 'none') {
    await removeSeat(ctx, actor, channel, occupant);
  } else {
    await addSeats(ctx, channel, [occupant]);
    await ctx.db
      .update(seats)
      .set({ canPost: grant === 'post' })
      .where(isSeatOf(agent.id, channel.id));
    await channelGranted.run(ctx, { actor, agent, channelId: channel.id, access: grant });
  }
  const notices = { none: 'member_removed', read: 'agent_may_read', post: 'agent_may_post' } as const;
  await postNotice(ctx, actor, channel.id, notices[grant], { name: agent.name });
}

/** Sets the agent's access to the channels that the actor can see. Nobody grants, or takes away, any other. */
export async function applyGrants(
  ctx: Context,
  actor: Person,
  agent: NamedAgent,
  { canReadChannelIds, canPostChannelIds }: Partial<AgentPermissions>,
): Promise<void> {
  if (!canReadChannelIds && !canPostChannelIds) return;
  const visible = await selectAccess(
    ctx,
    actor,
    and(eq(channels.workspaceId, agent.workspaceId), isNamed),
    {},
  ).orderBy(channels.id);
  const visibleIds = new Set(visible.map(({ channel }) => channel.id));
  if (![...(canReadChannelIds ?? []), ...(canPostChannelIds ?? [])].every((id) => visibleIds.has(id)))
    throw notFound('Channel');

  const seated = await visibleSeats(ctx, actor, agent.workspaceId, [agent.id]);
  const held = new Map(
    seated.map(({ channelId, canPost }): [string, ChannelGrant] => [channelId, canPost ? 'post' : 'read']),
  );
  const readable = new Set(canReadChannelIds ?? held.keys());
  const postable = new Set(canPostChannelIds ?? [...readable].filter((id) => held.get(id) === 'post'));
  for (const { channel } of visible) {
    const grant = postable.has(channel.id) ? 'post' : readable.has(channel.id) ? 'read' : 'none';
    if (grant !== (held.get(channel.id) ?? 'none')) await setGrant(ctx, actor, agent, channel, grant);
  }
}
