import { Emoji } from '@aiteam/contract/emoji';
import { Id, text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import type { Message } from '@aiteam/contract/messages';
import { SearchText } from '@aiteam/contract/search';
import * as z from 'zod';
import { openDm } from '../../channels/dms';
import { findChannelAccess, postRefusal } from '../../channels/policy';
import { findMembership } from '../../members/policy';
import { reactToMessage } from '../../messages/changes';
import { postMessage } from '../../messages/post';
import { listMessages, listReplies } from '../../messages/queries';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { searchMessages } from '../../search/service';
import { commentOnTask } from '../../tasks/service';
import { tool, type RunScope, type Tool } from './tool';
import { historyView, messageView } from './views';

const Text = text(limits.messageText, 1);

function post(
  ctx: Context,
  { actor }: RunScope,
  content: { channelId: string; text: string; parentId?: string | null },
): Promise<Message> {
  return postMessage(ctx, {
    actor,
    draft: { ...content, clientId: newId(), attachmentIds: [], mentionHints: [] },
  });
}

/** The task's channel if the agent may post there, else a DM with whoever assigned it. Private work stays put. */
async function progressChannel(ctx: Context, { actor, run }: RunScope): Promise<string | null> {
  const access = run.channelId && (await findChannelAccess(ctx, actor, run.channelId));
  if (access && !postRefusal(actor, access.channel, access.seat)) return run.channelId;
  if (actor.privateHomeId || !(await findMembership(ctx, run.personId, run.workspaceId))) return null;
  return openDm(ctx, actor, run.workspaceId, run.personId);
}

export const replyTool = tool({
  name: 'reply',
  description:
    'Answer where you were woken. On a task this reports progress, to the people and in its history.',
  input: z.object({ text: Text }),
  effect: 'write',
  async run(ctx, scope, { text }) {
    const { taskId, trigger, parentId, channelId: home } = scope.run;
    if (taskId) await commentOnTask(ctx, scope.actor, taskId, text);
    const channelId = trigger === 'assignment' ? await progressChannel(ctx, scope) : home;
    if (channelId && trigger !== 'comment') await post(ctx, scope, { channelId, parentId, text });
    return { delivered: true };
  },
});

export const silenceTool = tool({
  name: 'stay_silent',
  description: 'End your turn without saying anything more.',
  input: z.object({}),
  effect: 'read',
  run: () => Promise.resolve({}),
});

export const chatTools: Tool[] = [
  replyTool,
  silenceTool,
  tool({
    name: 'post_message',
    description: 'Post in another channel, or with parentId in a thread.',
    input: z.object({ channelId: Id, parentId: Id.nullish(), text: Text }),
    effect: 'write',
    run: async (ctx, scope, input) => ({ id: (await post(ctx, scope, input)).id }),
  }),
  tool({
    name: 'send_dm',
    description: 'Send a direct message to a person.',
    input: z.object({ memberId: Id, text: Text }),
    effect: 'write',
    async run(ctx, scope, { memberId, text }) {
      const channelId = await openDm(ctx, scope.actor, scope.run.workspaceId, memberId);
      return { id: (await post(ctx, scope, { channelId, text })).id };
    },
  }),
  tool({
    name: 'react',
    description: 'React to a message with one emoji.',
    input: z.object({ messageId: Id, emoji: z.string() }),
    effect: 'write',
    async run(ctx, { actor }, { messageId, emoji }) {
      await reactToMessage(ctx, actor, messageId, { emoji: parseInput(Emoji, emoji), reacted: true });
      return { reacted: true };
    },
  }),
  tool({
    name: 'read_history',
    description:
      "Read a channel's latest messages or, with threadId, a thread's. Pass nextCursor for older ones.",
    input: z.object({ channelId: Id, threadId: Id.nullish(), cursor: z.int32().nullish() }),
    effect: 'read',
    async run(ctx, { actor }, { channelId, threadId, cursor }) {
      const query = { limit: 20, cursor: cursor ?? undefined };
      const page = await (threadId
        ? listReplies(ctx, actor, threadId, query)
        : listMessages(ctx, actor, channelId, query));
      return { nextCursor: page.nextCursor && Number(page.nextCursor), messages: historyView(page) };
    },
  }),
  tool({
    name: 'search_messages',
    description: 'Find messages that hold every word of the query, in the channels that you may read.',
    input: z.object({ query: SearchText }),
    effect: 'read',
    async run(ctx, { actor, run }, { query }) {
      const { items } = await searchMessages(ctx, actor, run.workspaceId, { q: query, limit: 20 });
      return items
        .filter(({ message }) => !message.withoutModel && message.id !== run.messageId)
        .map(({ message, snippet }) => ({ ...messageView(message), text: snippet }));
    },
  }),
];
