import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { makeStyles, tint, useTheme } from '@/theme';

/** A tinted row about a call, under a screen's header. */
export function CallStrip({ tone, ...row }: ListRowProps & { tone: 'accent' | 'success' }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ground}>
      <View style={{ backgroundColor: tint(colors[tone]) }}>
        <ListRow bold lines={1} leading={<Icon name="call" tone={tone} />} {...row} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
}));
