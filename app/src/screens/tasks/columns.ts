import type { List } from '@aiteam/contract/fields';
import type { Task, TaskFilter, TaskStatus } from '@aiteam/contract/tasks';

export type ColumnFilter = TaskFilter & { status?: TaskStatus };

const matches = (task: Task, { status, channelId, assigneeId }: ColumnFilter): boolean =>
  (!status || status === task.status) &&
  (!channelId || channelId === task.channelId) &&
  (!assigneeId || assigneeId === (task.assigneeId ?? 'none'));

export const withoutTask = (pages: List<Task>[], id: string): List<Task>[] =>
  pages.map((page) => ({ ...page, items: page.items.filter((task) => task.id !== id) }));

/** Puts a task where the server would list it. One that belongs past the loaded pages waits for its page. */
export function withTask(pages: List<Task>[], task: Task, filter: ColumnFilter): List<Task>[] {
  const rest = withoutTask(pages, task.id);
  if (!matches(task, filter)) return rest;
  // A page's cursor is the position that it ends at.
  const home = rest.find(({ nextCursor }) => nextCursor === null || task.position >= nextCursor);
  return rest.map((page) =>
    page === home
      ? { ...page, items: [task, ...page.items].sort((a, b) => (a.position < b.position ? 1 : -1)) }
      : page,
  );
}
