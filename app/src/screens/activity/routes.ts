import { defineRoutes, type InWorkspace } from '@/navigation/types';
import { useApprovalCount } from '@/screens/computers/useApprovals';
import { useUnreadActivity } from './useUnreadActivity';

declare module '@/navigation/types' {
  interface RouteParams {
    Activity: InWorkspace;
  }
}

const useActivityBadge = (): number => useUnreadActivity() + useApprovalCount();

export const activityRoutes = defineRoutes({
  Activity: {
    path: 'w/:workspaceId/activity',
    load: () => import('./ActivityScreen'),
    useBadge: useActivityBadge,
  },
});
