import { Emoji } from '@aiteam/contract/emoji';
import { Id } from '@aiteam/contract/fields';
import { SearchText } from '@aiteam/contract/search';
import * as z from 'zod';
import { openDm } from '../../channels/dms';
import { reactToMessage } from '../../messages/changes';
import { accessMessage } from '../../messages/policy';
import { listMessages, listReplies } from '../../messages/queries';
import { parseInput } from '../../platform/errors';
import { searchMessages } from '../../search/service';
import { findMembersTool } from './members';
import { channelRefs } from './refs';
import { MessageText, post, replyTool, silenceTool } from './reply';
import { tool, type Tool } from './tool';
import { historyView, messageView, namesOf } from './views';

export const chatTools: Tool[] = [
  replyTool,
  silenceTool,
  findMembersTool,
  tool({
    name: 'post_message',
    description: 'Post in another channel, or with parentId in a thread.',
    input: z.object({ channelId: Id, parentId: Id.nullish(), text: MessageText }),
    effect: 'write',
    once: true,
    run: async (ctx, scope, input, step) => ({ id: (await post(ctx, scope, input, step)).id }),
  }),
  tool({
    name: 'send_dm',
    description: 'Send a direct message to a person.',
    input: z.object({ memberId: Id, text: MessageText }),
    effect: 'write',
    once: true,
    async run(ctx, scope, { memberId, text }, step) {
      const channelId = await openDm(ctx, scope.actor, scope.run.workspaceId, memberId);
      step.note({
        kind: 'member',
        id: memberId,
        label: (await namesOf(ctx, [memberId])).get(memberId) ?? '',
      });
      return { id: (await post(ctx, scope, { channelId, text }, step)).id };
    },
  }),
  tool({
    name: 'react',
    description: 'React to a message with one emoji.',
    input: z.object({ messageId: Id, emoji: z.string() }),
    effect: 'write',
    async run(ctx, { actor }, { messageId, emoji }, step) {
      await reactToMessage(ctx, actor, messageId, { emoji: parseInput(Emoji, emoji), reacted: true });
      const { message } = await accessMessage(ctx, actor, messageId);
      step.note(...(await channelRefs(ctx, actor, [message.channelId])));
      return { reacted: true };
    },
  }),
  tool({
    name: 'read_history',
    description:
      "Read a channel's latest messages or, with threadId, a thread's. Pass nextCursor for older ones.",
    input: z.object({ channelId: Id, threadId: Id.nullish(), cursor: z.int32().nullish() }),
    effect: 'read',
    async run(ctx, { actor }, { channelId, threadId, cursor }, step) {
      const query = { limit: 20, cursor: cursor ?? undefined };
      const page = await (threadId
        ? listReplies(ctx, actor, threadId, query)
        : listMessages(ctx, actor, channelId, query));
      step.note(
        ...(await channelRefs(
          ctx,
          actor,
          page.items.map((message) => message.channelId),
        )),
      );
      return { nextCursor: page.nextCursor && Number(page.nextCursor), messages: historyView(page) };
    },
  }),
  tool({
    name: 'search_messages',
    description: 'Find messages that hold every word of the query, in the channels that you may read.',
    input: z.object({ query: SearchText }),
    effect: 'read',
    async run(ctx, { actor, run }, { query }, step) {
      const { items } = await searchMessages(ctx, actor, run.workspaceId, { q: query, limit: 20 });
      const hits = items
        .filter(({ message }) => !message.withoutModel && message.id !== run.messageId)
        .map(({ message, snippet }) => ({ ...messageView(message), text: snippet }));
      step.note(
        ...(await channelRefs(
          ctx,
          actor,
          hits.map(({ channelId }) => channelId),
        )),
      );
      return hits;
    },
  }),
];
