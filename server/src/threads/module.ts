import { threadApi } from '@aiteam/contract/threads';
import { messageDeleted, messagesPosted } from '../messages/hooks';
import { command, route, type Module } from '../platform/module';
import { markStale, rooms } from '../platform/realtime';
import { markThreadRead } from './reading';
import { followOnReply, followThread, isFollowing, listThreads } from './service';

export const threadsModule: Module = {
  routes: [
    route(threadApi.list, ({ ctx, actor, params, query }) => listThreads(ctx, actor, params.id, query)),
    route(threadApi.following, async ({ ctx, actor, params }) => ({
      following: await isFollowing(ctx, actor, params.id),
    })),
    route(threadApi.follow, ({ ctx, actor, params, body }) =>
      followThread(ctx, actor, params.id, body.following).then(() => body),
    ),
    command(threadApi.markRead, ({ ctx, actor, params, body }) =>
      markThreadRead(ctx, actor, params.id, body.seq),
    ),
  ],
  listeners: [
    messagesPosted.on(followOnReply),
    messageDeleted.on((ctx, { channelId }) =>
      markStale(ctx, rooms.channel(channelId), threadApi.list, { id: channelId }),
    ),
  ],
};
