import { channelApi } from '@aiteam/contract/channels';
import type { Context } from '../platform/context';
import { markStale, rooms, type Audience } from '../platform/realtime';
import type { ChannelRow } from './tables';

type Placed = Pick<ChannelRow, 'id' | 'workspaceId' | 'isPrivate'>;

/** The room of everyone who may know of the channel. */
export const audienceOf = ({ id, workspaceId, isPrivate }: Placed): string =>
  isPrivate ? rooms.channel(id) : rooms.workspace(workspaceId);

export function announceChannel(
  ctx: Context,
  channel: Placed,
  audience: Audience = audienceOf(channel),
): void {
  markStale(ctx, audience, channelApi.list, { id: channel.workspaceId });
  markStale(ctx, audience, channelApi.get, { id: channel.id });
  markStale(ctx, audience, channelApi.unread, {});
}
