import { joinRequestApi, type JoinRequest } from '@aiteam/contract/invites';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, type ApiError } from '@/api';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';

/** The requests that wait for you, which are none unless you are an admin. */
export function useJoinRequests(): UseQueryResult<JoinRequest[], ApiError> {
  const id = useWorkspaceId();
  const isAdmin = useWorkspace()?.can.manage ?? false;
  return useApi(joinRequestApi.queue, {
    params: { id },
    enabled: isAdmin,
    select: ({ items }) => (isAdmin ? items : []),
  });
}

export const useJoinRequestCount = (): number => useJoinRequests().data?.length ?? 0;
