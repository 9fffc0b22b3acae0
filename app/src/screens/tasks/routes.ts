import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Tasks: InWorkspace;
    Task: InWorkspace & { taskId: string };
  }
}

export const tasksRoutes = defineRoutes({
  Tasks: { path: 'w/:workspaceId/tasks', load: () => import('./TasksScreen') },
  Task: { path: 'w/:workspaceId/tasks/:taskId', load: () => import('./TaskScreen'), beside: ['Channel'] },
});
