import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Agents: InWorkspace;
    Agent: InWorkspace & { agentId: string };
  }
}

export const agentsRoutes = defineRoutes({
  Agents: { path: 'w/:workspaceId/agents', load: () => import('./AgentsScreen') },
  Agent: { path: 'w/:workspaceId/agents/:agentId', load: () => import('./AgentScreen') },
});
