import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { radius, size, space } from '@/theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  title: string;
  count?: number;
  collapsed?: boolean;
  /** Makes it collapsible. */
  onToggle?: () => void;
  action?: ReactNode;
}

export function GroupHeader({ title, count, collapsed = false, onToggle, action }: Props): ReactElement {
  const format = useFormat();
  const label = (
    <>
      <Text variant="small" tone="secondary" weight="semibold" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="small" tone="secondary">
          {format.number(count)}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.header}>
      {onToggle ? (
        <Pressable aria-expanded={!collapsed} onPress={onToggle} style={styles.label}>
          {label}
          <Icon name={collapsed ? 'chevron-forward' : 'chevron-down'} size={14} />
        </Pressable>
      ) : (
        <View role="heading" aria-level={2} style={styles.label}>
          {label}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  label: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  title: { flexShrink: 1 },
});
