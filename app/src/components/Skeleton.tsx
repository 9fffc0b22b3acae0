import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space } from '@/theme';

const WIDTHS = ['45%', '62%', '38%', '54%'] as const;

/** Grey rows that hold a list's place while it loads. */
export function Skeleton({ rows = 5 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rows + 1) }]}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: WIDTHS[index % WIDTHS.length] }]} />
            <View style={[styles.line, styles.secondLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  avatar: { width: 36, height: 36, borderRadius: radius.pill, backgroundColor: colors.pressed },
  lines: { flex: 1, gap: space.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.pressed },
  secondLine: { width: '28%' },
}));
