import { channelApi } from '@aiteam/contract/channels';
import { useApi } from '@/api';
import { useWorkspaceId } from '@/state/workspace';

/** `#design`, or the other member's name for a DM. */
export function useChannelLabel(channelId: string | undefined): string | undefined {
  const { data: channel } = useApi(channelApi.list, {
    params: { id: useWorkspaceId() },
    select: ({ items }) => items.find(({ id }) => id === channelId),
  });
  return channel?.kind === 'channel' ? `#${channel.name}` : channel?.name;
}
