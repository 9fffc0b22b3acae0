import { text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import type { Message } from '@aiteam/contract/messages';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { openDm } from '../../channels/dms';
import { findChannelAccess, postRefusal } from '../../channels/policy';
import { findMembership } from '../../members/policy';
import { postMessage } from '../../messages/post';
import type { Context } from '../../platform/context';
import { accessTask } from '../../tasks/policy';
import { commentOnTask } from '../../tasks/service';
import { taskEvents } from '../../tasks/tables';
import { channelRefs, taskRef } from './refs';
import { tool, type RunScope, type Step } from './tool';

export const MessageText = text(limits.messageText, 1);

/** The message's `clientId` begins with the run's id, by which the app swaps the streamed text for it. */
export async function post(
  ctx: Context,
  { actor, run }: RunScope,
  content: { channelId: string; text: string; parentId?: string | null },
  step: Step,
): Promise<Message> {
  const draft = { ...content, clientId: `${run.id}:${step.id}`, attachmentIds: [], mentionHints: [] };
  const message = await postMessage(ctx, { actor, draft });
  const refs = await channelRefs(ctx, actor, [message.channelId]);
  step.note(...refs);
  if (refs.length === 0 && message.channelId !== run.channelId) step.hideInput();
  return message;
}

export async function mayPostAtHome(ctx: Context, { actor, run }: RunScope): Promise<boolean> {
  const access = run.channelId && (await findChannelAccess(ctx, actor, run.channelId));
  return !!access && !postRefusal(actor, access.channel, access.seat);
}

/** The task's channel if the agent may post there, else a DM with whoever assigned it. Private work stays put. */
export async function progressChannel(ctx: Context, scope: RunScope): Promise<string | null> {
  const { actor, run } = scope;
  if (await mayPostAtHome(ctx, scope)) return run.channelId;
  if (actor.privateHomeId || !(await findMembership(ctx, run.personId, run.workspaceId))) return null;
  return openDm(ctx, actor, run.workspaceId, run.personId);
}

async function wasSentBack(ctx: Context, taskId: string): Promise<boolean> {
  const leftReview = and(eq(taskEvents.taskId, taskId), sql`${taskEvents.payload}->>'from' = 'in_review'`);
  return (await ctx.db.$count(taskEvents, leftReview)) > 0;
}

/** Work and rework are news for the channel. An answer to any other comment stays with the task. */
async function report(
  ctx: Context,
  scope: RunScope,
  taskId: string,
  text: string,
  step: Step,
): Promise<void> {
  await commentOnTask(ctx, scope.actor, taskId, text);
  const { task } = await accessTask(ctx, scope.actor, taskId);
  step.note(taskRef(task));
  const isProgress =
    scope.run.trigger === 'assignment' || (task.status !== 'in_review' && (await wasSentBack(ctx, taskId)));
  const channelId = isProgress && (await progressChannel(ctx, scope));
  if (channelId) await post(ctx, scope, { channelId, text }, step);
}

export const replyTool = tool({
  name: 'reply',
  description:
    'Say something where you were woken, and keep working. On a task this reports progress or the result.',
  input: z.object({ text: MessageText }),
  effect: 'write',
  once: true,
  async run(ctx, scope, { text }, step) {
    const { taskId, parentId, channelId } = scope.run;
    if (taskId) await report(ctx, scope, taskId, text, step);
    else if (channelId) await post(ctx, scope, { channelId, parentId, text }, step);
    return { delivered: true };
  },
});

export const silenceTool = tool({
  name: 'stay_silent',
  description: 'End your turn without saying anything more.',
  input: z.object({}),
  effect: 'read',
  run: () => Promise.resolve({}),
});
