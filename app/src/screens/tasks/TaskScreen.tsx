import { plainText } from '@aiteam/contract/markdown';
import { taskApi, type TaskDetail } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefusal, useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/components/MemberAvatar';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { goBack } from '@/navigation/navigate';
import { openMessage } from '@/navigation/openMessage';
import type { RouteParams } from '@/navigation/types';
import { MessageText } from '@/screens/messages/MessageText';
import { TaskReceipts } from '@/screens/runs/Receipts';
import { space } from '@/theme';
import { EditTaskSheet } from './EditTaskSheet';
import { PlacementFields } from './PlacementFields';
import { TaskHistory } from './TaskHistory';
import { changeTask, removeTasks } from './taskSync';
import { DueTag, statusLooks, StatusPill } from './TaskTags';

function TaskActions({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation();
  const remove = useAction(taskApi.delete, {
    onSuccess() {
      goBack();
      removeTasks([task]);
    },
  });

  async function askToDelete(): Promise<void> {
    const question = { title: t('tasks.deleteTitle'), message: t('tasks.deleteMessage') };
    if (await confirm({ ...question, action: t('common.delete'), destructive: true }))
      remove.mutate({ params: { id: task.id } });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('tasks.editTask')}
        onPress={() => openSheet((close) => <EditTaskSheet task={task} onClose={close} />)}
      />
      {task.can.delete && (
        <IconButton icon="trash-outline" label={t('tasks.deleteTask')} onPress={() => void askToDelete()} />
      )}
    </>
  );
}

function Summary({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation();
  const moves = task.can.moveTo.filter((status) => status !== task.status);
  return (
    <SectionCard padded>
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {task.title}
      </Text>
      <View testID="task-state" style={styles.wrap}>
        <StatusPill status={task.status} />
        <DueTag task={task} />
      </View>
      <TaskReceipts taskId={task.id} />
      {task.description ? <MessageText text={task.description} /> : null}
      <View style={styles.wrap}>
        {moves.map((status) => (
          <Button
            key={status}
            variant="secondary"
            icon={statusLooks[status].icon}
            label={t('tasks.moveTo', { status: t(`tasks.status.${status}`) })}
            onPress={() => void changeTask(task, { status })}
            style={styles.move}
          />
        ))}
      </View>
    </SectionCard>
  );
}

function Details({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation();
  const { sourceMessage: source } = task;
  return (
    <>
      <Summary task={task} />
      <SectionCard padded>
        <PlacementFields value={task} onChange={(change) => void changeTask(task, change)} />
      </SectionCard>
      {source && (
        <SectionCard title={t('tasks.sourceMessage')}>
          <ListRow
            chevron
            leading={<MemberAvatar memberId={source.authorId} name={source.authorName} />}
            title={source.authorName}
            lines={2}
            subtitle={plainText(source.text)}
            onPress={() => openMessage(source)}
          />
        </SectionCard>
      )}
      <TaskHistory taskId={task.id} />
    </>
  );
}

export default function TaskScreen({ taskId }: RouteParams['Task']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(taskApi.get, { params: { id: taskId } });
  const actions = query.data && !isRefusal(query.error) && <TaskActions task={query.data} />;
  return (
    <Screen scroll title={t('nav.task')} actions={actions}>
      <QueryView query={query}>{(task) => <Details key={task.id} task={task} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  move: { flexGrow: 1 },
});
