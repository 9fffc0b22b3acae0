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
      <View style={styles.words}>
        <Icon name={ICONS[tone]} tone={tone} />
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  // A long button drops below, and leaves the words this much room.
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1 },
  action: { marginLeft: 'auto', marginRight: -space.xs },
});
