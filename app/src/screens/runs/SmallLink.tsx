import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function SmallLink({ icon, label, onPress }: Props): ReactElement {
  return (
    <Pressable aria-label={label} feedback="fade" onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="small" tone="accent" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
