import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, tint, useTheme } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** A tinted line of explanation, inside a screen or a form. */
export function Notice({ text, tone = 'accent', action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint(colors[tone]) }]}
    >
      <Icon name={ICONS[tone]} tone={tone} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  text: { flex: 1 },
  action: { maxWidth: '45%', marginRight: -space.xs },
});
