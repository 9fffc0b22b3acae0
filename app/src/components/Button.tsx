import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const TONES = { primary: 'onAccent', secondary: 'text', plain: 'accent', danger: 'onAccent' } as const;

interface Props extends Omit<PressableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      {...props}
      feedback={tone === 'onAccent' ? 'fade' : 'shade'}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text tone={tone} weight="semibold" center style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.error },
}));
