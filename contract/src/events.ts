import * as z from 'zod';
import { CallJoin, CallLeave, CallMute, CallSignal, type Call, type JoinedCall } from './calls';
import { ReadMark, type Unread } from './channels';
import type { Credits } from './credits';
import type { ErrorEnvelope } from './errors';
import { Id } from './fields';
import type { Member } from './members';
import { MessageDraft, type Message } from './messages';
import { ForegroundReport, type PresenceChange } from './presence';
import type { ReplyDraft } from './runs';
import type { Task } from './tasks';

const Typing = z.object({ channelId: Id, parentId: Id.nullable() });

/** What the server sends. Each event carries a list of these, so that one commit is one packet per room. */
export interface ServerEventItems {
  'message.new': Message;
  /** An edit, a deletion, a pin, or a change to its thread, quote or tasks. */
  'message.updated': Message;
  reaction: Pick<Message, 'id' | 'channelId' | 'revision' | 'reactions'>;
  typing: z.infer<typeof Typing> & { memberId: string };
  unread: Unread;
  'task.updated': Task;
  /** Deleted, or moved to a private channel, whose members then get `task.updated`. */
  'task.removed': Pick<Task, 'id' | 'workspaceId'>;
  'member.updated': Member;
  presence: PresenceChange;
  activity: { workspaceId: string };
  'run.draft': ReplyDraft;
  /** To the person whose message or assignment an agent could not act on. */
  'credit.wall': Credits & { workspaceId: string };
  'call.state': Call;
  'call.signal': CallSignal;
  /** The path of a GET route whose answer has changed. */
  stale: string;
}
export type ServerEvent = keyof ServerEventItems;

/** What the app sends, by the schema of its one argument. */
export const clientEvents = {
  'message.send': MessageDraft,
  read: ReadMark,
  typing: Typing,
  'presence.foreground': ForegroundReport,
  'call.join': CallJoin,
  'call.leave': CallLeave,
  'call.mute': CallMute,
  'call.signal': CallSignal,
};
export type ClientEvent = keyof typeof clientEvents;

interface Acknowledgements {
  'message.send': Message;
  read: Unread;
  'call.join': JoinedCall;
}
export type AckData<Event extends ClientEvent> = Event extends keyof Acknowledgements
  ? Acknowledgements[Event]
  : undefined;
export type Ack<Event extends ClientEvent> = { data: AckData<Event> } | ErrorEnvelope;

/** The two event maps that Socket.IO's types take. */
export type ServerToClient = { [Event in ServerEvent]: (items: ServerEventItems[Event][]) => void };
export type ClientToServer = {
  [Event in ClientEvent]: (
    payload: z.input<(typeof clientEvents)[Event]>,
    ack?: (answer: Ack<Event>) => void,
  ) => void;
};
