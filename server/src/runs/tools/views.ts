import type { Message } from '@aiteam/contract/messages';
import type { Task } from '@aiteam/contract/tasks';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/columns';
import { accessTask } from '../../tasks/policy';
import { listTaskEvents, sourceMessageOf } from '../../tasks/queries';
import { profiles } from '../../users/tables';

/** Models pay by the token, so they see only the fields that they can use. */
export interface MessageView extends Pick<Message, 'id' | 'channelId' | 'authorName' | 'text' | 'createdAt'> {
  files?: string[];
  quote?: string;
  replies?: number;
}

export function messageView(message: Message): MessageView {
  const { id, channelId, authorName, text, createdAt, attachments, quote, replyCount } = message;
  return {
    id,
    channelId,
    authorName,
    createdAt,
    files: attachments.length > 0 ? attachments.map(({ fileName }) => fileName) : undefined,
    quote: quote ? `${quote.authorName}: ${quote.excerpt}` : undefined,
    replies: replyCount || undefined,
    text,
  };
}

export async function namesOf(ctx: Context, memberIds: string[]): Promise<Map<string, string>> {
  const rows = await ctx.db
    .select({ id: profiles.id, name: profiles.displayName })
    .from(profiles)
    .where(isAnyOf(profiles.id, memberIds));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Turns a page, which has the newest first, into reading order. */
export const historyView = (page: { items: Message[] }): MessageView[] =>
  page.items
    .filter(({ notice, deleted }) => !notice && !deleted)
    .map(messageView)
    .reverse();

type TaskSummary = Pick<Task, 'id' | 'title' | 'status' | 'assigneeId' | 'channelId' | 'dueAt'>;

export function taskSummary({ id, title, status, assigneeId, channelId, dueAt }: Task): TaskSummary {
  return { id, title, status, assigneeId, channelId, dueAt };
}

export interface TaskView extends TaskSummary {
  description: string | null;
  sourceMessage: MessageView | null;
  comments: { authorName: string; text: string }[];
}

export async function readTask(ctx: Context, actor: Actor, id: string): Promise<TaskView> {
  const { task } = await accessTask(ctx, actor, id);
  const source = await sourceMessageOf(ctx, actor, task);
  const { items } = await listTaskEvents(ctx, actor, id, { limit: 30 });
  const names = await namesOf(
    ctx,
    items.map(({ actorId }) => actorId),
  );
  return {
    ...taskSummary(task),
    description: task.description,
    sourceMessage: source && messageView(source),
    comments: items
      .flatMap((event) =>
        event.kind === 'comment'
          ? [{ authorName: names.get(event.actorId) ?? '', text: event.payload.text }]
          : [],
      )
      .reverse(),
  };
}
