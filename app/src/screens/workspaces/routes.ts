import { defineRoutes } from '@/navigation/types';

export const workspacesRoutes = defineRoutes({
  Workspaces: { path: 'workspaces', load: () => import('./WorkspacesScreen') },
});
