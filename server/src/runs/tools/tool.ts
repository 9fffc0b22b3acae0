import type { RunRef } from '@aiteam/contract/runs';
import type * as z from 'zod';
import type { AgentActor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import type { RunRow } from '../tables';

/** One run, as its tools see it. */
export interface RunScope {
  run: RunRow;
  actor: AgentActor;
}

/** One use of a tool. */
export interface Step {
  id: string;
  /** Aborts on Stop, a pause, the time limit and shutdown. */
  signal: AbortSignal;
  /** Records what the step drew on or touched. Everyone who can see the run's home sees it. */
  note(...refs: RunRef[]): void;
  /** Keeps the input out of the log, for words that went where the log's readers cannot see. */
  hideInput(): void;
  /** For a slow tool's writes: a transaction that happens only while the run is still working. */
  commit<T>(work: (ctx: Context) => Promise<T>): Promise<T>;
  /** For a slow tool: stops the run's clock until `answer` settles, and rejects if the run ends first. */
  waitForPerson<T>(answer: Promise<T>): Promise<T>;
}

export interface Tool<Input = never> {
  name: string;
  /** Written for the model. */
  description: string;
  input: z.ZodType;
  /** A run that wrote something has answered. */
  effect: 'read' | 'write';
  /** A retry skips it when an earlier attempt did it with the same input. */
  once?: boolean;
  /** Runs outside a transaction, so it may wait for a disk, a computer or a person. */
  slow?: boolean;
  /** Its result guides the rest of the run, so it is the last to make way for newer ones. */
  lasting?: boolean;
  /** Is told that the model got only the start of a result. */
  onCutShort?(input: Input): void;
  /**
   * A trial skips a slow tool. `run` lets it run, if it only reads this server and writes through `commit`.
   * A function makes its checks and notes instead, in a transaction that is rolled back.
   */
  inTrial?: 'run' | ((ctx: Context, scope: RunScope, input: Input, step: Step) => Promise<void>);
  /**
   * The result goes to the model. An `AppError` is logged as a refusal, and the model is told.
   * Its `details.missing` may name the `MissingPermission`.
   */
  run(ctx: Context, scope: RunScope, input: Input, step: Step): Promise<unknown>;
}

export function tool<Schema extends z.ZodObject>(
  definition: Tool<z.output<Schema>> & { input: Schema },
): Tool {
  return definition;
}
