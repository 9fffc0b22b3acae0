import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Tasks: InWorkspace;
    ChannelTasks: InWorkspace & { channelId: string };
    Task: InWorkspace & { taskId: string };
  }
}

export const tasksRoutes = defineRoutes({
  Tasks: { path: 'w/:workspaceId/tasks', load: () => import('./TasksScreen') },
  ChannelTasks: { path: 'w/:workspaceId/channels/:channelId/tasks', load: () => import('./TasksScreen') },
  Task: { path: 'w/:workspaceId/tasks/:taskId', load: () => import('./TaskScreen'), beside: ['Channel'] },
});
