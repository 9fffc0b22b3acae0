import { callApi, type Call } from '@aiteam/contract/calls';
import type { Channel } from '@aiteam/contract/channels';
import { useApi } from '@/api';

/** The call in a channel that the user is a member of. */
export function useRunningCall({ id, joined }: Channel): Call | undefined {
  const { data, isError } = useApi(callApi.current, {
    params: { id },
    enabled: joined,
    staleTime: 0,
    persist: false,
  });
  return joined && !isError ? (data?.call ?? undefined) : undefined;
}
