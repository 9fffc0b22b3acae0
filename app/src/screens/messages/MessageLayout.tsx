import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/MemberAvatar';
import { AgentTag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/state/members';
import { space } from '@/theme';

interface Props {
  authorId: string;
  /** Stands in until the directory has loaded. */
  authorName: string;
  createdAt: string;
  /** Follows a message by the same author, so it needs no avatar or name. */
  grouped?: boolean;
  /** Says how long ago it was, for lists that have no day dividers. */
  dated?: boolean;
  children?: ReactNode;
}

const AVATAR_SIZE = 36;

export function MessageLayout({
  authorId,
  authorName,
  createdAt,
  grouped,
  dated,
  children,
}: Props): ReactElement {
  const author = useMember(authorId);
  const format = useFormat();
  return (
    <View style={[styles.row, !grouped && styles.first]}>
      <View style={styles.gutter}>
        {!grouped && <MemberAvatar memberId={authorId} name={authorName} size={AVATAR_SIZE} />}
      </View>
      <View style={styles.content}>
        {!grouped && (
          <View style={styles.byline}>
            <Text variant="message" weight="semibold" numberOfLines={1} style={styles.name}>
              {author?.displayName ?? authorName}
            </Text>
            {author?.memberType === 'agent' && <AgentTag />}
            <Text variant="caption" tone="secondary" style={styles.time}>
              {dated ? format.relative(createdAt) : format.time(createdAt)}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  first: { paddingTop: space.sm },
  gutter: { width: AVATAR_SIZE },
  content: { flex: 1, minWidth: 0, gap: 2 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
