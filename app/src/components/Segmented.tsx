import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onAccent' : 'text';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            feedback={chosen ? 'fade' : 'shade'}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text variant="small" weight="semibold" tone={tone} center style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    gap: 2,
    borderRadius: radius.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
