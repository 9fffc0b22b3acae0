import type { Message } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { openMessage } from '@/navigation/openMessage';
import { useMember } from '@/state/members';
import { makeStyles, size, space } from '@/theme';

/** What a message quotes. Pressing it goes to the source. */
export function Quote({ message, quotedId }: { message: Message; quotedId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quote } = message;
  const author = useMember(quote?.authorId);
  if (!quote) {
    return (
      <View style={styles.quote}>
        <Text tone="secondary">{t('messages.deleted')}</Text>
      </View>
    );
  }
  return (
    <Pressable
      role="link"
      style={[styles.quote, styles.target]}
      onPress={() => openMessage({ ...message, id: quotedId, parentId: quote.parentId })}
    >
      <Text variant="small" weight="semibold" numberOfLines={1}>
        {author?.displayName ?? quote.authorName}
      </Text>
      <Text variant="small" tone="secondary" numberOfLines={2}>
        {quote.excerpt || t('messages.attachment')}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: {
    marginVertical: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.inset,
  },
  target: { minHeight: size.touch },
}));
