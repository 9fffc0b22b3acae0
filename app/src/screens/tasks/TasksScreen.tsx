import { taskApi, TaskStatus } from '@aiteam/contract/tasks';
import { useState, type ReactElement } from 'react';
import { isRefusal, useApi } from '@/api';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorRow } from '@/components/ErrorRow';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/layers';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { InWorkspace } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useLayout } from '@/theme';
import { Board } from './Board';
import { BoardFilters, type Filters } from './BoardFilters';
import { NewTaskSheet } from './NewTaskSheet';

/** The workspace's board, or one channel's. */
export default function TasksScreen({
  workspaceId,
  channelId,
}: InWorkspace & { channelId?: string }): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({});
  const params = { id: workspaceId };
  const filter = { channelId, assigneeId: filters.assigneeId };
  const counts = useApi(taskApi.counts, { params, query: filter });
  const statuses = filters.status ? [filters.status] : TaskStatus.options;
  const newTask = () => openSheet((close) => <NewTaskSheet channelId={channelId} onClose={close} />);
  const add = { label: t('tasks.newTask'), onPress: newTask };
  const isCramped = useLayout() === 'phone' && channelId !== undefined;

  function content(): ReactElement {
    if (isRefusal(counts.error)) return <ErrorRow error={counts.error} onRetry={counts.refetch} />;
    if (statuses.some((status) => counts.data?.[status] !== 0))
      return <Board key={filters.status} statuses={statuses} filter={filter} counts={counts.data} />;
    return filters.status || filters.assigneeId ? (
      <EmptyState
        icon="filter-outline"
        title={t('tasks.noMatchTitle')}
        message={t('tasks.noMatchMessage')}
        action={{ label: t('tasks.clearFilters'), onPress: () => setFilters({}) }}
      />
    ) : (
      <EmptyState
        icon="checkbox-outline"
        title={t('tasks.emptyTitle')}
        message={t('tasks.emptyMessage')}
        action={add}
      />
    );
  }

  return (
    <Screen
      ground="page"
      title={t(channelId ? 'tasks.channelTasks' : 'nav.tasks')}
      subtitle={useChannelLabel(channelId)}
      actions={
        isCramped ? <IconButton icon="add" {...add} /> : <Button variant="plain" icon="add" {...add} />
      }
    >
      <BoardFilters filters={filters} onChange={setFilters} />
      {content()}
    </Screen>
  );
}
