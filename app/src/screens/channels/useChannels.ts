import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { List } from '@aiteam/contract/fields';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi, type ApiError } from '@/api';
import { useFormat } from '@/i18n/format';
import { useWorkspaceId } from '@/state/workspace';

/** Every channel and DM of the open workspace that you can see, by name. */
export function useChannels(): UseQueryResult<Channel[], ApiError> {
  const { compareNames } = useFormat();
  return useApi(channelApi.list, {
    params: { id: useWorkspaceId() },
    select: useCallback(
      ({ items }: List<Channel>) => [...items].sort((a, b) => compareNames(a.name, b.name)),
      [compareNames],
    ),
  });
}
