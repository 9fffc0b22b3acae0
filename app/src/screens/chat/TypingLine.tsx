import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { useTypists } from './typing';

/** Keeps its height when nobody types, so that the messages do not jump. */
export function TypingLine({
  channelId,
  parentId,
}: {
  channelId: string;
  parentId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const typists = useTypists(channelId, parentId);
  const name = useMember(typists[0])?.displayName;
  return (
    <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.line}>
      {typists.length > 1 ? t('chat.typingSeveral') : name && t('chat.typingOne', { name })}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 20, paddingHorizontal: space.lg, paddingTop: 2 } });
