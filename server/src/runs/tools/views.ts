import type { Message } from '@aiteam/contract/messages';
import type { Task } from '@aiteam/contract/tasks';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { accessTask } from '../../tasks/policy';
import { listTaskEvents, sourceMessageOf } from '../../tasks/queries';

/** Models pay by the token, so they see only the fields that they can use. */
export interface MessageView extends Pick<Message, 'id' | 'channelId' | 'authorName' | 'text' | 'createdAt'> {
  files?: string[];
}

export function messageView({
  id,
  channelId,
  authorName,
  text,
  createdAt,
  attachments,
}: Message): MessageView {
  const files = attachments.length > 0 ? attachments.map(({ fileName }) => fileName) : undefined;
  return { id, channelId, authorName, text, createdAt, files };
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
  comments: { authorId: string; text: string }[];
}

export async function readTask(ctx: Context, actor: Actor, id: string): Promise<TaskView> {
  const { task } = await accessTask(ctx, actor, id);
  const source = await sourceMessageOf(ctx, actor, task);
  const { items } = await listTaskEvents(ctx, actor, id, { limit: 30 });
  return {
    ...taskSummary(task),
    description: task.description,
    sourceMessage: source && messageView(source),
    comments: items
      .flatMap((event) =>
        event.kind === 'comment' ? [{ authorId: event.actorId, text: event.payload.text }] : [],
      )
      .reverse(),
  };
}
