import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';
import { EmojiButton } from './EmojiButton';

const QUICK_EMOJI = ['👍', '❤️', '😂', '🎉', '👀'];

interface Props {
  onPick: (emoji: string) => void;
  onMore: () => void;
}

export function QuickReactions({ onPick, onMore }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {QUICK_EMOJI.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          aria-label={t('messages.reactWith', { emoji })}
          onPress={() => onPick(emoji)}
        />
      ))}
      <IconButton
        icon="add-circle-outline"
        tone="secondary"
        label={t('messages.moreReactions')}
        onPress={onMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.md },
});
