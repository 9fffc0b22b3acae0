import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Channel: InWorkspace & { channelId: string; messageId?: string };
    Thread: InWorkspace & { messageId: string; replyId?: string };
  }
}

export const chatRoutes = defineRoutes({
  Channel: {
    path: 'w/:workspaceId/channels/:channelId',
    load: () => import('./ChannelScreen'),
    inSidebar: true,
  },
  Thread: {
    path: 'w/:workspaceId/threads/:messageId',
    load: () => import('./ThreadScreen'),
    beside: ['Channel'],
  },
});
