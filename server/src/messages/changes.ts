import type { BodyOf } from '@aiteam/contract/endpoint';
import { limits } from '@aiteam/contract/limits';
import { nameKey } from '@aiteam/contract/mentions';
import { messageAbilities, messageApi, withReaction, type Message } from '@aiteam/contract/messages';
import { checkMayPost } from '../channels/policy';
import type { Actor } from '../platform/actor';
import { timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { forbidden, invalidField, limitReached } from '../platform/errors';
import { markStale, publish, rooms } from '../platform/realtime';
import { searchTokensOf } from './compose';
import { messageDeleted, messageEdited } from './hooks';
import { resolveMentions } from './mentions';
import { lockMessage } from './policy';
import { reviseMessage, reviseQuotesOf, reviseThread, writeRevision } from './revise';

const announcePins = (ctx: Context, { channelId }: Message): void =>
  markStale(ctx, rooms.channel(channelId), messageApi.pinned, { id: channelId });

export function editMessage(
  ctx: Context,
  actor: Actor,
  id: string,
  draft: BodyOf<typeof messageApi.edit>,
): Promise<Message> {
  return transact(ctx, async (ctx) => {
    const access = await lockMessage(ctx, actor, id);
    const { message: before, channel, role } = access;
    if (!messageAbilities({ id: actor.id, role }, before).edit)
      throw forbidden('Only its author may edit a message');
    checkMayPost(actor, access);
    if (!draft.text.trim() && before.attachments.length === 0)
      throw invalidField('text', 'A message needs text or an attachment');
    if (draft.text === before.text) return before;

    const settled = new Map(before.mentionLabels.map(({ label, memberId }) => [nameKey(label), memberId]));
    const message = await reviseMessage(ctx, before, {
      text: draft.text,
      searchTokens: searchTokensOf(
        draft.text,
        before.attachments.map(({ fileName }) => fileName),
      ),
      mentionLabels: await resolveMentions(ctx, before, draft, settled),
      editedAt: timestamp(ctx.clock),
    });
    await reviseQuotesOf(ctx, message);
    if (message.pinned) announcePins(ctx, message);
    await messageEdited.run(ctx, { message, before, channel, actor });
    return message;
  });
}

export function deleteMessage(ctx: Context, actor: Actor, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { message, role } = await lockMessage(ctx, actor, id);
    if (!messageAbilities({ id: actor.id, role }, message).delete) {
      throw forbidden("You may delete your own messages or, as an admin, an agent's");
    }
    await reviseMessage(ctx, message, {
      deleted: true,
      text: '',
      searchTokens: '',
      quotedId: null,
      mentionLabels: [],
      attachmentIds: [],
      reactions: [],
      taskIds: [],
      pinned: false,
      editedAt: null,
    });
    await reviseQuotesOf(ctx, message);
    if (message.parentId) await reviseThread(ctx, { id: message.parentId, channelId: message.channelId }, -1);
    if (message.pinned) announcePins(ctx, message);
    await messageDeleted.run(ctx, message);
  });
}

export function pinMessage(ctx: Context, actor: Actor, id: string, pinned: boolean): Promise<Message> {
  return transact(ctx, async (ctx) => {
    const access = await lockMessage(ctx, actor, id);
    checkMayPost(actor, access);
    if (access.message.pinned === pinned) return access.message;
    announcePins(ctx, access.message);
    return reviseMessage(ctx, access.message, { pinned });
  });
}

export function reactToMessage(
  ctx: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof messageApi.react>,
): Promise<Message> {
  return transact(ctx, async (ctx) => {
    const access = await lockMessage(ctx, actor, id);
    checkMayPost(actor, access);
    const reactions = withReaction(access.message.reactions, actor.id, change);
    if (reactions.length > limits.reactionsPerMessage) {
      throw limitReached('different reactions on a message', limits.reactionsPerMessage);
    }
    const message = await writeRevision(ctx, access.message, { reactions });
    const { channelId, revision } = message;
    publish(ctx, rooms.channel(channelId), 'reaction', [{ id, channelId, revision, reactions }]);
    return message;
  });
}
