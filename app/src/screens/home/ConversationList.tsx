import { channelApi } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { NavRow } from '@/components/NavRow';
import { List } from '@/components/PagedList';
import { switchTo, useOpenParams } from '@/navigation/navigate';
import { useWorkspaceId } from '@/state/workspace';

/** Your channels and DMs, in the sidebar and on Home. `header` scrolls with them, and shows even if they fail to load. */
export function ConversationList({ header }: { header: ReactElement }): ReactElement {
  const workspaceId = useWorkspaceId();
  const openId = useOpenParams('Channel')?.channelId;
  const { data } = useApi(channelApi.list, { params: { id: workspaceId } });
  return (
    <List
      data={data?.items.filter(({ joined }) => joined) ?? []}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <NavRow
          icon="chatbubble-outline"
          label={item.name}
          selected={item.id === openId}
          onPress={() => switchTo('Channel', { workspaceId, channelId: item.id })}
        />
      )}
    />
  );
}
