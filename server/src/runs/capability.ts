import type { Language } from '@aiteam/contract/languages';
import type * as z from 'zod';
import type { NamedAgent } from '../agents/policy';
import type { AgentActor } from '../platform/actor';
import type { Context } from '../platform/context';

/** One run, as its tools see it. */
export interface RunScope {
  runId: string;
  actor: AgentActor;
  /** As it was when the run began. Read a permission afresh before acting on it. */
  agent: NamedAgent;
  /** Where the run was triggered. A reply goes to `parentId`'s thread when it is set. */
  home: { channelId: string | null; parentId: string | null; taskId: string | null };
  /** The person whose message or assignment began the chain that led here. */
  personId: string;
  /** True when that person triggered this run themselves, and not through another agent. */
  isDirect: boolean;
  language: Language;
  /** Aborted when the run is stopped or out of time. */
  signal: AbortSignal;
  /** Waits for a person, without spending the run's time limit. */
  waitForPerson<T>(waiting: Promise<T>): Promise<T>;
  /** Posts where this run's answers go. */
  reply(ctx: Context, content: { text: string; attachmentIds?: string[] }): Promise<void>;
}

export interface Tool<Input = never> {
  name: string;
  /** Written for the model. */
  description: string;
  input: z.ZodType;
  /**
   * `read` changes nothing. `write` runs in one transaction with its step's record, so it happens exactly
   * once. `external` runs outside any transaction, and is never repeated after a crash. A trial runs only reads.
   */
  effect: 'read' | 'write' | 'external';
  /** The result goes to the model as JSON. An `AppError` is logged as a refusal, and the model is told. */
  run(ctx: Context, scope: RunScope, input: Input): Promise<unknown>;
}

export function tool<Schema extends z.ZodObject>(
  definition: Tool<z.output<Schema>> & { input: Schema },
): Tool {
  return definition;
}

/** Something that agents can do, such as using skills or files. The composition root lists them. */
export type Capability = (
  ctx: Context,
  scope: RunScope,
  /** The most characters that `prompt` may take. */
  promptBudget: number,
) => Promise<{
  /** Goes in the stable part of the system prompt. */
  prompt?: string;
  tools: Tool[];
}>;
