import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, type ApiError } from '@/api';
import type { IconName } from '@/components/Icon';
import { useFormat } from '@/i18n/format';

export const channelIcon = ({ isPrivate }: Channel): IconName =>
  isPrivate ? 'lock-closed-outline' : 'chatbubbles-outline';

/** The channels that you can see, by name and without DMs. */
export function useNamedChannels(workspaceId: string): UseQueryResult<Channel[], ApiError> {
  const { compareNames } = useFormat();
  return useApi(channelApi.list, {
    params: { id: workspaceId },
    select: ({ items }) =>
      items.filter(({ kind }) => kind === 'channel').sort((a, b) => compareNames(a.name, b.name)),
  });
}
