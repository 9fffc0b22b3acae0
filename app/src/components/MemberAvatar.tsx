import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@/state/members';
import { usePresenceIsLive } from '@/state/presence';
import { Avatar } from './Avatar';
import { PresenceMark } from './PresenceMark';

interface Props {
  memberId: string;
  /** Stands in until the directory has loaded. */
  name?: string;
  size?: number;
  showPresence?: boolean;
}

export function MemberAvatar({ memberId, name = '', size = 32, showPresence = true }: Props): ReactElement {
  const member = useMember(memberId);
  const live = usePresenceIsLive();
  return (
    <View style={{ width: size, height: size }}>
      <Avatar
        name={member?.displayName ?? name}
        size={size}
        imageUrl={member?.avatarUrl}
        icon={member?.icon}
      />
      {showPresence && live && member && !member.leftAt && (
        <View style={styles.mark}>
          <PresenceMark presence={member.presence} size={Math.round(size * 0.3)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute', right: -2, bottom: -2 } });
