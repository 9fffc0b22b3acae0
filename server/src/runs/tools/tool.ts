import type * as z from 'zod';
import type { AgentActor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import type { RunRow } from '../tables';

/** One run, as its tools see it. */
export interface RunScope {
  run: RunRow;
  actor: AgentActor;
}

export interface Tool<Input = never> {
  name: string;
  /** Written for the model. */
  description: string;
  input: z.ZodType;
  /** A run that wrote something has answered. */
  effect: 'read' | 'write';
  /** The result goes to the model as JSON. An `AppError` is logged as a refusal, and the model is told. */
  run(ctx: Context, scope: RunScope, input: Input): Promise<unknown>;
}

export function tool<Schema extends z.ZodObject>(
  definition: Tool<z.output<Schema>> & { input: Schema },
): Tool {
  return definition;
}
