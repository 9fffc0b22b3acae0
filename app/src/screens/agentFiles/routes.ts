import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    AgentFiles: InWorkspace & { agentId: string };
    AgentFile: InWorkspace & { fileId: string; page?: string };
    EditAgentFile: InWorkspace & { fileId: string };
  }
}

export const agentFilesRoutes = defineRoutes({
  AgentFiles: { path: 'w/:workspaceId/agents/:agentId/files', load: () => import('./AgentFilesScreen') },
  AgentFile: {
    path: 'w/:workspaceId/agent-files/:fileId',
    load: () => import('./FileScreen'),
    beside: ['Channel'],
  },
  EditAgentFile: { path: 'w/:workspaceId/agent-files/:fileId/edit', load: () => import('./EditFileScreen') },
});
