import type { Channel } from '@aiteam/contract/channels';
import type { Role } from '@aiteam/contract/members';
import { and, eq, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isCurrentMember } from '../members/policy';
import { memberships } from '../members/tables';
import { audienceRefusal, type Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { AppError, forbidden, found, notFound } from '../platform/errors';
import { channels, seats, type ChannelRow, type Seat } from './tables';

export const isSeatOf = (memberId: string | SQLWrapper, channelId: string | SQLWrapper = channels.id): SQL =>
  sql`${and(eq(seats.channelId, channelId), eq(seats.memberId, memberId))}`;

/**
 * The rows of `channels` that are open to a member: for a person, open channels and their own private
 * ones; for an agent, those where it has a seat. It leaves checking the workspace to the query.
 */
export function isOpenTo(memberId: string | SQLWrapper, memberType: Actor['type'] | SQLWrapper): SQL {
  return sql`((${memberType} = 'person' and not ${channels.isPrivate}) or exists (select from ${seats} where ${isSeatOf(memberId)}))`;
}

/** An actor, or one whose details a kept query is given later. */
type Reader = Actor | { type: Actor['type']; id: SQLWrapper; privateHomeId: SQLWrapper };

/** The rows of `channels` that an actor may read now. A run reads no private channel but its home. */
function isReadableBy(actor: Reader): SQL | undefined {
  const inAudience =
    actor.type === 'agent'
      ? or(not(channels.isPrivate), actor.privateHomeId ? eq(channels.id, actor.privateHomeId) : undefined)
      : undefined;
  return and(isOpenTo(actor.id, actor.type), inAudience);
}

/** Limits a query to rows whose channel the actor may read. Check their membership of the workspace first. */
export const inReadableChannel = (actor: Actor, workspaceId: string, channelId: SQLWrapper): SQL =>
  sql`${channelId} in (select ${channels.id} from ${channels} where ${and(eq(channels.workspaceId, workspaceId), isReadableBy(actor))})`;

export interface ChannelAccess {
  channel: ChannelRow;
  role: Role;
  seat: Seat | null;
}

/** The channels that the actor may read, with their standing in each, and any further columns. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers it
export function selectAccess<Extra extends Record<string, SQL>>(
  ctx: Pick<Context, 'db'>,
  actor: Reader,
  where: SQL | undefined,
  extra: Extra,
) {
  return ctx.db
    .select({ channel: channels, role: memberships.role, seat: seats, extra })
    .from(channels)
    .innerJoin(memberships, isCurrentMember(actor.id, channels.workspaceId))
    .leftJoin(seats, isSeatOf(actor.id))
    .where(and(where, isReadableBy(actor)));
}

const accessOf = (type: Actor['type']) =>
  prepared((db) => {
    const reader = { type, id: sql.placeholder('id'), privateHomeId: sql.placeholder('privateHomeId') };
    const isWanted = eq(channels.id, sql.placeholder('channelId'));
    return selectAccess({ db }, reader, isWanted, {}).prepare(`access_of_${type}`);
  });
const keptAccess = { person: accessOf('person'), agent: accessOf('agent') };

export async function findChannelAccess(
  ctx: Context,
  actor: Actor,
  channelId: string,
): Promise<ChannelAccess | undefined> {
  return (await keptAccess[actor.type](ctx.db).execute({ ...actor, channelId }))[0];
}

export async function accessChannel(
  ctx: Context,
  actor: Actor,
  id: string,
  what = 'Channel',
): Promise<ChannelAccess> {
  return found(await findChannelAccess(ctx, actor, id), what);
}

export const archivedRefusal = (): AppError => new AppError('channel_archived', 'This channel is archived');

/** Why a member of the workspace may not add content to a channel, if they may not. */
export function postRefusal(
  actor: Actor,
  channel: ChannelRow,
  seat: Pick<Seat, 'canPost'> | null,
): AppError | undefined {
  if (!seat && channel.isPrivate) return notFound('Channel');
  if (channel.archived) return archivedRefusal();
  if (actor.type === 'agent' && !seat?.canPost) {
    return new AppError('cannot_post', 'This agent has no permission to post in that channel', {
      channelId: channel.id,
    });
  }
  return audienceRefusal(actor, channel.id);
}

export function checkMayPost(actor: Actor, { channel, seat }: Omit<ChannelAccess, 'role'>): void {
  const refusal = postRefusal(actor, channel, seat);
  if (refusal) throw refusal;
}

/** Like posting, it does not need the right to read: an open run may write to a DM that it cannot look into. */
export async function checkMayPostIn(ctx: Context, actor: Actor, id: string): Promise<void> {
  const [row] = await ctx.db
    .select({ channel: channels, seat: seats })
    .from(channels)
    .innerJoin(memberships, isCurrentMember(actor.id, channels.workspaceId))
    .leftJoin(seats, isSeatOf(actor.id))
    .where(and(eq(channels.id, id), isOpenTo(actor.id, actor.type)));
  checkMayPost(actor, found(row, 'Channel'));
}

export function channelAbilities(actor: Actor, { channel, role, seat }: ChannelAccess): Channel['can'] {
  const isNamed = channel.kind === 'channel';
  const isLive = isNamed && !channel.archived;
  const isOptional = isNamed && !channel.isDefault;
  const manages = role === 'admin' || channel.createdBy === actor.id;
  return {
    post: !postRefusal(actor, channel, seat),
    join: isLive && !seat,
    leave: isOptional && !!seat,
    addMembers: isLive && isOptional && !!seat,
    removeMembers: isLive && isOptional && manages,
    rename: isLive && manages,
    archive: isOptional && manages,
  };
}

export function checkAbility(actor: Actor, access: ChannelAccess, ability: keyof Channel['can']): void {
  if (channelAbilities(actor, access)[ability]) return;
  const { archived, kind, isDefault } = access.channel;
  if (archived && ability !== 'archive') throw archivedRefusal();
  if (kind === 'dm' || (isDefault && ability !== 'rename')) {
    throw new AppError('channel_fixed', 'A DM or the default channel cannot be changed in that way');
  }
  throw forbidden('You may not do that in this channel. Ask its creator or an admin');
}
