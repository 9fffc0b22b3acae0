import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';
import { Text } from './Text';

const MOST_SHOWN = 99;

export const badgeText = (count: number): string => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : `${count}`);

/** A count, or nothing at 0. `inverted` is for a row that is filled with the accent. */
export function Badge({
  count,
  inverted,
  testID,
}: {
  count: number;
  inverted?: boolean;
  testID?: string;
}): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View testID={testID} style={[styles.badge, inverted && styles.inverted]}>
      <Text variant="micro" tone={inverted ? 'accent' : 'onAccent'} maxFontSizeMultiplier={1.3}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  inverted: { backgroundColor: colors.onAccent },
}));
