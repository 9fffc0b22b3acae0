import { callApi, type Signal } from '@aiteam/contract/calls';
import { at } from './factories';
import type { TestUser } from './host';

export const OFFER: Signal = { type: 'offer', sdp: 'v=0' };

/** Starts or joins the channel's call, on a socket of its own. */
export async function joinCall(user: TestUser, channel: { id: string }) {
  const socket = await user.connect();
  const answer = await socket.emit('call.join', { channelId: channel.id });
  if ('error' in answer) throw Object.assign(new Error(answer.error.message), answer.error);
  const { call, peerId } = answer.data;
  return {
    ...answer.data,
    socket,
    signal: (to: { peerId: string }) =>
      socket.emit('call.signal', { from: peerId, to: to.peerId, signal: OFFER }),
    /** Who is in the call, by the newest state that this socket was sent. */
    sees: () =>
      [call, ...socket.received('call.state').filter(({ id }) => id === call.id)]
        .sort((a, b) => b.version - a.version)[0]!
        .participants.map(({ memberId }) => memberId),
  };
}

export const callIn = async (user: TestUser, channel: { id: string }) =>
  (await user.api(callApi.current, at(channel))).call;
