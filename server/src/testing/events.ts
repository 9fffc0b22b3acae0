import { randomUUID } from 'node:crypto';
import { channelApi } from '@aiteam/contract/channels';
import type { ClientEvent } from '@aiteam/contract/events';
import { joinCall, OFFER } from './calls';
import type { World } from './everything';
import { at } from './factories';

/** A socket of the world's admin, in a call with the member, and a valid payload for each event. */
export async function sampleEvents({ admin, member, get }: World) {
  const channel = await get('channels');
  await member.api(channelApi.join, at(channel));
  const { socket, peerId } = await joinCall(admin, channel);
  const other = await joinCall(member, channel);
  const channelId = channel.id;
  // In an order in which they all succeed.
  const payloads: Record<ClientEvent, Record<string, unknown>> = {
    'message.send': { channelId, clientId: randomUUID(), text: 'Sample' },
    read: { channelId, seq: 1 },
    typing: { channelId, parentId: null },
    'presence.foreground': { foreground: true },
    'call.mute': { peerId, muted: true },
    'call.signal': { from: peerId, to: other.peerId, signal: OFFER },
    'call.leave': { peerId },
    'call.join': { channelId },
  };
  return { socket, payloads };
}
