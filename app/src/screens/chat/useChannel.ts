import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, type ApiError } from '@/api';
import { useWorkspaceId } from '@/state/workspace';

type ChannelQuery = Pick<UseQueryResult<Channel, ApiError>, 'data' | 'error' | 'isFetching'> & {
  refetch: () => unknown;
};

/** One channel. Home's list stands in until it arrives, so that it opens at once, and offline. */
export function useChannel(id: string): ChannelQuery {
  const { data, error, isFetching, refetch } = useApi(channelApi.get, { params: { id }, staleTime: 0 });
  const listed = useApi(channelApi.list, {
    params: { id: useWorkspaceId() },
    select: ({ items }) => items.find((channel) => channel.id === id),
  }).data;
  return { data: data ?? listed, error, isFetching, refetch };
}
