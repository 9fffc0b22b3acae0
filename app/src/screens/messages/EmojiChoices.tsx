import { createRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/layers';
import { Pressable } from '@/components/Pressable';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { radius, size, space } from '@/theme';
import { PICKER_EMOJI, QUICK_EMOJI } from './emojiSets';

type Pick = (emoji: string) => void;

function EmojiButton({ emoji, onPick }: { emoji: string; onPick: Pick }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      aria-label={t('messages.reactWith', { emoji })}
      style={styles.emoji}
      onPress={() => onPick(emoji)}
    >
      <Text variant="title" selectable={false}>
        {emoji}
      </Text>
    </Pressable>
  );
}

export function QuickReactions({ onPick, onMore }: { onPick: Pick; onMore: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.quick}>
      {QUICK_EMOJI.map((emoji) => (
        <EmojiButton key={emoji} emoji={emoji} onPick={onPick} />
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

export function pickEmoji(onPick: Pick): void {
  const sheet = createRef<SheetHandle>();
  const pick: Pick = (emoji) => sheet.current?.close(() => onPick(emoji));
  openSheet((close) => (
    <Sheet ref={sheet} title={i18n.t('messages.addReaction')} onClose={close}>
      <View style={styles.grid}>
        {PICKER_EMOJI.map((emoji) => (
          <EmojiButton key={emoji} emoji={emoji} onPick={pick} />
        ))}
      </View>
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  emoji: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  quick: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
