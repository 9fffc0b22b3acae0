import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space, useTheme } from '@/theme';

export function Divider({ label, urgent }: { label: string; urgent?: boolean }): ReactElement {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: urgent ? colors.error : colors.border }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <Text variant="caption" weight="semibold" tone={urgent ? 'error' : 'secondary'}>
        {label}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  line: { flex: 1, height: 1 },
});
