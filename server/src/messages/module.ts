import { messageApi } from '@aiteam/contract/messages';
import type { Context } from '../platform/context';
import { command, route, socketEvent, type Module } from '../platform/module';
import { deleteMessage, editMessage, pinMessage, reactToMessage } from './changes';
import { accessMessage } from './policy';
import { listChanges, listMessages, listPinned, listReplies } from './queries';
import { SendQueue } from './send-queue';

export function messagesModule(root: Context): Module {
  const queue = new SendQueue(root);
  return {
    routes: [
      route(messageApi.list, ({ ctx, actor, params, query }) => listMessages(ctx, actor, params.id, query)),
      route(messageApi.replies, ({ ctx, actor, params, query }) => listReplies(ctx, actor, params.id, query)),
      route(messageApi.changes, ({ ctx, actor, params, query }) =>
        listChanges(ctx, actor, params.id, query.since),
      ),
      route(messageApi.pinned, ({ ctx, actor, params, query }) => listPinned(ctx, actor, params.id, query)),
      route(
        messageApi.get,
        async ({ ctx, actor, params }) => (await accessMessage(ctx, actor, params.id)).message,
      ),
      route(messageApi.send, ({ actor, params, body }) =>
        queue.send({ actor, draft: { ...body, channelId: params.id } }),
      ),
      route(messageApi.edit, ({ ctx, actor, params, body }) => editMessage(ctx, actor, params.id, body)),
      command(messageApi.delete, ({ ctx, actor, params }) => deleteMessage(ctx, actor, params.id)),
      route(messageApi.react, ({ ctx, actor, params, body }) => reactToMessage(ctx, actor, params.id, body)),
      route(messageApi.pin, ({ ctx, actor, params, body }) => pinMessage(ctx, actor, params.id, body.pinned)),
    ],
    events: [socketEvent('message.send', ({ actor, payload }) => queue.send({ actor, draft: payload }))],
    start: () => () => queue.idle(),
  };
}
