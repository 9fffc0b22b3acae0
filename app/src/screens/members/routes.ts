import { defineRoutes, type InWorkspace } from '@/navigation/types';
import { useJoinRequestCount } from './useJoinRequests';

declare module '@/navigation/types' {
  interface RouteParams {
    Members: InWorkspace;
  }
}

export const membersRoutes = defineRoutes({
  Members: {
    path: 'w/:workspaceId/members',
    load: () => import('./MembersScreen'),
    inSidebar: true,
    useBadge: useJoinRequestCount,
  },
});
