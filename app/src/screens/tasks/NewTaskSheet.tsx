import { plainText } from '@aiteam/contract/markdown';
import type { Message } from '@aiteam/contract/messages';
import { taskApi, titleFromMessage, type Task } from '@aiteam/contract/tasks';
import { useState, type ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useWorkspaceId } from '@/state/workspace';
import { PlacementFields } from './PlacementFields';
import { applyTasks, type TaskPlacement } from './taskSync';
import { TaskText } from './taskText';

interface Props {
  channelId?: string;
  /** Fills in the title and channel, and becomes the task's source. */
  message?: Pick<Message, 'id' | 'channelId' | 'text'>;
  onClose: () => void;
}

export function NewTaskSheet({ channelId, message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const form = useForm(TaskText, {
    title: titleFromMessage(plainText(message?.text ?? '')),
    description: '',
  });
  const [placement, setPlacement] = useState<TaskPlacement>({
    channelId: message?.channelId ?? channelId ?? null,
    assigneeId: null,
    dueAt: null,
  });

  function announce(task: Task): void {
    applyTasks([task]);
    const onPress = () => navigate('Task', { workspaceId, taskId: task.id });
    toast.success(t('tasks.created'), { action: { label: t('tasks.open'), onPress } });
  }

  return (
    <FormSheet
      title={t('tasks.newTask')}
      form={form}
      submitLabel={t('common.create')}
      onSubmit={({ title, description }) =>
        request(taskApi.create, {
          params: { id: workspaceId },
          body: { ...placement, title, description: description || null, sourceMessageId: message?.id },
        })
      }
      onDone={announce}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('tasks.title')} autoFocus={!message} />
      <TextField form={form} name="description" label={t('tasks.description')} multiline />
      <PlacementFields value={placement} onChange={(change) => setPlacement({ ...placement, ...change })} />
    </FormSheet>
  );
}
