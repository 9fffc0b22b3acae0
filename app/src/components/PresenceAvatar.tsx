import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@/state/members';
import { usePresence } from '@/state/presence';
import { Avatar } from './Avatar';
import { PresenceMark } from './PresenceMark';

/** Any smaller and the four shapes look alike. */
const SMALLEST_MARK = 8;

function LiveMark({ memberId, size }: { memberId: string; size: number }): ReactElement | null {
  const state = usePresence(memberId);
  if (!state) return null;
  return (
    <View style={styles.mark}>
      <PresenceMark presence={state.presence} size={size} />
    </View>
  );
}

export interface PresenceAvatarProps {
  memberId: string;
  /** Stands in until the directory has loaded. */
  name?: string;
  size?: number;
  /** Drawn over the picture and under the mark. */
  children?: ReactNode;
}

/** A member's picture and live mark. Screens use `MemberAvatar`, which also opens their card. */
export function PresenceAvatar({
  memberId,
  name = '',
  size = 32,
  children,
}: PresenceAvatarProps): ReactElement {
  const member = useMember(memberId);
  return (
    <View style={{ width: size, height: size }}>
      <Avatar
        name={member?.displayName ?? name}
        size={size}
        imageUrl={member?.avatarUrl}
        icon={member?.icon}
      />
      {children}
      <LiveMark memberId={memberId} size={Math.max(SMALLEST_MARK, Math.round(size * 0.3))} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', right: -2, bottom: -2, pointerEvents: 'none' },
});
