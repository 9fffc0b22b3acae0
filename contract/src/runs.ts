import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, listOf, pageQuery, Timestamp } from './fields';

export const RunState = z.enum([
  'queued',
  'working',
  'answered',
  'passed',
  'stopped',
  'failed',
  'no_access',
  'paused',
  'out_of_credits',
  'chain_ended',
]);
export type RunState = z.infer<typeof RunState>;

export const isLiveRun = (state: RunState): boolean => state === 'queued' || state === 'working';

/** Why a run failed. */
export const RunFailure = z.enum([
  'model_unreachable',
  'model_refused',
  'model_busy',
  'model_error',
  'model_silent',
  'timed_out',
  'too_many_steps',
  'daily_cap',
  'server_cap',
  'interrupted',
  'internal',
]);
export type RunFailure = z.infer<typeof RunFailure>;

/** What woke the agent. Only `message` is not addressed to it. */
export const RunTrigger = z.enum(['mention', 'dm', 'thread', 'assignment', 'comment', 'message']);
export type RunTrigger = z.infer<typeof RunTrigger>;

export const Run = z
  .object({
    id: Id,
    workspaceId: Id,
    agentId: Id,
    trigger: RunTrigger,
    triggeredBy: Id,
    channelId: Id.nullable(),
    messageId: Id.nullable(),
    parentId: Id.nullable().describe('The thread of the message'),
    taskId: Id.nullable(),
    state: RunState,
    failure: RunFailure.nullable(),
    withoutModel: z.boolean(),
    tokens: Count,
    credits: Count,
    createdAt: Timestamp,
    startedAt: Timestamp.nullable(),
    endedAt: Timestamp.nullable(),
    can: z.object({ stop: z.boolean(), retry: z.boolean() }),
  })
  .meta({ id: 'Run' });
export type Run = z.infer<typeof Run>;

/** Something that a step drew on or touched. */
export const RunRef = z.object({
  kind: z.enum(['skill', 'file', 'channel', 'task', 'member', 'computer']),
  id: z.string().describe("Its id, or a skill's name"),
  label: z.string().describe('What it was called at the time. Empty for a DM'),
  detail: z.string().optional().describe('The part that was used, such as a path or a page'),
});
export type RunRef = z.infer<typeof RunRef>;

/** What the agent's owner could grant, so that a refused step goes through. */
export const MissingPermission = z.union([
  z.object({ permission: z.enum(['read', 'post']), channelId: Id }),
  z.object({ permission: z.enum(['claim', 'computer']) }),
]);
export type MissingPermission = z.infer<typeof MissingPermission>;

export const RunStep = z.object({
  id: Id,
  tool: z.string().describe('The name of the tool, such as `claim_task`, or `reply` for a plain answer'),
  input: z
    .string()
    .describe('What the agent asked for, as JSON with long texts shortened, cut to 2,000 characters'),
  refusal: z.string().nullable().describe('The error code, when the step was refused'),
  missing: MissingPermission.nullable(),
  refs: z.array(RunRef),
  unfinished: z.boolean().describe('A slow step that is still going, or that the run ended before'),
  createdAt: Timestamp,
});
export type RunStep = z.infer<typeof RunStep>;

/** A reply while it is being written. The message that it becomes has a `clientId` that begins with `runId`. */
export interface ReplyDraft {
  runId: string;
  agentId: string;
  /** The task, else the thread, else the channel. */
  placeId: string;
  /** All of it so far. Empty when there is nothing to show, and null once the run has ended. */
  text: string | null;
}

export const RunDetail = Run.extend({ steps: z.array(RunStep) });
export type RunDetail = z.infer<typeof RunDetail>;

export const runApi = {
  list: endpoint({
    method: 'GET',
    path: '/agents/{id}/runs',
    summary: "An agent's runs in the places that you can see, newest first",
    query: pageQuery(Id),
    response: listOf(Run),
  }),
  get: endpoint({
    method: 'GET',
    path: '/runs/{id}',
    summary: 'One run, with its steps',
    response: RunDetail,
  }),
  channelReceipts: endpoint({
    method: 'GET',
    path: '/channels/{id}/receipts',
    summary: "The 200 newest runs that a channel's messages addressed, without those since retried",
    response: listOf(Run),
  }),
  taskReceipts: endpoint({
    method: 'GET',
    path: '/tasks/{id}/receipts',
    summary: "A task's 200 newest runs, without those since retried",
    response: listOf(Run),
  }),
  stop: endpoint({
    method: 'POST',
    path: '/runs/{id}/stop',
    summary: 'Stop a queued or working run',
    response: Run,
  }),
  retry: endpoint({
    method: 'POST',
    path: '/runs/{id}/retry',
    summary: 'Run the same trigger again, or continue a chain that ended. Answers with the new run',
    response: Run,
  }),
};
