import { savedApi } from '@aiteam/contract/saved';
import { messageDeleted, messageEdited } from '../messages/hooks';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { dropSaves, listSaved, listSavedIds, refreshSaves, saveMessage } from './service';

export const savedModule: Module = {
  routes: [
    route(savedApi.list, ({ ctx, actor, params, query }) => listSaved(ctx, actor, params.id, query)),
    route(savedApi.ids, ({ ctx, actor, params }) => listSavedIds(ctx, actor, params.id).then(wholeList)),
    route(savedApi.save, ({ ctx, actor, params, body }) =>
      saveMessage(ctx, actor, params.id, body.saved).then(() => body),
    ),
  ],
  listeners: [messageDeleted.on(dropSaves), messageEdited.on(refreshSaves)],
};
