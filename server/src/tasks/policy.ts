import type { MemberType, Role } from '@aiteam/contract/members';
import type { Task, TaskStatus } from '@aiteam/contract/tasks';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { agents } from '../agents/tables';
import { accessChannel, checkMayPost, inReadableChannel, isOpenTo } from '../channels/policy';
import { channels, type ChannelRow } from '../channels/tables';
import { accessWorkspace, findMembership, holdMembers } from '../members/policy';
import { audienceRefusal, type Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { AppError, forbidden, found, notFound } from '../platform/errors';
import { tasks } from './tables';

export interface TaskAccess {
  task: Task;
  channel: ChannelRow | null;
  role: Role;
}

/** A workspace's tasks that the actor may see: those of channels they may read, and those without one. */
export const isVisibleTask = (actor: Actor, workspaceId: string): SQL | undefined =>
  and(
    eq(tasks.workspaceId, workspaceId),
    or(isNull(tasks.channelId), inReadableChannel(actor, workspaceId, tasks.channelId)),
  );

async function authorise(ctx: Context, actor: Actor, [row]: Task[]): Promise<TaskAccess> {
  const task = found(row, 'Task');
  if (task.channelId) return { ...(await accessChannel(ctx, actor, task.channelId, 'Task')), task };
  const { role } = await accessWorkspace(ctx, actor, task.workspaceId, 'Task');
  return { task, channel: null, role };
}

const selectTask = (ctx: Context, id: string) => ctx.db.select().from(tasks).where(eq(tasks.id, id));

export const accessTask = async (ctx: Context, actor: Actor, id: string): Promise<TaskAccess> =>
  authorise(ctx, actor, await selectTask(ctx, id));

/** Like `accessTask`, and nobody else can change the task until the transaction ends. */
export const lockTask = async (ctx: Context, actor: Actor, id: string): Promise<TaskAccess> =>
  authorise(ctx, actor, await selectTask(ctx, id).for('no key update'));

export const mayDelete = (actor: Actor, { task, role }: TaskAccess): boolean =>
  actor.type === 'person' && (role === 'admin' || task.createdBy === actor.id);

/** Claims and moves carry no content, but a title, description or comment does. */
export function checkMayWrite(actor: Actor, channelId: string | null): void {
  const refusal = audienceRefusal(actor, channelId);
  if (refusal) throw refusal;
}

/** Reading a channel lets an agent report on its own tasks there. A comment on any other is a post. */
export async function checkMayComment(
  ctx: Context,
  actor: Actor,
  { channelId, assigneeId }: Task,
): Promise<void> {
  checkMayWrite(actor, channelId);
  if (actor.type === 'agent' && channelId && assigneeId !== actor.id)
    checkMayPost(actor, await accessChannel(ctx, actor, channelId));
}

/** The channel that the actor wants to put a task in, if they may. */
export async function accessPlace(
  ctx: Context,
  actor: Actor,
  workspaceId: string,
  channelId: string | null,
): Promise<ChannelRow | null> {
  checkMayWrite(actor, channelId);
  if (!channelId) return null;
  const access = await accessChannel(ctx, actor, channelId);
  if (access.channel.workspaceId !== workspaceId) throw notFound('Channel');
  checkMayPost(actor, access);
  return access.channel;
}

/** Refuses an assignee who could not see the task, and otherwise says what kind of member they are. */
export async function checkAssignee(
  ctx: Context,
  task: Pick<Task, 'workspaceId' | 'channelId' | 'assigneeId'>,
): Promise<MemberType | null> {
  const { workspaceId, channelId, assigneeId } = task;
  if (!assigneeId) return null;
  await holdMembers(ctx, workspaceId, [assigneeId]);
  const { memberType } = found(await findMembership(ctx, assigneeId, workspaceId), 'Assignee');
  if (
    channelId &&
    !(await ctx.db.$count(channels, and(eq(channels.id, channelId), isOpenTo(assigneeId, memberType))))
  ) {
    throw new AppError('assignee_no_access', "The assignee cannot see the task's channel", { channelId });
  }
  return memberType;
}

/** People may make any move. An agent moves its own tasks, and neither into Done nor out of it. */
export async function checkAgentMove(
  ctx: Context,
  actor: Actor,
  before: Task | null,
  after: Task,
): Promise<void> {
  if (actor.type === 'person') return;
  const statuses: (TaskStatus | undefined)[] = [before?.status, after.status];
  if (statuses.includes('done'))
    throw new AppError('done_needs_person', 'Only a person moves a task to or from Done');

  const owner = before?.assigneeId ?? null;
  if (owner && owner !== actor.id)
    throw new AppError('task_taken', 'The task is assigned to someone else', { assigneeId: owner });
  const isItsOwn = after.assigneeId === actor.id;
  const isStarted = after.status !== 'todo';
  if (isStarted && !isItsOwn) throw forbidden('An agent must claim a task before moving it');

  const claims = isItsOwn && (owner === null || (before?.status === 'todo' && isStarted));
  if (claims && !(await ctx.db.$count(agents, and(eq(agents.id, actor.id), agents.canClaimTasks)))) {
    throw new AppError('cannot_claim', 'This agent has no permission to claim tasks');
  }
}
