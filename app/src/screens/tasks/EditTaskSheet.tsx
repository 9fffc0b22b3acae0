import { taskApi, type Task } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { useTranslation } from '@/i18n/translation';
import { applyTasks } from './taskSync';
import { TaskText } from './taskText';

/** Sends only what differs from `task` as it was opened, so a teammate's change to another field stays. */
export function EditTaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const opened = { title: task.title, description: task.description ?? '' };
  const form = useForm(TaskText, opened);
  return (
    <FormSheet
      title={t('tasks.editTask')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async ({ title, description }) => {
        const body = {
          ...(title !== opened.title && { title }),
          ...(description !== opened.description && { description: description || null }),
        };
        applyTasks([await request(taskApi.update, { params: { id: task.id }, body })]);
      }}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('tasks.title')} />
      <TextField form={form} name="description" label={t('tasks.description')} multiline />
    </FormSheet>
  );
}
