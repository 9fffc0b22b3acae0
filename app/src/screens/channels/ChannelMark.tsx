import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { MemberAvatar } from '@/components/MemberAvatar';
import { Text } from '@/components/Text';
import { useMe } from '@/state/session';
import type { Tone } from '@/theme';

/** The other member of a DM, or you in your notes to yourself. Undefined for a channel. */
export function peerIdOf({ kind, memberIds }: Channel, myId: string): string | undefined {
  return kind === 'dm' ? (memberIds?.find((id) => id !== myId) ?? myId) : undefined;
}

export const usePeerId = (channel: Channel): string | undefined => peerIdOf(channel, useMe().id);

interface Props {
  channel: Channel;
  size?: number;
  tone?: Tone;
}

/** What stands before a conversation's name: a hash, a lock, an archive box, or the other member. */
export function ChannelMark({ channel, size = 20, tone = 'secondary' }: Props): ReactElement {
  const peerId = usePeerId(channel);
  if (peerId) return <MemberAvatar memberId={peerId} name={channel.name} size={size} />;
  return (
    <View aria-hidden style={styles.mark}>
      {channel.archived || channel.isPrivate ? (
        <Icon name={channel.archived ? 'archive-outline' : 'lock-closed-outline'} size={18} tone={tone} />
      ) : (
        <Text variant="subheading" weight="regular" tone={tone}>
          #
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { minWidth: 20, alignItems: 'center' } });
