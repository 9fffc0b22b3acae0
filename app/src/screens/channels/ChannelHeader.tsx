import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { anchorOf, showMenu } from '@/components/menu';
import { OfflineLine } from '@/components/OfflineLine';
import { AgentTag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { CallButton } from '@/screens/calls/CallButton';
import { PresenceLine } from '@/screens/presence/PresenceLine';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { ChannelMark, usePeerId } from './ChannelMark';

/** A conversation's name and its menu, as the `titleContent` of its screen. */
export function ChannelHeader({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const peer = useMember(usePeerId(channel));
  const place = { workspaceId: channel.workspaceId, channelId: channel.id };
  const isDm = channel.kind === 'dm';

  function showMore(event: GestureResponderEvent): void {
    showMenu({
      anchor: anchorOf(event),
      items: [
        { label: t('channels.files'), icon: 'folder-outline', onPress: () => navigate('Files', place) },
        { label: t('channels.pinned'), icon: 'pin-outline', onPress: () => navigate('Pinned', place) },
        {
          label: t('channels.tasks'),
          icon: 'checkbox-outline',
          onPress: () => navigate('ChannelTasks', place),
        },
        { label: t('nav.search'), icon: 'search-outline', onPress: () => navigate('Search', place) },
        !isDm && {
          label: t('nav.members'),
          icon: 'people-outline',
          onPress: () => navigate('ChannelMembers', place),
        },
        {
          label: t('nav.settings'),
          icon: 'settings-outline',
          onPress: () => navigate('ChannelSettings', place),
        },
      ],
    });
  }

  return (
    <View style={styles.header}>
      <ChannelMark channel={channel} size={32} />
      <View style={styles.titles}>
        <View style={styles.nameLine}>
          <Text role="heading" variant="label" numberOfLines={1} style={styles.name}>
            {peer?.displayName ?? channel.name}
          </Text>
          {peer?.memberType === 'agent' && <AgentTag />}
        </View>
        <OfflineLine>
          {isDm ? (
            <PresenceLine memberId={peer?.memberId} />
          ) : (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {channel.topic || t('channels.memberCount', { count: channel.memberCount })}
            </Text>
          )}
        </OfflineLine>
      </View>
      {(!isDm || peer?.memberType === 'person') && <CallButton channel={channel} />}
      <IconButton
        icon="chatbubbles-outline"
        label={t('channels.threads')}
        onPress={() => navigate('Threads', place)}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingLeft: space.sm },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
