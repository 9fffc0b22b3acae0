import { activityApi } from '@aiteam/contract/activity';
import { messageDeleted, messageEdited, messagesPosted } from '../messages/hooks';
import { command, route, type Module } from '../platform/module';
import { taskChanged, taskDeleting } from '../tasks/history';
import { countUnreadActivity, listActivity, markActivityRead } from './inbox';
import { forgetMessage, forgetTask, recordEdit, recordMessages, recordTask } from './record';

export const activityModule: Module = {
  routes: [
    route(activityApi.list, ({ ctx, actor, params, query }) => listActivity(ctx, actor, params.id, query)),
    route(activityApi.unread, async ({ ctx, actor, params }) => ({
      unreadCount: await countUnreadActivity(ctx, actor, params.id),
    })),
    command(activityApi.markRead, ({ ctx, actor, params, body }) =>
      markActivityRead(ctx, actor, params.id, body.refIds),
    ),
  ],
  listeners: [
    messagesPosted.on(recordMessages),
    messageEdited.on(recordEdit),
    messageDeleted.on(forgetMessage),
    taskChanged.on(recordTask),
    taskDeleting.on(forgetTask),
  ],
};
