import { defineRoutes, type InWorkspace } from '@/navigation/types';
import { useUnreadActivity } from './useUnreadActivity';

declare module '@/navigation/types' {
  interface RouteParams {
    Activity: InWorkspace;
  }
}

export const activityRoutes = defineRoutes({
  Activity: {
    path: 'w/:workspaceId/activity',
    load: () => import('./ActivityScreen'),
    useBadge: useUnreadActivity,
  },
});
