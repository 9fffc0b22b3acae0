import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { radius, size } from '@/theme';

export function EmojiButton({ emoji, ...pressable }: { emoji: string } & PressableProps): ReactElement {
  return (
    <Pressable {...pressable} style={styles.button}>
      <Text variant="title" selectable={false}>
        {emoji}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
