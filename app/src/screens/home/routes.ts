import { defineRoutes, type InWorkspace } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Home: InWorkspace;
    Unread: InWorkspace;
  }
}

export const homeRoutes = defineRoutes({
  Home: { path: 'w/:workspaceId', load: () => import('./HomeScreen') },
  Unread: { path: 'w/:workspaceId/unread', load: () => import('./UnreadScreen'), inSidebar: true },
});
