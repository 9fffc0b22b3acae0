import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    PermissionHistory: InWorkspace & { agentId: string };
    Trial: InWorkspace & { agentId: string };
  }
}

export const permissionsRoutes = defineRoutes({
  PermissionHistory: {
    path: 'w/:workspaceId/agents/:agentId/permission-changes',
    load: () => import('./PermissionHistoryScreen'),
  },
  Trial: { path: 'w/:workspaceId/agents/:agentId/try', load: () => import('./TrialScreen') },
});
