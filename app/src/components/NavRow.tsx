import type { ReactElement, ReactNode } from 'react';
import { makeStyles, radius, size, space } from '@/theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  selected?: boolean;
  /** For a conversation with something unread. */
  bold?: boolean;
  /** For a muted conversation. */
  quiet?: boolean;
  badge?: number;
}

/** A row of the sidebar or of Home: a destination, a channel or a DM. */
export function NavRow({
  label,
  icon,
  leading,
  trailing,
  selected,
  bold,
  quiet,
  badge = 0,
  ...press
}: Props): ReactElement {
  const styles = useStyles();
  const idleTone = quiet ? 'secondary' : 'text';
  return (
    <Pressable
      aria-current={selected ? 'page' : undefined}
      {...press}
      feedback={selected ? 'fade' : 'shade'}
      style={[styles.row, selected && styles.selected]}
    >
      {icon ? <Icon name={icon} tone={selected ? 'onAccent' : 'secondary'} /> : leading}
      <Text
        variant="message"
        tone={selected ? 'onAccent' : idleTone}
        weight={bold ? 'bold' : selected ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
      <Badge count={badge} inverted={selected} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.accent },
  label: { flex: 1 },
}));
