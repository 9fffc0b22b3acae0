import { taskApi } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { isRefusal, useApi } from '@/api';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { makeStyles, radius, size, space } from '@/theme';
import { StatusPill } from './TaskTags';

/** A task's live status, under the message that it came from. Nothing for a reader who cannot see it. */
export function TaskChip({ taskId }: { taskId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: task, error } = useApi(taskApi.get, { params: { id: taskId } });
  if (!task || isRefusal(error)) return null;
  return (
    <Pressable
      aria-label={t('tasks.chipLabel', { title: task.title, status: t(`tasks.status.${task.status}`) })}
      onPress={() => navigate('Task', { workspaceId: task.workspaceId, taskId })}
      style={styles.chip}
    >
      <StatusPill status={task.status} />
      <Text variant="small" numberOfLines={1} style={styles.title}>
        {task.title}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  title: { flexShrink: 1 },
}));
