import type { Message } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';

export function ReplyCount({ message: { replyCount, lastReplyAt } }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.line}>
      <Icon name="chatbubbles-outline" size={16} tone="accent" />
      <Text variant="small" weight="semibold" tone="accent">
        {t('messages.replies', { count: replyCount })}
      </Text>
      {lastReplyAt && (
        <Text variant="caption" tone="secondary">
          {format.relative(lastReplyAt)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
