import type { TaskCounts, TaskStatus } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, size, space } from '@/theme';

interface Props {
  statuses: TaskStatus[];
  counts: TaskCounts | undefined;
  page: number;
  onPick: (page: number) => void;
}

/** Names and counts every column of a phone's board, where only one is in view. */
export function ColumnTabs({ statuses, counts, page, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {statuses.map((status, index) => {
        const name = t(`tasks.status.${status}`);
        const count = counts?.[status];
        const tone = index === page ? 'accent' : 'secondary';
        return (
          <Pressable
            key={status}
            role="tab"
            aria-selected={index === page}
            aria-label={count === undefined ? name : t('tasks.columnWithCount', { status: name, count })}
            onPress={() => onPick(index)}
            style={[styles.tab, index === page && styles.selected]}
          >
            <Text variant="label" tone={tone}>
              {count ?? ' '}
            </Text>
            <Text variant="caption" weight="semibold" tone={tone} center>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', marginHorizontal: space.lg, marginBottom: space.md },
  tab: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selected: { borderBottomColor: colors.accent },
}));
