import type { Message } from '@aiteam/contract/messages';
import type { ChannelRow } from '../channels/tables';
import type { Actor } from '../platform/actor';
import { Hook } from '../platform/hooks';

export interface Posted {
  message: Message;
  channel: ChannelRow;
  actor: Actor;
}

/** One commit's new messages, without notices. This is the hot path: query only for those that concern you. */
export const messagesPosted = new Hook<Posted[]>();

export const messageEdited = new Hook<Posted & { before: Message }>();

/** Carries the message as it was. */
export const messageDeleted = new Hook<Message>();
