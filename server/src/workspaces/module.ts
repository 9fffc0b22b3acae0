import { workspaceApi } from '@aiteam/contract/workspaces';
import { receiveUpload } from '../platform/http/upload';
import { wholeList } from '../platform/lists';
import { command, route, type Module } from '../platform/module';
import { deleteWorkspace } from './deletion';
import { startPurging } from './purge';
import { createWorkspace, getWorkspace, listWorkspaces, setIcon, updateWorkspace } from './service';

export const workspacesModule: Module = {
  routes: [
    route(workspaceApi.list, ({ ctx, actor }) => listWorkspaces(ctx, actor).then(wholeList)),
    route(workspaceApi.create, ({ ctx, actor, body }) => createWorkspace(ctx, actor, body.name)),
    route(workspaceApi.get, ({ ctx, actor, params }) => getWorkspace(ctx, actor, params.id)),
    route(workspaceApi.update, ({ ctx, actor, params, body }) =>
      updateWorkspace(ctx, actor, params.id, body),
    ),
    route(workspaceApi.setIcon, async ({ ctx, actor, params, request }) =>
      setIcon(ctx, actor, params.id, (await receiveUpload(request, workspaceApi.setIcon)).content),
    ),
    route(workspaceApi.removeIcon, ({ ctx, actor, params }) => setIcon(ctx, actor, params.id, null)),
    command(workspaceApi.delete, ({ ctx, actor, params, query }) =>
      deleteWorkspace(ctx, actor, params.id, query.name),
    ),
  ],
  start: startPurging,
};
