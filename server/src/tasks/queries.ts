import type { QueryOf, ResponseOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import {
  TaskStatus,
  type Task,
  type taskApi,
  type TaskCounts,
  type TaskDetail,
  type TaskEvent,
  type TaskFilter,
} from '@aiteam/contract/tasks';
import { and, count, desc, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { findChannelAccess } from '../channels/policy';
import { accessWorkspace } from '../members/policy';
import { messagesById } from '../messages/present';
import type { Actor, Person } from '../platform/actor';
import { keepingPlans, together, transact, type Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { toPage } from '../platform/lists';
import { accessTask, isVisibleTask, mayDelete } from './policy';
import { taskEvents, tasks } from './tables';

type Board = ResponseOf<typeof taskApi.board>;

async function filtered(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  filter: TaskFilter,
): Promise<SQL | undefined> {
  await accessWorkspace(ctx, actor, workspaceId);
  return and(
    isVisibleTask(actor, workspaceId),
    when(filter.channelId, (id) => eq(tasks.channelId, id)),
    when(filter.assigneeId, (id) => (id === 'none' ? isNull(tasks.assigneeId) : eq(tasks.assigneeId, id))),
  );
}

async function readPage(
  ctx: Context,
  scope: SQL | undefined,
  { status, cursor, limit }: QueryOf<typeof taskApi.list>,
): Promise<List<Task>> {
  const rows = await ctx.db
    .select()
    .from(tasks)
    .where(
      and(
        scope,
        when(status, (is) => eq(tasks.status, is)),
        when(cursor, (position) => lt(tasks.position, position)),
      ),
    )
    .orderBy(desc(tasks.position))
    .limit(limit + 1);
  return toPage(rows, limit, (task) => task.position);
}

export async function listTasks(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  query: QueryOf<typeof taskApi.list>,
): Promise<List<Task>> {
  return readPage(ctx, await filtered(ctx, actor, workspaceId, query), query);
}

async function countByStatus(ctx: Context, scope: SQL | undefined): Promise<TaskCounts> {
  const counts: TaskCounts = { todo: 0, in_progress: 0, in_review: 0, done: 0 };
  const rows = await ctx.db
    .select({ status: tasks.status, count: count() })
    .from(tasks)
    .where(scope)
    .groupBy(tasks.status);
  for (const row of rows) counts[row.status] = row.count;
  return counts;
}

export async function countTasks(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  filter: TaskFilter,
): Promise<TaskCounts> {
  return countByStatus(ctx, await filtered(ctx, actor, workspaceId, filter));
}

export async function getBoard(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  filter: TaskFilter,
): Promise<Board> {
  const scope = await filtered(ctx, actor, workspaceId, filter);
  const [counts, ...pages] = await transact(keepingPlans(ctx), (ctx) =>
    together([
      countByStatus(ctx, scope),
      ...TaskStatus.options.map((status) => readPage(ctx, scope, { status, limit: limits.pageSize })),
    ]),
  );
  return Object.fromEntries(
    TaskStatus.options.map((status, index) => [status, { ...pages[index], count: counts[status] }]),
  ) as Board;
}

/** The message that a task was made from, if it is still there and this reader may see it. */
export async function sourceMessageOf(
  ctx: Context,
  actor: Actor,
  task: Task,
): Promise<TaskDetail['sourceMessage']> {
  const [source] = (await messagesById(ctx, task.sourceMessageId ? [task.sourceMessageId] : [])).values();
  return source && !source.deleted && (await findChannelAccess(ctx, actor, source.channelId)) ? source : null;
}

export async function getTask(ctx: Context, actor: Person, id: string): Promise<TaskDetail> {
  const access = await accessTask(ctx, actor, id);
  const { task } = access;
  return {
    ...task,
    sourceMessage: await sourceMessageOf(ctx, actor, task),
    can: {
      delete: mayDelete(actor, access),
      moveTo: TaskStatus.options.filter((status) => status !== task.status),
    },
  };
}

export async function listTaskEvents(
  ctx: Context,
  actor: Actor,
  taskId: string,
  { cursor, limit }: QueryOf<typeof taskApi.events>,
): Promise<List<TaskEvent>> {
  await accessTask(ctx, actor, taskId);
  const rows = await ctx.db
    .select()
    .from(taskEvents)
    .where(
      and(
        eq(taskEvents.taskId, taskId),
        when(cursor, (id) => lt(taskEvents.id, id)),
      ),
    )
    .orderBy(desc(taskEvents.id))
    .limit(limit + 1);
  return toPage(rows as TaskEvent[], limit, (event) => event.id);
}
