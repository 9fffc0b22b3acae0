import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Runs: InWorkspace & { agentId: string };
    Run: InWorkspace & { runId: string };
  }
}

export const runsRoutes = defineRoutes({
  Runs: { path: 'w/:workspaceId/agents/:agentId/runs', load: () => import('./RunsScreen') },
  Run: { path: 'w/:workspaceId/runs/:runId', load: () => import('./RunScreen') },
});
