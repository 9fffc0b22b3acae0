import type { Message, Notice } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { useMember } from '@/state/members';
import { space } from '@/theme';

export function NoticeLine({ message, notice }: { message: Message; notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const author = useMember(message.authorId)?.displayName ?? message.authorName;
  return (
    <Text variant="small" tone="secondary" center style={styles.line}>
      {t(`messages.notice.${notice.code}`, { author, name: notice.values.name ?? '' })}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
