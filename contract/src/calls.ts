import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, Nothing, Timestamp } from './fields';
import { limits } from './limits';

export const Participant = z.object({
  peerId: Id.describe('Names one stay in the call, on one socket. Joining again gives another'),
  memberId: Id,
  muted: z.boolean(),
});
export type Participant = z.infer<typeof Participant>;

export const Call = z
  .object({
    id: Id,
    channelId: Id,
    startedBy: Id,
    startedAt: Timestamp,
    version: Count.describe('Rises with each change, so that a state that arrives late can be ignored'),
    participants: z.array(Participant).describe('In the order that they joined. Empty once it has ended'),
  })
  .meta({ id: 'Call' });
export type Call = z.infer<typeof Call>;

/** A STUN or TURN server, as WebRTC takes it. */
export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export const CallJoin = z.object({
  channelId: Id,
  /** Joins only this call. Without it, a call starts if none is running. */
  callId: Id.optional(),
});
export type CallJoin = z.infer<typeof CallJoin>;

export interface JoinedCall {
  call: Call;
  peerId: string;
  iceServers: IceServer[];
}

export const CallLeave = z.object({ peerId: Id });
export const CallMute = z.object({ peerId: Id, muted: z.boolean() });

const SignalText = z.string().max(limits.callSignal);

export const Signal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: SignalText }),
  z.object({
    type: z.literal('candidate'),
    candidate: SignalText,
    sdpMid: SignalText.nullable(),
    sdpMLineIndex: Count.nullable(),
  }),
]);
export type Signal = z.infer<typeof Signal>;

/** From one peer to another. Of each pair, the one whose id sorts first makes the offer. */
export const CallSignal = z.object({ from: Id, to: Id, signal: Signal });
export type CallSignal = z.infer<typeof CallSignal>;

export const callApi = {
  current: endpoint({
    method: 'GET',
    path: '/channels/{id}/call',
    summary: 'The call that is running in a channel of yours, if one is. Join it over the socket',
    response: z.object({ call: Call.nullable() }),
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/calls/{id}',
    summary: 'End a call that you started, for everyone',
    response: Nothing,
  }),
};
