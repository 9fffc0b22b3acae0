import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Saved: InWorkspace;
  }
}

export const savedRoutes = defineRoutes({
  Saved: { path: 'w/:workspaceId/saved', load: () => import('./SavedScreen'), inSidebar: true },
});
