import { workspaceApi } from '@aiteam/contract/workspaces';
import { useApi } from '@/api';

/** The unread count of each of your workspaces, by its id. */
export function useWorkspaceUnread(): Record<string, number> {
  const { data } = useApi(workspaceApi.list, {
    select: ({ items }) => Object.fromEntries(items.map(({ id, unreadCount }) => [id, unreadCount])),
  });
  return data ?? {};
}
