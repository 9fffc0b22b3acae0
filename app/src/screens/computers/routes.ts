import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Computers: InWorkspace;
  }
}

export const computersRoutes = defineRoutes({
  Computers: { path: 'w/:workspaceId/computers', load: () => import('./ComputersScreen') },
});
