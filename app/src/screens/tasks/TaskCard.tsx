import { plainText } from '@aiteam/contract/markdown';
import { TaskStatus, type Task } from '@aiteam/contract/tasks';
import { memo, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Icon } from '@/components/Icon';
import { MemberAvatar } from '@/components/MemberAvatar';
import { anchorOf, showMenu } from '@/components/menu';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { Draggable } from '@/platform/dragAndDrop';
import { useMember } from '@/state/members';
import { makeStyles, radius, space, useTheme } from '@/theme';
import { changeTask } from './taskSync';
import { DueTag, statusLooks, StatusPill } from './TaskTags';

interface Props {
  task: Task;
  onDrag: (task: Task | undefined) => void;
}

export const TaskCard = memo(function TaskCard({ task, onDrag }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const assignee = useMember(task.assigneeId);

  function showMoves(event: GestureResponderEvent): void {
    showMenu({
      anchor: anchorOf(event),
      items: TaskStatus.options
        .filter((status) => status !== task.status)
        .map((status) => ({
          label: t('tasks.moveTo', { status: t(`tasks.status.${status}`) }),
          icon: statusLooks[status].icon,
          onPress: () => changeTask(task, { status }),
        })),
    });
  }

  return (
    <Draggable onDrag={(dragging) => onDrag(dragging ? task : undefined)}>
      <Pressable
        testID="task-card"
        feedback="fade"
        onPress={() => navigate('Task', { workspaceId: task.workspaceId, taskId: task.id })}
        onLongPress={showMoves}
        style={[styles.card, { borderLeftColor: colors[statusLooks[task.status].tone] }]}
      >
        <Text variant="message" weight="semibold" numberOfLines={3}>
          {task.title}
        </Text>
        {task.description ? (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {plainText(task.description)}
          </Text>
        ) : null}
        <View style={[styles.row, styles.wrap]}>
          <StatusPill status={task.status} />
          <DueTag task={task} />
        </View>
        <View style={styles.row}>
          {task.assigneeId && <MemberAvatar memberId={task.assigneeId} size={22} />}
          <Text variant="small" tone="secondary" numberOfLines={1} style={styles.assignee}>
            {task.assigneeId ? assignee?.displayName : t('tasks.unassigned')}
          </Text>
          {task.commentCount > 0 && (
            <>
              <Icon name="chatbubble-outline" size={14} />
              <Text variant="caption" tone="secondary">
                {task.commentCount}
              </Text>
            </>
          )}
        </View>
      </Pressable>
    </Draggable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrap: { flexWrap: 'wrap' },
  assignee: { flex: 1 },
}));
