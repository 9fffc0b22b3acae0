import type { Channel } from '@aiteam/contract/channels';
import { matchesQuery } from '@aiteam/contract/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { NoMatches } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { List } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Tag } from '@/components/Tag';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { space } from '@/theme';
import { joinChannel } from './actions';
import { ChannelMark } from './ChannelMark';
import { openCreateChannel } from './CreateChannelSheet';
import { useChannels } from './useChannels';

function BrowseRow({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const { id, workspaceId, name, topic, memberCount, archived, joined, can } = channel;
  return (
    <ListRow
      bold
      lines={1}
      leading={<ChannelMark channel={channel} />}
      title={name}
      tag={
        archived ? (
          <Tag label={t('channels.archived')} />
        ) : (
          joined && <Tag label={t('channels.joined')} tone="success" />
        )
      }
      subtitle={t(topic ? 'channels.membersAndTopic' : 'channels.memberCount', { count: memberCount, topic })}
      onPress={() => navigate('Channel', { workspaceId, channelId: id })}
      actions={
        can.join && (
          <Button
            variant="secondary"
            label={t('channels.join')}
            aria-label={t('channels.joinNamed', { name })}
            onPress={() => void joinChannel(id)}
          />
        )
      }
    />
  );
}

export default function BrowseChannelsScreen({ workspaceId }: RouteParams['BrowseChannels']): ReactElement {
  const { t } = useTranslation();
  const channels = useChannels();
  const [query, setQuery] = useState('');
  const matches = ({ kind, name, topic }: Channel) =>
    kind === 'channel' && matchesQuery(`${name} ${topic}`, query);
  return (
    <Screen
      title={t('channels.browse')}
      width="column"
      actions={
        <IconButton icon="add" label={t('channels.create')} onPress={() => openCreateChannel(workspaceId)} />
      }
    >
      <View style={styles.search}>
        <SearchField label={t('channels.find')} onChangeText={setQuery} />
      </View>
      <QueryView query={channels}>
        {(all) => (
          <List
            data={all.filter(matches).sort((a, b) => Number(a.archived) - Number(b.archived))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <BrowseRow channel={item} />}
            ListEmptyComponent={NoMatches}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { padding: space.lg, paddingBottom: space.sm } });
