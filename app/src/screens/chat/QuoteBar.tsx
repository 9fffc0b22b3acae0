import { plainText } from '@aiteam/contract/markdown';
import type { Message } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, space } from '@/theme';

export function QuoteBar({ message, onRemove }: { message: Message; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {t('chat.quoting', { name: message.authorName })}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {plainText(message.text) || t('chat.files', { count: message.attachments.length })}
        </Text>
      </View>
      <IconButton icon="close" label={t('chat.removeQuote')} onPress={onRemove} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  texts: { flex: 1, paddingLeft: space.sm, borderLeftWidth: 3, borderColor: colors.accent },
}));
