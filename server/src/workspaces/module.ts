import { workspaceApi } from '@aiteam/contract/workspaces';
import { wholeList } from '../platform/lists';
import { route, type Module } from '../platform/module';
import { createWorkspace, getWorkspace, listWorkspaces, updateWorkspace } from './service';

export const workspacesModule: Module = {
  routes: [
    route(workspaceApi.list, ({ ctx, actor }) => listWorkspaces(ctx, actor).then(wholeList)),
    route(workspaceApi.create, ({ ctx, actor, body }) => createWorkspace(ctx, actor, body.name)),
    route(workspaceApi.get, ({ ctx, actor, params }) => getWorkspace(ctx, actor, params.id)),
    route(workspaceApi.update, ({ ctx, actor, params, body }) =>
      updateWorkspace(ctx, actor, params.id, body),
    ),
  ],
};
