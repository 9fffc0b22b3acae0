import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The most lines that the title and the subtitle each take. For a preview of what people typed. */
  lines?: number;
  bold?: boolean;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Right after the title. */
  tag?: ReactNode;
  /** Quiet text at the right, such as a time or the current choice. */
  detail?: string;
  trailing?: ReactNode;
  chevron?: boolean;
  /** Buttons of its own, which sit beside the pressable part because buttons cannot nest. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  lines,
  bold,
  tone,
  icon,
  leading,
  tag,
  detail,
  trailing,
  chevron,
  actions,
  style,
  ...press
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="message"
            tone={tone}
            weight={bold ? 'semibold' : 'regular'}
            numberOfLines={lines}
            style={styles.shrink}
          >
            {title}
          </Text>
          {tag}
        </View>
        {subtitle ? (
          <Text variant="small" tone="secondary" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail ? (
        <Text variant="small" tone="secondary" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} />}
    </>
  );
  const rowStyle = [styles.row, actions ? styles.besideActions : null, style];
  const row = press.onPress ? (
    <Pressable {...press} style={rowStyle}>
      {content}
    </Pressable>
  ) : (
    <View testID={press.testID} style={rowStyle}>
      {content}
    </View>
  );
  if (!actions) return row;
  return (
    <View style={styles.withActions}>
      {row}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // A browser would not let it get narrower than its longest word, such as an email address.
  shrink: { flexShrink: 1, minWidth: 0 },
  detail: { maxWidth: '45%', textAlign: 'right' },
  withActions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  besideActions: { flex: 1, paddingRight: space.sm },
});
