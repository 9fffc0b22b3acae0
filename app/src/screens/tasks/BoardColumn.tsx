import { taskApi, type Task, type TaskFilter, type TaskStatus } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { DropZone } from '@/platform/dragAndDrop';
import { useWorkspaceId } from '@/state/workspace';
import { makeStyles, radius, space, tint, useLayout } from '@/theme';
import { TaskCard } from './TaskCard';
import { changeTask } from './taskSync';
import { statusLooks } from './TaskTags';

interface Props {
  status: TaskStatus;
  filter: TaskFilter;
  dragged: Task | undefined;
  onDrag: (task: Task | undefined) => void;
}

export function BoardColumn({ status, filter, dragged, onDrag }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tasks = usePagedApi(taskApi.list, { params: { id: useWorkspaceId() }, query: { ...filter, status } });
  const lane = useLayout() !== 'phone';
  const incoming = dragged?.status === status ? undefined : dragged;

  function drop(task: Task): void {
    // The card leaves its column, and with it the page, before it hears that the drag has ended.
    onDrag(undefined);
    void changeTask(task, { status });
  }

  return (
    <DropZone onDrop={incoming && (() => drop(incoming))}>
      <View testID={`column-${status}`} style={[styles.column, lane && styles.lane, incoming && styles.open]}>
        <PagedList
          query={tasks}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TaskCard task={item} onDrag={onDrag} />}
          empty={<EmptyState compact icon={statusLooks[status].icon} title={t('tasks.emptyColumn')} />}
        />
      </View>
    </DropZone>
  );
}

export function ColumnTitle({ status, count }: { status: TaskStatus; count?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text role="heading" aria-level={2} weight="semibold" numberOfLines={1}>
        {t(`tasks.status.${status}`)}
      </Text>
      <Text testID={`count-${status}`} tone="secondary">
        {count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: { flex: 1, borderRadius: radius.lg },
  lane: { marginBottom: space.lg, padding: space.xs, backgroundColor: colors.hover },
  open: { backgroundColor: tint(colors.accent) },
  title: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.xs },
}));
