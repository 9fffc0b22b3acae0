import { approvalApi, type Approval } from '@aiteam/contract/approvals';
import type { List } from '@aiteam/contract/fields';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api';
import { useWorkspaceId } from '@/state/workspace';

/** What agents of the open workspace are waiting to do on the user's computers. */
export function useApprovals(): UseQueryResult<List<Approval>> {
  return useApi(approvalApi.list, { params: { id: useWorkspaceId() }, persist: false });
}

export const useApprovalCount = (): number => useApprovals().data?.items.length ?? 0;
