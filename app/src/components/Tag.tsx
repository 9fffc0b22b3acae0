import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { radius, solidTint, space, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Rounder and roomier, for a status. */
  pill?: boolean;
}

export function Tag({ label, tone = 'secondary', icon, pill }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tag, pill && styles.pill, { backgroundColor: solidTint(colors[tone], colors.card) }]}
    >
      {icon && <Icon name={icon} size={pill ? 14 : 12} tone={tone} />}
      <Text
        variant={pill ? 'caption' : 'micro'}
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function AgentTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t('common.agentTag')} tone="accent" />;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
