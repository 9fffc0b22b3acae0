import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. The platform's own would be a second control inside it, so the track is drawn. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      {...row}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 44,
    height: 26,
    paddingHorizontal: 3,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.secondary,
    backgroundColor: colors.inset,
  },
  trackOn: { justifyContent: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));
