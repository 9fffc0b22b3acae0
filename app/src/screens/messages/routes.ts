import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Pinned: InWorkspace & { channelId: string };
    Threads: InWorkspace & { channelId: string };
  }
}

export const messagesRoutes = defineRoutes({
  Pinned: {
    path: 'w/:workspaceId/channels/:channelId/pinned',
    load: () => import('./PinnedScreen'),
    beside: ['Channel'],
  },
  Threads: {
    path: 'w/:workspaceId/channels/:channelId/threads',
    load: () => import('./ThreadsScreen'),
    beside: ['Channel'],
  },
});
