import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, size, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Shows that it opens a picker. */
  dropdown?: boolean;
  onPress: () => void;
}

export function Chip({ label, selected = false, icon, dropdown, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Pressable
      {...(!dropdown && { role: 'checkbox', 'aria-checked': selected })}
      feedback="fade"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" weight="semibold" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** One scrolling row of chips. Pass `onClear` while a filter is on. */
export function ChipRow({ onClear, children }: { onClear?: () => void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
      {onClear && <Button variant="plain" label={t('common.clear')} onPress={onClear} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minHeight: 32,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
