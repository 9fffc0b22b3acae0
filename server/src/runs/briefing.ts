import type { Language } from '@aiteam/contract/languages';
import { and, eq, isNotNull, isNull, not } from 'drizzle-orm';
import { selectAgents, type NamedAgent } from '../agents/policy';
import { agents } from '../agents/tables';
import { selectAccess } from '../channels/policy';
import { channels } from '../channels/tables';
import { accessMessage } from '../messages/policy';
import { listMessages, listReplies } from '../messages/queries';
import { timestamp } from '../platform/clock';
import { keepingPlans, together, transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { found } from '../platform/errors';
import { users } from '../users/tables';
import { runSteps, type RunRow } from './tables';
import { membersOf, type MemberView } from './tools/members';
import type { RunScope } from './tools/tool';
import { historyView, messageView, readTask, type MessageView, type TaskView } from './tools/views';

/** What an agent knows as a run begins. All of it is read with the agent's own access. */
export interface Briefing extends RunScope {
  agent: NamedAgent;
  members: MemberView[];
  channels: { id: string; name: string; canPost: boolean; isPrivate: boolean }[];
  now: string;
  /** For words that the server writes. */
  language: Language;
  /** What was asked, as plain text to search by. */
  request: string;
  task: TaskView | null;
  message: MessageView | null;
  /** The conversation around the message, oldest first. */
  history: MessageView[];
  /** For a retry, what the earlier attempts did. */
  earlierSteps: { tool: string; input: string; digest: string | null }[];
}

async function historyOf(ctx: Context, { actor, run }: RunScope): Promise<MessageView[]> {
  const query = { limit: 30 };
  if (!run.messageId || !run.channelId) return [];
  if (!run.parentId) return historyView(await listMessages(ctx, actor, run.channelId, query));
  const { message: root } = await accessMessage(ctx, actor, run.parentId);
  const { items } = await listReplies(ctx, actor, run.parentId, query);
  return historyView({ items: [...items, root] });
}

async function earlierStepsOf(ctx: Context, { attemptIds }: RunRow): Promise<Briefing['earlierSteps']> {
  if (attemptIds.length === 0) return [];
  return ctx.db
    .select({ tool: runSteps.tool, input: runSteps.input, digest: runSteps.digest })
    .from(runSteps)
    .where(and(isAnyOf(runSteps.runId, attemptIds), isNotNull(runSteps.digest), isNull(runSteps.refusal)))
    .orderBy(runSteps.id);
}

async function read(ctx: Context, scope: RunScope): Promise<Briefing> {
  const { actor, run } = scope;
  const [[named], readable, members, [person], task, asked, history, earlierSteps] = await together([
    selectAgents(ctx, eq(agents.id, actor.id)),
    selectAccess(ctx, actor, not(channels.archived), {}).orderBy(channels.id),
    membersOf(ctx, run.workspaceId),
    ctx.db.select({ locale: users.locale }).from(users).where(eq(users.id, run.personId)),
    run.taskId ? readTask(ctx, actor, run.taskId) : null,
    run.messageId ? accessMessage(ctx, actor, run.messageId) : null,
    historyOf(ctx, scope),
    earlierStepsOf(ctx, run),
  ]);
  const agent = found(named, 'Agent');
  const message = asked && messageView(asked.message);
  return {
    ...scope,
    agent,
    members,
    channels: readable.map(({ channel, seat }) => ({
      id: channel.id,
      name: channel.name,
      canPost: seat?.canPost ?? false,
      isPrivate: channel.isPrivate,
    })),
    now: timestamp(ctx.clock),
    // Whoever asked may have deleted their account since.
    language: agent.replyLanguage ?? person?.locale ?? 'en',
    request: task ? `${task.title} ${task.description ?? ''}` : (message?.text ?? ''),
    task,
    message,
    history,
    earlierSteps,
  };
}

/** A transaction holds one connection, on which the reads can follow each other without waiting. */
export const brief = (ctx: Context, scope: RunScope): Promise<Briefing> =>
  transact(keepingPlans(ctx), (ctx) => read(ctx, scope));
