import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Agents: InWorkspace;
    Agent: InWorkspace & { agentId: string };
    Templates: InWorkspace;
  }
}

export const agentsRoutes = defineRoutes({
  Agents: { path: 'w/:workspaceId/agents', load: () => import('./AgentsScreen') },
  Agent: { path: 'w/:workspaceId/agents/:agentId', load: () => import('./AgentScreen') },
  Templates: { path: 'w/:workspaceId/templates', load: () => import('./TemplatesScreen') },
});
