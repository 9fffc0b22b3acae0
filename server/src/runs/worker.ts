import { and, eq, lt, sql } from 'drizzle-orm';
import { SECOND, timestamp } from '../platform/clock';
import { inBackground, keepingPlans, transact, type Context } from '../platform/context';
import { isAnyOf } from '../platform/database/columns';
import { prepared } from '../platform/database/connection';
import { lockName } from '../platform/database/locks';
import { only } from '../platform/lists';
import type { Stop } from '../platform/module';
import { repeat } from '../platform/schedule';
import { RunControl } from './control';
import { announceTransition, isLeased, settleRun } from './lifecycle';
import { converse } from './loop';
import { RunEnded } from './models/model';
import { runs, type RunRow } from './tables';
import type { Toolkit } from './toolkit';

/** With one round of upkeep, a dead process's agents stop being Busy within 30 seconds. */
const LEASE_MS = 20 * SECOND;
const UPKEEP_MS = 5 * SECOND;
const MOST_IN_FLIGHT = 100;

const interrupted = new RunEnded('failed', 'interrupted');

/** An unaddressed run waits for its channel to be quiet, so that it sees earlier answers. A task has one run at a time. */
const isItsTurn = sql`not exists (select from ${runs} as busy where busy.lease_until is not null and (
  busy.task_id = ${runs.taskId} or (${runs.trigger} = 'message' and busy.channel_id = ${runs.channelId})))`;

const nextInLine = prepared((db) =>
  db
    .select({ id: runs.id })
    .from(runs)
    .where(and(sql`${runs.state} = 'queued'`, isItsTurn))
    .orderBy(sql`${runs.trigger} = 'message'`, runs.id)
    .limit(2)
    .for('update', { skipLocked: true })
    .prepare('next_in_line'),
);

function claimNext(ctx: Context): Promise<{ run: RunRow; isLast: boolean } | undefined> {
  return transact(ctx, async (ctx) => {
    // Whose turn it is depends on other rows, which another process could be claiming.
    await lockName(ctx, 'runs:claim');
    const [next, another] = await nextInLine(ctx.db).execute();
    if (!next) return undefined;
    const run = only(
      await ctx.db
        .update(runs)
        .set({
          state: 'working',
          withoutModel: !ctx.config.MODEL_BASE_URL,
          startedAt: timestamp(ctx.clock),
          leaseUntil: timestamp(ctx.clock, LEASE_MS),
        })
        .where(eq(runs.id, next.id))
        .returning(),
    );
    await announceTransition(ctx, run);
    return { run, isLast: !another };
  });
}

/** This process's share of the runs. */
export class RunWorker {
  private readonly inFlight = new Map<string, { control: RunControl; done: Promise<void> }>();
  private claiming: Promise<unknown> = Promise.resolve();
  private isWakePending = false;
  private isOpen = false;

  constructor(
    private readonly ctx: Context,
    private readonly toolkits: Toolkit[],
  ) {}

  start(): Stop {
    this.isOpen = true;
    this.wake();
    const stopUpkeep = repeat(this.ctx, 'Run upkeep', UPKEEP_MS, () => this.keepUp());
    return async () => {
      this.isOpen = false;
      await stopUpkeep();
      await Promise.allSettled([this.claiming]);
      const flights = [...this.inFlight.values()];
      for (const { control } of flights) control.end(interrupted);
      await Promise.allSettled(flights.map(({ done }) => done));
    };
  }

  /** Looks for queued runs. Calls that come while a look is waiting share it. */
  wake(): void {
    if (this.isWakePending || !this.isOpen) return;
    this.isWakePending = true;
    this.claiming = Promise.allSettled([this.claiming]).then(() => this.claimAll());
    inBackground(this.ctx, 'Claiming runs', this.claiming);
  }

  abandon(runIds: string[]): void {
    for (const id of runIds) this.inFlight.get(id)?.control.end(new RunEnded('stopped'));
  }

  private async claimAll(): Promise<void> {
    this.isWakePending = false;
    while (this.isOpen && this.inFlight.size < MOST_IN_FLIGHT) {
      const claimed = await claimNext(keepingPlans(this.ctx));
      if (!claimed) return;
      const { run, isLast } = claimed;
      const control = new RunControl(this.ctx.clock);
      const done = this.work(run, control).finally(() => {
        this.inFlight.delete(run.id);
        this.wake();
      });
      this.inFlight.set(run.id, { control, done });
      inBackground(this.ctx, 'Settling a run', done);
      if (isLast) return;
    }
  }

  private async work(run: RunRow, control: RunControl): Promise<void> {
    const { ctx } = this;
    const outcome = await converse(ctx, run, control, this.toolkits).then(
      (state) => ({ state, failure: null }),
      (err: unknown) => {
        if (err instanceof RunEnded) return err;
        ctx.log.error({ err }, 'A run failed');
        return new RunEnded('failed', 'internal');
      },
    );
    control.release();
    await settleRun(ctx, run, outcome);
  }

  /** Renews our leases, notices stops made in other processes, and fails the runs of a process that died. */
  private async keepUp(): Promise<void> {
    const { ctx } = this;
    const ours = [...this.inFlight.keys()];
    const renewed = await ctx.db
      .update(runs)
      .set({ leaseUntil: timestamp(ctx.clock, LEASE_MS) })
      .where(and(isAnyOf(runs.id, ours), isLeased))
      .returning({ id: runs.id, state: runs.state });
    this.abandon(ours.filter((id) => !renewed.some((run) => run.id === id && run.state === 'working')));

    const expired = await ctx.db
      .select()
      .from(runs)
      .where(lt(runs.leaseUntil, timestamp(ctx.clock)));
    for (const run of expired) if (!this.inFlight.has(run.id)) await settleRun(ctx, run, interrupted);
    this.wake();
  }
}
