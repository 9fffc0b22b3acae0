import type { Channel } from '@aiteam/contract/channels';
import { and, eq } from 'drizzle-orm';
import { findMembership, isOnRoster } from '../members/policy';
import { memberships } from '../members/tables';
import { postNotice } from '../messages/post';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { found, invalidField } from '../platform/errors';
import { displayNameOf } from '../users/profiles';
import { accessChannel, checkAbility } from './policy';
import { getChannel } from './queries';
import { addSeats, removeSeat } from './seats';

/** Adding more people at once than this leaves no notices, which would bury the conversation. */
const MOST_NOTICES = 10;

export function joinChannel(ctx: Context, actor: Person, id: string): Promise<Channel> {
  return transact(ctx, async (ctx) => {
    const access = await accessChannel(ctx, actor, id);
    if (!access.seat) checkAbility(actor, access, 'join');
    await addSeats(ctx, access.channel, [{ memberId: actor.id, memberType: 'person' }]);
    return getChannel(ctx, actor, id);
  });
}

export function addPeople(ctx: Context, actor: Person, id: string, memberIds: string[]): Promise<Channel> {
  return transact(ctx, async (ctx) => {
    const access = await accessChannel(ctx, actor, id);
    checkAbility(actor, access, 'addMembers');
    const people = await ctx.db
      .select()
      .from(memberships)
      .where(
        and(
          isOnRoster(access.channel.workspaceId),
          isAnyOf(memberships.memberId, memberIds),
          eq(memberships.memberType, 'person'),
        ),
      );
    if (people.length < new Set(memberIds).size)
      throw invalidField('memberIds', 'Each must be a person in this workspace');

    const added = await addSeats(ctx, access.channel, people);
    for (const { memberId } of added.length <= MOST_NOTICES ? added : []) {
      await postNotice(ctx, actor, id, 'member_added', { name: await displayNameOf(ctx, memberId) });
    }
    return getChannel(ctx, actor, id);
  });
}

export function removeFromChannel(ctx: Context, actor: Person, id: string, memberId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const access = await accessChannel(ctx, actor, id);
    const isLeaving = memberId === actor.id;
    checkAbility(actor, access, isLeaving ? 'leave' : 'removeMembers');
    const member = found(await findMembership(ctx, memberId, access.channel.workspaceId), 'Member');
    const wasSeated = await removeSeat(ctx, actor, access.channel, member);
    if (wasSeated && !isLeaving) {
      await postNotice(ctx, actor, id, 'member_removed', { name: await displayNameOf(ctx, memberId) });
    }
  });
}
