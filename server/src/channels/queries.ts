import type { Channel } from '@aiteam/contract/channels';
import { eq, sql, type SQL } from 'drizzle-orm';
import { accessWorkspace } from '../members/policy';
import type { Actor } from '../platform/actor';
import { keepingPlans, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { profiles } from '../users/tables';
import { channelAbilities, selectAccess } from './policy';
import { channels, seats } from './tables';
import { unreadCount } from './unread';

async function selectChannels(ctx: Context, actor: Actor, where: SQL): Promise<Channel[]> {
  // In a DM with oneself there is no other member, and the order leaves one's own name.
  const name = sql<string>`case when ${channels.kind} = 'dm' then (
    select ${profiles.displayName} from ${profiles} where ${profiles.id} = any(${channels.dmMemberIds})
    order by ${profiles.id} = ${actor.id} limit 1
  ) else ${channels.name} end`;
  const rows = await selectAccess(ctx, actor, where, { name, unreadCount }).orderBy(channels.id);

  return rows.map(({ extra, ...access }) => {
    const { channel, seat } = access;
    return {
      ...channel,
      ...extra,
      memberIds: channel.dmMemberIds,
      joined: !!seat,
      muted: seat?.muted ?? false,
      lastReadSeq: seat?.lastReadSeq ?? channel.lastSeq,
      lastReadAt: seat?.lastReadAt ?? null,
      can: channelAbilities(actor, access),
    };
  });
}

export async function listChannels(ctx: Context, actor: Actor, workspaceId: string): Promise<Channel[]> {
  await accessWorkspace(ctx, actor, workspaceId);
  return selectChannels(keepingPlans(ctx), actor, eq(channels.workspaceId, workspaceId));
}

export async function getChannel(ctx: Context, actor: Actor, id: string): Promise<Channel> {
  const [row] = await selectChannels(ctx, actor, eq(channels.id, id));
  const channel = found(row, 'Channel');
  if (channel.memberIds) return channel;
  const seated = await ctx.db.select({ id: seats.memberId }).from(seats).where(eq(seats.channelId, id));
  return { ...channel, memberIds: seated.map((member) => member.id) };
}
