import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Files: InWorkspace & { channelId: string };
  }
}

export const attachmentsRoutes = defineRoutes({
  Files: {
    path: 'w/:workspaceId/channels/:channelId/files',
    load: () => import('./FilesScreen'),
    beside: ['Channel'],
  },
});
