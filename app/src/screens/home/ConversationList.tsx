import type { Channel } from '@aiteam/contract/channels';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GroupHeader } from '@/components/GroupHeader';
import { IconButton } from '@/components/IconButton';
import { NavRow } from '@/components/NavRow';
import { List } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { useTranslation } from '@/i18n/translation';
import { switchTo, useOpenParams } from '@/navigation/navigate';
import { openCreateChannel } from '@/screens/channels/CreateChannelSheet';
import { useChannels } from '@/screens/channels/useChannels';
import { useNewDm } from '@/screens/channels/useNewDm';
import { useChannelUnread } from '@/state/unread';
import { useWorkspaceId } from '@/state/workspace';
import { space } from '@/theme';
import { ConversationRow } from './ConversationRow';

type Kind = Channel['kind'];

type Row =
  | { type: 'group'; id: Kind }
  | { type: 'browse'; id: 'browse' }
  | { type: 'firstDm'; id: 'firstDm' }
  | { type: 'conversation'; id: string; channel: Channel; unreadCount: number };

/** Your channels and DMs, in the sidebar and on Home. `header` scrolls with them, and shows even if they fail to load. */
export function ConversationList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const openId = useOpenParams('Channel')?.channelId;
  const browsing = useOpenParams('BrowseChannels') !== undefined;
  const channels = useChannels();
  const unread = useChannelUnread();
  const newDm = useNewDm();
  const [collapsed, setCollapsed] = useState({ channel: false, dm: false });

  const groups = {
    channel: {
      title: t('home.channels'),
      add: t('channels.create'),
      onAdd: () => openCreateChannel(workspaceId),
    },
    dm: { title: t('home.dms'), add: t('channels.newDm'), onAdd: newDm },
  };

  // A collapsed group still shows what is open or unread.
  const groupOf = (kind: Kind, all: Channel[]): Row[] => [
    { type: 'group', id: kind },
    ...all
      .filter((channel) => channel.kind === kind && channel.joined && !channel.archived)
      .filter(({ id, muted }) => !collapsed[kind] || id === openId || (unread.has(id) && !muted))
      .map((channel): Row => {
        const unreadCount = unread.get(channel.id)?.unreadCount ?? 0;
        return { type: 'conversation', id: channel.id, channel, unreadCount };
      }),
  ];
  const browse: Row[] = collapsed.channel ? [] : [{ type: 'browse', id: 'browse' }];
  const { data } = channels;
  const hasDms = data?.some(({ kind }) => kind === 'dm');
  const firstDm: Row[] = collapsed.dm || hasDms ? [] : [{ type: 'firstDm', id: 'firstDm' }];

  function renderRow(row: Row): ReactElement {
    if (row.type === 'conversation')
      return (
        <ConversationRow channel={row.channel} unreadCount={row.unreadCount} selected={row.id === openId} />
      );
    if (row.type === 'browse')
      return (
        <NavRow
          quiet
          icon="compass-outline"
          label={t('channels.browse')}
          selected={browsing}
          onPress={() => switchTo('BrowseChannels', { workspaceId })}
        />
      );
    if (row.type === 'firstDm')
      return <NavRow quiet icon="chatbubble-outline" label={t('home.messageStart')} onPress={newDm} />;
    const { title, add, onAdd } = groups[row.id];
    return (
      <GroupHeader
        title={title}
        collapsed={collapsed[row.id]}
        onToggle={() => setCollapsed({ ...collapsed, [row.id]: !collapsed[row.id] })}
        action={<IconButton icon="add" tone="secondary" label={add} onPress={onAdd} />}
      />
    );
  }

  return (
    <List
      data={data ? [...groupOf('channel', data), ...browse, ...groupOf('dm', data), ...firstDm] : []}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={<QueryView query={channels}>{() => null}</QueryView>}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
