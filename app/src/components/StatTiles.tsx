import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';

/** A row of labelled figures. */
export function StatTiles({ stats }: { stats: { label: string; value: number }[] }): ReactElement {
  const styles = useStyles();
  const { number } = useFormat();
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${number(value)}`}
          style={styles.tile}
        >
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <Text variant="heading">{number(value)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inset,
  },
}));
