import type { Channel, channelApi } from '@aiteam/contract/channels';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { nameKey } from '@aiteam/contract/mentions';
import { eq } from 'drizzle-orm';
import { accessWorkspace } from '../members/policy';
import { postNotice } from '../messages/post';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { isUniqueViolation } from '../platform/database/connection';
import { AppError } from '../platform/errors';
import { Hook } from '../platform/hooks';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { rooms } from '../platform/realtime';
import { announceChannel } from './announce';
import { accessChannel, checkAbility, isSeatOf } from './policy';
import { getChannel } from './queries';
import { addSeats } from './seats';
import { channels, seats, type ChannelRow } from './tables';

export const channelArchived = new Hook<{ channelId: string }>();

const naming = (name: string, isPrivate: boolean): Pick<ChannelRow, 'name' | 'nameKey'> => ({
  name,
  nameKey: isPrivate ? null : nameKey(name),
});

function refuseTakenName(error: unknown): never {
  throw isUniqueViolation(error)
    ? new AppError('name_taken', 'An open channel already has that name')
    : error;
}

export async function createDefaultChannel(
  ctx: Context,
  created: { workspaceId: string; creator: Person },
): Promise<void> {
  await ctx.db.insert(channels).values({
    id: newId(),
    workspaceId: created.workspaceId,
    kind: 'channel',
    ...naming('general', false),
    isPrivate: false,
    isDefault: true,
    createdBy: created.creator.id,
  });
}

export function createChannel(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { name, topic, isPrivate }: BodyOf<typeof channelApi.create>,
): Promise<Channel> {
  return transact(ctx, async (ctx) => {
    const creator = await accessWorkspace(ctx, actor, workspaceId);
    const channel = await ctx.db
      .insert(channels)
      .values({
        id: newId(),
        workspaceId,
        kind: 'channel',
        ...naming(name, isPrivate),
        topic,
        isPrivate,
        createdBy: actor.id,
      })
      .returning()
      .then(only, refuseTakenName);
    await addSeats(ctx, channel, [creator]);
    announceChannel(ctx, channel);
    return getChannel(ctx, actor, channel.id);
  });
}

export function updateChannel(
  ctx: Context,
  actor: Person,
  id: string,
  { name, topic, archived }: BodyOf<typeof channelApi.update>,
): Promise<Channel> {
  return transact(ctx, async (ctx) => {
    const access = await accessChannel(ctx, actor, id);
    const { channel } = access;
    const update = (changes: Partial<ChannelRow>): Promise<unknown> =>
      ctx.db.update(channels).set(changes).where(eq(channels.id, id)).catch(refuseTakenName);

    if (name !== undefined || topic !== undefined) {
      checkAbility(actor, access, 'rename');
      await update({ ...naming(name ?? channel.name, channel.isPrivate), topic });
      if (name && name !== channel.name) await postNotice(ctx, actor, id, 'channel_renamed', { name });
    }
    if (archived !== undefined && archived !== channel.archived) {
      checkAbility(actor, access, 'archive');
      await update({ archived });
      await postNotice(ctx, actor, id, archived ? 'channel_archived' : 'channel_restored');
      if (archived) await channelArchived.run(ctx, { channelId: id });
    }
    announceChannel(ctx, channel);
    return getChannel(ctx, actor, id);
  });
}

export function muteChannel(ctx: Context, actor: Person, id: string, muted: boolean): Promise<Channel> {
  return transact(ctx, async (ctx) => {
    const { channel } = await accessChannel(ctx, actor, id);
    await ctx.db.update(seats).set({ muted }).where(isSeatOf(actor.id, id));
    announceChannel(ctx, channel, rooms.user(actor.id));
    return getChannel(ctx, actor, id);
  });
}
