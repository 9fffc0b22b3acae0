import { activityApi } from '@aiteam/contract/activity';
import { useApi } from '@/api';
import { useWorkspaceId } from '@/state/workspace';

/** How many rows of the open workspace's Activity are unread. */
export function useUnreadActivity(): number {
  return useApi(activityApi.unread, { params: { id: useWorkspaceId() } }).data?.unreadCount ?? 0;
}
