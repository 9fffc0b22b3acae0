import { transact, type Context } from '../platform/context';
import { AppError } from '../platform/errors';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

type Renames = Map<string, string>;

const idsIn = (value: unknown): string[] => JSON.stringify(value ?? null).match(ID) ?? [];

function rename<Value>(value: Value, renames: Renames): Value {
  if (value === undefined || !idsIn(value).some((id) => renames.has(id))) return value;
  return JSON.parse(JSON.stringify(value).replace(ID, (id) => renames.get(id) ?? id)) as Value;
}

/** Runs `work` in a transaction that is always rolled back, along with all that waited for its commit. */
async function withoutCommit<Output>(ctx: Context, work: (ctx: Context) => Promise<Output>): Promise<Output> {
  if (ctx.transaction) throw new Error('A rehearsal cannot join a transaction that may commit');
  const rollback = new Error('Rolled back');
  let output: Output | undefined;
  await transact(ctx, async (ctx) => {
    output = await work(ctx);
    throw rollback;
  }).catch((error: unknown) => {
    if (error !== rollback) throw error;
  });
  return output as Output;
}

type Work<Input, Output> = (ctx: Context, input: Input) => Promise<Output>;

interface Action {
  again(ctx: Context, renames: Renames): Promise<unknown>;
  /** Those in its first result, which are the ones that callers know. */
  ids: string[];
}

/**
 * Does real work and keeps none of it. No transaction may stay open while a model thinks, so each attempt
 * first repeats the earlier writes: a task that was claimed can then be moved. What they make gets a new id
 * each time, and callers only ever see the first. Inputs and results must be plain JSON.
 */
export class Rehearsal {
  private readonly writes: Action[] = [];

  constructor(private readonly ctx: Context) {}

  get writeCount(): number {
    return this.writes.length;
  }

  /** Later attempts do not see what this one does. */
  attempt<Input, Output>(input: Input, work: Work<Input, Output>): Promise<Output> {
    return withoutCommit(this.ctx, async (ctx) => {
      const renames = await this.catchUp(ctx);
      const output = await work(ctx, rename(input, renames));
      return rename(output, new Map([...renames].map(([first, now]) => [now, first])));
    });
  }

  async write<Input, Output>(input: Input, work: Work<Input, Output>): Promise<Output> {
    const output = await this.attempt(input, work);
    this.writes.push({ again: (ctx, renames) => work(ctx, rename(input, renames)), ids: idsIn(output) });
    return output;
  }

  private async catchUp(ctx: Context): Promise<Renames> {
    const renames: Renames = new Map();
    for (const write of this.writes) {
      // One that is refused by now, say as a person has taken the task, is simply left out.
      const ids = await write.again(ctx, renames).then(idsIn, (error: unknown) => {
        if (error instanceof AppError) return [];
        throw error;
      });
      if (ids.length !== write.ids.length) continue;
      for (const [index, first] of write.ids.entries()) {
        const now = ids[index];
        if (now && now !== first) renames.set(first, now);
      }
    }
    return renames;
  }
}
