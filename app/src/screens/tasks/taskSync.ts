import type { List } from '@aiteam/contract/fields';
import { taskApi, type Task, type TaskStatus } from '@aiteam/contract/tasks';
import type { InfiniteData } from '@tanstack/react-query';
import { hasCode, patchCache, queryClient, refresh, request } from '@/api';
import { keyOf, PAGES, refreshQueries } from '@/api/cache';
import { toast } from '@/components/toast';
import type { AccountService } from '@/state/account';
import { onServerEvent } from '@/state/connection';
import { withoutTask, withTask, type ColumnFilter } from './columns';

type Pages = List<Task>[];

/** Sorts above every real position, until the server gives one. */
const TOP = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The newest version seen of each task, so that a late answer cannot undo a newer event. */
const versions = new Map<string, number>();

function patchColumns(workspaceId: string, update: (pages: Pages, filter: ColumnFilter) => Pages): void {
  const [path] = keyOf(taskApi.list, { params: { id: workspaceId } });
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [path] })) {
    const { queryKey, state } = query;
    const paged = queryKey[2] === PAGES;
    if (paged) {
      queryClient.setQueryData<InfiniteData<List<Task>>>(
        queryKey,
        (data) => data && { ...data, pages: update(data.pages, queryKey[1] as ColumnFilter) },
      );
    }
    // A list that is on its way, or out of sight, may lack more than this change.
    if (!paged || state.fetchStatus === 'fetching' || !query.isActive())
      void refreshQueries({ queryKey, exact: true });
  }
}

function show(task: Task): void {
  if (task.version < (versions.get(task.id) ?? 0)) return;
  versions.set(task.id, task.version);
  patchColumns(task.workspaceId, (pages, filter) => withTask(pages, task, filter));
  patchCache(taskApi.get, { id: task.id }, (detail) => ({ ...detail, ...task }));
}

/** Only the server knows the counts of paged columns, and what the viewer may now do. */
function refreshAround(tasks: Pick<Task, 'id' | 'workspaceId'>[]): void {
  for (const { id } of tasks) void refresh(taskApi.get, { id });
  for (const id of new Set(tasks.map((task) => task.workspaceId))) void refresh(taskApi.counts, { id });
}

export function applyTasks(tasks: Task[]): void {
  tasks.forEach(show);
  refreshAround(tasks);
}

export function removeTasks(tasks: Pick<Task, 'id' | 'workspaceId'>[]): void {
  for (const { id, workspaceId } of tasks) patchColumns(workspaceId, (pages) => withoutTask(pages, id));
  refreshAround(tasks);
}

export type TaskPlacement = Pick<Task, 'channelId' | 'assigneeId' | 'dueAt'>;

/** Shows the change at once, and takes it back if the server refuses. */
export async function changeTask(
  task: Task,
  body: Partial<TaskPlacement & { status: TaskStatus }>,
): Promise<void> {
  show({ ...task, ...body, position: body.status ? TOP : task.position });
  try {
    applyTasks([await request(taskApi.update, { params: { id: task.id }, body })]);
  } catch (error) {
    applyTasks([task]);
    // It may be the task itself that has gone.
    if (hasCode(error, 'not_found')) void refresh(taskApi.list, { id: task.workspaceId });
    toast.failure(error);
  }
}

export const taskSync: AccountService = {
  start() {
    const stops = [
      onServerEvent('task.updated', applyTasks),
      onServerEvent('task.removed', removeTasks),
      () => versions.clear(),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
