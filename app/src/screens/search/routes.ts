import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Search: InWorkspace & { channelId?: string };
  }
}

export const searchRoutes = defineRoutes({
  Search: { path: 'w/:workspaceId/search', load: () => import('./SearchScreen'), inSidebar: true },
});
